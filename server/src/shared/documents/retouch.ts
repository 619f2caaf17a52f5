import sharp from 'sharp';
import type { Pixels } from './Sheet';

export interface Retouching {
  /** Wipes out colours and pale greys, which helps where black text stands among drawings. */
  isBlackOnly?: boolean;
  /** Makes text of any one tone black, and its ground white, even if the ground is the darker. */
  isLevelled?: boolean;
  /** Widens the picture by this factor, which parts digits that touch. */
  stretch?: number;
  isSharpened?: boolean;
}

/** Lifts a grey of 196 to white. */
const PALE_GREY_GAIN = 1.3;
/** Made for a scan of about 100 dpi, enlarged four times. */
const SHARPENING = { sigma: 3, m1: 2, m2: 2, y2: 60, y3: 60 };

/** What is fainter than this share of the text is the grain of the paper. */
const GRAIN = 0.12;
/** Text covers more than this share of a picture, and a speck less. */
const SPECK = 0.01;

function levelled(greys: Uint8ClampedArray): Uint8ClampedArray {
  const sorted = greys.toSorted();
  const toneAt = (share: number): number =>
    sorted[Math.floor(sorted.length * share)] ?? 0;
  const [dark, ground, light] = [toneAt(SPECK), toneAt(0.5), toneAt(1 - SPECK)];
  const text = light - ground > ground - dark ? light : dark;
  const gain = 255 / ((ground - text) * (1 - GRAIN));
  return greys.map(grey => (grey - text) * gain);
}

/** A grey PNG for OCR. */
export function retouch(
  { data, width, height }: Pixels,
  { isBlackOnly, isLevelled, stretch = 1, isSharpened }: Retouching,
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
  const picture = sharp(isLevelled ? levelled(greys) : greys, {
    raw: { width, height, channels: 1 },
  })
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
