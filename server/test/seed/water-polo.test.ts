import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { seedDatabase } from '../../dev/seed/seed-database.ts';
import { loadContext, runInTransaction } from '../../src/context.ts';
import { createToken } from '../../src/modules/auth/tokens.ts';
import { TestServer } from '../support/test-server.ts';

const server = new TestServer();

beforeAll(async () => {
  await server.start();
  await server.reset();
  await runInTransaction(await loadContext(server.dependencies), seedDatabase);
}, 120_000);
afterAll(() => server.stop());

async function getAs(email, path) {
  const { database, clock } = server;
  const user = await database
    .selectFrom('userProfiles')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  const token = await createToken({ database, now: clock.getNow() }, user.id);
  return (await server.request({ token }).get(path).expect(200)).body;
}

async function getSquad(squadName) {
  const { items } = await getAs('jo@example.com', '/teams');
  return getAs('jo@example.com', `/teams/${items.find((team) => team.squadName === squadName).id}`);
}

test('every played school match has an event log that adds up to its result', async () => {
  const { rows } = await sql`
    select array[home_goals, away_goals] as result, array[
      count(*) filter (where side = 'home'), count(*) filter (where side = 'away')
    ]::int[] as logged_score
    from matches
    join team_sheets on team_sheets.match_id = matches.id
    left join match_events on match_events.match_id = matches.id
      and type in ('goal', 'extra_player_goal', 'penalty_goal')
    where status = 'final' group by matches.id
  `.execute(server.database);

  expect(rows).toHaveLength(13);
  expect(rows.map((row) => row.loggedScore)).toEqual(rows.map((row) => row.result));
});

test('15A Girls are second on a head-to-head tie-break', async () => {
  const { standings } = await getSquad('15A Girls');

  expect(standings.rows[1]).toMatchObject({
    team: { name: 'Wattle Bay' },
    points: 10,
    tieBreak: { decidingMatch: { goalsFor: 9, goalsAgainst: 7 } },
  });
});

test('15A Girls are playing now and again on Saturday', async () => {
  const { upcomingMatches } = await getSquad('15A Girls');

  expect(upcomingMatches.slice(0, 2)).toMatchObject([
    { status: 'live', homeGoals: 5, awayGoals: 7 },
    { status: 'scheduled', startsAt: '2027-01-30T09:00:00+11:00' },
  ]);
});

test('13A Boys have had a bye and a forfeit', async () => {
  const { pastMatches } = await getSquad('13A Boys');

  expect(pastMatches.map((match) => match.status)).toEqual(
    expect.arrayContaining(['bye', 'forfeit']),
  );
});

test("Priya sees Anika's season", async () => {
  const team = await getSquad('15A Girls');

  const { players } = await getAs('priya@example.com', `/teams/${team.id}/statistics`);

  expect(players).toMatchObject([{ firstName: 'Anika', matchCount: 5 }]);
  expect(players[0].goalCount).toBeGreaterThan(0);
});
