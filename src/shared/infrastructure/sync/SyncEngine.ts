import {
  groupBy,
  isTombstone,
  type AnyRecord,
  type SyncedRecord,
} from '@aplomb/core';
import { Mutex } from 'async-mutex';
import { hasErrorCode } from '../../application/AppError';
import { scopeOf } from '../records/Entry';
import type { EntryStore } from '../records/EntryStore';
import type { ServerClock } from '../records/ServerClock';
import type { JsonStorage } from '../storage/JsonStorage';
import { afterPull, afterPush } from './mergeRules';
import { nextBatch } from './nextBatch';
import type { SyncRemote } from './SyncApi';

/** One exchange with the server: push all that is unsent, then pull all that is new. */
export class SyncEngine {
  private readonly lock = new Mutex();

  constructor(
    private readonly store: EntryStore,
    private readonly remote: SyncRemote,
    private readonly clock: ServerClock,
    private readonly storage: JsonStorage,
  ) {}

  run(): Promise<void> {
    return this.lock.runExclusive(async () => {
      try {
        await this.exchange();
      } catch (error) {
        if (!hasErrorCode(error, 'epoch_changed')) {
          throw error;
        }
        await this.startOver();
        await this.exchange();
      }
    });
  }

  private async exchange(): Promise<void> {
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

  private async push(batch: AnyRecord[]): Promise<void> {
    const { results, serverTime } = await this.remote.push(batch);
    await this.clock.learn(serverTime);
    const now = await this.clock.now();
    const answers = batch.map((sent, index) => ({
      sent,
      result: results[index] ?? {},
    }));

    for (const [scope, inScope] of groupBy(answers, ({ sent }) =>
      scopeOf(sent),
    )) {
      await this.store.update(scope, entries =>
        inScope.flatMap(
          ({ sent, result }) =>
            afterPush(entries.get(sent.id), sent, result, now) ?? [],
        ),
      );
    }
  }

  private async pullPage(): Promise<boolean> {
    const since = await this.storage.read<string>('cursor');
    const { records, cursor, hasMore, serverTime } =
      await this.remote.pull(since);
    await this.clock.learn(serverTime);
    await this.keep(records);
    if (cursor !== since) {
      // Saved last: after a crash the page is pulled again, not skipped.
      await this.storage.write({ cursor });
    }
    return hasMore;
  }

  private async keep(pulled: SyncedRecord[]): Promise<void> {
    for (const [scope, inScope] of groupBy(pulled, scopeOf)) {
      await this.store.update(scope, entries =>
        inScope.flatMap(
          record => afterPull(entries.get(record.id), record) ?? [],
        ),
      );
    }
    for (const purged of pulled.filter(isTombstone)) {
      await this.store.drop(purged.id);
    }
  }

  /** The server was restored from a backup, so it may lack anything that it once accepted. */
  private async startOver(): Promise<void> {
    for (const scope of (await this.store.digests()).keys()) {
      await this.store.update(scope, entries =>
        [...entries.values()].map(entry => ({
          ...entry,
          isUnsent: true,
          refusal: undefined,
        })),
      );
    }
    await this.storage.remove(['cursor']);
  }
}
