import {
  isTooFarAhead,
  LIMITS,
  recordSchema,
  type AnyRecord,
} from '@aplomb/core';
import { ApiError } from '../../shared/http/ApiError';

/** PostgreSQL stores neither a NUL nor half of an emoji, and pasted text can hold both. */
function storableText(text: string): string {
  return text.replace(/[\0\p{Surrogate}]/gu, found =>
    found === '\0' ? '' : '\ufffd',
  );
}

function storable(value: unknown): unknown {
  if (typeof value === 'string') {
    return storableText(value);
  }
  if (Array.isArray(value)) {
    return value.map(storable);
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  // A null field is an absent one.
  const fields = Object.entries(value).filter(([, field]) => field !== null);
  return Object.fromEntries(
    fields.map(([name, field]) => [storableText(name), storable(field)]),
  );
}

/** The checks that need nothing but the record. */
export function parseRecord(
  input: unknown,
  ownerId: string,
  now: Date,
): AnyRecord | ApiError {
  if (JSON.stringify(input).length > LIMITS.recordCharacters) {
    return new ApiError(
      'too_large',
      `A record holds at most ${LIMITS.recordCharacters} characters.`,
    );
  }
  const { data: record, error } = recordSchema.safeParse(storable(input));
  if (error) {
    const problems = error.issues
      .slice(0, 5)
      .map(issue => `${issue.path.join('.') || 'record'}: ${issue.message}`);
    return new ApiError('invalid_record', problems.join('; '));
  }
  if (isTooFarAhead(record.updatedAt, now.getTime())) {
    return new ApiError(
      'clock_ahead',
      "updatedAt is more than 5 minutes ahead of the server's clock.",
      { serverTime: now.toISOString() },
    );
  }
  return record.type === 'project' ? { ...record, ownerId } : record;
}
