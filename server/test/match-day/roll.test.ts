import { expect, test } from 'vitest';
import { createPlayer, createPublishedSheet } from '../factories/match-day.ts';
import { createFamily } from '../factories/users.ts';
import { createSchoolMatch } from '../factories/water-polo.ts';
import { useTestServer } from '../support/test-server.ts';
import { getMatch, putAvailability } from './requests.ts';

const server = useTestServer();

function buildMark(child, isPresent, time) {
  return { childId: child.id, isPresent, markedAt: `2027-02-06T${time}:00+11:00` };
}

async function arrangeRoll(date = '2027-02-06') {
  server.clock.setVenueTime(date, '07:00');
  const busDepartsAt = new Date('2027-02-06T07:45:00+11:00');
  const { coach, team, match } = await createSchoolMatch(server, { busDepartsAt });
  const { child } = await createPlayer(server, team);
  const putMarks = (...marks) =>
    server.request(coach).put(`/matches/${match.id}/teams/${team.id}/roll`).send({ marks });
  const listPlayers = async () => (await getMatch(server, coach, match)).squads[0].players;
  return { team, match, child, putMarks, listPlayers };
}

test('a later correction wins over a replayed mark', async () => {
  const { child, putMarks, listPlayers } = await arrangeRoll();

  await putMarks(buildMark(child, false, '08:30')).expect(204);
  await putMarks(buildMark(child, true, '08:40')).expect(204);
  await putMarks(buildMark(child, false, '08:30')).expect(204);

  expect(await listPlayers()).toMatchObject([{ isPresent: true }]);
});

test('a mark from a device whose clock is ahead can still be corrected', async () => {
  const { child, putMarks, listPlayers } = await arrangeRoll();
  await putMarks(buildMark(child, false, '23:00')).expect(204);

  await putMarks(buildMark(child, true, '06:55')).expect(204);

  expect(await listPlayers()).toMatchObject([{ isPresent: true }]);
});

test('a replay does not restore a cleared mark', async () => {
  const { child, putMarks, listPlayers } = await arrangeRoll();

  await putMarks(buildMark(child, null, '08:40')).expect(204);
  await putMarks(buildMark(child, true, '08:30')).expect(204);

  expect(await listPlayers()).toMatchObject([{ isPresent: null }]);
});

test('the latest of two marks in one request wins', async () => {
  const { child, putMarks, listPlayers } = await arrangeRoll();

  await putMarks(buildMark(child, true, '08:40'), buildMark(child, false, '08:30')).expect(204);

  expect(await listPlayers()).toMatchObject([{ isPresent: true }]);
});

test('a mark for a child outside the squad is skipped and the rest are stored', async () => {
  const { child, putMarks } = await arrangeRoll();
  const otherFamily = await createFamily(server);

  await putMarks(buildMark(otherFamily.child, true, '08:30'), buildMark(child, true, '08:30'));

  const marks = await server.database.selectFrom('matchAttendance').select('childId').execute();
  expect(marks).toEqual([{ childId: child.id }]);
});

test('the roll is closed before the day of the match', async () => {
  const { child, putMarks } = await arrangeRoll('2027-02-05');

  expect((await putMarks(buildMark(child, true, '08:30'))).body.code).toBe('match_roll_not_open');
});

test('the roll expects the selected players and everyone booked on the bus', async () => {
  const { team, match, child, listPlayers } = await arrangeRoll();
  const passenger = await createPlayer(server, team, { firstName: 'Billie' });
  await createPlayer(server, team, { firstName: 'Chloe' });
  await putAvailability(server, match, passenger, { isAvailable: true, takesBus: true }).expect(
    200,
  );
  await createPublishedSheet(server, match, team, [child]);

  expect((await listPlayers()).map((player) => player.isExpected)).toEqual([true, true, false]);
});
