import { chunk } from '@aplomb/core';
import { Mutex } from 'async-mutex';
import { AppError } from '../../application/AppError';
import type { KeyValueStorage } from '../../application/ports/KeyValueStorage';

/** SQLite on older Android phones takes at most 999 keys in one call. */
export const KEYS_PER_CALL = 900;

function failed(error: unknown): never {
  throw new AppError('storage_failed', String(error));
}

export class JsonStorage {
  private readonly lock = new Mutex();
  private isClosed = false;

  constructor(private readonly storage: KeyValueStorage) {}

  keys(): Promise<string[]> {
    return this.storage.getAllKeys();
  }

  async read<Value>(key: string): Promise<Value | undefined> {
    return (await this.readMany<Value>([key])).get(key);
  }

  async readMany<Value>(keys: string[]): Promise<Map<string, Value>> {
    const values = new Map<string, Value>();
    for (const someKeys of chunk(keys, KEYS_PER_CALL)) {
      for (const [key, json] of Object.entries(
        await this.storage.getMany(someKeys),
      )) {
        if (json !== null) {
          values.set(key, JSON.parse(json));
        }
      }
    }
    return values;
  }

  /** Writes all of the values, or none. */
  write(values: Record<string, unknown>): Promise<void> {
    const texts = Object.entries(values).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]);
    return this.change(() => this.storage.setMany(Object.fromEntries(texts)));
  }

  async remove(keys: string[]): Promise<void> {
    for (const someKeys of chunk(keys, KEYS_PER_CALL)) {
      await this.change(() => this.storage.removeMany(someKeys));
    }
  }

  clear(): Promise<void> {
    return this.storage.clear().catch(failed);
  }

  /** Once this resolves, nothing more is written, so storage that is then cleared stays empty. */
  close(): Promise<void> {
    return this.lock.runExclusive(() => {
      this.isClosed = true;
    });
  }

  private change(work: () => Promise<void>): Promise<void> {
    return this.lock.runExclusive(() => {
      if (this.isClosed) {
        throw new AppError('unauthorized');
      }
      return work().catch(failed);
    });
  }
}
