import {
  liveRecords,
  type AnyRecord,
  type RecordOf,
  type RecordType,
} from '@aplomb/core';
import type {
  RecordEditor,
  RecordRepository,
  Scope,
  ScopeDigest,
} from '../../application/ports/RecordRepository';
import type { EntryStore } from './EntryStore';
import { findVisible, ScopeEditor, visibleRecords } from './ScopeEditor';
import type { ServerClock } from './ServerClock';

export class LocalRecords implements RecordRepository {
  constructor(
    private readonly store: EntryStore,
    private readonly clock: ServerClock,
  ) {}

  async listAll(scope: Scope): Promise<AnyRecord[]> {
    return visibleRecords(await this.store.read(scope));
  }

  async list<Type extends RecordType>(
    scope: Scope,
    type: Type,
  ): Promise<RecordOf<Type>[]> {
    return liveRecords(await this.listAll(scope), type);
  }

  async find<Type extends RecordType>(
    scope: Scope,
    type: Type,
    id: string,
  ): Promise<RecordOf<Type> | undefined> {
    return findVisible(await this.store.read(scope), type, id);
  }

  async edit<Result>(
    scope: Scope,
    work: (editor: RecordEditor) => Result,
  ): Promise<Result> {
    const now = await this.clock.now();
    let result!: Result;
    await this.store.update(scope, entries => {
      const editor = new ScopeEditor(scope, entries, now);
      result = work(editor);
      return editor.writtenEntries;
    });
    return result;
  }

  digests(): Promise<ReadonlyMap<Scope, ScopeDigest>> {
    return this.store.digests();
  }
}
