import { maxBytesFor } from '@aplomb/core';
import type { PickedFile } from './ports/PickedFile';

export type FileRefusal = 'unsupported_file' | 'too_large' | 'damaged_file';

/** Why the server would refuse this file, so that it is never sent. */
export function refusalOf(file: PickedFile): FileRefusal | undefined {
  const maxBytes = maxBytesFor(file.mimeType);
  if (maxBytes === undefined) {
    return 'unsupported_file';
  }
  if (file.byteCount > maxBytes) {
    return 'too_large';
  }
  return file.byteCount === 0 ? 'damaged_file' : undefined;
}
