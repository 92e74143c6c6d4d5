import { describe, expect, test } from 'vitest';
import { HOUR_MS } from '../../src/time/clock.ts';
import { createCamp, createClass } from '../factories/catalogue.ts';
import { createAdmin, createFamily } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';
import { EnrolmentClient } from './support.ts';

const server = useTestServer();
const client = new EnrolmentClient(server);

const OFFER = { status: 'pending_payment', pendingReason: 'waitlist_offer' };

function joinWaitlist({ parent, child }, target) {
  return server
    .request(parent)
    .post('/waitlist-entries')
    .send({ childId: child.id, ...target });
}

function updateClass({ classId }, values) {
  return server.database.updateTable('classes').set(values).where('id', '=', classId).execute();
}

async function arrangeOffer() {
  const fullClass = await client.fillClass();
  await client.cancel(fullClass.holder);
  return fullClass;
}

async function sendAdminAction(booking, action, body = {}) {
  await server
    .request(await createAdmin(server))
    .post(`/admin/enrolments/${booking.id}/${action}`)
    .send({ reason: 'Asked by phone', ...body });
}

test('joining a waitlist needs no mandate', async () => {
  const { target } = await client.fillClass();

  const response = await joinWaitlist(await createFamily(server), target);

  expect(response.body).toMatchObject({ status: 'waitlisted', waitlistPos: 3 });
});

test('joining the waitlist of a class with free capacity gives an offer and no invoice', async () => {
  const { id: classId } = await createClass(server);
  const family = await createFamily(server);

  const { body } = await joinWaitlist(family, { classId });

  expect(await client.getEnrolment({ ...family, ...body })).toMatchObject({
    ...OFFER,
    invoice: null,
  });
});

test('leaving the waitlist moves the others up', async () => {
  const { first, second } = await client.fillClass();

  await client.cancel(first);

  expect((await client.getEnrolment(second)).waitlistPos).toBe(1);
});

describe.each([
  ['a cancellation', ({ holder }) => client.cancel(holder)],
  ["an administrator's cancellation", ({ holder }) => sendAdminAction(holder, 'cancel')],
  [
    'a move',
    async ({ holder }) => {
      const { id: classId } = await createClass(server, { termId: holder.classRow.termId });
      await sendAdminAction(holder, 'move', { classId });
    },
  ],
  [
    'the 14-day rule',
    async () => {
      await client.advanceDays(8);
      await server.paymentGateway.failPayment(server.paymentGateway.payments[0].providerPaymentId);
      await client.advanceDays(14);
    },
  ],
  ['account deletion', ({ holder }) => server.request(holder.parent).delete('/me').expect(204)],
  [
    'a capacity increase',
    async ({ holder: { classRow } }) => {
      await server
        .request(await createAdmin(server))
        .put(`/admin/classes/${classRow.id}`)
        .send({ ...classRow, capacity: 2 })
        .expect(200);
    },
  ],
])('after %s', (_cause, freeCapacity) => {
  test('the first child gets the offer and a newcomer is waitlisted', async () => {
    const fullClass = await client.fillClass();

    await freeCapacity(fullClass);
    const newcomer = await client.enrolNewFamily(fullClass.target);

    expect(await client.getEnrolment(fullClass.first)).toMatchObject(OFFER);
    expect(newcomer).toMatchObject({ status: 'waitlisted', waitlistPos: 2 });
  });
});

test('account deletion advances the waitlist of each class and camp separately', async () => {
  const { holder, first, second } = await client.fillClass();
  const camp = { campId: (await createCamp(server, { capacity: 1 })).id };
  await client.enrol(holder, camp, { paymentMethod: 'card' });
  const firstInCamp = await client.enrolNewFamily(camp);
  const secondInCamp = await client.enrolNewFamily(camp);

  await server.request(holder.parent).delete('/me').expect(204);

  const bookings = [first, second, firstInCamp, secondInCamp];
  expect(await Promise.all(bookings.map((booking) => client.getEnrolment(booking)))).toMatchObject([
    OFFER,
    { waitlistPos: 1 },
    OFFER,
    { waitlistPos: 1 },
  ]);
});

