import type { Database } from '../../database/connection.ts';
import type { SettingsInput } from './schemas.ts';

export function getSettings(database: Database) {
  return database.selectFrom('settings').selectAll().executeTakeFirstOrThrow();
}

export function updateSettings(database: Database, input: SettingsInput) {
  return database.updateTable('settings').set(input).returningAll().executeTakeFirstOrThrow();
}
