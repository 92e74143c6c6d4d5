import { expect, test } from 'vitest';
import { createClass } from '../factories/catalogue.ts';
import { createAdmin } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';
import { EnrolmentClient } from './support.ts';

const server = useTestServer();
const client = new EnrolmentClient(server);

function createClassInTerm({ classRow }, overrides = {}) {
  return createClass(server, { termId: classRow.termId, name: 'Sharks', ...overrides });
}

async function moveEnrolment(booking, targetClass) {
  return server
    .request(await createAdmin(server))
    .post(`/admin/enrolments/${booking.id}/move`)
    .send({ classId: targetClass.id, reason: 'Ready for the next level' });
}

test('a move to a class with a higher price leaves the invoice unchanged', async () => {
  const booking = await client.enrolAndPay();
  const { enrolmentId, ...expectedInvoice } = await client.getInvoice(booking);
  const targetClass = await createClassInTerm(booking, { pricePerSessionCents: 4000 });

  const { body: moved } = await moveEnrolment(booking, targetClass);

  const movedBooking = { ...booking, id: moved.id };
  expect((await client.getEnrolment(movedBooking)).offering.name).toBe('Sharks');
  expect(await client.getInvoice(movedBooking)).toMatchObject(expectedInvoice);
});

test('a move is audited and tells the family', async () => {
  const booking = await client.enrolInNewClass();

  await moveEnrolment(booking, await createClassInTerm(booking));

  expect(await server.database.selectFrom('auditEntries').selectAll().execute()).toMatchObject([
    { action: 'move', familyId: booking.parent.id, reason: 'Ready for the next level' },
  ]);
  expect(await client.listPushTitles(booking.parent)).toEqual(['Anika has moved to Sharks']);
});

test('a moved enrolment keeps the deadline of its failed payment', async () => {
  const booking = await client.enrolAndFailDebit();
  server.clock.setVenueTime('2027-02-10');

  const response = await moveEnrolment(booking, await createClassInTerm(booking));

  expect(response.body.pendingUntil).toBe('2027-02-16T09:00:00+11:00');
});

test('a move checks the age', async () => {
  const booking = await client.enrolInNewClass();

  const response = await moveEnrolment(booking, await createClassInTerm(booking, { maxAge: 10 }));

  expect(response.body.code).toBe('outside_age_range');
});

test('a move checks the capacity', async () => {
  const booking = await client.enrolInNewClass();
  const targetClass = await createClassInTerm(booking, { capacity: 1 });
  await client.enrolNewFamily({ classId: targetClass.id });

  expect((await moveEnrolment(booking, targetClass)).body.code).toBe('class_full');
});

test("a move checks the overlap with the child's other classes", async () => {
  const booking = await client.enrolInNewClass();
  await client.enrol(booking, { classId: (await createClassInTerm(booking, { weekday: 4 })).id });

  const response = await moveEnrolment(booking, await createClassInTerm(booking, { weekday: 4 }));

  expect(response.body.code).toBe('enrolment_overlap');
});

test('a move stays within the term', async () => {
  const booking = await client.enrolInNewClass();

  const response = await moveEnrolment(booking, await createClass(server));

  expect(response.body.code).toBe('move_to_other_term');
});

test('a waitlist entry cannot be moved', async () => {
  const { holder, first } = await client.fillClass();

  const response = await moveEnrolment(first, await createClassInTerm(holder));

  expect(response.body.code).toBe('enrolment_not_movable');
});
