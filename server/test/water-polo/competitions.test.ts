import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createClass, createProgram } from '../factories/catalogue.ts';
import { createAdmin, createCoach, createFamily, createParent } from '../factories/users.ts';
import {
  createCompetition,
  createSchoolMatch,
  createTeam,
  createTeamMember,
} from '../factories/water-polo.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

let request;

beforeEach(async () => {
  request = server.request(await createAdmin(server));
});

const getCompetition = async ({ id }) => (await request.get(`/admin/competitions/${id}`)).body;

describe('competitions', () => {
  async function createInput(overrides, presetName = 'School default') {
    const { body: presets } = await request.get('/admin/rule-presets');
    return {
      name: 'Schools Cup',
      startDate: '2026-10-17',
      endDate: '2027-03-27',
      ageCutoffDate: '2026-12-31',
      maxAge: 15,
      finalistCount: 4,
      isArchived: false,
      ...presets.find((preset) => preset.name === presetName).rules,
      ...overrides,
    };
  }

  test.each([
    [
      'School default',
      { periodDurationMin: 6, sheetPlayerLimit: 13, timeoutLimit: 1, hasRegularShootout: false },
    ],
    [
      'World Aquatics',
      { periodDurationMin: 8, sheetPlayerLimit: 14, timeoutLimit: 2, hasRegularShootout: true },
    ],
  ])('one made from the %s preset has its rules', async (presetName, expectedRules) => {
    const { body } = await request
      .post('/admin/competitions')
      .send(await createInput({}, presetName));

    expect(await getCompetition(body)).toMatchObject(expectedRules);
  });

  test('an end before the start is refused at its field', async () => {
    const input = await createInput({ endDate: '2026-10-01' });

    const { body } = await request.post('/admin/competitions').send(input);

    expect(body.errors).toMatchObject([{ field: 'endDate', code: 'end_before_start' }]);
  });

  test('edited points apply to existing results', async () => {
    const { competition } = await createSchoolMatch(server, {
      status: 'final',
      homeGoals: 9,
      awayGoals: 7,
    });
    const input = await createInput({ winPoints: 4 });

    await request.put(`/admin/competitions/${competition.id}`).send(input).expect(204);

    expect((await getCompetition(competition)).standings.rows[0].points).toBe(4);
  });

  test('the list pages from the latest season to the archived ones', async () => {
    await createCompetition(server, {
      name: 'Archived',
      endDate: '2028-03-01',
      archivedAt: server.clock.getNow(),
    });
    await createCompetition(server, { name: 'Earlier', endDate: '2027-03-01' });
    await createCompetition(server, { name: 'Later', endDate: '2027-04-01' });

    const { body: firstPage } = await request.get('/admin/competitions?limit=2');
    const { body: secondPage } = await request.get(
      `/admin/competitions?cursor=${firstPage.nextCursor}`,
    );

    expect([...firstPage.items, ...secondPage.items].map(({ name }) => name)).toEqual([
      'Later',
      'Earlier',
      'Archived',
    ]);
  });

  test('the list counts past matches without a result', async () => {
    await createSchoolMatch(server);
    server.clock.setVenueTime('2027-02-07');

    const { body } = await request.get('/admin/competitions');

    expect(body.items).toMatchObject([
      { missingResultCount: 1, squadNames: ['15A Girls'], teamCount: 2 },
    ]);
  });
});

