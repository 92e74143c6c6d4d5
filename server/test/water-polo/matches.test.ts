import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAdmin, createChild, createFamily } from '../factories/users.ts';
import {
  createCompetition,
  createMatch,
  createSchoolMatch,
  createTeam,
  createTeamMember,
} from '../factories/water-polo.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const FINAL_RESULT = { status: 'final', homeGoals: 9, awayGoals: 7 };

let admin, competition, team, opponent, match, parent, child;

beforeEach(async () => {
  admin = await createAdmin(server);
  ({ competition, team, opponent, match } = await createSchoolMatch(server));
  ({ parent, child } = await createFamily(server));
  await createTeamMember(server, team, child);
});

/** Without overrides, the values of the stored match. */
function createInput(overrides) {
  return {
    round: 1,
    stage: 'regular',
    status: 'scheduled',
    homeTeamId: team.id,
    awayTeamId: opponent.id,
    venueId: null,
    date: '2027-02-06',
    startTime: '09:00',
    arrivalTime: '08:30',
    busTime: null,
    notes: '',
    ...overrides,
  };
}

const postMatch = (overrides) =>
  server
    .request(admin)
    .post(`/admin/competitions/${competition.id}/matches`)
    .send(createInput(overrides));
const putMatch = (overrides) =>
  server.request(admin).put(`/admin/matches/${match.id}`).send(createInput(overrides));
const deleteMatch = ({ id }) => server.request(admin).delete(`/admin/matches/${id}`);
const listNotifications = () =>
  server.database.selectFrom('notifications').selectAll().orderBy('sequence').execute();
const finishMatch = () => server.database.updateTable('matches').set(FINAL_RESULT).execute();

async function listMatches() {
  return (await server.request(admin).get(`/admin/competitions/${competition.id}`)).body.matches;
}

describe('creating a match', () => {
  test('stores its times in the venue time zone', async () => {
    await postMatch({ round: 2, date: '2027-02-13', busTime: '07:45' }).expect(200);

    expect((await listMatches())[1]).toMatchObject({
      startsAt: '2027-02-13T09:00:00+11:00',
      busDepartsAt: '2027-02-13T07:45:00+11:00',
    });
  });

  test('drops the opponent and times of a bye', async () => {
    await postMatch({ round: 2, status: 'bye' }).expect(200);

    expect((await listMatches())[1]).toMatchObject({
      status: 'bye',
      awayTeam: null,
      arrivesAt: null,
    });
  });

  test.each([
    ['awayTeamId', null, 'required'],
    ['awayTeamId', randomUUID(), 'invalid'],
    ['venueId', randomUUID(), 'invalid'],
    ['startTime', null, 'required'],
    ['status', 'final', 'invalid'],
    ['date', '2027-06-03', 'match_outside_season'],
    ['arrivalTime', '09:30', 'time_after_match_start'],
    ['busTime', '08:45', 'bus_after_arrival'],
  ])('refuses %s = %s at its field', async (field, value, code) => {
    const { body } = await postMatch({ [field]: value });

    expect(body.errors).toMatchObject([{ field, code }]);
  });

  test('refuses a team playing itself', async () => {
    const { body } = await postMatch({ awayTeamId: team.id });

    expect(body.errors).toMatchObject([{ code: 'match_teams_identical' }]);
  });

  test('refuses a team of another competition', async () => {
    const otherTeam = await createTeam(server, await createCompetition(server));

    const { body } = await postMatch({ awayTeamId: otherTeam.id });

    expect(body.errors).toMatchObject([{ field: 'awayTeamId', code: 'invalid' }]);
  });
});

