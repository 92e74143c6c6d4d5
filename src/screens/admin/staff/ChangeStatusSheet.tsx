import { Text } from '../../../components/Text';
import { getFirstName } from '../../../domain/text';
import { useChangeStaffStatusMutation } from '../../../services/api/staff';
import type { Schema } from '../../../services/api/types';
import { ReasonSheet } from '../ReasonSheet';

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
  const { label, variant, effect, result } = ACTIONS[action];
  const mutation = useChangeStaffStatusMutation(member.id, action);
  return (
    <ReasonSheet
      title={`${label} ${getFirstName(member.fullName)}?`}
      submitLabel={label}
      submitVariant={variant}
      successMessage={result}
      submit={mutation.mutateAsync}
      onClose={onClose}
    >
      <Text>{effect}</Text>
    </ReasonSheet>
  );
}
