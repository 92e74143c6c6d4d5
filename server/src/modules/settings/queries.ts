import type { Database } from '../../database/connection.ts';

export function getSettings(database: Database) {
  return database.selectFrom('settings').selectAll().executeTakeFirstOrThrow();
}
