import { isTombstone, UNDO_WINDOW_MS } from '@aplomb/core';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { dropDatabase } from '../../dev/server/database';
import { pushDeletion } from '../../server/src/features/purge/tests/deleteAndPurge';
import { aProject } from '../support/builders';
import { Caller } from '../support/Caller';
import { createTestDatabase } from '../support/server/testDatabase';
import { forkServer, REAL_SERVER } from './forkServer';

const PATIENCE = { timeout: 60_000, interval: 100 };

let databaseUrl: string;
let server: Awaited<ReturnType<typeof forkServer>>;

beforeEach(async () => {
  databaseUrl = await createTestDatabase();
  server = await forkServer(REAL_SERVER, databaseUrl);
  return async () => {
    await server.kill();
    await dropDatabase(databaseUrl);
  };
});

/** Gives the same account, on the new server. */
async function killAndRestart({ token }: Caller) {
  await server.kill();
  server = await forkServer(REAL_SERVER, databaseUrl);
  return new Caller(server.url, token);
}

describe('a server killed with SIGKILL', { timeout: 120_000 }, () => {
  it('loses nothing that it acknowledged in mid-push', async () => {
    const account = await Caller.signUp(server.url);
    const acknowledgedIds = [];
    async function pushUntilCutOff() {
      for (;;) {
        const results = await account.push(
          ...Array.from({ length: 50 }, () => aProject()),
        );
        acknowledgedIds.push(...results.map(result => result.record.id));
      }
    }
    const pushing = Promise.allSettled(
      Array.from({ length: 4 }, pushUntilCutOff),
    );
    await vi.waitUntil(() => acknowledgedIds.length >= 1_000, PATIENCE);

    const restarted = await killAndRestart(account);
    await pushing;

    const storedIds = new Set((await restarted.pullAll()).map(({ id }) => id));
    expect(acknowledgedIds.filter(id => !storedIds.has(id))).toEqual([]);
  });

  it('still purges a project, no sooner than 10 s after its deletion', async () => {
    const account = await Caller.signUp(server.url);
    const { stamp } = await pushDeletion(
      account,
      await account.createProject(),
    );

    const restarted = await killAndRestart(account);

    const { purgedAt } = await vi.waitUntil(
      async () => (await restarted.pullAll()).find(isTombstone),
      PATIENCE,
    );
    expect(Date.parse(purgedAt) - Date.parse(stamp)).toBeGreaterThanOrEqual(
      UNDO_WINDOW_MS,
    );
  });
});
