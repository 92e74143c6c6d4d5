import { expect, test } from 'vitest';
import { loadContext } from '../../src/context.ts';
import { createToken } from '../../src/modules/auth/tokens.ts';
import { createNotifications } from '../../src/modules/notifications/create-notifications.ts';
import { createParent } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

function registerDevice(user, deviceToken) {
  return server.request(user).put('/me/device').send({ deviceToken });
}

/** The device tokens that a push to `user` reaches. */
async function listPushedTokens(user) {
  await createNotifications(await loadContext(server.dependencies), [
    { userId: user.id, category: 'news', title: 'Pool closed', body: 'Back Monday' },
  ]);
  await server.runJobs();
  return server.pushGateway.listPushes(user.id).flatMap((push) => push.deviceTokens);
}

test('a device token is registered with the gateway', async () => {
  await registerDevice(await createParent(server), 'phone').expect(204);

  expect([...server.pushGateway.registeredTokens]).toEqual(['phone']);
});

test("a new token replaces the session's previous token", async () => {
  const parent = await createParent(server);
  await registerDevice(parent, 'old');
  await registerDevice(parent, 'new');

  expect(await listPushedTokens(parent)).toEqual(['new']);
});

test('a user is pushed on each of their devices', async () => {
  const parent = await createParent(server);
  const token = await createToken(await loadContext(server.dependencies), parent.id);
  await registerDevice(parent, 'phone');
  await registerDevice({ token }, 'tablet');

  expect((await listPushedTokens(parent)).sort()).toEqual(['phone', 'tablet']);
});

test('a token moves to the user who registered it last', async () => {
  const [firstUser, secondUser] = [await createParent(server), await createParent(server)];
  await registerDevice(firstUser, 'phone');
  await registerDevice(secondUser, 'phone');

  expect(await listPushedTokens(firstUser)).toEqual([]);
  expect(await listPushedTokens(secondUser)).toEqual(['phone']);
});

test('signing out unregisters the device', async () => {
  const parent = await createParent(server);
  await registerDevice(parent, 'phone');

  await server.request(parent).post('/auth/signout');

  expect(await listPushedTokens(parent)).toEqual([]);
});

test('a device that registers while the gateway is down is pushed later', async () => {
  const parent = await createParent(server);
  server.pushGateway.isUnavailable = true;
  await registerDevice(parent, 'phone').expect(204);
  server.pushGateway.isUnavailable = false;

  expect(await listPushedTokens(parent)).toEqual(['phone']);
});

test('registration succeeds without a push adapter', async () => {
  await server.reset({ pushGateway: null });

  const response = await registerDevice(await createParent(server), 'phone');

  expect(response.status).toBe(204);
});
