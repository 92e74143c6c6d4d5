import type { UseMutationResult } from '@tanstack/react-query';
import { requestConfirmation } from '../../components/confirm';
import { OnlineButton } from '../../components/OnlineButton';
import { useToast } from '../../components/Toast';

interface ArchiveButtonProps {
  /** Such as "term". */
  recordName: string;
  isArchived: boolean;
  /** What archiving does, for the confirmation. */
  effect: string;
  mutation: UseMutationResult<void, Error, boolean>;
}

/** Archives a record after a confirmation, or restores it. */
export function ArchiveButton({ recordName, isArchived, effect, mutation }: ArchiveButtonProps) {
  const toast = useToast();

  function confirmArchive() {
    return requestConfirmation({
      icon: 'archive-outline',
      title: `Archive this ${recordName}?`,
      message: `${effect} You can restore it later.`,
      confirmLabel: 'Archive',
    });
  }

  async function toggleArchived() {
    if (!isArchived && !(await confirmArchive())) return;
    mutation.mutate(!isArchived, {
      onSuccess: () => toast.showSuccess(isArchived ? 'Restored' : 'Archived'),
      onError: toast.showError,
    });
  }

  return (
    <OnlineButton
      label={`${isArchived ? 'Restore' : 'Archive'} ${recordName}`}
      icon={isArchived ? 'archive-arrow-up-outline' : 'archive-outline'}
      variant="secondary"
      isLoading={mutation.isPending}
      onPress={() => void toggleArchived()}
    />
  );
}
