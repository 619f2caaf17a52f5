import { describe, expect, it } from 'vitest';
import { Caller } from '../support/Caller';
import { setUpServer } from '../support/server/setUpServer';
import { remoteOf } from './remoteOf';
import { aPhone, duringNextPush, HOUR, twoPhones } from './scene';
import { SyncPhone } from './SyncPhone';

const server = setUpServer();

describe('a 401', () => {
  it('keeps unsent edits until the same user returns', async () => {
    const { account, phone, line, onServer } = await twoPhones(server);
    const expired = new SyncPhone(
      remoteOf(new Caller(account.url, 'expired')),
      phone.disk,
    );
    await expired.change(line, { quantity: 2 });
    await expect(expired.sync()).rejects.toMatchObject({
      code: 'unauthorized',
    });

    await new SyncPhone(remoteOf(account), phone.disk).sync();

    expect(await onServer(line)).toMatchObject({ quantity: 2 });
  });
});

describe('a reply that arrives after sign-out', () => {
  async function erase(phone) {
    await phone.app.store.close();
    await phone.disk.clear();
  }

  it('stores no record', async () => {
    const { phone, line } = await twoPhones(server);
    await phone.change(line, { quantity: 2 });
    duringNextPush(phone, () => erase(phone));

    await expect(phone.sync()).rejects.toThrow();

    expect(phone.disk.values.size).toBe(0);
  });

  it.each([
    ['cursor', 0],
    ['clock offset', HOUR],
  ])('stores no %s', async (_name, clockErrorMs) => {
    const phone = aPhone(await server.signUp());
    phone.clockErrorMs = clockErrorMs;
    const pull = phone.remote.pull.bind(phone.remote);
    phone.remote.pull = since => pull(since).finally(() => erase(phone));

    await expect(phone.sync()).rejects.toThrow();

    expect(phone.disk.values.size).toBe(0);
  });
});
