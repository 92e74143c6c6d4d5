import { runInTransaction, type UserContext } from '../../context.ts';
import { formatMoney } from '../../display-format.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { isVoidable } from '../billing/invoice-amounts.ts';
import { voidInvoices } from '../billing/invoice-transitions.ts';
import { notifyInvoiceVoided } from '../billing/payment-notifications.ts';
import { billingProblems } from '../billing/problems.ts';
import { activateEnrolments } from './invoice-effects.ts';
import { lockInvoiceWithEnrolment } from './locks.ts';

/** Waives the fee: an enrolment that was waiting for the payment becomes active. */
export function voidInvoiceAsAdmin(
  context: UserContext,
  invoiceId: string,
  reason: string,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { invoice, enrolment } = await lockInvoiceWithEnrolment(context, invoiceId);
    if (invoice.status === 'void') return;
    if (!isVoidable(invoice)) {
      throw billingProblems.create('invoice_not_voidable', `invoice status is ${invoice.status}`);
    }

    await voidInvoices(context, [invoice]);
    await activateEnrolments(context, [enrolment]);
    await notifyInvoiceVoided(context, invoice);
    await recordAuditEntry(context, {
      action: 'void',
      subjectId: invoiceId,
      familyId: invoice.parentId,
      summary: `Voided invoice ${invoice.number} for ${formatMoney(invoice.amountCents)}`,
      reason,
    });
  });
}
