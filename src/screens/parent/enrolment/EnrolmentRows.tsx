import { useNavigation } from '@react-navigation/native';
import { RowGroup } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { formatDate } from '../../../domain/dates';
import { getInvoicePill } from '../../../domain/invoices';
import { formatMoney } from '../../../domain/money';
import type { Schema } from '../../../services/api/types';
import { activityIcons } from '../../../theme/tokens';
import { CancellationTermsRow } from './CancellationTermsRow';
import { formatSchedule, getActivity } from './offering';

function describeInvoice(invoice: Schema<'InvoiceSummary'>): string {
  const isCard = invoice.paymentMethod === 'card';
  const texts: Record<Schema<'InvoiceStatus'>, string> = {
    draft: isCard ? 'Not paid yet' : `Direct debit on ${formatDate(invoice.dueDate, 'medium')}`,
    processing: isCard ? 'Not paid yet' : 'Settles in 2–4 business days',
    paid: isCard ? 'Paid by card' : 'Paid by direct debit',
    failed: "Didn't go through",
    refunded: 'Refunded',
    void: 'Not charged',
  };
  const isPartlyRefunded = invoice.status === 'paid' && invoice.refundedCents > 0;
  if (isPartlyRefunded) return `Paid, ${formatMoney(invoice.refundedCents)} refunded`;
  return texts[invoice.status];
}

/** The enrolment's class or camp, its invoice and its cancellation terms. */
export function EnrolmentRows({ enrolment }: { enrolment: Schema<'EnrolmentDetail'> }) {
  const navigation = useNavigation();
  const { offering, child, invoice, freeCancellationUntil } = enrolment;
  const activity = getActivity(offering);
  const hasPrice = invoice !== null && invoice.amountCents > 0;

  function openOffering() {
    const { id, kind } = offering;
    if (kind === 'camp') navigation.navigate('CampDetail', { campId: id, childId: child.id });
    else navigation.navigate('ClassDetail', { classId: id, childId: child.id });
  }

  return (
    <RowGroup>
      <Row
        icon={activityIcons[activity]}
        tone={activity}
        title={offering.name}
        subtitle={formatSchedule(offering)}
        onPress={openOffering}
      />
      {hasPrice && (
        <Row
          icon={invoice.paymentMethod === 'card' ? 'credit-card-outline' : 'bank'}
          tone={getInvoicePill(invoice).tone}
          title={formatMoney(invoice.amountCents)}
          subtitle={describeInvoice(invoice)}
          onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
        />
      )}
      {hasPrice && freeCancellationUntil !== null && (
        <CancellationTermsRow freeUntil={freeCancellationUntil} />
      )}
    </RowGroup>
  );
}
