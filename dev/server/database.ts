import { connectOrExplain } from '../../server/src/shared/database/openDatabase';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ??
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

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  const name = nameOf(databaseUrl);
  const admin = await connectOrExplain(siblingDatabaseUrl('postgres'));
  try {
    const { rowCount } = await admin.query(
      'select from pg_database where datname = $1',
      [name],
    );
    if (rowCount === 0) {
      await admin.query(
        `create database ${admin.escapeIdentifier(name)} encoding 'UTF8' template template0`,
      );
    }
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
