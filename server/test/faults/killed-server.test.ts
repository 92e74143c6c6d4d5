import { sql } from 'kysely';
import { beforeAll, expect, test, vi } from 'vitest';
import { SHORT_CHECK_INTERVAL_MS } from '../../src/modules/billing/attempt-schedule.ts';
import { listDueInvoices, lockInvoice } from '../../src/modules/billing/invoice-queries.ts';
import { createAdmin, createParent } from '../factories/users.ts';
import { BillingRun } from './support/billing-run.ts';
import { createAgent, useDeployment } from './support/deployment.ts';
import { PROCESS_TIMEOUTS } from './support/timeouts.ts';
import { waitUntil } from './support/wait-until.ts';

vi.setConfig(PROCESS_TIMEOUTS);

const deployment = useDeployment();
let instance;

beforeAll(async () => {
  instance = await deployment.startInstance();
});

async function killAndRestart() {
  await deployment.killInstances();
  deployment.relay.releaseReplies();
  instance = await deployment.startInstance();
}

test('a push that was being sent at a SIGKILL is sent again after five minutes', async () => {
  const { database, pushGateway, relay } = deployment;
  const parent = await createParent(deployment);
  pushGateway.isUnavailable = true;
  relay.holdReplies();
  await createAgent(instance, await createAdmin(deployment))
    .post('/notices')
    .send({ audienceType: 'everyone', title: 'Pool closed', body: 'Back on Monday.' })
    .expect(200);
  await waitUntil(async () => {
    expect(relay.heldReplyCount).toBeGreaterThan(0);
    expect(await deployment.listJobs('send_push')).toHaveLength(relay.heldReplyCount);
  });

  await killAndRestart();
  pushGateway.isUnavailable = false;
  await sql`
    update graphile_worker._private_jobs set locked_at = locked_at - interval '5 minutes'
  `.execute(database);

  await waitUntil(() =>
    expect(pushGateway.listPushes(parent.id)).toMatchObject([{ title: 'Pool closed' }]),
  );
});

test('a billing run that a SIGKILL interrupts charges every invoice once', async () => {
  const { database, relay } = deployment;
  const billingRun = await BillingRun.create(deployment, 20);
  // The lock stops the scan halfway. The held replies leave debits that only the provider knows.
  const dueInvoices = await listDueInvoices(database, '2027-12-31');
  const lockHolder = await database.startTransaction().execute();
  await lockInvoice(lockHolder, dueInvoices[10].id);
  relay.holdReplies();
  await billingRun.start();
  await waitUntil(() => expect(billingRun.listPayments()).not.toEqual([]));

  await killAndRestart();
  await lockHolder.rollback().execute();
  await deployment.advanceTime(SHORT_CHECK_INTERVAL_MS);
  await billingRun.waitUntilDebited();
  await deployment.settlePayments();

  await billingRun.expectPaidOnce();
});
