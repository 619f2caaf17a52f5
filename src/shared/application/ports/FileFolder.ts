export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
}

/** Files that outlive a restart. Their addresses do not: iOS moves an app's folder when it is updated. */
export interface FileFolder {
  list(): Promise<string[]>;
  has(name: string): Promise<boolean>;
  uriOf(name: string): Promise<string>;
  copyIn(name: string, sourceUri: string): Promise<void>;
  /** Gives the HTTP status, and keeps only the whole body of a 200. */
  download(name: string, request: DownloadRequest): Promise<number>;
  /** A multipart form whose `file` field is this file. */
  toForm(name: string): Promise<FormData>;
  /** Does nothing if there is no such file. */
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}
