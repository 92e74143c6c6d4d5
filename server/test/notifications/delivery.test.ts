import { expect, test, vi } from 'vitest';
import { loadContext } from '../../src/context.ts';
import { createNotifications } from '../../src/modules/notifications/create-notifications.ts';
import { createParent } from '../factories/users.ts';
import { dumpDatabase } from '../support/dump-database.ts';
import { loadInbox } from '../support/inbox.ts';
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

test('a failing push is logged and stays in the inbox', async () => {
  server.pushGateway.isUnavailable = true;
  const parent = await createParent(server);
  await notifyUser(parent);

  expect(await loadInbox(server, parent)).toMatchObject([{ title: 'Pool closed' }]);
  expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ msg: 'job failed', task: 'send_push' }),
  );
});

test.each([
  ['news', 'notifyNews'],
  ['events', 'notifyEvents'],
  ['classes', 'notifyClasses'],
  ['payments', 'notifyPayments'],
])('with the %s toggle off, the inbox entry arrives without a push', async (category, column) => {
  const parent = await createParent(server, { [column]: false });
  await notifyUser(parent, { category });

  expect(await loadInbox(server, parent)).toHaveLength(1);
  expect(server.pushGateway.pushes).toEqual([]);
});

test('queued pushes do not delay a later job', async () => {
  const parent = await createParent(server);
  await notifyUser(parent);
  await server.request().post('/auth/code/request').send({ email: parent.email });
  const mailCountsAtPush = [];
  server.pushGateway.on('push', () =>
    mailCountsAtPush.push(server.mailer.listMails(parent.email).length),
  );

  await server.runJobs();

  expect(mailCountsAtPush).toEqual([1]);
});

test("a rejected email leaves no copy of the recipient's address in the job queue", async () => {
  const parent = await createParent(server);
  vi.spyOn(server.mailer, 'send').mockRejectedValue(new Error(`550 <${parent.email}> is unknown`));
  await notifyUser(parent, { isEmailed: true });

  await server.runJobs();

  const lines = (await dumpDatabase(server.database)).filter((line) => line.includes(parent.email));
  expect(lines).toEqual([expect.stringMatching(/^user_profiles:/)]);
});
