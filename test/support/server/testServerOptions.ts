import { MemoryFileStore } from '../../../dev/server/MemoryFileStore';
import type { ServerOptions } from '../../../server/src/app/startServer';
import { passwordAuthenticator } from '../../../server/src/features/accounts';
import { Outbox } from './Outbox';
import { ScriptedAi } from './ScriptedAi';

export function testServerOptions(databaseUrl: string): ServerOptions {
  return {
    databaseUrl,
    host: '127.0.0.1',
    port: 0,
    createAuthenticator: passwordAuthenticator,
    fileStore: new MemoryFileStore(),
    ai: new ScriptedAi(),
    mailer: new Outbox(),
    supportEmail: 'support@example.com',
    log: { level: 'error' },
  };
}
