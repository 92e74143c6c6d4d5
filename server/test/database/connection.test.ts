import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase, createPool } from '../../src/database/connection.ts';
import { createLogger } from '../../src/logger.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

/** With a pool of one connection, a client that is not released blocks the next statement. */
function createSingleConnectionDatabase() {
  const database = createDatabase(createPool(server.databaseUrl, createLogger('silent'), 1));
  onTestFinished(() => database.destroy());
  return database;
}

function streamProcessIds(database) {
  return database
    .selectFrom(sql`generate_series(1, 10)`.as('series'))
    .select(sql`pg_backend_pid()`.as('processId'))
    .stream(1);
}

const selectOne = async (database) => (await sql`select 1 as one`.execute(database)).rows;

test('a stream that ends early leaves its connection usable', async () => {
  const database = createSingleConnectionDatabase();
  const stream = streamProcessIds(database);
  await stream.next();

  await stream.return();

  expect(await selectOne(database)).toEqual([{ one: 1 }]);
});

test('a stream that loses its connection frees its slot in the pool', async () => {
  const database = createSingleConnectionDatabase();
  const stream = streamProcessIds(database);
  const { processId } = (await stream.next()).value;

  await sql`select pg_terminate_backend(${processId}, 10000)`.execute(server.database);

  await expect(stream.next()).rejects.toThrow(/terminat/i);
  await expect.poll(() => selectOne(database)).toEqual([{ one: 1 }]);
});
