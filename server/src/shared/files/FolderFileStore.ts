import { createWriteStream } from 'node:fs';
import { mkdir, open, opendir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ApiError } from '../http/ApiError';
import type { FileStore } from './FileStore';

const PARTIAL = '.partial';
/** Far longer than an upload may stay silent. */
const ABANDONED_AFTER_MS = 10 * 60_000;

/** A row can outlive its bytes: while a file is being removed, or after a restore. */
function refuseIfMissing(error: NodeJS.ErrnoException): never {
  throw error.code === 'ENOENT'
    ? new ApiError('not_found', 'This file is no longer stored.')
    : error;
}

export class FolderFileStore implements FileStore {
  constructor(private readonly folder: string) {}

  async write(blobId: string, content: Readable): Promise<void> {
    const partialPath = this.pathOf(blobId) + PARTIAL;
    await mkdir(this.folder, { recursive: true });
    try {
      await pipeline(
        content,
        createWriteStream(partialPath, { flush: true, mode: 0o600 }),
      );
      await rename(partialPath, this.pathOf(blobId));
    } finally {
      await rm(partialPath, { force: true });
    }
  }

  async read(blobId: string): Promise<Readable> {
    const file = await open(this.pathOf(blobId)).catch(refuseIfMissing);
    return file.createReadStream();
  }

  async remove(blobId: string): Promise<void> {
    await rm(this.pathOf(blobId), { force: true });
  }

  async removeUnfinished(): Promise<void> {
    const cutOff = Date.now() - ABANDONED_AFTER_MS;
    await mkdir(this.folder, { recursive: true });
    for await (const { name } of await opendir(this.folder)) {
      if (
        name.endsWith(PARTIAL) &&
        (await stat(this.pathOf(name))).mtimeMs < cutOff
      ) {
        await this.remove(name);
      }
    }
  }

  private pathOf(blobId: string): string {
    return path.join(this.folder, blobId);
  }
}
