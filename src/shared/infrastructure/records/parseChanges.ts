import { recordSchema, type RecordType } from '@aplomb/core';
import { z } from 'zod';

const FIELDS_BY_TYPE = new Map<string, z.ZodRawShape>(
  recordSchema.options.map(({ shape }) => [shape.type.value, shape]),
);

/** False for a type that a later release added. */
export function isKnownType(type: string): boolean {
  return FIELDS_BY_TYPE.has(type);
}

/** Checks the given fields alone. Parsing the whole record would strip what a later release put in it. */
export function parseChanges(type: RecordType, changes: object): object {
  const fields = FIELDS_BY_TYPE.get(type) ?? {};
  return Object.fromEntries(
    Object.entries(changes).flatMap(([name, value]) =>
      fields[name] ? [[name, z.parse(fields[name], value)]] : [],
    ),
  );
}
