import { FormSheet } from '../../../components/fields/FormSheet';
import { TextField } from '../../../components/fields/TextField';
import { useForm } from '../../../components/fields/useForm';
import { useToast } from '../../../components/Toast';
import { useInviteStaffMemberMutation, type StaffInvitation } from '../../../services/api/staff';
import type { Schema } from '../../../services/api/types';
import { useChainedFields } from '../useChainedFields';
import { RoleField } from './RoleField';

export function InviteStaffSheet({ onClose }: { onClose(): void }) {
  const toast = useToast();
  const form = useForm<StaffInvitation, Schema<'StaffMember'>>({
    initialValues: { fullName: '', email: '', role: 'coach' },
    submit: useInviteStaffMemberMutation().mutateAsync,
    onSuccess({ status, fullName }) {
      toast.showSuccess(status === 'invited' ? 'Invitation sent' : `${fullName} is now on staff`);
      onClose();
    },
  });
  const getInputProps = useChainedFields(form, ['fullName', 'email']);

  return (
    <FormSheet title="Invite staff" form={form} submitLabel="Send invitation" onClose={onClose}>
      <TextField label="Full name" kind="name" autoComplete="off" {...getInputProps('fullName')} />
      <TextField
        label="Email"
        kind="email"
        autoComplete="off"
        hint="If they're already a parent here, use that account's email."
        {...getInputProps('email')}
      />
      <RoleField<Schema<'StaffRole'>>
        label="Role"
        roles={['coach', 'admin']}
        {...form.getFieldProps('role')}
      />
    </FormSheet>
  );
}
