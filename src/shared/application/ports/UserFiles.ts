import type { Observed } from './Observed';
import type { PickedFile } from './PickedFile';
import type { FileLabel } from './ShareSheet';

export interface UploadState {
  /** From 0 to 1. */
  progress: number;
  /** Why the last try failed. */
  error?: unknown;
}

/** The files of the user's projects, on this phone and on the server. */
export interface UserFiles {
  /** By key, each file that has not reached the server yet. */
  readonly uploads: Observed<Record<string, UploadState | undefined>>;
  /** Keeps the file and starts sending it. A record can name the key at once, offline too. */
  attach(projectId: string, file: PickedFile): Promise<string>;
  /** Resolves once the server has the file, after a new try if the last one failed. Await it before any call that names the key. */
  ensureUploaded(key: string): Promise<void>;
  /** Tries all that is waiting. What fails stays in `uploads`. */
  sendWaiting(): Promise<void>;
  /** Downloads the file the first time, and works offline from then on. */
  localUri(projectId: string, key: string): Promise<string>;
  /** Opens the share sheet. A file that is downloaded only for this is not kept. */
  share(projectId: string, key: string, label: FileLabel): Promise<void>;
  /** Gives the key of a copy that the other project owns. */
  copy(projectId: string, key: string, toProjectId: string): Promise<string>;
  /** Removes the file here and on the server, unless a record still names it. */
  discard(projectId: string, key: string): Promise<void>;
  unsentCount(): Promise<number>;
  /** Removes all of the account's files from this phone, sent or not. */
  eraseAll(): Promise<void>;
}
