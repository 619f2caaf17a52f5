import { fileURLToPath } from 'node:url';
import {
  drizzle,
  type NodePgDatabase,
  type NodePgQueryResultHKT,
} from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { runMigrations } from 'graphile-worker';
import pg from 'pg';
import { StartupError } from '../StartupError';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database, or a transaction on it. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

const MIGRATIONS_FOLDER = fileURLToPath(
  new URL('../../../drizzle', import.meta.url),
);
const CONNECT_TIMEOUT_MS = 10_000;

export const INSUFFICIENT_PRIVILEGE = '42501';

/** PostgreSQL's code for a failure, however it was wrapped. */
export function sqlStateOf(error: unknown): string | undefined {
  if (error instanceof pg.DatabaseError) {
    return error.code;
  }
  return error instanceof Error ? sqlStateOf(error.cause) : undefined;
}

function reasonOf(error: unknown): string {
  if (error instanceof pg.DatabaseError) {
    return error.message;
  }
  return String(error).includes('password')
    ? 'it asks for a password'
    : 'no answer';
}

export async function connectOrExplain(
  databaseUrl: string,
): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    throw new StartupError(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${reasonOf(error)}). Start it, or set DATABASE_URL to postgres://user:password@host:port/database.`,
      { cause: error },
    );
  }
}

/** Connects, and brings the schema up to date. */
export async function openDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
): Promise<Database> {
  const client = await connectOrExplain(databaseUrl);
  try {
    // Servers that start together take turns. The lock ends with the connection.
    await client.query(
      "select pg_advisory_lock(hashtext('aplomb migrations'))",
    );
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
    await runMigrations({ connectionString: databaseUrl });
  } catch (error) {
    throw sqlStateOf(error) === INSUFFICIENT_PRIVILEGE
      ? new StartupError(
          `The role ${client.user} may not create tables in the database ${client.database}. Make it the database's owner.`,
        )
      : error;
  } finally {
    await client.end();
  }
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  pool.on('error', onConnectionError);
  pool.on('connect', connection => connection.on('error', onConnectionError));
  return drizzle(pool, { casing: 'snake_case' });
}
