import { availableParallelism } from 'node:os';
import { BYTES_PER_MB } from '@aplomb/core';
import { Piscina } from 'piscina';
import { ApiError } from '../http/ApiError';
import type { TaskOutcome, TaskRequest } from './runTask';

const HEAP_LIMIT_MB = 768;
/** Above the default, since laying out a PDF makes many short-lived objects. */
const YOUNG_HEAP_MB = 192;
/** The heap limit leaves out buffers, which a small PDF can fill by the gigabyte. Only the process's size shows them. */
const GROWTH_LIMIT_BYTES = 2_048 * BYTES_PER_MB;
const MEMORY_CHECK_MS = 100;
const IDLE_TIMEOUT_MS = 10 * 60_000;

/** Runs CPU-bound work off the main thread, with a time and a memory limit. */
export class WorkerPool {
  private readonly threads = new Piscina({
    filename: new URL('./workerEntry.mjs', import.meta.url).href,
    // An inherited `--import tsx` would also rewrite the libraries, into slower code.
    execArgv: [],
    minThreads: 0,
    maxThreads: Math.max(2, availableParallelism() - 1),
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: {
      maxOldGenerationSizeMb: HEAP_LIMIT_MB,
      maxYoungGenerationSizeMb: YOUNG_HEAP_MB,
    },
  });

  /** Calls the default export of `module`. Its thread is stopped when the signal fires. */
  async run<Input, Output>(
    module: URL,
    input: Input,
    signal: AbortSignal,
  ): Promise<Output> {
    const request: TaskRequest = { moduleUrl: module.href, input };
    const outcome = await this.runWithinLimits<Output>(request, signal);
    if ('refusal' in outcome) {
      throw new ApiError(outcome.refusal.code, outcome.refusal.message);
    }
    return outcome.output;
  }

  close(): Promise<void> {
    return this.threads.destroy();
  }

  private async runWithinLimits<Output>(
    request: TaskRequest,
    signal: AbortSignal,
  ): Promise<TaskOutcome<Output>> {
    const overgrowth = new AbortController();
    const ceiling = process.memoryUsage.rss() + GROWTH_LIMIT_BYTES;
    const watch = setInterval(() => {
      if (process.memoryUsage.rss() > ceiling) {
        overgrowth.abort();
      }
    }, MEMORY_CHECK_MS);
    try {
      return await this.threads.run(request, {
        signal: AbortSignal.any([signal, overgrowth.signal]),
      });
    } catch (error) {
      if (overgrowth.signal.aborted) {
        throw new ApiError(
          'unreadable_document',
          'This needs more than 2 GB of memory.',
        );
      }
      throw signal.aborted
        ? new ApiError('timeout', 'This took more than 60 seconds.')
        : error;
    } finally {
      clearInterval(watch);
    }
  }
}
