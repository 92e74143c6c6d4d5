import { expect, test } from 'vitest';
import { createClass } from '../factories/catalogue.ts';
import { useTestServer } from '../support/test-server.ts';
import { EnrolmentClient } from './support.ts';

const server = useTestServer();
const client = new EnrolmentClient(server);

function sendAbsence(method, booking, session = booking.classRow.sessions[0]) {
  return server.request(booking.parent)[method](`/enrolments/${booking.id}/absences/${session.id}`);
}

test('a reported absence is shown and changes no charge', async () => {
  const booking = await client.enrolInNewClass();

  await sendAbsence('put', booking).expect(204);
  await sendAbsence('put', booking).expect(204);

  const { sessions, invoice } = await client.getEnrolment(booking);
  expect(sessions.filter((session) => session.isAbsenceReported)).toMatchObject([
    { date: '2027-02-02' },
  ]);
  expect(invoice.amountCents).toBe(25_000);
});

test('an absence can be withdrawn', async () => {
  const booking = await client.enrolInNewClass();
  await sendAbsence('put', booking);

  await sendAbsence('delete', booking).expect(204);

  expect((await client.getEnrolment(booking)).sessions[0].isAbsenceReported).toBe(false);
});

test('an absence from a session that has started is refused', async () => {
  const booking = await client.enrolInNewClass();
  server.clock.setVenueTime('2027-02-02', '16:00');

  expect((await sendAbsence('put', booking)).body.code).toBe('absence_not_allowed');
});

test("another class's session is not found", async () => {
  const booking = await client.enrolInNewClass();
  const otherClass = await createClass(server);

  expect((await sendAbsence('put', booking, otherClass.sessions[0])).status).toBe(404);
});
