import type { AnyRecord } from '@aplomb/core';

/** The fields by which a record, of whatever type, names a file. */
const FILE_FIELDS = ['coverPhotoKey', 'fileKey', 'sourcePhotoKey', 'imageKey'];

function fileFields(record: AnyRecord): { field: string; key: string }[] {
  return Object.entries(record).flatMap(([field, key]) =>
    FILE_FIELDS.includes(field) && typeof key === 'string'
      ? [{ field, key }]
      : [],
  );
}

export function fileKeysOf(record: AnyRecord): string[] {
  return fileFields(record).map(({ key }) => key);
}

export function withFileKeys<Kept extends AnyRecord>(
  record: Kept,
  replace: (key: string) => string,
): Kept {
  const replaced = fileFields(record).map(({ field, key }) => [
    field,
    replace(key),
  ]);
  return { ...record, ...Object.fromEntries(replaced) };
}
