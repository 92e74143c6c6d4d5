import { fileURLToPath } from 'node:url';
import { runMigrations as runWorkerMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { connectClient } from './connection.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the job queue's migrations and ours. Returns the names of ours that were applied. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const client = await connectClient(databaseUrl);
  try {
    await runWorkerMigrations({ connectionString: databaseUrl });
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
    return migrations.map((migration) => migration.name);
  } finally {
    await client.end();
  }
}
