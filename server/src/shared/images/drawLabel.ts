import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const FONT_FILE = fileURLToPath(
  new URL('../../../assets/fonts/Inter-Regular.ttf', import.meta.url),
);

/** White words on a dark plate. Its size depends only on the picture's, so a new label covers an older one. */
export async function drawLabel(
  words: string,
  picture: { width: number; height: number },
): Promise<Buffer> {
  const width = Math.ceil(Math.min(picture.width, picture.height) * 0.56);
  const height = Math.ceil(width / 10);
  const text = {
    text: `<span foreground="white">${words}</span>`,
    font: 'Inter',
    fontfile: FONT_FILE,
    width: Math.ceil(width * 0.92),
    height: Math.ceil(height * 0.55),
    wrap: 'none',
    rgba: true,
  } as const;
  return sharp({
    create: { width, height, channels: 3, background: '#0f172a' },
  })
    .composite([{ input: { text } }])
    .png()
    .toBuffer();
}
