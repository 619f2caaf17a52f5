import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { Caller } from '../../../test/support/Caller';
import { Command } from '../../../test/support/server/Command';
import { createTestDatabase } from '../../../test/support/server/testDatabase';
import { FIXED_TOKEN } from '../anyLoginAuthenticator';
import { dropDatabase } from '../database';
import { TEST_LOGIN } from '../seedTestLogin';

function setUpDev(entry: string) {
  const dev = {} as { command: Command; anonymous: Caller };
  let databaseUrl: string;
  let filesFolder: string;
  beforeAll(async () => {
    databaseUrl = await createTestDatabase();
    filesFolder = await mkdtemp(path.join(tmpdir(), 'aplomb-files-'));
    dev.command = new Command(entry, {
      DATABASE_URL: databaseUrl,
      FILES_DIR: filesFolder,
      PORT: '0',
      PREVIEW_PORT: '0',
    });
    dev.anonymous = new Caller(await dev.command.printed(/API +(\S+)\n/));
  });
  afterAll(async () => {
    await dev.command.stop();
    await dropDatabase(databaseUrl);
    await rm(filesFolder, { recursive: true });
  });
  return dev;
}

describe('npm run dev', () => {
  const dev = setUpDev('dev/server/main.ts');

  it('prints a reset code that works', async () => {
    await dev.anonymous.send('POST', '/auth/reset', TEST_LOGIN);
    const code = await dev.command.printed(/reset code is (\d{8})/);

    const { status } = await dev.anonymous.send('POST', '/auth/reset/confirm', {
      ...TEST_LOGIN,
      code,
    });

    expect(status).toBe(200);
  });

  it('says in one line that DATABASE_URL is malformed', async () => {
    const command = new Command('dev/server/main.ts', {
      DATABASE_URL: 'aplomb',
    });

    expect(await command.exitCode).toBe(1);
    expect(command.output).toMatch(/^DATABASE_URL is not valid\..*\n$/);
  });
});

describe('npm run dev:stand-ins', () => {
  const dev = setUpDev('dev/server/mainWithStandIns.ts');

  function signIn(email: string) {
    return dev.anonymous.send('POST', '/auth/signin', {
      email,
      password: 'anything',
    });
  }

  it('gives any well-formed login the fixed token', async () => {
    expect((await signIn('anyone@example.com')).body.token).toBe(FIXED_TOKEN);
  });

  it('refuses a malformed login', async () => {
    expect((await signIn('anyone')).status).toBe(400);
  });

  it('opens the demo projects with the fixed token', async () => {
    const records = await new Caller(dev.anonymous.url, FIXED_TOKEN).pullAll();

    expect(records).toContainEqual(
      expect.objectContaining({ type: 'project' }),
    );
  });
});
