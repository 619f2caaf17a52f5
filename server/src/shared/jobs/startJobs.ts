import { Logger, run, type Runner, type TaskList } from 'graphile-worker';
import type { ServerContext } from '../ServerContext';

export const CONCURRENT_JOBS = 8;
const POLL_INTERVAL_MS = 500;

export async function startJobs(
  { db, log }: ServerContext,
  taskList: TaskList,
  crontab = '',
): Promise<Runner> {
  const runner = await run({
    pgPool: db.$client,
    taskList,
    crontab,
    concurrency: CONCURRENT_JOBS,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    // The runner's own lines quote error messages, which can hold a query's parameters.
    logger: new Logger(() => () => {}),
  });
  runner.events.on('job:error', ({ job, error }) =>
    log.error({ err: error, task: job.task_identifier }, 'job failed'),
  );
  return runner;
}
