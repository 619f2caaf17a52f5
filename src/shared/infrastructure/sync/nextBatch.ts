import { LIMITS, type AnyRecord, type RecordType } from '@aplomb/core';
import {
  ACCOUNT_SCOPE,
  type Scope,
} from '../../application/ports/RecordRepository';
import { isOnlyOnThisPhone, isWaitingToBeSent } from '../records/Entry';
import type { EntryStore } from '../records/EntryStore';

/** Keeps a call small enough for a slow line, and for a proxy's default limit. */
const BATCH_CHARACTERS = 300_000;

const DEPTHS: Partial<Record<RecordType, number>> = { zone: 1, workPackage: 2 };

/** Deletions go first, since they make room in a project that is full. */
function turnOf(record: AnyRecord): number {
  return record.deletedAt ? 0 : (DEPTHS[record.type] ?? 3);
}

/** A project's contents wait until the server has the project, and so for as long as that is set aside. */
async function readyScopes(store: EntryStore): Promise<Scope[]> {
  const digests = await store.digests();
  const projects = await store.read(ACCOUNT_SCOPE);
  return [...digests]
    .filter(([, digest]) => digest.unsentCount > 0)
    .map(([scope]) => scope)
    .filter(scope => !isOnlyOnThisPhone(projects.get(scope)));
}

/** The next unsent records, parents before their children. */
export async function nextBatch(store: EntryStore): Promise<AnyRecord[]> {
  const batch: AnyRecord[] = [];
  let characters = 0;

  for (const scope of await readyScopes(store)) {
    const entries = [...(await store.read(scope)).values()];
    const waiting = entries
      .filter(isWaitingToBeSent)
      .map(entry => entry.record);
    for (const record of waiting.sort((a, b) => turnOf(a) - turnOf(b))) {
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
