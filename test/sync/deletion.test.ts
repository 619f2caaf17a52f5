import { UNDO_WINDOW_MS } from '@aplomb/core';
import { describe, expect, it } from 'vitest';
import { deleteAndPurge } from '../../server/src/features/purge/tests/deleteAndPurge';
import { aLine } from '../support/builders';
import { setUpServer } from '../support/server/setUpServer';
import { HOUR, letTimePass, syncInTurn, twoPhones, YEAR } from './scene';

const server = setUpServer();

describe('Undo against the purge', () => {
  it('keeps a deletion from the server while Undo is on offer', async () => {
    const { phone, project, onServer } = await twoPhones(server);

    await phone.app.bin.put(project.id);
    await phone.sync();

    expect(await onServer(project)).not.toHaveProperty('deletedAt');
  });

  it('restores the project unchanged, across a restart', async () => {
    const { phone, project } = await twoPhones(server);
    await phone.app.bin.put(project.id);
    await phone.restart();
    await phone.app.bin.start();
    await phone.sync();

    await phone.app.bin.undo(project.id);

    expect(await phone.projects()).toMatchObject([project]);
  });

  it('sends the deletion once the 10 s are over, across a restart', async () => {
    const { phone, other, project } = await twoPhones(server);
    await phone.app.bin.put(project.id);
    await phone.restart();
    letTimePass(UNDO_WINDOW_MS);

    await phone.app.bin.start();
    await expect
      .poll(() => phone.app.bin.list(), { timeout: 5_000 })
      .toEqual([]);
    await syncInTurn(phone, other);

    expect(await other.projects()).toEqual([]);
  });

  it.each([
    ['right', 0],
    ['a year ahead', YEAR],
  ])(
    'lets a later edit beat a deletion that waited in a closed app, its clock %s',
    async (_name, clockErrorMs) => {
      const { phone, other, project } = await twoPhones(server);
      phone.clockErrorMs = clockErrorMs;
      await phone.app.bin.put(project.id);
      await phone.restart();
      letTimePass(HOUR);
      await other.change(project, { name: 'Still wanted' });
      await syncInTurn(other, phone);

      await phone.app.bin.empty();
      await phone.sync();

      expect(await phone.projects()).toMatchObject([{ name: 'Still wanted' }]);
    },
  );
});

describe('a purged project', () => {
  async function purgedByOtherPhone() {
    const scene = await twoPhones(server);
    await deleteAndPurge(server, scene.account, scene.project);
    return scene;
  }

  it("leaves none of its text on a phone's disk", async () => {
    const { phone, project, line } = await purgedByOtherPhone();

    await phone.sync();

    const stored = [...phone.disk.values.values()].join();
    expect(stored).not.toContain(project.name);
    expect(stored).not.toContain(line.label);
  });

  it('does not return with the edits of a phone that was offline', async () => {
    const { account, phone, project, line } = await purgedByOtherPhone();
    letTimePass(HOUR);
    await phone.change(project, { name: 'Too late' });
    await phone.change(line, { quantity: 2 });

    await phone.sync();

    expect(await account.pullAll()).toMatchObject([
      { purgedAt: expect.any(String) },
    ]);
    expect(await phone.projects()).toEqual([]);
  });

  it('leaves nothing set aside when a late answer adds a line to it', async () => {
    const { phone, project } = await purgedByOtherPhone();
    await phone.sync();

    await phone.add(aLine({ projectId: project.id }));
    await phone.sync();

    expect(await phone.unsentCount()).toBe(0);
  });
});
