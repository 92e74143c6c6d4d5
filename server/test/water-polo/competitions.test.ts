import { beforeEach, describe, expect, test } from 'vitest';
import { createAdmin } from '../factories/users.ts';
import { createCompetition, createSchoolMatch } from '../factories/water-polo.ts';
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
