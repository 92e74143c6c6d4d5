import { useForm } from '../../../components/fields/useForm';
import { useUpdateProfileMutation } from '../../../services/api/account';
import { useProfile } from '../../../services/api/profile';
import type { Schema } from '../../../services/api/types';
import { ProfileFields } from '../../common/account/ProfileFields';
import { SetupStepScreen } from './SetupStepScreen';

export function DetailsStep() {
  const { fullName } = useProfile();
  const form = useForm<Schema<'ProfileInput'>>({
    initialValues: { fullName, mobile: '', emergencyName: '', emergencyPhone: '' },
    submit: useUpdateProfileMutation().mutateAsync,
  });

  return (
    <SetupStepScreen stepNumber={2} title="Your details" form={form} submitLabel="Continue">
      <ProfileFields form={form} />
    </SetupStepScreen>
  );
}
