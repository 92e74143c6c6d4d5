import { Banner } from '../../../components/Banner';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { formatMoney } from '../../../domain/money';
import { getFirstName } from '../../../domain/text';
import {
  useAdminCancelEnrolmentMutation,
  useAdminCancellationPreviewQuery,
} from '../../../services/api/adminEnrolments';
import type { Schema } from '../../../services/api/types';
import { ReasonSheet } from '../ReasonSheet';

interface CancelEnrolmentSheetProps {
  enrolment: Schema<'EnrolmentReportRow'>;
  onClose(): void;
}

function describeMoneyEffect({ effect, amountCents }: Schema<'CancellationPreview'>): string {
  const amount = formatMoney(amountCents);
  return {
    none: 'Nothing has been charged.',
    void: `The ${amount} invoice is voided.`,
    refund: `${amount} is refunded.`,
    refund_if_settled: `${amount} is refunded once the debit clears.`,
    no_refund: 'Sessions have started, so nothing is refunded. You can refund from the invoice.',
    still_charged: `Sessions have started, so ${amount} is still debited.`,
    still_owing: `Sessions have started, so ${amount} is still owing.`,
  }[effect];
}

export function CancelEnrolmentSheet({ enrolment, onClose }: CancelEnrolmentSheetProps) {
  const preview = useAdminCancellationPreviewQuery(enrolment.id);
  const mutation = useAdminCancelEnrolmentMutation(enrolment.id);
  const firstName = getFirstName(enrolment.childName);
  const isWaitlisted = enrolment.status === 'waitlisted';

  return (
    <ReasonSheet
      title={
        isWaitlisted
          ? `Take ${firstName} off the waitlist?`
          : `Take ${firstName} out of ${enrolment.title}?`
      }
      submitLabel={isWaitlisted ? 'Remove from waitlist' : 'Cancel enrolment'}
      submitVariant="danger"
      successMessage={isWaitlisted ? 'Removed from the waitlist' : 'Enrolment cancelled'}
      submit={mutation.mutateAsync}
      onClose={onClose}
    >
      {preview.error ? (
        <ErrorBanner error={preview.error} />
      ) : (
        <Banner
          tone="warning"
          icon="cash"
          title={preview.data ? describeMoneyEffect(preview.data) : 'Checking the invoice…'}
          message={
            isWaitlisted
              ? 'The family is told, and loses its place in line.'
              : 'The family is told, and the spot is offered to anyone waiting.'
          }
        />
      )}
    </ReasonSheet>
  );
}
