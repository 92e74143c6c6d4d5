import { expect, test } from 'vitest';
import { createPayingFamily } from '../factories/billing.ts';
import { createClass } from '../factories/catalogue.ts';
import { useTestServer } from '../support/test-server.ts';
import { EnrolmentClient } from './support.ts';

const server = useTestServer();
const client = new EnrolmentClient(server);

function repeatConcurrently(count, work) {
  return Promise.all(Array.from({ length: count }, work));
}

function sendEnrolment({ parent, child }, classId) {
  const body = { childId: child.id, classId, expectedAmountCents: 25_000 };
  return server.request(parent).post('/enrolments').send(body);
}

test.each([
  [10, 1],
  [100, 20],
])('of %i parents at once, %i enrol and the rest wait in order', async (parentCount, capacity) => {
  const { id: classId } = await createClass(server, { capacity });
  const families = await repeatConcurrently(parentCount, () => createPayingFamily(server));

  const responses = await Promise.all(families.map((family) => sendEnrolment(family, classId)));

  const positions = responses.flatMap(({ body }) => body.waitlistPos ?? []).sort((a, b) => a - b);
  expect(responses.filter(({ body }) => body.status === 'active')).toHaveLength(capacity);
  expect(positions).toEqual(
    Array.from({ length: parentCount - capacity }, (_, index) => index + 1),
  );
});

test('a repeated request creates one enrolment and one invoice', async () => {
  const { id: classId } = await createClass(server);
  const family = await createPayingFamily(server);

  const responses = await repeatConcurrently(4, () => sendEnrolment(family, classId).expect(200));

  expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
  expect((await server.request(family.parent).get('/invoices')).body.items).toHaveLength(1);
});

test('of two overlapping classes requested at once, one is refused', async () => {
  const classes = [await createClass(server), await createClass(server)];
  const family = await createPayingFamily(server);

  const responses = await Promise.all(classes.map(({ id }) => sendEnrolment(family, id)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a cancellation that is sent twice makes an offer to the first child only', async () => {
  const { holder, first, second } = await client.fillClass();

  await repeatConcurrently(2, () => client.cancel(holder).expect(204));

  expect(await client.listPushTitles(first.parent)).toEqual(['A spot has opened for Anika']);
  expect(await client.getEnrolment(second)).toMatchObject({ status: 'waitlisted', waitlistPos: 1 });
});

test('two instances that scan at once debit an invoice once', async () => {
  await client.enrolInNewClass();
  server.clock.setVenueTime('2027-02-02');

  await repeatConcurrently(2, () => server.runBackgroundWork());

  expect(server.paymentGateway.payments).toHaveLength(1);
});

test('two retries at once debit once', async () => {
  const booking = await client.enrolAndFailDebit();

  await repeatConcurrently(2, () => client.retry(booking).expect(204));
  await server.runJobs();

  expect(server.paymentGateway.getTotals().processingCents).toBe(25_000);
});
