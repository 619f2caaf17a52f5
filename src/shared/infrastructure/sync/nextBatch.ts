import { LIMITS, type AnyRecord, type RecordType } from '@aplomb/core';
import { ACCOUNT_SCOPE } from '../../application/ports/RecordRepository';
import { isWaitingToBeSent } from '../records/Entry';
import type { EntryStore } from '../records/EntryStore';

/** Keeps a call small enough for a slow line, and for a proxy's default limit. */
const BATCH_CHARACTERS = 700_000;

const DEPTHS: Partial<Record<RecordType, number>> = {
  project: 0,
  zone: 1,
  workPackage: 2,
};

function depthOf(record: AnyRecord): number {
  return DEPTHS[record.type] ?? 3;
}

/** The next unsent records, parents before their children. */
export async function nextBatch(store: EntryStore): Promise<AnyRecord[]> {
  const waitingScopes = [...(await store.digests())]
    .filter(([, digest]) => digest.unsentCount > 0)
    .map(([scope]) => scope);
  const batch: AnyRecord[] = [];
  let characters = 0;

  for (const scope of new Set([ACCOUNT_SCOPE, ...waitingScopes])) {
    const entries = [...(await store.read(scope)).values()];
    const waiting = entries
      .filter(isWaitingToBeSent)
      .map(entry => entry.record);
    for (const record of waiting.sort((a, b) => depthOf(a) - depthOf(b))) {
      characters += JSON.stringify(record).length;
      const isFull =
        batch.length === LIMITS.recordsPerCall || characters > BATCH_CHARACTERS;
      if (isFull && batch.length > 0) {
        return batch;
      }
      batch.push(record);
    }
  }
  return batch;
}
