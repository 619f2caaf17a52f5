import {
  chunk,
  isTombstone,
  type AnyRecord,
  type PushResult,
  type SyncedRecord,
} from '@aplomb/core';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { AppError, hasErrorCode } from '../../application/AppError';
import type { SyncProgress } from '../../application/ports/Synchronizer';
import type { EntryStore } from '../records/EntryStore';
import type { ServerClock } from '../records/ServerClock';
import { CURSOR_KEY, HAS_PULLED_KEY } from '../records/storageFormat';
import type { JsonStorage } from '../storage/JsonStorage';
import { applyRule } from './applyRule';
import { afterPull, afterPush } from './mergeRules';
import { nextBatch } from './nextBatch';
import type { SyncRemote } from './SyncApi';

/** Sending the same call again would get the same answer. */
function isCallRefused(error: unknown): error is AppError {
  return (
    hasErrorCode(error, 'too_large') || hasErrorCode(error, 'invalid_request')
  );
}

/** One exchange with the server: push all that is unsent, then pull all that is new. */
export class SyncEngine {
  readonly progress = createStore<SyncProgress>(() => ({ hasPulled: false }));
  private readonly lock = new Mutex();
  private nextRun?: Promise<void>;

  constructor(
    private readonly store: EntryStore,
    private readonly remote: SyncRemote,
    private readonly clock: ServerClock,
    private readonly storage: JsonStorage,
  ) {}

  /** One exchange runs at a time, and all who ask meanwhile share the next. */
  run(): Promise<void> {
    this.nextRun ??= this.lock.runExclusive(async () => {
      this.nextRun = undefined;
      try {
        await this.exchange().catch(error => this.recoverFrom(error));
        this.progress.setState({ hasPulled: true, failure: undefined });
      } catch (failure) {
        this.progress.setState({ failure });
        throw failure;
      }
    });
    return this.nextRun;
  }

  private async exchange(): Promise<void> {
    if (await this.storage.read<boolean>(HAS_PULLED_KEY)) {
      this.progress.setState({ hasPulled: true });
    }
    // Without a cursor, a restore that undid the push would go unnoticed.
    if (!(await this.storage.read<string>(CURSOR_KEY))) {
      await this.pullPage();
    }
    let batch = await nextBatch(this.store);
    while (batch.length > 0) {
      await this.push(batch);
      batch = await nextBatch(this.store);
    }
    let hasMore = true;
    while (hasMore) {
      hasMore = await this.pullPage();
    }
  }

  /** A batch that is refused whole is halved, until the record at fault is alone. */
  private async push(batch: AnyRecord[]): Promise<void> {
    try {
      const reply = await this.clock.learnFrom(() => this.remote.push(batch));
      await this.settle(batch, reply.results);
    } catch (error) {
      if (!isCallRefused(error)) {
        throw error;
      }
      if (batch.length === 1) {
        return this.settle(batch, [{ error }]);
      }
      for (const half of chunk(batch, Math.ceil(batch.length / 2))) {
        await this.push(half);
      }
    }
  }

  private async settle(
    batch: AnyRecord[],
    results: PushResult[],
  ): Promise<void> {
    const offset = await this.clock.offset();
    const resultOf = new Map(batch.map((sent, at) => [sent, results[at]]));
    await applyRule(this.store, batch, (local, sent) =>
      afterPush(local, sent, resultOf.get(sent) ?? {}, offset),
    );
    const standing = results.flatMap(result => result.record ?? []);
    await this.keep(standing.filter(isTombstone));
  }

  private async pullPage(): Promise<boolean> {
    const since = await this.storage.read<string>(CURSOR_KEY);
    const { records, cursor, hasMore } = await this.clock.learnFrom(() =>
      this.remote.pull(since),
    );
    await this.keep(records);
    if (cursor !== since) {
      // Saved last: after a crash the page is pulled again, not skipped.
      await this.storage.write({
        [CURSOR_KEY]: cursor,
        [HAS_PULLED_KEY]: !hasMore || this.progress.getState().hasPulled,
      });
    }
    return hasMore;
  }

  private async keep(standing: SyncedRecord[]): Promise<void> {
    await applyRule(this.store, standing, afterPull);
    const purgedIds = standing.filter(isTombstone).map(project => project.id);
    for (const projectId of new Set(purgedIds)) {
      await this.store.drop(projectId);
    }
  }

  /** A server restored from a backup may lack anything that it once accepted, so everything is exchanged again. */
  private async recoverFrom(error: unknown): Promise<void> {
    if (!hasErrorCode(error, 'epoch_changed')) {
      throw error;
    }
    for (const scope of (await this.store.digests()).keys()) {
      await this.store.update(scope, entries =>
        [...entries.values()].map(entry => ({
          ...entry,
          isUnsent: true,
          accepted: undefined,
          refusal: undefined,
        })),
      );
    }
    await this.storage.remove([CURSOR_KEY]);
    await this.exchange();
  }
}
