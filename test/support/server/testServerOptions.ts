import { MemoryFileStore } from '../../../dev/server/MemoryFileStore';
import type { ServerOptions } from '../../../server/src/app/startServer';
import { ScriptedAi } from './ScriptedAi';

export function testServerOptions(databaseUrl: string): ServerOptions {
  return {
    databaseUrl,
    host: '127.0.0.1',
    port: 0,
    fileStore: new MemoryFileStore(),
    ai: new ScriptedAi(),
    log: { level: 'error' },
  };
}
