import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { dropDatabase } from '../../../../dev/server/database';
import {
  startMailCatcher,
  type CaughtMail,
} from '../../../../dev/server/mailCatcher';
import { TEST_LOGIN } from '../../../../dev/server/seedTestLogin';
import { Caller } from '../../../../test/support/Caller';
import { Command } from '../../../../test/support/server/Command';
import { eventually } from '../../../../test/support/server/eventually';
import { resetCodeIn } from '../../../../test/support/server/Outbox';
import { createTestDatabase } from '../../../../test/support/server/testDatabase';
import { PHOTO } from './holdings';

const LISTENING = /listening on (\S+)\n/;
const mails: CaughtMail[] = [];
const catcher = await startMailCatcher(mail => mails.push(mail));
const settings = {
  DATABASE_URL: await createTestDatabase(),
  FILES_DIR: await mkdtemp(path.join(tmpdir(), 'aplomb-files-')),
  SMTP_URL: catcher.url,
  MAIL_FROM: 'aplomb@example.com',
  SUPPORT_EMAIL: 'support@example.com',
  PORT: '0',
};
const servers: Command[] = [];
let urls: string[];

function runServer(changes = {}) {
  const server = new Command('server/src/app/main.ts', {
    ...settings,
    ...changes,
  });
  servers.push(server);
  return server;
}

/** One user, as a caller of each of the two processes. */
async function aUserOfBoth() {
  const first = await Caller.signUp(urls[0]);
  return { first, second: new Caller(urls[1], first.token, first.user) };
}

async function uploadPhoto(owner: Caller) {
  const project = await owner.createProject();
  return (await owner.upload(project.id, PHOTO)).body.key;
}

// Both start at once on an empty database, so both find it to migrate.
beforeAll(async () => {
  urls = await Promise.all([
    runServer().printed(LISTENING),
    runServer().printed(LISTENING),
  ]);
});

afterAll(async () => {
  await Promise.all(servers.map(server => server.stop()));
  await catcher.stop();
  await dropDatabase(settings.DATABASE_URL);
  await rm(settings.FILES_DIR, { recursive: true });
});

describe('two server processes', () => {
  it('share records', async () => {
    const { first, second } = await aUserOfBoth();

    const project = await first.createProject();

    expect(await second.pullAll()).toMatchObject([project]);
  });

  it('share a sign-out', async () => {
    const { first, second } = await aUserOfBoth();
    await second.send('GET', '/account');

    await first.send('POST', '/auth/signout');

    expect((await second.send('GET', '/account')).status).toBe(401);
  });

  it('share a file', async () => {
    const { first, second } = await aUserOfBoth();

    const key = await uploadPhoto(first);

    expect((await second.download(key)).status).toBe(200);
  });

  it('each remove the files that the other stored', async () => {
    const { first, second } = await aUserOfBoth();
    const before = await readdir(settings.FILES_DIR);
    await uploadPhoto(first);

    await second.send('DELETE', '/account');

    await eventually(async () =>
      expect(await readdir(settings.FILES_DIR)).toEqual(before),
    );
  });

  it('share a reset code, which goes out by SMTP', async () => {
    const { first, second } = await aUserOfBoth();
    const { email } = first.user;
    await first.send('POST', '/auth/reset', { email });
    const code = await eventually(() => resetCodeIn(mails[0]));

    const { status } = await second.send('POST', '/auth/reset/confirm', {
      email,
      code,
      password: 'a brand new password',
    });

    expect(status).toBe(200);
  });

  it('share a rate limit', async () => {
    const guess = { email: 'nobody@example.com', password: 'a wrong guess' };

    const replies = await Promise.all(
      Array.from({ length: 30 }, (_, turn) =>
        new Caller(urls[turn % 2]).send('POST', '/auth/signin', guess),
      ),
    );

    expect(replies.filter(reply => reply.status === 429)).toHaveLength(10);
  });
});

describe('the production server', () => {
  it('has no test login', async () => {
    const { status } = await new Caller(urls[0]).send(
      'POST',
      '/auth/signin',
      TEST_LOGIN,
    );

    expect(status).toBe(401);
  });

  it('answers ai_unavailable when no model is set up', async () => {
    const owner = await Caller.signUp(urls[0]);

    const reply = await owner.send('POST', '/ai/chat', {
      projectId: (await owner.createProject()).id,
      messages: [{ role: 'user', text: 'Paint my 12 m² bedroom' }],
    });

    expect(reply).toMatchObject({
      status: 503,
      body: { code: 'ai_unavailable' },
    });
  });

  it('queues no render when no image model is set up', async () => {
    const owner = await Caller.signUp(urls[0]);
    const photoKey = await uploadPhoto(owner);

    const reply = await owner.send('POST', '/ai/render', { photoKey });

    expect(reply).toMatchObject({
      status: 503,
      body: { code: 'ai_unavailable' },
    });
  });

  it('answers the call under way before it stops', async () => {
    const server = runServer();
    const call = request(`${await server.printed(LISTENING)}/auth/reset`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(call, 'continue');

    const exitCode = server.stop();
    setTimeout(() => call.end('{"email": "nobody@example.com"}'), 500);

    expect(await once(call, 'response')).toMatchObject([{ statusCode: 204 }]);
    expect(await exitCode).toBe(0);
  });

  it('says in one line that its port is busy', async () => {
    const server = runServer({ PORT: new URL(urls[0]).port });

    expect(await server.exitCode).toBe(1);
    expect(server.output).toMatch(/^Port \d+ is in use\..*\n$/);
  });

  it('says in one line that it cannot write its files', async () => {
    const server = runServer({ FILES_DIR: 'package.json/files' });

    expect(await server.exitCode).toBe(1);
    expect(server.output).toMatch(/^Cannot write to .*FILES_DIR.*\n$/);
  });
});

describe('the step after a restore', () => {
  it('voids the cursors that phones hold', async () => {
    const owner = await Caller.signUp(urls[0]);
    const { cursor } = (await owner.send('GET', '/records')).body;

    await new Command('server/src/app/afterRestore.ts', {
      DATABASE_URL: settings.DATABASE_URL,
    }).exitCode;

    const { body } = await owner.send('GET', `/records?since=${cursor}`);
    expect(body.code).toBe('epoch_changed');
  });
});
