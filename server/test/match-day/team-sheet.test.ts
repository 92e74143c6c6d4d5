import { describe, expect, test } from 'vitest';
import { createPlayer, createPublishedSheet, createStandDown } from '../factories/match-day.ts';
import { createFamily } from '../factories/users.ts';
import { createMatch, createSchoolMatch, createTeamMember } from '../factories/water-polo.ts';
import { useTestServer } from '../support/test-server.ts';
import {
  buildEntry,
  getMatch,
  getSheetPath,
  listNotifications,
  putAvailability,
  putSheet,
} from './requests.ts';

const server = useTestServer();

async function arrangeSquad(matchOverrides = {}) {
  const schoolMatch = await createSchoolMatch(server, matchOverrides);
  const anika = await createPlayer(server, schoolMatch.team);
  const billie = await createPlayer(server, schoolMatch.team, { firstName: 'Billie' });
  return { ...schoolMatch, anika, billie };
}

async function getSheet(squad) {
  return (await server.request(squad.coach).get(getSheetPath(squad)).expect(200)).body;
}

async function listWarnings(squad, entries) {
  const path = `${getSheetPath(squad)}/check`;
  return (await server.request(squad.coach).post(path).send({ entries }).expect(200)).body.warnings;
}

async function createPlayedMatch({ team, opponent }, date, children) {
  const result = { status: 'final', homeGoals: 7, awayGoals: 5, startsAt: new Date(date) };
  await createPublishedSheet(
    server,
    await createMatch(server, team, opponent, result),
    team,
    children,
  );
}

describe('a new sheet', () => {
  test('is prefilled from the previous match', async () => {
    const squad = await arrangeSquad();
    await createPlayedMatch(squad, '2026-12-05', [squad.anika.child, squad.billie.child]);
    await createPlayedMatch(squad, '2026-12-12', [squad.billie.child]);

    expect(await getSheet(squad)).toMatchObject({
      status: 'none',
      entries: [buildEntry(squad.billie.child, 1, { isGoalkeeper: true })],
    });
  });

  test('is not prefilled with a stood-down child', async () => {
    const squad = await arrangeSquad();
    await createPlayedMatch(squad, '2026-12-12', [squad.anika.child, squad.billie.child]);
    await createStandDown(server, squad.anika.child, '2027-02-20');

    expect((await getSheet(squad)).entries).toEqual([buildEntry(squad.billie.child, 2)]);
  });

  test('counts the matches that each child has played', async () => {
    const squad = await arrangeSquad();
    await createPlayedMatch(squad, '2026-12-05', [squad.anika.child, squad.billie.child]);
    await createPlayedMatch(squad, '2026-12-12', [squad.billie.child]);

    const { players } = await getSheet(squad);

    expect(players.map((player) => player.playedMatchCount)).toEqual([1, 2]);
  });
});

describe('refusals', () => {
  test('a child over the maximum age on the cut-off date', async () => {
    const squad = await arrangeSquad();
    const { child } = await createPlayer(server, squad.team, {
      firstName: 'Zoe',
      dob: '2010-12-31',
    });

    const response = await putSheet(server, squad, [buildEntry(child, 2)]);

    expect(response.body).toMatchObject({ code: 'player_over_age', values: { childName: 'Zoe' } });
  });

  test.each(['2011-01-01', '2016-05-05'])('none for a child born on %s', async (dob) => {
    const squad = await arrangeSquad();
    const { child } = await createPlayer(server, squad.team, { dob });

    expect((await putSheet(server, squad, [buildEntry(child, 20)])).status).toBe(204);
  });

  test('a child whose stand-down ends on the match date', async () => {
    const squad = await arrangeSquad();
    await createStandDown(server, squad.anika.child, '2027-02-06');

    const response = await putSheet(server, squad, [buildEntry(squad.anika.child, 2)]);

    expect(response.body.code).toBe('player_stood_down');
  });

  test('none for a child stood down during a live match who is already on its sheet', async () => {
    const squad = await arrangeSquad({ status: 'live' });
    await createPublishedSheet(server, squad.match, squad.team, [squad.anika.child]);
    await createStandDown(server, squad.anika.child, '2027-02-20');
    const entries = [buildEntry(squad.anika.child, 1), buildEntry(squad.billie.child, 2)];

    expect((await putSheet(server, squad, entries)).status).toBe(204);
  });

  test('a child outside the team, without naming the child', async () => {
    const squad = await arrangeSquad();
    const { child } = await createFamily(server);

    const { body } = await putSheet(server, squad, [buildEntry(child, 2)]);

    expect([body.code, body.values]).toEqual(['player_not_in_team', {}]);
  });

  test.each([
    ['team_sheet_duplicate_cap', (a, b) => [buildEntry(a, 2), buildEntry(b, 2)]],
    ['team_sheet_duplicate_player', (a) => [buildEntry(a, 2), buildEntry(a, 3)]],
    [
      'team_sheet_multiple_captains',
      (a, b) => [buildEntry(a, 2, { isCaptain: true }), buildEntry(b, 3, { isCaptain: true })],
    ],
    ['too_big', (a) => [buildEntry(a, 21)]],
  ])('%s', async (code, buildEntries) => {
    const squad = await arrangeSquad();

    const response = await putSheet(
      server,
      squad,
      buildEntries(squad.anika.child, squad.billie.child),
    );

    expect(response.body.errors).toMatchObject([{ code }]);
  });

  test("more players than the competition's limit", async () => {
    const squad = await arrangeSquad();
    await server.database.updateTable('competitions').set({ sheetPlayerLimit: 1 }).execute();
    const entries = [buildEntry(squad.anika.child, 1), buildEntry(squad.billie.child, 2)];

    expect((await putSheet(server, squad, entries)).body.code).toBe('team_sheet_too_many_players');
  });

  test('publishing an empty sheet', async () => {
    expect((await putSheet(server, await arrangeSquad(), [])).body.code).toBe('team_sheet_empty');
  });

  test('turning a published sheet back into a draft', async () => {
    const squad = await arrangeSquad();
    await createPublishedSheet(server, squad.match, squad.team, [squad.anika.child]);

    const response = await putSheet(server, squad, [], false);

    expect(response.body.code).toBe('team_sheet_already_published');
  });

  test('changing the sheet of a finalised match', async () => {
    const squad = await arrangeSquad({ status: 'final', homeGoals: 7, awayGoals: 5 });

    const response = await putSheet(server, squad, [buildEntry(squad.anika.child, 2)]);

    expect(response.body.code).toBe('team_sheet_locked');
  });
});

