import { useNavigation } from '@react-navigation/native';
import { OnlineButton } from '../../../components/OnlineButton';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { formatDate, formatTime } from '../../../domain/dates';
import { FAILURE_REASONS } from '../../../domain/invoices';
import { formatMoney } from '../../../domain/money';
import { joinDetails, preventLineBreaks } from '../../../domain/text';
import { useRetryInvoiceMutation } from '../../../services/api/invoices';
import { useMandateQuery } from '../../../services/api/mandate';
import type { Schema } from '../../../services/api/types';

type FailedInvoice = Schema<'FailedInvoice'>;

function Consequence({ invoice: { childName, title, heldUntil } }: { invoice: FailedInvoice }) {
  if (!heldUntil) return <>The fee for {title} is still owing.</>;
  return (
    <>
      {childName ? `${childName}'s` : 'Your'} spot in {title} is held until{' '}
      {preventLineBreaks(formatTime(heldUntil))} on{' '}
      <Text weight="bold" color="white">
        {preventLineBreaks(formatDate(heldUntil, 'long'))}
      </Text>
      .
    </>
  );
}

interface FailedPaymentCardProps {
  invoice: FailedInvoice;
  /** False for every card after the first, because a screen has one amber button. */
  isPrimary?: boolean;
}

export function FailedPaymentCard({ invoice, isPrimary = true }: FailedPaymentCardProps) {
  const navigation = useNavigation();
  const toast = useToast();
  const retryMutation = useRetryInvoiceMutation();
  const needsAccount = useMandateQuery().data?.isUsable === false;
  const amount = formatMoney(invoice.amountCents);

  function retryPayment() {
    retryMutation.mutate(invoice.id, {
      onSuccess: () => toast.showSuccess(`Retrying ${amount}`),
      onError: toast.showError,
    });
  }

  const action = needsAccount
    ? ({
        label: 'Add a bank account',
        icon: 'bank-plus',
        onPress: () => navigation.navigate('DirectDebitSetup'),
      } as const)
    : ({ label: 'Retry failed payment', icon: 'refresh', onPress: retryPayment } as const);

  return (
    <SummaryCard tone="danger" watermark="bank-off">
      <SummaryHeader
        icon="alert-circle-outline"
        title={`${amount} didn't go through`}
        subtitle={joinDetails(
          invoice.failedAt && `Failed on ${formatDate(invoice.failedAt)}`,
          `Invoice ${invoice.number}`,
        )}
      />
      <Text color="white">
        {FAILURE_REASONS[invoice.failureReason ?? 'other'].explanation}{' '}
        <Consequence invoice={invoice} />
      </Text>
      <OnlineButton
        {...action}
        variant={isPrimary ? 'primary' : 'secondary'}
        isLoading={retryMutation.isPending}
        isOnGradient
        offlineReason="You're offline. Reconnect to pay."
      />
    </SummaryCard>
  );
}
