import { expect, test, vi } from 'vitest';
import { operations } from './support/openapi.ts';
import { useSeededServer } from './support/seeded-server.ts';
import { PROCESS_TIMEOUTS } from './support/timeouts.ts';
import { createValidInput } from './support/valid-inputs.ts';

vi.setConfig(PROCESS_TIMEOUTS);

const server = useSeededServer();

const readOperations = operations.filter(({ method }) => method === 'GET');
const pagedOperations = readOperations.filter(
  ({ inputSchema }) => 'limit' in inputSchema.properties.query.properties,
);

async function listStatements(operation, query = {}) {
  const input = createValidInput(operation, server.ids);
  const response = await server.send(operation, { ...input, query: { ...input.query, ...query } });
  expect(response.status, response.text).toBe(200);
  return response.statements;
}

// A statement that runs for each row appears more than once, because the seed has lists of many rows.
test.each(readOperations.map((operation) => [operation.name, operation]))(
  '%s repeats no statement',
  async (_name, operation) => {
    const statements = await listStatements(operation);

    expect(statements.filter((text, index) => statements.indexOf(text) !== index)).toEqual([]);
  },
);

test.each(pagedOperations.map((operation) => [operation.name, operation]))(
  '%s runs as many statements for a page of 50 rows as for one row',
  async (_name, operation) => {
    const expectedCount = (await listStatements(operation, { limit: 1 })).length;

    expect(await listStatements(operation, { limit: 50 })).toHaveLength(expectedCount);
  },
);
