import type { Context } from '../../context.ts';
import type { Scan } from '../../jobs/task.ts';
import { addMilliseconds, DAY_MS } from '../../time/clock.ts';
import { updateInvoice, type Invoice } from '../billing/invoice-queries.ts';
import { notifyPaymentOverdue } from '../billing/payment-notifications.ts';
import { listUnpaidInvoices } from './deadline-queries.ts';
import { lockInvoiceWithEnrolment } from './locks.ts';
import { processEach } from './process-each.ts';

/** After the first failure of an invoice. */
const REMINDER_DELAYS_MS = [7 * DAY_MS, 12 * DAY_MS] as const;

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
    const invoices = await listUnpaidInvoices(
      database,
      addMilliseconds(now, -REMINDER_DELAYS_MS[0]),
    );
    const dueInvoices = invoices.filter(
      (invoice) => countDueReminders(invoice, now) > invoice.reminderCount,
    );
    await processEach(context, dueInvoices, sendReminder);
  },
};
