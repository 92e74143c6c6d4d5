import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createLevel, createProgram } from '../factories/catalogue.ts';
import { createCoachedClass, createPromotion } from '../factories/coaching.ts';
import { createChild, createFamily } from '../factories/users.ts';
import {
  createCompetition,
  createSchoolMatch,
  createTeam,
  createTeamMember,
} from '../factories/water-polo.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

beforeEach(() => server.clock.setVenueTime('2027-03-02'));

async function listProgress(parent, child) {
  return (await server.request(parent).get(`/children/${child.id}/progress`).expect(200)).body
    .disciplines;
}

async function createSwimmingLevel(stream, name) {
  return createLevel(server, await createProgram(server, { discipline: 'swimming', stream }), {
    name,
  });
}

test('the list holds only own children, oldest first', async () => {
  const { parent } = await createFamily(server, { firstName: 'Rohan', dob: '2018-05-01' });
  await createChild(server, parent);
  await createFamily(server, { firstName: 'Billie' });

  const response = await server.request(parent).get('/children').expect(200);

  expect(response.body).toMatchObject([
    { firstName: 'Anika', age: 13 },
    { firstName: 'Rohan', age: 8 },
  ]);
});

test('the list has the latest level of each discipline', async () => {
  const { parent, child, junior, intermediate } = await createCoachedClass(server);
  await createPromotion(server, child, junior);
  await createPromotion(server, child, intermediate);
  await createPromotion(server, child, await createSwimmingLevel('learn', 'Sharks'));

  const response = await server.request(parent).get('/children').expect(200);

  expect(response.body[0].disciplines).toMatchObject([
    {
      discipline: 'water_polo',
      level: { levelName: 'Intermediate', skillCount: 2, achievedSkillCount: 0 },
    },
    { discipline: 'swimming', level: { levelName: 'Sharks' } },
  ]);
});

test.each(['/children', '/children/{childId}/progress'])(
  '%s holds no medical notes',
  async (path) => {
    const { parent, child } = await createFamily(server, { medicalNotes: 'Asthma' });

    const response = await server
      .request(parent)
      .get(path.replace('{childId}', child.id))
      .expect(200);

    expect(response.text).not.toContain('Asthma');
  },
);

test('a child with no class or assessment has no discipline', async () => {
  const { parent, child } = await createFamily(server);

  expect(await listProgress(parent, child)).toEqual([]);
});

test('an enrolled child who is not assessed has a discipline without a level', async () => {
  const { parent, child } = await createCoachedClass(server);

  expect(await listProgress(parent, child)).toMatchObject([
    {
      discipline: 'water_polo',
      level: null,
      levelHistory: [],
      attendancePercent: null,
      lastAssessedDate: null,
    },
  ]);
});

test('the attendance rate is present divided by marked', async () => {
  const { coach, parent, child, classRow } = await createCoachedClass(server);
  for (const [index, present] of [true, true, false, null].entries()) {
    await server
      .request(coach)
      .post(`/sessions/${classRow.sessions[index].id}/attendance`)
      .send({ childId: child.id, present, markedAt: server.clock.getNow() })
      .expect(204);
  }

  expect((await listProgress(parent, child))[0].attendancePercent).toBe(67);
});

test("a squad's first level ranks above a learn-to-swim level", async () => {
  const { parent, child } = await createFamily(server);
  const bronze = await createSwimmingLevel('competitive', 'Bronze');
  await createPromotion(server, child, await createSwimmingLevel('learn', 'Sharks'));
  await createPromotion(server, child, bronze);

  const [{ levelHistory }] = await listProgress(parent, child);

  expect(levelHistory).toMatchObject([
    { levelName: 'Sharks', rank: 0 },
    { levelName: 'Bronze', rank: 1 },
  ]);
});

test('a promotion is no longer recent after 14 days', async () => {
  const { parent, child, junior } = await createCoachedClass(server);
  await createPromotion(server, child, junior);
  server.clock.setVenueTime('2027-03-17');

  expect((await listProgress(parent, child))[0].level.isRecentPromotion).toBe(false);
});

test('an archived skill leaves the checklist', async () => {
  const { parent, child, junior } = await createCoachedClass(server);
  await createPromotion(server, child, junior);
  await server.database
    .updateTable('skills')
    .set({ archivedAt: server.clock.getNow() })
    .where('name', '=', 'Lob shot')
    .execute();

  expect((await listProgress(parent, child))[0].skills).toMatchObject([{ name: 'Draw a foul' }]);
});

test("season goals count only the child's own goals", async () => {
  const { parent, child } = await createFamily(server);
  const { team, match } = await createSchoolMatch(server, {
    status: 'final',
    homeGoals: 3,
    awayGoals: 1,
  });
  const sheet = { matchId: match.id, teamId: team.id };
  await createTeamMember(server, team, child);
  await server.database
    .insertInto('teamSheets')
    .values({ ...sheet, publishedAt: server.clock.getNow() })
    .execute();
  await server.database
    .insertInto('teamSheetPlayers')
    .values({ ...sheet, capNumber: 7, childId: child.id })
    .execute();
  const events = [
    {},
    { type: 'penalty_goal' },
    { isDeleted: true },
    { side: 'away' },
    { capNumber: 8 },
    { type: 'shootout_goal' },
  ];
  await server.database
    .insertInto('matchEvents')
    .values(
      events.map((overrides, sequence) => ({
        id: randomUUID(),
        matchId: match.id,
        sequence,
        period: 1,
        side: 'home',
        capNumber: 7,
        type: 'goal',
        ...overrides,
      })),
    )
    .execute();

  expect((await listProgress(parent, child))[0].teams).toMatchObject([
    { name: '15A Girls', goalCount: 2 },
  ]);
});

test("a finished season's team is left out once the child has a new one", async () => {
  const { parent, child } = await createFamily(server);
  const { coach, team } = await createSchoolMatch(server);
  const pastCompetition = await createCompetition(server, {
    startDate: '2025-10-18',
    endDate: '2026-03-28',
  });
  const pastTeam = await createTeam(server, pastCompetition, {
    squadName: '13A Girls',
    coachId: coach.id,
  });
  await createTeamMember(server, pastTeam, child);
  await createTeamMember(server, team, child);

  expect((await listProgress(parent, child))[0].teams).toMatchObject([{ name: '15A Girls' }]);
});
