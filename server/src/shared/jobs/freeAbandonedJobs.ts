import { sql } from 'drizzle-orm';
import type { Queryable } from '../database/openDatabase';

/**
 * A server that is killed keeps its jobs' queues locked for hours. No job of ours runs much past
 * 60 s, so an older lock is a dead server's. Run each minute, this frees it within three.
 */
export async function freeAbandonedJobs(db: Queryable): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(locked_by))
    from graphile_worker.jobs
    where locked_at < now() - interval '100 seconds'`);
}
