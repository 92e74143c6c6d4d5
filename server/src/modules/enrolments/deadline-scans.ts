import type { Context } from '../../context.ts';
import type { Scan } from '../../jobs/task.ts';
import { addMilliseconds, DAY_MS } from '../../time/clock.ts';
import { lockEnrolmentInvoice, updateInvoice, type Invoice } from '../billing/invoice-queries.ts';
import { notifyPaymentOverdue } from '../billing/payment-notifications.ts';
import { cancelEnrolment } from './cancel-enrolment.ts';
import {
  closeEndedEnrolments,
  listOverdueEnrolments,
  listUnpaidInvoices,
} from './deadline-queries.ts';
import {
  notifyCancelledUnpaid,
  notifyCardHoldExpired,
  notifyOfferExpired,
} from './enrolment-notifications.ts';
import { findEnrolment, type Enrolment } from './enrolment-queries.ts';
import { lockEnrolment, lockInvoiceWithEnrolment } from './locks.ts';
import { processEach } from './process-each.ts';

/** After the first failure of an invoice. */
const REMINDER_DELAYS_MS = [7 * DAY_MS, 12 * DAY_MS] as const;

async function cancelUnpaidEnrolment(context: Context, enrolment: Enrolment): Promise<void> {
  // Without an adapter the parent cannot retry, and no invoice may change state.
  if (!context.paymentGateway) return;
  const invoice = await lockEnrolmentInvoice(context.database, enrolment.id);
  if (invoice?.status === 'processing') return;
  const plan = await cancelEnrolment(context, enrolment, 'non_payment');
  await notifyCancelledUnpaid(context, plan);
}

async function expireEnrolment(context: Context, enrolmentId: string): Promise<void> {
  const found = await findEnrolment(context.database, enrolmentId);
  const enrolment = found && (await lockEnrolment(context, found));
  if (!enrolment?.pendingUntil || enrolment.pendingUntil > context.now) return;

  if (enrolment.pendingReason === 'waitlist_offer') {
    await cancelEnrolment(context, enrolment, 'offer_expired');
    await notifyOfferExpired(context, enrolment);
  } else if (enrolment.pendingReason === 'awaiting_card') {
    await cancelEnrolment(context, enrolment, 'card_hold_expired');
    await notifyCardHoldExpired(context, enrolment);
  } else if (enrolment.pendingReason === 'payment_failed') {
    await cancelUnpaidEnrolment(context, enrolment);
  }
}

export const expireEnrolmentsScan: Scan = {
  name: 'expire_enrolments',
  async run(context) {
    const enrolments = await listOverdueEnrolments(context.database, context.now);
    await processEach(context, enrolments, expireEnrolment);
  },
};

function countDueReminders({ firstFailedAt }: Pick<Invoice, 'firstFailedAt'>, now: Date): number {
  const elapsedMs = firstFailedAt ? now.getTime() - firstFailedAt.getTime() : 0;
  return REMINDER_DELAYS_MS.filter((delayMs) => elapsedMs >= delayMs).length;
}

/** After an outage, one reminder stands for all that were missed. */
async function sendReminder(context: Context, invoiceId: string): Promise<void> {
  const { invoice, enrolment } = await lockInvoiceWithEnrolment(context, invoiceId);
  const reminderCount = countDueReminders(invoice, context.now);
  if (invoice.status !== 'failed' || reminderCount <= invoice.reminderCount) return;
  if (!enrolment?.pendingUntil) return;
  await updateInvoice(context.database, invoiceId, { reminderCount });
  await notifyPaymentOverdue(context, invoice, enrolment.pendingUntil);
}

export const remindUnpaidInvoicesScan: Scan = {
  name: 'remind_unpaid_invoices',
  async run(context) {
    const { database, now } = context;
    const unpaid = await listUnpaidInvoices(database, addMilliseconds(now, -REMINDER_DELAYS_MS[0]));
    const due = unpaid.filter((invoice) => countDueReminders(invoice, now) > invoice.reminderCount);
    await processEach(context, due, sendReminder);
  },
};

export const completeEnrolmentsScan: Scan = {
  name: 'complete_enrolments',
  run: ({ database, today }) => closeEndedEnrolments(database, today),
};
