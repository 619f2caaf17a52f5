import { CachesDirectoryPath, exists, unlink } from 'react-native-fs';

/** react-native-share can hand other Android apps only what is in the cache. */
export const SHARED_FOLDER = `${CachesDirectoryPath}/shared`;

/** react-native-fs takes plain paths, where the other libraries use percent-encoded addresses. */
export function toPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

export function toFileUri(path: string): string {
  return `file://${encodeURI(path)}`;
}

export async function removeIfThere(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
