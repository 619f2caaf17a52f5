import sharp from 'sharp';
import type { Pixels } from './Sheet';

export interface Retouching {
  /** Wipes out colours and pale greys, which helps where black text stands among drawings. */
  isBlackOnly?: boolean;
  /** Widens the picture by this factor, which parts digits that touch. */
  stretch?: number;
  isSharpened?: boolean;
}

/** Lifts a grey of 196 to white. */
const PALE_GREY_GAIN = 1.3;
/** Made for a scan of about 100 dpi, enlarged four times. */
const SHARPENING = { sigma: 3, m1: 2, m2: 2, y2: 60, y3: 60 };

/** A grey PNG for OCR. */
export function retouch(
  { data, width, height }: Pixels,
  { isBlackOnly, stretch = 1, isSharpened }: Retouching,
  marginPixels: number,
): Promise<Buffer> {
  const greys = new Uint8ClampedArray(width * height);
  for (let pixel = 0; pixel < greys.length; pixel++) {
    const red = data[pixel * 4] ?? 0;
    const green = data[pixel * 4 + 1] ?? 0;
    const blue = data[pixel * 4 + 2] ?? 0;
    greys[pixel] = isBlackOnly
      ? Math.max(red, green, blue) * PALE_GREY_GAIN
      : (red + green + blue) / 3;
  }
  const picture = sharp(greys, { raw: { width, height, channels: 1 } })
    .resize(Math.round(width * stretch), height, { fit: 'fill' })
    .extend({
      top: marginPixels,
      bottom: marginPixels,
      left: marginPixels,
      right: marginPixels,
      background: 'white',
    })
    .toColourspace('b-w')
    .png({ compressionLevel: 1 });
  return (isSharpened ? picture.sharpen(SHARPENING) : picture).toBuffer();
}
