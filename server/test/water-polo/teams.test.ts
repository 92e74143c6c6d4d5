import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAdmin, createCoach, createFamily } from '../factories/users.ts';
import {
  createCompetition,
  createMatch,
  createSchoolMatch,
  createTeam,
  createTeamMember,
} from '../factories/water-polo.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

let coach, competition, team, opponent, match;

beforeEach(async () => {
  ({ coach, competition, team, opponent, match } = await createSchoolMatch(server));
});

const getTeam = async () => (await server.request(coach).get(`/teams/${team.id}`).expect(200)).body;
const listTeams = async (user, query = '') =>
  (await server.request(user).get(`/teams${query}`).expect(200)).body;
const updateCompetition = (columns) =>
  server.database.updateTable('competitions').set(columns).execute();

function createResult(date, homeGoals, awayGoals, overrides) {
  const startsAt = new Date(`${date}T09:00:00+11:00`);
  return createMatch(server, team, opponent, {
    status: 'final',
    startsAt,
    homeGoals,
    awayGoals,
    ...overrides,
  });
}

async function createCoachedTeam(squadName, competitionOverrides) {
  const otherCompetition = await createCompetition(server, competitionOverrides);
  return createTeam(server, otherCompetition, { squadName, coachId: coach.id });
}

describe('the list of teams', () => {
  test('has the rank, form and next match', async () => {
    await createResult('2027-01-09', 3, 8);

    expect((await listTeams(coach)).items).toMatchObject([
      {
        squadName: '15A Girls',
        rank: 2,
        teamCount: 2,
        recentOutcomes: ['loss'],
        nextMatch: { id: match.id },
      },
    ]);
  });

  test("omits another coach's team", async () => {
    expect((await listTeams(await createCoach(server))).items).toEqual([]);
  });

  test('has every school team for an administrator', async () => {
    expect((await listTeams(await createAdmin(server))).items).toMatchObject([{ id: team.id }]);
  });

  test('omits an archived competition', async () => {
    await updateCompetition({ archivedAt: server.clock.getNow() });

    expect((await listTeams(coach)).items).toEqual([]);
  });

  test('pages by season and then by name', async () => {
    await createCoachedTeam('12A Girls', { endDate: '2027-01-01' });
    await createCoachedTeam('13A Boys');

    const firstPage = await listTeams(coach, '?limit=1');
    const secondPage = await listTeams(coach, `?cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items, ...secondPage.items].map((item) => item.squadName)).toEqual([
      '13A Boys',
      '15A Girls',
      '12A Girls',
    ]);
  });

  test('takes the same number of statements for one team as for three', async () => {
    const countStatements = async () => {
      return server.countStatements(() => listTeams(coach));
    };
    const singleTeamCount = await countStatements();
    await createCoachedTeam('13A Boys');
    await createCoachedTeam('Firsts');

    expect(await countStatements()).toBe(singleTeamCount);
  });
});

describe('the team page', () => {
  test('separates fixtures from results, latest result first', async () => {
    const earlierResult = await createResult('2027-01-09', 3, 8);
    const laterResult = await createResult('2027-01-16', 9, 7);

    expect(await getTeam()).toMatchObject({
      upcomingMatches: [{ id: match.id }],
      pastMatches: [{ id: laterResult.id }, { id: earlierResult.id }],
    });
  });

  test('has the form of the last five results, oldest first', async () => {
    for (const day of [16, 15, 14, 13, 12, 11]) await createResult(`2027-01-${day}`, day, 14);

    expect((await getTeam()).recentOutcomes).toEqual(['loss', 'loss', 'draw', 'win', 'win']);
  });

  test('counts a live score from goals that are not deleted', async () => {
    await server.database.updateTable('matches').set({ status: 'live' }).execute();
    const events = [
      { side: 'home', type: 'goal' },
      { side: 'home', type: 'goal', isDeleted: true },
      { side: 'home', type: 'shootout_goal' },
      { side: 'away', type: 'penalty_goal' },
      { side: 'away', type: 'extra_player_goal' },
    ].map((event, index) => ({
      ...event,
      id: randomUUID(),
      matchId: match.id,
      sequence: index,
      period: 1,
    }));
    await server.database.insertInto('matchEvents').values(events).execute();

    expect((await getTeam()).upcomingMatches).toMatchObject([{ homeGoals: 1, awayGoals: 2 }]);
  });

  test('is not found for another coach', async () => {
    const response = await server.request(await createCoach(server)).get(`/teams/${team.id}`);

    expect(response.status).toBe(404);
  });

  test("names a parent's own child", async () => {
    const { parent, child } = await createFamily(server);
    await createTeamMember(server, team, child);

    const { body } = await server.request(parent).get(`/teams/${team.id}`);

    expect(body).toMatchObject({
      canManage: false,
      ownChildren: [{ id: child.id, firstName: 'Anika' }],
    });
  });
});

describe('the standings', () => {
  test('leave out finals', async () => {
    await createResult('2027-01-16', 9, 7, { stage: 'semi_final' });

    expect((await getTeam()).standings).toMatchObject({
      latestRound: null,
      rows: [{ points: 0 }, { points: 0 }],
    });
  });

  test.each([
    ['2027-02-05', 0],
    ['2027-02-06', 2],
  ])('on %s give %i points for a bye on 6 February', async (date, points) => {
    await updateCompetition({ byePoints: 2 });
    await createMatch(server, team, null, { status: 'bye' });
    server.clock.setVenueTime(date);

    expect((await getTeam()).standings.rows[0].points).toBe(points);
  });

  test('give the score of the one match that broke a tie', async () => {
    await createResult('2027-01-16', 9, 7);
    const thirdTeam = await createTeam(server, competition, { name: 'Ironbark' });
    await createMatch(server, opponent, thirdTeam, {
      status: 'final',
      homeGoals: 20,
      awayGoals: 1,
    });

    expect((await getTeam()).standings.rows[0]).toMatchObject({
      team: { id: team.id },
      tieBreak: {
        trailingTeamIds: [opponent.id],
        decidingMatch: { outcome: 'win', goalsFor: 9, goalsAgainst: 7 },
      },
    });
  });

  test('send null for the percentage of a team that has not conceded', async () => {
    await updateCompetition({ tieBreak: 'percentage' });
    await createResult('2027-01-16', 5, 0);
    const thirdTeam = await createTeam(server, competition, { name: 'Ironbark' });
    await createMatch(server, opponent, thirdTeam, { status: 'final', homeGoals: 6, awayGoals: 1 });

    expect((await getTeam()).standings.rows[0].tieBreak).toMatchObject({
      leadingValue: null,
      trailingValue: 1,
    });
  });
});