describe('warnings', () => {
  test('fewer than seven players and no goalkeeper', async () => {
    const squad = await arrangeSquad();

    const warnings = await listWarnings(squad, [buildEntry(squad.anika.child, 2)]);

    expect(warnings.map((warning) => warning.code)).toEqual(['too_few_players', 'no_goalkeeper']);
  });

  test('none for seven players with a goalkeeper', async () => {
    const squad = await createSchoolMatch(server);
    const entries = [];
    for (let capNumber = 1; capNumber <= 7; capNumber += 1) {
      const { child } = await createPlayer(server, squad.team);
      entries.push(buildEntry(child, capNumber, { isGoalkeeper: capNumber === 1 }));
    }

    expect(await listWarnings(squad, entries)).toEqual([]);
  });

  test('an unavailable child', async () => {
    const squad = await arrangeSquad();
    await putAvailability(server, squad.match, squad.anika, { isAvailable: false }).expect(200);

    const warnings = await listWarnings(squad, [buildEntry(squad.anika.child, 2)]);

    expect(warnings).toContainEqual({ code: 'unavailable', childId: squad.anika.child.id });
  });

  test.each([
    ['09:59', true],
    ['10:00', false],
  ])("another team's match at %s overlaps: %s", async (time, isOverlapping) => {
    const squad = await arrangeSquad();
    const startsAt = new Date(`2027-02-06T${time}:00+11:00`);
    const { team } = await createSchoolMatch(server, { startsAt, arrivesAt: null });
    await createTeamMember(server, team, squad.anika.child);

    const warnings = await listWarnings(squad, [buildEntry(squad.anika.child, 2)]);

    expect(warnings.some((warning) => warning.code === 'overlapping_match')).toBe(isOverlapping);
  });
});

describe('publishing', () => {
  const listTitles = async ({ parent }) =>
    (await listNotifications(server, parent)).map((notification) => notification.title);

  test('a draft is hidden from the parent', async () => {
    const squad = await arrangeSquad();

    await putSheet(server, squad, [buildEntry(squad.anika.child, 7)], false).expect(204);

    const { children } = await getMatch(server, squad.anika.parent, squad.match);
    expect(children).toMatchObject([{ isSheetPublished: false, selection: null }]);
    expect(await listTitles(squad.anika)).toEqual([]);
  });

  test('publishing a draft tells the parent the cap', async () => {
    const squad = await arrangeSquad();
    await putSheet(server, squad, [buildEntry(squad.anika.child, 7)], false).expect(204);

    await putSheet(server, squad, [buildEntry(squad.anika.child, 7)]).expect(204);

    expect(await listNotifications(server, squad.anika.parent)).toMatchObject([
      {
        title: 'Anika is selected',
        body: '15A Girls v Kingsford, Sat 6 Feb, 9:00 am. Wearing white cap 7.',
      },
    ]);
  });

  test('an available child who is left out is told once', async () => {
    const squad = await arrangeSquad();
    await putAvailability(server, squad.match, squad.billie, { isAvailable: true }).expect(200);

    await putSheet(server, squad, [buildEntry(squad.anika.child, 7)]).expect(204);
    await putSheet(server, squad, [buildEntry(squad.anika.child, 8)]).expect(204);

    expect(await listTitles(squad.billie)).toEqual(["Billie isn't selected this time"]);
  });

  test('publishing again notifies only the parent whose selection changed', async () => {
    const squad = await arrangeSquad();
    const { anika, billie } = squad;
    await createPublishedSheet(server, squad.match, squad.team, [anika.child, billie.child]);
    const entries = [
      buildEntry(anika.child, 1, { isGoalkeeper: true }),
      buildEntry(billie.child, 9),
    ];

    await putSheet(server, squad, entries).expect(204);

    expect(await listTitles(anika)).toEqual([]);
    expect(await listNotifications(server, billie.parent)).toMatchObject([
      { body: expect.stringContaining('Wearing white cap 9. It was cap 2.') },
    ]);
  });

  test('a dropped child is told', async () => {
    const squad = await arrangeSquad();
    await createPublishedSheet(server, squad.match, squad.team, [squad.anika.child]);

    await putSheet(server, squad, [buildEntry(squad.billie.child, 2)]).expect(204);

    expect(await listTitles(squad.anika)).toEqual(['Anika is no longer on the team sheet']);
  });

  test('two concurrent publications notify once', async () => {
    const squad = await arrangeSquad();
    const publish = () => putSheet(server, squad, [buildEntry(squad.anika.child, 7)]).expect(204);

    await Promise.all([publish(), publish()]);

    expect(await listTitles(squad.anika)).toEqual(['Anika is selected']);
  });
});
