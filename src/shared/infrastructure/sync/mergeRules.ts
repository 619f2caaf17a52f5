import {
  isTombstone,
  nextStamp,
  type AnyRecord,
  type PushResult,
  type SyncedRecord,
} from '@aplomb/core';
import type { Entry } from '../records/Entry';

// Each rule gives the entry to store, or nothing if the local one stays as it is.

/** A purged project stays as a deleted one, so that a server restored from backup hears of the deletion again. */
function asLocalRecord(record: SyncedRecord): AnyRecord {
  if (!isTombstone(record)) {
    return record;
  }
  const { id, updatedAt, deletedAt } = record;
  return {
    type: 'project',
    id,
    updatedAt,
    deletedAt,
    name: '-',
    status: 'draft',
  };
}

function adopt(local: Entry | undefined, standing: SyncedRecord): Entry {
  return {
    record: asLocalRecord(standing),
    acceptedStamp: standing.updatedAt,
    binnedUntil: local?.binnedUntil,
  };
}

export function afterPull(
  local: Entry | undefined,
  pulled: SyncedRecord,
): Entry | undefined {
  const isNewer = !local || pulled.updatedAt > local.record.updatedAt;
  return isNewer || isTombstone(pulled) ? adopt(local, pulled) : undefined;
}

export function afterPush(
  local: Entry | undefined,
  sent: AnyRecord,
  { record, error }: PushResult,
  now: number,
): Entry | undefined {
  if (local?.record.updatedAt !== sent.updatedAt) {
    // It was edited during the push, and that version is still to be sent.
    return undefined;
  }
  if (record?.id === sent.id) {
    return adopt(local, record);
  }
  const updatedAt = nextStamp(now, local.acceptedStamp);
  if (error?.code === 'clock_ahead' && updatedAt < sent.updatedAt) {
    return { ...local, record: { ...local.record, updatedAt } };
  }
  return { ...local, refusal: error };
}
