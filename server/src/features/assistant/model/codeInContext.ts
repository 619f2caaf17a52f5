import { foldText, type Room } from '@aplomb/core';
import { kindOf } from '../text/roomKinds';

/** Everyday words, such as "sink" and "tap", mean another service in these kinds of room. */
const MEANINGS_IN_ROOM: Partial<Record<string, Record<string, string>>> = {
  bathroom: { 'kitchen-sink': 'basin' },
  toilet: { 'kitchen-sink': 'hand-basin' },
  kitchen: {
    'basin-tap': 'kitchen-tap',
    'wall-tiling': 'splashback-tiling',
    'fitted-wardrobe': 'kitchen-units',
  },
};

const INSIDE = /interieur|inside|internal/;
const FROM_OUTSIDE = /par l'exterieur|from (the )?outside|externally|\bite\b/;

/** A wish of a few words loses what its room and the rest of the request say about it. */
export function codeInContext(
  code: string,
  room: Room,
  request: string,
): string {
  const text = foldText(request);
  const kindId = kindOf(room)?.id ?? '';
  if (
    code === 'internal-wall-insulation' &&
    FROM_OUTSIDE.test(text) &&
    !INSIDE.test(text)
  ) {
    return 'external-wall-insulation';
  }
  if (code === 'internal-door' && kindId === 'garage' && !INSIDE.test(text)) {
    return 'garage-door';
  }
  return MEANINGS_IN_ROOM[kindId]?.[code] ?? code;
}
