import { sql } from 'drizzle-orm';
import { openDatabase } from '../shared/database/openDatabase';
import { users } from '../shared/database/schema';
import { exitWithReason } from '../shared/StartupError';
import { baseConfigurationSchema, readConfiguration } from './configuration';

/** Voids every phone's cursor, so that each one sends again what the backup lacks. */
async function renewSyncEpochs(): Promise<void> {
  const env = readConfiguration(baseConfigurationSchema, process.env);
  const db = await openDatabase(env.DATABASE_URL, exitWithReason);
  const { rowCount } = await db
    .update(users)
    .set({ syncEpoch: sql`gen_random_uuid()` });
  await db.$client.end();
  console.log(`Accounts whose phones will sync in full: ${rowCount}`);
}

await renewSyncEpochs().catch(exitWithReason);
