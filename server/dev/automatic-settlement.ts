import type { Logger } from 'pino';
import { SECOND_MS, type Clock } from '../src/time/clock.ts';
import type { FakeProvider } from '../test/fake-payment-gateway/fake-provider.ts';

export const SETTLEMENT_DELAY_MS = 10 * SECOND_MS;

/** While enabled, confirms each mandate and settles each debit after SETTLEMENT_DELAY_MS. */
export class AutomaticSettlement {
  private readonly timer: NodeJS.Timeout;

  constructor(
    private readonly dependencies: { paymentGateway: FakeProvider; clock: Clock; logger: Logger },
    public isEnabled: boolean,
  ) {
    this.timer = setInterval(() => {
      if (!this.isEnabled) return;
      this.settleDueRecords().catch((err) => dependencies.logger.warn({ err }, 'webhook failed'));
    }, SECOND_MS);
  }

  stop(): void {
    clearInterval(this.timer);
  }

  private async settleDueRecords(): Promise<void> {
    const { paymentGateway, clock } = this.dependencies;
    const isDue = (instant: Date) =>
      clock.getNow().getTime() - instant.getTime() >= SETTLEMENT_DELAY_MS;

    for (const { providerMethodId, status, submittedAt } of paymentGateway.mandates) {
      if (status === 'pending' && isDue(submittedAt)) {
        await paymentGateway.confirmMandate(providerMethodId);
      }
    }
    for (const { providerPaymentId, createdAt } of paymentGateway.payments) {
      if (isDue(createdAt)) await paymentGateway.settlePayment(providerPaymentId);
    }
    await paymentGateway.webhooks.deliverQueued();
  }
}
