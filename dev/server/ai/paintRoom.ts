import { foldText } from '@aplomb/core';
import sharp from 'sharp';
import type { ImageEdit } from '../../../server/src/shared/ai/AiClient';
import { ApiError } from '../../../server/src/shared/http/ApiError';
import { drawLabel } from '../../../server/src/shared/images/drawLabel';

interface Picture {
  pixels: Buffer;
  width: number;
  height: number;
}

type Band = [top: number, bottom: number];

interface Surface {
  /** Where it is the commonest colour. */
  fills: Band;
  /** Where any of it can be. */
  reaches: Band;
}

const WALLS: Surface = { fills: [0.1, 0.5], reaches: [0, 0.81] };
const FLOOR: Surface = { fills: [0.8, 1], reaches: [0.66, 1] };
const SAME_HUE_GAP = 16;
const DARKEST_SHADE = 0.78;
const LIGHTEST_SHADE = 1.08;
const DEFAULT_WALL_TINT = '#b0bbde';
const WALL_TINTS = {
  'white|blanc': '#f5f2ea',
  'sand|sable|beige': '#dfcdb0',
  'sage|sauge|green|vert': '#a3b8a0',
  'blue|bleu': '#5b7fa6',
  'terracotta|red|rouge': '#c4714f',
  'ochre|ocre|yellow|jaune': '#d9a441',
  'pink|rose': '#e3bcb6',
  'grey|gray|gris': '#a9adb3',
};
const FLOOR_TONES = {
  'oak|chene|herringbone|hongrie|wood|bois': '#e3c48f',
  'walnut|noyer': '#6b4630',
  'concrete|beton': '#9b9b98',
  'stone|pierre|terrazzo|tiles|carrelage': '#d8d2c4',
  'tomettes|clay': '#b5573a',
  'carpet|moquette': '#b9ad9c',
};

/** The colour of the word that comes last in the text. */
function lastNamed(
  colours: Record<string, string>,
  text: string,
): string | undefined {
  const mentions = Object.entries(colours).flatMap(([words, colour]) =>
    [...text.matchAll(new RegExp(`\\b(${words})\\b`, 'g'))].map(
      ({ index }) => ({ index, colour }),
    ),
  );
  return mentions.sort((a, b) => b.index - a.index)[0]?.colour;
}

/** The RGB rows between two heights, each a share of the picture's. */
function rowsOf(
  { pixels, width, height }: Picture,
  [top, bottom]: Band,
): Buffer {
  const offsetAt = (share: number): number =>
    Math.round(height * share) * width * 3;
  return pixels.subarray(offsetAt(top), offsetAt(bottom));
}

/** Gives the surface's commonest colour, and its shadows, the new colour. */
async function repaint(
  picture: Picture,
  surface: Surface,
  hex: string,
): Promise<void> {
  const sample = rowsOf(picture, surface.fills);
  const { width } = picture;
  const raw = {
    width,
    height: sample.length / 3 / width,
    channels: 3,
  } as const;
  const { r, g, b } = (await sharp(sample, { raw }).stats()).dominant;
  const paint = Buffer.from(hex.slice(1), 'hex');
  const rows = rowsOf(picture, surface.reaches);
  for (let at = 0; at < rows.length; at += 3) {
    const red = rows.readUInt8(at);
    const green = rows.readUInt8(at + 1);
    const blue = rows.readUInt8(at + 2);
    const shade = (red + green + blue) / (r + g + b);
    const hueGap = Math.hypot(
      red - r * shade,
      green - g * shade,
      blue - b * shade,
    );
    if (
      hueGap < SAME_HUE_GAP &&
      shade > DARKEST_SHADE &&
      shade < LIGHTEST_SHADE
    ) {
      paint.forEach(
        (value, channel) => (rows[at + channel] = Math.min(255, value * shade)),
      );
    }
  }
}

/** Repaints the upper part of the photo as its walls and the lower part as its floor, and marks it as a stand-in. */
export async function paintRoom({
  image,
  prompt,
  width,
  height,
}: ImageEdit): Promise<Uint8Array> {
  const words = foldText(prompt);
  if (words.includes('test timeout')) {
    throw new ApiError('ai_timeout', 'The stand-in was asked to time out.');
  }
  const pixels = await sharp(image).toColourspace('srgb').raw().toBuffer();
  const picture = { pixels, width, height };
  const floorTone = lastNamed(FLOOR_TONES, words);
  await repaint(
    picture,
    WALLS,
    lastNamed(WALL_TINTS, words) ?? DEFAULT_WALL_TINT,
  );
  if (floorTone) {
    await repaint(picture, FLOOR, floorTone);
  }
  const label = await drawLabel('Stand-in picture, no AI', picture);
  // Wholly on the slider's "after" side, above the server's own label.
  const raised = await sharp(label)
    .extend({ bottom: Math.round(height * 0.065), background: 'transparent' })
    .toBuffer();
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .composite([{ input: raised, gravity: 'southeast' }])
    .jpeg()
    .toBuffer();
}
