import type { Synchronizer } from '../../application/ports/Synchronizer';
import type { SyncEngine } from './SyncEngine';

/** Long enough for a burst of edits to go in one call. */
const SOON_MS = 500;
const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 30_000;

/** Decides when to sync, and tries again after a failure, each time a little later. */
export class SyncScheduler implements Synchronizer {
  private timer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  private isStopped = false;

  constructor(private readonly engine: Pick<SyncEngine, 'run'>) {}

  async syncNow(): Promise<void> {
    this.cancelTimer();
    try {
      await this.engine.run();
      this.failureCount = 0;
    } catch (error) {
      this.syncAfter(
        Math.min(FIRST_RETRY_MS * 2 ** this.failureCount, LONGEST_RETRY_MS),
      );
      this.failureCount += 1;
      throw error;
    }
  }

  syncInBackground(): void {
    // The banner shows the reason for a failure, and `syncNow` has planned the next try.
    this.syncNow().catch(() => {});
  }

  syncSoon(): void {
    this.syncAfter(SOON_MS);
  }

  stop(): void {
    this.isStopped = true;
    this.cancelTimer();
  }

  private syncAfter(delayMs: number): void {
    if (!this.isStopped) {
      this.timer ??= setTimeout(() => this.syncInBackground(), delayMs);
    }
  }

  private cancelTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }
}
