import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { RowGroup } from '../../../components/Card';
import { InvoiceCharges } from '../../../components/cards/InvoiceCharges';
import { PaymentHistory } from '../../../components/cards/PaymentHistory';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { OnlineButton } from '../../../components/OnlineButton';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { StatisticPanel } from '../../../components/StatisticPanel';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { formatDate } from '../../../domain/dates';
import { FAILURE_REASONS, getInvoicePill } from '../../../domain/invoices';
import { formatMoney } from '../../../domain/money';
import { formatPhone, joinDetails, preventLineBreaks } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useAdminInvoiceQuery } from '../../../services/api/adminInvoices';
import type { Schema } from '../../../services/api/types';
import { CallButton } from '../CallButton';
import { AuditEntryRow } from '../reports/AuditEntryRow';
import { RefundSheet, VoidSheet } from './InvoiceSheets';

type Invoice = Schema<'AdminInvoiceDetail'>;

function describePayment({ status, failureReason, heldUntil, paymentMethod }: Invoice): string {
  if (status === 'void') return 'Nothing to pay';
  if (status !== 'failed') return paymentMethod === 'card' ? 'By card' : 'By direct debit';
  return joinDetails(
    FAILURE_REASONS[failureReason ?? 'other'].label,
    heldUntil && preventLineBreaks(`Cancels ${formatDate(heldUntil, 'medium')}`),
  );
}

function InvoiceSummary({ invoice }: { invoice: Invoice }) {
  const { label, tone } = getInvoicePill(invoice);
  return (
    <SummaryCard tone={tone} watermark="receipt-text">
      <SummaryHeader
        icon="receipt-text-outline"
        title={label}
        subtitle={describePayment(invoice)}
      />
      <StatisticPanel
        statistics={[
          { label: 'Total', value: formatMoney(invoice.amountCents) },
          { label: 'Refunded', value: formatMoney(invoice.refundedCents) },
          { label: 'Due', value: formatDate(invoice.dueDate) },
        ]}
      />
    </SummaryCard>
  );
}

function FamilyRow({ invoice: { parentId, buyerName, parentMobile } }: { invoice: Invoice }) {
  const navigation = useNavigation();
  if (!parentId || !buyerName) {
    return (
      <Row icon="account-off-outline" title="Deleted account" subtitle="Kept for accounting" />
    );
  }
  return (
    <Row
      leading={<Avatar name={buyerName} tone="brand" />}
      title={buyerName}
      subtitle={formatPhone(parentMobile ?? '')}
      actions={<CallButton name={buyerName} phoneNumber={parentMobile} />}
      onPress={() => navigation.navigate('Family', { parentId })}
    />
  );
}

export function AdminInvoiceScreen({ route }: ScreenProps<'AdminInvoice'>) {
  const query = useAdminInvoiceQuery(route.params.invoiceId);
  const [openSheet, setOpenSheet] = useState<'refund' | 'void' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function renderAction({ refundableCents, canVoid }: Invoice) {
    if (refundableCents > 0) {
      return (
        <OnlineButton label="Refund" icon="cash-refund" onPress={() => setOpenSheet('refund')} />
      );
    }
    if (!canVoid) return null;
    return (
      <OnlineButton label="Void invoice" variant="danger" onPress={() => setOpenSheet('void')} />
    );
  }

  return (
    <QueryScreen
      eyebrow="Invoices"
      title={query.data ? `Invoice ${query.data.number}` : 'Invoice'}
      query={query}
      renderFooter={renderAction}
    >
      {(invoice) => (
        <>
          <InvoiceSummary invoice={invoice} />
          <RowGroup>
            <FamilyRow invoice={invoice} />
          </RowGroup>
          <InvoiceCharges invoice={invoice} />
          {invoice.auditEntries.length > 0 && (
            <>
              <SectionHeader title="Changes by staff" />
              <RowGroup>
                {invoice.auditEntries.map((entry) => (
                  <AuditEntryRow key={entry.id} entry={entry} />
                ))}
              </RowGroup>
            </>
          )}
          <PaymentHistory invoice={invoice} />
          {openSheet === 'refund' && <RefundSheet invoice={invoice} onClose={closeSheet} />}
          {openSheet === 'void' && <VoidSheet invoice={invoice} onClose={closeSheet} />}
        </>
      )}
    </QueryScreen>
  );
}
