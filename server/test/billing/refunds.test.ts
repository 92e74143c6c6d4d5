import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { MINUTE_MS } from '../../src/time/clock.ts';
import { EnrolmentClient } from '../enrolments/support.ts';
import { createAdmin } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const client = new EnrolmentClient(server);

async function sendAdminAction({ invoiceId }, action, body = {}) {
  return server
    .request(await createAdmin(server))
    .post(`/admin/invoices/${invoiceId}/${action}`)
    .send({ reason: 'Pool closed', ...body });
}

function requestRefund(booking, amountCents, refundId?) {
  return sendAdminAction(booking, 'refunds', { amountCents, refundId });
}

async function getAdminInvoice({ invoiceId }) {
  return (await server.request(await createAdmin(server)).get(`/admin/invoices/${invoiceId}`)).body;
}

test('a partial refund is sent and audited, and the invoice stays paid', async () => {
  const booking = await client.enrolAndPay();

  await requestRefund(booking, 2500);
  await server.runJobs();

  expect(server.paymentGateway.getTotals().refundedCents).toBe(2500);
  expect(await getAdminInvoice(booking)).toMatchObject({
    status: 'paid',
    refundableCents: 22_500,
    auditEntries: [{ actorName: 'Jo Mitchell', reason: 'Pool closed' }],
  });
});

test('refunds that add up to the amount make the invoice refunded', async () => {
  const booking = await client.enrolAndPay();

  await requestRefund(booking, 5000);
  await requestRefund(booking, 20_000);

  expect((await client.getInvoice(booking)).status).toBe('refunded');
});

test('a refund above what is left is refused at its field', async () => {
  const booking = await client.enrolAndPay();
  await requestRefund(booking, 5000);

  const response = await requestRefund(booking, 20_001);

  expect(response.body.errors).toMatchObject([
    { field: 'amountCents', code: 'refund_exceeds_paid' },
  ]);
});

test('a request that repeats its refundId refunds once', async () => {
  const booking = await client.enrolAndPay();
  const refundId = randomUUID();

  await requestRefund(booking, 2500, refundId);
  const response = await requestRefund(booking, 2500, refundId);

  expect(response.status).toBe(204);
  expect((await client.getInvoice(booking)).refundedCents).toBe(2500);
});

test('a processing invoice can be neither refunded nor voided', async () => {
  const booking = await client.enrolAndDebit();

  expect((await requestRefund(booking, 100)).body.code).toBe('invoice_not_refundable');
  expect((await sendAdminAction(booking, 'void')).body.code).toBe('invoice_not_voidable');
});

test('a refund is sent after an outage of the gateway', async () => {
  const booking = await client.enrolAndPay();
  server.paymentGateway.isUnavailable = true;
  await requestRefund(booking, 2500);
  await server.runJobs();

  server.paymentGateway.isUnavailable = false;
  await client.advanceTime(5 * MINUTE_MS);

  expect(server.paymentGateway.refunds).toMatchObject([{ amountCents: 2500 }]);
});

test('a late return cancels a refund that is not yet sent', async () => {
  const booking = await client.enrolAndPay();
  await client.cancel(booking);

  await server.paymentGateway.failPayment(booking.providerPaymentId);

  expect(await client.getInvoice(booking)).toMatchObject({
    status: 'void',
    refundedCents: 0,
    history: [{ status: 'failed' }, { status: 'cancelled' }],
  });
});

test('a late return after the refund was sent leaves the invoice owing', async () => {
  const booking = await client.enrolAndPay();
  await client.cancel(booking);
  await server.runJobs();

  await server.paymentGateway.failPayment(booking.providerPaymentId);

  expect(await getAdminInvoice(booking)).toMatchObject({ status: 'failed', refundedCents: 25_000 });
});

test('a free cancellation states that the refund of a returned debit is still owing', async () => {
  const booking = await client.enrolAndPay();
  await requestRefund(booking, 2500);
  await server.runJobs();
  await server.paymentGateway.failPayment(booking.providerPaymentId);

  const preview = await client.previewCancellation(booking);

  expect(preview).toEqual({ effect: 'still_owing', amountCents: 2500 });
});

test('a late return during the refund call leaves the invoice owing', async () => {
  const booking = await client.enrolAndPay();
  await client.cancel(booking);
  vi.spyOn(server.paymentGateway, 'refundPayment').mockImplementation(async () => {
    await server.paymentGateway.failPayment(booking.providerPaymentId);
    return { providerRefundId: 'refund_1' };
  });

  await server.runJobs();

  expect(await getAdminInvoice(booking)).toMatchObject({ status: 'failed', refundedCents: 25_000 });
});

/** The gateway sends the refund of a free cancellation, but its reply does not arrive. */
async function cancelAndLoseRefundReply() {
  const booking = await client.enrolAndPay();
  await client.cancel(booking);
  server.paymentGateway.isLosingRefundReplies = true;
  await server.runJobs();
  return booking;
}

const OWING_REFUND = {
  status: 'failed',
  refundedCents: 25_000,
  history: expect.arrayContaining([expect.objectContaining({ type: 'refund', status: 'sent' })]),
};

test('a refund whose reply was lost is resent and paid once', async () => {
  const booking = await cancelAndLoseRefundReply();

  server.paymentGateway.isLosingRefundReplies = false;
  await client.advanceTime(5 * MINUTE_MS);

  expect(server.paymentGateway.refunds).toHaveLength(1);
  expect((await client.getInvoice(booking)).history[1].status).toBe('sent');
});

test('a late return leaves a refund whose reply was lost owing', async () => {
  const booking = await cancelAndLoseRefundReply();

  await server.paymentGateway.failPayment(booking.providerPaymentId);

  expect(await client.getInvoice(booking)).toMatchObject(OWING_REFUND);
});

test('a late return that reconciliation finds leaves a refund whose reply was lost owing', async () => {
  const booking = await cancelAndLoseRefundReply();
  server.paymentGateway.webhooks.isHolding = true;
  await server.paymentGateway.failPayment(booking.providerPaymentId);

  await client.advanceDays(1);

  expect(await client.getInvoice(booking)).toMatchObject(OWING_REFUND);
});

test('a late return is refused for redelivery while its refund cannot be looked up', async () => {
  const booking = await cancelAndLoseRefundReply();
  server.paymentGateway.isUnavailable = true;

  const delivery = server.paymentGateway.failPayment(booking.providerPaymentId);

  await expect(delivery).rejects.toThrow('returned 503');
  expect((await client.getInvoice(booking)).status).toBe('refunded');
});

test('a partial refund that a late return cancelled is sent once a retry is paid', async () => {
  const booking = await client.enrolAndPay();
  await requestRefund(booking, 2500);
  await server.paymentGateway.failPayment(booking.providerPaymentId);

  await client.retry(booking);
  await server.runJobs();
  await server.paymentGateway.settleProcessingPayments();
  await server.runJobs();

  expect(server.paymentGateway.getTotals()).toMatchObject({
    paidCents: 25_000,
    refundedCents: 2500,
  });
});

test('voiding a failed invoice is audited and keeps the enrolment', async () => {
  const booking = await client.enrolAndFailDebit();

  await sendAdminAction(booking, 'void');
  await client.advanceDays(15);

  expect((await client.getEnrolment(booking)).status).toBe('active');
  expect(await getAdminInvoice(booking)).toMatchObject({
    status: 'void',
    auditEntries: [{ summary: expect.stringMatching(/^Voided/) }],
  });
});
