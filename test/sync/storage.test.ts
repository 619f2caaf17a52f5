import { groupByZone } from '@aplomb/core';
import { describe, expect, it, vi } from 'vitest';
import { listProjects } from '../../src/features/projects/domain/listedProjects';
import { aLine, aPackage, aZone } from '../support/builders';
import { setUpServer } from '../support/server/setUpServer';
import { aPhone, syncInTurn, twoPhones } from './scene';

const server = setUpServer();

describe('a crash, or a full disk', () => {
  it('sends after a restart what was edited before it', async () => {
    const { phone, line, onServer } = await twoPhones(server);
    await phone.change(line, { quantity: 2 });

    await phone.restart();
    await phone.sync();

    expect(await onServer(line)).toMatchObject({ quantity: 2 });
  });

  it('pulls a page again if its rows could not be stored', async () => {
    const { phone, other, line } = await twoPhones(server);
    await other.change(line, { quantity: 2 });
    await other.sync();
    vi.spyOn(phone.disk, 'setMany').mockRejectedValueOnce(new Error('full'));
    await expect(phone.sync()).rejects.toMatchObject({
      code: 'storage_failed',
    });

    await phone.restart();
    await phone.sync();

    expect(await phone.find(line)).toMatchObject({ quantity: 2 });
  });

  it('fails an edit that cannot be stored, and does not show it', async () => {
    const { phone, line } = await twoPhones(server);
    phone.disk.isFull = true;

    const edit = phone.change(line, { quantity: 2 });

    await expect(edit).rejects.toMatchObject({ code: 'storage_failed' });
    expect(await phone.find(line)).toEqual(line);
  });

  it('does not count a first pull that stopped between two pages', async () => {
    const { account, project } = await twoPhones(server);
    await account.push(
      ...Array.from({ length: 500 }, () => aLine({ projectId: project.id })),
    );
    const phone = aPhone(account);
    const pull = phone.remote.pull.bind(phone.remote);
    phone.remote.pull = since =>
      since ? Promise.reject(new Error('no signal')) : pull();
    await phone.sync().catch(() => {});

    await phone.restart();
    await phone.sync().catch(() => {});

    expect(phone.app.engine.progress.getState().hasPulled).toBe(false);
  });
});

describe('a line that loses its package', () => {
  it('shows under "General", and still counts', async () => {
    const { phone, other, project, line } = await twoPhones(server);
    const zone = aZone({ projectId: project.id });
    const tiling = aPackage({ projectId: project.id, zoneId: zone.id });
    await phone.add(zone, tiling);
    await syncInTurn(phone, other);

    await phone.change(line, { packageId: tiling.id });
    await other.remove(tiling);
    await syncInTurn(other, phone);

    const groups = groupByZone({
      zones: await phone.app.records.list(project.id, 'zone'),
      packages: await phone.app.records.list(project.id, 'workPackage'),
      lines: await phone.app.records.list(project.id, 'lineItem'),
    });
    expect(groups).toMatchObject([{ zone: undefined, subtotal: 100 }]);
  });

  it('is made rare by pushing parents first', async () => {
    const { phone, project } = await twoPhones(server);
    const inProject = { projectId: project.id };
    const push = vi.spyOn(phone.remote, 'push');
    await phone.add(aLine(inProject), aPackage(inProject), aZone(inProject));

    await phone.sync();

    const sentTypes = push.mock.calls.flat(2).map(record => record.type);
    expect(sentTypes).toEqual(['zone', 'workPackage', 'lineItem']);
  });
});

describe('derived data', () => {
  it('is not sent: a line edit pushes the line alone', async () => {
    const { phone, line } = await twoPhones(server);
    const push = vi.spyOn(phone.remote, 'push');

    await phone.change(line, { quantity: 2 });
    await phone.sync();

    expect(push.mock.calls.flat(2)).toMatchObject([{ id: line.id }]);
  });

  it('totals the lines that two phones added at once', async () => {
    const { phone, other, project } = await twoPhones(server);
    await phone.add(aLine({ projectId: project.id, unitPriceMid: 20 }));
    await other.add(aLine({ projectId: project.id, unitPriceMid: 80 }));

    await syncInTurn(other, phone);

    expect(await phone.digestOf(project)).toMatchObject({ total: 220 });
  });

  it("dates a project's card by its newest record", async () => {
    const { phone, line } = await twoPhones(server);

    await phone.change(line, { quantity: 2 });

    const [card] = listProjects(
      await phone.projects(),
      await phone.app.records.digests(),
      '',
    );
    expect(card.updatedAt).toBe((await phone.find(line)).updatedAt);
  });
});
