import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { connectClient } from '../src/database/connection.ts';

const DEFAULT_SERVER_URL = 'postgres://postgres:postgres@localhost:5432/';

/** The URL of `databaseName` on the PostgreSQL server that DATABASE_URL names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_SERVER_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runMaintenanceQuery(text: string, values: string[] = []) {
  const client = await connectClient(getDatabaseUrl('postgres'));
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseName: string): Promise<void> {
  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (!rowCount) await runMaintenanceQuery(`create database ${pg.escapeIdentifier(databaseName)}`);
}

/** Creates a database with a unique name, as a copy of `templateName`, and returns the name. */
export async function createTemporaryDatabase(templateName = 'template0'): Promise<string> {
  const databaseName = `tumbleturn_temporary_${randomBytes(6).toString('hex')}`;
  await runMaintenanceQuery(
    `create database ${databaseName} template ${pg.escapeIdentifier(templateName)}`,
  );
  return databaseName;
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runMaintenanceQuery(
    `drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`,
  );
}
