import { mkdtemp, readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { FolderFileStore } from '../FolderFileStore';

let folder: string;
let store: FolderFileStore;

beforeEach(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'aplomb-files-'));
  store = new FolderFileStore(folder);
});
afterEach(() => rm(folder, { recursive: true }));

it('reads back what was written', async () => {
  await store.write('plan', Readable.from(['ground ', 'floor']));

  expect(await text(await store.read('plan'))).toBe('ground floor');
});

it('leaves nothing of content that fails midway', async () => {
  async function* cutOff() {
    yield 'ground ';
    throw new Error('Cut off');
  }

  await expect(store.write('plan', Readable.from(cutOff()))).rejects.toThrow();

  expect(await readdir(folder)).toEqual([]);
});

it('leaves nothing of a removed file', async () => {
  await store.write('plan', Readable.from(['ground floor']));

  await store.remove('plan');

  expect(await readdir(folder)).toEqual([]);
});

it('answers not_found for bytes that are gone', async () => {
  await expect(store.read('plan')).rejects.toMatchObject({ code: 'not_found' });
});

describe('clearing unfinished files', () => {
  async function leaveFile(name: string, hoursAgo: number) {
    const writtenAt = new Date(Date.now() - hoursAgo * 3_600_000);
    await writeFile(path.join(folder, name), 'ground');
    await utimes(path.join(folder, name), writtenAt, writtenAt);
  }

  it('removes what a killed server left', async () => {
    await leaveFile('plan.partial', 1);

    await store.removeUnfinished();

    expect(await readdir(folder)).toEqual([]);
  });

  it.each([
    ['an upload under way', 'plan.partial', 0],
    ['a whole file', 'plan', 1],
  ])('keeps %s', async (_case, name, hoursAgo) => {
    await leaveFile(name, hoursAgo);

    await store.removeUnfinished();

    expect(await readdir(folder)).toEqual([name]);
  });
});
