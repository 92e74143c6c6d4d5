import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/Banner';
import { requestConfirmation } from '../../../components/confirm';
import { OnlineButton } from '../../../components/OnlineButton';
import { useToast } from '../../../components/Toast';
import {
  useCancelInvitationMutation,
  useResendInvitationMutation,
} from '../../../services/api/staff';
import type { Schema } from '../../../services/api/types';

export function InvitationActions({ member }: { member: Schema<'StaffMember'> }) {
  const navigation = useNavigation();
  const toast = useToast();
  const resendMutation = useResendInvitationMutation(member.id);
  const cancelMutation = useCancelInvitationMutation(member.id);

  function resendInvitation() {
    resendMutation.mutate(undefined, {
      onSuccess: () => toast.showSuccess('Invitation sent again'),
      onError: toast.showError,
    });
  }

  async function confirmCancellation() {
    const isConfirmed = await requestConfirmation({
      title: 'Cancel this invitation?',
      message: `${member.email} won't be able to join the staff.`,
      confirmLabel: 'Cancel invitation',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await cancelMutation.mutateAsync();
      toast.showSuccess('Invitation cancelled');
      navigation.goBack();
    } catch (error) {
      toast.showError(error);
    }
  }

  return (
    <>
      <Banner
        icon="email-outline"
        title="Not accepted yet"
        message="You can already give them classes, camps and teams."
      />
      <OnlineButton
        label="Send invitation again"
        isLoading={resendMutation.isPending}
        onPress={resendInvitation}
      />
      <OnlineButton
        label="Cancel invitation"
        variant="secondary"
        isLoading={cancelMutation.isPending}
        onPress={() => void confirmCancellation()}
      />
    </>
  );
}
