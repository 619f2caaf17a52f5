import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import type { Caller } from '../../../../../test/support/Caller';
import { databaseText } from '../../../../../test/support/server/databaseText';
import { eventually } from '../../../../../test/support/server/eventually';
import { setUpServer } from '../../../../../test/support/server/setUpServer';
import { requireFile, saveFile } from '../../files';

const server = setUpServer({ log: { level: 'silent' } });

async function giveFileTo(owner: Caller) {
  const key = randomUUID();
  await saveFile(server.context, {
    ownerId: owner.user.id,
    projectId: (await owner.createProject()).id,
    key,
    mimeType: 'application/pdf',
    bytes: Buffer.from('%PDF-1.7'),
  });
  return requireFile(server.context.db, owner.user.id, key);
}

describe('changing the profile', () => {
  it('changes only the fields that are sent', async () => {
    const owner = await server.signUp({ company: 'Studio' });

    await owner.send('PATCH', '/account', { role: 'professional' });

    expect((await owner.send('GET', '/account')).body).toEqual({
      ...owner.user,
      role: 'professional',
    });
  });

  it.each([' ', null])(
    'removes a company that is sent as %j',
    async company => {
      const owner = await server.signUp({ company: 'Studio' });

      const { body } = await owner.send('PATCH', '/account', { company });

      expect(body).toEqual({ ...owner.user, company: undefined });
    },
  );

  it('leaves the email and id alone', async () => {
    const owner = await server.signUp();

    const { body } = await owner.send('PATCH', '/account', {
      id: randomUUID(),
      email: 'other@example.com',
    });

    expect(body).toEqual(owner.user);
  });
});

describe('deleting the account', () => {
  it('leaves no row about the user, in any table or queued job', async () => {
    const owner = await server.signUp();
    const { id, email } = owner.user;
    server.outbox.isDown = true;
    await giveFileTo(owner);
    await owner.createProject({ deletedAt: new Date().toISOString() });
    await owner.send('POST', '/support', {
      subject: 'Help',
      message: 'Please',
    });
    await owner.send('POST', '/auth/reset', { email });
    await eventually(() =>
      expect(server.outbox.refused.length).toBeGreaterThan(1),
    );

    await owner.send('DELETE', '/account');

    await eventually(async () =>
      expect(await databaseText(server)).not.toMatch(
        new RegExp(`${id}|${email}`),
      ),
    );
  });

  it('cancels the jobs that are waiting', async () => {
    const owner = await server.signUp();
    await owner.createProject({ deletedAt: new Date().toISOString() });

    await owner.send('DELETE', '/account');

    expect(await databaseText(server)).not.toContain(owner.user.id);
  });

  it('removes its files, even if the disk fails at first', async () => {
    const owner = await server.signUp();
    const { blobId } = await giveFileTo(owner);
    vi.spyOn(server.fileStore, 'remove').mockRejectedValueOnce(
      new Error('EIO'),
    );

    await owner.send('DELETE', '/account');

    await eventually(() =>
      expect(server.fileStore.blobs.has(blobId)).toBe(false),
    );
  });

  it('takes nothing from another user', async () => {
    const [leaver, stayer] = [await server.signUp(), await server.signUp()];
    const { blobId } = await giveFileTo(leaver);
    const { key } = await giveFileTo(stayer);

    await leaver.send('DELETE', '/account');
    await eventually(() =>
      expect(server.fileStore.blobs.has(blobId)).toBe(false),
    );

    expect((await stayer.download(key)).status).toBe(200);
  });

  it('lets the email start again with nothing', async () => {
    const owner = await server.signUp();
    await owner.createProject();

    await owner.send('DELETE', '/account');
    const newcomer = await server.signUp({ email: owner.user.email });

    expect(await newcomer.pullAll()).toEqual([]);
  });
});
