import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/time/clock.ts';
import { EnrolmentClient } from '../enrolments/support.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const client = new EnrolmentClient(server);

async function sendRetry(booking) {
  await client.retry(booking).expect(204);
  await server.runJobs();
  return server.paymentGateway.getLastPayment().providerPaymentId;
}

test('a failed debit is emailed with its cause and deadline', async () => {
  const booking = await client.enrolAndFailDebit();

  await server.runJobs();

  const [mail] = server.mailer.listMails(booking.parent.email);
  expect(mail.text).toContain("There wasn't enough money in the account.");
  expect(mail.text).toContain('Retry by Tue 16 Feb, 9:00 am');
});

test('the enrolment is active again only once the retry is paid', async () => {
  const booking = await client.enrolAndFailDebit();

  await sendRetry(booking);
  expect((await client.getEnrolment(booking)).pendingReason).toBe('payment_failed');
  await server.paymentGateway.settleProcessingPayments();

  expect((await client.getEnrolment(booking)).status).toBe('active');
});

test.each([
  ['account_closed', 'failed'],
  ['no_such_account', 'failed'],
  ['debit_not_authorised', 'failed'],
  ['insufficient_funds', 'active'],
])('after %s the mandate is %s', async (failureReason, expectedStatus) => {
  const booking = await client.enrolAndDebit();

  await server.paymentGateway.failPayment(booking.providerPaymentId, failureReason);

  expect((await client.getMandate(booking.parent)).status).toBe(expectedStatus);
});

test('after a closed account, a retry needs a new mandate and uses it', async () => {
  const booking = await client.enrolAndDebit();
  await server.paymentGateway.failPayment(booking.providerPaymentId, 'account_closed');
  expect((await client.retry(booking)).body.code).toBe('mandate_required');

  const { providerMethodId } = await client.submitMandate(booking.parent);
  await sendRetry(booking);

  expect(server.paymentGateway.getLastPayment().providerMethodId).toBe(providerMethodId);
});

test("the closure of a replaced account does not fail the parent's new mandate", async () => {
  const booking = await client.enrolAndDebit();
  await client.submitMandate(booking.parent);

  await server.paymentGateway.failPayment(booking.providerPaymentId, 'account_closed');

  expect((await client.getMandate(booking.parent)).status).toBe('pending');
});

test('a paid invoice cannot be retried', async () => {
  expect((await client.retry(await client.enrolAndPay())).body.code).toBe('invoice_not_failed');
});

test('reminders go out on days 7 and 12', async () => {
  const booking = await client.enrolAndFailDebit();
  const reminderDays = [];

  for (let day = 1; day <= 13; day += 1) {
    await client.advanceDays(1);
    const titles = await client.listPushTitles(booking.parent);
    const reminderCount = titles.filter((title) => title.startsWith('Reminder')).length;
    while (reminderDays.length < reminderCount) reminderDays.push(day);
  }

  expect(reminderDays).toEqual([7, 12]);
});

test('the enrolment is cancelled 14 days after the first failure, not the latest', async () => {
  const booking = await client.enrolAndFailDebit();
  await client.advanceDays(10);
  await server.paymentGateway.failPayment(await sendRetry(booking));

  await client.advanceTime(4 * DAY_MS - 1);
  expect((await client.getEnrolment(booking)).status).toBe('pending_payment');
  await client.advanceTime(1);

  expect((await client.getEnrolment(booking)).cancellationReason).toBe('non_payment');
});

test('the enrolment is not cancelled while a retry is processing', async () => {
  const booking = await client.enrolAndFailDebit();
  await client.advanceDays(13);
  await sendRetry(booking);

  await client.advanceDays(3);
  await server.paymentGateway.settleProcessingPayments();

  expect((await client.getEnrolment(booking)).status).toBe('active');
});
