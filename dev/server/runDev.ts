import { fileURLToPath } from 'node:url';
import {
  startServer,
  type ServerOptions,
} from '../../server/src/app/startServer';
import { HttpAiClient } from '../../server/src/shared/ai/HttpAiClient';
import { FolderFileStore } from '../../server/src/shared/files/FolderFileStore';
import { StandInAi } from './ai/StandInAi';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './database';
import { seedTestLogin, TEST_LOGIN } from './seedTestLogin';
import { startPreview } from './startPreview';

const FILES_FOLDER = fileURLToPath(
  new URL('../../.dev-data/files', import.meta.url),
);

export async function runDev(
  standIns: Partial<ServerOptions> = {},
): Promise<void> {
  const {
    AI_URL,
    AI_MODEL,
    AI_KEY,
    PORT = 3000,
    PREVIEW_PORT = 5173,
  } = process.env;
  await createDatabaseIfMissing(DEV_DATABASE_URL);
  const server = await startServer({
    databaseUrl: DEV_DATABASE_URL,
    host: '127.0.0.1',
    port: Number(PORT),
    fileStore: new FolderFileStore(FILES_FOLDER),
    ai: AI_URL
      ? new HttpAiClient({
          text: { url: AI_URL, model: AI_MODEL, key: AI_KEY },
        })
      : new StandInAi(),
    log: { level: 'warn' },
    ...standIns,
  });
  await seedTestLogin(server);
  const preview = await startPreview(server.url, Number(PREVIEW_PORT));

  console.log(`
  Preview     ${preview.resolvedUrls?.local[0]}
  API         ${server.url}
  Test login  ${TEST_LOGIN.email} / ${TEST_LOGIN.password}
  AI          ${AI_URL ?? 'a stand-in with canned answers (set AI_URL for a real model)'}
`);
}
