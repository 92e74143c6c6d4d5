import { describe, expect, test } from 'vitest';
import { useTestServer } from '../support/test-server.ts';
import { EnrolmentClient } from './support.ts';

const server = useTestServer();
const client = new EnrolmentClient(server);

const ARRANGEMENTS = {
  draft: () => client.enrolInNewClass(),
  processing: () => client.enrolAndDebit(),
  paid: () => client.enrolAndPay(),
  failed: () => client.enrolAndFailDebit(),
};

describe.each([
  ['draft', '15:59', 'void', 'void'],
  ['failed', '15:59', 'void', 'void'],
  ['paid', '15:59', 'refund', 'refunded'],
  ['processing', '15:59', 'refund_if_settled', 'processing'],
  ['failed', '16:00', 'still_owing', 'failed'],
  ['paid', '16:00', 'no_refund', 'paid'],
  ['processing', '16:00', 'still_charged', 'processing'],
])('a %s invoice at %s on the day of the first session', (status, time, effect, expectedStatus) => {
  test(`previews ${effect} and is ${expectedStatus} after the cancellation`, async () => {
    const booking = await ARRANGEMENTS[status]();
    server.clock.setVenueTime('2027-02-02', time);

    const preview = await client.previewCancellation(booking);
    await client.cancel(booking, { expectedEffect: preview.effect }).expect(204);

    expect(preview).toEqual({ effect, amountCents: 25_000 });
    expect((await client.getInvoice(booking)).status).toBe(expectedStatus);
  });
});

test("the first session is the child's first charged one, not the term's", async () => {
  server.clock.setVenueTime('2027-02-22');
  const booking = await client.enrolInNewClass();

  expect((await client.previewCancellation(booking)).effect).toBe('void');
});

test('a debit that settles after a free cancellation is refunded', async () => {
  const booking = await client.enrolAndDebit();
  await client.cancel(booking);

  await server.paymentGateway.settleProcessingPayments();
  await server.runJobs();

  expect(server.paymentGateway.getTotals().refundedCents).toBe(25_000);
  expect(await client.getEnrolment(booking)).toMatchObject({
    status: 'cancelled',
    invoice: { status: 'refunded' },
  });
});

test('a debit that fails after a free cancellation is void and raises no alert', async () => {
  const booking = await client.enrolAndDebit();
  await client.cancel(booking);

  await server.paymentGateway.failPayment(booking.providerPaymentId);

  expect((await client.getInvoice(booking)).status).toBe('void');
  expect(await client.listPushTitles(booking.parent)).toEqual([]);
});

test('a cancellation is refused if its effect changed since the preview', async () => {
  const booking = await client.enrolAndPay();
  server.clock.setVenueTime('2027-02-02', '16:00');

  const response = await client.cancel(booking, { expectedEffect: 'refund' });

  expect(response.body.code).toBe('cancellation_effect_changed');
  expect((await client.getEnrolment(booking)).status).toBe('active');
});

test('paying the invoice of a cancelled enrolment does not reopen it', async () => {
  const booking = await client.enrolAndFailDebit();
  await client.advanceDays(14);

  await client.retry(booking).expect(204);
  await server.runJobs();
  await server.paymentGateway.settleProcessingPayments();

  expect(await client.getEnrolment(booking)).toMatchObject({
    status: 'cancelled',
    invoice: { status: 'paid' },
  });
});

test('a late return does not reopen a completed enrolment', async () => {
  const booking = await client.enrolAndPay();
  await client.advanceDays(70);

  await server.paymentGateway.failPayment(booking.providerPaymentId);

  expect(await client.getEnrolment(booking)).toMatchObject({
    status: 'completed',
    invoice: { status: 'failed' },
  });
});

test('a completed enrolment cannot be cancelled', async () => {
  const booking = await client.enrolAndPay();
  await client.advanceDays(70);

  expect((await client.cancel(booking)).body.code).toBe('enrolment_completed');
});

test('a child who leaves after a session has started stays on its roster', async () => {
  const booking = await client.enrolAndPay();
  server.clock.setVenueTime('2027-02-09', '17:30');

  await client.cancel(booking);

  const { sessions } = await client.getEnrolment(booking);
  expect(sessions.map(({ date }) => date)).toEqual(['2027-02-02', '2027-02-09']);
});

test("a child's live enrolments are listed before the ended ones", async () => {
  const booking = await client.enrolInNewClass();
  await client.cancel(booking);
  await client.enrol({ parent: booking.parent, child: booking.child }, booking.target);

  const response = await server
    .request(booking.parent)
    .get(`/children/${booking.child.id}/enrolments`);

  expect(response.body.items.map(({ status }) => status)).toEqual(['active', 'cancelled']);
});
