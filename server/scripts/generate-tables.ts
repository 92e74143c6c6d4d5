import { execFileSync } from 'node:child_process';
import { createTemporaryDatabase, dropDatabase, getDatabaseUrl } from '../dev/databases.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { runCommand } from '../src/run-command.ts';

await runCommand(async () => {
  const databaseName = await createTemporaryDatabase();
  const databaseUrl = getDatabaseUrl(databaseName);
  try {
    await migrateDatabase(databaseUrl);
    execFileSync('kysely-codegen', [], {
      env: { ...process.env, DATABASE_URL: databaseUrl },
      stdio: 'inherit',
    });
  } finally {
    await dropDatabase(databaseName);
  }
});
