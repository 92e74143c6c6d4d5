import type { Context, UserContext } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { getRefundableCents, isVoidable } from './invoice-amounts.ts';
import { findInvoiceDetail, listAuditEntries } from './invoice-view-queries.ts';

type InvoiceDetailRow = NonNullable<Awaited<ReturnType<typeof findInvoiceDetail>>>;

/** An open card attempt is only a checkout page that was shown, so it is left out. */
function listHistory({ attempts, refunds, amountCents }: InvoiceDetailRow) {
  const payments = attempts
    .filter((attempt) => attempt.type !== 'card' || attempt.status !== 'open')
    .map((attempt) => ({ ...attempt, amountCents }));
  const refundEntries = refunds.map((refund) => ({
    ...refund,
    type: 'refund' as const,
    failureReason: null,
    last4: null,
  }));
  return [...payments, ...refundEntries].sort(
    (a, b) => new Date(a.occurredAt).getTime() - new Date(b.occurredAt).getTime(),
  );
}

function toInvoiceDetail(invoice: InvoiceDetailRow) {
  return {
    ...invoice,
    sellerName: invoice.sellerName ?? invoice.schoolName,
    sellerAbn: invoice.sellerAbn ?? invoice.abn,
    hasReceipt: ['paid', 'refunded'].includes(invoice.status) && invoice.amountCents > 0,
    history: listHistory(invoice),
  };
}

export async function getInvoiceDetail({ database, user }: UserContext, invoiceId: string) {
  const invoice = await findInvoiceDetail(database, invoiceId);
  return toInvoiceDetail(requireFound(invoice?.parentId === user.id ? invoice : null, 'invoice'));
}

export async function getAdminInvoiceDetail({ database }: Context, invoiceId: string) {
  const invoice = requireFound(await findInvoiceDetail(database, invoiceId), 'invoice');
  const subjectIds = [invoice.id, invoice.enrolmentId].filter((id) => id !== null);
  return {
    ...toInvoiceDetail(invoice),
    refundableCents: getRefundableCents(invoice),
    canVoid: isVoidable(invoice),
    auditEntries: await listAuditEntries(database, subjectIds),
  };
}
