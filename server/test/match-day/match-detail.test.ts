import { describe, expect, test } from 'vitest';
import { createPlayer, createPublishedSheet } from '../factories/match-day.ts';
import { createAdmin, createCoach } from '../factories/users.ts';
import {
  createMatch,
  createSchoolMatch,
  createTeam,
  createTeamMember,
} from '../factories/water-polo.ts';
import { useTestServer } from '../support/test-server.ts';
import {
  buildEntry,
  getMatch,
  getNextMatches,
  getSheetPath,
  listNotifications,
  putAvailability,
  putSheet,
} from './requests.ts';

const server = useTestServer();

test('a parent sees their goalkeeper in a red cap', async () => {
  const { team, match } = await createSchoolMatch(server);
  const { parent, child } = await createPlayer(server, team);
  await createPublishedSheet(server, match, team, [child]);

  expect((await getMatch(server, parent, match)).children).toMatchObject([
    { childId: child.id, capColour: 'red', selection: { capNumber: 1, isGoalkeeper: true } },
  ]);
});

test("no response or notification to a parent holds another child's name or ID", async () => {
  const schoolMatch = await createSchoolMatch(server);
  const { team, match } = schoolMatch;
  const player = await createPlayer(server, team);
  const teammate = await createPlayer(server, team, { firstName: 'Billie', lastName: 'Tran' });
  await putAvailability(server, match, teammate, { isAvailable: true }).expect(200);
  const entries = [buildEntry(player.child, 7), buildEntry(teammate.child, 8)];
  await putSheet(server, schoolMatch, entries).expect(204);

  const output = JSON.stringify([
    await getMatch(server, player.parent, match),
    await getNextMatches(server, player.parent),
    (await putAvailability(server, match, player, { isAvailable: true }).expect(200)).body,
    await listNotifications(server, player.parent),
  ]);

  expect(output).toContain(player.child.id);
  expect(output).not.toMatch(new RegExp(`Billie|Tran|${teammate.child.id}|${teammate.parent.id}`));
});

test('a parent has no staff action', async () => {
  const { team, match } = await createSchoolMatch(server);
  const { parent } = await createPlayer(server, team);

  expect(Object.values((await getMatch(server, parent, match)).actions)).not.toContain(true);
});

test('the coach gets a medical flag and not the note', async () => {
  const { coach, team, match } = await createSchoolMatch(server);
  await createPlayer(server, team, { medicalNotes: 'Asthma' });

  const detail = await getMatch(server, coach, match);

  expect(detail.squads[0].players[0].hasMedicalNotes).toBe(true);
  expect(JSON.stringify(detail)).not.toContain('Asthma');
});

test('a bye has no opponent and nothing to reply to', async () => {
  const { team } = await createSchoolMatch(server);
  const { parent } = await createPlayer(server, team);
  const bye = await createMatch(server, team, null, { status: 'bye' });

  expect(await getMatch(server, parent, bye)).toMatchObject({ awayTeam: null, children: [] });
});

test('an administrator can enter the result of a match between other schools', async () => {
  const { competition, opponent } = await createSchoolMatch(server);
  const ironbark = await createTeam(server, competition, { name: 'Ironbark' });
  const match = await createMatch(server, opponent, ironbark);

  expect(await getMatch(server, await createAdmin(server), match)).toMatchObject({
    ownSide: null,
    actions: { canEnterResult: true, canScore: false },
  });
});

test('the statement count does not depend on the number of players', async () => {
  const { coach, team, match } = await createSchoolMatch(server);
  const countStatements = async () => {
    return server.countStatements(() => getMatch(server, coach, match));
  };
  await createPlayer(server, team);
  const singlePlayerCount = await countStatements();
  for (let index = 0; index < 3; index += 1) await createPlayer(server, team);

  expect(await countStatements()).toBe(singlePlayerCount);
});

describe('two school teams in one match', () => {
  async function arrangeSides() {
    const { coach, team, competition } = await createSchoolMatch(server, { status: 'cancelled' });
    const awayCoach = await createCoach(server);
    const awayTeam = await createTeam(server, competition, {
      name: 'Wattle Bay B',
      squadName: '15B Girls',
      coachId: awayCoach.id,
    });
    const match = await createMatch(server, team, awayTeam);
    return { home: { coach, team, match }, away: { coach: awayCoach, team: awayTeam, match } };
  }

  test('each coach gets only their own squad', async () => {
    const { home, away } = await arrangeSides();
    await createPlayer(server, home.team, { firstName: 'Billie' });

    const detail = await getMatch(server, away.coach, away.match);

    expect(detail).toMatchObject({ ownSide: 'away', squads: [{ teamId: away.team.id }] });
    expect(JSON.stringify(detail)).not.toContain('Billie');
  });

  test('an administrator gets both squads', async () => {
    const { home } = await arrangeSides();

    expect((await getMatch(server, await createAdmin(server), home.match)).squads).toHaveLength(2);
  });

  test("a coach cannot read or write the other coach's sheet", async () => {
    const { home, away } = await arrangeSides();

    const readResponse = await server.request(away.coach).get(getSheetPath(home));
    const writeResponse = await putSheet(server, { ...home, coach: away.coach }, [], false);

    expect([readResponse.status, writeResponse.status]).toEqual([404, 404]);
  });

  test('a child in both teams cannot be on both sheets', async () => {
    const { home, away } = await arrangeSides();
    const { child } = await createPlayer(server, home.team);
    await createTeamMember(server, away.team, child);
    await createPublishedSheet(server, home.match, home.team, [child]);

    const response = await putSheet(server, away, [buildEntry(child, 4)]);

    expect(response.body.code).toBe('player_on_opposing_sheet');
  });

  test('a child in both teams appears once, with the team that selected the child', async () => {
    const { home, away } = await arrangeSides();
    const { parent, child } = await createPlayer(server, home.team);
    await createTeamMember(server, away.team, child);
    await putSheet(server, away, [buildEntry(child, 4)]).expect(204);
    const expected = [{ squadName: '15B Girls', capColour: 'blue' }];

    expect((await getMatch(server, parent, home.match)).children).toMatchObject(expected);
    expect(await getNextMatches(server, parent)).toMatchObject(expected);
  });
});

test("a coach whose child plays in another coach's team sees it as a parent", async () => {
  const { team, match } = await createSchoolMatch(server);
  const coach = await createCoach(server);
  await createPlayer(server, team, { parentId: coach.id });
  await createPlayer(server, team, { firstName: 'Billie' });

  const detail = await getMatch(server, coach, match);

  expect(detail).toMatchObject({ children: [{ firstName: 'Anika' }], squads: [] });
});
