import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  siblingDatabaseUrl,
} from '../../../dev/server/database';

/** An empty database of its own, beside the one that DATABASE_URL names. */
export async function createTestDatabase() {
  const databaseUrl = siblingDatabaseUrl(
    `aplomb_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}
