import { randomUUID } from 'node:crypto';
import { BYTES_PER_MB } from '@aplomb/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { aLine } from '../../../../../test/support/builders';
import type { Caller } from '../../../../../test/support/Caller';
import { setUpServer } from '../../../../../test/support/server/setUpServer';
import { fillProject } from '../../../../../test/sync/fillProject';

const server = setUpServer();
let owner: Caller;
let projectId: string;

beforeEach(async () => {
  owner = await server.signUp();
  projectId = (await owner.createProject()).id;
});

async function pull(since = '') {
  return (await owner.send('GET', `/records?since=${since}`)).body;
}

describe('GET /records', () => {
  it('gives only what was written after the cursor', async () => {
    const { cursor } = await pull();
    const line = aLine({ projectId });
    await owner.push(line);

    expect((await pull(cursor)).records).toEqual([line]);
  });

  it('gives the same cursor back when nothing is new', async () => {
    const { cursor } = await pull();

    expect(await pull(cursor)).toMatchObject({
      records: [],
      cursor,
      hasMore: false,
    });
  });

  it('includes deleted records', async () => {
    const line = aLine({ projectId, deletedAt: '2026-01-05T10:00:00.000Z' });
    await owner.push(line);

    expect((await pull()).records).toContainEqual(line);
  });

  it('gives 500 records a page', async () => {
    const lines = await fillProject(owner, projectId, 500);

    const first = await pull();

    expect(first).toMatchObject({ records: { length: 500 }, hasMore: true });
    expect(await pull(first.cursor)).toMatchObject({
      records: [lines.at(-1)],
      hasMore: false,
    });
  });

  it('spreads large records over pages under 1 MB', async () => {
    const description = 'x'.repeat(50_000);
    await owner.push(
      ...Array.from({ length: 60 }, () => aLine({ projectId, description })),
    );

    expect(JSON.stringify(await pull()).length).toBeLessThan(BYTES_PER_MB);
    expect(await owner.pullAll()).toHaveLength(61);
  });

  it('refuses a cursor that it never gave', async () => {
    expect((await pull('yesterday')).code).toBe('invalid_request');
  });

  it('reports a restore to a cursor of another epoch', async () => {
    expect((await pull(`${randomUUID()}.1`)).code).toBe('epoch_changed');
  });

  it('reports a restore to a cursor that is ahead of it', async () => {
    const { cursor } = await pull();

    expect((await pull(`${cursor}0`)).code).toBe('epoch_changed');
  });
});
