import { Banner } from '../Banner';
import type { ButtonProps } from '../Button';
import { requestConfirmation } from '../confirm';
import { OnlineButton } from '../OnlineButton';
import type { FormStatus } from './useForm';

export interface FormFooterProps {
  form: FormStatus;
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
}

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard your changes?',
    message: "What you've entered hasn't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

export function FormFooter({ form, submitLabel, submitVariant }: FormFooterProps) {
  return (
    <>
      {form.errorSummary ? <Banner tone="danger" title={form.errorSummary} /> : null}
      <OnlineButton
        label={submitLabel}
        variant={submitVariant}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
