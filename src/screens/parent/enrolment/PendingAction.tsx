import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { requestConfirmation } from '../../../components/confirm';
import { OnlineButton } from '../../../components/OnlineButton';
import { useToast } from '../../../components/Toast';
import { formatMoney } from '../../../domain/money';
import { useCardCheckoutMutation, useDeclineOfferMutation } from '../../../services/api/enrolments';
import type { Schema } from '../../../services/api/types';
import { useIsOnline } from '../../../services/offline/connectivity';
import { toOfferingReference } from './offering';

type EnrolmentProps = { enrolment: Schema<'EnrolmentDetail'> };

function OfferButtons({ enrolment: { id, child, offering } }: EnrolmentProps) {
  const navigation = useNavigation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const declineMutation = useDeclineOfferMutation(id);

  async function declineOffer() {
    const isConfirmed = await requestConfirmation({
      title: 'Decline the spot?',
      message: `${child.firstName} will come off the waitlist for ${offering.name}. You pay nothing.`,
      confirmLabel: 'Decline spot',
      cancelLabel: 'Not yet',
      isDestructive: true,
    });
    if (isConfirmed) declineMutation.mutate(undefined, { onError: toast.showError });
  }

  const target = { childId: child.id, ...toOfferingReference(offering) };
  return (
    <>
      <OnlineButton
        isOnGradient
        label="Accept spot"
        offlineReason="You're offline. Reconnect to answer."
        onPress={() => navigation.navigate('EnrolConfirm', target)}
      />
      <Button
        variant="panel"
        label="Decline"
        isDisabled={!isOnline}
        isLoading={declineMutation.isPending}
        onPress={declineOffer}
      />
    </>
  );
}

function CardCheckoutButton({ enrolment: { id, invoice } }: EnrolmentProps) {
  const navigation = useNavigation();
  const toast = useToast();
  const mutation = useCardCheckoutMutation(id);

  async function payByCard() {
    const result = await mutation.mutateAsync();
    if (result === 'completed') navigation.navigate('EnrolmentResult', { enrolmentId: id });
  }

  return (
    <OnlineButton
      isOnGradient
      label={invoice ? `Pay ${formatMoney(invoice.amountCents)} by card` : 'Pay by card'}
      offlineReason="You're offline. Reconnect to pay."
      isLoading={mutation.isPending}
      onPress={() => payByCard().catch(toast.showError)}
    />
  );
}

/** What the parent can do about the enrolment's `pendingReason`, for use on a SummaryCard. */
export function PendingAction({ enrolment }: EnrolmentProps) {
  const navigation = useNavigation();
  const { pendingReason, invoice } = enrolment;
  if (pendingReason === 'waitlist_offer') return <OfferButtons enrolment={enrolment} />;
  if (pendingReason === 'awaiting_card') return <CardCheckoutButton enrolment={enrolment} />;
  if (pendingReason === 'awaiting_mandate') {
    const openDirectDebit = () => navigation.navigate('DirectDebitSetup');
    return <Button variant="panel" label="View direct debit" onPress={openDirectDebit} />;
  }
  if (pendingReason !== 'payment_failed' || invoice?.status !== 'failed') return null;
  const openInvoice = () => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id });
  return <Button label="Fix payment" onPress={openInvoice} />;
}
