import { expect, test } from 'vitest';
import { EnrolmentClient } from '../enrolments/support.ts';
import { dumpDatabase } from '../support/dump-database.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const client = new EnrolmentClient(server);

const FAILURE_TITLE = "A payment didn't go through";

function createPaidEvent(overrides = {}) {
  const { idempotencyKey, providerPaymentId } = server.paymentGateway.payments[0];
  return { id: 'event_1', type: 'payment.paid', idempotencyKey, providerPaymentId, ...overrides };
}

test.each([
  ['paid, then failed', {}],
  ['failed, then paid', { isReversed: true }],
  ['both twice in one batch', { isBatched: true, isDuplicated: true }],
])('%s for one attempt gives a failed invoice and one alert', async (_order, options) => {
  server.paymentGateway.webhooks.isHolding = true;
  const booking = await client.enrolAndPay();
  await server.paymentGateway.failPayment(booking.providerPaymentId);

  await server.paymentGateway.webhooks.deliverQueued(options);

  const titles = await client.listPushTitles(booking.parent);
  expect((await client.getInvoice(booking)).status).toBe('failed');
  expect(titles.filter((title) => title === FAILURE_TITLE)).toHaveLength(1);
});

test('the same outcome under a new event ID notifies once', async () => {
  const booking = await client.enrolAndPay();

  await server.paymentGateway.webhooks.deliver([createPaidEvent()]);

  expect(await client.listPushTitles(booking.parent)).toEqual(['Payment received']);
});

test('an old attempt never overrides a newer one', async () => {
  const booking = await client.enrolAndFailDebit();
  await client.retry(booking);
  await server.runJobs();
  await server.paymentGateway.settleProcessingPayments();

  await server.paymentGateway.failPayment(booking.providerPaymentId);

  expect((await client.getInvoice(booking)).status).toBe('paid');
});

test.each([
  ['a changed body', ({ body, headers }) => ({ headers, body: body.replace('_1', '_2') })],
  ['no signature', ({ body }) => ({ body, headers: { 'content-type': 'application/json' } })],
])('a webhook with %s changes nothing', async (_fault, corruptRequest) => {
  await client.enrolAndDebit();
  const { webhooks } = server.paymentGateway;
  const { body, headers } = corruptRequest(webhooks.createSignedRequest([createPaidEvent()]));
  const expectedRows = await dumpDatabase(server.database);

  const response = await server.request().post('/webhooks/payments').set(headers).send(body);

  expect(response.body.code).toBe('invalid_signature');
  expect(await dumpDatabase(server.database)).toEqual(expectedRows);
});

test("another system's payment in a batch is skipped", async () => {
  const booking = await client.enrolAndDebit();
  const events = [
    createPaidEvent({ id: 'event_0', idempotencyKey: 'canteen-7' }),
    createPaidEvent(),
  ];

  await server.paymentGateway.webhooks.deliver(events, { isBatched: true });

  expect((await client.getInvoice(booking)).status).toBe('paid');
});
