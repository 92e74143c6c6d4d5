import { expect, test } from 'vitest';
import { EnrolmentClient, RETURN_URL } from '../enrolments/support.ts';
import { createPayingFamily } from '../factories/billing.ts';
import { createParent } from '../factories/users.ts';
import { TEST_ACCOUNTS } from '../fake-payment-gateway/test-accounts.ts';
import { dumpDatabase } from '../support/dump-database.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const client = new EnrolmentClient(server);

function openForm(parent, returnUrl = RETURN_URL) {
  return server.request(parent).post('/mandate/sessions').send({ returnUrl });
}

test('abandoning the form creates nothing', async () => {
  const parent = await createParent(server);

  await openForm(parent).expect(200);

  expect((await client.getMandate(parent)).status).toBe('none');
});

test('a returnUrl with a script scheme is refused', async () => {
  expect((await openForm(await createParent(server), 'javascript:void(0)')).status).toBe(422);
});

test('neither the database nor the logs hold the BSB or the account number', async () => {
  const parent = await createParent(server);

  await client.submitMandate(parent);
  await server.paymentGateway.confirmPendingMandates();

  const storedText = [...(await dumpDatabase(server.database)), ...server.logLines].join('\n');
  expect(await client.getMandate(parent)).toMatchObject({ status: 'active', last4: '3456' });
  expect(storedText).not.toMatch(/\b000-?000\b|000123456/);
});

test('an enrolment awaits a pending mandate and becomes active with it', async () => {
  const booking = await client.enrolWithPendingMandate();

  await server.paymentGateway.confirmMandate(booking.providerMethodId);

  expect(booking.pendingReason).toBe('awaiting_mandate');
  expect((await client.getEnrolment(booking)).status).toBe('active');
});

test('a pending mandate is charged, and the payment activates the enrolment', async () => {
  const booking = await client.enrolWithPendingMandate();

  await client.advanceDays(8);
  await server.paymentGateway.settleProcessingPayments();

  expect((await client.getEnrolment(booking)).status).toBe('active');
});

test('a paid debit activates a mandate whose own webhook never arrived', async () => {
  const booking = await client.enrolWithPendingMandate();
  await client.advanceDays(8);

  await server.paymentGateway.settleProcessingPayments();

  expect((await client.getMandate(booking.parent)).status).toBe('active');
});

test('a mandate that fails starts the 14 days of an enrolment that awaits it', async () => {
  const booking = await client.enrolWithPendingMandate();

  await server.paymentGateway.failMandate(booking.providerMethodId);

  expect(await client.getEnrolment(booking)).toMatchObject({
    pendingReason: 'payment_failed',
    pendingUntil: '2027-02-08T09:00:00+11:00',
    invoice: { status: 'failed', failureReason: 'no_mandate' },
  });
});

test('a mandate that fails during a debit leaves the invoice processing', async () => {
  const booking = await client.enrolWithPendingMandate();
  await client.advanceDays(8);

  await server.paymentGateway.failMandate(booking.providerMethodId);

  expect(await client.getEnrolment(booking)).toMatchObject({
    pendingReason: 'payment_failed',
    invoice: { status: 'processing' },
  });
});

test('an enrolment keeps its capacity for as long as its mandate and debit are pending', async () => {
  const booking = await client.enrolWithPendingMandate();

  await client.advanceDays(8);
  await client.advanceDays(30);

  expect(await client.getEnrolment(booking)).toMatchObject({
    pendingReason: 'awaiting_mandate',
    pendingUntil: null,
  });
});

test('if the failure of a mandate is lost, its first debit fails it and starts the 14 days', async () => {
  const booking = await client.enrolWithPendingMandate();
  server.paymentGateway.webhooks.isHolding = true;
  await server.paymentGateway.failMandate(booking.providerMethodId);

  await client.advanceDays(8);

  expect((await client.getMandate(booking.parent)).status).toBe('failed');
  expect((await client.getEnrolment(booking)).pendingUntil).toBe('2027-02-16T09:00:00+11:00');
});

test('the old mandate stays until the new form is submitted, and is then revoked', async () => {
  const { parent, mandate } = await createPayingFamily(server);
  const { body: session } = await openForm(parent);
  expect((await client.getMandate(parent)).id).toBe(mandate.id);

  await server.paymentGateway.submitMandateForm(session.url, TEST_ACCOUNTS.insufficientFunds);
  await server.runJobs();

  expect(await client.getMandate(parent)).toMatchObject({ status: 'pending', last4: '2227' });
  expect([...server.paymentGateway.revokedMethodIds]).toEqual([mandate.providerMethodId]);
});

test('the events of two mandates in reverse order leave the newer one active', async () => {
  const parent = await createParent(server);
  server.paymentGateway.webhooks.isHolding = true;
  await client.submitMandate(parent, TEST_ACCOUNTS.closed);
  await client.submitMandate(parent);
  await server.paymentGateway.confirmPendingMandates();

  await server.paymentGateway.webhooks.deliverQueued({ isReversed: true });

  expect(await client.getMandate(parent)).toMatchObject({ status: 'active', last4: '3456' });
});

test('a revoked mandate stays revoked', async () => {
  const parent = await createParent(server);
  const { providerMethodId } = await client.submitMandate(parent);
  await server.request(parent).delete('/mandate').expect(204);

  await server.paymentGateway.confirmMandate(providerMethodId);

  expect((await client.getMandate(parent)).status).toBe('revoked');
});

test('a revocation is retried while the gateway is down', async () => {
  const { parent, mandate } = await createPayingFamily(server);
  server.paymentGateway.isUnavailable = true;
  await server.request(parent).delete('/mandate').expect(204);
  await server.runJobs();

  server.paymentGateway.isUnavailable = false;
  await server.runJobs();

  expect([...server.paymentGateway.revokedMethodIds]).toEqual([mandate.providerMethodId]);
});

test('a revocation through the bank notifies the parent', async () => {
  const parent = await createParent(server);
  const { providerMethodId } = await client.submitMandate(parent);

  await server.paymentGateway.revokeMandateAtBank(providerMethodId);

  expect(await client.listPushTitles(parent)).toEqual(['Your direct debit has stopped']);
});

test('a form that is submitted after account deletion is revoked', async () => {
  const parent = await createParent(server);
  const { body: session } = await openForm(parent);
  await server.database.deleteFrom('userProfiles').where('id', '=', parent.id).execute();

  const { providerMethodId } = await server.paymentGateway.submitMandateForm(session.url);
  await server.runJobs();

  expect([...server.paymentGateway.revokedMethodIds]).toEqual([providerMethodId]);
});

test('opening the form while the gateway is down gives a clear error', async () => {
  server.paymentGateway.isUnavailable = true;

  const response = await openForm(await createParent(server));

  expect(response.body).toMatchObject({ status: 503, code: 'payment_gateway_unavailable' });
});
