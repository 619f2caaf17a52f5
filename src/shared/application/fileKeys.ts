import type { AnyRecord } from '@aplomb/core';

/** The fields by which a record, of whatever type, names a file. */
const FILE_FIELDS = ['coverPhotoKey', 'fileKey', 'sourcePhotoKey', 'imageKey'];

export function fileKeysOf(record: AnyRecord): string[] {
  return Object.entries(record).flatMap(([field, value]) =>
    FILE_FIELDS.includes(field) && typeof value === 'string' ? [value] : [],
  );
}
