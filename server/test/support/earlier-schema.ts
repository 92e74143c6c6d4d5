import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databases.ts';
import { createDatabase, createPool } from '../../src/database/connection.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';
import { createLogger } from '../../src/logger.ts';
import { TestClock } from './test-clock.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** A factory target for one test, with only the migrations before `migrationName` applied. */
export async function createEarlierSchema(migrationName: string) {
  const databaseName = await createTemporaryDatabase();
  const databaseUrl = getDatabaseUrl(databaseName);
  const database = createDatabase(createPool(databaseUrl, createLogger('silent')));
  onTestFinished(async () => {
    await database.destroy();
    await dropDatabase(databaseName);
  });
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'schema_migrations',
    count: readdirSync(MIGRATIONS_DIRECTORY).filter((name) => name < migrationName).length,
    log: () => undefined,
  });
  return { database, clock: new TestClock(), migrate: () => migrateDatabase(databaseUrl) };
}
