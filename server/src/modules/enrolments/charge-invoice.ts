import { runInTransaction, type Context, type UserContext } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { enqueueJobs, type Scan, type Task } from '../../jobs/task.ts';
import { requirePaymentGateway } from '../billing/gateway-access.ts';
import { findInvoice, listDueInvoices, type Invoice } from '../billing/invoice-queries.ts';
import { settleInvoice } from '../billing/invoice-transitions.ts';
import { findUsableMandate } from '../billing/mandate-queries.ts';
import { openDebitAttempt } from '../billing/open-attempt.ts';
import { billingProblems } from '../billing/problems.ts';
import { activateEnrolments, recordInvoiceFailures } from './invoice-effects.ts';
import { lockInvoiceWithEnrolment } from './locks.ts';
import { processEach } from './process-each.ts';
import { sendDebitTask } from './send-debit.ts';

/** Returns false if the family has no usable mandate. The debit is sent after the commit. */
async function startDebit(context: Context, invoice: Invoice): Promise<boolean> {
  const mandate = invoice.parentId && (await findUsableMandate(context.database, invoice.parentId));
  if (!mandate) return false;
  const attempt = await openDebitAttempt(context, invoice, mandate.id);
  await enqueueJobs(context.database, sendDebitTask, [{ attemptId: attempt.id }]);
  return true;
}

async function chargeDueInvoice(context: Context, invoiceId: string): Promise<void> {
  const { invoice, enrolment } = await lockInvoiceWithEnrolment(context, invoiceId);
  if (invoice.status !== 'draft' || invoice.dueDate > context.today) return;

  if (invoice.amountCents === 0) {
    await settleInvoice(context, invoice, null);
    await activateEnrolments(context, [enrolment]);
  } else if (!(await startDebit(context, invoice))) {
    await recordInvoiceFailures(context, [{ invoice, enrolment }], 'no_mandate');
  }
}

/** Charges an invoice that is due on the day of enrolment, without waiting for the scan. */
export const chargeInvoiceTask: Task<{ invoiceId: string }> = {
  name: 'charge_invoice',
  maxAttempts: 1,
  async run(context, { invoiceId }) {
    if (!context.paymentGateway) return;
    await runInTransaction(context, (context) => chargeDueInvoice(context, invoiceId));
  },
};

export const chargeDueInvoicesScan: Scan = {
  name: 'charge_due_invoices',
  async run(context) {
    if (!context.paymentGateway) return;
    await processEach(
      context,
      await listDueInvoices(context.database, context.today),
      chargeDueInvoice,
    );
  },
};

/** A repeat while the first retry is processing changes nothing. */
export function retryInvoice(context: UserContext, invoiceId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const unlockedInvoice = await findInvoice(context.database, invoiceId);
    requireFound(unlockedInvoice?.parentId === context.user.id ? unlockedInvoice : null, 'invoice');
    requirePaymentGateway(context);

    const { invoice } = await lockInvoiceWithEnrolment(context, invoiceId);
    if (invoice.status === 'processing') return;
    if (invoice.status !== 'failed') {
      throw billingProblems.create('invoice_not_failed', `invoice status is ${invoice.status}`);
    }
    if (!(await startDebit(context, invoice))) {
      throw billingProblems.create('mandate_required', 'no active or pending mandate');
    }
  });
}
