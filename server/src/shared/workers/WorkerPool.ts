import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { ApiError } from '../http/ApiError';
import type { TaskOutcome, TaskRequest } from './runTask';

const HEAP_LIMIT_MB = 768;
const IDLE_TIMEOUT_MS = 10 * 60_000;

/** Runs CPU-bound work off the main thread, with a time and a memory limit. */
export class WorkerPool {
  private readonly threads = new Piscina({
    filename: new URL('./workerEntry.mjs', import.meta.url).href,
    minThreads: 0,
    maxThreads: Math.max(2, availableParallelism() - 1),
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_LIMIT_MB },
  });

  /** Calls the default export of `module`. Its thread is stopped when the signal fires. */
  async run<Input, Output>(
    module: URL,
    input: Input,
    signal: AbortSignal,
  ): Promise<Output> {
    const request: TaskRequest = { moduleUrl: module.href, input };
    const outcome: TaskOutcome<Output> = await this.threads
      .run(request, { signal })
      .catch((error: unknown) => {
        throw signal.aborted
          ? new ApiError('timeout', 'This took more than 60 seconds.')
          : error;
      });
    if ('refusal' in outcome) {
      throw new ApiError(outcome.refusal.code, outcome.refusal.message);
    }
    return outcome.output;
  }

  close(): Promise<void> {
    return this.threads.destroy();
  }
}
