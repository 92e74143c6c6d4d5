import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/time/clock.ts';
import { EnrolmentClient, RETURN_URL } from '../enrolments/support.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const client = new EnrolmentClient(server);

async function chargeWith(behaviour) {
  server.paymentGateway.nextChargeBehaviours.push(behaviour);
  const booking = await client.enrolInNewClass();
  await client.advanceDays(8);
  return booking;
}

test('an invoice is charged on its due date at the venue, and not before', async () => {
  const booking = await client.enrolInNewClass();
  server.clock.setVenueTime('2027-02-01', '23:59');

  await client.advanceTime(0);
  expect(server.paymentGateway.payments).toEqual([]);
  await client.advanceTime(MINUTE_MS);

  expect(server.paymentGateway.payments).toMatchObject([{ amountCents: 25_000 }]);
  expect((await client.getInvoice(booking)).status).toBe('processing');
});

test('a settled debit makes the invoice paid and tells the parent', async () => {
  const booking = await client.enrolAndPay();

  expect(await client.getInvoice(booking)).toMatchObject({ status: 'paid', hasReceipt: true });
  expect(await client.listPushTitles(booking.parent)).toEqual(['Payment received']);
});

test('a declined charge fails the invoice', async () => {
  const booking = await chargeWith('decline');

  expect(await client.getEnrolment(booking)).toMatchObject({
    pendingReason: 'payment_failed',
    invoice: { status: 'failed' },
  });
});

test.each(['defer', 'timeout_before_accepting', 'timeout_after_accepting'])(
  'after %s there is one debit, the invoice stays processing and the parent gets no alert',
  async (behaviour) => {
    const booking = await chargeWith(behaviour);

    await client.advanceTime(5 * MINUTE_MS);
    await client.advanceDays(1);

    const { status, history } = await client.getInvoice(booking);
    expect(server.paymentGateway.payments).toMatchObject([{ idempotencyKey: history[0].id }]);
    expect(status).toBe('processing');
    expect(await client.listPushTitles(booking.parent)).toEqual([]);
  },
);

test('a webhook that arrives before the charge call returns is kept', async () => {
  const booking = await chargeWith('settle_before_returning');

  expect((await client.getInvoice(booking)).status).toBe('paid');
});

test('charging resumes after an outage of the gateway', async () => {
  server.paymentGateway.isUnavailable = true;
  await chargeWith('accept');
  await client.advanceDays(1);

  server.paymentGateway.isUnavailable = false;
  await client.advanceTime(5 * MINUTE_MS);

  expect(server.paymentGateway.payments).toHaveLength(1);
});

test('reconciliation finds a payment whose webhook was lost', async () => {
  server.paymentGateway.webhooks.isHolding = true;
  const booking = await client.enrolAndPay();

  await client.advanceDays(1);

  expect((await client.getInvoice(booking)).status).toBe('paid');
});

test('reconciliation finds a late return whose webhook was lost', async () => {
  const booking = await client.enrolAndPay();
  await client.advanceDays(3);
  server.paymentGateway.webhooks.isHolding = true;
  await server.paymentGateway.failPayment(booking.providerPaymentId);

  await client.advanceDays(1);

  expect((await client.getInvoice(booking)).status).toBe('failed');
});

test('an invoice that falls due with no mandate fails, which starts the 14 days', async () => {
  const booking = await client.enrolInNewClass();
  await server.request(booking.parent).delete('/mandate');

  await client.advanceDays(8);

  expect(await client.getInvoice(booking)).toMatchObject({
    status: 'failed',
    failureReason: 'no_mandate',
    heldUntil: '2027-02-16T09:00:00+11:00',
  });
});

describe('without a payment adapter', () => {
  test('a due invoice stays a draft', async () => {
    await server.reset({ paymentGateway: null });

    const booking = await chargeWith('accept');

    expect((await client.getInvoice(booking)).status).toBe('draft');
  });

  test('the hosted form gives a clear error', async () => {
    await server.reset({ paymentGateway: null });
    const { parent } = await client.enrolInNewClass();

    const response = await server
      .request(parent)
      .post('/mandate/sessions')
      .send({ returnUrl: RETURN_URL });

    expect(response.body.code).toBe('payments_not_configured');
  });
});
