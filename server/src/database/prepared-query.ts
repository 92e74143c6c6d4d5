import type { CompiledQuery, Compilable, PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import type { Database } from './connection.ts';

/** The name of each prepared statement, by its SQL text. */
const statementNames = new Map<string, string>();

/**
 * For the few queries that most requests run: builds the SQL once, and lets PostgreSQL plan it once
 * per connection. `build` must use each parameter once, in order, and bind no other value.
 */
export function prepareQuery<Parameters extends unknown[], Row>(
  name: string,
  build: (database: Database, ...parameters: Parameters) => Compilable<Row>,
) {
  let compiledQuery: CompiledQuery<Row> | undefined;

  return async (database: Database, ...parameters: Parameters): Promise<Row[]> => {
    if (!compiledQuery) {
      const query = build(database, ...parameters).compile();
      if (JSON.stringify(query.parameters) !== JSON.stringify(parameters)) {
        throw new Error(`query "${name}" does not bind exactly its parameters, in order`);
      }
      statementNames.set(query.sql, name);
      compiledQuery = query;
    }
    return (await database.executeQuery<Row>({ ...compiledQuery, parameters })).rows;
  };
}

/** Adapts `pool` for Kysely, so that the SQL of a `prepareQuery` runs as a named statement. */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        client.query({ name: statementNames.get(text), text, values });
      // Kysely's other overload of `query` takes a cursor, which the server does not use.
      return { query, release: () => client.release() } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
