import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { requestConfirmation } from '../../components/confirm';
import { OnlineButton } from '../../components/OnlineButton';
import { useToast } from '../../components/Toast';

interface DeleteButtonProps {
  /** Such as "team". */
  recordName: string;
  consequence: string;
  form: { markSaved(): void };
  deleteRecord(): Promise<unknown>;
  /** Leaves the editor. By default it goes back one screen. */
  onDeleted?(): void;
}

/** Asks, deletes the record that `form` edits, and leaves the editor. */
export function DeleteButton(props: DeleteButtonProps) {
  const navigation = useNavigation();
  const { recordName, consequence, form, deleteRecord, onDeleted = navigation.goBack } = props;
  const toast = useToast();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmAndDelete() {
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${recordName}?`,
      message: consequence,
      confirmLabel: `Delete ${recordName}`,
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    try {
      await deleteRecord();
      form.markSaved();
      toast.showSuccess('Deleted');
      onDeleted();
    } catch (error) {
      toast.showError(error);
      setIsDeleting(false);
    }
  }

  return (
    <OnlineButton
      label={`Delete ${recordName}`}
      variant="danger"
      isLoading={isDeleting}
      onPress={() => void confirmAndDelete()}
    />
  );
}
