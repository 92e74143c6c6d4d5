import { sql } from 'kysely';
import type { Database } from '../../src/database/connection.ts';

/** The number of connections to `database` that are waiting for a lock. */
export async function countBlockedSessions(database: Database): Promise<number> {
  const { rows } = await sql`
    select pid from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`.execute(database);
  return rows.length;
}
