import { expect, test } from 'vitest';
import { createAdminAgent } from '../administration/support.ts';
import { createPayingFamily } from '../factories/billing.ts';
import { createClass } from '../factories/catalogue.ts';
import { createChild, createParent } from '../factories/users.ts';
import { countBlockedSessions } from '../support/blocked-sessions.ts';
import { useTestServer } from '../support/test-server.ts';
import { EnrolmentClient } from './support.ts';

const server = useTestServer();
const client = new EnrolmentClient(server);

const LOWER_ID = '00000000-0000-4000-8000-000000000001';
const HIGHER_ID = '00000000-0000-4000-8000-000000000002';
const POLL_OPTIONS = { timeout: 10_000 };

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

/** Two siblings await one mandate. The invoice that is stored first has the higher ID. */
async function createSiblingDrafts(classId) {
  const parent = await createParent(server);
  const { providerMethodId } = await client.submitMandate(parent);
  for (const id of [HIGHER_ID, LOWER_ID]) {
    const child = await createChild(server, parent);
    const { id: enrolmentId } = await client.enrol({ parent, child }, { classId });
    await server.database
      .updateTable('invoices')
      .set({ id })
      .where('enrolmentId', '=', enrolmentId)
      .execute();
  }
  return providerMethodId;
}

test('a failed mandate and a repricing of its drafts do not deadlock', async () => {
  const { id: classId, sessions } = await createClass(server);
  const providerMethodId = await createSiblingDrafts(classId);
  const admin = await createAdminAgent(server);

  // The lock holds both requests until each is about to lock the invoices.
  const requests = await server.database.transaction().execute(async (transaction) => {
    await transaction.selectFrom('invoices').where('id', '=', LOWER_ID).forUpdate().execute();
    const webhook = server.paymentGateway.failMandate(providerMethodId);
    await expect.poll(() => countBlockedSessions(server.database), POLL_OPTIONS).toBe(1);
    const cancellation = admin
      .post(`/admin/sessions/${sessions[0].id}/cancel`)
      .send({ reason: 'The pool is closed for repairs.' })
      .then((response) => response.status);
    await expect.poll(() => countBlockedSessions(server.database), POLL_OPTIONS).toBe(2);
    return { webhook, cancellation };
  });

  await expect(requests.webhook).resolves.toBeUndefined();
  expect(await requests.cancellation).toBe(204);
});
