import { beforeEach, expect, test } from 'vitest';
import { createAdmin, createFamily } from '../factories/users.ts';
import { createSchoolMatch, createTeamMember } from '../factories/water-polo.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

const STORED_ROW = '1,6/2/27,9am,Wattle Bay,Kingsford,';
const NEW_ROWS = ['2,13/2/27,9am,Ironbark,Wattle Bay,Ironbark pool', '2,13/2/27,,Kingsford,BYE,'];

let admin, competition, team, match;

beforeEach(async () => {
  admin = await createAdmin(server);
  ({ competition, team, match } = await createSchoolMatch(server));
});

function uploadDraw(path, rows, header = 'Round,Date,Time,Home,Away,Venue') {
  const file = Buffer.from([header, ...rows].join('\n'));
  return server
    .request(admin)
    .post(`/admin/competitions/${competition.id}/${path}`)
    .attach('file', file, 'draw.csv');
}

const previewDraw = (rows) => uploadDraw('draw/preview', rows);
const importDraw = (rows) => uploadDraw('draw', rows);

async function getCompetition() {
  return (await server.request(admin).get(`/admin/competitions/${competition.id}`)).body;
}

function updateStoredMatch(columns) {
  return server.database.updateTable('matches').set(columns).where('id', '=', match.id).execute();
}

test('the preview names the new matches, teams and venues', async () => {
  const { body } = await previewDraw([STORED_ROW, ...NEW_ROWS]).expect(200);

  expect(body).toMatchObject({
    matches: [
      { action: 'unchanged' },
      { action: 'create', isSchoolMatch: true },
      { action: 'create', awayTeamName: null },
    ],
    newTeamNames: ['Ironbark'],
    newVenueNames: ['Ironbark pool'],
  });
});

test('the preview writes nothing', async () => {
  const competitionBefore = await getCompetition();

  await previewDraw(NEW_ROWS).expect(200);

  expect(await getCompetition()).toEqual(competitionBefore);
});

test('an import creates the matches, with arrival 30 minutes before a school match', async () => {
  await importDraw(NEW_ROWS).expect(200, { createdCount: 2, updatedCount: 0 });

  expect((await getCompetition()).matches.slice(1)).toMatchObject([
    {
      homeTeam: { name: 'Ironbark' },
      awayTeam: { id: team.id },
      venue: { name: 'Ironbark pool' },
      startsAt: '2027-02-13T09:00:00+11:00',
      arrivesAt: '2027-02-13T08:30:00+11:00',
    },
    { status: 'bye', homeTeam: { name: 'Kingsford' } },
  ]);
});

test('importing the same file again changes nothing', async () => {
  await importDraw(NEW_ROWS).expect(200);

  const { body } = await importDraw(NEW_ROWS);

  expect(body).toEqual({ createdCount: 0, updatedCount: 0 });
});

test('two concurrent imports create each match once', async () => {
  await Promise.all([importDraw(NEW_ROWS).expect(200), importDraw(NEW_ROWS).expect(200)]);

  expect((await getCompetition()).matches).toHaveLength(3);
});

test('a name matches whatever its case and punctuation', async () => {
  const { body } = await previewDraw(['1,6/2/27,9am,WATTLE-BAY,kingsford.,']);

  expect(body).toMatchObject({ newTeamNames: [], matches: [{ action: 'unchanged' }] });
});

test('a changed time moves the match and its arrival, and notifies the families', async () => {
  const { parent, child } = await createFamily(server);
  await createTeamMember(server, team, child);

  await importDraw([STORED_ROW.replace('9am', '10.30am')]).expect(200, {
    createdCount: 0,
    updatedCount: 1,
  });

  expect(await server.database.selectFrom('notifications').selectAll().execute()).toMatchObject([
    {
      userId: parent.id,
      subjectId: match.id,
      body: 'Start: Sat 6 Feb, 10:30 am (was Sat 6 Feb, 9:00 am). Arrive: 10:00 am (was 8:30 am).',
    },
  ]);
});

test('swapped home and away teams update the match', async () => {
  await importDraw(['1,6/2/27,9am,Kingsford,Wattle Bay,']).expect(200);

  expect((await getCompetition()).matches).toMatchObject([
    { id: match.id, awayTeam: { id: team.id } },
  ]);
});

test.each([
  ['6/2/27', 'postponed'],
  ['20/2/27', 'scheduled'],
])('a postponed match listed on %s is %s', async (date, status) => {
  await updateStoredMatch({ status: 'postponed' });

  await importDraw([STORED_ROW.replace('6/2/27', date)]).expect(200);

  expect((await getCompetition()).matches).toMatchObject([{ status }]);
});

test('a played match is never changed', async () => {
  await updateStoredMatch({ status: 'final', homeGoals: 9, awayGoals: 7 });

  const { body } = await importDraw(['1,7/2/27,11am,Kingsford,Wattle Bay,']);

  expect(body).toEqual({ createdCount: 0, updatedCount: 0 });
});

test('the preview lists a stored match that its round no longer has', async () => {
  const { body } = await previewDraw(['1,6/2/27,9am,Wattle Bay,Ironbark,']);

  expect(body.unlistedMatches).toMatchObject([{ id: match.id }]);
});

test('the preview names the row and cause of an error', async () => {
  const { body } = await previewDraw([...NEW_ROWS, '3,30/2/27,9am,Ironbark,Kingsford,']).expect(
    200,
  );

  expect(body.errors).toEqual([
    { rowNumber: 4, code: 'unreadable_date', column: 'date', value: '30/2/27' },
  ]);
});

test('a file with one bad row changes nothing', async () => {
  const competitionBefore = await getCompetition();

  const { body } = await importDraw([...NEW_ROWS, '3,30/2/27,9am,Ironbark,Kingsford,']);

  expect(body.code).toBe('draw_has_errors');
  expect(await getCompetition()).toEqual(competitionBefore);
});

test('a NUL character in a name is dropped', async () => {
  await importDraw(['2,13/2/27,9am,Iron\0bark,Wattle Bay,']).expect(200);

  expect((await getCompetition()).teams.map(({ name }) => name)).toContain('Ironbark');
});

test("the file's bus time clears a stored arrival that is before it", async () => {
  await uploadDraw('draw', [`${STORED_ROW}8:45`], 'Round,Date,Time,Home,Away,Bus').expect(200);

  expect((await getCompetition()).matches).toMatchObject([
    { busDepartsAt: '2027-02-06T08:45:00+11:00', arrivesAt: null },
  ]);
});

test('a file over 1 MB is refused', async () => {
  const { body } = await previewDraw(['x'.repeat(1024 * 1024)]);

  expect(body.code).toBe('payload_too_large');
});

test('the statement count does not depend on the row count', async () => {
  const countStatements = async (firstRound, roundCount) => {
    const rows = Array.from(
      { length: roundCount },
      (_, index) => `${firstRound + index},13/2/27,9am,Wattle Bay,Kingsford,`,
    );
    return server.countStatements(() => importDraw(rows).expect(200));
  };

  expect(await countStatements(10, 40)).toBe(await countStatements(2, 1));
});
