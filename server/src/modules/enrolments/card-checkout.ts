import { runInTransaction, type UserContext } from '../../context.ts';
import type { PendingReason } from '../../database/tables.generated.ts';
import { callPaymentGateway, requirePaymentGateway } from '../billing/gateway-access.ts';
import { lockEnrolmentInvoice } from '../billing/invoice-queries.ts';
import { formatPaymentDescription, openCardAttempt } from '../billing/open-attempt.ts';
import { lockOwnEnrolment } from './locks.ts';
import { enrolmentProblems } from './problems.ts';

/** Opens or resumes the checkout of a card hold. After a declined card it opens a new attempt. */
export async function openCardCheckout(
  context: UserContext,
  enrolmentId: string,
  returnUrl: string,
) {
  const { invoice, attempt } = await runInTransaction(context, async (context) => {
    const enrolment = await lockOwnEnrolment(context, enrolmentId);
    const invoice = await lockEnrolmentInvoice(context.database, enrolmentId);
    if (enrolment.pendingReason !== 'awaiting_card' || !invoice) {
      throw enrolmentProblems.create('card_hold_ended', 'pendingReason is not awaiting_card');
    }
    requirePaymentGateway(context);
    return { invoice, attempt: await openCardAttempt(context, invoice) };
  });
  return callPaymentGateway(context, (gateway) =>
    gateway.createCardCheckoutSession(invoice.id, {
      idempotencyKey: attempt.id,
      amountCents: invoice.amountCents,
      description: formatPaymentDescription(invoice),
      returnUrl,
    }),
  );
}

export async function addCheckoutUrl<
  State extends { id: string; pendingReason: PendingReason | null },
>(context: UserContext, enrolment: State, returnUrl: string | undefined) {
  if (enrolment.pendingReason !== 'awaiting_card' || !returnUrl) return enrolment;
  const { url } = await openCardCheckout(context, enrolment.id, returnUrl);
  return { ...enrolment, checkoutUrl: url };
}
