import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { createAdmin, createCoach, createParent } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';
import { EVERYONE } from './access-case.ts';
import { accessTable } from './access-table.ts';

const server = useTestServer();

const openApi = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));
const operations = Object.entries(openApi.paths).flatMap(([path, pathItem]) =>
  Object.keys(pathItem).map((method) => `${method.toUpperCase()} ${path}`),
);
const cases = Object.entries(accessTable);

const callerFactories = {
  anonymous: async () => undefined,
  unconfirmed: () => createAdmin(server, { emailConfirmedAt: null }),
  parent: () => createParent(server),
  coach: () => createCoach(server),
  admin: () => createAdmin(server),
};

function sendRequest(operation, user, ids = {}, ownership = {}) {
  const [method, pathTemplate] = operation.split(' ');
  const path = pathTemplate.replaceAll(/\{(\w+)\}/g, (_, name) => ids[name] ?? randomUUID());
  const agent = server.request(user);
  return agent[method.toLowerCase()](path)
    .query(ownership.createQuery?.(ids) ?? {})
    .send(ownership.createBody?.(ids));
}

function classifyResponse({ body }) {
  const refusalCodes = ['unauthenticated', 'forbidden', 'email_unconfirmed'];
  return refusalCodes.includes(body?.code) ? body.code : 'allowed';
}

function getExpectedOutcome(caller, allowedCallers) {
  if (allowedCallers.includes(caller)) return 'allowed';
  return { anonymous: 'unauthenticated', unconfirmed: 'email_unconfirmed' }[caller] ?? 'forbidden';
}

test('the table lists exactly the operations in openapi.json', () => {
  expect(Object.keys(accessTable).sort()).toEqual(operations.toSorted());
});

test('every operation that takes an ID from a parent or coach states who owns the record', () => {
  const incompleteCases = cases.filter(
    ([operation, { callers, ownership }]) =>
      operation.includes('{') && callers.includes('coach') && !ownership,
  );

  expect(incompleteCases.map(([operation]) => operation)).toEqual([]);
});

describe.each(cases)('%s', (operation, { callers, ownership }) => {
  test(`allows only: ${callers.join(', ')}`, async () => {
    for (const caller of EVERYONE) {
      const response = await sendRequest(operation, await callerFactories[caller]());

      expect(classifyResponse(response), caller).toBe(getExpectedOutcome(caller, callers));
    }
  });

  if (typeof ownership !== 'object') return;

  test("answers another user's record like an unknown ID", async () => {
    const { owner, ids } = await ownership.arrange(server);
    const otherUser = await callerFactories[owner.role]();
    const unknownIds = Object.fromEntries(Object.keys(ids).map((name) => [name, randomUUID()]));

    const foreignResponse = await sendRequest(operation, otherUser, ids, ownership);
    const unknownResponse = await sendRequest(operation, otherUser, unknownIds, ownership);
    const ownerResponse = await sendRequest(operation, owner, ids, ownership);

    expect(foreignResponse.status).toBe(404);
    expect(foreignResponse.body.code).toBe(unknownResponse.body.code);
    expect(ownerResponse.status).not.toBe(404);
    expect(ownerResponse.status).toBeLessThan(500);
  });
});
