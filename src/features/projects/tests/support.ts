import { randomUUID } from 'node:crypto';
import { liveRecords, type AnyRecord, type Project } from '@aplomb/core';
import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { anAccount, launchSignedIn, tap } from '../../../../test/support/app';
import { ROOM_PHOTO } from '../../../../test/support/app/samples';
import { aProject } from '../../../../test/support/builders';
import type { Caller } from '../../../../test/support/Caller';

export async function openProject(project: Project, ...children: unknown[]) {
  const account = await anAccount([project, ...children]);
  const phone = await launchSignedIn(account);
  await tap(project.name);
  return { account, phone };
}

export async function anAccountWithCover() {
  const key = randomUUID();
  const project = aProject({ coverPhotoKey: key });
  const account = await anAccount([project]);
  await account.upload(project.id, ROOM_PHOTO, key);
  return { account, project, key };
}

export async function runAction(name: string) {
  await tap('Project actions');
  await tap(name);
}

/** Waits until the server holds a project with these fields. */
export function syncedProject(account: Caller, fields: object) {
  return waitFor(async () => {
    const records = (await account.pullAll()) as AnyRecord[];
    const wanted = expect.objectContaining(fields);
    const project = liveRecords(records, 'project').find(candidate =>
      wanted.asymmetricMatch(candidate),
    );
    expect(project).toBeDefined();
    return project as Project;
  });
}

export function untilServerAnswers(
  account: Caller,
  key: string | undefined,
  status: number,
) {
  return waitFor(
    async () =>
      expect((await account.download(String(key))).status).toBe(status),
    { timeout: 60_000, interval: 250 },
  );
}

export function shownPictureUri(): Promise<string> {
  return waitFor(
    () => screen.UNSAFE_getAllByType(Image).at(-1)?.props.source.uri,
  );
}
