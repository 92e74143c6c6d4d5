import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { ChipRow } from '../../../components/Chip';
import { SearchField } from '../../../components/fields/SearchField';
import { ListScreen, listPageItems } from '../../../components/layout/ListScreen';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../domain/dates';
import { FAILURE_REASONS } from '../../../domain/invoices';
import { formatMoney } from '../../../domain/money';
import { joinDetails } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { fetchInvoicesCsv, useInvoiceReportQuery } from '../../../services/api/reports';
import type { Schema } from '../../../services/api/types';
import { CallButton } from '../reports/CallButton';
import { ExportButton } from '../reports/ExportButton';
import { ReportFilter, TermFilter } from '../reports/ReportFilter';

function FailureCard(props: { invoice: Schema<'InvoiceReportRow'>; onPress(): void }) {
  const { parentName, parentMobile, failureReason, heldUntil, refundedCents, ...invoice } = props.invoice;
  const name = parentName ?? 'Deleted account';
  return (
    <Card className="px-3.5 pb-3.5">
      <Row
        title={name}
        subtitle={joinDetails(invoice.childName, invoice.title)}
        trailing={<Text variant="figure">{formatMoney(invoice.amountCents)}</Text>}
        actions={parentMobile ? <CallButton name={name} phoneNumber={parentMobile} /> : null}
        onPress={props.onPress}
      />
      <View className="flex-row flex-wrap gap-1.5">
        <Pill tone="danger" label={FAILURE_REASONS[failureReason ?? 'other'].label} />
        {heldUntil ? (
          <Pill tone="warning" icon="clock-outline" label={`Cancels ${formatDate(heldUntil, 'medium')}`} />
        ) : (
          <Pill label="Enrolment ended" />
        )}
        {refundedCents > 0 && <Pill tone="danger" label={`Owes a ${formatMoney(refundedCents)} refund`} />}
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
          <SearchField label="Search by name or number" onSearch={setSearch} />
          <ChipRow>
            <TermFilter value={termId} onChange={setTermId} />
            <ReportFilter label="Cause" labelsByValue={FAILURE_REASONS} value={failureReason} onChange={setFailureReason} />
          </ChipRow>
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
      emptyState={{
        icon: 'check-bold',
        title: 'No failed payments',
        message:
          search || termId || failureReason
            ? 'Try another name, or fewer filters.'
            : 'Every debit so far has gone through.',
      }}
    />
  );
}
