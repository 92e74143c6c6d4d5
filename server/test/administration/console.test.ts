import { describe, expect, test } from 'vitest';
import { EnrolmentClient } from '../enrolments/support.ts';
import { createClass, createTerm } from '../factories/catalogue.ts';
import { createAdmin, createCoach } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';
import { createAdminAgent, createEnrolledFamily, createWaitingFamily } from './support.ts';

const server = useTestServer();
const client = new EnrolmentClient(server);

async function getSummary() {
  const admin = await createAdminAgent(server);
  return (await admin.get('/admin/console').expect(200)).body;
}

describe('set-up', () => {
  test('an empty database misses every step, in order', async () => {
    expect(await getSummary()).toMatchObject({
      term: null,
      missingSetupSteps: ['settings', 'term', 'program', 'coach', 'class'],
    });
  });

  test('a step is done once its record exists', async () => {
    await createTerm(server);
    await createCoach(server);

    expect((await getSummary()).missingSetupSteps).toEqual(['settings', 'program', 'class']);
  });

  test('a class that an administrator coaches completes it', async () => {
    await server.database.updateTable('settings').set({ schoolName: 'Wattle Bay' }).execute();
    await createClass(server, { coachId: (await createAdmin(server)).id });

    expect((await getSummary()).missingSetupSteps).toEqual([]);
  });
});

test.each([
  ['2027-01-25', { name: 'Term 1', weekNumber: null, hasEnded: false }],
  ['2027-02-08', { name: 'Term 1', weekNumber: 2, weekCount: 10 }],
  ['2027-04-07', { name: 'Term 2', weekNumber: null, hasEnded: false }],
  ['2027-07-03', { name: 'Term 2', weekNumber: null, hasEnded: true }],
])('on %s the term is %j', async (date, expectedTerm) => {
  server.clock.setVenueTime(date);
  await createTerm(server, { name: 'Term 2', startDate: '2027-04-27', endDate: '2027-07-02' });
  await createTerm(server, { name: 'Term 1' });

  expect((await getSummary()).term).toMatchObject(expectedTerm);
});

test("the counts cover this term's live enrolments only", async () => {
  const { id: classId } = await createClass(server, { capacity: 3 });
  const nextTerm = await createTerm(server, { startDate: '2027-04-27', endDate: '2027-07-02' });
  await createEnrolledFamily(server, { classId });
  await createEnrolledFamily(server, { classId, status: 'cancelled' });
  await createWaitingFamily(server, { classId });
  await createEnrolledFamily(server, {
    classId: (await createClass(server, { termId: nextTerm.id })).id,
  });

  expect((await getSummary()).term).toMatchObject({
    classCount: 1,
    enrolledCount: 1,
    waitingCount: 1,
    percentFull: 33,
  });
});

describe('money', () => {
  test('a draft invoice is not collected', async () => {
    await client.enrolInNewClass();

    expect((await getSummary()).term.collectedCents).toBe(0);
  });

  test('a refund is subtracted from the amount collected', async () => {
    const { invoiceId } = await client.enrolAndPay();
    const admin = await createAdminAgent(server);

    await admin
      .post(`/admin/invoices/${invoiceId}/refunds`)
      .send({ amountCents: 5000, reason: 'Pool closure' })
      .expect(204);
    await server.runBackgroundWork();

    expect((await getSummary()).term.collectedCents).toBe(20_000);
  });

  test("a deleted account's payment stays collected", async () => {
    const { parent } = await client.enrolAndPay();
    server.clock.setVenueTime('2027-02-10');

    await server.request(parent).delete('/me').expect(204);

    expect((await getSummary()).term.collectedCents).toBe(25_000);
  });

  test('a failed payment is listed with its deadline', async () => {
    await client.enrolAndFailDebit();

    expect((await getSummary()).failedPayments).toEqual({
      count: 1,
      amountCents: 25_000,
      firstDeadline: '2027-02-16T09:00:00+11:00',
    });
  });
});