describe('teams', () => {
  async function postSchoolTeam(squadOverrides) {
    const competition = await createCompetition(server);
    const squad = {
      squadName: '15A Girls',
      coachId: (await createCoach(server)).id,
      classIds: [(await createClass(server)).id],
      ...squadOverrides,
    };
    const response = await request
      .post(`/admin/competitions/${competition.id}/teams`)
      .send({ name: 'Wattle Bay', isSchoolTeam: true, ...squad });
    return { competition, squad, response };
  }

  test('a school team has its coach and training classes', async () => {
    const { competition, squad } = await postSchoolTeam();

    expect((await getCompetition(competition)).teams).toMatchObject([
      { squadName: '15A Girls', coachName: 'Sam Okafor', classIds: squad.classIds },
    ]);
  });

  test('a parent cannot be the coach', async () => {
    const { response } = await postSchoolTeam({ coachId: (await createParent(server)).id });

    expect(response.body.errors).toMatchObject([{ field: 'coachId' }]);
  });

  test('a swimming class cannot be a training class', async () => {
    const program = await createProgram(server, { discipline: 'swimming' });
    const swimmingClass = await createClass(server, { programId: program.id });

    const { response } = await postSchoolTeam({ classIds: [swimmingClass.id] });

    expect(response.body.errors).toMatchObject([{ field: 'classIds' }]);
  });

  test('the options are water polo classes', async () => {
    const competition = await createCompetition(server);
    const program = await createProgram(server, { discipline: 'swimming' });
    const { coachId } = await createClass(server);
    await createClass(server, { name: 'Dolphins', programId: program.id, coachId });

    const { body } = await request.get(`/admin/competitions/${competition.id}/team-options`);

    expect(body).toMatchObject({ classes: [{ name: '15A Girls squad' }], hasMore: false });
  });

  test('a search of the options keeps the classes that a team already trains in', async () => {
    const competition = await createCompetition(server);
    const { id, coachId } = await createClass(server, { name: 'Seniors' });
    await createClass(server, { name: 'Juniors' });
    await createClass(server, { name: 'Minis' });
    await request
      .post(`/admin/competitions/${competition.id}/teams`)
      .send({ name: 'Wattle Bay', isSchoolTeam: true, squadName: '15A', coachId, classIds: [id] });

    const { body } = await request
      .get(`/admin/competitions/${competition.id}/team-options`)
      .query({ search: 'jun' });

    expect(body.classes).toMatchObject([{ name: 'Seniors' }, { name: 'Juniors' }]);
  });

  test('a name is unique in its competition, whatever its case', async () => {
    const { competition } = await createSchoolMatch(server);

    const { body } = await request
      .post(`/admin/competitions/${competition.id}/teams`)
      .send({ name: 'KINGSFORD', isSchoolTeam: false });

    expect(body.errors).toMatchObject([{ field: 'name', code: 'team_name_taken' }]);
  });

  test('a team with members cannot become an opponent', async () => {
    const { team } = await createSchoolMatch(server);
    await createTeamMember(server, team, (await createFamily(server)).child);

    const { body } = await request
      .put(`/admin/teams/${team.id}`)
      .send({ name: team.name, isSchoolTeam: false });

    expect(body.code).toBe('team_has_members');
  });

  test('a team in the draw cannot be deleted', async () => {
    const { opponent } = await createSchoolMatch(server);

    expect((await request.delete(`/admin/teams/${opponent.id}`)).body.code).toBe(
      'team_has_matches',
    );
  });

  test('a team without matches can be deleted', async () => {
    const competition = await createCompetition(server);
    const team = await createTeam(server, competition);

    await request.delete(`/admin/teams/${team.id}`).expect(204);

    expect((await getCompetition(competition)).teams).toEqual([]);
  });
});

describe('points adjustments', () => {
  const adjustPoints = (team, points) =>
    request
      .post(`/admin/competitions/${team.competitionId}/adjustments`)
      .send({ teamId: team.id, points, reason: 'Ineligible player' });

  test('one changes the standings and shows its reason', async () => {
    const { competition, opponent } = await createSchoolMatch(server);

    await adjustPoints(opponent, -2).expect(204);

    expect((await getCompetition(competition)).standings).toMatchObject({
      rows: [{ points: 0 }, { team: { id: opponent.id }, points: -2 }],
      adjustments: [{ teamId: opponent.id, reason: 'Ineligible player' }],
    });
  });

  test('one is recorded in the audit log', async () => {
    const { opponent } = await createSchoolMatch(server);

    await adjustPoints(opponent, -2);

    expect(await server.database.selectFrom('auditEntries').selectAll().execute()).toMatchObject([
      { summary: 'Deducted 2 ladder points from Kingsford', reason: 'Ineligible player' },
    ]);
  });

  test('zero points are refused', async () => {
    const { opponent } = await createSchoolMatch(server);

    expect((await adjustPoints(opponent, 0)).body.errors).toMatchObject([
      { code: 'adjustment_is_zero' },
    ]);
  });
});

describe('venues', () => {
  const VENUE = { name: 'Ironbark pool', address: '150 Ridge Road', isArchived: false };

  test('an archived venue is listed last', async () => {
    const { body: venue } = await request.post('/admin/venues').send(VENUE);
    await request.post('/admin/venues').send({ ...VENUE, name: 'Northgate pool' });

    await request
      .put(`/admin/venues/${venue.id}`)
      .send({ ...VENUE, isArchived: true })
      .expect(204);

    expect((await request.get('/admin/venues')).body).toMatchObject([
      { name: 'Northgate pool' },
      { ...VENUE, isArchived: true },
    ]);
  });

  test('a name is unique', async () => {
    await request.post('/admin/venues').send(VENUE);

    const { body } = await request.post('/admin/venues').send(VENUE);

    expect(body.errors).toMatchObject([{ field: 'name', code: 'venue_name_taken' }]);
  });

  test('editing an unknown venue is not found', async () => {
    const response = await request.put(`/admin/venues/${randomUUID()}`).send(VENUE);

    expect(response.status).toBe(404);
  });
});
