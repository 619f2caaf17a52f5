import type { AnyRecord } from '@aplomb/core';

const NAMING_FIELDS = [
  'name',
  'label',
  'contractor',
  'fileName',
  'text',
  'prompt',
];

const EXPLAINED_REFUSALS = [
  'limit_reached',
  'too_large',
  'unknown_project',
] as const;
export type Reason = (typeof EXPLAINED_REFUSALS)[number] | 'other';

/** The words by which the user knows a record, if it has any. */
export function nameOf(record: AnyRecord): string | undefined {
  const fields: Record<string, unknown> = record;
  return NAMING_FIELDS.map(field => fields[field]).find(
    (value): value is string => typeof value === 'string' && value !== '',
  );
}

export function reasonOf(refusal: string): Reason {
  return EXPLAINED_REFUSALS.find(code => code === refusal) ?? 'other';
}
