import { randomUUID } from 'node:crypto';
import { request, type IncomingMessage } from 'node:http';
import { BYTES_PER_MB, LIMITS } from '@aplomb/core';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import type { Caller } from '../../../../../test/support/Caller';
import { setUpServer } from '../../../../../test/support/server/setUpServer';

const server = setUpServer();
const FORM_START =
  '--edge\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n';
let user: Caller;
let projectId: string;

beforeEach(async () => {
  vi.restoreAllMocks();
  server.fileStore.blobs.clear();
  user = await server.signUp();
  projectId = (await user.createProject()).id;
});

function aFile(signature: string, byteCount: number) {
  const bytes = Buffer.alloc(byteCount, ' ');
  bytes.write(signature, 'latin1');
  return bytes;
}

const aPdf = (byteCount = 100) => aFile('%PDF-1.7', byteCount);

/** An upload of no stated length, whose body the test ends or cuts. */
function startUpload(bytes: Buffer, headers = {}) {
  const call = request(`${user.url}/files?projectId=${projectId}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': 'multipart/form-data; boundary=edge',
      ...headers,
    },
  });
  const status = new Promise(resolve => {
    call.on('error', () => resolve(undefined));
    call.on('response', ({ statusCode }: IncomingMessage) => {
      resolve(statusCode);
      call.destroy();
    });
  });
  call.write(FORM_START);
  call.write(bytes);
  return { call, status };
}

describe('POST /files', () => {
  it('keeps a PDF of exactly 20 MB, byte for byte', async () => {
    const pdf = aPdf(LIMITS.pdfBytes);

    const { body } = await user.upload(projectId, pdf);

    expect((await user.download(body.key)).bytes.equals(pdf)).toBe(true);
  });

  it('takes the type from the bytes', async () => {
    const { body } = await user.upload(projectId, aPdf());

    expect((await user.download(body.key)).type).toBe('application/pdf');
  });

  it('takes a PDF that starts with a blank line', async () => {
    const pdf = aFile('\r\n%PDF-1.7', 100);

    expect((await user.upload(projectId, pdf)).status).toBe(200);
  });

  it('refuses a web page that calls itself a PDF', async () => {
    const body = new FormData();
    const page = new Blob(['<html></html>'], { type: 'application/pdf' });
    body.append('file', page, 'certificate.pdf');

    const path = `/files?projectId=${projectId}`;
    const response = await user.fetch(path, { method: 'POST', body });

    expect(await response.json()).toMatchObject({ code: 'unsupported_file' });
  });

  it('refuses an empty file', async () => {
    const { body } = await user.upload(projectId, Buffer.alloc(0));

    expect(body.code).toBe('unsupported_file');
  });

  it.each([
    ['a PDF one byte past 20 MB', () => aPdf(LIMITS.pdfBytes + 1)],
    ['a 25 MB PDF', () => aPdf(25 * BYTES_PER_MB)],
    ['an image past 15 MB', () => aFile('\xff\xd8\xff', LIMITS.imageBytes + 1)],
  ])('refuses %s, and stores none of it', async (_, file) => {
    const { status } = await user.upload(projectId, file());

    expect(status).toBe(413);
    expect(server.fileStore.blobs.size).toBe(0);
  });

  it('names the limits when a file is too large', async () => {
    const { body } = await user.upload(projectId, aPdf(LIMITS.pdfBytes + 1));

    expect(body.message).toMatch(/20 MB for a PDF and 15 MB for an image/);
  });

  it('refuses a stated length past the limit before the body has come', async () => {
    const { status } = startUpload(aPdf(), { 'content-length': 1e9 });

    expect(await status).toBe(413);
  });

  it('refuses a body of no stated length as soon as it passes the limit', async () => {
    const { status } = startUpload(aPdf(LIMITS.pdfBytes + 1_000));

    expect(await status).toBe(413);
  });

  it('stores nothing of an upload that is cut off', async () => {
    const write = vi.spyOn(server.fileStore, 'write');
    const { call } = startUpload(aPdf(BYTES_PER_MB));
    await vi.waitFor(() => expect(write).toHaveBeenCalled(), 10_000);

    call.destroy();

    await expect(write.mock.results[0]?.value).rejects.toThrow();
  });

  it.each([100, BYTES_PER_MB])(
    'refuses a form that ends %i bytes into its file',
    async byteCount => {
      const { call, status } = startUpload(aPdf(byteCount));

      call.end();

      expect(await status).toBe(400);
    },
  );

  it('refuses a body that is not a form', async () => {
    const path = `/files?projectId=${projectId}`;

    expect((await user.send('POST', path, {})).status).toBe(400);
  });

  it('keeps one file when the same key is sent twice at once', async () => {
    const key = randomUUID();

    const replies = await Promise.all([
      user.upload(projectId, aPdf(), key),
      user.upload(projectId, aPdf(), key),
    ]);

    expect(replies.map(reply => reply.body)).toEqual([{ key }, { key }]);
    expect(server.fileStore.blobs.size).toBe(1);
  });

  it('refuses a key that another project holds', async () => {
    const { body } = await user.upload(projectId, aPdf());
    const other = await user.createProject();

    expect((await user.upload(other.id, aPdf(), body.key)).status).toBe(400);
  });

  it("refuses another user's project", async () => {
    const stranger = await server.signUp();

    const { body } = await stranger.upload(projectId, aPdf());

    expect(body.code).toBe('unknown_project');
  });
});

describe('a stored file', () => {
  let key: string;

  beforeEach(async () => {
    key = (await user.upload(projectId, aPdf())).body.key;
  });

  it('is gone from the store once deleted', async () => {
    await user.send('DELETE', `/files/${key}`);

    expect((await user.download(key)).status).toBe(404);
    expect(server.fileStore.blobs.size).toBe(0);
  });

  it('can be deleted twice', async () => {
    await user.send('DELETE', `/files/${key}`);

    expect((await user.send('DELETE', `/files/${key}`)).status).toBe(204);
  });

  it('cannot be read by another user', async () => {
    const stranger = await server.signUp();

    expect((await stranger.download(key)).status).toBe(404);
  });

  it('cannot be deleted by another user', async () => {
    await (await server.signUp()).send('DELETE', `/files/${key}`);

    expect((await user.download(key)).status).toBe(200);
  });
});
