import type { z } from 'zod';
import { runInTransaction, type UserContext } from '../../context.ts';
import { formatMoney } from '../../display-format.ts';
import { httpProblems, requireFound } from '../../http/problem.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { requirePaymentGateway } from './gateway-access.ts';
import { getRefundableCents } from './invoice-amounts.ts';
import { lockInvoice, type Invoice } from './invoice-queries.ts';
import { billingProblems } from './problems.ts';
import { findRefund } from './refund-queries.ts';
import { requestRefunds } from './request-refunds.ts';
import type { refundRequestSchema } from './schemas.ts';

function assertRefundable(invoice: Invoice, amountCents: number): void {
  if (invoice.status !== 'paid') {
    throw billingProblems.create('invoice_not_refundable', `invoice status is ${invoice.status}`);
  }
  const refundableCents = getRefundableCents(invoice);
  if (amountCents > refundableCents) {
    const detail = `amountCents ${amountCents} exceeds the refundable ${refundableCents}`;
    throw billingProblems.createForField('amountCents', 'refund_exceeds_paid', detail, {
      refundableCents,
    });
  }
}

/** An administrator's full or partial refund. It leaves the enrolment unchanged. */
export function refundInvoice(
  context: UserContext,
  invoiceId: string,
  { amountCents, reason, refundId }: z.output<typeof refundRequestSchema>,
): Promise<void> {
  requirePaymentGateway(context);
  return runInTransaction(context, async (context) => {
    const invoice = requireFound(await lockInvoice(context.database, invoiceId), 'invoice');
    const earlierRefund = refundId && (await findRefund(context.database, refundId));
    if (earlierRefund) {
      const isRepeat =
        earlierRefund.invoiceId === invoiceId && earlierRefund.amountCents === amountCents;
      if (isRepeat) return;
      throw httpProblems.createForField('refundId', 'invalid', 'refundId names another refund');
    }

    assertRefundable(invoice, amountCents);
    await requestRefunds(context, [{ id: refundId, invoice, amountCents }]);
    await recordAuditEntry(context, {
      action: 'refund',
      subjectId: invoiceId,
      familyId: invoice.parentId,
      summary: `Refunded ${formatMoney(amountCents)} of invoice ${invoice.number}`,
      reason,
    });
  });
}
