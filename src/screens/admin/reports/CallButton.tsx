import { IconButton } from '../../../components/IconButton';
import { useToast } from '../../../components/Toast';
import { useDevice } from '../../../contexts/DeviceContext';
import { formatPhone } from '../../../domain/text';

export function CallButton({ name, phoneNumber }: { name: string; phoneNumber: string }) {
  const { links } = useDevice();
  const toast = useToast();
  const call = () =>
    links
      .openUrl(`tel:${phoneNumber}`)
      .catch(() => toast.showError(`This device can't make calls. Ring ${formatPhone(phoneNumber)}.`));
  return <IconButton icon="phone" label={`Call ${name}`} onPress={() => void call()} />;
}
