import {
  isTombstone,
  isTooFarAhead,
  nextStamp,
  supersedes,
  type AnyRecord,
  type PushResult,
  type SyncedRecord,
} from '@aplomb/core';
import isEqual from 'fast-deep-equal';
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
  const record = asLocalRecord(standing);
  if (!local?.binned) {
    return { record };
  }
  const hasRival = local.binned.hasRival || supersedes(standing, local.record);
  return { record, binned: { ...local.binned, hasRival } };
}

/**
 * Dates an edit again, now that the clock's error is known. It must still beat every version that
 * it replaced and that the server may hold, since the reply to an earlier push may have been lost.
 */
function restamp(local: Entry, serverTime: number, offsetMs: number): Entry {
  const { record, editedAt = Infinity, replacedStamps = [] } = local;
  const acceptable = replacedStamps.filter(
    stamp => !isTooFarAhead(stamp, serverTime),
  );
  const updatedAt = nextStamp(
    Math.min(editedAt + offsetMs, serverTime),
    acceptable.at(-1),
  );
  const deletedAt = record.deletedAt && updatedAt;
  return {
    ...local,
    record: { ...record, updatedAt, deletedAt },
    replacedStamps: acceptable,
  };
}

export function afterPull(
  local: Entry | undefined,
  pulled: SyncedRecord,
): Entry | undefined {
  if (!local || isTombstone(pulled)) {
    return adopt(undefined, pulled);
  }
  if (supersedes(local.record, pulled)) {
    return { ...local, isUnsent: true, accepted: pulled };
  }
  const isKnown = !local.isUnsent && isEqual(local.record, pulled);
  return isKnown ? undefined : adopt(local, pulled);
}

export function afterPush(
  local: Entry | undefined,
  sent: AnyRecord,
  { record, error }: PushResult,
  clockOffsetMs: number,
): Entry | undefined {
  if (local?.record.updatedAt !== sent.updatedAt) {
    // It was edited during the push, and that version is still to be sent.
    return undefined;
  }
  if (record && isTombstone(record)) {
    // The engine drops the whole project.
    return undefined;
  }
  if (record) {
    return adopt(local, record);
  }
  if (error?.code === 'clock_ahead' && error.serverTime) {
    return restamp(local, Date.parse(error.serverTime), clockOffsetMs);
  }
  return { ...local, refusal: error?.code ?? 'invalid_record' };
}

export function afterDiscard(local: Entry): Entry {
  // Stamped before all time, so that any version which the server turns out to hold replaces it.
  const never = new Date(0).toISOString();
  return adopt(
    local,
    local.accepted ?? { ...local.record, updatedAt: never, deletedAt: never },
  );
}
