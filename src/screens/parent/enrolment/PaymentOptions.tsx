import { RowGroup } from '../../../components/Card';
import { CheckRow } from '../../../components/fields/CheckRow';
import { Row } from '../../../components/Row';
import { formatDate } from '../../../domain/dates';
import type { Schema } from '../../../services/api/types';
import { AgreementRow } from '../payments/AgreementRow';
import { CancellationTermsRow } from './CancellationTermsRow';
import { isMandateNeeded } from './useQuoteConfirmation';

type PaymentMethod = Schema<'PaymentMethod'>;

function describeMethod(method: PaymentMethod, quote: Schema<'EnrolmentQuote'>) {
  if (method === 'card') return { title: 'Card', subtitle: 'Pay now in a secure checkout' };
  const day = quote.isDueToday ? 'today' : `on ${formatDate(quote.dueDate, 'medium')}`;
  if (!quote.mandate.isUsable) {
    return {
      title: 'Direct debit',
      subtitle: `Add your bank account in a secure form, and we'll debit it ${day}`,
    };
  }
  return {
    title: `Direct debit ···· ${quote.mandate.last4}`,
    subtitle: `Debited ${day}, settles in 2–4 business days`,
  };
}

interface PaymentOptionsProps {
  quote: Schema<'EnrolmentQuote'>;
  value: PaymentMethod;
  onChange(method: PaymentMethod): void;
}

function MethodPicker({ quote, value, onChange }: PaymentOptionsProps) {
  return (
    <RowGroup>
      {quote.paymentMethods.map((method) => {
        const { title, subtitle } = describeMethod(method, quote);
        return (
          <CheckRow
            key={method}
            role="radio"
            label={title}
            description={subtitle}
            isChecked={method === value}
            onPress={() => onChange(method)}
          />
        );
      })}
    </RowGroup>
  );
}

export function PaymentOptions({ quote, value, onChange }: PaymentOptionsProps) {
  const hasChoice = quote.paymentMethods.length > 1;
  return (
    <>
      {hasChoice && <MethodPicker quote={quote} value={value} onChange={onChange} />}
      <RowGroup>
        {!hasChoice && <Row icon="bank" tone="success" {...describeMethod(value, quote)} />}
        {isMandateNeeded(quote, value) && <AgreementRow />}
        <CancellationTermsRow freeUntil={quote.freeCancellationUntil} />
      </RowGroup>
    </>
  );
}
