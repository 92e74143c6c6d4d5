import { formatDate } from '../../domain/dates';
import { FAILURE_REASONS } from '../../domain/invoices';
import { formatMoney } from '../../domain/money';
import { joinDetails } from '../../domain/text';
import type { Schema } from '../../services/api/types';
import { RowGroup } from '../Card';
import { Row } from '../Row';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';

type HistoryEntry = Schema<'PaymentHistoryEntry'>;

const ENTRY_STYLES = {
  open: { title: 'Debit processing', icon: 'timer-sand', tone: 'warning' },
  paid: { title: 'Payment received', icon: 'check', tone: 'success' },
  failed: { title: 'Payment failed', icon: 'alert-circle-outline', tone: 'danger' },
  pending: { title: 'Refund requested', icon: 'cash-refund', tone: 'warning' },
  sent: { title: 'Refund sent', icon: 'cash-refund', tone: 'brand' },
  cancelled: { title: 'Refund cancelled', icon: 'close', tone: 'neutral' },
} as const;

function describeEntry({ type, last4, failureReason }: HistoryEntry): string | null {
  if (failureReason) return FAILURE_REASONS[failureReason].label;
  if (type === 'card') return 'Card';
  return last4 && `Account ending ${last4}`;
}

/** An invoice's payment attempts and refunds, newest first, down to its creation. */
export function PaymentHistory({ invoice }: { invoice: Schema<'InvoiceDetail'> }) {
  return (
    <>
      <SectionHeader title="History" />
      <RowGroup>
        {[...invoice.history].reverse().map((entry) => (
          <Row
            key={entry.id}
            {...ENTRY_STYLES[entry.status]}
            subtitle={joinDetails(formatDate(entry.occurredAt), describeEntry(entry))}
            trailing={
              <Text variant="label" color="ink" maxFontSizeMultiplier={1.3}>
                {formatMoney(entry.type === 'refund' ? -entry.amountCents : entry.amountCents)}
              </Text>
            }
          />
        ))}
        <Row
          icon="receipt-text-outline"
          title="Invoice created"
          subtitle={formatDate(invoice.createdAt, 'withYear')}
        />
      </RowGroup>
    </>
  );
}
