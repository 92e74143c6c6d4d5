import { useNavigation } from '@react-navigation/native';
import { FormSheet } from '../../../components/fields/FormSheet';
import { useForm } from '../../../components/fields/useForm';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { getFirstName } from '../../../domain/text';
import { useProfile } from '../../../services/api/profile';
import { useChangeRoleMutation, type RoleChange } from '../../../services/api/staff';
import type { Schema } from '../../../services/api/types';
import { ReasonField } from '../ReasonSheet';
import { RoleField } from './RoleField';

const ROLES = ['coach', 'admin', 'parent'] as const;

export function ChangeRoleSheet(props: { member: Schema<'StaffMember'>; onClose(): void }) {
  const { member, onClose } = props;
  const navigation = useNavigation();
  const toast = useToast();
  const subjectName = useProfile().id === member.id ? 'You' : getFirstName(member.fullName);
  const form = useForm<RoleChange>({
    initialValues: { role: null, reason: '' },
    submit: useChangeRoleMutation(member.id).mutateAsync,
    onSuccess(_, { role }) {
      toast.showSuccess('Role changed');
      onClose();
      if (role === 'parent') navigation.goBack();
    },
  });

  return (
    <FormSheet title="Change role" form={form} submitLabel="Change role" onClose={onClose}>
      <Text>{subjectName} will need to sign in again.</Text>
      <RoleField
        label="New role"
        roles={ROLES.filter((role) => role !== member.role)}
        {...form.getFieldProps('role')}
      />
      <ReasonField {...form.getFieldProps('reason')} />
    </FormSheet>
  );
}
