import type { RunningServer } from '../../server/src/app/startServer';
import { exitWithReason } from '../../server/src/shared/StartupError';
import { anyLoginAuthenticator, FIXED_TOKEN } from './anyLoginAuthenticator';
import { MemoryFileStore } from './MemoryFileStore';
import { runDev } from './runDev';
import { addDemoProjects } from './seedTestLogin';

/** The last run's files went with its memory, so the records that name them go too. */
async function renewAccount(server: RunningServer): Promise<void> {
  await server.api.inject({
    method: 'DELETE',
    url: '/account',
    headers: { authorization: `Bearer ${FIXED_TOKEN}` },
  });
  await addDemoProjects(server, FIXED_TOKEN);
}

await runDev({
  createAuthenticator: anyLoginAuthenticator,
  fileStore: new MemoryFileStore(),
  seed: renewAccount,
  login: `any email and password, for the token ${FIXED_TOKEN} (its data lasts for this run)`,
}).catch(exitWithReason);
