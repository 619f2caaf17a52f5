import { EXPORT_FORMATS, EXPORT_MIME_TYPES } from '@aplomb/core';
import { describe, expect, it } from 'vitest';
import { aLine } from '../../../../../test/support/builders';
import { setUpExports } from './setUpExports';

const { server, author, createProject, post } = setUpExports();

async function statusesOf(replies) {
  const files = await Promise.all(
    replies.map(({ body }) => author().download(body.key)),
  );
  return files.map(file => file.status);
}

describe('POST /exports', () => {
  it.each(EXPORT_FORMATS)('gives the key of a %s file', async format => {
    const { body } = await post(await createProject(), { format });

    expect((await author().download(body.key)).type).toBe(
      EXPORT_MIME_TYPES[format],
    );
  });

  it('names the file for the document, the user’s day and the project', async () => {
    const projectId = await createProject({
      project: { name: 'Maison Lefèvre' },
    });

    const { body } = await post(projectId, {
      language: 'fr',
      date: '2027-03-01',
    });

    expect(body.fileName).toBe('Estimation 2027-03-01 - Maison Lefèvre.pdf');
  });

  it('keeps quotes, slashes and line breaks out of the file name', async () => {
    const projectId = await createProject({
      project: { name: '"Loft" 2/3\\B\r\nLyon' },
    });

    const { body } = await post(projectId, { date: '2027-03-01' });

    expect(body.fileName).toBe('Estimate 2027-03-01 - Loft 2 3 B Lyon.pdf');
  });

  it('does not export another user’s project', async () => {
    const stranger = await server.signUp();

    const { body } = await post((await stranger.createProject()).id);

    expect(body.code).toBe('unknown_project');
  });

  it('refuses a PDF with more text than it can lay out, and names the limit', async () => {
    const records = Array.from({ length: 21 }, () =>
      aLine({ description: 'word '.repeat(10_000) }),
    );

    const { body } = await post(await createProject({ records }));

    expect(body).toEqual({
      code: 'limit_reached',
      message: expect.stringContaining('1,000,000 characters'),
    });
  });

  it('refuses a format that it does not write', async () => {
    const { body } = await post(await createProject(), { format: 'docx' });

    expect(body.code).toBe('invalid_request');
  });
});

describe('stored exports', () => {
  it('replaces the earlier file of the same kind', async () => {
    const projectId = await createProject();

    const replies = [await post(projectId), await post(projectId)];

    expect(await statusesOf(replies)).toEqual([404, 200]);
  });

  it('keeps the files of other kinds and of other projects', async () => {
    const projectId = await createProject();

    const replies = [
      await post(await createProject()),
      await post(projectId, { format: 'xlsx' }),
      await post(projectId, { document: 'bid' }),
      await post(projectId),
    ];

    expect(await statusesOf(replies)).toEqual([200, 200, 200, 200]);
  });

  it('leaves each of two exports at once its own file', async () => {
    const projectId = await createProject();

    const replies = await Promise.all([post(projectId), post(projectId)]);

    expect(await statusesOf(replies)).toEqual([200, 200]);
  });
});
