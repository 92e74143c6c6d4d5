import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createClass } from '../factories/catalogue.ts';
import { createEnrolment } from '../factories/enrolments.ts';
import { createEvent, createPost } from '../factories/news.ts';
import { createAdmin, createFamily, createParent } from '../factories/users.ts';
import { loadInbox } from '../support/inbox.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

/** The same values as the createEvent factory. */
const EVENT_INPUT = {
  title: 'House swimming carnival',
  startDate: '2027-03-12',
  startTime: '09:00',
  endDate: '2027-03-12',
  endTime: '12:00',
  place: 'Main pool',
};

async function publishEvent(overrides = {}) {
  return server
    .request(await createAdmin(server))
    .post('/admin/events')
    .send({ ...EVENT_INPUT, ...overrides });
}

async function editEvent(event, overrides) {
  await server
    .request(await createAdmin(server))
    .put(`/admin/events/${event.id}`)
    .send({ ...EVENT_INPUT, ...overrides })
    .expect(200);
}

async function deleteEvent(event) {
  await server
    .request(await createAdmin(server))
    .delete(`/admin/events/${event.id}`)
    .expect(204);
}

async function runScansAt(date, time) {
  server.clock.setVenueTime(date, time);
  await server.runBackgroundWork();
}

const listPushTitles = (user) => server.pushGateway.listPushes(user.id).map((push) => push.title);

test('publishing an event alerts everyone', async () => {
  const parent = await createParent(server);

  const { body: event } = await publishEvent();

  expect(await loadInbox(server, parent)).toMatchObject([
    {
      category: 'events',
      title: 'New event: House swimming carnival',
      body: 'Fri 12 Mar, 9:00 am at Main pool',
      subject: { type: 'event', id: event.id },
    },
  ]);
});

test("a program's event alerts only that program's families", async () => {
  const { parent, child } = await createFamily(server);
  const otherParent = await createParent(server);
  const { id: classId, programId } = await createClass(server);
  await createEnrolment(server, { childId: child.id, classId });

  await publishEvent({ programId });

  expect(await loadInbox(server, parent)).toHaveLength(1);
  expect(await loadInbox(server, otherParent)).toEqual([]);
});

test('an event in the past alerts nobody', async () => {
  const parent = await createParent(server);

  await publishEvent({ startDate: '2027-01-04', endDate: '2027-01-04' });

  expect(await loadInbox(server, parent)).toEqual([]);
});

test.each([
  [{ startTime: '10:00' }, 'Now starts Fri 12 Mar, 10:00 am (was Fri 12 Mar, 9:00 am).'],
  [{ endTime: '13:00' }, 'Now finishes Fri 12 Mar, 1:00 pm (was Fri 12 Mar, 12:00 pm).'],
  [{ place: 'Diving pool' }, 'Now at Diving pool (was Main pool).'],
])('the change %j alerts with the old and new values', async (change, expectedBody) => {
  const parent = await createParent(server);

  await editEvent(await createEvent(server), change);

  expect(await loadInbox(server, parent)).toMatchObject([{ body: expectedBody }]);
});

test('a new title alerts nobody', async () => {
  const parent = await createParent(server);

  await editEvent(await createEvent(server), { title: 'Carnival' });

  expect(await loadInbox(server, parent)).toEqual([]);
});

test('deleting an event replaces its alerts with a cancellation', async () => {
  const parent = await createParent(server);
  const { body: event } = await publishEvent();
  await server.runJobs();

  await deleteEvent(event);

  expect(await loadInbox(server, parent)).toMatchObject([
    { title: 'Cancelled: House swimming carnival', subject: null },
  ]);
});

test('deleting an event keeps the post that it was attached to', async () => {
  const event = await createEvent(server);
  const post = await createPost(server, { eventId: event.id });

  await deleteEvent(event);

  const response = await server.request(await createParent(server)).get(`/news/${post.id}`);
  expect(response.body).toMatchObject({ id: post.id, event: null });
});

test('no reminder is sent before 9 am on the day before', async () => {
  server.clock.setVenueTime('2027-03-01');
  const parent = await createParent(server);
  await createEvent(server);

  await runScansAt('2027-03-11', '08:59');

  expect(listPushTitles(parent)).toEqual([]);
});

test('the reminder is sent once on the day before', async () => {
  server.clock.setVenueTime('2027-03-01');
  const parent = await createParent(server);
  await createEvent(server);

  await runScansAt('2027-03-11', '09:00');
  await runScansAt('2027-03-11', '09:01');

  expect(listPushTitles(parent)).toEqual(['Tomorrow: House swimming carnival']);
});

test('an event that is moved after its reminder is reminded again', async () => {
  server.clock.setVenueTime('2027-03-11');
  const parent = await createParent(server);
  const event = await createEvent(server, { needsReminder: false });
  await editEvent(event, { startDate: '2027-03-19', endDate: '2027-03-19' });

  await runScansAt('2027-03-18', '09:00');

  expect(listPushTitles(parent)).toContain('Tomorrow: House swimming carnival');
});

test('an event published the day before is not also reminded', async () => {
  server.clock.setVenueTime('2027-03-11');
  const parent = await createParent(server);
  await publishEvent();

  await runScansAt('2027-03-11', '09:01');

  expect(listPushTitles(parent)).toEqual(['New event: House swimming carnival']);
});

test.each([
  [{ endTime: '09:00' }, { field: 'endTime', code: 'end_before_start' }],
  [{ endDate: '2027-03-11' }, { field: 'endDate', code: 'end_before_start' }],
  [{ startDate: '2027-02-30' }, { field: 'startDate', code: 'invalid' }],
  [{ programId: randomUUID() }, { field: 'programId', code: 'invalid' }],
])('an invalid event is refused at its field (case %#)', async (overrides, expectedError) => {
  expect((await publishEvent(overrides)).body.errors).toMatchObject([expectedError]);
});

test('a request that repeats its id publishes and alerts once', async () => {
  const parent = await createParent(server);
  const id = randomUUID();

  const responses = await Promise.all([publishEvent({ id }), publishEvent({ id })]);

  expect(responses.map((response) => response.body.id)).toEqual([id, id]);
  expect(await loadInbox(server, parent)).toHaveLength(1);
});
