import { parseConfig } from '../config.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { runCommand } from '../run-command.ts';

await runCommand(async () => {
  const migrationNames = await migrateDatabase(parseConfig(process.env).DATABASE_URL);
  console.log(`Applied migrations: ${migrationNames.join(', ') || 'none'}`);
});
