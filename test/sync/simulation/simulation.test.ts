import { computeTotals, liveRecords, type SyncedRecord } from '@aplomb/core';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { dropDatabase } from '../../../dev/server/database';
import {
  openDatabase,
  type Database,
} from '../../../server/src/shared/database/openDatabase';
import { createTestDatabase } from '../../support/server/testDatabase';
import type { SyncPhone } from '../SyncPhone';
import { lostEdits } from './lostEdits';
import { openAccount } from './openAccount';
import { play } from './play';
import { schedules } from './schedule';

const numRuns = Number(process.env.SYNC_SCHEDULES ?? 200);
const seed = Number(process.env.SYNC_SEED ?? 1);

let databaseUrl: string;
let db: Database;

beforeAll(async () => {
  databaseUrl = await createTestDatabase();
  // No schedule stops PostgreSQL, so none needs to wait for its disk.
  const url = new URL(databaseUrl);
  url.searchParams.set('options', '-c synchronous_commit=off');
  db = await openDatabase(url.href, () => {});
});

afterAll(async () => {
  vi.useRealTimers();
  await db.$client.end();
  await dropDatabase(databaseUrl);
});

function liveById(records: SyncedRecord[]) {
  const live = records.filter(record => !record.deletedAt);
  return Object.fromEntries(live.map(record => [record.id, record]));
}

async function expectInStep(phone: SyncPhone, onServer: SyncedRecord[]) {
  const { records } = phone.app;
  const scopes = [...(await records.digests()).keys()];
  const onPhone = await Promise.all(
    scopes.map(scope => records.listAll(scope)),
  );
  expect(liveById(onPhone.flat())).toEqual(liveById(onServer));
  expect(await phone.unsentCount()).toBe(0);

  for (const project of liveRecords(onServer, 'project')) {
    const lines = liveRecords(onServer, 'lineItem').filter(
      line => line.projectId === project.id,
    );
    expect((await phone.digestOf(project))?.total ?? 0).toBe(
      computeTotals(lines).total,
    );
  }
}

it(
  `ends ${numRuns} schedules with three phones in step and no edit lost`,
  { timeout: numRuns * 2_000 },
  async () => {
    const property = fc.asyncProperty(schedules, async schedule => {
      const account = await openAccount(db);

      const { phones, edits } = await play(schedule, account);

      const { records } = await account.pull();
      for (const phone of phones) {
        await expectInStep(phone, records);
      }
      expect(lostEdits(edits, records)).toEqual([]);
    });

    await fc.assert(property, { seed, numRuns });
  },
);
