import {
  useConfirmEnrolmentMutation,
  type EnrolmentTarget,
} from '../../../services/api/enrolments';
import { useDirectDebitSetupMutation } from '../../../services/api/mandate';
import type { Schema } from '../../../services/api/types';

type Quote = Schema<'EnrolmentQuote'>;
type PaymentMethod = Schema<'PaymentMethod'>;

export function isMandateNeeded(quote: Quote, paymentMethod: PaymentMethod | undefined): boolean {
  return paymentMethod === 'direct_debit' && !quote.mandate.isUsable;
}

interface ConfirmationCallbacks {
  /** `isCompleted` is false if the parent left the card checkout. */
  onConfirmed(result: { enrolmentId: string; isCompleted: boolean }): void;
  onRefused(): void;
}

/** Sets up the direct debit if the quote needs one, then enrols at the quoted price. */
export function useQuoteConfirmation(target: EnrolmentTarget, callbacks: ConfirmationCallbacks) {
  const setupMutation = useDirectDebitSetupMutation();
  const enrolMutation = useConfirmEnrolmentMutation(target);

  function confirmQuote(quote: Quote, paymentMethod: PaymentMethod | undefined) {
    setupMutation.reset();
    enrolMutation.reset();
    const enrolChild = () =>
      enrolMutation.mutate(
        { quote, paymentMethod },
        { onSuccess: callbacks.onConfirmed, onError: callbacks.onRefused },
      );
    if (!isMandateNeeded(quote, paymentMethod)) return enrolChild();
    setupMutation.mutate(undefined, { onSuccess: (hasMandate) => hasMandate && enrolChild() });
  }

  return {
    confirmQuote,
    isPending: setupMutation.isPending || enrolMutation.isPending,
    isSetupAbandoned: setupMutation.data === false,
    error: setupMutation.error ?? enrolMutation.error,
  };
}
