import { fileURLToPath } from 'node:url';
import { passwordAuthenticator } from '../../server/src/features/accounts';
import { FolderFileStore } from '../../server/src/shared/files/FolderFileStore';
import { exitWithReason } from '../../server/src/shared/StartupError';
import { runDev } from './runDev';
import { seedTestLogin, TEST_LOGIN } from './seedTestLogin';

const FILES_FOLDER = fileURLToPath(
  new URL('../../.dev-data/files', import.meta.url),
);

await runDev({
  createAuthenticator: passwordAuthenticator,
  fileStore: new FolderFileStore(process.env.FILES_DIR || FILES_FOLDER),
  seed: seedTestLogin,
  login: `${TEST_LOGIN.email} / ${TEST_LOGIN.password}`,
}).catch(exitWithReason);
