import type { FileKind } from '@aplomb/core';
import { Mutex } from 'async-mutex';
import type { JsonStorage } from '../storage/JsonStorage';

const STORAGE_KEY = 'fileOutbox';

export type FileErrand = { projectId: string; key: string } & (
  { action: 'upload'; kind: FileKind } | { action: 'remove' }
);

/** What the server has yet to hear about files, kept across restarts. A key has at most one errand. */
export class FileOutbox {
  private readonly lock = new Mutex();

  constructor(private readonly storage: JsonStorage) {}

  async list(): Promise<FileErrand[]> {
    return (await this.storage.read<FileErrand[]>(STORAGE_KEY)) ?? [];
  }

  async find(key: string): Promise<FileErrand | undefined> {
    return (await this.list()).find(errand => errand.key === key);
  }

  put(errand: FileErrand): Promise<void> {
    return this.rewrite(errands => [
      ...errands.filter(({ key }) => key !== errand.key),
      errand,
    ]);
  }

  drop(isDropped: (errand: FileErrand) => boolean): Promise<void> {
    return this.rewrite(errands =>
      errands.filter(errand => !isDropped(errand)),
    );
  }

  private rewrite(
    change: (errands: FileErrand[]) => FileErrand[],
  ): Promise<void> {
    return this.lock.runExclusive(async () => {
      const errands = change(await this.list());
      await (errands.length > 0
        ? this.storage.write({ [STORAGE_KEY]: errands })
        : this.storage.remove([STORAGE_KEY]));
    });
  }
}
