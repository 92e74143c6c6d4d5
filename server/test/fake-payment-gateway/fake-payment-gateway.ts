import type { IncomingHttpHeaders, Server } from 'node:http';
import type {
  ChargeResult,
  HostedSession,
  PaymentGateway,
  ProviderPayment,
} from '../../src/gateways/payment-gateway.ts';
import { closeHttpServer, getServerPort, openHttpServer } from '../../src/http/listen.ts';
import type { Clock } from '../../src/time/clock.ts';
import { FakeProvider } from './fake-provider.ts';
import { createHostedFormApp } from './hosted-form-app.ts';
import { createProviderId, sumCents } from './records.ts';

type OptionsOf<Method extends keyof PaymentGateway> = Parameters<PaymentGateway[Method]>[1];

export type ChargeBehaviour =
  | 'accept'
  | 'decline'
  | 'defer'
  | 'timeout_before_accepting'
  | 'timeout_after_accepting'
  /** Delivers the payment's webhook before `chargeInvoice` returns. */
  | 'settle_before_returning';

export interface FakePaymentGatewayOptions {
  webhookUrl: string;
  clock: Clock;
  /** The host name in the forms' URLs. Without it, the forms listen on loopback only. */
  publicHost?: string;
  /** Refunds any unknown payment, because a development database outlives this process. */
  refundsUnknownPayments?: boolean;
}

/** A PaymentGateway whose provider runs in this process and serves its forms on its own port. */
export class FakePaymentGateway extends FakeProvider implements PaymentGateway {
  /** While true, `chargeInvoice` returns `unknown` and the other provider calls reject. */
  isUnavailable = false;
  /** While true, `refundPayment` takes effect and then rejects. */
  isLosingRefundReplies = false;
  /** Each charge with a new idempotency key consumes the first entry; the default is 'accept'. */
  readonly nextChargeBehaviours: ChargeBehaviour[] = [];
  /** The arguments of successful `revokeMandate` calls. */
  readonly revokedMethodIds = new Set<string>();
  /** Calls of `chargeInvoice`, including the repeated and the failed ones. */
  chargeCallCount = 0;

  private readonly chargeResults = new Map<string, ChargeResult>();

  static async start(options: FakePaymentGatewayOptions): Promise<FakePaymentGateway> {
    const httpServer = await openHttpServer(0, options.publicHost ? undefined : '127.0.0.1');
    return new FakePaymentGateway(options, httpServer);
  }

  private constructor(
    private readonly options: FakePaymentGatewayOptions,
    private readonly httpServer: Server,
  ) {
    super(options.webhookUrl, options.clock);
    httpServer.on('request', createHostedFormApp(this));
  }

  /** The origin of the hosted forms. */
  get url(): string {
    return `http://${this.options.publicHost ?? '127.0.0.1'}:${getServerPort(this.httpServer)}`;
  }

  stop(): Promise<void> {
    return closeHttpServer(this.httpServer, 100);
  }

  async createMandateSession(parentId: string, options: OptionsOf<'createMandateSession'>) {
    this.assertAvailable();
    const session = this.createHostedSession('direct-debit');
    this.mandateSessions.push({ ...options, ...session, parentId, isCompleted: false });
    return session;
  }

  async chargeInvoice(
    invoiceId: string,
    options: OptionsOf<'chargeInvoice'>,
  ): Promise<ChargeResult> {
    this.chargeCallCount += 1;
    if (this.isUnavailable) return { outcome: 'unknown' };
    const firstResult = this.chargeResults.get(options.idempotencyKey);
    if (firstResult) return firstResult;

    const behaviour = this.nextChargeBehaviours.shift() ?? 'accept';
    if (behaviour === 'defer') return { outcome: 'deferred' };
    if (behaviour === 'timeout_before_accepting') return { outcome: 'unknown' };

    const result = this.createChargeResult(invoiceId, options, behaviour);
    this.chargeResults.set(options.idempotencyKey, result);
    if (behaviour === 'settle_before_returning' && result.outcome === 'accepted') {
      await this.settlePayment(result.providerPaymentId);
    }
    return behaviour === 'timeout_after_accepting' ? { outcome: 'unknown' } : result;
  }

