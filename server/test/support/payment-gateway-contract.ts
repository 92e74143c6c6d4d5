import { randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import type { PaymentGateway } from '../../src/gateways/payment-gateway.ts';

export interface WebhookRequest {
  rawBody: Buffer;
  headers: IncomingHttpHeaders;
}

/** Drives a provider's sandbox. Each action resolves once its webhooks are in `webhookRequests`. */
export interface GatewayHarness {
  gateway: PaymentGateway;
  webhookRequests: WebhookRequest[];
  /** Submits the direct debit form at `url` with an account that behaves as `accountType`. */
  submitMandateForm(url: string, accountType: 'paying' | 'insufficientFunds'): Promise<unknown>;
  submitCardCheckout(url: string): Promise<unknown>;
  confirmMandate(providerMethodId: string): Promise<void>;
  settlePayment(providerPaymentId: string): Promise<void>;
  /** Makes every later call to the provider fail. */
  disconnect(): void;
  stop(): Promise<void>;
}

const RETURN_URL = 'tumbleturn://payment-return';
const AMOUNT = { amountCents: 17_500, description: 'Invoice 1001' };
const CUSTOMER = {
  email: 'priya@example.com',
  fullName: 'Priya Nair',
  sellerName: 'Wattle Bay Aquatics',
  returnUrl: RETURN_URL,
};

/** Declares the tests that every PaymentGateway adapter must pass. */
export function describePaymentGatewayContract(startHarness: () => Promise<GatewayHarness>): void {
  let harness: GatewayHarness;
  let gateway: PaymentGateway;
  let parentId: string;
  let invoiceId: string;
  let idempotencyKey: string;

  beforeEach(async () => {
    harness = await startHarness();
    gateway = harness.gateway;
    parentId = randomUUID();
    invoiceId = randomUUID();
    idempotencyKey = randomUUID();
  });
  afterEach(() => harness.stop());

  function listEvents() {
    return harness.webhookRequests.flatMap(
      ({ rawBody, headers }) => gateway.parseWebhook(rawBody, headers) ?? [],
    );
  }

  async function createMandate(accountType: 'paying' | 'insufficientFunds' = 'paying') {
    const { url } = await gateway.createMandateSession(parentId, CUSTOMER);
    await harness.submitMandateForm(url, accountType);
    const event = listEvents().findLast(({ type }) => type === 'mandate.pending');
    if (event?.type !== 'mandate.pending') throw new Error('no mandate.pending event arrived');
    return event.mandate;
  }

  function chargeMandate({ providerMethodId }: { providerMethodId: string }) {
    return gateway.chargeInvoice(invoiceId, { ...AMOUNT, idempotencyKey, providerMethodId });
  }

  async function createSettledDebit(accountType?: 'insufficientFunds') {
    const result = await chargeMandate(await createMandate(accountType));
    if (result.outcome !== 'accepted') throw new Error(`charge outcome is ${result.outcome}`);
    await harness.settlePayment(result.providerPaymentId);
    return result.providerPaymentId;
  }

  function createCheckout() {
    const options = { ...AMOUNT, idempotencyKey, returnUrl: RETURN_URL };
    return gateway.createCardCheckoutSession(invoiceId, options);
  }

  describe('mandates', () => {
    test('an unsubmitted form emits no event', async () => {
      await gateway.createMandateSession(parentId, CUSTOMER);

      expect(listEvents()).toEqual([]);
    });

    test('a submitted form emits mandate.pending with no bank detail but last4', async () => {
      expect(await createMandate()).toEqual({
        parentId,
        providerCustomerId: expect.any(String),
        providerMethodId: expect.any(String),
        last4: expect.stringMatching(/^\d{4}$/),
        submittedAt: expect.any(Date),
      });
    });

    test('a later mandate has a later submittedAt', async () => {
      const first = await createMandate();
      const second = await createMandate();

      expect(second.submittedAt.getTime()).toBeGreaterThan(first.submittedAt.getTime());
    });

    test('a confirmation emits mandate.active', async () => {
      const mandate = await createMandate();

      await harness.confirmMandate(mandate.providerMethodId);

      expect(listEvents().at(-1)).toMatchObject({ type: 'mandate.active', mandate });
    });

    test('revoking a revoked mandate succeeds', async () => {
      const { providerMethodId } = await createMandate();
      await gateway.revokeMandate(providerMethodId);

      await expect(gateway.revokeMandate(providerMethodId)).resolves.toBeUndefined();
    });
  });

  describe('debits', () => {
    test('a charge under a pending mandate is accepted and processing', async () => {
      const result = await chargeMandate(await createMandate());

      expect(result.outcome).toBe('accepted');
      expect(await gateway.findPayment(idempotencyKey)).toMatchObject({ status: 'processing' });
    });

    test('a repeated idempotencyKey returns the first payment', async () => {
      const mandate = await createMandate();

      expect(await chargeMandate(mandate)).toEqual(await chargeMandate(mandate));
    });

    test('a charge under a revoked mandate is declined', async () => {
      const mandate = await createMandate();
      await gateway.revokeMandate(mandate.providerMethodId);

      expect((await chargeMandate(mandate)).outcome).toBe('declined');
    });

    test('a paid debit is reported by webhook and by findPayment', async () => {
      const providerPaymentId = await createSettledDebit();

      const expectedEvent = { type: 'payment.paid', idempotencyKey, providerPaymentId };
      expect(listEvents().at(-1)).toMatchObject(expectedEvent);
      expect(await gateway.findPayment(idempotencyKey)).toMatchObject({ status: 'paid' });
    });

    test('a failed debit is reported with its failureReason', async () => {
      await createSettledDebit('insufficientFunds');

      const failureReason = 'insufficient_funds';
      expect(listEvents().at(-1)).toMatchObject({ type: 'payment.failed', failureReason });
      expect(await gateway.findPayment(idempotencyKey)).toMatchObject({ failureReason });
    });

    test('findPayment returns null for an unknown idempotencyKey', async () => {
      expect(await gateway.findPayment(idempotencyKey)).toBeNull();
    });
  });

  describe('card checkout', () => {
    test('a repeated idempotencyKey returns the same session', async () => {
      expect(await createCheckout()).toEqual(await createCheckout());
    });

    test('an unpaid session has no payment', async () => {
      await createCheckout();

      expect(await gateway.findPayment(idempotencyKey)).toBeNull();
    });

    test('a paid session emits payment.paid with its idempotencyKey', async () => {
      await harness.submitCardCheckout((await createCheckout()).url);

      expect(listEvents()).toMatchObject([{ type: 'payment.paid', idempotencyKey }]);
    });
  });

  describe('refunds', () => {
    test('a repeated idempotencyKey returns the first refund', async () => {
      const providerPaymentId = await createSettledDebit();
      const options = { idempotencyKey: randomUUID(), amountCents: AMOUNT.amountCents };

      const first = await gateway.refundPayment(providerPaymentId, options);

      expect(await gateway.refundPayment(providerPaymentId, options)).toEqual(first);
    });

    test('findRefund finds a refund by its idempotencyKey', async () => {
      const options = { idempotencyKey: randomUUID(), amountCents: AMOUNT.amountCents };
      const refund = await gateway.refundPayment(await createSettledDebit(), options);

      expect(await gateway.findRefund(options.idempotencyKey)).toEqual(refund);
    });

    test('findRefund returns null for an unknown idempotencyKey', async () => {
      expect(await gateway.findRefund(randomUUID())).toBeNull();
    });

    test('a failed debit cannot be refunded', async () => {
      const providerPaymentId = await createSettledDebit('insufficientFunds');
      const options = { idempotencyKey: randomUUID(), amountCents: 100 };

      await expect(gateway.refundPayment(providerPaymentId, options)).rejects.toThrow();
    });

    test('refunds cannot exceed the payment', async () => {
      const providerPaymentId = await createSettledDebit();
      const refundCents = (amountCents: number) =>
        gateway.refundPayment(providerPaymentId, { idempotencyKey: randomUUID(), amountCents });
      await refundCents(10_000);

      await expect(refundCents(7501)).rejects.toThrow();
    });
  });

  describe('webhooks', () => {
    test('each event has its own ID', async () => {
      await createSettledDebit();

      const eventIds = listEvents().map(({ id }) => id);
      expect(new Set(eventIds).size).toBe(eventIds.length);
    });

    test('a changed body is refused', async () => {
      await createMandate();
      const { rawBody, headers } = harness.webhookRequests[0]!;

      expect(gateway.parseWebhook(Buffer.concat([rawBody, Buffer.from(' ')]), headers)).toBeNull();
    });

    test('a request without a signature is refused', async () => {
      await createMandate();

      expect(gateway.parseWebhook(harness.webhookRequests[0]!.rawBody, {})).toBeNull();
    });
  });

  describe('an unreachable provider', () => {
    test('makes chargeInvoice return unknown', async () => {
      const mandate = await createMandate();
      harness.disconnect();

      expect(await chargeMandate(mandate)).toEqual({ outcome: 'unknown' });
    });

    test('makes findPayment reject, because null would cause a second charge', async () => {
      harness.disconnect();

      await expect(gateway.findPayment(idempotencyKey)).rejects.toThrow();
    });

    test('makes findRefund reject, because null would cancel a refund that was sent', async () => {
      harness.disconnect();

      await expect(gateway.findRefund(idempotencyKey)).rejects.toThrow();
    });
  });
}
