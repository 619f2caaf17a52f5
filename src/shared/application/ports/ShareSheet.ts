export interface FileLabel {
  /** What the recipient sees, with its extension. */
  fileName: string;
  mimeType: string;
}

export interface ShareSheet {
  /** Shares a copy, so the file may be removed afterwards. Cancelling is not a failure. */
  open(uri: string, label: FileLabel): Promise<void>;
}
