import { getErrorMessage } from '../services/api/errorMessages';
import { Banner } from './Banner';

/** The user's words for a failed action; nothing while `error` is null. */
export function ErrorBanner({ error }: { error: unknown }) {
  return error ? <Banner tone="danger" title={getErrorMessage(error)} /> : null;
}
