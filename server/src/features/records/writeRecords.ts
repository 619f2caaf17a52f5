import { parentProjectId, type SyncedRecord } from '@aplomb/core';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../shared/database/openDatabase';
import { users } from '../../shared/database/schema';
import { ApiError } from '../../shared/http/ApiError';

export interface RecordWriter {
  tx: Queryable;
  /** Stores the records as they are, each id at most once, for the user's phones to pull. */
  save(records: SyncedRecord[]): Promise<void>;
}

async function saveRecords(
  tx: Queryable,
  ownerId: string,
  records: SyncedRecord[],
): Promise<void> {
  if (records.length === 0) {
    return;
  }
  const rows = records.map((body, index) => ({
    id: body.id,
    type: body.type,
    project_id: parentProjectId(body),
    deleted_at: body.deletedAt,
    place: index + 1,
    body,
  }));
  await tx.execute(sql`
    with counter as (
      update users set sync_counter = sync_counter + ${rows.length} where id = ${ownerId}
      returning id as owner_id, sync_counter - ${rows.length} as previous
    )
    insert into records (owner_id, id, type, project_id, version, deleted_at, body)
    select owner_id, id, type, project_id, previous + place, deleted_at, body
    from counter, jsonb_to_recordset(${JSON.stringify(rows)}::jsonb)
      as sent(id uuid, type text, project_id uuid, deleted_at timestamptz, place int, body jsonb)
    on conflict (owner_id, id) do update
      set version = excluded.version, deleted_at = excluded.deleted_at, body = excluded.body`);
}

/**
 * The one way to write records. The transaction first locks the user's counter row, so one user's
 * writes commit in the order of their versions, and a pull can never step over one.
 */
export function writeRecords<Result>(
  db: Queryable,
  ownerId: string,
  work: (writer: RecordWriter) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async tx => {
    const [owner] = await tx
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, ownerId))
      .for('no key update');
    if (!owner) {
      throw new ApiError('unauthorized', 'This account no longer exists.');
    }
    return work({ tx, save: records => saveRecords(tx, ownerId, records) });
  });
}
