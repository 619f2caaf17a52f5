import { foldText } from '@aplomb/core';
import sharp from 'sharp';
import type { ImageEdit } from '../../../server/src/shared/ai/AiClient';
import { ApiError } from '../../../server/src/shared/http/ApiError';
import { drawLabel } from '../../../server/src/shared/images/drawLabel';

const WALL_SHARE = 0.67;
const SAME_SURFACE_DISTANCE = 48;
const DEFAULT_WALL_TINT = '#c5d3e0';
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
  'oak|chene|herringbone|hongrie|wood|bois': '#d6aa6e',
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

/** In a band of RGB rows, gives the commonest colour and its shades the new one. */
async function repaint(
  band: Buffer,
  width: number,
  hex: string,
): Promise<void> {
  const raw = { width, height: band.length / 3 / width, channels: 3 } as const;
  const { r, g, b } = (await sharp(band, { raw }).stats()).dominant;
  const paint = Buffer.from(hex.slice(1), 'hex');
  for (let at = 0; at < band.length; at += 3) {
    const [red, green, blue] = [
      band.readUInt8(at),
      band.readUInt8(at + 1),
      band.readUInt8(at + 2),
    ];
    if (Math.hypot(red - r, green - g, blue - b) < SAME_SURFACE_DISTANCE) {
      const shade = (red + green + blue) / (r + g + b);
      paint.forEach(
        (value, channel) => (band[at + channel] = Math.min(255, value * shade)),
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
  const floorStart = Math.round(height * WALL_SHARE) * width * 3;
  const floorTone = lastNamed(FLOOR_TONES, words);
  await repaint(
    pixels.subarray(0, floorStart),
    width,
    lastNamed(WALL_TINTS, words) ?? DEFAULT_WALL_TINT,
  );
  if (floorTone) {
    await repaint(pixels.subarray(floorStart), width, floorTone);
  }
  const label = await drawLabel('Stand-in, not a real render', {
    width,
    height,
  });
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .composite([{ input: label, gravity: 'north' }])
    .jpeg()
    .toBuffer();
}
