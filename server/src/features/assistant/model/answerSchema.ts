import type { WorkScope } from '@aplomb/core';
import { z } from 'zod';
import { toWireSchema } from '../../../shared/ai/toWireSchema';
import { unlistedWorkSchema } from '../work/Job';
import { ROOM_PART_NAMES } from '../work/roomParts';

/** To the model, a room's whole template is one more code. */
export const SCOPE_CODES = new Map<string, WorkScope>([
  ['refresh-whole-room', 'refresh'],
  ['renovate-whole-room', 'renovate'],
  ['gut-whole-room', 'gut'],
]);

/** Figures are loose here, because only those that the user wrote are used. */
export const roomEntrySchema = z.object({
  room: z.string().trim().min(1).max(100),
  m2: z.number().nullish(),
  work: z.array(z.unknown()),
  keep: z.array(z.enum(ROOM_PART_NAMES)).nullish(),
});
export type RoomEntry = z.infer<typeof roomEntrySchema>;

export const answerSchema = z.object({
  rooms: z.array(z.unknown()),
  advice: z.string().trim().nullish(),
});

export function workSchema(
  codes: string[],
): z.ZodType<
  | { code: string; quantity?: number | null }
  | z.infer<typeof unlistedWorkSchema>
> {
  const listed = z.object({
    code: z.enum([...codes, ...SCOPE_CODES.keys()]),
    quantity: z.number().positive().nullish(),
  });
  return z.union([listed, unlistedWorkSchema]);
}

/** Lets the model write only these rooms and these services. */
export function wireSchema(
  rooms: string[],
  codes: string[],
): Record<string, unknown> {
  const entry = roomEntrySchema.extend({
    room: z.enum(rooms),
    work: z.array(workSchema(codes)),
  });
  return toWireSchema(answerSchema.extend({ rooms: z.array(entry) }));
}
