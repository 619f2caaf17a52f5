import { toShareableName, type FileKind } from '@aplomb/core';
import { v4 as randomId } from 'uuid';
import { AppError } from '../../application/AppError';
import { refusalOf } from '../../application/fileRefusal';
import type { FileFolder } from '../../application/ports/FileFolder';
import type { PickedFile } from '../../application/ports/PickedFile';
import type { RecordRepository } from '../../application/ports/RecordRepository';
import type { FileLabel, ShareSheet } from '../../application/ports/ShareSheet';
import type { UserFiles } from '../../application/ports/UserFiles';
import { SingleFlight } from '../../application/SingleFlight';
import type { FileCourier } from './FileCourier';
import type { FileOutbox } from './FileOutbox';
import type { FilesApi } from './FilesApi';
import { isFileInUse } from './isFileInUse';
import { isOfProject, localName } from './localNames';

/** A key's bytes never change, so a file that is on the phone is never fetched again. */
export class LocalUserFiles implements UserFiles {
  private readonly downloads = new SingleFlight<void>();
  private isErased = false;

  constructor(
    private readonly folder: FileFolder,
    private readonly remote: FilesApi,
    private readonly outbox: FileOutbox,
    private readonly courier: FileCourier,
    private readonly records: RecordRepository,
    private readonly shareSheet: ShareSheet,
  ) {}

  get uploads(): UserFiles['uploads'] {
    return this.courier.uploads;
  }

  async attach(projectId: string, file: PickedFile): Promise<string> {
    const refusal = refusalOf(file);
    if (refusal) {
      throw new AppError(refusal);
    }
    return this.keepAndSend(projectId, file.uri, file.kind);
  }

  async ensureUploaded(key: string): Promise<void> {
    const errand = await this.outbox.find(key);
    if (errand?.action === 'upload') {
      await this.courier.run(errand);
    }
  }

  sendWaiting(): Promise<void> {
    return this.courier.runAll();
  }

  async localUri(projectId: string, key: string): Promise<string> {
    const name = localName(projectId, key);
    await this.downloads.run(name, () => this.downloadIfMissing(key, name));
    return this.folder.uriOf(name);
  }

  async share(projectId: string, key: string, label: FileLabel): Promise<void> {
    const keptName = localName(projectId, key);
    if (await this.folder.has(keptName)) {
      return this.openShareSheet(keptName, label);
    }
    const passingName = localName(projectId, randomId());
    try {
      await this.remote.download(key, passingName);
      await this.openShareSheet(passingName, label);
    } finally {
      await this.folder.remove(passingName);
    }
  }

  async copy(
    projectId: string,
    key: string,
    toProjectId: string,
  ): Promise<string> {
    // As a document, so that the server leaves a picture at the size that it has.
    const uri = await this.localUri(projectId, key);
    return this.keepAndSend(toProjectId, uri, 'document');
  }

  async discard(projectId: string, key: string): Promise<void> {
    if (!(await isFileInUse(this.records, projectId, key))) {
      await this.courier.add({ action: 'remove', projectId, key });
      await this.folder.remove(localName(projectId, key));
    }
  }

  async unsentCount(): Promise<number> {
    const errands = await this.outbox.list();
    return errands.filter(({ action }) => action === 'upload').length;
  }

  /** For a project that the server has purged. */
  async forgetProject(projectId: string): Promise<void> {
    await this.outbox.drop(errand => errand.projectId === projectId);
    for (const name of await this.folder.list()) {
      if (isOfProject(name, projectId)) {
        await this.folder.remove(name);
      }
    }
  }

  async eraseAll(): Promise<void> {
    this.isErased = true;
    await this.outbox.drop(() => true);
    await this.folder.clear();
  }

  private async keepAndSend(
    projectId: string,
    uri: string,
    kind: FileKind,
  ): Promise<string> {
    const key = randomId();
    await this.folder
      .copyIn(localName(projectId, key), uri)
      .catch((error: unknown) => {
        throw new AppError('storage_failed', String(error));
      });
    await this.courier.add({ action: 'upload', projectId, key, kind });
    return key;
  }

  private async downloadIfMissing(key: string, name: string): Promise<void> {
    if (!(await this.folder.has(name))) {
      await this.remote.download(key, name);
    }
    // The user may have signed out meanwhile.
    if (this.isErased) {
      await this.folder.remove(name);
      throw new AppError('unauthorized');
    }
  }

  private async openShareSheet(name: string, label: FileLabel): Promise<void> {
    await this.shareSheet.open(await this.folder.uriOf(name), {
      fileName: toShareableName(label.fileName),
      mimeType: label.mimeType,
    });
  }
}
