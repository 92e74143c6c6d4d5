import type { CompiledQuery, Compilable } from 'kysely';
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

export function getStatementName(sqlText: string): string | undefined {
  return statementNames.get(sqlText);
}
