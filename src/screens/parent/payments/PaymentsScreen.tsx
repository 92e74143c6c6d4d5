import { RowGroup } from '../../../components/Card';
import { InvoiceRow } from '../../../components/cards/InvoiceRow';
import { IconSquare } from '../../../components/IconSquare';
import { ListScreen, listPageItems } from '../../../components/layout/ListScreen';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { MANDATE_STATUS_PILLS } from '../../../domain/invoices';
import { useOpenTab } from '../../../navigation/tabs';
import type { ScreenProps } from '../../../navigation/types';
import { useBillingSummaryQuery, useInvoicesQuery } from '../../../services/api/invoices';
import type { Schema } from '../../../services/api/types';
import { BalanceCard } from './BalanceCard';
import { FailedPaymentCard } from './FailedPaymentCard';

/** Brings each term's invoices together, and keeps the terms in order of their newest invoice. */
function groupByPeriod(invoices: Schema<'InvoiceSummary'>[]) {
  const periodNames = [...new Set(invoices.map((invoice) => invoice.periodName))];
  return periodNames.flatMap((name) => invoices.filter((invoice) => invoice.periodName === name));
}

function MandateRow({ mandate, onPress }: { mandate: Schema<'Mandate'>; onPress(): void }) {
  const pill = MANDATE_STATUS_PILLS[mandate.status];
  return (
    <RowGroup>
      <Row
        leading={<IconSquare icon="bank" tone={pill.tone} isHiddenWhenNarrow />}
        title="Direct debit"
        subtitle={mandate.last4 ? `Account ending ${mandate.last4}` : 'For term fees'}
        trailing={<Pill {...pill} />}
        hasChevron
        onPress={onPress}
      />
    </RowGroup>
  );
}

export function PaymentsScreen({ navigation }: ScreenProps<'Payments'>) {
  const summaryQuery = useBillingSummaryQuery();
  const invoicesQuery = useInvoicesQuery();
  const openTab = useOpenTab();
  const summary = invoicesQuery.data && summaryQuery.data;
  const invoices = listPageItems(invoicesQuery.data) ?? [];

  // The list alone would hide a failed payment, so the two requests load and fail together.
  const query = {
    ...invoicesQuery,
    data: summary,
    error: summaryQuery.error ?? invoicesQuery.error,
    refetch: () => Promise.all([summaryQuery.refetch(), invoicesQuery.refetch()]),
  };

  return (
    <ListScreen
      eyebrow="Account"
      title="Payments"
      query={query}
      items={groupByPeriod(invoices)}
      getKey={(invoice) => invoice.id}
      getSectionTitle={(invoice) => invoice.periodName}
      renderItem={(invoice) => (
        <InvoiceRow
          invoice={invoice}
          onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
        />
      )}
      listHeader={
        summary && (
          <>
            {summary.failedInvoices.map((invoice, index) => (
              <FailedPaymentCard key={invoice.id} invoice={invoice} isPrimary={index === 0} />
            ))}
            {summary.failedInvoices.length === 0 && invoices.length > 0 && (
              <BalanceCard summary={summary} />
            )}
            <MandateRow
              mandate={summary.mandate}
              onPress={() => navigation.navigate('DirectDebitSetup')}
            />
          </>
        )
      }
      emptyState={{
        icon: 'receipt-text-outline',
        title: 'No invoices yet',
        message: 'Your invoices and receipts will be here once you enrol.',
        action: { label: 'Browse programs', onPress: () => openTab('Programs') },
      }}
    />
  );
}
