import { sql } from 'kysely';
import type { Database } from '../../src/database/connection.ts';

/** Every row of every table, including the job queue, as one "table: row" line each. */
export async function dumpDatabase(database: Database): Promise<string[]> {
  const { rows: tables } = await sql<{ schemaname: string; tablename: string }>`
    select schemaname, tablename from pg_tables
    where schemaname in ('public', 'graphile_worker')`.execute(database);
  const selections = tables.map(
    ({ schemaname, tablename }) =>
      sql`select ${sql.lit(`${tablename}: `)} || to_jsonb(t)::text as line
          from ${sql.id(schemaname, tablename)} t`,
  );
  const { rows } = await sql<{ line: string }>`${sql.join(selections, sql` union all `)}`.execute(
    database,
  );
  return rows.map((row) => row.line);
}
