import { LIMITS } from '@aplomb/core';
import { screen, waitFor } from '@testing-library/react-native';
import {
  anAccount,
  fill,
  launchSignedIn,
  restart,
  setOnline,
  tap,
  type TestPhone,
} from '../../../../test/support/app';
import { MemoryFolder } from '../../../../test/support/app/MemoryDisk';
import { ROOM_PHOTO } from '../../../../test/support/app/samples';
import { aProject } from '../../../../test/support/builders';
import type { Caller } from '../../../../test/support/Caller';
import {
  anAccountWithCover,
  openProject,
  runAction,
  shownPictureUri,
  syncedProject,
  untilServerAnswers,
} from './support';

afterEach(() => jest.restoreAllMocks());

async function openPhotoSheetOfNewProject() {
  const account = await anAccount();
  const phone = await launchSignedIn(account);
  await tap('New project');
  await fill('Name', 'Loft');
  await tap('Add a cover photo');
  return { account, phone };
}

async function saveCover(phone: TestPhone) {
  phone.photos.willPick(ROOM_PHOTO);
  await runAction('Edit project');
  await tap(/cover photo$/);
  await tap('Choose from the gallery');
  await tap('Save');
}

async function coverOnServer(account: Caller) {
  const { coverPhotoKey } = await syncedProject(account, {
    coverPhotoKey: expect.any(String),
  });
  await untilServerAnswers(account, coverPhotoKey, 200);
  return account.download(String(coverPhotoKey));
}

describe('choosing a cover', () => {
  it.each([
    ['camera', 'Take a photo'],
    ['gallery', 'Choose from the gallery'],
  ])('from the %s gives a new project its photo', async (source, button) => {
    const { account, phone } = await openPhotoSheetOfNewProject();
    phone.photos.willPick(ROOM_PHOTO);

    await tap(button);
    await tap('Assistant');

    expect(phone.photos.opened).toEqual([source]);
    expect((await coverOnServer(account)).type).toBe('image/jpeg');
  });

  it('explains a refused camera, and links to the settings', async () => {
    const { phone } = await openPhotoSheetOfNewProject();
    phone.permissions.camera = 'refused';

    await tap('Take a photo');
    await tap('Open settings');

    expect(screen.getByText(/^Aplomb needs the camera/)).toBeVisible();
    await waitFor(() => expect(phone.permissions.hasOpenedSettings).toBe(true));
  });

  it('keeps the gallery available when the camera is refused', async () => {
    const { phone } = await openPhotoSheetOfNewProject();
    phone.permissions.camera = 'refused';
    phone.photos.willPick(ROOM_PHOTO);
    await tap('Take a photo');
    await screen.findByText('Open settings');

    await tap('Choose from the gallery');

    expect(
      await screen.findByLabelText('Change the cover photo'),
    ).toBeVisible();
  });

  it('explains a refused gallery', async () => {
    const { phone } = await openPhotoSheetOfNewProject();
    phone.photos.isGalleryRefused = true;

    await tap('Choose from the gallery');

    expect(await screen.findByText(/access to your photos/)).toBeVisible();
  });

  it('refuses a photo that is still over 15 MB once compressed', async () => {
    const { phone } = await openPhotoSheetOfNewProject();
    phone.photos.willPick(Buffer.alloc(LIMITS.imageBytes + 1));

    await tap('Choose from the gallery');

    expect(await screen.findByText(/15 MB for an image/)).toBeVisible();
  });

  it('says when the phone has no room for it', async () => {
    const { phone } = await openProject(aProject());
    phone.disk.isFull = true;

    await saveCover(phone);

    expect(await screen.findByText(/Free some space/)).toBeVisible();
  });
});

describe('a cover chosen offline', () => {
  async function saveCoverOffline() {
    const opened = await openProject(aProject());
    setOnline(opened.phone, false);
    await saveCover(opened.phone);
    await screen.findByText(/uploaded when you are back online/);
    return opened;
  }

  it('shows at once', async () => {
    const { phone } = await saveCoverOffline();

    expect(phone.disk.read(await shownPictureUri()).equals(ROOM_PHOTO)).toBe(
      true,
    );
  });

  it('is sent on reconnecting, even after a restart', async () => {
    const { account, phone } = await saveCoverOffline();
    restart(phone);
    await tap('Flat in Lyon');
    await screen.findByText(/uploaded when you are back online/);

    setOnline(phone, true);

    expect((await coverOnServer(account)).type).toBe('image/jpeg');
  });
});

describe('a cover whose upload failed', () => {
  it('is sent by Retry', async () => {
    const { account, phone } = await openProject(aProject());
    jest
      .spyOn(MemoryFolder.prototype, 'toForm')
      .mockRejectedValueOnce(new Error('Read failed'));
    await saveCover(phone);

    await tap('Retry');

    expect((await coverOnServer(account)).type).toBe('image/jpeg');
  });
});

describe('a saved cover', () => {
  it('shows offline once it has been seen', async () => {
    const { account } = await anAccountWithCover();
    const phone = await launchSignedIn(account);
    const uri = await shownPictureUri();

    setOnline(phone, false);
    restart(phone);

    expect(await shownPictureUri()).toBe(uri);
  });

  it('leaves the phone and the server when it is replaced', async () => {
    const { account, project, key } = await anAccountWithCover();
    const phone = await launchSignedIn(account);
    const oldUri = await shownPictureUri();
    await tap(project.name);

    await saveCover(phone);

    await untilServerAnswers(account, key, 404);
    expect(phone.disk.kept).not.toContain(oldUri);
  });

  it('can be removed', async () => {
    const { account, project, key } = await anAccountWithCover();
    await launchSignedIn(account);
    await tap(project.name);

    await runAction('Edit project');
    await tap('Change the cover photo');
    await tap('Remove the photo');
    await tap('Save');

    await untilServerAnswers(account, key, 404);
    expect((await account.pullAll())[0]).not.toHaveProperty('coverPhotoKey');
  });
});
