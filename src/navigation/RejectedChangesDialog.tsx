import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { formatCount } from '../domain/text';
import { useOutgoingQueue, useQueueEntries } from '../services/offline/useOutgoingQueue';

/** Reports the queued changes that the server refused, on whichever screen is open. */
export function RejectedChangesDialog() {
  const queue = useOutgoingQueue();
  const rejectedEntries = useQueueEntries().filter((entry) => entry.rejection);
  if (rejectedEntries.length === 0) return null;

  const lines = new Set(rejectedEntries.map(({ label, rejection }) => `${label}: ${rejection}`));
  const dismiss = () => void queue.dismissRejections();
  return (
    <Dialog
      icon="cloud-alert"
      tone="warning"
      title={`${formatCount(rejectedEntries.length, 'change')} couldn't be saved`}
      message={[...lines].join('\n\n')}
      onClose={dismiss}
    >
      <Button label="OK" onPress={dismiss} />
    </Dialog>
  );
}
