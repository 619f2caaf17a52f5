import {
  connectOrExplain,
  INSUFFICIENT_PRIVILEGE,
  sqlStateOf,
} from '../../server/src/shared/database/openDatabase';
import { StartupError } from '../../server/src/shared/StartupError';

const NO_SUCH_DATABASE = '3D000';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@127.0.0.1:5432/aplomb_dev';

/** Another database on the same PostgreSQL. */
export function siblingDatabaseUrl(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

function nameOf(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function databaseExists(databaseUrl: string): Promise<boolean> {
  try {
    const client = await connectOrExplain(databaseUrl);
    await client.end();
    return true;
  } catch (error) {
    if (sqlStateOf(error) === NO_SUCH_DATABASE) {
      return false;
    }
    throw error;
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  if (await databaseExists(databaseUrl)) {
    return;
  }
  const name = nameOf(databaseUrl);
  const admin = await connectOrExplain(siblingDatabaseUrl('postgres'));
  try {
    await admin.query(
      `create database ${admin.escapeIdentifier(name)} encoding 'UTF8' template template0`,
    );
  } catch (error) {
    throw sqlStateOf(error) === INSUFFICIENT_PRIVILEGE
      ? new StartupError(
          `The role ${admin.user} may not create the database ${name}. As a role that may, run: createdb --owner ${admin.user} ${name}`,
        )
      : error;
  } finally {
    await admin.end();
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const admin = await connectOrExplain(siblingDatabaseUrl('postgres'));
  try {
    await admin.query(
      `drop database if exists ${admin.escapeIdentifier(nameOf(databaseUrl))} with (force)`,
    );
  } finally {
    await admin.end();
  }
}
