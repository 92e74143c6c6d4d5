import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { OnlineButton } from '../../../components/OnlineButton';
import { formatDate } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import type { ScreenProps } from '../../../navigation/types';
import { useQuoteQuery } from '../../../services/api/enrolments';
import { getCodeMessage } from '../../../services/api/errorMessages';
import type { Schema } from '../../../services/api/types';
import { EnrolmentAction } from './EnrolmentAction';
import { PaymentOptions } from './PaymentOptions';
import { QuoteSummary } from './QuoteSummary';
import { TermsLink } from './TermsLink';
import { isMandateNeeded, useQuoteConfirmation } from './useQuoteConfirmation';

type Quote = Schema<'EnrolmentQuote'>;
type PaymentMethod = Schema<'PaymentMethod'>;

/** False when the class filled, closed or was booked after the parent left its detail screen. */
function isConfirmable({ action }: Quote): boolean {
  return action === 'enrol' || action === 'accept_offer';
}

function getConfirmLabel(quote: Quote, paymentMethod: PaymentMethod | undefined): string {
  const verb = quote.action === 'accept_offer' ? 'Accept' : 'Enrol';
  const amount = formatMoney(quote.amountCents);
  if (!paymentMethod) return `${verb} for free`;
  if (isMandateNeeded(quote, paymentMethod)) return 'Set up direct debit and enrol';
  if (quote.isDueToday) return `${verb} and pay ${amount}`;
  return `${verb}, pay ${amount} on ${formatDate(quote.dueDate)}`;
}

export function EnrolConfirmScreen({ navigation, route }: ScreenProps<'EnrolConfirm'>) {
  const target = route.params;
  const query = useQuoteQuery(target);
  const [chosenMethod, setChosenMethod] = useState<PaymentMethod>();
  const showResult = (enrolmentId: string) =>
    navigation.replace('EnrolmentResult', { enrolmentId });
  const confirmation = useQuoteConfirmation(target, {
    onConfirmed: ({ enrolmentId, isCompleted }) =>
      isCompleted ? showResult(enrolmentId) : navigation.popTo('EnrolmentDetail', { enrolmentId }),
    onRefused: () => void query.refetch(),
  });

  function getPaymentMethod({ paymentMethods, mandate }: Quote): PaymentMethod | undefined {
    const preferredMethod = chosenMethod ?? (mandate.isUsable ? 'direct_debit' : 'card');
    return paymentMethods.includes(preferredMethod) ? preferredMethod : paymentMethods.at(0);
  }

  function renderFooter(quote: Quote) {
    if (!isConfirmable(quote) && !confirmation.isPending) {
      return (
        <>
          {quote.action === 'join_waitlist' ? (
            <Banner tone="warning" title="The last spot has just been taken." />
          ) : (
            quote.refusal === null && <ErrorBanner error={confirmation.error} />
          )}
          <EnrolmentAction eligibility={quote} target={target} onWaitlisted={showResult} />
        </>
      );
    }
    const paymentMethod = getPaymentMethod(quote);
    return (
      <>
        {quote.refusal ? (
          <Banner tone="warning" title={getCodeMessage(quote.refusal.code, quote.refusal)} />
        ) : (
          <ErrorBanner error={confirmation.error} />
        )}
        {confirmation.isSetupAbandoned && (
          <Banner message="No direct debit was set up, so nothing is booked or charged yet." />
        )}
        <OnlineButton
          label={getConfirmLabel(quote, paymentMethod)}
          offlineReason="You're offline. Reconnect to enrol."
          isDisabled={quote.refusal !== null}
          isLoading={confirmation.isPending}
          onPress={() => confirmation.confirmQuote(quote, paymentMethod)}
        />
        <TermsLink />
      </>
    );
  }

  return (
    <QueryScreen
      query={query}
      eyebrow={`Enrol ${query.data?.child.firstName ?? ''}`}
      title="Check and confirm"
      renderFooter={renderFooter}
    >
      {(quote) => {
        const paymentMethod = getPaymentMethod(quote);
        return (
          <>
            <QuoteSummary quote={quote} />
            {paymentMethod && isConfirmable(quote) && (
              <PaymentOptions quote={quote} value={paymentMethod} onChange={setChosenMethod} />
            )}
          </>
        );
      }}
    </QueryScreen>
  );
}
