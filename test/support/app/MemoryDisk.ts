import { randomUUID } from 'node:crypto';
import type {
  DownloadRequest,
  FileFolder,
} from '../../../src/shared/application/ports/FileFolder';

/** A test phone's files, by address. */
export class MemoryDisk {
  readonly files = new Map<string, Buffer>();
  isFull = false;

  read(uri: string) {
    const bytes = this.files.get(uri);
    if (!bytes) {
      throw new Error(`There is no file at ${uri}.`);
    }
    return bytes;
  }

  write(uri: string, bytes: Buffer) {
    if (this.isFull) {
      throw new Error('No space left on device.');
    }
    this.files.set(uri, bytes);
  }

  writeTemporary(bytes: Uint8Array) {
    const uri = `file:///temporary/${randomUUID()}`;
    this.files.set(uri, Buffer.from(bytes));
    return uri;
  }

  /** The addresses of the files that the app keeps, in all of its folders. */
  get kept() {
    return [...this.files.keys()].filter(uri =>
      uri.startsWith('file:///kept/'),
    );
  }
}

export class MemoryFolder implements FileFolder {
  private readonly prefix: string;

  constructor(
    private readonly disk: MemoryDisk,
    folderName: string,
  ) {
    this.prefix = `file:///kept/${folderName}/`;
  }

  async list() {
    return this.disk.kept
      .filter(uri => uri.startsWith(this.prefix))
      .map(uri => uri.slice(this.prefix.length));
  }

  async has(name: string) {
    return this.disk.files.has(this.prefix + name);
  }

  async uriOf(name: string) {
    return this.prefix + name;
  }

  async copyIn(name: string, sourceUri: string) {
    this.disk.write(this.prefix + name, this.disk.read(sourceUri));
  }

  async download(name: string, { url, headers }: DownloadRequest) {
    const response = await fetch(url, { headers });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.ok) {
      this.disk.write(this.prefix + name, bytes);
    }
    return response.status;
  }

  async toForm(name: string) {
    const form = new FormData();
    form.append('file', new Blob([this.disk.read(this.prefix + name)]));
    return form;
  }

  async remove(name: string) {
    this.disk.files.delete(this.prefix + name);
  }

  async clear() {
    for (const name of await this.list()) {
      await this.remove(name);
    }
  }
}
