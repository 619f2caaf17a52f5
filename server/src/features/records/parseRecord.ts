import {
  CLOCK_TOLERANCE_MS,
  LIMITS,
  recordSchema,
  type AnyRecord,
} from '@aplomb/core';
import { ApiError } from '../../shared/http/ApiError';

/** PostgreSQL stores neither a NUL nor half of an emoji, and pasted text can hold both. */
function storable(_key: string, value: unknown): unknown {
  if (typeof value === 'string') {
    return value.replaceAll('\0', '').replace(/\p{Surrogate}/gu, '\ufffd');
  }
  // A null field is an absent one.
  return value ?? undefined;
}

/** The checks that need nothing but the record. */
export function parseRecord(
  input: unknown,
  ownerId: string,
  now: Date,
): AnyRecord | ApiError {
  const json = JSON.stringify(input ?? {}, storable);
  if (json.length > LIMITS.recordCharacters) {
    return new ApiError(
      'too_large',
      `A record holds at most ${LIMITS.recordCharacters} characters.`,
    );
  }
  const { data: record, error } = recordSchema.safeParse(JSON.parse(json));
  if (error) {
    const problems = error.issues
      .slice(0, 5)
      .map(issue => `${issue.path.join('.')}: ${issue.message}`);
    return new ApiError('invalid_record', problems.join('; '));
  }
  if (Date.parse(record.updatedAt) > now.getTime() + CLOCK_TOLERANCE_MS) {
    return new ApiError(
      'clock_ahead',
      "updatedAt is more than 5 minutes ahead of the server's clock.",
      { serverTime: now.toISOString() },
    );
  }
  return record.type === 'project' ? { ...record, ownerId } : record;
}
