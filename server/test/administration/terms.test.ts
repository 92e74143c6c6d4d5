import { describe, expect, test } from 'vitest';
import { createClass, createTerm } from '../factories/catalogue.ts';
import { useTestServer } from '../support/test-server.ts';
import {
  createAdminAgent,
  createEnrolledFamily,
  createWaitingFamily,
  getEnrolment,
  listFieldErrors,
  listNotifications,
  listSessionDates,
  markAttendance,
} from './support.ts';

const server = useTestServer();

const termInput = { name: 'Term 1, 2027', startDate: '2027-02-02', endDate: '2027-04-06' };

describe('creating a term', () => {
  test('lists it with its weeks and each closure once', async () => {
    const admin = await createAdminAgent(server);
    const closureDates = ['2027-03-29', '2027-03-26', '2027-03-29'];

    await admin
      .post('/admin/terms')
      .send({ ...termInput, closureDates })
      .expect(200);

    expect((await admin.get('/admin/terms')).body).toMatchObject([
      {
        ...termInput,
        closureDates: ['2027-03-26', '2027-03-29'],
        weekCount: 10,
        status: 'upcoming',
      },
    ]);
  });

  test.each([
    [{ endDate: '2027-02-01', closureDates: ['2027-03-01'] }, 'endDate: end_before_start'],
    [{ endDate: '2028-04-06' }, 'endDate: date_range_too_long'],
    [{ closureDates: ['2027-04-07'] }, 'closureDates: closure_outside_term'],
    [{ startDate: '2027-02-30' }, 'startDate: invalid'],
    [{ startDate: '' }, 'startDate: required'],
  ])('refuses %j', async (overrides, expectedError) => {
    const admin = await createAdminAgent(server);

    const response = await admin.post('/admin/terms').send({ ...termInput, ...overrides });

    expect(listFieldErrors(response)[0]).toBe(expectedError);
    expect(new Set(response.body.errors.map(({ field }: { field: string }) => field)).size).toBe(1);
  });

  test('refuses the name of another term', async () => {
    const admin = await createAdminAgent(server);
    await createTerm(server, { name: 'TERM 1, 2027' });

    const response = await admin.post('/admin/terms').send(termInput);

    expect(listFieldErrors(response)).toEqual(['name: term_name_taken']);
  });
});

describe('editing a term', () => {
  async function updateTerm(termId: string, overrides: object) {
    const admin = await createAdminAgent(server);
    return admin.put(`/admin/terms/${termId}`).send({ ...termInput, ...overrides });
  }

  test('a later end adds sessions', async () => {
    const classRow = await createClass(server);

    const { body } = await updateTerm(classRow.termId, { endDate: '2027-04-20' });

    expect(body).toMatchObject({ addedSessionCount: 2, removedSessionCount: 0 });
    expect((await listSessionDates(server, classRow.id)).at(-1)).toBe('2027-04-20');
  });

  test('a closure removes its session', async () => {
    const classRow = await createClass(server);

    await updateTerm(classRow.termId, { closureDates: ['2027-03-30'] });

    expect(await listSessionDates(server, classRow.id)).not.toContain('2027-03-30');
  });

  test('a withdrawn closure restores its session', async () => {
    const classRow = await createClass(server);
    await updateTerm(classRow.termId, { closureDates: ['2027-03-30'] });

    await updateTerm(classRow.termId, { closureDates: [] });

    expect(await listSessionDates(server, classRow.id)).toHaveLength(10);
  });

  test('a session with attendance is kept', async () => {
    const classRow = await createClass(server);
    await markAttendance(server, classRow.id, '2027-02-02');

    const { body } = await updateTerm(classRow.termId, { startDate: '2027-02-10' });

    expect(body).toMatchObject({ removedSessionCount: 1, keptSessionCount: 1 });
    expect((await listSessionDates(server, classRow.id)).slice(0, 2)).toEqual([
      '2027-02-02',
      '2027-02-16',
    ]);
  });

  test('a family gets one notification for all the changed dates', async () => {
    const classRow = await createClass(server);
    const { parent } = await createEnrolledFamily(server, { classId: classRow.id });

    await updateTerm(classRow.termId, { endDate: '2027-04-13', closureDates: ['2027-03-30'] });

    expect(await listNotifications(server, parent)).toEqual([
      {
        title: 'New dates for 15A Girls squad',
        body: 'No class on Tue 30 Mar. Now also on Tue 13 Apr.',
      },
    ]);
  });

  test('a new name notifies nobody', async () => {
    const classRow = await createClass(server);
    const { parent } = await createEnrolledFamily(server, { classId: classRow.id });

    const response = await updateTerm(classRow.termId, { name: 'Summer 2027' });

    expect(response.status).toBe(200);
    expect(await listNotifications(server, parent)).toEqual([]);
  });

  test('dates that leave a class with no session change nothing', async () => {
    const classRow = await createClass(server);

    const response = await updateTerm(classRow.termId, {
      startDate: '2027-02-03',
      endDate: '2027-02-05',
    });

    expect(listFieldErrors(response)).toEqual(['endDate: class_without_sessions']);
    expect(await listSessionDates(server, classRow.id)).toHaveLength(10);
  });
});

test('a later end offers the free capacity of a class whose last session had passed', async () => {
  server.clock.setVenueTime('2027-04-06');
  const classRow = await createClass(server, { weekday: 1 });
  const { enrolment } = await createWaitingFamily(server, { classId: classRow.id });
  const admin = await createAdminAgent(server);

  await admin.put(`/admin/terms/${classRow.termId}`).send({ ...termInput, endDate: '2027-04-20' });

  expect((await getEnrolment(server, enrolment)).pendingReason).toBe('waitlist_offer');
});

test('the end of a running term with classes cannot move into the past', async () => {
  const { termId } = await createClass(server);
  server.clock.setVenueTime('2027-03-10');
  const admin = await createAdminAgent(server);

  const response = await admin
    .put(`/admin/terms/${termId}`)
    .send({ ...termInput, endDate: '2027-03-06', closureDates: [] });

  expect(listFieldErrors(response)).toEqual(['endDate: end_moved_into_past']);
});
