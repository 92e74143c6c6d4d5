import type { ComponentProps, PropsWithChildren } from 'react';
import type { ButtonProps } from '../../components/Button';
import { FormSheet } from '../../components/fields/FormSheet';
import { TextField } from '../../components/fields/TextField';
import { useForm } from '../../components/fields/useForm';
import { useToast } from '../../components/Toast';

export function ReasonField({
  hint = 'Kept in the activity log with your name.',
  ...props
}: Omit<ComponentProps<typeof TextField>, 'label'>) {
  return <TextField label="Reason" hint={hint} {...props} />;
}

interface ReasonSheetProps extends PropsWithChildren {
  title: string;
  reasonHint?: string;
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
  successMessage: string;
  submit(body: { reason: string }): Promise<unknown>;
  /** Called after `onClose`. */
  onSuccess?(): void;
  onClose(): void;
}

/** Confirms an audited action and asks for its reason. `children` describe the action's effect. */
export function ReasonSheet(props: ReasonSheetProps) {
  const { reasonHint, successMessage, submit, onSuccess, children, ...sheet } = props;
  const toast = useToast();
  const form = useForm<{ reason: string }>({
    initialValues: { reason: '' },
    submit,
    onSuccess() {
      toast.showSuccess(successMessage);
      sheet.onClose();
      onSuccess?.();
    },
  });

  return (
    <FormSheet {...sheet} form={form}>
      {children}
      <ReasonField hint={reasonHint} {...form.getFieldProps('reason')} />
    </FormSheet>
  );
}
