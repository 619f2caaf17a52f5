import { LIMITS, nextStamp } from '@aplomb/core';
import { describe, expect, it } from 'vitest';
import { aLine, aProject } from '../../../../../test/support/builders';
import { setUpServer } from '../../../../../test/support/server/setUpServer';
import { fillProject } from '../../../../../test/sync/fillProject';

const server = setUpServer();

async function aProjectOf(lineCount: number) {
  const owner = await server.signUp();
  const { id: projectId } = await owner.createProject();
  const [line] = await fillProject(owner, projectId, lineCount);
  return {
    owner,
    projectId,
    line: { ...line, updatedAt: nextStamp(Date.now()) },
  };
}

describe('the size of a push', () => {
  it('is at most 500 records', async () => {
    const owner = await server.signUp();
    const records = Array.from({ length: LIMITS.recordsPerCall + 1 }, () =>
      aProject(),
    );

    const reply = await owner.send('PUT', '/records', { records });

    expect(reply).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('500') },
    });
  });

  it('is at most 500,000 characters a record', async () => {
    const owner = await server.signUp();

    const [result] = await owner.push(
      aLine({ description: 'x'.repeat(LIMITS.recordCharacters) }),
    );

    expect(result.error.code).toBe('too_large');
  });
});

describe('the 5,000 lines of a project', () => {
  it('take the 5,000th and refuse the next', async () => {
    const { owner, projectId } = await aProjectOf(4_999);
    const last = aLine({ projectId });

    const results = await owner.push(last, aLine({ projectId }));

    expect(results).toMatchObject([
      { record: last },
      { error: { code: 'limit_reached' } },
    ]);
  });

  it('can still be edited', async () => {
    const { owner, line } = await aProjectOf(5_000);

    const [result] = await owner.push({ ...line, quantity: 2 });

    expect(result.record.quantity).toBe(2);
  });

  it('do not include the deleted ones', async () => {
    const { owner, projectId, line } = await aProjectOf(5_000);
    await owner.push({ ...line, deletedAt: line.updatedAt });

    const [result] = await owner.push(aLine({ projectId }));

    expect(result).not.toHaveProperty('error');
  });
});
