import { useMutation, useQuery } from '@tanstack/react-query';
import { useDevice } from '../../contexts/DeviceContext';
import { ApiError } from './ApiError';
import { api } from './client';

const POLL_INTERVAL_MS = 1000;
const MAX_POLL_COUNT = 15;

export function useMandateQuery() {
  return useQuery({ queryKey: ['mandate'], queryFn: () => api.get('/mandate') });
}

export function useStopDirectDebitMutation() {
  return useMutation({ mutationFn: () => api.delete('/mandate') });
}

async function checkHasNewMandate(previousId: string | null): Promise<boolean> {
  const mandate = await api.get('/mandate');
  return mandate.isUsable && mandate.id !== previousId;
}

/** The server learns of a submitted form by webhook, which can arrive after the redirect. */
async function waitForNewMandate(previousId: string | null): Promise<void> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    if (await checkHasNewMandate(previousId)) return;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new ApiError('timeout', 0, `no new mandate after ${MAX_POLL_COUNT} polls`);
}

/**
 * Runs the gateway's hosted form. The mutation resolves to true once the server has the new
 * mandate, and to false if the parent abandons the form.
 */
export function useDirectDebitSetupMutation() {
  const { hostedForm } = useDevice();
  return useMutation({
    async mutationFn(): Promise<boolean> {
      const [previous, session] = await Promise.all([
        api.get('/mandate'),
        api.post('/mandate/sessions', { body: { returnUrl: hostedForm.getReturnUrl() } }),
      ]);
      const result = await hostedForm.open(session.url);
      if (result === 'cancelled') return false;
      if (result === 'dismissed') return checkHasNewMandate(previous.id);
      await waitForNewMandate(previous.id);
      return true;
    },
  });
}
