import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { FileStore } from '../../server/src/shared/files/FileStore';

export class MemoryFileStore implements FileStore {
  readonly blobs = new Map<string, Buffer>();

  async write(blobId: string, content: Readable): Promise<void> {
    this.blobs.set(blobId, await buffer(content));
  }

  async read(blobId: string): Promise<Readable> {
    const bytes = this.blobs.get(blobId);
    if (!bytes) {
      throw new Error('This file was kept in memory by an earlier run.');
    }
    return Readable.from([bytes]);
  }

  async remove(blobId: string): Promise<void> {
    this.blobs.delete(blobId);
  }
}
