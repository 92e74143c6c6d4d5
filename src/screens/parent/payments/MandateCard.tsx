import { Pill } from '../../../components/Pill';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../domain/dates';
import { MANDATE_STATUS_PILLS } from '../../../domain/invoices';
import type { Schema } from '../../../services/api/types';

const EXPLANATIONS: Record<Schema<'MandateStatus'>, string> = {
  none: 'Add an Australian bank account once, and term fees look after themselves.',
  pending: "We're confirming this account with your bank. You can enrol in the meantime.",
  active: 'Term fees come from this account until you change or stop it.',
  failed: "Your bank won't accept debits from this account. Add another to keep your spots.",
  revoked: 'No new debits will come from this account. Set one up again to enrol in a class.',
};

export function MandateCard({ mandate }: { mandate: Schema<'Mandate'> }) {
  const { label, tone } = MANDATE_STATUS_PILLS[mandate.status];
  const hasAccount = mandate.status !== 'none';
  return (
    <SummaryCard tone={hasAccount ? tone : 'brand'} watermark="bank">
      <SummaryHeader
        icon="bank"
        title={mandate.last4 ? `Account ending ${mandate.last4}` : 'Pay by direct debit'}
        subtitle={
          mandate.createdAt
            ? `Added ${formatDate(mandate.createdAt, 'withYear')}`
            : 'With your BSB and account number'
        }
        trailing={hasAccount ? <Pill tone="panel" label={label} /> : undefined}
      />
      <Text color="white">{EXPLANATIONS[mandate.status]}</Text>
    </SummaryCard>
  );
}
