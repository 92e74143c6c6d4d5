import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/time/clock.ts';
import { createCamp, createClass } from '../factories/catalogue.ts';
import { createFamily } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';
import { EnrolmentClient, RETURN_URL } from './support.ts';

const server = useTestServer();
const client = new EnrolmentClient(server);

const BY_CARD = { paymentMethod: 'card', returnUrl: RETURN_URL };

/** A family with no mandate has a card hold in a camp with a capacity of 1 and a price of 24000 cents. */
async function holdByCard() {
  const target = { campId: (await createCamp(server, { capacity: 1 })).id };
  return { ...(await client.enrol(await createFamily(server), target, BY_CARD)), target };
}

function resumeCheckout({ id, parent }) {
  return server.request(parent).post(`/enrolments/${id}/checkout`).send({ returnUrl: RETURN_URL });
}

test('a camp by direct debit is charged at booking', async () => {
  await client.enrolNewFamily({ campId: (await createCamp(server)).id });

  await server.runJobs();

  expect(server.paymentGateway.getTotals().processingCents).toBe(24_000);
});

test('a card booking needs no mandate and becomes active when the checkout is paid', async () => {
  const booking = await holdByCard();

  await server.paymentGateway.submitCardCheckout(booking.checkoutUrl);

  expect(booking.pendingReason).toBe('awaiting_card');
  expect(await client.getEnrolment(booking)).toMatchObject({
    status: 'active',
    invoice: { status: 'paid', paymentMethod: 'card' },
  });
});

test('a card hold is never debited', async () => {
  await client.enrolNewFamily({ campId: (await createCamp(server)).id }, BY_CARD);

  await client.advanceTime(10 * MINUTE_MS);

  expect(server.paymentGateway.chargeCallCount).toBe(0);
});

test('resuming the checkout gives the same session', async () => {
  const booking = await holdByCard();

  expect((await resumeCheckout(booking)).body.url).toBe(booking.checkoutUrl);
});

test('the hold expires after 30 minutes and the next child gets the offer', async () => {
  const booking = await holdByCard();
  const waiting = await client.enrolNewFamily(booking.target);

  await client.advanceTime(30 * MINUTE_MS);

  expect((await client.getInvoice(booking)).status).toBe('void');
  expect((await resumeCheckout(booking)).body.code).toBe('card_hold_ended');
  expect((await client.getEnrolment(waiting)).pendingReason).toBe('waitlist_offer');
});

test('a payment after the hold expired takes free capacity in a new enrolment', async () => {
  const booking = await holdByCard();
  await client.advanceTime(31 * MINUTE_MS);

  await server.paymentGateway.submitCardCheckout(booking.checkoutUrl);

  const { enrolment } = await client.getQuote(booking, booking.target);
  expect((await client.getEnrolment(booking)).status).toBe('cancelled');
  expect(await client.getEnrolment({ ...booking, id: enrolment.id })).toMatchObject({
    status: 'active',
    invoice: { status: 'paid', refundedCents: 0 },
  });
});

test('a payment after the hold expired is refunded if the camp is full', async () => {
  const booking = await holdByCard();
  await client.advanceTime(31 * MINUTE_MS);
  await client.enrolNewFamily(booking.target);

  await server.paymentGateway.submitCardCheckout(booking.checkoutUrl);
  await server.runJobs();

  expect(server.paymentGateway.getTotals().refundedCents).toBe(24_000);
});

test('a payment after the parent cancelled the hold is refunded', async () => {
  const booking = await holdByCard();
  await client.cancel(booking);

  await server.paymentGateway.submitCardCheckout(booking.checkoutUrl);

  expect((await client.getInvoice(booking)).status).toBe('refunded');
});

test('a card payment whose webhook is lost is found before the hold expires', async () => {
  const booking = await holdByCard();
  server.paymentGateway.webhooks.isHolding = true;
  await server.paymentGateway.submitCardCheckout(booking.checkoutUrl);

  await client.advanceTime(5 * MINUTE_MS);

  expect((await client.getEnrolment(booking)).status).toBe('active');
});

test('an offer that is accepted by card is held until the offer would have ended', async () => {
  const holder = await holdByCard();
  const waiting = await client.enrol(await createFamily(server), holder.target);
  await client.cancel(holder);

  const response = await client.accept(waiting, 24_000, BY_CARD);

  expect(response.body).toMatchObject({
    pendingReason: 'awaiting_card',
    pendingUntil: '2027-01-27T09:00:00+11:00',
    checkoutUrl: expect.any(String),
  });
});

test('a class cannot be paid by card', async () => {
  const target = { classId: (await createClass(server)).id };

  const response = await client.requestEnrolment(await createFamily(server), target, BY_CARD);

  expect(response.body.code).toBe('card_not_accepted');
});

test('a camp cannot be booked after its first day', async () => {
  server.clock.setVenueTime('2027-04-13');
  const target = { campId: (await createCamp(server)).id };

  const response = await client.requestEnrolment(await createFamily(server), target, BY_CARD);

  expect(response.body.code).toBe('no_remaining_sessions');
});
