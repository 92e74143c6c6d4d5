import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createPublishedSheet } from '../factories/match-day.ts';
import { createCoach, createChild, createFamily } from '../factories/users.ts';
import { createMatch, createSchoolMatch, createTeamMember } from '../factories/water-polo.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const RESULT = { status: 'final', homeGoals: 9, awayGoals: 7 };

let coach, team, opponent, match, goalkeeper, parent, anika;

// The school's team is the home side. Billie wears cap 1 in goal, and Anika cap 2.
beforeEach(async () => {
  ({ coach, team, opponent, match } = await createSchoolMatch(server, RESULT));
  ({ child: goalkeeper } = await createFamily(server, { firstName: 'Billie', lastName: 'Tran' }));
  ({ parent, child: anika } = await createFamily(server));
  await createTeamMember(server, team, goalkeeper);
  await createTeamMember(server, team, anika);
  await createPublishedSheet(server, match, team, [goalkeeper, anika]);
});

async function logEvents({ id: matchId }, events) {
  const rows = events.map(([side, capNumber, type, overrides], index) => ({
    id: randomUUID(),
    matchId,
    sequence: index + 1,
    period: 1,
    side,
    capNumber,
    type,
    ...overrides,
  }));
  await server.database.insertInto('matchEvents').values(rows).execute();
}

async function getStatistics(user = coach) {
  return (await server.request(user).get(`/teams/${team.id}/statistics`).expect(200)).body;
}

async function getPlayer(child) {
  return (await getStatistics()).players.find((player) => player.childId === child.id);
}

describe('a player', () => {
  test('is credited with each type of event', async () => {
    const types = [
      'goal',
      'extra_player_goal',
      'penalty_goal',
      'assist',
      'steal',
      'steal',
      'exclusion',
    ];
    await logEvents(
      match,
      types.map((type) => ['home', 2, type]),
    );

    expect(await getPlayer(anika)).toMatchObject({
      matchCount: 1,
      goalCount: 3,
      assistCount: 1,
      stealCount: 2,
      exclusionCount: 1,
      savePercentage: null,
    });
  });

  test.each([
    ['a shoot-out goal', ['home', 2, 'shootout_goal']],
    ['a deleted goal', ['home', 2, 'goal', { isDeleted: true }]],
    ["a goal of the opponent's cap of the same number", ['away', 2, 'goal']],
  ])('is not credited with %s', async (_, event) => {
    await logEvents(match, [event]);

    expect((await getPlayer(anika)).goalCount).toBe(0);
  });

  test('keeps one total across sides and cap numbers', async () => {
    const awayMatch = await createMatch(server, opponent, team, RESULT);
    await createPublishedSheet(server, awayMatch, team, [anika, goalkeeper]);
    await logEvents(match, [['home', 2, 'goal']]);
    await logEvents(awayMatch, [
      ['away', 1, 'goal'],
      ['away', 2, 'goal'],
    ]);

    expect(await getPlayer(anika)).toMatchObject({ matchCount: 2, goalCount: 2 });
  });

  test('gains nothing from a match until it is finalised', async () => {
    const liveMatch = await createMatch(server, team, opponent, { status: 'live' });
    await createPublishedSheet(server, liveMatch, team, [goalkeeper, anika]);
    await logEvents(liveMatch, [['home', 2, 'goal']]);

    expect(await getPlayer(anika)).toMatchObject({ matchCount: 1, goalCount: 0 });
  });
});

describe('save percentage', () => {
  test('is saves out of saves and conceded goals', async () => {
    await logEvents(match, [
      ['home', 1, 'save'],
      ['away', 5, 'goal'],
      ['home', 1, 'save'],
      ['away', 5, 'shootout_goal'],
    ]);

    expect(await getPlayer(goalkeeper)).toMatchObject({ saveCount: 2, savePercentage: 67 });
  });

  test('charges a goal to the goalkeeper who made saves in its period', async () => {
    await server.database.updateTable('teamSheetPlayers').set({ isGoalkeeper: true }).execute();
    await logEvents(match, [
      ['home', 1, 'save'],
      ['away', 5, 'goal', { period: 2 }],
      ['away', 5, 'goal', { period: 2 }],
      ['away', 5, 'goal', { period: 2 }],
      ['home', 2, 'save', { period: 2 }],
    ]);

    expect((await getStatistics()).players).toMatchObject([
      { firstName: 'Anika', savePercentage: 25 },
      { firstName: 'Billie', savePercentage: 100 },
    ]);
  });
});

describe('the team', () => {
  test("has extra-player conversion from the other side's exclusions", async () => {
    await logEvents(match, [
      ['away', 4, 'exclusion'],
      ['home', 2, 'extra_player_goal'],
      ['away', 5, 'exclusion'],
      ['away', 6, 'penalty_foul'],
      ['home', 2, 'exclusion'],
    ]);

    expect((await getStatistics()).totals).toMatchObject({
      extraPlayerAttack: { goalCount: 1, opportunityCount: 2, percentage: 50 },
      extraPlayerDefence: { goalCount: 0, opportunityCount: 1, percentage: 0 },
    });
  });

  test('keeps the goals of a deleted child', async () => {
    await logEvents(match, [['home', 2, 'goal']]);

    await server.database.deleteFrom('children').where('id', '=', anika.id).execute();

    expect(await getStatistics()).toMatchObject({
      totals: { goalCount: 1 },
      players: [{ firstName: 'Billie' }],
    });
  });
});

describe('a parent', () => {
  beforeEach(() =>
    logEvents(match, [
      ['home', 2, 'goal'],
      ['home', 1, 'save'],
    ]),
  );

  test("gets their own child's season and no totals", async () => {
    expect(await getStatistics(parent)).toMatchObject({
      players: [{ childId: anika.id, goalCount: 1 }],
      totals: null,
    });
  });

  test("never gets another child's name or ID", async () => {
    const paths = [
      `/teams/${team.id}`,
      `/teams/${team.id}/statistics`,
      `/matches/${match.id}`,
      `/matches/${match.id}/scoring`,
    ];

    for (const path of paths) {
      const { text } = await server.request(parent).get(path).expect(200);

      expect(text, path).not.toMatch(new RegExp(`Billie|Tran|${goalkeeper.id}`));
    }
  });

  test("who coaches another team gets only their own child's season", async () => {
    const otherCoach = await createCoach(server);
    const child = await createChild(server, otherCoach);
    await createTeamMember(server, team, child);

    expect(await getStatistics(otherCoach)).toMatchObject({
      players: [{ childId: child.id, matchCount: 0 }],
      totals: null,
    });
  });
});
