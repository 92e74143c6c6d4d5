import { FormSheet } from '../../../components/fields/FormSheet';
import { useForm } from '../../../components/fields/useForm';
import { useToast } from '../../../components/Toast';
import { formatDate } from '../../../domain/dates';
import {
  useAssignSubstituteMutation,
  useCancelSessionMutation,
} from '../../../services/api/adminClasses';
import type { Schema } from '../../../services/api/types';
import { IrreversibleBanner } from '../IrreversibleBanner';
import { ReasonSheet } from '../ReasonSheet';
import { CoachField } from '../staff/CoachField';

interface SessionSheetProps {
  session: Schema<'AdminSession'>;
  classDetail: Schema<'AdminClassDetail'>;
  onClose(): void;
}

export function SubstituteSheet({ session, classDetail, onClose }: SessionSheetProps) {
  const toast = useToast();
  const mutation = useAssignSubstituteMutation(session.id);
  const form = useForm<{ coachId: string | null }>({
    initialValues: { coachId: session.substituteCoachId ?? classDetail.coachId },
    submit: mutation.mutateAsync,
    onSuccess() {
      toast.showSuccess('Coach saved');
      onClose();
    },
  });
  return (
    <FormSheet
      title={formatDate(session.sessionDate, 'long')}
      form={form}
      submitLabel="Save coach"
      onClose={onClose}
    >
      <CoachField
        hint={`For this session only. ${classDetail.coachName} is the usual coach.`}
        {...form.getFieldProps('coachId')}
      />
    </FormSheet>
  );
}

export function SessionCancellationSheet({ session, onClose }: SessionSheetProps) {
  const mutation = useCancelSessionMutation(session.id);
  return (
    <ReasonSheet
      title={`Cancel ${formatDate(session.sessionDate, 'medium')}?`}
      reasonHint="Families and the coach get this in a notification."
      submitLabel="Cancel the session"
      submitVariant="danger"
      successMessage="Session cancelled"
      submit={mutation.mutateAsync}
      onClose={onClose}
    >
      <IrreversibleBanner effect="Invoices not yet charged drop this session. To give money back on a charged one, refund it from Invoices." />
    </ReasonSheet>
  );
}
