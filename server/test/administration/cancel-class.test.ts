import { expect, test } from 'vitest';
import { createClass } from '../factories/catalogue.ts';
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

async function cancelClass(classRow: { id: string }, reason = 'Too few children') {
  const admin = await createAdminAgent(server);
  return admin.post(`/admin/classes/${classRow.id}/cancel`).send({ reason });
}

test('a waiting child is cancelled and notified, not offered the freed capacity', async () => {
  const classRow = await createClass(server, { capacity: 1 });
  await createEnrolledFamily(server, { classId: classRow.id });
  const { parent, enrolment } = await createWaitingFamily(server, { classId: classRow.id });

  await cancelClass(classRow);

  expect((await getEnrolment(server, enrolment)).status).toBe('cancelled');
  expect(await listNotifications(server, parent)).toEqual([
    expect.objectContaining({ title: expect.stringContaining('cancelled') }),
  ]);
});

test('past sessions remain', async () => {
  server.clock.setVenueTime('2027-02-10');
  const classRow = await createClass(server);

  await cancelClass(classRow);

  expect(await listSessionDates(server, classRow.id)).toEqual(['2027-02-02', '2027-02-09']);
});

test("today's session remains if it has started", async () => {
  server.clock.setVenueTime('2027-02-02', '18:00');
  const classRow = await createClass(server);

  await cancelClass(classRow);

  expect(await listSessionDates(server, classRow.id)).toEqual(['2027-02-02']);
});

test('the reason is recorded', async () => {
  await cancelClass(await createClass(server));

  expect(await server.database.selectFrom('auditEntries').selectAll().execute()).toMatchObject([
    {
      action: 'cancel_class',
      summary: 'Cancelled 15A Girls squad, Term 1, 2027',
      reason: 'Too few children',
    },
  ]);
});

test('a reason is required', async () => {
  const response = await cancelClass(await createClass(server), ' ');

  expect(listFieldErrors(response)).toEqual(['reason: required']);
});

test('a finished class cannot be cancelled', async () => {
  server.clock.setVenueTime('2027-04-07');

  const { body } = await cancelClass(await createClass(server));

  expect(body.code).toBe('offering_already_ended');
});

test('the coach is told the reason', async () => {
  const classRow = await createClass(server);

  await cancelClass(classRow);

  expect(await listNotifications(server, { id: classRow.coachId })).toEqual([
    { title: '15A Girls squad is cancelled', body: 'Too few children' },
  ]);
});
