import type { Readable } from 'node:stream';

/** Holds bytes by id. Who owns them is the database's business. */
export interface FileStore {
  /** Stores all of the content, or nothing. */
  write(blobId: string, content: Readable): Promise<void>;
  /** Fails with `not_found` if the id is not stored. */
  read(blobId: string): Promise<Readable>;
  /** Does nothing if the id is not stored. */
  remove(blobId: string): Promise<void>;
  /** Clears what killed servers left half written, in a store that outlives them. */
  removeUnfinished?(): Promise<void>;
}
