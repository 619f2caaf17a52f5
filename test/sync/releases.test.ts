import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { writeRecords } from '../../server/src/features/records';
import { aLine } from '../support/builders';
import { setUpServer } from '../support/server/setUpServer';
import { twoPhones } from './scene';

const server = setUpServer();

function storeAsLaterRelease(account, record) {
  return writeRecords(server.context.db, account.user.id, ({ save }) =>
    save([record]),
  );
}

describe('data from a later release', () => {
  const additions = {
    vatRate: 10,
    priceOrigin: { kind: 'typed', author: 'Ada' },
  };

  it.each([
    ['an edit', (phone, line) => phone.change(line, { quantity: 2 })],
    ['a deletion', (phone, line) => phone.remove(line)],
  ])('keeps unknown fields through %s', async (_name, edit) => {
    const { account, phone, project } = await twoPhones(server);
    const line = { ...aLine({ projectId: project.id }), ...additions };
    await storeAsLaterRelease(account, line);
    await phone.sync();
    const push = vi.spyOn(phone.remote, 'push');

    await edit(phone, line);
    await phone.sync();

    expect(push.mock.calls.flat(2)).toMatchObject([additions]);
  });

  it('passes over a record of an unknown type', async () => {
    const { account, phone, project, line } = await twoPhones(server);
    await storeAsLaterRelease(account, {
      type: 'siteVisit',
      id: randomUUID(),
      projectId: project.id,
      updatedAt: line.updatedAt,
    });

    await phone.sync();

    expect(await phone.app.records.listAll(project.id)).toEqual([line]);
  });

  it('leaves storage of a later format as it is', async () => {
    const { phone } = await twoPhones(server);
    phone.disk.values.clear();
    phone.disk.values.set('formatVersion', '2');
    await phone.restart();

    await expect(phone.sync()).rejects.toMatchObject({ code: 'app_outdated' });

    expect([...phone.disk.values.keys()]).toEqual(['formatVersion']);
  });
});
