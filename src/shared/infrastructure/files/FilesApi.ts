import type { UploadQuery } from '@aplomb/core';
import type { FileFolder } from '../../application/ports/FileFolder';
import type { ApiClient } from '../api/ApiClient';

function pathOf(key: string): string {
  return `/files/${encodeURIComponent(key)}`;
}

/** Moves files between the phone's folder and the server. */
export class FilesApi {
  constructor(
    private readonly api: ApiClient,
    private readonly folder: FileFolder,
  ) {}

  async upload(
    name: string,
    params: UploadQuery,
    onProgress: (progress: number) => void,
  ): Promise<void> {
    const data = await this.folder.toForm(name);
    await this.api.upload({ url: '/files', params, data }, onProgress);
  }

  download(key: string, name: string): Promise<void> {
    return this.api.download(pathOf(key), request =>
      this.folder.download(name, request),
    );
  }

  remove(key: string): Promise<void> {
    return this.api.request({ method: 'DELETE', url: pathOf(key) });
  }
}
