import { z } from 'zod';
import { CLOCK_TOLERANCE_MS, LIMITS } from '../limits';
import { syncedRecordSchema, type SyncedRecord } from '../records';
import { errorReplySchema } from './errors';

/** The merge rule, on the phone and on the server: only a strictly later stamp wins. */
export function supersedes(
  challenger: SyncedRecord,
  standing: SyncedRecord,
): boolean {
  return challenger.updatedAt > standing.updatedAt;
}

export function isTooFarAhead(stamp: string, serverTime: number): boolean {
  return Date.parse(stamp) > serverTime + CLOCK_TOLERANCE_MS;
}

/** Each record is checked on its own, so that a bad one does not hold up the rest. */
export const pushRequestSchema = z.object({
  records: z.array(z.unknown()).max(LIMITS.recordsPerCall),
});

const pushResultSchema = z.object({
  /** The record that now stands, which is the one sent only if it won. */
  record: syncedRecordSchema.optional(),
  error: errorReplySchema.optional(),
});
export type PushResult = z.infer<typeof pushResultSchema>;

export const pushReplySchema = z.object({
  /** One for each record sent, in the same order. */
  results: z.array(pushResultSchema),
  serverTime: z.string(),
});
export type PushReply = z.infer<typeof pushReplySchema>;

export const putRecordReplySchema = z.object({ record: syncedRecordSchema });

export const pullQuerySchema = z.object({
  since: z.string().max(100).optional(),
});

export const pullReplySchema = z.object({
  records: z.array(syncedRecordSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  serverTime: z.string(),
});
export type PullReply = z.infer<typeof pullReplySchema>;
