import { nextStamp } from '@aplomb/core';
import { screen, waitFor } from '@testing-library/react-native';
import {
  anAccount,
  fill,
  launchSignedIn,
  tap,
} from '../../../../test/support/app';
import { aLine, aProject } from '../../../../test/support/builders';
import type { Caller } from '../../../../test/support/Caller';

export function findProject(name: string) {
  return screen.findByRole('button', { name });
}

export async function anAccountWithProject() {
  const project = aProject({ name: 'Flat' });
  const account = await anAccount([project, aLine({ projectId: project.id })]);
  const renameElsewhere = (name: string) =>
    account.push({ ...project, name, updatedAt: nextStamp(Date.now()) });
  return { account, project, renameElsewhere };
}

/** The app on its list of projects, with "Flat" pulled. */
export async function launchWithProject() {
  const scene = await anAccountWithProject();
  const phone = await launchSignedIn(scene.account);
  await findProject('Flat');
  return { ...scene, phone };
}

/** Ends on the list of projects. */
export async function createProject(name: string) {
  await tap('New project');
  await fill('Name', name);
  await tap('Assistant');
  await screen.findByLabelText('Message');
  await tap('Back');
  await tap('Back');
  await findProject(name);
}

export function expectOnServer(account: Caller, fields: object) {
  return waitFor(async () =>
    expect(await account.pullAll()).toContainEqual(
      expect.objectContaining(fields),
    ),
  );
}
