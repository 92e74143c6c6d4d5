import { useNavigation } from '@react-navigation/native';
import { RowGroup } from '../../../components/Card';
import { Row, type RowProps } from '../../../components/Row';
import { formatDate } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { formatCount, joinDetails, preventLineBreaks } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';

export function FailedPaymentsRow({
  count,
  amountCents,
  firstDeadline,
}: Schema<'ConsoleSummary'>['failedPayments']) {
  const navigation = useNavigation();
  const content: RowProps =
    count > 0
      ? {
          icon: 'alert-circle-outline',
          tone: 'danger',
          title: formatCount(count, 'failed payment'),
          subtitle: joinDetails(
            formatMoney(amountCents),
            firstDeadline &&
              `${count > 1 ? 'first cancels' : 'cancels'} on ${preventLineBreaks(formatDate(firstDeadline))}`,
          ),
        }
      : { icon: 'check-circle-outline', tone: 'success', title: 'No failed payments' };
  return (
    <RowGroup>
      <Row {...content} onPress={() => navigation.navigate('PaymentFailures')} />
    </RowGroup>
  );
}
