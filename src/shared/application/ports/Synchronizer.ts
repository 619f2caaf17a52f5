export interface Synchronizer {
  /** Pushes and pulls now, and fails with the reason if it cannot. Await it before any call that names a record. */
  syncNow(): Promise<void>;
}
