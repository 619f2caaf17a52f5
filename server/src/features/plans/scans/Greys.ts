import sharp, { type Sharp } from 'sharp';
import { Picture, type Sheet } from '../../../shared/documents/Sheet';

/** One byte for each pixel, row after row. */
export interface Greys {
  data: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
}

export function greyPicture({ data, width, height }: Greys): Sharp {
  return sharp(data, { raw: { width, height, channels: 1 } }).toColourspace(
    'b-w',
  );
}

export function greySheet({ data, width, height }: Greys): Sheet {
  return new Picture(data, { width, height, channels: 1 });
}

export async function toGreys(picture: Sharp): Promise<Greys> {
  const { data, info } = await picture
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}
