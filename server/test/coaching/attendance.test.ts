import { beforeEach, expect, test } from 'vitest';
import { assignSubstitute, createCoachedClass } from '../factories/coaching.ts';
import { createCoach, createFamily } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
let coach, child, classRow, session;

beforeEach(async () => {
  server.clock.setVenueTime('2027-02-09', '17:00');
  ({ coach, child, classRow } = await createCoachedClass(server));
  session = classRow.sessions[1];
});

function createMark(present, time = '16:00', childId = child.id) {
  return { childId, present, markedAt: `2027-02-09T${time}:00+11:00` };
}

function uploadMarks(marks, { user = coach, sessionId = session.id } = {}) {
  return server.request(user).post(`/sessions/${sessionId}/attendance`).send({ marks });
}

async function getStoredMark() {
  const response = await server.request(coach).get(`/sessions/${session.id}/roster`);
  return response.body.children[0].present;
}

test('a child is unmarked until the coach marks them', async () => {
  expect(await getStoredMark()).toBeNull();

  await uploadMarks([createMark(true)]).expect(200);

  expect(await getStoredMark()).toBe(true);
});

test('concurrent replays store one row', async () => {
  await Promise.all([1, 2, 3].map(() => uploadMarks([createMark(true)]).expect(200)));

  expect(await server.database.selectFrom('attendance').select('present').execute()).toEqual([
    { present: true },
  ]);
});

test('a later correction wins', async () => {
  await uploadMarks([createMark(false, '16:00')]);

  await uploadMarks([createMark(true, '16:10')]);

  expect(await getStoredMark()).toBe(true);
});

test('an earlier mark that arrives late does not undo a correction', async () => {
  await uploadMarks([createMark(true, '16:10')]);

  await uploadMarks([createMark(false, '16:00')]).expect(200);

  expect(await getStoredMark()).toBe(true);
});

test('a replay does not restore a cleared mark', async () => {
  await uploadMarks([createMark(true, '16:00')]);
  await uploadMarks([createMark(null, '16:05')]);

  await uploadMarks([createMark(true, '16:00')]);

  expect(await getStoredMark()).toBeNull();
});

test('of two marks for one child in one upload, the later wins', async () => {
  await uploadMarks([createMark(true, '16:10'), createMark(false, '16:00')]).expect(200);

  expect(await getStoredMark()).toBe(true);
});

test('a mark from a device whose clock is ahead can still be corrected', async () => {
  await uploadMarks([createMark(false, '23:00')]);

  await uploadMarks([createMark(true, '16:55')]);

  expect(await getStoredMark()).toBe(true);
});

test('a child who is not on the roster is reported, and the other marks are stored', async () => {
  const { child: otherChild } = await createFamily(server);

  const response = await uploadMarks([createMark(true, '16:00', otherChild.id), createMark(true)]);

  expect(response.body).toEqual({ rejectedChildIds: [otherChild.id] });
  expect(await server.database.selectFrom('attendance').select('childId').execute()).toEqual([
    { childId: child.id },
  ]);
});

test('a past session can be marked', async () => {
  const response = await uploadMarks([createMark(true)], { sessionId: classRow.sessions[0].id });

  expect(response.body).toEqual({ rejectedChildIds: [] });
});

test('a future session cannot be marked', async () => {
  const response = await uploadMarks([createMark(true)], { sessionId: classRow.sessions[2].id });

  expect(response.body.code).toBe('attendance_in_future');
});

test('a cancelled session cannot be marked', async () => {
  await server.database
    .updateTable('classSessions')
    .set({ cancelledAt: server.clock.getNow() })
    .execute();

  expect((await uploadMarks([createMark(true)])).body.code).toBe('attendance_session_cancelled');
});

test('a substitute can mark their session', async () => {
  const substitute = await createCoach(server);
  await assignSubstitute(server, session, substitute);

  await uploadMarks([createMark(true)], { user: substitute }).expect(200);

  expect(await getStoredMark()).toBe(true);
});

test('an impossible markedAt is refused', async () => {
  const response = await uploadMarks([{ ...createMark(true), markedAt: '0000-01-01T00:00:00Z' }]);

  expect(response.body.errors).toMatchObject([{ field: 'marks.0.markedAt' }]);
});
