import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { startFakeHarness } from './fake-harness.ts';

let harness;
let gateway;

beforeEach(async () => {
  harness = await startFakeHarness();
  gateway = harness.gateway;
});
afterEach(() => harness.stop());

function chargeInvoice(providerMethodId = 'method') {
  const options = { idempotencyKey: 'key', providerMethodId, amountCents: 2500, description: '' };
  return gateway.chargeInvoice('invoice', options);
}

function listDeliveredTypes() {
  return harness.webhookRequests.map(({ rawBody, headers }) =>
    gateway.parseWebhook(rawBody, headers).map(({ type }) => type),
  );
}

test.each([
  ['decline', 'declined', 0],
  ['defer', 'deferred', 0],
  ['timeout_before_accepting', 'unknown', 0],
  ['timeout_after_accepting', 'unknown', 1],
])('behaviour %s returns %s and leaves %i payments', async (behaviour, outcome, paymentCount) => {
  gateway.nextChargeBehaviours.push(behaviour);

  expect((await chargeInvoice()).outcome).toBe(outcome);
  expect(gateway.payments).toHaveLength(paymentCount);
});

test('settle_before_returning delivers the webhook during the charge', async () => {
  gateway.nextChargeBehaviours.push('settle_before_returning');

  await chargeInvoice();

  expect(listDeliveredTypes()).toEqual([['payment.paid']]);
});

test.each([
  ['seed_insufficient', 'insufficient_funds'],
  ['seed_closed', 'account_closed'],
])('a debit under the unknown mandate %s fails with %s', async (methodId, failureReason) => {
  await chargeInvoice(methodId);

  await gateway.settleProcessingPayments();

  expect(gateway.getLastPayment()).toMatchObject({ status: 'failed', failureReason });
});

test('a late return leaves the paid total', async () => {
  const { providerPaymentId } = await chargeInvoice();
  await gateway.settlePayment(providerPaymentId);
  expect(gateway.getTotals().paidCents).toBe(2500);

  await gateway.failPayment(providerPaymentId);

  expect(gateway.getTotals().paidCents).toBe(0);
});

describe('held webhooks', () => {
  beforeEach(async () => {
    gateway.webhooks.isHolding = true;
    const { providerPaymentId } = await chargeInvoice();
    await gateway.settlePayment(providerPaymentId);
    await gateway.failPayment(providerPaymentId);
  });

  test.each([
    [{}, [['payment.paid'], ['payment.failed']]],
    [{ isReversed: true }, [['payment.failed'], ['payment.paid']]],
    [{ isBatched: true }, [['payment.paid', 'payment.failed']]],
    [
      { isDuplicated: true },
      [['payment.paid'], ['payment.paid'], ['payment.failed'], ['payment.failed']],
    ],
  ])('are delivered with the options %j', async (options, expectedTypes) => {
    await gateway.webhooks.deliverQueued(options);

    expect(listDeliveredTypes()).toEqual(expectedTypes);
  });

  test('can be dropped', async () => {
    gateway.webhooks.dropQueued();

    await gateway.webhooks.deliverQueued();

    expect(listDeliveredTypes()).toEqual([]);
  });
});
