import { IconButton } from '../../components/IconButton';
import { useToast } from '../../components/Toast';
import { useDevice } from '../../contexts/DeviceContext';
import { formatPhone } from '../../domain/text';

/** Renders nothing without `phoneNumber`. */
export function CallButton({ name, phoneNumber }: { name: string; phoneNumber: string | null }) {
  const { links } = useDevice();
  const toast = useToast();
  if (!phoneNumber) return null;

  const startCall = () =>
    links
      .openUrl(`tel:${phoneNumber}`)
      .catch(() =>
        toast.showError(`This device can't make calls. Ring ${formatPhone(phoneNumber)}.`),
      );
  return (
    <IconButton icon="phone-outline" label={`Call ${name}`} onPress={() => void startCall()} />
  );
}
