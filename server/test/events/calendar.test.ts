import { expect, test } from 'vitest';
import { createTerm } from '../factories/catalogue.ts';
import { createEvent } from '../factories/news.ts';
import { createFamily, createParent } from '../factories/users.ts';
import { createSchoolMatch, createTeamMember } from '../factories/water-polo.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

async function getCalendar(user, query = {}) {
  return (await server.request(user).get('/events').query(query).expect(200)).body;
}

async function listTitles(user, query = {}) {
  return (await getCalendar(user, query)).items.map((entry) => entry.title);
}

test("events, term dates and the family's matches are merged by date", async () => {
  const { parent, child } = await createFamily(server);
  await createTeamMember(server, (await createSchoolMatch(server)).team, child);
  await createTerm(server);
  await createEvent(server);

  expect((await getCalendar(parent)).items).toMatchObject([
    { kind: 'term_start', title: 'Term 1, 2027 starts', startsAt: '2027-02-02T00:00:00+11:00' },
    { kind: 'match', title: '15A Girls v Kingsford', discipline: 'water_polo' },
    { kind: 'event', title: 'House swimming carnival', place: 'Main pool' },
    { kind: 'term_end', title: 'Term 1, 2027 ends', startsAt: '2027-04-06T00:00:00+10:00' },
  ]);
});

test("another family's matches are left out", async () => {
  await createTeamMember(
    server,
    (await createSchoolMatch(server)).team,
    (await createFamily(server)).child,
  );

  expect(await listTitles(await createParent(server))).toEqual([]);
});

test("a coach sees their team's matches", async () => {
  const { coach } = await createSchoolMatch(server);

  expect(await listTitles(coach)).toEqual(['15A Girls v Kingsford']);
});

test('a cancelled match is left out', async () => {
  const { coach } = await createSchoolMatch(server, { status: 'cancelled' });

  expect(await listTitles(coach)).toEqual([]);
});

test('an event is upcoming until it ends', async () => {
  await createEvent(server);
  server.clock.setVenueTime('2027-03-12', '11:59');

  expect(await listTitles(await createParent(server))).toEqual(['House swimming carnival']);
});

test('past entries come latest first', async () => {
  await createTerm(server);
  await createEvent(server);
  server.clock.setVenueTime('2027-03-13');

  expect(await listTitles(await createParent(server), { period: 'past' })).toEqual([
    'House swimming carnival',
    'Term 1, 2027 starts',
  ]);
});

test('pages split entries that start together without loss or repetition', async () => {
  const parent = await createParent(server);
  for (const title of ['A', 'B', 'C']) await createEvent(server, { title });

  const firstPage = await getCalendar(parent, { limit: 2 });
  const secondPage = await getCalendar(parent, { limit: 2, cursor: firstPage.nextCursor });

  const titles = [...firstPage.items, ...secondPage.items].map((entry) => entry.title);
  expect(titles.sort()).toEqual(['A', 'B', 'C']);
});
