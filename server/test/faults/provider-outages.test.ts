import { afterEach, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { MailCatcher } from '../../dev/mail-catcher.ts';
import { SHORT_CHECK_INTERVAL_MS } from '../../src/modules/billing/attempt-schedule.ts';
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

afterEach(() => {
  deployment.paymentGateway.isUnavailable = false;
  deployment.pushGateway.isUnavailable = false;
  deployment.relay.releaseReplies();
});

async function expectHomeToLoad() {
  await createAgent(instance, await createParent(deployment))
    .get('/home')
    .expect(200);
}

function waitUntilJobFails(taskName) {
  return waitUntil(async () =>
    expect(await deployment.listJobs(taskName)).toContainEqual({ lastError: expect.any(String) }),
  );
}

function requestMandateForm(parent) {
  return createAgent(instance, parent)
    .post('/mandate/sessions')
    .send({ returnUrl: 'tumbleturn://payment-return' });
}

test('a code requested while SMTP is down arrives afterwards, and signs in', async () => {
  const email = 'priya@example.com';
  const agent = createAgent(instance);
  await agent.post('/auth/code/request').send({ email, purpose: 'sign_in' }).expect(204);
  await waitUntilJobFails('send_code');
  await expectHomeToLoad();

  const mailCatcher = new MailCatcher();
  await mailCatcher.start(deployment.smtpPort);
  onTestFinished(() => mailCatcher.stop());
  await waitUntil(async () => {
    await deployment.skipRetryDelays();
    expect(mailCatcher.mails).toHaveLength(1);
  });

  const [code] = mailCatcher.mails[0].subject.match(/\d{6}/);
  await agent.post('/auth/code/verify').send({ email, code }).expect(200);
});

test('a notice sent while push is down is in the inbox at once, and pushed afterwards', async () => {
  const { pushGateway } = deployment;
  const parent = await createParent(deployment);
  const title = 'Pool closed';
  pushGateway.isUnavailable = true;
  await createAgent(instance, await createAdmin(deployment))
    .post('/notices')
    .send({ audienceType: 'everyone', title, body: 'Back on Monday.' })
    .expect(200);
  await waitUntilJobFails('send_push');
  const inbox = await createAgent(instance, parent).get('/notifications').expect(200);
  expect(inbox.body.items).toMatchObject([{ title }]);

  pushGateway.isUnavailable = false;

  await waitUntil(async () => {
    await deployment.skipRetryDelays();
    expect(pushGateway.listPushes(parent.id)).toMatchObject([{ title }]);
  });
});

test('invoices that fall due while the gateway is down are charged once afterwards', async () => {
  const { paymentGateway } = deployment;
  const billingRun = await BillingRun.create(deployment, 5);
  paymentGateway.isUnavailable = true;
  await billingRun.start();
  await waitUntil(() => expect(paymentGateway.chargeCallCount).toBe(5));
  await expectHomeToLoad();

  paymentGateway.isUnavailable = false;
  await deployment.advanceTime(SHORT_CHECK_INTERVAL_MS);
  await billingRun.waitUntilDebited();
  await deployment.settlePayments();

  await billingRun.expectPaidOnce();
});

test('the direct debit form names the outage while the gateway is down', async () => {
  deployment.paymentGateway.isUnavailable = true;

  const response = await requestMandateForm(await createParent(deployment));

  expect(response.body).toMatchObject({ status: 503, code: 'payment_gateway_unavailable' });
});

test('requests that wait for an unresponsive gateway hold no database connection', async () => {
  const requestCount = 15;
  const parent = await createParent(deployment);
  deployment.relay.holdReplies();

  const responses = Promise.all(
    Array.from({ length: requestCount }, () => requestMandateForm(parent).expect(200)),
  );
  await waitUntil(() =>
    expect(deployment.relay.heldReplyCount).toBeGreaterThanOrEqual(requestCount),
  );

  await expectHomeToLoad();
  deployment.relay.releaseReplies();
  await responses;
});
