import { Banner } from '../../../components/Banner';
import { FormSheet } from '../../../components/fields/FormSheet';
import { TextField } from '../../../components/fields/TextField';
import { useForm } from '../../../components/fields/useForm';
import { useToast } from '../../../components/Toast';

interface CancellationSheetProps {
  title: string;
  /** What the cancellation does to families and their money. */
  effect: string;
  reasonHint: string;
  submitLabel: string;
  submit(body: { reason: string }): Promise<void>;
  onClose(): void;
}

export function CancellationSheet({
  effect,
  reasonHint,
  submit,
  ...sheet
}: CancellationSheetProps) {
  const toast = useToast();
  const form = useForm<{ reason: string }>({
    initialValues: { reason: '' },
    submit,
    onSuccess() {
      toast.showSuccess('Cancelled');
      sheet.onClose();
    },
  });

  return (
    <FormSheet {...sheet} form={form} submitVariant="danger">
      <Banner tone="warning" icon="alert-outline" title="This can't be undone" message={effect} />
      <TextField label="Reason" hint={reasonHint} {...form.getFieldProps('reason')} />
    </FormSheet>
  );
}
