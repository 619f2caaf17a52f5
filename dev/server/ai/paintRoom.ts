import { foldText } from '@aplomb/core';
import sharp from 'sharp';
import type { ImageEdit } from '../../../server/src/shared/ai/AiClient';
import { ApiError } from '../../../server/src/shared/http/ApiError';
import { drawLabel } from '../../../server/src/shared/images/drawLabel';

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
  'oak|chene|parquet|wood|bois': '#d6aa6e',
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

/** Tints the upper part of the photo as its walls and the lower part as its floor, and marks it as a stand-in. */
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
  const tints = `<svg width="${width}" height="${height}" fill-opacity="0.55">
    <rect width="100%" height="67%" fill="${lastNamed(WALL_TINTS, words) ?? '#ffffff'}"/>
    <rect y="67%" width="100%" height="33%" fill="${lastNamed(FLOOR_TONES, words) ?? 'none'}"/></svg>`;
  return sharp(image)
    .normalise()
    .composite([
      { input: Buffer.from(tints) },
      {
        input: await drawLabel('Stand-in, not a real render', {
          width,
          height,
        }),
        gravity: 'north',
      },
    ])
    .jpeg()
    .toBuffer();
}
