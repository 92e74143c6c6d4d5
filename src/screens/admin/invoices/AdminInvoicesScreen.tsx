import { useState } from 'react';
import { InvoiceRow } from '../../../components/cards/InvoiceRow';
import { ListScreen, listPageItems } from '../../../components/layout/ListScreen';
import { INVOICE_STATUS_PILLS } from '../../../domain/invoices';
import { joinDetails } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { fetchInvoicesCsv, useInvoiceReportQuery } from '../../../services/api/reports';
import type { Schema } from '../../../services/api/types';
import { FilterBar, getNoMatchState, ListFilter, TermFilter } from '../ListFilters';
import { ExportButton } from '../reports/ExportButton';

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
        <FilterBar searchLabel="Search by name or number" onSearch={setSearch}>
          <TermFilter value={termId} onChange={setTermId} />
          <ListFilter
            label="Status"
            labelsByValue={INVOICE_STATUS_PILLS}
            value={status}
            onChange={setStatus}
          />
        </FilterBar>
      }
      items={listPageItems(query.data)}
      getKey={(invoice) => invoice.id}
      renderItem={(invoice) => (
        <InvoiceRow
          invoice={invoice}
          text={{
            title: invoice.parentName ?? 'Deleted account',
            subtitle: joinDetails(`#${invoice.number}`, invoice.title),
          }}
          onPress={() => navigation.navigate('AdminInvoice', { invoiceId: invoice.id })}
        />
      )}
      emptyState={
        Object.values(filter).some(Boolean)
          ? getNoMatchState('invoices')
          : {
              icon: 'receipt-text-outline',
              title: 'No invoices yet',
              message: 'Each enrolment creates one.',
            }
      }
    />
  );
}
