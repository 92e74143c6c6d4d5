import { CamelCasePlugin, Kysely, PostgresDialect, type LogConfig } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import type { Logger } from 'pino';
import { StartupError } from '../config.ts';
import { adaptPool } from './kysely-pool.ts';
import type { DB } from './tables.generated.ts';

export type Database = Kysely<DB>;

const DATE_ARRAY_TYPE_ID = 1182;
const { builtins } = pg.types;

// The default DATE parser returns local midnight, which shifts the date between time zones.
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(builtins.DATE, (date) => date);
typeParsers.setTypeParser(DATE_ARRAY_TYPE_ID, (dates) => dates.match(/[\d-]+/g) ?? []);
typeParsers.setTypeParser(builtins.TIME, (time) => time.slice(0, 5));
typeParsers.setTypeParser(builtins.INT8, Number);

/**
 * JIT compilation takes 100 ms or more, which is longer than the statements that it would speed up.
 * The default page cost assumes a spinning disk, and makes the planner scan tables that have an index.
 */
const PLANNER_OPTIONS = '-c jit=off -c random_page_cost=1.1';

export function createPool(databaseUrl: string, logger: Logger, maxSize = 10): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxSize,
    connectionTimeoutMillis: 10_000,
    lock_timeout: 10_000,
    options: PLANNER_OPTIONS,
    types: typeParsers,
  });
  // Without these listeners, a PostgreSQL restart is an unhandled 'error' event.
  const logConnectionError = (err: Error) => logger.warn({ err }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool, log?: LogConfig): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: adaptPool(pool), cursor: Cursor }),
    plugins: [new CamelCasePlugin()],
    log,
  });
}

/** Opens a single connection. Throws a StartupError that names DATABASE_URL if it cannot. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). ` +
        'Start it, or set DATABASE_URL to postgres://user:password@host:port/database.',
    );
  }
}
