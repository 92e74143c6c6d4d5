import { useNavigation } from '@react-navigation/native';
import { useForm } from '../../../components/fields/useForm';
import { FormScreen } from '../../../components/layout/FormScreen';
import { QueryGate } from '../../../components/layout/QueryGate';
import { useToast } from '../../../components/Toast';
import { formatPhone } from '../../../domain/text';
import { useEmergencyContactQuery, useUpdateProfileMutation } from '../../../services/api/account';
import { useProfile } from '../../../services/api/profile';
import type { Schema } from '../../../services/api/types';
import { ProfileFields } from './ProfileFields';

const HEADER = { eyebrow: 'Account', title: 'Edit profile' };

function ProfileForm({ contact }: { contact: Schema<'OwnEmergencyContact'> }) {
  const navigation = useNavigation();
  const toast = useToast();
  const { fullName, mobile } = useProfile();
  const form = useForm<Schema<'ProfileInput'>>({
    initialValues: {
      fullName,
      mobile: formatPhone(mobile),
      emergencyName: contact.emergencyName,
      emergencyPhone: formatPhone(contact.emergencyPhone),
    },
    submit: useUpdateProfileMutation().mutateAsync,
    onSuccess() {
      toast.showSuccess('Profile saved');
      navigation.goBack();
    },
  });

  return (
    <FormScreen {...HEADER} form={form} submitLabel="Save">
      <ProfileFields form={form} />
    </FormScreen>
  );
}

export function EditProfileScreen() {
  return (
    <QueryGate {...HEADER} query={useEmergencyContactQuery()}>
      {(contact) => <ProfileForm contact={contact} />}
    </QueryGate>
  );
}
