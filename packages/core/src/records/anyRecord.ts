import { z } from 'zod';
import { chatMessageSchema } from './chatMessage';
import { dismissalSchema } from './dismissal';
import { energyCertificateSchema } from './energyCertificate';
import { lineItemSchema } from './lineItem';
import { myPriceSchema } from './myPrice';
import { offerSchema } from './offer';
import { planFileSchema } from './planFile';
import { projectSchema, tombstoneSchema, type Tombstone } from './project';
import { renderingSchema } from './rendering';
import { workPackageSchema } from './workPackage';
import { zoneSchema } from './zone';

export const recordSchema = z.discriminatedUnion('type', [
  projectSchema,
  zoneSchema,
  workPackageSchema,
  lineItemSchema,
  chatMessageSchema,
  myPriceSchema,
  dismissalSchema,
  energyCertificateSchema,
  planFileSchema,
  renderingSchema,
  offerSchema,
]);
export type AnyRecord = z.infer<typeof recordSchema>;
export type RecordType = AnyRecord['type'];
export type RecordOf<Type extends RecordType> = Extract<
  AnyRecord,
  { type: Type }
>;

export type ProjectChildType = Extract<
  AnyRecord,
  { projectId: string }
>['type'];
export type TopLevelType = Exclude<RecordType, ProjectChildType>;

export const syncedRecordSchema = z.union([recordSchema, tombstoneSchema]);
export type SyncedRecord = AnyRecord | Tombstone;

export function isTombstone(record: SyncedRecord): record is Tombstone {
  return 'purgedAt' in record;
}

/** The project that holds this record. Projects and the user's own prices have none. */
export function parentProjectId(record: SyncedRecord): string | undefined {
  return 'projectId' in record ? record.projectId : undefined;
}

/** The records of one type that are not deleted. */
export function liveRecords<Type extends RecordType>(
  records: readonly AnyRecord[],
  type: Type,
): RecordOf<Type>[] {
  return records.filter(
    (record): record is RecordOf<Type> =>
      record.type === type && !record.deletedAt,
  );
}

/** The stamp for an edit made at `now`. It beats the version that it replaces, however slow the clock. */
export function nextStamp(now: number, lastStamp?: string): string {
  const earliest = lastStamp ? Date.parse(lastStamp) + 1 : 0;
  return new Date(Math.max(now, earliest)).toISOString();
}
