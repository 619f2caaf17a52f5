import sharp from 'sharp';
import type { Sheet } from '../../../shared/documents/Sheet';
import { greyPicture, toGreys, greySheet, type Greys } from './Greys';

/** For each pixel, row after row, from 0 for bare paper to 255. */
export interface Ink {
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

const PAPER_SIDE_PIXELS = 300;
const PAPER_MEDIAN_PIXELS = 11;

/** The sheet without its lines and letters. */
async function paperOf(greys: Greys): Promise<Buffer> {
  const small = await greyPicture(greys)
    .resize(PAPER_SIDE_PIXELS, PAPER_SIDE_PIXELS, {
      fit: 'inside',
      kernel: 'nearest',
    })
    .png()
    .toBuffer();
  return sharp(await sharp(small).median(PAPER_MEDIAN_PIXELS).toBuffer())
    .greyscale()
    .resize(greys.width, greys.height, { fit: 'fill', kernel: 'linear' })
    .raw()
    .toBuffer();
}

/** How far each pixel is from the tone around it, be that white paper, a coloured floor, a shadow or a blueprint. */
export async function inkOf(greys: Greys): Promise<Ink> {
  const { width, height } = greys;
  const paper = await paperOf(greys);
  const data = new Uint8ClampedArray(width * height);
  for (let pixel = 0; pixel < data.length; pixel++) {
    data[pixel] = Math.abs((greys.data[pixel] ?? 0) - (paper[pixel] ?? 0));
  }
  return { data, width, height };
}

/** Ink as a picture, black on white. */
export async function toSheet(ink: Ink): Promise<Sheet> {
  return greySheet(await toGreys(greyPicture(ink).negate()));
}
