import type { Context } from '../../context.ts';
import type { PaymentFailureReason } from '../../database/tables.generated.ts';
import { formatDateTime, formatMoney } from '../../display-format.ts';
import {
  createNotifications,
  type NewNotification,
} from '../notifications/create-notifications.ts';
import type { Invoice } from './invoice-queries.ts';
import type { Mandate } from './mandate-queries.ts';

type Message = Pick<NewNotification, 'title' | 'body' | 'isEmailed'>;

const FAILURE_SENTENCES: Record<PaymentFailureReason, string> = {
  insufficient_funds: "There wasn't enough money in the account.",
  account_closed: 'Your bank says the account is closed.',
  no_such_account: "Your bank couldn't find the account.",
  debit_not_authorised: "Your bank hasn't authorised debits from the account.",
  card_declined: 'Your card payment was declined.',
  no_mandate: "There's no working direct debit on your account.",
  other: 'Your bank declined the debit.',
};

const MANDATE_MESSAGES: Partial<Record<Mandate['status'], Message>> = {
  failed: {
    title: "Your direct debit isn't working",
    body: "Your bank didn't accept it. Add a bank account in Payments to keep your spots.",
    isEmailed: true,
  },
  revoked: {
    title: 'Your direct debit has stopped',
    body: 'It was cancelled through your bank. Set up a new one in Payments before your next fee is due.',
    isEmailed: true,
  },
};

function formatSubject({ childName, title }: Invoice): string {
  return childName ? `${title} for ${childName}` : title;
}

/** Empty if the payer's account is deleted. */
function toNotifications({ id, parentId }: Invoice, message: Message): NewNotification[] {
  if (!parentId) return [];
  return [{ ...message, userId: parentId, category: 'payments', subject: { type: 'invoice', id } }];
}

function notifyPayer(context: Context, invoice: Invoice, message: Message): Promise<void> {
  return createNotifications(context, toNotifications(invoice, message));
}

export function notifyPaymentReceived(context: Context, invoice: Invoice) {
  return notifyPayer(context, invoice, {
    title: 'Payment received',
    body: `Thanks! ${formatMoney(invoice.amountCents)} is paid for ${formatSubject(invoice)}.`,
  });
}

/** `heldUntil` is null if no enrolment depends on the invoice any more. */
export function notifyPaymentsFailed(
  context: Context,
  failures: { invoice: Invoice; heldUntil: Date | null }[],
) {
  const notifications = failures.flatMap(({ invoice, heldUntil }) => {
    const cause = FAILURE_SENTENCES[invoice.failureReason ?? 'other'];
    const action =
      heldUntil && heldUntil > context.now
        ? `Retry by ${formatDateTime(heldUntil, context.timeZone)} to keep the spot.`
        : 'You can retry it in Payments.';
    return toNotifications(invoice, {
      title: "A payment didn't go through",
      body: `${formatMoney(invoice.amountCents)} for ${formatSubject(invoice)}. ${cause} ${action}`,
      isEmailed: true,
    });
  });
  return createNotifications(context, notifications);
}

export function notifyPaymentOverdue(context: Context, invoice: Invoice, heldUntil: Date) {
  const deadline = formatDateTime(heldUntil, context.timeZone);
  return notifyPayer(context, invoice, {
    title: `Reminder: ${formatMoney(invoice.amountCents)} is unpaid`,
    body: `Retry the payment by ${deadline} to keep the spot in ${formatSubject(invoice)}.`,
    isEmailed: true,
  });
}

export function notifyInvoiceVoided(context: Context, invoice: Invoice) {
  return notifyPayer(context, invoice, {
    title: 'Nothing to pay',
    body: `The ${formatMoney(invoice.amountCents)} invoice for ${formatSubject(invoice)} has been cancelled.`,
  });
}

export function notifyRefundSent(context: Context, invoice: Invoice, amountCents: number) {
  return notifyPayer(context, invoice, {
    title: 'Refund on its way',
    body: `${formatMoney(amountCents)} for ${formatSubject(invoice)} should reach you within 5 business days.`,
  });
}

/** Only a mandate that the gateway reports as failed or revoked needs the parent's attention. */
export async function notifyMandateChanged(context: Context, mandate: Mandate): Promise<void> {
  const message = MANDATE_MESSAGES[mandate.status];
  if (!message || !mandate.parentId) return;
  const subject = { type: 'mandate', id: mandate.id } as const;
  await createNotifications(context, [
    { ...message, userId: mandate.parentId, category: 'payments', subject },
  ]);
}
