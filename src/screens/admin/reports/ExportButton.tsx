import { useMutation } from '@tanstack/react-query';
import { Button } from '../../../components/Button';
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
    <Button
      label="CSV"
      accessibilityLabel="Export as CSV"
      icon="tray-arrow-down"
      variant="subtle"
      size="small"
      isLoading={csvExport.isPending}
      onPress={csvExport.mutate}
    />
  );
}
