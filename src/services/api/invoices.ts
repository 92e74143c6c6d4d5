import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { PAGED } from './queryClient';

export function useBillingSummaryQuery() {
  return useQuery({ queryKey: ['billing-summary'], queryFn: () => api.get('/billing-summary') });
}

export function useInvoicesQuery() {
  return useInfiniteQuery({
    ...PAGED,
    queryKey: ['invoices'],
    queryFn: ({ pageParam }) => api.get('/invoices', { query: { cursor: pageParam } }),
  });
}

export function useInvoiceQuery(invoiceId: string) {
  return useQuery({
    queryKey: ['invoice', invoiceId],
    queryFn: () => api.get('/invoices/{invoiceId}', { params: { invoiceId } }),
  });
}

export function useRetryInvoiceMutation() {
  return useMutation({
    mutationFn: (invoiceId: string) =>
      api.post('/invoices/{invoiceId}/retry', { params: { invoiceId } }),
  });
}
