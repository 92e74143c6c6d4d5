import { loadContext, runInTransaction, type Dependencies } from '../src/context.ts';
import { createDatabase, createPool } from '../src/database/connection.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { createSmtpMailer } from '../src/gateways/mailer.ts';
import { createLogger } from '../src/logger.ts';
import { createDevelopmentConfig } from './config.ts';
import { seedDatabase } from './seed/seed-database.ts';

/** Migrates the database and, if it has no user, seeds it relative to `now`. */
export async function prepareDatabase(databaseUrl: string, now: Date): Promise<void> {
  await migrateDatabase(databaseUrl);
  const config = createDevelopmentConfig({ DATABASE_URL: databaseUrl });
  const logger = createLogger(config.LOG_LEVEL);
  const dependencies: Dependencies = {
    database: createDatabase(createPool(databaseUrl, logger)),
    clock: { getNow: () => now },
    mailer: createSmtpMailer(config),
    paymentGateway: null,
    pushGateway: null,
    config,
    logger,
  };
  const { database } = dependencies;
  try {
    const user = await database.selectFrom('userProfiles').select('id').limit(1).executeTakeFirst();
    if (!user) await runInTransaction(await loadContext(dependencies), seedDatabase);
  } finally {
    await database.destroy();
  }
}
