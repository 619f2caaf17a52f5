import { readFile } from 'node:fs/promises';
import type { User } from '@aplomb/core';
import type { RunningServer } from '../../server/src/app/startServer';
import { saveFile } from '../../server/src/features/files';
import { listRecords } from '../../server/src/features/records';

/** A demo project's cover key is the name of a picture in dev/samples. */
export async function storeDemoCovers(
  { api, context }: RunningServer,
  token: string,
): Promise<void> {
  const headers = { authorization: `Bearer ${token}` };
  const account = await api.inject({ url: '/account', headers });
  const ownerId = account.json<User>().id;
  const projects = await listRecords(context.db, ownerId, 'project');
  for (const { id: projectId, coverPhotoKey: key } of projects) {
    if (key) {
      const bytes = await readFile(
        new URL(`../samples/${key}`, import.meta.url),
      );
      const mimeType = 'image/jpeg';
      await saveFile(context, { ownerId, projectId, key, mimeType, bytes });
    }
  }
}
