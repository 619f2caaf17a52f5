import sharp, { type Sharp } from 'sharp';
import {
  openPicture,
  toSharp,
  type Pixels,
  type Sheet,
} from '../../../shared/documents/Sheet';

/** For each pixel, row after row, from 0 for bare paper to 255. */
export interface Ink {
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

const PAPER_SIDE_PIXELS = 300;
const PAPER_MEDIAN_PIXELS = 11;

function greyPicture({ data, width, height }: Pixels): Sharp {
  return sharp(data, { raw: { width, height, channels: 1 } }).toColourspace(
    'b-w',
  );
}

/** The sheet without its lines and letters. */
async function paperOf(greys: Pixels): Promise<Buffer> {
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
export async function inkOf(pixels: Pixels): Promise<Ink> {
  const { width, height } = pixels;
  const greys = await toSharp(pixels)
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  const paper = await paperOf({ data: greys, width, height });
  const data = new Uint8ClampedArray(width * height);
  for (let pixel = 0; pixel < data.length; pixel++) {
    data[pixel] = Math.abs((greys[pixel] ?? 0) - (paper[pixel] ?? 0));
  }
  return { data, width, height };
}

export async function toSheet(ink: Ink): Promise<Sheet> {
  return openPicture(
    await greyPicture(ink).negate().png({ compressionLevel: 0 }).toBuffer(),
  );
}
