import { fork } from 'node:child_process';
import { once } from 'node:events';

export const REAL_SERVER = new URL('./serverProcess.ts', import.meta.url);

/** Runs a server in a process of its own. The entry takes the database's address, and sends back its own. */
export async function forkServer(entry: URL, databaseUrl: string) {
  const child = fork(entry, [databaseUrl], { execArgv: ['--import', 'tsx'] });
  const exit = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exit]);
  if (typeof url !== 'string') {
    throw new Error('The server did not start.');
  }
  async function kill() {
    child.kill('SIGKILL');
    await exit;
  }
  return { url, kill };
}
