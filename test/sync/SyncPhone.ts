import type { AnyRecord, LineItem, Project } from '@aplomb/core';
import { ACCOUNT_SCOPE } from '../../src/shared/application/ports/RecordRepository';
import { scopeOf } from '../../src/shared/infrastructure/records/Entry';
import { EntryStore } from '../../src/shared/infrastructure/records/EntryStore';
import { LocalProjectBin } from '../../src/shared/infrastructure/records/LocalProjectBin';
import { LocalRecords } from '../../src/shared/infrastructure/records/LocalRecords';
import { ServerClock } from '../../src/shared/infrastructure/records/ServerClock';
import { JsonStorage } from '../../src/shared/infrastructure/storage/JsonStorage';
import { LocalSetAsideChanges } from '../../src/shared/infrastructure/sync/LocalSetAsideChanges';
import type { SyncRemote } from '../../src/shared/infrastructure/sync/SyncApi';
import { SyncEngine } from '../../src/shared/infrastructure/sync/SyncEngine';
import { MemoryStorage } from '../support/MemoryStorage';

function launch(disk: MemoryStorage, remote: SyncRemote, now: () => number) {
  const storage = new JsonStorage(disk);
  const store = new EntryStore(storage);
  const clock = new ServerClock(storage, now);
  return {
    store,
    clock,
    records: new LocalRecords(store, clock),
    bin: new LocalProjectBin(store, clock, console.error),
    engine: new SyncEngine(store, remote, clock, storage),
    setAside: new LocalSetAsideChanges(store),
  };
}

/** The phone's store and engine with no screens. It syncs only when told. */
export class SyncPhone {
  clockErrorMs = 0;
  app: ReturnType<typeof launch>;
  private readonly now = () => Date.now() + this.clockErrorMs;

  constructor(
    readonly remote: SyncRemote,
    readonly disk = new MemoryStorage(),
  ) {
    this.app = launch(disk, remote, this.now);
  }

  async restart() {
    this.app.bin.stop();
    await this.app.store.close();
    this.app = launch(this.disk, this.remote, this.now);
  }

  sync() {
    return this.app.engine.run();
  }

  async add(...records: AnyRecord[]) {
    for (const record of records) {
      await this.app.records.edit(scopeOf(record), editor =>
        editor.add(record.type, record, record.id),
      );
    }
  }

  change(record: AnyRecord, changes: Partial<LineItem> | Partial<Project>) {
    return this.app.records.edit(scopeOf(record), editor =>
      editor.change(record.type, record.id, changes),
    );
  }

  remove(record: AnyRecord) {
    return this.app.records.edit(scopeOf(record), editor =>
      editor.remove(record.id),
    );
  }

  /** This phone's version of the record. */
  find(record: AnyRecord) {
    return this.app.records.find(scopeOf(record), record.type, record.id);
  }

  projects() {
    return this.app.records.list(ACCOUNT_SCOPE, 'project');
  }

  async digestOf(project: Project) {
    return (await this.app.records.digests()).get(project.id);
  }

  /** The changes that are waiting or set aside. */
  async unsentCount() {
    const digests = [...(await this.app.records.digests()).values()];
    return digests.reduce(
      (sum, { unsentCount, setAsideCount }) =>
        sum + unsentCount + setAsideCount,
      0,
    );
  }
}
