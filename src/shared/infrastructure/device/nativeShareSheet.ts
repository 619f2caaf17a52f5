import { copyFile, mkdir } from 'react-native-fs';
import Share from 'react-native-share';
import { v4 as randomId } from 'uuid';
import type { ShareSheet } from '../../application/ports/ShareSheet';
import { SHARED_FOLDER, toFileUri, toPath } from './nativePaths';

export const nativeShareSheet: ShareSheet = {
  async open(uri, { fileName, mimeType }) {
    // The chosen app may read the copy long after the sheet has closed, so the system is left to clear it.
    const folder = `${SHARED_FOLDER}/${randomId()}`;
    const path = `${folder}/${fileName}`;
    await mkdir(folder);
    await copyFile(toPath(uri), path);
    await Share.open({
      url: toFileUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
