import {
  computeTotals,
  isPriced,
  liveRecords,
  parentProjectId,
  type AnyRecord,
  type ErrorReply,
  type SyncedRecord,
} from '@aplomb/core';
import {
  ACCOUNT_SCOPE,
  type Scope,
  type ScopeDigest,
} from '../../application/ports/RecordRepository';

/** A record with its marks. They share one storage key, so a crash cannot part them. */
export interface Entry {
  record: AnyRecord;
  isUnsent?: boolean;
  /** The stamp of the last version that the server is known to have held. */
  acceptedStamp?: string;
  /** Why the server refused this version. The record is set aside until it is edited or retried. */
  refusal?: ErrorReply;
  /** For a project in the bin: the device time at which Undo ends. */
  binnedUntil?: number;
}

export function isWaitingToBeSent(entry: Entry): boolean {
  return entry.isUnsent === true && !entry.refusal;
}

export function isVisible(entry: Entry): boolean {
  return !entry.record.deletedAt && entry.binnedUntil === undefined;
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
