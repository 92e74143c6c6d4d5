import { useMutation, useQuery } from '@tanstack/react-query';
import { useDevice } from '../../contexts/DeviceContext';
import { api } from './client';
import { UNCACHED } from './queryClient';
import type { RequestBody, Schema } from './types';

const CARD_PAYMENT_POLL_INTERVAL_MS = 3000;

/** A child, and either a class or a camp. */
export type EnrolmentTarget = RequestBody<'post', '/waitlist-entries'>;

export function useChildEnrolmentsQuery(childId: string) {
  return useQuery({
    queryKey: ['enrolments', 'child', childId],
    queryFn: () => api.get('/children/{childId}/enrolments', { params: { childId } }),
  });
}

/** Polls during a card hold, because the payment's webhook can arrive after the checkout closes. */
export function useEnrolmentQuery(enrolmentId: string) {
  return useQuery({
    queryKey: ['enrolments', enrolmentId],
    queryFn: () => api.get('/enrolments/{enrolmentId}', { params: { enrolmentId } }),
    refetchInterval: ({ state }) =>
      state.data?.pendingReason === 'awaiting_card' && CARD_PAYMENT_POLL_INTERVAL_MS,
  });
}

export function useQuoteQuery(target: EnrolmentTarget) {
  return useQuery({
    ...UNCACHED,
    queryKey: ['enrolments', 'quote', target],
    queryFn: () => api.get('/enrolment-quote', { query: target }),
  });
}

interface Confirmation {
  quote: Schema<'EnrolmentQuote'>;
  paymentMethod: Schema<'PaymentMethod'> | undefined;
}

/** Enrols, or accepts the waitlist offer, at the quoted price; then opens the card checkout if any. */
export function useConfirmEnrolmentMutation(target: EnrolmentTarget) {
  const { hostedForm } = useDevice();
  return useMutation({
    async mutationFn({ quote, paymentMethod }: Confirmation) {
      const returnUrl = paymentMethod === 'card' ? hostedForm.getReturnUrl() : undefined;
      const body = { expectedAmountCents: quote.amountCents, paymentMethod, returnUrl };
      const offer = quote.action === 'accept_offer' ? quote.enrolment : null;
      const { id, checkoutUrl } = await (offer
        ? api.post('/enrolments/{enrolmentId}/accept', { params: { enrolmentId: offer.id }, body })
        : api.post('/enrolments', { body: { ...target, ...body } }));
      const isCompleted = !checkoutUrl || (await hostedForm.open(checkoutUrl)) === 'completed';
      return { enrolmentId: id, isCompleted };
    },
  });
}

export function useCardCheckoutMutation(enrolmentId: string) {
  const { hostedForm } = useDevice();
  return useMutation({
    async mutationFn() {
      const { url } = await api.post('/enrolments/{enrolmentId}/checkout', {
        params: { enrolmentId },
        body: { returnUrl: hostedForm.getReturnUrl() },
      });
      return hostedForm.open(url);
    },
  });
}

export function useJoinWaitlistMutation() {
  return useMutation({
    mutationFn: (body: EnrolmentTarget) => api.post('/waitlist-entries', { body }),
  });
}

export function useDeclineOfferMutation(enrolmentId: string) {
  return useMutation({
    mutationFn: () => api.post('/enrolments/{enrolmentId}/decline', { params: { enrolmentId } }),
  });
}

/** A mutation, because the preview is requested on a tap and must never come from a cache. */
export function useCancellationPreviewMutation(enrolmentId: string) {
  return useMutation({
    mutationFn: () =>
      api.get('/enrolments/{enrolmentId}/cancellation', { params: { enrolmentId } }),
    meta: { skipsInvalidation: true },
  });
}

export function useCancelEnrolmentMutation(enrolmentId: string) {
  return useMutation({
    mutationFn: (expectedEffect: Schema<'CancellationEffect'>) =>
      api.post('/enrolments/{enrolmentId}/cancel', {
        params: { enrolmentId },
        body: { expectedEffect },
      }),
  });
}

export function useAbsenceMutation(params: { enrolmentId: string; sessionId: string }) {
  return useMutation({
    mutationFn: (isAbsent: boolean) =>
      isAbsent
        ? api.put('/enrolments/{enrolmentId}/absences/{sessionId}', { params })
        : api.delete('/enrolments/{enrolmentId}/absences/{sessionId}', { params }),
  });
}
