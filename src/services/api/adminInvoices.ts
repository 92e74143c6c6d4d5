import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { MEMORY_ONLY } from './queryClient';
import type { RequestBody } from './types';

export type RefundInput = RequestBody<'post', '/admin/invoices/{invoiceId}/refunds'>;

export function useAdminInvoiceQuery(invoiceId: string) {
  return useQuery({
    ...MEMORY_ONLY,
    queryKey: ['adminInvoice', invoiceId],
    queryFn: () => api.get('/admin/invoices/{invoiceId}', { params: { invoiceId } }),
  });
}

export function useRefundMutation(invoiceId: string) {
  return useMutation({
    mutationFn: (body: RefundInput) =>
      api.post('/admin/invoices/{invoiceId}/refunds', { params: { invoiceId }, body }),
  });
}

export function useVoidInvoiceMutation(invoiceId: string) {
  return useMutation({
    mutationFn: (body: { reason: string }) =>
      api.post('/admin/invoices/{invoiceId}/void', { params: { invoiceId }, body }),
  });
}
