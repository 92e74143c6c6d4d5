import type { PostgresCursor, PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import type Cursor from 'pg-cursor';
import { getStatementName } from './prepared-query.ts';

/**
 * `Cursor.close` never settles on a lost connection, so awaiting it would keep the client out of the
 * pool for good. A client sends its next statement only after the cursor has closed.
 */
function openCursor(client: pg.PoolClient, cursor: Cursor): PostgresCursor<unknown> {
  client.query(cursor);
  return { read: (rowCount) => cursor.read(rowCount), close: async () => void cursor.close() };
}

/**
 * Passes a callback. For its promise form, pg assigns a function literal to a property; V8 allocates
 * that in the old generation, where it keeps every row in memory until the next full collection.
 */
function runStatement(client: pg.PoolClient, text: string, values: unknown[]) {
  const name = getStatementName(text);
  return new Promise<pg.QueryResult>((resolve, reject) =>
    client.query({ name, text, values }, (error, result) =>
      error ? reject(error) : resolve(result),
    ),
  );
}

function adaptClient(client: pg.PoolClient): PostgresPoolClient {
  const query = (statement: string | Cursor, values: unknown[]) =>
    typeof statement === 'string'
      ? runStatement(client, statement, values)
      : openCursor(client, statement);
  const release = (isDiscarded: boolean) => client.release(isDiscarded);
  return { query, release } as unknown as PostgresPoolClient;
}

/** Adapts `pool` for Kysely, so that the SQL of a `prepareQuery` runs as a named statement. */
export function adaptPool(pool: pg.Pool): PostgresPool {
  // Kysely keeps its connection state by the identity of the client.
  const adaptedClients = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return {
    async connect() {
      const client = await pool.connect();
      const adaptedClient = adaptedClients.get(client) ?? adaptClient(client);
      adaptedClients.set(client, adaptedClient);
      return adaptedClient;
    },
    end: () => pool.end(),
  };
}
