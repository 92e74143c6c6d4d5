import { StatisticPanel } from '../../../components/StatisticPanel';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { formatDate } from '../../../domain/dates';
import { getInvoicePill } from '../../../domain/invoices';
import { formatMoney } from '../../../domain/money';
import type { Schema } from '../../../services/api/types';

type Invoice = Schema<'InvoiceDetail'>;

const STATUS_ICONS = {
  draft: 'calendar-clock',
  processing: 'timer-sand',
  paid: 'check-circle-outline',
  failed: 'alert-circle-outline',
  refunded: 'cash-refund',
  void: 'close-circle-outline',
} as const;

function describeStatus({ status, paymentMethod, dueDate, paidAt, refundedCents }: Invoice) {
  if (status === 'void') return "There's nothing to pay";
  if (status === 'processing') return 'Settles in 2–4 business days';
  if (refundedCents > 0) return `${formatMoney(refundedCents)} is refunded to you`;
  if (paidAt) return `Thanks! Received ${formatDate(paidAt, 'withYear')}`;
  if (paymentMethod === 'card') return 'Waiting for your card payment';
  return `To be debited on ${formatDate(dueDate, 'medium')}`;
}

export function InvoiceStatusCard({ invoice }: { invoice: Invoice }) {
  const { label, tone } = getInvoicePill(invoice);
  return (
    <SummaryCard tone={tone} watermark="receipt-text">
      <SummaryHeader
        icon={STATUS_ICONS[invoice.status]}
        title={label}
        subtitle={describeStatus(invoice)}
      />
      <StatisticPanel
        statistics={[
          { label: 'Total', value: formatMoney(invoice.amountCents) },
          { label: 'Due', value: formatDate(invoice.dueDate) },
          { label: 'Method', value: invoice.paymentMethod === 'card' ? 'Card' : 'Debit' },
        ]}
      />
    </SummaryCard>
  );
}
