import { exitWithReason } from '../../server/src/shared/StartupError';
import { runDev } from './runDev';

await runDev().catch(exitWithReason);
