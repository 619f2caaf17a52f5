import { describe, expect, it, vi } from 'vitest';
import { writeRecords } from '../../server/src/features/records';
import { changedFields } from '../../src/shared/application/changedFields';
import { aLine } from '../support/builders';
import { setUpServer } from '../support/server/setUpServer';
import {
  duringNextPush,
  letTimePass,
  MINUTE,
  syncAndLoseReply,
  syncInTurn,
  twoPhones,
} from './scene';

const server = setUpServer();

describe('a tie, or a lost reply', () => {
  it('lets the later edit win, whichever is sent first', async () => {
    const { phone, other, line } = await twoPhones(server);
    await phone.change(line, { label: 'Earlier' });
    letTimePass(MINUTE);
    await other.change(line, { label: 'Later' });

    await syncInTurn(other, phone);

    expect(await phone.find(line)).toMatchObject({ label: 'Later' });
  });

  it('makes the second of two equal stamps adopt the first', async () => {
    const { phone, other, line } = await twoPhones(server);
    letTimePass(MINUTE);
    await phone.change(line, { label: 'Sent first' });
    await other.change(line, { label: 'Sent second' });
    const { updatedAt } = await other.find(line);

    await syncInTurn(phone, other);

    expect(await other.find(line)).toMatchObject({
      label: 'Sent first',
      updatedAt,
    });
  });

  it('changes nothing on the server when a push is repeated', async () => {
    const { account, phone, line } = await twoPhones(server);
    await phone.change(line, { quantity: 2 });
    await syncAndLoseReply(phone);
    const { cursor } = (await account.send('GET', '/records')).body;

    await phone.sync();

    expect((await account.send('GET', '/records')).body.cursor).toBe(cursor);
    expect(await phone.unsentCount()).toBe(0);
  });
});

describe('a pull while writes are under way', () => {
  async function isWaitingForLock() {
    const { rowCount } = await server.context.db.$client.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rowCount > 0;
  }

  it('misses no row of a write that commits slowly', async () => {
    const { account, phone, project } = await twoPhones(server);
    const slow = aLine({ projectId: project.id });
    const quick = aLine({ projectId: project.id });
    let quickPush;

    await writeRecords(server.context.db, account.user.id, async ({ save }) => {
      await save([slow]);
      quickPush = account.push(quick);
      await vi.waitUntil(isWaitingForLock, 20_000);
      await phone.sync();
    });
    await quickPush;
    await phone.sync();

    expect([await phone.find(slow), await phone.find(quick)]).toEqual([
      slow,
      quick,
    ]);
  });
});

describe('an edit during a push', () => {
  it('is sent after the version that was under way', async () => {
    const { phone, line, onServer } = await twoPhones(server);
    await phone.change(line, { quantity: 2 });
    duringNextPush(phone, () => phone.change(line, { quantity: 3 }));

    await phone.sync();

    expect(await onServer(line)).toMatchObject({ quantity: 3 });
  });

  it('leads to one more sync, however many are asked for', async () => {
    const { phone, line } = await twoPhones(server);
    const pull = vi.spyOn(phone.remote, 'pull');
    const asked = [];
    await phone.change(line, { quantity: 2 });
    duringNextPush(phone, () =>
      asked.push(phone.sync(), phone.sync(), phone.sync()),
    );

    await phone.sync();
    await Promise.all(asked);

    expect(phone.remote.push).toHaveBeenCalledTimes(1);
    expect(pull).toHaveBeenCalledTimes(2);
  });
});

describe('an edit during a pull', () => {
  it('outlives the older version that the pull brings', async () => {
    const { phone, other, line } = await twoPhones(server);
    await other.change(line, { label: 'Pulled' });
    await other.sync();
    letTimePass(MINUTE);
    const pull = phone.remote.pull.bind(phone.remote);
    phone.remote.pull = since =>
      phone.change(line, { label: 'Typed' }).then(() => pull(since));

    await phone.sync();

    expect(await phone.find(line)).toMatchObject({ label: 'Typed' });
  });
});

describe('a form open during a pull', () => {
  it('saves only the fields that were changed', async () => {
    const { phone, other, line } = await twoPhones(server);
    const opened = await phone.find(line);
    await other.change(line, { label: 'Pulled' });
    await syncInTurn(other, phone);

    await phone.change(line, changedFields(opened, { ...opened, quantity: 7 }));

    expect(await phone.find(line)).toMatchObject({
      label: 'Pulled',
      quantity: 7,
    });
  });
});
