import { beforeAll, expect, test, vi } from 'vitest';
import { RATE_LIMITS } from '../../src/modules/auth/rate-limits.ts';
import { DAY_MS } from '../../src/time/clock.ts';
import { createPayingFamily } from '../factories/billing.ts';
import { createClass } from '../factories/catalogue.ts';
import { createEvent } from '../factories/news.ts';
import { createParent } from '../factories/users.ts';
import { BillingRun } from './support/billing-run.ts';
import { createAgent, useDeployment } from './support/deployment.ts';
import { PROCESS_TIMEOUTS } from './support/timeouts.ts';
import { waitUntil } from './support/wait-until.ts';

vi.setConfig(PROCESS_TIMEOUTS);

const deployment = useDeployment();
let instances;

beforeAll(async () => {
  instances = await Promise.all([deployment.startInstance(), deployment.startInstance()]);
});

test('of 30 parents who enrol through both instances at once, only 5 get the 5 spots', async () => {
  const { id: classId } = await createClass(deployment, { capacity: 5 });
  const families = await Promise.all(
    Array.from({ length: 30 }, () => createPayingFamily(deployment)),
  );

  const responses = await Promise.all(
    families.map(({ parent, child }, index) =>
      createAgent(instances[index % 2], parent)
        .post('/enrolments')
        .send({ childId: child.id, classId, expectedAmountCents: 25_000 })
        .expect(200),
    ),
  );

  const waitlistPositions = responses.flatMap(({ body }) => body.waitlistPos ?? []);
  expect(responses.filter(({ body }) => body.status === 'active')).toHaveLength(5);
  expect(new Set(waitlistPositions).size).toBe(25);
});

test('each invoice is charged once, although both instances scan and get each webhook', async () => {
  const billingRun = await BillingRun.create(deployment, 20);

  await billingRun.start();
  await billingRun.waitUntilDebited();
  await deployment.settlePayments();

  await billingRun.expectPaidOnce();
});

test("an event's reminder is stored and pushed once for each parent", async () => {
  const parents = await Promise.all(Array.from({ length: 10 }, () => createParent(deployment)));
  const startsAt = new Date(deployment.clock.getNow().getTime() + 2 * DAY_MS);
  const event = await createEvent(deployment, { startsAt, endsAt: new Date(+startsAt + DAY_MS) });

  await deployment.advanceTime(DAY_MS);
  await waitUntil(async () => {
    expect(deployment.pushGateway.listPushes(parents[0].id)).not.toEqual([]);
    expect(await deployment.listJobs('send_broadcast')).toEqual([]);
    expect(await deployment.listJobs('send_push')).toEqual([]);
  });

  for (const parent of parents) {
    const inbox = await createAgent(instances[0], parent).get('/notifications');
    expect(inbox.body.items).toMatchObject([{ subject: { id: event.id } }]);
    expect(deployment.pushGateway.listPushes(parent.id)).toHaveLength(1);
  }
});

test("one email's sign-in limit holds across instances and spares the rest of its IP address", async () => {
  const post = (index, path, body) =>
    createAgent(instances[index % 2])
      .post(path)
      .send(body);
  const credentials = { email: 'priya@example.com', password: 'not the password' };
  for (let index = 0; index < RATE_LIMITS.passwordAttempt.points; index += 1) {
    await post(index, '/auth/login', credentials).expect(422);
  }
  await post(0, '/auth/login', credentials).expect(429);

  const responses = await Promise.all(
    Array.from({ length: 200 }, (_, index) =>
      post(index, '/auth/code/request', { email: `parent${index}@example.com` }),
    ),
  );

  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([204]));
});
