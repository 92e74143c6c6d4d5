import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { requestConfirmation } from '../../../components/confirm';
import { Dialog } from '../../../components/Dialog';
import { OnlineButton } from '../../../components/OnlineButton';
import { useToast } from '../../../components/Toast';
import { hasErrorCode } from '../../../services/api/ApiError';
import { useDeleteChildMutation } from '../../../services/api/childDetails';
import { getErrorMessage } from '../../../services/api/errorMessages';
import type { Schema } from '../../../services/api/types';

interface DeleteChildButtonProps {
  child: Schema<'Child'>;
  onDeleted(): void;
}

export function DeleteChildButton({ child, onDeleted }: DeleteChildButtonProps) {
  const navigation = useNavigation();
  const toast = useToast();
  const deleteMutation = useDeleteChildMutation(child.id);
  const refusal = hasErrorCode(deleteMutation.error, 'child_has_enrolment')
    ? deleteMutation.error
    : null;

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      icon: 'delete-outline',
      title: `Delete ${child.firstName}?`,
      message: "Their levels, skills, attendance and coach notes can't be brought back.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteMutation.mutateAsync();
      toast.showSuccess(`${child.firstName} has been deleted`);
      onDeleted();
    } catch (error) {
      if (!hasErrorCode(error, 'child_has_enrolment')) toast.showError(error);
    }
  }

  return (
    <>
      <OnlineButton
        label="Delete child"
        variant="danger"
        icon="delete-outline"
        className="mt-2"
        isLoading={deleteMutation.isPending}
        onPress={() => void confirmDeletion()}
      />
      {refusal && (
        <Dialog
          icon="calendar-check-outline"
          tone="warning"
          title={`${child.firstName} can't be deleted yet`}
          message={getErrorMessage(refusal)}
          onClose={deleteMutation.reset}
        >
          <Button
            label="View enrolment"
            onPress={() => {
              deleteMutation.reset();
              navigation.navigate('EnrolmentDetail', {
                enrolmentId: String(refusal.values.enrolmentId),
              });
            }}
          />
          <Button label="Close" variant="secondary" onPress={deleteMutation.reset} />
        </Dialog>
      )}
    </>
  );
}