describe('editing a match', () => {
  test('notifies the old and new start', async () => {
    await putMatch({ startTime: '10:00' }).expect(204);

    expect(await listNotifications()).toMatchObject([
      {
        userId: parent.id,
        category: 'events',
        subjectId: match.id,
        title: 'Changed: 15A Girls v Kingsford',
        body: 'Start: Sat 6 Feb, 10:00 am (was Sat 6 Feb, 9:00 am).',
      },
    ]);
  });

  test('notifies a change of cap colour', async () => {
    await putMatch({ homeTeamId: opponent.id, awayTeamId: team.id }).expect(204);

    expect(await listNotifications()).toMatchObject([{ body: 'Caps: blue (was white).' }]);
  });

  test.each([
    ['postponed', 'Postponed: 15A Girls v Kingsford'],
    ['cancelled', 'Cancelled: 15A Girls v Kingsford'],
    ['bye', 'Cancelled: 15A Girls v Kingsford'],
  ])('to %s notifies "%s"', async (status, title) => {
    await putMatch({ status }).expect(204);

    expect(await listNotifications()).toMatchObject([{ title }]);
  });

  test('notifies the new date of a match that was postponed', async () => {
    await putMatch({ status: 'postponed' });
    server.clock.setVenueTime('2027-02-10');

    await putMatch({ date: '2027-02-20' }).expect(204);

    expect((await listNotifications())[1]).toMatchObject({
      title: 'Rescheduled: 15A Girls v Kingsford',
      body: expect.stringContaining('Sat 20 Feb, 9:00 am (was Sat 6 Feb, 9:00 am)'),
    });
  });

  test('notifies a parent of two members once', async () => {
    await createTeamMember(server, team, await createChild(server, parent));

    await putMatch({ startTime: '10:00' });

    expect(await listNotifications()).toHaveLength(1);
  });

  test('does not notify the parent of a former member', async () => {
    await server.database
      .updateTable('teamMembers')
      .set({ endedAt: server.clock.getNow() })
      .execute();

    await putMatch({ startTime: '10:00' }).expect(204);

    expect(await listNotifications()).toEqual([]);
  });

  test('without a change notifies nobody', async () => {
    await putMatch({}).expect(204);

    expect(await listNotifications()).toEqual([]);
  });

  test('after its date notifies nobody', async () => {
    server.clock.setVenueTime('2027-02-10');

    await putMatch({ startTime: '10:00' }).expect(204);

    expect(await listNotifications()).toEqual([]);
  });

  test('keeps the result of a played match', async () => {
    await finishMatch();

    await putMatch({ status: 'final', round: 3 }).expect(204);

    expect(await listMatches()).toMatchObject([{ ...FINAL_RESULT, round: 3 }]);
  });

  test('cannot swap the sides of a played match', async () => {
    await finishMatch();

    const { body } = await putMatch({
      status: 'final',
      homeTeamId: opponent.id,
      awayTeamId: team.id,
    });

    expect(body.code).toBe('match_already_played');
  });

  test('cannot replace a school team whose families have replied', async () => {
    const otherTeam = await createTeam(server, competition, { name: 'Ironbark' });
    const reply = {
      matchId: match.id,
      childId: child.id,
      isAvailable: true,
      repliedAt: server.clock.getNow(),
    };
    await server.database.insertInto('matchAvailabilities').values(reply).execute();

    const { body } = await putMatch({ homeTeamId: otherTeam.id });

    expect(body.code).toBe('match_has_replies');
  });
});

describe('deleting a match', () => {
  test('notifies a cancellation that opens the team', async () => {
    await deleteMatch(match).expect(204);

    expect(await listNotifications()).toMatchObject([
      { title: 'Cancelled: 15A Girls v Kingsford', subjectType: 'team' },
    ]);
  });

  test('keeps its earlier notifications, which no longer open it', async () => {
    await putMatch({ startTime: '10:00' }).expect(204);

    await deleteMatch(match).expect(204);

    expect(await listNotifications()).toMatchObject([
      { subjectType: null },
      { subjectType: 'team' },
    ]);
  });

  test('is refused once a school team has played it', async () => {
    await finishMatch();

    expect((await deleteMatch(match)).body.code).toBe('match_already_played');
  });

  test('removes a result between other schools', async () => {
    const otherTeam = await createTeam(server, competition, { name: 'Ironbark' });
    const otherMatch = await createMatch(server, opponent, otherTeam, FINAL_RESULT);

    await deleteMatch(otherMatch).expect(204);

    expect(await listMatches()).toMatchObject([{ id: match.id }]);
  });
});
