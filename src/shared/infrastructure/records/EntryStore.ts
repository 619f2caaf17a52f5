import { chunk, groupBy } from '@aplomb/core';
import { Mutex } from 'async-mutex';
import { AppError } from '../../application/AppError';
import type {
  Scope,
  ScopeDigest,
} from '../../application/ports/RecordRepository';
import { KEYS_PER_CALL, type JsonStorage } from '../storage/JsonStorage';
import { digestOf, type Entry } from './Entry';
import {
  digestKey,
  entryKey,
  isDigestKey,
  isEntryKey,
  prepareFormat,
  scopeOfKey,
} from './storageFormat';

export type Entries = ReadonlyMap<string, Entry>;

/** The digest is absent when the scope was dropped. */
type ScopeListener = (scope: Scope, digest?: ScopeDigest) => void;

/**
 * One account's entries. A scope is read from storage when it is first needed, and then kept in memory.
 * Memory changes only after storage has, so a screen never shows what a restart would lose.
 */
export class EntryStore {
  private readonly lock = new Mutex();
  private readonly listeners = new Set<ScopeListener>();
  private readonly loadedScopes = new Map<Scope, Entries>();
  private readonly scopeDigests = new Map<Scope, ScopeDigest>();
  private keysAtOpening?: Map<Scope, string[]>;
  private isClosed = false;

  constructor(private readonly storage: JsonStorage) {}

  /** Calls the listener after each change to a scope. */
  subscribe(listener: ScopeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  read(scope: Scope): Promise<Entries> {
    return this.inTurn(() => this.load(scope));
  }

  digests(): Promise<ReadonlyMap<Scope, ScopeDigest>> {
    return this.inTurn(async () => new Map(this.scopeDigests));
  }

  /** Stores the entries that `decide` returns. Nothing else runs between its read and that write. */
  update(scope: Scope, decide: (entries: Entries) => Entry[]): Promise<void> {
    return this.inTurn(async () => {
      for (const changed of chunk(
        decide(await this.load(scope)),
        KEYS_PER_CALL,
      )) {
        await this.store(scope, changed);
      }
    });
  }

  /** Removes all that a scope holds. */
  drop(scope: Scope): Promise<void> {
    return this.inTurn(async () => {
      const ids = [...(await this.load(scope)).keys()];
      await this.storage.remove([
        ...ids.map(id => entryKey(scope, id)),
        digestKey(scope),
      ]);
      this.loadedScopes.set(scope, new Map());
      this.scopeDigests.delete(scope);
      this.announce(scope);
    });
  }

  /** Lets the writes under way finish, and refuses later ones, such as a reply that arrives after sign-out. */
  close(): Promise<void> {
    return this.lock.runExclusive(() => {
      this.isClosed = true;
      return this.storage.close();
    });
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.lock.runExclusive(async () => {
      if (this.isClosed) {
        throw new AppError('unauthorized');
      }
      if (!this.keysAtOpening) {
        await this.open();
      }
      return work();
    });
  }

  private async open(): Promise<void> {
    await prepareFormat(this.storage);
    const keys = await this.storage.keys();
    const digests = await this.storage.readMany<ScopeDigest>(
      keys.filter(isDigestKey),
    );
    digests.forEach((digest, key) =>
      this.scopeDigests.set(scopeOfKey(key), digest),
    );
    this.keysAtOpening = groupBy(keys.filter(isEntryKey), scopeOfKey);
  }

  private async load(scope: Scope): Promise<Entries> {
    const loaded = this.loadedScopes.get(scope);
    if (loaded) {
      return loaded;
    }
    const stored = await this.storage.readMany<Entry>(
      this.keysAtOpening?.get(scope) ?? [],
    );
    const entries = new Map(
      [...stored.values()].map(entry => [entry.record.id, entry]),
    );
    this.loadedScopes.set(scope, entries);
    return entries;
  }

  private async store(scope: Scope, changed: Entry[]): Promise<void> {
    const entries = new Map(await this.load(scope));
    changed.forEach(entry => entries.set(entry.record.id, entry));
    const digest = digestOf([...entries.values()]);
    const rows = Object.fromEntries(
      changed.map(entry => [entryKey(scope, entry.record.id), entry]),
    );

    await this.storage.write({ ...rows, [digestKey(scope)]: digest });
    this.loadedScopes.set(scope, entries);
    this.scopeDigests.set(scope, digest);
    this.announce(scope);
  }

  private announce(scope: Scope): void {
    this.listeners.forEach(listener =>
      listener(scope, this.scopeDigests.get(scope)),
    );
  }
}
