import { FormSheet } from '../../../components/fields/FormSheet';
import { MoneyField } from '../../../components/fields/NumberField';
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
import { IrreversibleBanner } from '../IrreversibleBanner';
import { ReasonField, ReasonSheet } from '../ReasonSheet';
import { useChainedFields } from '../useChainedFields';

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
  const getInputProps = useChainedFields(form, ['amountCents', 'reason']);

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
        {...getInputProps('amountCents')}
      />
      <ReasonField {...getInputProps('reason')} />
    </FormSheet>
  );
}

export function VoidSheet({ invoice, onClose }: InvoiceSheetProps) {
  const mutation = useVoidInvoiceMutation(invoice.id);
  return (
    <ReasonSheet
      title={`Void invoice ${invoice.number}?`}
      submitLabel="Void and waive the fee"
      submitVariant="danger"
      successMessage="Invoice voided"
      submit={mutation.mutateAsync}
      onClose={onClose}
    >
      <IrreversibleBanner
        effect={`The family won't be charged ${formatMoney(invoice.amountCents)}, and a current enrolment continues.`}
      />
    </ReasonSheet>
  );
}
