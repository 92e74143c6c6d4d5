import { expect, test } from 'vitest';
import { cancelOfferingEnrolments } from '../../src/modules/enrolments/cancel-offering-enrolments.ts';
import { repriceClassInvoices } from '../../src/modules/enrolments/reprice-class-invoices.ts';
import { useTestServer } from '../support/test-server.ts';
import { EnrolmentClient } from './support.ts';

const server = useTestServer();
const client = new EnrolmentClient(server);

function cancelClass(target) {
  return client.callInTransaction((context) => cancelOfferingEnrolments(context, target));
}

function cancelLastSession({ classRow }) {
  return client.callInTransaction(async (context) => {
    await context.database
      .updateTable('classSessions')
      .set({ cancelledAt: context.now })
      .where('id', '=', classRow.sessions.at(-1).id)
      .execute();
    await repriceClassInvoices(context, classRow.id);
  });
}

test('cancelling a class refunds the sessions that have not started', async () => {
  const booking = await client.enrolAndPay();
  server.clock.setVenueTime('2027-02-20');

  await cancelClass(booking.target);
  await server.runJobs();

  expect(server.paymentGateway.getTotals().refundedCents).toBe(17_500);
});

test('cancelling a class refunds the remaining sessions once a processing debit settles', async () => {
  const booking = await client.enrolAndDebit();
  server.clock.setVenueTime('2027-02-03');
  await cancelClass(booking.target);

  await server.paymentGateway.settleProcessingPayments();

  expect(await client.getInvoice(booking)).toMatchObject({ status: 'paid', refundedCents: 22_500 });
});

test('cancelling a class voids drafts and tells the waitlist, with no offer', async () => {
  const { holder, first, target } = await client.fillClass();

  await cancelClass(target);

  expect((await client.getInvoice(holder)).status).toBe('void');
  expect(await client.listPushTitles(first.parent)).toEqual(['15A Girls squad is cancelled']);
});

test('a cancelled session reprices a draft at its quoted price', async () => {
  const booking = await client.enrolInNewClass();
  await server.database.updateTable('classes').set({ pricePerSessionCents: 9900 }).execute();

  await cancelLastSession(booking);

  expect(await client.getInvoice(booking)).toMatchObject({ amountCents: 22_500, gstCents: 2045 });
});

test('a cancelled session leaves a charged invoice unchanged', async () => {
  const booking = await client.enrolAndDebit();

  await cancelLastSession(booking);

  expect((await client.getInvoice(booking)).amountCents).toBe(25_000);
});
