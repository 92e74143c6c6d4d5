import type { UserContext } from '../../context.ts';
import { toVenueInstant } from '../../time/venue-time.ts';
import { getMandate } from './get-mandate.ts';
import { listCurrentInvoices } from './invoice-view-queries.ts';

function sumNetCents(invoices: { amountCents: number; refundedCents: number }[]): number {
  return invoices.reduce((sum, invoice) => sum + invoice.amountCents - invoice.refundedCents, 0);
}

export async function getBillingSummary(context: UserContext) {
  const yearStart = toVenueInstant(`${context.today.slice(0, 4)}-01-01`, '00:00', context.timeZone);
  const invoices = await listCurrentInvoices(context.database, context.user.id, yearStart);
  const scheduledDebits = invoices.filter(
    (invoice) => invoice.status === 'draft' && invoice.paymentMethod === 'direct_debit',
  );
  const nextDueDate = scheduledDebits[0]?.dueDate;
  const nextDebits = scheduledDebits.filter((invoice) => invoice.dueDate === nextDueDate);

  return {
    mandate: await getMandate(context),
    failedInvoices: invoices.filter((invoice) => invoice.status === 'failed'),
    nextDebit: nextDueDate ? { dueDate: nextDueDate, amountCents: sumNetCents(nextDebits) } : null,
    scheduledCents: sumNetCents(scheduledDebits),
    processingCents: sumNetCents(invoices.filter((invoice) => invoice.status === 'processing')),
    paidThisYearCents: sumNetCents(invoices.filter((invoice) => invoice.status === 'paid')),
  };
}
