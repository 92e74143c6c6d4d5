import { InvoiceRow } from '../../../components/cards/InvoiceRow';
import { ListScreen, listPageItems } from '../../../components/layout/ListScreen';
import { QueryGate } from '../../../components/layout/QueryGate';
import { SectionHeader } from '../../../components/SectionHeader';
import { StatisticPanel } from '../../../components/StatisticPanel';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { MANDATE_STATUS_PILLS } from '../../../domain/invoices';
import { formatPhone, getFirstName, joinDetails } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useFamilyQuery, useInvoiceReportQuery } from '../../../services/api/reports';
import type { Schema } from '../../../services/api/types';
import { CallButton } from '../CallButton';
import { createCountStatistic } from '../createCountStatistic';
import { FamilyChildren } from './FamilyChildren';

function FamilySummary({ family }: { family: Schema<'Family'> }) {
  const { children, enrolments, mandate } = family;
  return (
    <SummaryCard tone="neutral" watermark="account-group">
      <SummaryHeader
        icon="account-group-outline"
        title={family.fullName}
        subtitle={[formatPhone(family.mobile), family.email].filter(Boolean).join('\n')}
      />
      <StatisticPanel
        statistics={[
          createCountStatistic(children.length, 'Child', 'Children'),
          createCountStatistic(enrolments.length, 'Enrolment'),
          {
            label: mandate?.last4 ? `Debit ···· ${mandate.last4}` : 'Direct debit',
            value: MANDATE_STATUS_PILLS[mandate?.status ?? 'none'].label,
          },
        ]}
      />
    </SummaryCard>
  );
}

export function FamilyScreen({ navigation, route }: ScreenProps<'Family'>) {
  const { parentId } = route.params;
  const familyQuery = useFamilyQuery(parentId);
  const invoicesQuery = useInvoiceReportQuery({ parentId });
  const refetch = () => Promise.all([familyQuery.refetch(), invoicesQuery.refetch()]);

  return (
    <QueryGate eyebrow="Families" title="Family" query={familyQuery}>
      {(family) => (
        <ListScreen
          eyebrow="Families"
          title={`${getFirstName(family.fullName)}'s family`}
          actions={<CallButton name={family.fullName} phoneNumber={family.mobile} />}
          query={{ ...invoicesQuery, refetch }}
          listHeader={
            <>
              <FamilySummary family={family} />
              <FamilyChildren family={family} />
              <SectionHeader title="Invoices" />
            </>
          }
          items={listPageItems(invoicesQuery.data)}
          getKey={(invoice) => invoice.id}
          renderItem={(invoice) => (
            <InvoiceRow
              invoice={invoice}
              text={{
                title: invoice.title,
                subtitle: joinDetails(invoice.childName, invoice.periodName),
              }}
              onPress={() => navigation.navigate('AdminInvoice', { invoiceId: invoice.id })}
            />
          )}
          emptyState={{
            icon: 'receipt-text-outline',
            title: 'No invoices yet',
            message: 'Each enrolment creates one.',
          }}
        />
      )}
    </QueryGate>
  );
}
