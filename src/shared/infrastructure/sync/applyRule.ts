import { groupBy, type SyncedRecord } from '@aplomb/core';
import { scopeOf, type Entry } from '../records/Entry';
import type { EntryStore } from '../records/EntryStore';

/** Stores what the rule makes of each record and its local entry, one scope at a time. */
export async function applyRule<Item extends SyncedRecord>(
  store: EntryStore,
  records: Item[],
  rule: (local: Entry | undefined, record: Item) => Entry | undefined,
): Promise<void> {
  for (const [scope, inScope] of groupBy(records, scopeOf)) {
    await store.update(scope, entries =>
      inScope.flatMap(record => rule(entries.get(record.id), record) ?? []),
    );
  }
}
