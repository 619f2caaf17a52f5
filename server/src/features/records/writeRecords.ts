import type { SyncedRecord } from '@aplomb/core';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../shared/database/openDatabase';
import { users } from '../../shared/database/schema';
import { existingOwner } from './existingOwner';
import { prepareSave } from './statements';

export interface RecordWriter {
  tx: Queryable;
  /** Stores the records as they are, each id at most once, for the user's phones to pull. */
  save(records: SyncedRecord[]): Promise<void>;
}

/**
 * A transaction that first locks the user's counter row. One user's writes then commit in the
 * order of their versions, so a pull can never step over one.
 */
export function writeRecords<Result>(
  db: Queryable,
  ownerId: string,
  work: (writer: RecordWriter) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async tx => {
    let { counter } = existingOwner(
      await tx
        .select({ counter: users.syncCounter })
        .from(users)
        .where(eq(users.id, ownerId))
        .for('no key update'),
    );

    async function save(records: SyncedRecord[]): Promise<void> {
      const before = counter;
      counter += records.length;
      if (!(await prepareSave(tx)(ownerId, before, records))) {
        throw new Error('One transaction must write through one writer.');
      }
    }
    return work({ tx, save });
  });
}
