import type { AnyRecord } from '@aplomb/core';

export interface Synchronizer {
  /** Pushes and pulls now, and fails with the reason if it cannot. Await it before any call that names a record. */
  syncNow(): Promise<void>;
}

export interface SyncProgress {
  /** Whether this phone has ever pulled the whole account. Until then, an empty list proves nothing. */
  hasPulled: boolean;
  /** Why the last sync failed, if it did. */
  failure?: unknown;
}

export interface SetAsideChange {
  record: AnyRecord;
  /** The error code with which the server refused it. */
  refusal: string;
}

/** The changes that the server refused. They stay on the phone until the user edits, retries or discards them. */
export interface SetAsideChanges {
  list(): Promise<SetAsideChange[]>;
  /** Puts them all back among the changes to send. */
  requeue(): Promise<void>;
  /** Goes back to the server's version of each record, or removes it if the server has none. */
  discard(records: AnyRecord[]): Promise<void>;
}
