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

function uploadMark(mark, { user = coach, sessionId = session.id } = {}) {
  return server.request(user).post(`/sessions/${sessionId}/attendance`).send(mark);
}

async function getStoredMark() {
  const response = await server.request(coach).get(`/sessions/${session.id}/roster`);
  return response.body.children[0].present;
}

test('a child is unmarked until the coach marks them', async () => {
  expect(await getStoredMark()).toBeNull();

  await uploadMark(createMark(true)).expect(204);

  expect(await getStoredMark()).toBe(true);
});

test('concurrent replays store one row', async () => {
  await Promise.all([1, 2, 3].map(() => uploadMark(createMark(true)).expect(204)));

  expect(await server.database.selectFrom('attendance').select('present').execute()).toEqual([
    { present: true },
  ]);
});

test('a later correction wins', async () => {
  await uploadMark(createMark(false, '16:00'));

  await uploadMark(createMark(true, '16:10'));

  expect(await getStoredMark()).toBe(true);
});

test('an earlier mark that arrives late does not undo a correction', async () => {
  await uploadMark(createMark(true, '16:10'));

  await uploadMark(createMark(false, '16:00')).expect(204);

  expect(await getStoredMark()).toBe(true);
});

test('a replay does not restore a cleared mark', async () => {
  await uploadMark(createMark(true, '16:00'));
  await uploadMark(createMark(null, '16:05'));

  await uploadMark(createMark(true, '16:00'));

  expect(await getStoredMark()).toBeNull();
});

test('a mark from a device whose clock is ahead can still be corrected', async () => {
  await uploadMark(createMark(false, '23:00'));

  await uploadMark(createMark(true, '16:55'));

  expect(await getStoredMark()).toBe(true);
});

test('a child who is not on the roster cannot be marked', async () => {
  const { child: otherChild } = await createFamily(server);

  const response = await uploadMark(createMark(true, '16:00', otherChild.id));

  expect(response.body.code).toBe('attendance_not_on_roster');
});

test('a past session can be marked', async () => {
  const response = await uploadMark(createMark(true), { sessionId: classRow.sessions[0].id });

  expect(response.status).toBe(204);
});

test('a future session cannot be marked', async () => {
  const response = await uploadMark(createMark(true), { sessionId: classRow.sessions[2].id });

  expect(response.body.code).toBe('attendance_in_future');
});

test('a cancelled session cannot be marked', async () => {
  await server.database
    .updateTable('classSessions')
    .set({ cancelledAt: server.clock.getNow() })
    .execute();

  expect((await uploadMark(createMark(true))).body.code).toBe('attendance_session_cancelled');
});

test('a substitute can mark their session', async () => {
  const substitute = await createCoach(server);
  await assignSubstitute(server, session, substitute);

  await uploadMark(createMark(true), { user: substitute }).expect(204);

  expect(await getStoredMark()).toBe(true);
});

test('an impossible markedAt is refused', async () => {
  const response = await uploadMark({ ...createMark(true), markedAt: '0000-01-01T00:00:00Z' });

  expect(response.body.errors).toMatchObject([{ field: 'markedAt' }]);
});
