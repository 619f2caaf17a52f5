import type { FileKind } from '@aplomb/core';

/** A file that the user has just chosen. The system may remove it at any time, until it is attached to a project. */
export interface PickedFile {
  uri: string;
  name: string;
  /** What the system says. The server goes by the bytes. */
  mimeType: string;
  byteCount: number;
  kind: FileKind;
}
