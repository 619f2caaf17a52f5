import {
  lineDraftSchema,
  unitPriceSchema,
  type Room,
  type WorkScope,
} from '@aplomb/core';
import { z } from 'zod';
import type { RoomPartName } from './roomParts';

const { label, quantity, unit } = lineDraftSchema.shape;
const price = unitPriceSchema.positive();

/** Work that is not in the price book, with the model's own prices. */
export const unlistedWorkSchema = z.object({
  label,
  description: z.string().max(1_000),
  quantity,
  unit,
  low: price,
  mid: price,
  high: price,
});
export type UnlistedWork = z.infer<typeof unlistedWorkSchema>;

export interface ListedWork {
  code: string;
  /** As the user gave it. Without one, the take-off measures the room. */
  quantity?: number;
}

/** What is asked for in one room. */
export interface Job {
  room: Room;
  /** Set when the room is redone as a whole, from its template. */
  scope?: WorkScope;
  keptParts: RoomPartName[];
  listed: ListedWork[];
  unlisted: UnlistedWork[];
}

export function hasWork({ scope, listed, unlisted }: Job): boolean {
  return scope !== undefined || listed.length + unlisted.length > 0;
}
