import { afterAll, beforeAll, beforeEach } from 'vitest';
import { dropDatabase } from '../../../dev/server/database';
import { MemoryFileStore } from '../../../dev/server/MemoryFileStore';
import {
  startServer,
  type RunningServer,
  type ServerOptions,
} from '../../../server/src/app/startServer';
import { Caller } from '../Caller';
import { Outbox } from './Outbox';
import { ScriptedAi } from './ScriptedAi';
import { createTestDatabase } from './testDatabase';
import { testServerOptions } from './testServerOptions';

/** The real server on a database of its own, for the tests of one file. */
export function setUpServer(options: Partial<ServerOptions> = {}) {
  const ai = new ScriptedAi();
  const fileStore = new MemoryFileStore();
  const outbox = new Outbox();
  let databaseUrl: string;
  let running: RunningServer;

  beforeAll(async () => {
    databaseUrl = await createTestDatabase();
    running = await startServer({
      ...testServerOptions(databaseUrl),
      ai,
      fileStore,
      mailer: outbox,
      ...options,
    });
  });
  beforeEach(() => {
    ai.reset();
    outbox.reset();
  });
  afterAll(async () => {
    await running.stop();
    await dropDatabase(databaseUrl);
  });

  return {
    ai,
    fileStore,
    outbox,
    get databaseUrl() {
      return databaseUrl;
    },
    get running() {
      return running;
    },
    get context() {
      return running.context;
    },
    query: async (text: string, ...values: unknown[]) =>
      (await running.context.db.$client.query(text, values)).rows,
    anonymous: () => new Caller(running.url),
    signUp: (profile = {}) => Caller.signUp(running.url, profile),
  };
}
