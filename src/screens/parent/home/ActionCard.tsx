import { useNavigation } from '@react-navigation/native';
import { Icon } from '../../../components/Icon';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { formatDateTime, formatTime } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { preventLineBreaks } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';

type Action = Schema<'HomeAction'>;

function describeAction({ type, childName, offeringName, deadline, failedInvoice }: Action) {
  switch (type) {
    case 'payment_failed':
      return {
        tone: 'danger',
        icon: 'alert-circle-outline',
        title: `${failedInvoice ? formatMoney(failedInvoice.amountCents) : 'A payment'} didn't go through`,
        subtitle: `Fix it${deadline ? ` by ${preventLineBreaks(formatDateTime(deadline))}` : ''} to keep ${childName}'s spot in ${offeringName}.`,
      } as const;
    case 'waitlist_offer':
      return {
        tone: 'success',
        icon: 'ticket-confirmation-outline',
        title: `A spot has opened for ${childName}`,
        subtitle: `Accept ${offeringName}${deadline ? ` by ${preventLineBreaks(formatDateTime(deadline))}` : ''}.`,
      } as const;
    case 'awaiting_card':
      return {
        tone: 'warning',
        icon: 'credit-card-clock-outline',
        title: `Finish paying for ${offeringName}`,
        subtitle: `We're holding ${childName}'s spot${deadline ? ` until ${preventLineBreaks(formatTime(deadline))}` : ''}.`,
      } as const;
  }
}

export function ActionCard({ action }: { action: Action }) {
  const navigation = useNavigation();
  const { tone, ...header } = describeAction(action);

  function openAction() {
    if (action.type === 'payment_failed' && action.failedInvoice) navigation.navigate('Payments');
    else navigation.navigate('EnrolmentDetail', { enrolmentId: action.enrolmentId });
  }

  return (
    <SummaryCard tone={tone} onPress={openAction}>
      <SummaryHeader {...header} trailing={<Icon name="chevron-right" color="white" />} />
    </SummaryCard>
  );
}
