import { sql } from 'kysely';
import type { Database } from '../../src/database/connection.ts';

/** Restores the state after the migrations. One DELETE statement is faster than TRUNCATE here. */
export async function resetDatabase(database: Database): Promise<void> {
  const { rows } = await sql<{ name: string }>`
    select tablename as name from pg_tables
    where schemaname = 'public' and tablename <> 'schema_migrations'`.execute(database);
  const deletions = rows.map(
    ({ name }) => sql`${sql.id(`delete_${name}`)} as (delete from ${sql.table(name)})`,
  );
  await sql`with ${sql.join(deletions)} delete from graphile_worker._private_jobs`.execute(
    database,
  );
  await database.insertInto('settings').defaultValues().execute();
}
