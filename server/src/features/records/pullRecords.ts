import {
  BYTES_PER_MB,
  LIMITS,
  type PullReply,
  type SyncedRecord,
} from '@aplomb/core';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../shared/database/openDatabase';
import { users } from '../../shared/database/schema';
import { ApiError } from '../../shared/http/ApiError';
import { existingOwner } from './existingOwner';

/** A cursor is `<epoch>.<version>`. */
const CURSOR = /^([0-9a-f-]{36})\.(\d{1,15})$/;

/** A page ends with the record that takes it past this, so that a slow line can fetch it in time. */
const PAGE_BYTES = BYTES_PER_MB / 2;

function versionIn(
  cursor: string,
  owner: { epoch: string; counter: number },
): number {
  const [, epoch, version] = CURSOR.exec(cursor) ?? [];
  if (!epoch) {
    throw new ApiError(
      'invalid_request',
      'since must be the cursor of an earlier reply.',
    );
  }
  if (epoch !== owner.epoch || Number(version) > owner.counter) {
    throw new ApiError(
      'epoch_changed',
      'The server was restored from a backup. Push and pull everything.',
    );
  }
  return Number(version);
}

/** Walks from one version to the next, so that no record beyond the page is read. */
async function selectPage(
  db: Queryable,
  ownerId: string,
  sinceVersion: number,
): Promise<{ body: SyncedRecord; version: string }[]> {
  const { rows } = await db.execute<{
    body: SyncedRecord;
    version: string;
  }>(sql`
    with recursive page (body, version, place, bytes) as (
      select null::jsonb, ${sinceVersion}::bigint, 0, 0
      union all
      select next.body, next.version, place + 1, bytes + octet_length(next.body::text)
      from page, lateral (
        select body, version from records
        where owner_id = ${ownerId} and version > page.version
        order by version limit 1
      ) as next
      where place < ${LIMITS.recordsPerCall} and bytes < ${PAGE_BYTES}
    )
    select body, version from page where place > 0 order by place`);
  return rows;
}

/** One page of what was written after the cursor, oldest first. */
export async function pullRecords(
  db: Queryable,
  ownerId: string,
  since?: string,
): Promise<PullReply> {
  const owner = existingOwner(
    await db
      .select({ epoch: users.syncEpoch, counter: users.syncCounter })
      .from(users)
      .where(eq(users.id, ownerId)),
  );
  const sinceVersion = since && since !== '0' ? versionIn(since, owner) : 0;
  const page =
    sinceVersion < owner.counter
      ? await selectPage(db, ownerId, sinceVersion)
      : [];
  const lastVersion = Number(page.at(-1)?.version ?? owner.counter);
  return {
    records: page.map(row => row.body),
    cursor: `${owner.epoch}.${lastVersion}`,
    hasMore: lastVersion < owner.counter,
    serverTime: new Date().toISOString(),
  };
}
