import { sql } from 'drizzle-orm';
import type { Queryable } from '../database/openDatabase';

interface JobPayload {
  /** Becomes the job's flag, by which deleting an account finds its jobs. */
  ownerId?: string;
  [field: string]: unknown;
}

interface JobOptions {
  delayMs?: number;
  /** Jobs that share a queue run one at a time, in order, across all server processes. */
  queueName?: string;
  maxAttempts?: number;
  /** Among the jobs that are due, the lowest goes first. The default is 0. */
  priority?: number;
}

/** Queues a durable job. Inside a transaction, the job exists only if that commits. */
export async function addJob(
  db: Queryable,
  task: string,
  payload: JobPayload,
  options: JobOptions = {},
): Promise<void> {
  await db.execute(sql`
    select graphile_worker.add_job(
      ${task},
      payload => ${JSON.stringify(payload)}::json,
      flags => string_to_array(${payload.ownerId ?? null}, ','),
      queue_name => ${options.queueName ?? null},
      run_at => clock_timestamp() + ${options.delayMs ?? 0} * interval '1 millisecond',
      max_attempts => ${options.maxAttempts ?? null},
      priority => ${options.priority ?? null}
    )`);
}
