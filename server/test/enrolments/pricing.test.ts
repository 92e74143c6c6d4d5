import { expect, test } from 'vitest';
import { createPayingFamily } from '../factories/billing.ts';
import { createClass, createProgram } from '../factories/catalogue.ts';
import { createFamily } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';
import { EnrolmentClient } from './support.ts';

const server = useTestServer();
const client = new EnrolmentClient(server);

async function quoteNewClass(overrides = {}) {
  const { id: classId } = await createClass(server, overrides);
  return client.getQuote(await createPayingFamily(server), { classId });
}

test('after 3 of 10 sessions, the quote lists 7 dates for 17500 cents, due today', async () => {
  server.clock.setVenueTime('2027-02-22');

  const quote = await quoteNewClass();

  expect(quote).toMatchObject({ amountCents: 17_500, gstCents: 1591, dueDate: '2027-02-22' });
  expect(quote.pastDates).toEqual(['2027-02-02', '2027-02-09', '2027-02-16']);
  expect(quote.chargedDates).toHaveLength(7);
});

test('before the term, the invoice is a draft that is due on its start date', async () => {
  const booking = await client.enrolInNewClass();

  await server.runBackgroundWork();

  expect(await client.getInvoice(booking)).toMatchObject({
    status: 'draft',
    amountCents: 25_000,
    dueDate: '2027-02-02',
  });
});

test('at 08:00 on 24 February, still 23 February in UTC, the invoice is 15000 cents', async () => {
  server.clock.setVenueTime('2027-02-24', '08:00');

  const booking = await client.enrolInNewClass();

  expect((await client.getInvoice(booking)).amountCents).toBe(15_000);
});

test.each([
  ['2027-03-30', '2027-03-30T05:00:00.000Z'],
  ['2027-04-06', '2027-04-06T06:00:00.000Z'],
])('free cancellation on %s ends at 16:00 local, which is %s', async (date, expectedInstant) => {
  server.clock.setVenueTime(date);

  const quote = await quoteNewClass();

  expect(new Date(quote.freeCancellationUntil).toISOString()).toBe(expectedInstant);
});

test('a cancelled session is not charged', async () => {
  const { id: classId, sessions } = await createClass(server);
  await server.database
    .updateTable('classSessions')
    .set({ cancelledAt: server.clock.getNow() })
    .where('id', '=', sessions[4].id)
    .execute();

  const quote = await client.getQuote(await createFamily(server), { classId });

  expect(quote.amountCents).toBe(22_500);
});

test('a GST-free program has no GST', async () => {
  const program = await createProgram(server, { isTaxable: false });

  expect((await quoteNewClass({ programId: program.id })).gstCents).toBe(0);
});

test('an outdated expectedAmountCents is refused with the current price', async () => {
  const { id: classId } = await createClass(server);
  const family = await createPayingFamily(server);

  const response = await client.requestEnrolment(family, { classId }, { expectedAmountCents: 100 });

  expect(response.body).toMatchObject({ code: 'quote_changed', values: { amountCents: 25_000 } });
  expect((await client.getQuote(family, { classId })).enrolment).toBeNull();
});

test('a zero price needs no mandate and makes no gateway call', async () => {
  server.clock.setVenueTime('2027-02-02');
  const { id: classId } = await createClass(server, { pricePerSessionCents: 0 });

  const booking = await client.enrol(await createFamily(server), { classId });
  await server.runBackgroundWork();

  expect(booking.status).toBe('active');
  expect(server.paymentGateway.chargeCallCount).toBe(0);
});
