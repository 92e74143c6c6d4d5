import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { ListScreen, listPageItems } from '../../../components/layout/ListScreen';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { StatisticPanel } from '../../../components/StatisticPanel';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../domain/dates';
import { FAILURE_REASONS } from '../../../domain/invoices';
import { formatMoney } from '../../../domain/money';
import { joinDetails } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useConsoleQuery } from '../../../services/api/console';
import { fetchInvoicesCsv, useInvoiceReportQuery } from '../../../services/api/reports';
import type { Schema } from '../../../services/api/types';
import { CallButton } from '../CallButton';
import { EnrolmentSubtitle } from '../EnrolmentSubtitle';
import { FilterBar, getNoMatchState, ListFilter, TermFilter } from '../ListFilters';
import { ExportButton } from '../reports/ExportButton';

/** Totals of all failed payments, whatever the list's filters. */
function FailureSummary() {
  const failedPayments = useConsoleQuery().data?.failedPayments;
  if (!failedPayments?.count) return null;
  const { count, amountCents, firstDeadline } = failedPayments;
  return (
    <SummaryCard tone="danger" watermark="alert-circle">
      <SummaryHeader
        icon="alert-circle-outline"
        title="Still to collect"
        subtitle="Families retry from their app."
      />
      <StatisticPanel
        statistics={[
          { label: 'Failed', value: count },
          { label: 'Owing', value: formatMoney(amountCents) },
          { label: 'Next deadline', value: firstDeadline ? formatDate(firstDeadline) : 'None' },
        ]}
      />
    </SummaryCard>
  );
}

function FailureCard(props: { invoice: Schema<'InvoiceReportRow'>; onPress(): void }) {
  const { parentName, parentMobile, failureReason, heldUntil, refundedCents, ...invoice } =
    props.invoice;
  const name = parentName ?? 'Deleted account';
  return (
    <Card className="px-3.5 pb-3.5">
      <Row
        title={name}
        subtitle={
          <EnrolmentSubtitle
            details={joinDetails(invoice.childName, invoice.title)}
            note={{ tone: 'danger', text: FAILURE_REASONS[failureReason ?? 'other'].label }}
          />
        }
        actions={<CallButton name={name} phoneNumber={parentMobile} />}
        onPress={props.onPress}
      />
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Text variant="figure" className="mr-auto">
          {formatMoney(invoice.amountCents)}
        </Text>
        {heldUntil ? (
          <Pill
            tone="warning"
            icon="clock-outline"
            label={`Cancels ${formatDate(heldUntil, 'medium')}`}
          />
        ) : (
          <Pill label="Enrolment ended" />
        )}
        {refundedCents > 0 && (
          <Pill tone="danger" label={`Owes a ${formatMoney(refundedCents)} refund`} />
        )}
      </View>
    </Card>
  );
}

export function PaymentFailuresScreen({ navigation }: ScreenProps<'PaymentFailures'>) {
  const [search, setSearch] = useState('');
  const [termId, setTermId] = useState<string>();
  const [failureReason, setFailureReason] = useState<Schema<'PaymentFailureReason'>>();
  const filter = { search, termId, failureReason, status: 'failed' } as const;
  const query = useInvoiceReportQuery(filter);

  return (
    <ListScreen
      eyebrow="Console"
      title="Failed payments"
      actions={<ExportButton name="failed-payments" fetchCsv={() => fetchInvoicesCsv(filter)} />}
      query={query}
      layout="cards"
      listHeader={
        <>
          <FailureSummary />
          <FilterBar searchLabel="Search by name or number" onSearch={setSearch}>
            <TermFilter value={termId} onChange={setTermId} />
            <ListFilter
              label="Cause"
              labelsByValue={FAILURE_REASONS}
              value={failureReason}
              onChange={setFailureReason}
            />
          </FilterBar>
        </>
      }
      items={listPageItems(query.data)}
      getKey={(invoice) => invoice.id}
      renderItem={(invoice) => (
        <FailureCard
          invoice={invoice}
          onPress={() => navigation.navigate('AdminInvoice', { invoiceId: invoice.id })}
        />
      )}
      emptyState={
        search || termId || failureReason
          ? getNoMatchState('payments')
          : {
              icon: 'check-bold',
              title: 'No failed payments',
              message: 'Nothing needs following up.',
            }
      }
    />
  );
}
