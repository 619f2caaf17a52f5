import { LIMITS, type PullReply } from '@aplomb/core';
import { and, eq, gt } from 'drizzle-orm';
import type { Queryable } from '../../shared/database/openDatabase';
import { records, users } from '../../shared/database/schema';
import { ApiError } from '../../shared/http/ApiError';

/** A cursor is `<epoch>.<version>`. */
const CURSOR = /^([0-9a-f-]{36})\.(\d{1,15})$/;

function versionIn(cursor: string, currentEpoch: string): number {
  const [, epoch, version] = CURSOR.exec(cursor) ?? [];
  if (!epoch) {
    throw new ApiError(
      'invalid_request',
      'since must be the cursor of an earlier reply.',
    );
  }
  if (epoch !== currentEpoch) {
    throw new ApiError(
      'epoch_changed',
      'The server was restored from a backup. Push and pull everything.',
    );
  }
  return Number(version);
}

/** One page of what was written after the cursor, oldest first. */
export async function pullRecords(
  db: Queryable,
  ownerId: string,
  since?: string,
): Promise<PullReply> {
  const [owner] = await db
    .select({ epoch: users.syncEpoch })
    .from(users)
    .where(eq(users.id, ownerId));
  if (!owner) {
    throw new ApiError('unauthorized', 'This account no longer exists.');
  }
  const sinceVersion =
    since && since !== '0' ? versionIn(since, owner.epoch) : 0;
  const rows = await db
    .select({ body: records.body, version: records.version })
    .from(records)
    .where(and(eq(records.ownerId, ownerId), gt(records.version, sinceVersion)))
    .orderBy(records.version)
    .limit(LIMITS.recordsPerCall + 1);
  const page = rows.slice(0, LIMITS.recordsPerCall);
  return {
    records: page.map(row => row.body),
    cursor: `${owner.epoch}.${page.at(-1)?.version ?? sinceVersion}`,
    hasMore: rows.length > page.length,
    serverTime: new Date().toISOString(),
  };
}
