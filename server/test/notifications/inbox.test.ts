import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createNotification } from '../factories/news.ts';
import { createParent } from '../factories/users.ts';
import { loadInbox } from '../support/inbox.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

async function getUnreadCount(user) {
  return (await server.request(user).get('/notifications/unread-count')).body.unreadCount;
}

test("the inbox holds only the user's own notifications", async () => {
  const parent = await createParent(server);
  await createNotification(server, parent, { title: 'Own' });
  await createNotification(server, await createParent(server), { title: 'Foreign' });

  expect(await loadInbox(server, parent)).toMatchObject([{ title: 'Own', isRead: false }]);
});

test('a notification carries its subject', async () => {
  const parent = await createParent(server);
  const subjectId = randomUUID();
  await createNotification(server, parent, { subjectType: 'invoice', subjectId });

  expect(await loadInbox(server, parent)).toMatchObject([
    { subject: { type: 'invoice', id: subjectId } },
  ]);
});

test('the inbox is paged, newest first', async () => {
  const parent = await createParent(server);
  for (const title of ['A', 'B', 'C']) await createNotification(server, parent, { title });

  const { body: firstPage } = await server.request(parent).get('/notifications?limit=2');
  const { body: secondPage } = await server
    .request(parent)
    .get(`/notifications?limit=2&cursor=${firstPage.nextCursor}`);

  expect(firstPage.items).toMatchObject([{ title: 'C' }, { title: 'B' }]);
  expect(secondPage).toMatchObject({ items: [{ title: 'A' }], nextCursor: null });
});

test('the inbox is ordered by time, not by insertion', async () => {
  const parent = await createParent(server);
  await createNotification(server, parent, { title: 'Later' });
  await createNotification(server, parent, { title: 'Earlier', createdAt: new Date('2027-01-01') });

  expect(await loadInbox(server, parent)).toMatchObject([{ title: 'Later' }, { title: 'Earlier' }]);
});

test('marking one notification read leaves the others unread', async () => {
  const parent = await createParent(server);
  const notification = await createNotification(server, parent);
  await createNotification(server, parent);

  await server.request(parent).post(`/notifications/${notification.id}/read`).expect(204);

  expect(await getUnreadCount(parent)).toBe(1);
});

test("marking all read leaves another user's inbox unread", async () => {
  const [parent, otherParent] = [await createParent(server), await createParent(server)];
  await createNotification(server, parent);
  await createNotification(server, otherParent);

  await server.request(parent).post('/notifications/read').expect(204);

  expect([await getUnreadCount(parent), await getUnreadCount(otherParent)]).toEqual([0, 1]);
});
