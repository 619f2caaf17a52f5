import { randomUUID } from 'node:crypto';
import { nextStamp } from '@aplomb/core';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { aLine } from '../../../../../test/support/builders';
import type { Caller } from '../../../../../test/support/Caller';
import { setUpServer } from '../../../../../test/support/server/setUpServer';
import { saveFile } from '../../files';
import { purgeProject } from '../purgeProject';
import { deleteAndPurge, pushDeletion } from './deleteAndPurge';

const server = setUpServer();
let owner: Caller;

beforeEach(async () => {
  server.fileStore.blobs.clear();
  owner = await server.signUp();
});

async function aFilledProject() {
  const project = await owner.createProject();
  const line = aLine({ projectId: project.id });
  const key = randomUUID();
  await owner.push(line);
  await saveFile(server.context, {
    ownerId: owner.user.id,
    projectId: project.id,
    key,
    mimeType: 'application/pdf',
    bytes: Buffer.from('%PDF-1.7'),
  });
  return { project, line, key };
}

describe('the purge', () => {
  it('leaves an empty tombstone of all the records', async () => {
    const { project } = await aFilledProject();

    await deleteAndPurge(server, owner, project);

    const date = expect.any(String);
    expect(await owner.pullAll()).toEqual([
      {
        type: 'project',
        id: project.id,
        updatedAt: date,
        deletedAt: date,
        purgedAt: date,
      },
    ]);
  });

  it('removes the files', async () => {
    const { project, key } = await aFilledProject();

    await deleteAndPurge(server, owner, project);

    expect((await owner.download(key)).status).toBe(404);
    expect(server.fileStore.blobs.size).toBe(0);
  });

  it('takes nothing from another project', async () => {
    const kept = await aFilledProject();

    await deleteAndPurge(server, owner, (await aFilledProject()).project);

    expect(await owner.pullAll()).toContainEqual(kept.line);
    expect((await owner.download(kept.key)).status).toBe(200);
  });

  it('removes on a second try the files that the first could not', async () => {
    const deletion = await pushDeletion(
      owner,
      (await aFilledProject()).project,
    );
    vi.spyOn(server.fileStore, 'remove').mockRejectedValueOnce(
      new Error('EIO'),
    );
    await expect(purgeProject(server.context, deletion)).rejects.toThrow('EIO');

    await purgeProject(server.context, deletion);

    expect(server.fileStore.blobs.size).toBe(0);
  });

  it('is called off by an edit within the 10 s', async () => {
    const { project, line, key } = await aFilledProject();
    const deletion = await pushDeletion(owner, project);
    await owner.push({ ...project, updatedAt: nextStamp(0, deletion.stamp) });

    await purgeProject(server.context, deletion);

    expect(await owner.pullAll()).toContainEqual(line);
    expect((await owner.download(key)).status).toBe(200);
  });

  it('leaves a later deletion its own 10 s', async () => {
    const { project, line } = await aFilledProject();
    const first = await pushDeletion(owner, project);
    await pushDeletion(owner, project, nextStamp(0, first.stamp));

    await purgeProject(server.context, first);

    expect(await owner.pullAll()).toContainEqual(line);
  });

  it('has nothing to do for an account that is gone', async () => {
    const deletion = {
      ownerId: randomUUID(),
      projectId: randomUUID(),
      stamp: nextStamp(0),
    };

    await expect(
      purgeProject(server.context, deletion),
    ).resolves.toBeUndefined();
  });
});

describe('a tombstone', () => {
  it.each(['project', 'line'])(
    'refuses a later version of its %s',
    async part => {
      const filled = await aFilledProject();
      await deleteAndPurge(server, owner, filled.project);
      const record = {
        ...filled[part],
        updatedAt: nextStamp(Date.now() + 60_000),
      };

      const reply = await owner.send('PUT', `/records/${record.id}`, record);

      expect(reply).toMatchObject({
        status: 410,
        body: { code: 'project_purged' },
      });
    },
  );
});
