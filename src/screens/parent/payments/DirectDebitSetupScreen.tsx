import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/Card';
import { requestConfirmation } from '../../../components/confirm';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { OnlineButton } from '../../../components/OnlineButton';
import { Row } from '../../../components/Row';
import { useToast } from '../../../components/Toast';
import { formatDate } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import type { ScreenProps } from '../../../navigation/types';
import { useBillingSummaryQuery } from '../../../services/api/invoices';
import {
  useDirectDebitSetupMutation,
  useStopDirectDebitMutation,
} from '../../../services/api/mandate';
import type { Schema } from '../../../services/api/types';
import { useIsOnline } from '../../../services/offline/connectivity';
import { AgreementRow } from './AgreementRow';
import { MandateCard } from './MandateCard';

function describeStopEffect({ nextDebit, processingCents }: Schema<'BillingSummary'>): string {
  const scheduled = nextDebit
    ? `${formatMoney(nextDebit.amountCents)} is due on ${formatDate(nextDebit.dueDate, 'long')}. Without a direct debit that payment will fail, and you'll have 14 days to pay and keep the spot.`
    : "Your enrolments carry on. You'll need a new direct debit to enrol in another class.";
  if (processingCents === 0) return scheduled;
  return `${scheduled} The ${formatMoney(processingCents)} already processing may still be debited.`;
}

function StopButton({ summary }: { summary: Schema<'BillingSummary'> }) {
  const toast = useToast();
  const stopMutation = useStopDirectDebitMutation();

  async function confirmAndStop() {
    const isConfirmed = await requestConfirmation({
      title: 'Stop your direct debit?',
      message: describeStopEffect(summary),
      confirmLabel: 'Stop direct debit',
      cancelLabel: 'Keep it',
      icon: 'bank-off-outline',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    stopMutation.mutate(undefined, {
      onSuccess: () => toast.showSuccess('Direct debit stopped'),
      onError: toast.showError,
    });
  }

  return (
    <OnlineButton
      label="Stop direct debit"
      variant="danger"
      isLoading={stopMutation.isPending}
      offlineReason="You're offline. Reconnect to stop it."
      onPress={() => void confirmAndStop()}
    />
  );
}

export function DirectDebitSetupScreen({ navigation }: ScreenProps<'DirectDebitSetup'>) {
  const query = useBillingSummaryQuery();
  const setupMutation = useDirectDebitSetupMutation();
  const toast = useToast();
  const isOnline = useIsOnline();

  function openForm() {
    setupMutation.mutate(undefined, {
      onSuccess(isSubmitted) {
        if (!isSubmitted) return;
        toast.showSuccess('Bank account saved');
        navigation.goBack();
      },
    });
  }

  return (
    <QueryScreen
      eyebrow="Payments"
      title="Direct debit"
      query={query}
      renderFooter={({ mandate }) => (
        <>
          {isOnline && <ErrorBanner error={setupMutation.error} />}
          <OnlineButton
            label={mandate.isUsable ? 'Change bank account' : 'Set up direct debit'}
            icon="lock-outline"
            isLoading={setupMutation.isPending}
            offlineReason="You're offline. Reconnect to enter bank details."
            onPress={openForm}
          />
        </>
      )}
    >
      {(summary) => (
        <>
          <MandateCard mandate={summary.mandate} />
          {setupMutation.data === false && (
            <Banner message="The form was closed before it was sent, so nothing has changed." />
          )}
          <RowGroup>
            <Row
              icon="shield-lock-outline"
              tone="success"
              title="Your details stay private"
              subtitle="They go in a secure form. We keep only the last four digits."
            />
            <Row
              icon="calendar-check-outline"
              tone="brand"
              title="No surprises"
              subtitle="You see each debit's amount and date before you enrol."
            />
            <AgreementRow />
          </RowGroup>
          {summary.mandate.isUsable && <StopButton summary={summary} />}
        </>
      )}
    </QueryScreen>
  );
}
