import {
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readdir,
  type DownloadResult,
} from 'react-native-fs';
import type {
  DownloadRequest,
  FileFolder,
} from '../../application/ports/FileFolder';
import { removeIfThere, SHARED_FOLDER, toFileUri, toPath } from './nativePaths';

function fetchTo(
  toFile: string,
  { url, headers }: DownloadRequest,
): Promise<DownloadResult> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile,
      headers,
      // When iOS could resume a broken download, the library calls this and never settles its promise.
      resumable: () => reject(new Error('The download was interrupted.')),
    }).promise.then(resolve, reject);
  });
}

export function openNativeFolder(folderName: string): FileFolder {
  const folder = `${DocumentDirectoryPath}/${folderName}`;
  const pathOf = (name: string): string => `${folder}/${name}`;
  // The server holds these files, so they need no room in the user's iCloud backup.
  const makeFolder = (): Promise<void> =>
    mkdir(folder, { NSURLIsExcludedFromBackupKey: true });

  return {
    list: async () => ((await exists(folder)) ? readdir(folder) : []),
    has: name => exists(pathOf(name)),
    uriOf: async name => toFileUri(pathOf(name)),
    async copyIn(name, sourceUri) {
      await makeFolder();
      await copyFile(toPath(sourceUri), pathOf(name));
    },
    async download(name, request) {
      // Android writes as the bytes come, and half a file must not pass for the whole.
      const partialPath = `${pathOf(name)}.partial`;
      await makeFolder();
      try {
        const { statusCode } = await fetchTo(partialPath, request);
        if (statusCode === 200) {
          await moveFile(partialPath, pathOf(name));
        }
        return statusCode;
      } finally {
        await removeIfThere(partialPath);
      }
    },
    async toForm(name) {
      const form = new FormData();
      // Android refuses a part without a type. The server reads the real one from the bytes.
      form.append('file', {
        uri: toFileUri(pathOf(name)),
        name,
        type: 'application/octet-stream',
      });
      return form;
    },
    remove: name => removeIfThere(pathOf(name)),
    async clear() {
      await removeIfThere(folder);
      await removeIfThere(SHARED_FOLDER);
    },
  };
}