test('an offer is emailed with its 48-hour deadline', async () => {
  const { first } = await arrangeOffer();

  await server.runJobs();

  expect(server.mailer.listMails(first.parent.email)[0].text).toContain('Wed 27 Jan, 9:00 am');
});

test('an offer passes to the next child after 48 hours, and not before', async () => {
  const { first, second } = await arrangeOffer();

  await client.advanceTime(48 * HOUR_MS - 1);
  expect(await client.getEnrolment(first)).toMatchObject(OFFER);
  await client.advanceTime(1);

  expect((await client.getEnrolment(first)).cancellationReason).toBe('offer_expired');
  expect(await client.getEnrolment(second)).toMatchObject(OFFER);
});

test('declining passes the offer to the next child', async () => {
  const { first, second } = await arrangeOffer();

  await server.request(first.parent).post(`/enrolments/${first.id}/decline`).expect(204);

  expect(await client.getEnrolment(second)).toMatchObject(OFFER);
});

test('declining an offer that was accepted on another device is refused', async () => {
  const { first } = await arrangeOffer();
  await client.accept(first);

  const response = await server.request(first.parent).post(`/enrolments/${first.id}/decline`);

  expect(response.body.code).toBe('offer_unavailable');
});

test('an offer is priced on the day of acceptance', async () => {
  server.clock.setVenueTime('2027-02-02');
  const { first } = await arrangeOffer();
  server.clock.setVenueTime('2027-02-03');

  await client.accept(first, 22_500).expect(200);

  expect(await client.getEnrolment(first)).toMatchObject({
    status: 'active',
    invoice: { amountCents: 22_500 },
  });
});

test('accepting twice creates one invoice', async () => {
  const { first } = await arrangeOffer();

  await client.accept(first).expect(200);
  await client.accept(first).expect(200);

  expect((await server.request(first.parent).get('/invoices')).body.items).toHaveLength(1);
});

test('accepting needs a mandate', async () => {
  const { first } = await arrangeOffer();
  await server.request(first.parent).delete('/mandate');

  expect((await client.accept(first)).body.code).toBe('mandate_required');
});

test('an offer past its deadline is refused before the scan has run', async () => {
  const { first } = await arrangeOffer();
  server.clock.advance(48 * HOUR_MS);

  expect((await client.accept(first)).body.code).toBe('offer_unavailable');
});

test('a waitlisted child without an offer cannot accept', async () => {
  const { second } = await arrangeOffer();

  expect((await client.accept(second)).body.code).toBe('offer_unavailable');
});

test('overlap is checked again on acceptance', async () => {
  const { holder, first } = await client.fillClass();
  await client.enrol(first, { classId: (await createClass(server, { name: 'Dolphins' })).id });
  await client.cancel(holder);

  expect((await client.accept(first)).body).toMatchObject({
    code: 'enrolment_overlap',
    values: { className: 'Dolphins' },
  });
});

test('no offer goes out for a closed class', async () => {
  const { holder, first, target } = await client.fillClass();
  await updateClass(target, { isClosed: true });

  await client.cancel(holder);

  expect((await client.getEnrolment(first)).status).toBe('waitlisted');
});

test('no offer goes out after the last session', async () => {
  server.clock.setVenueTime('2027-04-06');
  const { holder, first } = await client.fillClass();
  server.clock.setVenueTime('2027-04-07');

  await client.cancel(holder);

  expect((await client.getEnrolment(first)).status).toBe('waitlisted');
});

test('after the term, enrolments complete and the waitlist is cancelled', async () => {
  server.clock.setVenueTime('2027-04-06');
  const { holder, first } = await client.fillClass();

  await client.advanceDays(0);
  expect((await client.getEnrolment(holder)).status).toBe('active');
  await client.advanceDays(1);

  expect((await client.getEnrolment(holder)).status).toBe('completed');
  expect((await client.getEnrolment(first)).cancellationReason).toBe('offering_ended');
});
