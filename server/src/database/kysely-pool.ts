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

function adaptClient(client: pg.PoolClient): PostgresPoolClient {
  const query = (statement: string | Cursor, values: unknown[]) => {
    if (typeof statement !== 'string') return openCursor(client, statement);
    const name = getStatementName(statement);
    return name ? client.query({ name, text: statement, values }) : client.query(statement, values);
  };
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
