import { describe, expect, test } from 'vitest';
import { createClass, createProgram, createTerm } from '../factories/catalogue.ts';
import { createEnrolment } from '../factories/enrolments.ts';
import { createCoach } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';
import {
  createAdminAgent,
  createEnrolledFamily,
  createWaitingFamily,
  getEnrolment,
  listFieldErrors,
  listNotifications,
  listSessionDates,
} from './support.ts';

const server = useTestServer();

async function updateClass(classRow: { id: string }, overrides: object) {
  const admin = await createAdminAgent(server);
  return admin.put(`/admin/classes/${classRow.id}`).send({ ...classRow, ...overrides });
}

describe('capacity', () => {
  test('cannot drop below the count held', async () => {
    const classRow = await createClass(server);
    await createEnrolledFamily(server, { classId: classRow.id });
    await createEnrolledFamily(server, {
      classId: classRow.id,
      status: 'pending_payment',
      pendingReason: 'awaiting_mandate',
    });

    const response = await updateClass(classRow, { capacity: 1 });

    expect(listFieldErrors(response)).toEqual(['capacity: capacity_below_held_count']);
    expect(response.body.values).toEqual({ heldCount: 2 });
  });

  test('an increase is offered in waitlist order', async () => {
    const classRow = await createClass(server, { capacity: 1 });
    await createEnrolledFamily(server, { classId: classRow.id });
    const second = await createWaitingFamily(server, { classId: classRow.id, waitlistPos: 2 });
    const first = await createWaitingFamily(server, { classId: classRow.id, waitlistPos: 1 });

    await updateClass(classRow, { capacity: 2 });

    expect((await getEnrolment(server, first.enrolment)).pendingReason).toBe('waitlist_offer');
    expect((await getEnrolment(server, second.enrolment)).status).toBe('waitlisted');
  });

  test('a closed class makes its offer when it reopens', async () => {
    const admin = await createAdminAgent(server);
    const classRow = await createClass(server, { capacity: 1 });
    await createEnrolledFamily(server, { classId: classRow.id });
    const { enrolment } = await createWaitingFamily(server, { classId: classRow.id });
    await admin.put(`/admin/classes/${classRow.id}/closed`).send({ isClosed: true }).expect(204);

    await updateClass(classRow, { capacity: 2 });
    expect((await getEnrolment(server, enrolment)).status).toBe('waitlisted');

    await admin.put(`/admin/classes/${classRow.id}/closed`).send({ isClosed: false }).expect(204);
    expect((await getEnrolment(server, enrolment)).pendingReason).toBe('waitlist_offer');
  });
});

describe('a new time', () => {
  test('notifies a family of the old and new values', async () => {
    const classRow = await createClass(server);
    const { parent } = await createEnrolledFamily(server, { classId: classRow.id });

    await updateClass(classRow, { weekday: 7, startTime: '09:30' });

    expect(await listNotifications(server, parent)).toEqual([
      {
        title: 'New time for 15A Girls squad',
        body: 'Now Sundays, 9:30 am to 10:30 am (was Tuesdays, 4:00 pm to 5:00 pm).',
      },
    ]);
  });

  test.each([
    ['16:30', [{ childName: 'Anika Nair', otherName: 'Diving' }]],
    ['18:00', []],
  ])('of %s reports the overlaps %j with 17:00 to 18:00', async (startTime, expectedOverlaps) => {
    const classRow = await createClass(server);
    const otherClass = await createClass(server, { name: 'Diving', startTime: '17:00' });
    const { child } = await createEnrolledFamily(server, { classId: classRow.id });
    await createEnrolment(server, { childId: child.id, classId: otherClass.id });

    const { body } = await updateClass(classRow, { startTime });

    expect(body.overlaps).toMatchObject(expectedOverlaps);
  });

  test('keeps the past sessions of a class with enrolments', async () => {
    server.clock.setVenueTime('2027-02-10');
    const classRow = await createClass(server);
    await createEnrolledFamily(server, { classId: classRow.id });

    await updateClass(classRow, { weekday: 1 });

    const dates = await listSessionDates(server, classRow.id);
    expect(dates.slice(0, 4)).toEqual(['2027-02-02', '2027-02-09', '2027-02-15', '2027-02-22']);
  });

  test('replaces every session of a class without enrolments', async () => {
    server.clock.setVenueTime('2027-02-10');
    const classRow = await createClass(server);

    await updateClass(classRow, { weekday: 1 });

    const dates = await listSessionDates(server, classRow.id);
    expect(dates.slice(0, 2)).toEqual(['2027-02-08', '2027-02-15']);
  });

  test('gives the sessions that the preview showed', async () => {
    server.clock.setVenueTime('2027-02-10');
    const admin = await createAdminAgent(server);
    const classRow = await createClass(server);
    await createEnrolledFamily(server, { classId: classRow.id });
    const { body: preview } = await admin
      .get('/admin/session-preview')
      .query({ termId: classRow.termId, weekday: 4, classId: classRow.id });

    await updateClass(classRow, { weekday: 4 });

    const dates = await listSessionDates(server, classRow.id);
    expect(preview.dates).toEqual(dates.map((date) => ({ date, isSkipped: false })));
  });
});

test('other edits notify nobody', async () => {
  const classRow = await createClass(server);
  const { parent } = await createEnrolledFamily(server, { classId: classRow.id });

  const { body } = await updateClass(classRow, { name: '15A squad' });

  expect(body.notifiedFamilyCount).toBe(0);
  expect(await listNotifications(server, parent)).toEqual([]);
});

test('a class without enrolments moves to another term', async () => {
  const classRow = await createClass(server);
  const term = await createTerm(server, { startDate: '2027-04-27', endDate: '2027-05-04' });

  await updateClass(classRow, { termId: term.id });

  expect(await listSessionDates(server, classRow.id)).toEqual(['2027-04-27', '2027-05-04']);
});

test.each([
  ['termId', () => createTerm(server)],
  ['programId', () => createProgram(server)],
])('%s is fixed once a child has enrolled', async (field, createRecord) => {
  const classRow = await createClass(server);
  await createEnrolledFamily(server, { classId: classRow.id });

  const response = await updateClass(classRow, { [field]: (await createRecord()).id });

  expect(listFieldErrors(response)).toEqual([`${field}: fixed_by_enrolments`]);
});

test('a class whose coach has left stays editable', async () => {
  const coach = await createCoach(server, { deactivatedAt: server.clock.getNow() });
  const classRow = await createClass(server, { coachId: coach.id });

  expect((await updateClass(classRow, { name: 'Renamed' })).status).toBe(200);
});

test('a cancelled class cannot be edited', async () => {
  const classRow = await createClass(server, { cancelledAt: server.clock.getNow() });

  expect((await updateClass(classRow, {})).body.code).toBe('offering_already_cancelled');
});

test("a new weekday keeps today's session if it has started", async () => {
  server.clock.setVenueTime('2027-02-02', '18:00');
  const classRow = await createClass(server);
  await createEnrolledFamily(server, { classId: classRow.id });

  await updateClass(classRow, { weekday: 1 });

  expect(await listSessionDates(server, classRow.id)).toContain('2027-02-02');
});

test('a new weekday adds no session at a time that has passed today', async () => {
  server.clock.setVenueTime('2027-02-02', '18:00');
  const classRow = await createClass(server, { weekday: 4 });
  await createEnrolledFamily(server, { classId: classRow.id });

  await updateClass(classRow, { weekday: 2 });

  expect((await listSessionDates(server, classRow.id))[0]).toBe('2027-02-09');
});
