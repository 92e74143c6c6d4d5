import type { GatewayFailureReason } from '../../src/gateways/payment-gateway.ts';
import type { Clock } from '../../src/time/clock.ts';
import {
  createProviderId,
  requireRecord,
  sumCents,
  type CheckoutSession,
  type FakeMandate,
  type FakePayment,
  type FakeRefund,
  type MandateSession,
} from './records.ts';
import { getAccountBySuffix, TEST_ACCOUNTS, type TestAccount } from './test-accounts.ts';
import { WebhookSender } from './webhook-sender.ts';

type NewPayment = Omit<FakePayment, 'providerPaymentId' | 'status' | 'failureReason' | 'createdAt'>;

/**
 * The provider's records, and commands for what a parent or a bank does. Each command resolves
 * after its webhook was answered, unless `webhooks.isHolding` is true.
 */
export class FakeProvider {
  readonly webhooks: WebhookSender;
  readonly mandateSessions: MandateSession[] = [];
  readonly checkoutSessions: CheckoutSession[] = [];
  readonly mandates: FakeMandate[] = [];
  readonly payments: FakePayment[] = [];
  readonly refunds: FakeRefund[] = [];

  constructor(
    webhookUrl: string,
    private readonly clock: Clock,
  ) {
    this.webhooks = new WebhookSender(webhookUrl);
  }

  /** Submits the direct debit form at `url` without a browser, and emits `mandate.pending`. */
  async submitMandateForm(url: string, account: TestAccount = TEST_ACCOUNTS.paying) {
    const session = this.completeSession(this.mandateSessions, url);
    // A test clock stands still, and `submittedAt` must order a parent's mandates.
    const previousTime = this.mandates.at(-1)?.submittedAt.getTime() ?? 0;
    const mandate: FakeMandate = {
      parentId: session.parentId,
      fullName: session.fullName,
      providerCustomerId: `customer_${session.parentId}`,
      providerMethodId: createProviderId('method'),
      last4: account.accountNumber.slice(-4),
      submittedAt: new Date(Math.max(this.clock.getNow().getTime(), previousTime + 1)),
      account,
      status: 'pending',
    };
    this.mandates.push(mandate);
    await this.setMandateStatus(mandate.providerMethodId, 'pending');
    return mandate;
  }

  /** Pays the card checkout at `url` without a browser, and emits `payment.paid`. */
  async submitCardCheckout(url: string): Promise<FakePayment> {
    const session = this.completeSession(this.checkoutSessions, url);
    const { invoiceId, idempotencyKey, amountCents, description } = session;
    const values = { invoiceId, idempotencyKey, amountCents, description, providerMethodId: null };
    const payment = this.createPayment(values);
    await this.settlePayment(payment.providerPaymentId);
    return payment;
  }

  confirmMandate(providerMethodId: string): Promise<void> {
    return this.setMandateStatus(providerMethodId, 'active');
  }

  async confirmPendingMandates(): Promise<void> {
    const pendingMandates = this.mandates.filter(({ status }) => status === 'pending');
    for (const mandate of pendingMandates) await this.confirmMandate(mandate.providerMethodId);
  }

  failMandate(providerMethodId: string): Promise<void> {
    return this.setMandateStatus(providerMethodId, 'failed');
  }

  /** The parent stops the direct debit through their bank. */
  revokeMandateAtBank(providerMethodId: string): Promise<void> {
    return this.setMandateStatus(providerMethodId, 'revoked');
  }

  /** Pays or fails a processing payment, as its test account determines. */
  async settlePayment(providerPaymentId: string): Promise<void> {
    const payment = this.getPayment(providerPaymentId);
    if (payment.status !== 'processing') return;
    const { providerMethodId, idempotencyKey } = payment;
    const failureReason = providerMethodId && this.getAccount(providerMethodId).failureReason;
    if (failureReason) return this.failPayment(providerPaymentId, failureReason);

    payment.status = 'paid';
    const id = createProviderId('event');
    await this.webhooks.emit({ id, type: 'payment.paid', idempotencyKey, providerPaymentId });
  }

  async settleProcessingPayments(): Promise<void> {
    for (const payment of [...this.payments]) await this.settlePayment(payment.providerPaymentId);
  }

  /** Fails a processing payment, or returns a paid one late. */
  async failPayment(
    providerPaymentId: string,
    failureReason: GatewayFailureReason = 'insufficient_funds',
  ): Promise<void> {
    const payment = this.getPayment(providerPaymentId);
    payment.status = 'failed';
    payment.failureReason = failureReason;
    await this.webhooks.emit({
      id: createProviderId('event'),
      type: 'payment.failed',
      idempotencyKey: payment.idempotencyKey,
      providerPaymentId,
      failureReason,
    });
  }

  listPayments(invoiceId: string): FakePayment[] {
    return this.payments.filter((payment) => payment.invoiceId === invoiceId);
  }

  getLastPayment(): FakePayment {
    return requireRecord(this.payments.at(-1), 'payment');
  }

  /** `paidCents` excludes debits that were returned late, and is not reduced by refunds. */
  getTotals() {
    return {
      processingCents: sumCents(this.payments.filter(({ status }) => status === 'processing')),
      paidCents: sumCents(this.payments.filter(({ status }) => status === 'paid')),
      refundedCents: sumCents(this.refunds),
    };
  }

  protected findMandate(providerMethodId: string): FakeMandate | undefined {
    return this.mandates.find((mandate) => mandate.providerMethodId === providerMethodId);
  }

  protected createPayment(values: NewPayment): FakePayment {
    const payment: FakePayment = {
      ...values,
      providerPaymentId: createProviderId('payment'),
      status: 'processing',
      failureReason: null,
      createdAt: this.clock.getNow(),
    };
    this.payments.push(payment);
    return payment;
  }

  protected getPayment(providerPaymentId: string): FakePayment {
    const payment = this.payments.find((other) => other.providerPaymentId === providerPaymentId);
    return requireRecord(payment, `payment with providerPaymentId ${providerPaymentId}`);
  }

  private getAccount(providerMethodId: string): TestAccount {
    return this.findMandate(providerMethodId)?.account ?? getAccountBySuffix(providerMethodId);
  }

  private completeSession<Session extends MandateSession | CheckoutSession>(
    sessions: Session[],
    url: string,
  ): Session {
    const openSession = sessions.find((session) => session.url === url && !session.isCompleted);
    const session = requireRecord(openSession, `open session with url ${url}`);
    session.isCompleted = true;
    return session;
  }

  private async setMandateStatus(providerMethodId: string, status: FakeMandate['status']) {
    const mandate = requireRecord(
      this.findMandate(providerMethodId),
      `mandate with providerMethodId ${providerMethodId}`,
    );
    mandate.status = status;
    const { parentId, providerCustomerId, last4, submittedAt } = mandate;
    await this.webhooks.emit({
      id: createProviderId('event'),
      type: `mandate.${status}`,
      mandate: { parentId, providerCustomerId, providerMethodId, last4, submittedAt },
    });
  }
}
