import { beforeEach, expect, test } from 'vitest';
import { seedNews } from '../../dev/seed/news/seed-news.ts';
import { seedSchool } from '../../dev/seed/school/seed-school.ts';
import { loadContext } from '../../src/context.ts';
import { createToken } from '../../src/modules/auth/tokens.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

beforeEach(async () => {
  const context = await loadContext(server.dependencies);
  await seedSchool(context);
  await seedNews(context);
}, 60_000);

test("the seeded parent's Home has classes, events, illustrated news and unread notifications", async () => {
  const { id } = await server.database
    .selectFrom('userProfiles')
    .select('id')
    .where('email', '=', 'priya@example.com')
    .executeTakeFirstOrThrow();
  const token = await createToken(await loadContext(server.dependencies), id);

  const { body: home } = await server.request({ token }).get('/home').expect(200);

  expect(home.nextClasses).toHaveLength(2);
  expect(home.events).toHaveLength(3);
  expect(home.news[0]).toMatchObject({ pinned: true, imageUrl: expect.any(String) });
  expect(home.unreadCount).toBe(3);
});
