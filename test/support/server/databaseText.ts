import type { setUpServer } from './setUpServer';

/** Every row of every table, the job queue's included, as one text to search. */
export async function databaseText(server: ReturnType<typeof setUpServer>) {
  const tables = await server.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const rows = [];
  for (const { name } of tables) {
    rows.push(await server.query(`select * from ${name}`));
  }
  return JSON.stringify(rows);
}
