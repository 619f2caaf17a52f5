import { screen, waitFor } from '@testing-library/react-native';
import {
  anAccount,
  launchSignedIn,
  setOnline,
  tap,
  type TestPhone,
} from '../../../../test/support/app';
import {
  findSignIn,
  onAnotherDevice,
  renameProject,
  signInAs,
} from '../../../../test/support/app/accountActions';
import { ROOM_PHOTO } from '../../../../test/support/app/samples';
import { aProject } from '../../../../test/support/builders';
import { aPhoneOnBadLine, openProjects, openSettings, tracesOf } from './steps';

/** Holds back each reply on this path, until the test calls the function that is added to `held`. */
function holding(heldPath: string, held: (() => void)[]) {
  return (path: string) =>
    !path.startsWith(heldPath) ||
    new Promise<boolean>(resolve => held.push(() => resolve(true)));
}

async function signOut() {
  await tap('Settings');
  await tap('Sign out');
}

async function addCover(phone: TestPhone) {
  phone.photos.willPick(ROOM_PHOTO);
  await tap('Barn');
  await tap('Project actions');
  await tap('Edit project');
  await tap('Add a cover photo');
  await tap('Choose from the gallery');
  await tap('Save');
  await tap('Back');
  expect(phone.disk.kept).toHaveLength(1);
}

async function signOutWithUnsentEdit() {
  const opened = await openProjects();
  setOnline(opened.phone, false);
  await renameProject('Barn', 'Loft');
  await signOut();
  return opened;
}

describe('Sign out', () => {
  it('ends the session on the server', async () => {
    const { account } = await openProjects();

    await signOut();

    await waitFor(async () =>
      expect((await account.send('GET', '/account')).status).toBe(401),
    );
  });

  it('leaves nothing of the account on the phone', async () => {
    const { account, phone } = await openProjects();
    await addCover(phone);

    await signOut();
    await findSignIn();

    expect(tracesOf(account, phone)).toEqual([]);
  });

  it('first pushes a deletion that was waiting for Undo', async () => {
    const { account } = await openProjects();
    await tap('Barn');
    await tap('Project actions');
    await tap('Delete project');

    await signOut();
    await findSignIn();

    const otherDevice = await onAnotherDevice(account);
    expect(await otherDevice.pullAll()).toMatchObject([
      { deletedAt: expect.any(String) },
    ]);
  });

  it('asks before it discards an unsent change', async () => {
    await signOutWithUnsentEdit();

    expect(
      await screen.findByText(/^1 change is only on this phone/),
    ).toBeVisible();
  });

  it('counts a photo whose upload is not confirmed', async () => {
    const { phone } = await openProjects(
      await aPhoneOnBadLine(path => !path.startsWith('/files')),
    );
    await addCover(phone);

    await signOut();

    expect(
      await screen.findByText(/^1 change is only on this phone/),
    ).toBeVisible();
  });

  it('keeps the change when the user cancels', async () => {
    const { account, phone } = await signOutWithUnsentEdit();

    await tap('Cancel');
    setOnline(phone, true);

    await waitFor(async () =>
      expect(await account.pullAll()).toMatchObject([{ name: 'Loft' }]),
    );
  });

  it('discards the change when the user agrees', async () => {
    const { account, phone } = await signOutWithUnsentEdit();

    await tap('Discard and sign out');
    await findSignIn();
    setOnline(phone, true);
    await signInAs(account);

    expect(await screen.findByText('Barn')).toBeVisible();
  });

  it('shows the next account nothing of the last', async () => {
    await openProjects();
    await signOut();

    await signInAs(await anAccount());

    expect(await screen.findByText('No projects yet')).toBeVisible();
  });

  it('keeps a late reply from reaching the next account', async () => {
    const heldProfiles: (() => void)[] = [];
    await openProjects(
      await aPhoneOnBadLine(holding('/account', heldProfiles)),
    );
    await signOut();
    await signInAs(await anAccount([], { displayName: 'Next user' }));
    await screen.findByText('No projects yet');

    heldProfiles[0]();
    await tap('Settings');
    await waitFor(() => expect(heldProfiles).toHaveLength(2));

    expect(screen.getByText('Next user · Homeowner')).toBeVisible();
  });
});

describe('Delete account', () => {
  it('does nothing until it is confirmed', async () => {
    const { account } = await openSettings();

    await tap('Delete account');
    await tap('Cancel');

    expect(await account.pullAll()).toHaveLength(1);
  });

  it('removes the account from the server', async () => {
    const { account } = await openSettings();

    await tap('Delete account');
    await tap('Delete everything');
    await signInAs(account);

    expect(
      await screen.findByText('The email or password is wrong.'),
    ).toBeVisible();
  });

  it('leaves nothing on the phone, even after a late reply to a pull', async () => {
    const heldPulls: (() => void)[] = [];
    const phone = await aPhoneOnBadLine(holding('/records', heldPulls));
    const account = await anAccount([aProject({ name: 'Barn' })]);
    await launchSignedIn(account, phone);
    await waitFor(() => expect(heldPulls).toHaveLength(1));

    await tap('Settings');
    await tap('Delete account');
    await tap('Delete everything');
    await findSignIn();
    heldPulls[0]();
    await signInAs(account);
    await screen.findByText('The email or password is wrong.');

    expect(tracesOf(account, phone)).toEqual([]);
  });

  it('keeps everything and says why when offline', async () => {
    const { account, phone } = await openSettings();
    setOnline(phone, false);

    await tap('Delete account');
    await tap('Delete everything');

    expect(await screen.findByText(/^You are offline/)).toBeVisible();
    expect(tracesOf(account, phone)).not.toEqual([]);
  });
});
