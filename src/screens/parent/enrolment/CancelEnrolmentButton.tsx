import { requestConfirmation, type ConfirmOptions } from '../../../components/confirm';
import { OnlineButton } from '../../../components/OnlineButton';
import { useToast } from '../../../components/Toast';
import { formatMoney } from '../../../domain/money';
import {
  useCancelEnrolmentMutation,
  useCancellationPreviewMutation,
} from '../../../services/api/enrolments';
import type { Schema } from '../../../services/api/types';

type Enrolment = Schema<'EnrolmentDetail'>;

function describeEffect({ effect, amountCents }: Schema<'CancellationPreview'>): string {
  const amount = formatMoney(amountCents);
  const messages: Record<Schema<'CancellationEffect'>, string> = {
    none: "There's nothing to pay or refund.",
    void: `You won't be charged the ${amount}.`,
    refund: `We'll refund the ${amount} you paid.`,
    refund_if_settled: `The ${amount} debit is already with your bank. We'll refund it once it settles.`,
    no_refund: `The first session has started, so the ${amount} you paid isn't refunded.`,
    still_charged: `The first session has started, so you'll still be charged ${amount}.`,
    still_owing: `The first session has started, so you'll still owe ${amount}.`,
  };
  return messages[effect];
}

function getQuestion(enrolment: Enrolment, preview: Schema<'CancellationPreview'>): ConfirmOptions {
  const { status, child, offering } = enrolment;
  if (status === 'waitlisted') {
    return {
      title: 'Leave the waitlist?',
      message: `${child.firstName} will lose their place in line for ${offering.name}.`,
      confirmLabel: 'Leave waitlist',
      cancelLabel: 'Keep waiting',
    };
  }
  return {
    title: `Cancel ${offering.name}?`,
    message: `${describeEffect(preview)} ${child.firstName}'s spot is released straight away.`,
    confirmLabel: 'Cancel enrolment',
    cancelLabel: 'Keep the spot',
  };
}

/** Cancels an enrolment or leaves a waitlist, after stating the effect on money. */
export function CancelEnrolmentButton({ enrolment }: { enrolment: Enrolment }) {
  const toast = useToast();
  const previewMutation = useCancellationPreviewMutation(enrolment.id);
  const cancelMutation = useCancelEnrolmentMutation(enrolment.id);
  const isWaitlisted = enrolment.status === 'waitlisted';

  async function cancelEnrolment() {
    const preview = await previewMutation.mutateAsync();
    const question = { ...getQuestion(enrolment, preview), isDestructive: true };
    if (!(await requestConfirmation(question))) return;
    await cancelMutation.mutateAsync(preview.effect);
    toast.showSuccess(isWaitlisted ? "You've left the waitlist" : 'Enrolment cancelled');
  }

  return (
    <OnlineButton
      variant="danger"
      label={isWaitlisted ? 'Leave waitlist' : 'Cancel enrolment'}
      isLoading={previewMutation.isPending || cancelMutation.isPending}
      onPress={() => cancelEnrolment().catch(toast.showError)}
    />
  );
}
