import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { MEMORY_ONLY, PAGED } from './queryClient';
import type { RequestQuery } from './types';

type EnrolmentFilter = RequestQuery<'get', '/admin/enrolments/export'>;
type InvoiceFilter = RequestQuery<'get', '/admin/invoices'>;

/** These lists hold many families' details, so the phone does not store them. */
const REPORT = { ...PAGED, ...MEMORY_ONLY, placeholderData: keepPreviousData };

export function useEnrolmentReportQuery(filter: EnrolmentFilter) {
  return useInfiniteQuery({
    ...REPORT,
    queryKey: ['enrolmentReport', filter],
    queryFn: ({ pageParam }) =>
      api.get('/admin/enrolments', { query: { ...filter, cursor: pageParam } }),
  });
}

export function useInvoiceReportQuery(filter: InvoiceFilter) {
  return useInfiniteQuery({
    ...REPORT,
    queryKey: ['invoiceReport', filter],
    queryFn: ({ pageParam }) =>
      api.get('/admin/invoices', { query: { ...filter, cursor: pageParam } }),
  });
}

export function useFamiliesQuery(search: string) {
  return useInfiniteQuery({
    ...REPORT,
    queryKey: ['families', search],
    queryFn: ({ pageParam }) =>
      api.get('/admin/families', { query: { search, cursor: pageParam } }),
  });
}

export function useFamilyQuery(parentId: string) {
  return useQuery({
    ...MEMORY_ONLY,
    queryKey: ['family', parentId],
    queryFn: () => api.get('/admin/families/{parentId}', { params: { parentId } }),
  });
}

export function useAuditEntriesQuery() {
  return useInfiniteQuery({
    ...REPORT,
    queryKey: ['auditEntries'],
    queryFn: ({ pageParam }) => api.get('/admin/audit-entries', { query: { cursor: pageParam } }),
  });
}

export function fetchEnrolmentsCsv(query: EnrolmentFilter) {
  return api.get('/admin/enrolments/export', { query });
}

export function fetchInvoicesCsv(query: InvoiceFilter) {
  return api.get('/admin/invoices/export', { query });
}
