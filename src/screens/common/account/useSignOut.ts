import { requestConfirmation } from '../../../components/confirm';
import { useSession } from '../../../contexts/SessionContext';
import { formatCount } from '../../../domain/text';
import { isUnsent } from '../../../services/offline/OutgoingQueue';
import { useQueueEntries } from '../../../services/offline/useOutgoingQueue';

function confirmLosingChanges(unsentCount: number): Promise<boolean> {
  return requestConfirmation({
    icon: 'cloud-off-outline',
    title: `${formatCount(unsentCount, 'change')} not sent yet`,
    message:
      "Marks and scores that are only on this phone will be lost if you sign out now. Stay signed in and they'll send when you're back online.",
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  });
}

/** Returns the function that signs out, after asking if queued changes would be lost. */
export function useSignOut(): () => void {
  const { signOut } = useSession();
  const unsentCount = useQueueEntries().filter(isUnsent).length;
  return async () => {
    if (unsentCount === 0 || (await confirmLosingChanges(unsentCount))) await signOut();
  };
}
