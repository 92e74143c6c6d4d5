import { useMutation } from '@tanstack/react-query';
import { Button } from '../../../components/Button';
import { InvoiceCharges } from '../../../components/cards/InvoiceCharges';
import { PaymentHistory } from '../../../components/cards/PaymentHistory';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { useToast } from '../../../components/Toast';
import { useDevice } from '../../../contexts/DeviceContext';
import type { ScreenProps } from '../../../navigation/types';
import { useInvoiceQuery } from '../../../services/api/invoices';
import type { Schema } from '../../../services/api/types';
import { DeferredRefundBanner } from './DeferredRefundBanner';
import { FailedPaymentCard } from './FailedPaymentCard';
import { InvoiceStatusCard } from './InvoiceStatusCard';
import { createReceiptHtml } from './receiptHtml';

function ShareReceiptButton({ invoice }: { invoice: Schema<'InvoiceDetail'> }) {
  const { files } = useDevice();
  const toast = useToast();
  const shareMutation = useMutation({
    mutationFn: () => files.sharePdf(createReceiptHtml(invoice), `Receipt-${invoice.number}.pdf`),
    onError: () => toast.showError("We couldn't make the receipt. Please try again."),
    meta: { skipsInvalidation: true },
  });

  return (
    <Button
      label="Share receipt"
      icon="share-variant"
      isLoading={shareMutation.isPending}
      onPress={shareMutation.mutate}
    />
  );
}

export function InvoiceDetailScreen({ route, navigation }: ScreenProps<'InvoiceDetail'>) {
  const query = useInvoiceQuery(route.params.invoiceId);
  const enrolmentId = query.data?.enrolmentId;
  const openEnrolment = enrolmentId
    ? () => navigation.navigate('EnrolmentDetail', { enrolmentId }, { pop: true })
    : undefined;

  return (
    <QueryScreen
      eyebrow="Payments"
      title={query.data ? `Invoice ${query.data.number}` : 'Invoice'}
      query={query}
      renderFooter={(invoice) => invoice.hasReceipt && <ShareReceiptButton invoice={invoice} />}
    >
      {(invoice) => (
        <>
          {invoice.status === 'failed' ? (
            <FailedPaymentCard invoice={invoice} />
          ) : (
            <InvoiceStatusCard invoice={invoice} />
          )}
          <DeferredRefundBanner invoiceId={invoice.id} />
          <InvoiceCharges invoice={invoice} onPress={openEnrolment} />
          <PaymentHistory invoice={invoice} />
        </>
      )}
    </QueryScreen>
  );
}
