import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createEvent, createPost } from '../factories/news.ts';
import { createAdmin, createParent } from '../factories/users.ts';
import { loadInbox } from '../support/inbox.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

const POST_INPUT = { title: 'Squad trials', body: 'Bring **two** caps.' };

async function publishPost(overrides = {}) {
  return server
    .request(await createAdmin(server))
    .post('/admin/news')
    .send({ ...POST_INPUT, ...overrides });
}

async function listPosts(user, query = {}) {
  return (await server.request(user).get('/news').query(query).expect(200)).body;
}

test('a published post is first in the list and unread', async () => {
  const parent = await createParent(server);
  await createPost(server, { title: 'Earlier' });

  await publishPost();

  expect((await listPosts(parent)).items[0]).toMatchObject({
    title: 'Squad trials',
    isRead: false,
  });
});

test('publishing pushes the title and a plain-text excerpt that opens the post', async () => {
  const parent = await createParent(server);

  const { body: post } = await publishPost();
  await server.runJobs();

  expect(server.pushGateway.listPushes(parent.id)).toMatchObject([
    {
      title: 'Squad trials',
      body: 'Bring two caps.',
      category: 'news',
      data: { subject: { type: 'news_post', id: post.id } },
    },
  ]);
});

test('pinning does not change the order of the list', async () => {
  await createPost(server, { title: 'Pinned', pinned: true });
  await createPost(server, { title: 'Later' });

  const { items } = await listPosts(await createParent(server));

  expect(items).toMatchObject([{ title: 'Later' }, { title: 'Pinned' }]);
});

test('the next page continues after the cursor', async () => {
  const parent = await createParent(server);
  for (const title of ['A', 'B', 'C']) await createPost(server, { title });

  const { nextCursor } = await listPosts(parent, { limit: 2 });

  expect(await listPosts(parent, { limit: 2, cursor: nextCursor })).toMatchObject({
    items: [{ title: 'A' }],
    nextCursor: null,
  });
});

test('a post is read only for the user who read it', async () => {
  const [reader, otherParent] = [await createParent(server), await createParent(server)];
  const post = await createPost(server);

  await server.request(reader).post(`/news/${post.id}/read`).expect(204);
  await server.request(reader).post(`/news/${post.id}/read`).expect(204);

  expect((await listPosts(reader)).items[0].isRead).toBe(true);
  expect((await listPosts(otherParent)).items[0].isRead).toBe(false);
});

test('reading a post marks its notification read', async () => {
  const parent = await createParent(server);
  const { body: post } = await publishPost();
  await server.runJobs();

  await server.request(parent).post(`/news/${post.id}/read`);

  expect(await loadInbox(server, parent)).toMatchObject([{ isRead: true }]);
});

test('a post carries its attached event in venue time', async () => {
  const event = await createEvent(server);

  const { body: post } = await publishPost({ eventId: event.id });

  expect(post.event).toMatchObject({ id: event.id, startsAt: '2027-03-12T09:00:00+11:00' });
});

test('editing a post changes it without another notification', async () => {
  const [parent, admin] = [await createParent(server), await createAdmin(server)];
  const post = await createPost(server);

  await server.request(admin).put(`/admin/news/${post.id}`).send({ title: 'New', body: '*New*' });

  expect((await listPosts(parent)).items).toMatchObject([
    { title: 'New', bodyHtml: '<p><em>New</em></p>\n' },
  ]);
  expect(await loadInbox(server, parent)).toEqual([]);
});

test('the editor gets the Markdown source', async () => {
  const post = await createPost(server, { body: '## Trials' });

  const response = await server.request(await createAdmin(server)).get(`/admin/news/${post.id}`);

  expect(response.body.body).toBe('## Trials');
});

test('deleting a post removes it from the list and the inbox', async () => {
  const [parent, admin] = [await createParent(server), await createAdmin(server)];
  const { body: post } = await publishPost();
  await server.runJobs();

  await server.request(admin).delete(`/admin/news/${post.id}`).expect(204);

  expect((await listPosts(parent)).items).toEqual([]);
  expect(await loadInbox(server, parent)).toEqual([]);
});

test.each([
  [{ title: ' ' }, { field: 'title', code: 'required' }],
  [{ title: 'x'.repeat(121) }, { field: 'title', code: 'too_long', limit: 120 }],
  [{ eventId: randomUUID() }, { field: 'eventId', code: 'event_deleted' }],
  [{ imageId: randomUUID() }, { field: 'imageId', code: 'image_expired' }],
])('an invalid post is refused at its field (case %#)', async (overrides, expectedError) => {
  const response = await publishPost(overrides);

  expect(response.body.errors).toMatchObject([expectedError]);
});

test('a request that repeats its id publishes and notifies once', async () => {
  const parent = await createParent(server);
  const id = randomUUID();

  const responses = await Promise.all([publishPost({ id }), publishPost({ id })]);

  expect(responses.map((response) => response.body.id)).toEqual([id, id]);
  expect(await loadInbox(server, parent)).toHaveLength(1);
});
