import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { dropDatabase } from '../../dev/server/database';
import { createTestDatabase } from '../support/server/testDatabase';

/** Runs what `npm run dev` runs, on a database and ports of its own. */
export default async function startDev() {
  const databaseUrl = await createTestDatabase();
  const dev = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/server/main.ts'],
    {
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        PORT: '0',
        PREVIEW_PORT: '0',
        AI_URL: undefined,
        IMAGE_AI_URL: undefined,
      },
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  process.env.PREVIEW_URL = await new Promise((resolve, reject) => {
    createInterface(dev.stdout).on(
      'line',
      line => line.includes('Preview') && resolve(line.split(' ').at(-1)),
    );
    dev.once('exit', () => reject(new Error('The dev server did not start.')));
  });

  return async () => {
    dev.kill();
    await once(dev, 'exit');
    await dropDatabase(databaseUrl);
  };
}