  async revokeMandate(providerMethodId: string): Promise<void> {
    this.assertAvailable();
    this.revokedMethodIds.add(providerMethodId);
    const mandate = this.findMandate(providerMethodId);
    if (mandate) mandate.status = 'revoked';
  }

  async createCardCheckoutSession(
    invoiceId: string,
    options: OptionsOf<'createCardCheckoutSession'>,
  ) {
    this.assertAvailable();
    const first = this.checkoutSessions.find(hasKey(options.idempotencyKey));
    if (first) return { providerSessionId: first.providerSessionId, url: first.url };

    const session = this.createHostedSession('checkout');
    this.checkoutSessions.push({ ...options, ...session, invoiceId, isCompleted: false });
    return session;
  }

  async refundPayment(providerPaymentId: string, options: OptionsOf<'refundPayment'>) {
    this.assertAvailable();
    const { providerRefundId } =
      this.refunds.find(hasKey(options.idempotencyKey)) ??
      this.createRefund(providerPaymentId, options);
    if (this.isLosingRefundReplies)
      throw new Error('FakePaymentGateway.isLosingRefundReplies is true');
    return { providerRefundId };
  }

  async findPayment(idempotencyKey: string): Promise<ProviderPayment | null> {
    this.assertAvailable();
    const payment = this.payments.find(hasKey(idempotencyKey));
    if (!payment) return null;
    const { providerPaymentId, status, failureReason } = payment;
    return status === 'failed'
      ? { providerPaymentId, status, failureReason: failureReason ?? 'other' }
      : { providerPaymentId, status };
  }

  async findRefund(idempotencyKey: string) {
    this.assertAvailable();
    const refund = this.refunds.find(hasKey(idempotencyKey));
    return refund ? { providerRefundId: refund.providerRefundId } : null;
  }

  parseWebhook(rawBody: Buffer, headers: IncomingHttpHeaders) {
    return this.webhooks.parseRequest(rawBody, headers);
  }

  private createHostedSession(formName: string): HostedSession {
    const providerSessionId = createProviderId('session');
    return { providerSessionId, url: `${this.url}/${formName}/${providerSessionId}` };
  }

  private createChargeResult(
    invoiceId: string,
    options: OptionsOf<'chargeInvoice'>,
    behaviour: ChargeBehaviour,
  ): ChargeResult {
    if (behaviour === 'decline') return { outcome: 'declined', failureReason: 'other' };
    if (!this.isMandateUsable(options.providerMethodId)) {
      return { outcome: 'declined', failureReason: 'debit_not_authorised' };
    }
    const { providerPaymentId } = this.createPayment({ ...options, invoiceId });
    return { outcome: 'accepted', providerPaymentId };
  }

  /** An unknown `providerMethodId` is a mandate that a seed or a factory wrote. */
  private isMandateUsable(providerMethodId: string): boolean {
    const status = this.findMandate(providerMethodId)?.status ?? 'active';
    return ['pending', 'active'].includes(status) && !this.revokedMethodIds.has(providerMethodId);
  }

  private createRefund(providerPaymentId: string, options: OptionsOf<'refundPayment'>) {
    const refundableCents = this.getRefundableCents(providerPaymentId);
    if (options.amountCents > refundableCents) {
      throw new Error(
        `amountCents ${options.amountCents} exceeds the refundable ${refundableCents} of ${providerPaymentId}`,
      );
    }
    const refund = { ...options, providerRefundId: createProviderId('refund'), providerPaymentId };
    this.refunds.push(refund);
    return refund;
  }

  private getRefundableCents(providerPaymentId: string): number {
    const hasPaymentId = (record: { providerPaymentId: string }) =>
      record.providerPaymentId === providerPaymentId;
    const mayBeUnknown =
      this.options.refundsUnknownPayments || providerPaymentId.startsWith('seed_');
    if (mayBeUnknown && !this.payments.some(hasPaymentId)) return Infinity;

    const { status, amountCents } = this.getPayment(providerPaymentId);
    return status === 'paid' ? amountCents - sumCents(this.refunds.filter(hasPaymentId)) : 0;
  }

  private assertAvailable(): void {
    if (this.isUnavailable) throw new Error('FakePaymentGateway.isUnavailable is true');
  }
}

function hasKey(idempotencyKey: string) {
  return (record: { idempotencyKey: string }) => record.idempotencyKey === idempotencyKey;
}
