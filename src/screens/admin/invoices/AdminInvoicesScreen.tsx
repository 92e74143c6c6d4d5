import { useState } from 'react';
import { InvoiceRow } from '../../../components/cards/InvoiceRow';
import { ChipRow } from '../../../components/Chip';
import { SearchField } from '../../../components/fields/SearchField';
import { ListScreen, listPageItems } from '../../../components/layout/ListScreen';
import { INVOICE_STATUS_PILLS } from '../../../domain/invoices';
import type { ScreenProps } from '../../../navigation/types';
import { fetchInvoicesCsv, useInvoiceReportQuery } from '../../../services/api/reports';
import type { Schema } from '../../../services/api/types';
import { ExportButton } from '../reports/ExportButton';
import { ReportFilter, TermFilter } from '../reports/ReportFilter';

export function AdminInvoicesScreen({ navigation }: ScreenProps<'AdminInvoices'>) {
  const [search, setSearch] = useState('');
  const [termId, setTermId] = useState<string>();
  const [status, setStatus] = useState<Schema<'InvoiceStatus'>>();
  const filter = { search, termId, status };
  const query = useInvoiceReportQuery(filter);

  return (
    <ListScreen
      eyebrow="Console"
      title="Invoices"
      actions={<ExportButton name="invoices" fetchCsv={() => fetchInvoicesCsv(filter)} />}
      query={query}
      listHeader={
        <>
          <SearchField label="Search by name or number" onSearch={setSearch} />
          <ChipRow>
            <TermFilter value={termId} onChange={setTermId} />
            <ReportFilter
              label="Status"
              labelsByValue={INVOICE_STATUS_PILLS}
              value={status}
              onChange={setStatus}
            />
          </ChipRow>
        </>
      }
      items={listPageItems(query.data)}
      getKey={(invoice) => invoice.id}
      renderItem={(invoice) => (
        <InvoiceRow
          invoice={invoice}
          onPress={() => navigation.navigate('AdminInvoice', { invoiceId: invoice.id })}
        />
      )}
      emptyState={{
        icon: 'receipt-text-outline',
        title: 'No invoices found',
        message: Object.values(filter).some(Boolean)
          ? 'Try another name or number, or fewer filters.'
          : 'Each enrolment creates one.',
      }}
    />
  );
}
