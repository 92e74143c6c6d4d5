import type { IncomingHttpHeaders } from 'node:http';
import { runInTransaction, type Context } from '../../context.ts';
import type { WebhookEvent } from '../../gateways/payment-gateway.ts';
import { idSchema } from '../../http/schemas.ts';
import { requirePaymentGateway } from '../billing/gateway-access.ts';
import { notifyMandateChanged } from '../billing/payment-notifications.ts';
import { billingProblems } from '../billing/problems.ts';
import { recordMandateStatus } from '../billing/record-mandate-status.ts';
import { reconcileRefunds } from '../billing/send-refund.ts';
import { insertWebhookEvent } from '../billing/webhook-queries.ts';
import { applyPaymentOutcome, type PaymentOutcome } from './apply-payment-outcome.ts';
import { applyMandateToEnrolments } from './mandate-effects.ts';

type MandateEvent = Extract<WebhookEvent, { mandate: unknown }>;
type PaymentEvent = Exclude<WebhookEvent, MandateEvent>;

const MANDATE_STATUSES = {
  'mandate.pending': 'pending',
  'mandate.active': 'active',
  'mandate.failed': 'failed',
  'mandate.revoked': 'revoked',
} as const;

/** The provider account can hold mandates and payments that this server did not create. */
function isOwnEvent(event: WebhookEvent): boolean {
  const id = 'mandate' in event ? event.mandate.parentId : event.idempotencyKey;
  return idSchema.safeParse(id).success;
}

async function applyMandateEvent(context: Context, event: MandateEvent): Promise<void> {
  const mandate = await recordMandateStatus(context, event.mandate, MANDATE_STATUSES[event.type]);
  if (!mandate) return;
  await applyMandateToEnrolments(context, mandate);
  await notifyMandateChanged(context, mandate);
}

async function applyPaymentEvent(context: Context, event: PaymentEvent): Promise<void> {
  const { providerPaymentId } = event;
  const outcome: PaymentOutcome =
    event.type === 'payment.paid'
      ? { status: 'paid', providerPaymentId }
      : { status: 'failed', providerPaymentId, failureReason: event.failureReason };
  await applyPaymentOutcome(context, event.idempotencyKey, outcome);
}

/** Each event has its own transaction, so a redelivered batch resumes at the event that failed. */
export async function receiveWebhook(
  context: Context,
  rawBody: Buffer,
  headers: IncomingHttpHeaders,
): Promise<void> {
  const events = requirePaymentGateway(context).parseWebhook(rawBody, headers);
  if (!events) throw billingProblems.create('invalid_signature', 'signature does not match body');

  for (const event of events.filter(isOwnEvent)) {
    if (event.type === 'payment.failed') await reconcileRefunds(context, event.idempotencyKey);
    await runInTransaction(context, async (context) => {
      if (!(await insertWebhookEvent(context.database, event.id, context.now))) return;
      if ('mandate' in event) await applyMandateEvent(context, event);
      else await applyPaymentEvent(context, event);
    });
  }
}
