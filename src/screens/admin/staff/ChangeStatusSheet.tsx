import { FormSheet } from '../../../components/fields/FormSheet';
import { TextField } from '../../../components/fields/TextField';
import { useForm } from '../../../components/fields/useForm';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { getFirstName } from '../../../domain/text';
import { useChangeStaffStatus } from '../../../services/api/staff';
import type { Schema } from '../../../services/api/types';

const ACTIONS = {
  deactivate: {
    label: 'Deactivate',
    variant: 'danger',
    effect: "They'll be signed out and can't sign in. Their past marks and notes stay.",
    result: 'Deactivated',
  },
  reactivate: {
    label: 'Reactivate',
    variant: 'primary',
    effect: "They'll be able to sign in again, with the same role.",
    result: 'Reactivated',
  },
} as const;

interface ChangeStatusSheetProps {
  member: Schema<'StaffMember'>;
  action: keyof typeof ACTIONS;
  onClose(): void;
}

export function ChangeStatusSheet({ member, action, onClose }: ChangeStatusSheetProps) {
  const toast = useToast();
  const { label, variant, effect, result } = ACTIONS[action];
  const form = useForm<{ reason: string }>({
    initialValues: { reason: '' },
    submit: useChangeStaffStatus(member.id, action).mutateAsync,
    onSuccess() {
      toast.showSuccess(result);
      onClose();
    },
  });

  return (
    <FormSheet
      title={`${label} ${getFirstName(member.fullName)}?`}
      form={form}
      submitLabel={label}
      submitVariant={variant}
      onClose={onClose}
    >
      <Text>{effect}</Text>
      <TextField
        label="Reason"
        hint="Other administrators can read this."
        onSubmitEditing={form.submit}
        {...form.getFieldProps('reason')}
      />
    </FormSheet>
  );
}
