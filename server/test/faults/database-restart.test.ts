import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { migrateDatabase } from '../../src/database/migrate.ts';
import { SHORT_CHECK_INTERVAL_MS } from '../../src/modules/billing/attempt-schedule.ts';
import { createParent } from '../factories/users.ts';
import { BillingRun } from './support/billing-run.ts';
import { createAgent, Deployment } from './support/deployment.ts';
import { usePrivateCluster } from './support/private-cluster.ts';
import { PROCESS_TIMEOUTS } from './support/timeouts.ts';
import { waitUntil } from './support/wait-until.ts';

vi.setConfig(PROCESS_TIMEOUTS);

const CLIENT_COUNT = 3;
const MAX_REQUESTS_PER_CLIENT = 2000;
const REQUEST_INTERVAL_MS = 20;

const cluster = usePrivateCluster();
const deployment = new Deployment();
let instance;

beforeAll(async () => {
  const databaseUrl = await cluster.createDatabase('tumbleturn');
  await migrateDatabase(databaseUrl);
  await deployment.start(databaseUrl);
  instance = await deployment.startInstance();
});
afterAll(() => deployment.stop());

/** Parents who keep adding children. `responses` holds each response, or the network error. */
async function startWriteLoad() {
  const child = { lastName: 'Nair', dob: '2013-06-15', swimmingAbility: 'none' };
  const parents = await Promise.all(
    Array.from({ length: CLIENT_COUNT }, () => createParent(deployment)),
  );
  const responses = [];
  let isRunning = true;
  const clients = parents.map(async (parent) => {
    for (let index = 0; isRunning && index < MAX_REQUESTS_PER_CLIENT; index += 1) {
      const request = createAgent(instance, parent)
        .post('/children')
        .send({ ...child, firstName: `Child ${index}` });
      responses.push(await request.catch((error) => ({ status: error.code })));
      await sleep(REQUEST_INTERVAL_MS);
    }
  });
  return {
    responses,
    waitForStatus: (status) => waitUntil(() => expect(responses.at(-1)?.status).toBe(status)),
    async stop() {
      isRunning = false;
      await Promise.all(clients);
    },
  };
}

test.each(['fast', 'immediate'])(
  'during a restart in %s mode, each write is either stored or answered with 503',
  async (mode) => {
    const load = await startWriteLoad();
    await load.waitForStatus(200);

    await cluster.stop(mode);
    await load.waitForStatus(503);
    await cluster.start();
    await load.waitForStatus(200);
    await load.stop();

    const storedChildren = await deployment.database.selectFrom('children').select('id').execute();
    const acknowledgedIds = load.responses.flatMap(({ body }) => body?.id ?? []);
    expect(new Set(load.responses.map(({ status }) => status))).toEqual(new Set([200, 503]));
    expect(storedChildren.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledgedIds));
  },
);

test('the worker and the scans finish a billing run that a restart interrupts', async () => {
  const billingRun = await BillingRun.create(deployment, 20);
  deployment.relay.holdReplies();
  await billingRun.start();
  await waitUntil(() => expect(billingRun.listPayments()).not.toEqual([]));

  await cluster.stop('fast');
  // The running jobs now end while neither their result nor their failure can be stored.
  deployment.relay.releaseReplies();
  await createAgent(instance).get('/health').expect(503);
  await cluster.start();
  await deployment.advanceTime(SHORT_CHECK_INTERVAL_MS);
  await billingRun.waitUntilDebited();
  await deployment.settlePayments();

  await billingRun.expectPaidOnce();
});
