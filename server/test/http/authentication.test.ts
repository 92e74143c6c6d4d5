import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/time/clock.ts';
import { createParent } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

test('an unknown token gets 401 as problem details', async () => {
  const response = await server.request({ token: 'unknown' }).get('/me');

  expect(response.type).toBe('application/problem+json');
  expect(response.body).toMatchObject({ status: 401, code: 'unauthenticated' });
});

test('a token expires after 30 days unused', async () => {
  const parent = await createParent(server);
  server.clock.advance(30 * DAY_MS + 1);

  const response = await server.request(parent).get('/me');

  expect(response.status).toBe(401);
});

test('using a token restarts its 30 days', async () => {
  const parent = await createParent(server);
  server.clock.advance(20 * DAY_MS);
  await server.request(parent).get('/me');
  server.clock.advance(20 * DAY_MS);

  const response = await server.request(parent).get('/me');

  expect(response.status).toBe(200);
});

test('the log does not contain the token', async () => {
  const parent = await createParent(server);

  await server.request(parent).get('/me');

  expect(server.logLines.join()).toContain('/me');
  expect(server.logLines.join()).not.toContain(parent.token);
});

test("an instant in a response has the venue's offset", async () => {
  const response = await server.request(await createParent(server)).get('/me');

  expect(response.body.serverTime).toBe('2027-01-25T09:00:00+11:00');
});
