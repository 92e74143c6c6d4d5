import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databases.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one database, which each test file copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const databaseName = await createTemporaryDatabase();
  await migrateDatabase(getDatabaseUrl(databaseName));
  project.provide('templateDatabaseName', databaseName);
  return () => dropDatabase(databaseName);
}
