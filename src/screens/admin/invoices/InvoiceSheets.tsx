import { Banner } from '../../../components/Banner';
import { FormSheet } from '../../../components/fields/FormSheet';
import { MoneyField } from '../../../components/fields/NumberField';
import { TextField } from '../../../components/fields/TextField';
import { useForm } from '../../../components/fields/useForm';
import { useToast } from '../../../components/Toast';
import { formatMoney } from '../../../domain/money';
import {
  useRefundMutation,
  useVoidInvoiceMutation,
  type RefundInput,
} from '../../../services/api/adminInvoices';
import type { Schema } from '../../../services/api/types';
import { useRequestId } from '../../../services/api/useRequestId';

interface InvoiceSheetProps {
  invoice: Schema<'AdminInvoiceDetail'>;
  onClose(): void;
}

export function RefundSheet({ invoice, onClose }: InvoiceSheetProps) {
  const toast = useToast();
  const refundId = useRequestId();
  const form = useForm<RefundInput>({
    initialValues: { amountCents: invoice.refundableCents, reason: '', refundId },
    submit: useRefundMutation(invoice.id).mutateAsync,
    onSuccess(_result, { amountCents }) {
      toast.showSuccess(`${formatMoney(amountCents)} refunded`);
      onClose();
    },
  });
  return (
    <FormSheet
      title={`Refund invoice ${invoice.number}`}
      form={form}
      submitLabel="Send refund"
      onClose={onClose}
    >
      <MoneyField
        label="Amount"
        hint={`Up to ${formatMoney(invoice.refundableCents)}. A refund can't be undone.`}
        {...form.getFieldProps('amountCents')}
      />
      <TextField label="Reason" hint="Recorded with your name." {...form.getFieldProps('reason')} />
    </FormSheet>
  );
}

export function VoidSheet({ invoice, onClose }: InvoiceSheetProps) {
  const toast = useToast();
  const form = useForm<{ reason: string }>({
    initialValues: { reason: '' },
    submit: useVoidInvoiceMutation(invoice.id).mutateAsync,
    onSuccess() {
      toast.showSuccess('Invoice voided');
      onClose();
    },
  });
  return (
    <FormSheet
      title={`Void invoice ${invoice.number}`}
      form={form}
      submitLabel="Void and waive the fee"
      submitVariant="danger"
      onClose={onClose}
    >
      <Banner
        tone="warning"
        message={`The family won't be charged ${formatMoney(invoice.amountCents)}, and a current enrolment continues. This can't be undone.`}
      />
      <TextField label="Reason" hint="Recorded with your name." {...form.getFieldProps('reason')} />
    </FormSheet>
  );
}
