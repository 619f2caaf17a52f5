import {
  computeTotals,
  isPriced,
  liveRecords,
  parentProjectId,
  type AnyRecord,
  type SyncedRecord,
} from '@aplomb/core';
import {
  ACCOUNT_SCOPE,
  type Scope,
  type ScopeDigest,
} from '../../application/ports/RecordRepository';
import { isKnownType } from './parseChanges';

/** A record with its marks. They share one storage key, so a crash cannot part them. */
export interface Entry {
  record: AnyRecord;
  isUnsent?: boolean;
  /** While unsent: the last version that the server is known to have held. */
  accepted?: AnyRecord;
  /** While unsent: the device's time at the last edit. */
  editedAt?: number;
  /** While unsent: the stamps of the versions that this one replaced, oldest first. */
  replacedStamps?: string[];
  /** The code with which the server refused this version, which is then set aside. */
  refusal?: string;
  binned?: PendingDeletion;
}

/** The deletion of a project, while Undo is on offer. */
interface PendingDeletion {
  deviceTime: number;
  stamp: string;
  /** Another phone's version has arrived since, which the user did not mean to delete. */
  hasRival?: boolean;
}

export function afterEdit(
  previous: Entry | undefined,
  record: AnyRecord,
  editedAt: number,
): Entry {
  if (!previous) {
    return { record, isUnsent: true, editedAt };
  }
  const { replacedStamps = [] } = previous;
  return {
    record,
    isUnsent: true,
    editedAt,
    accepted: previous.isUnsent ? previous.accepted : previous.record,
    replacedStamps: [...replacedStamps, previous.record.updatedAt],
  };
}

export function isOnlyOnThisPhone(entry: Entry | undefined): boolean {
  return entry?.isUnsent === true && !entry.accepted;
}

export function isWaitingToBeSent(entry: Entry): boolean {
  return entry.isUnsent === true && !entry.refusal;
}

export function isVisible(entry: Entry): boolean {
  return (
    !entry.record.deletedAt && !entry.binned && isKnownType(entry.record.type)
  );
}

export function scopeOf(record: SyncedRecord): Scope {
  return parentProjectId(record) ?? ACCOUNT_SCOPE;
}

export function digestOf(entries: Entry[]): ScopeDigest {
  const records = entries.map(entry => entry.record);
  const lines = liveRecords(records, 'lineItem').filter(isPriced);
  return {
    total: computeTotals(lines).total,
    lineCount: lines.length,
    updatedAt: records.reduce(
      (latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest),
      '',
    ),
    unsentCount: entries.filter(isWaitingToBeSent).length,
    setAsideCount: entries.filter(entry => entry.refusal).length,
  };
}
