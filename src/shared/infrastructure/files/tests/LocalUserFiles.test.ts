import { LIMITS } from '@aplomb/core';
import { pdfOfSize } from '../../../../../test/support/app/samples';
import { TestPhone } from '../../../../../test/support/app/TestPhone';
import { Caller } from '../../../../../test/support/Caller';
import { createAccountContainer } from '../../../../app/bootstrap/createAccountContainer';
import { createAppContainer } from '../../../../app/bootstrap/createAppContainer';
import { startFiles } from '../../../../app/bootstrap/services/files';
import { startRecords } from '../../../../app/bootstrap/services/records';
import {
  CONNECTION,
  SESSION,
  SYNCHRONIZER,
  USER_FILES,
} from '../../../application/tokens';

const PDF = pdfOfSize(200_000);
const LABEL = { fileName: 'Flat 2/3.pdf', mimeType: 'application/pdf' };
const stops: (() => void)[] = [];

afterEach(() => stops.splice(0).forEach(stop => stop()));

async function aSession() {
  const phone = new TestPhone();
  const account = await Caller.signUp(phone.apiUrl);
  const project = await account.createProject();
  const session = { token: String(account.token), user: account.user };
  const app = createAppContainer(phone);
  await app.resolve(SESSION).save({ session });
  const container = createAccountContainer(app, session.user.id, session.token);
  stops.push(startFiles(container), startRecords(container));
  const files = container.resolve(USER_FILES);

  return {
    phone,
    account,
    project,
    files,
    sync: () => container.resolve(SYNCHRONIZER).syncNow(),
    setOnline: (isOnline: boolean) =>
      app.resolve(CONNECTION).setState({ isOnline }),
    storeOnServer: async (): Promise<string> =>
      (await account.upload(project.id, PDF)).body.key,
    attach: (bytes = PDF) =>
      files.attach(project.id, {
        uri: phone.disk.writeTemporary(bytes),
        name: 'plan.pdf',
        mimeType: 'application/pdf',
        byteCount: bytes.length,
        kind: 'document',
      }),
  };
}

describe('attach', () => {
  it('neither keeps nor sends a file past the limit', async () => {
    const { attach, phone } = await aSession();

    await expect(attach(pdfOfSize(LIMITS.pdfBytes + 1))).rejects.toMatchObject({
      code: 'too_large',
    });
    expect(phone.disk.kept).toEqual([]);
  });

  it('reports progress until the file is sent', async () => {
    const { attach, files } = await aSession();
    const steps: unknown[] = [];
    files.uploads.subscribe(uploads =>
      steps.push(Object.values(uploads)[0]?.progress),
    );

    await files.ensureUploaded(await attach());

    expect([steps[0], ...steps.slice(-2)]).toEqual([0, 1, undefined]);
  });

  it('counts a file as unsent while offline', async () => {
    const { attach, files, setOnline } = await aSession();
    setOnline(false);

    await attach();

    expect(await files.unsentCount()).toBe(1);
  });

  it("gives the server's reason for refusing a file", async () => {
    const { attach, files } = await aSession();

    const key = await attach(Buffer.from('Not a PDF'));

    await expect(files.ensureUploaded(key)).rejects.toMatchObject({
      code: 'unsupported_file',
    });
  });
});

describe('share', () => {
  it('hands over the bytes under a safe name', async () => {
    const { files, phone, project, storeOnServer } = await aSession();

    await files.share(project.id, await storeOnServer(), LABEL);

    const [shared] = phone.shareSheet.shared;
    expect(shared?.fileName).toBe('Flat 2 3.pdf');
    expect(shared?.bytes.equals(PDF)).toBe(true);
  });

  it('does not keep what it downloaded', async () => {
    const { files, phone, project, storeOnServer } = await aSession();

    await files.share(project.id, await storeOnServer(), LABEL);

    expect(phone.disk.kept).toEqual([]);
  });

  it('fails for a file that the server lacks', async () => {
    const { files, project } = await aSession();

    await expect(files.share(project.id, 'gone', LABEL)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('discard', () => {
  it('leaves nothing on the server of a file that was being sent', async () => {
    const { account, attach, files, project } = await aSession();
    const key = await attach();
    await new Promise<void>(resolve =>
      files.uploads.subscribe(uploads => uploads[key]?.progress && resolve()),
    );

    await files.discard(project.id, key);
    await files.sendWaiting();

    expect((await account.download(key)).status).toBe(404);
  });

  it('reaches the server once back online', async () => {
    const { account, files, project, setOnline, storeOnServer } =
      await aSession();
    const key = await storeOnServer();
    setOnline(false);
    await files.discard(project.id, key);
    await files.sendWaiting();

    setOnline(true);
    await files.sendWaiting();

    expect((await account.download(key)).status).toBe(404);
  });

  it('spares a file that another phone has since put to use', async () => {
    const { account, files, project, storeOnServer, sync } = await aSession();
    const key = await storeOnServer();
    await sync();
    await account.push({
      ...project,
      coverPhotoKey: key,
      updatedAt: new Date().toISOString(),
    });

    await files.discard(project.id, key);
    await files.sendWaiting();

    expect((await account.download(key)).status).toBe(200);
  });
});

describe('eraseAll', () => {
  it('leaves no file on the phone, sent or not', async () => {
    const { attach, files, phone, setOnline } = await aSession();
    setOnline(false);
    await attach();

    await files.eraseAll();

    expect(phone.disk.kept).toEqual([]);
  });

  it('drops a download that ends afterwards', async () => {
    const { files, phone, project, storeOnServer } = await aSession();
    const download = files.localUri(project.id, await storeOnServer());

    await files.eraseAll();

    await expect(download).rejects.toMatchObject({ code: 'unauthorized' });
    expect(phone.disk.kept).toEqual([]);
  });
});
