import { expect, test } from 'vitest';
import { loadContext } from '../../src/context.ts';
import { createNotifications } from '../../src/modules/notifications/create-notifications.ts';
import { createParent } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

async function notifyUser(user, overrides = {}) {
  await createNotifications(await loadContext(server.dependencies), [
    { userId: user.id, category: 'news', title: 'Pool closed', body: 'Back Monday', ...overrides },
  ]);
}

test("a notification is pushed to the user's devices", async () => {
  const parent = await createParent(server);
  await notifyUser(parent);

  await server.runJobs();

  expect(server.pushGateway.listPushes(parent.id)).toMatchObject([{ title: 'Pool closed' }]);
});

test('a failing push is retried three times', async () => {
  server.pushGateway.isUnavailable = true;
  await notifyUser(await createParent(server));

  for (let runIndex = 0; runIndex < 6; runIndex += 1) await server.runJobs();

  expect(server.pushGateway.attemptCount).toBe(4);
});

test('a notification with isEmailed is also emailed', async () => {
  const parent = await createParent(server);
  await notifyUser(parent, { isEmailed: true });

  await server.runJobs();

  expect(server.mailer.listMails(parent.email)).toMatchObject([{ subject: 'Pool closed' }]);
});
