import { useMutation } from '@tanstack/react-query';
import { IconButton } from '../../../components/IconButton';
import { useToast } from '../../../components/Toast';
import { useDevice } from '../../../contexts/DeviceContext';
import { useVenueClock } from '../../../services/api/useVenueClock';

interface ExportButtonProps {
  /** The file's name, before its date and extension. */
  name: string;
  fetchCsv(): Promise<string>;
}

export function ExportButton({ name, fetchCsv }: ExportButtonProps) {
  const { files } = useDevice();
  const clock = useVenueClock();
  const csvExport = useMutation({
    mutationFn: async () => files.shareCsv(await fetchCsv(), `${name}-${clock.getToday()}.csv`),
    onError: useToast().showError,
    meta: { skipsInvalidation: true },
  });
  return (
    <IconButton
      icon={csvExport.isPending ? 'timer-sand' : 'tray-arrow-down'}
      label="Export as CSV"
      isDisabled={csvExport.isPending}
      onPress={csvExport.mutate}
    />
  );
}
