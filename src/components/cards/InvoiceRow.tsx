import { Pill } from '../Pill';
import { Row } from '../Row';
import { Text } from '../Text';
import { formatDate } from '../../domain/dates';
import { getInvoiceActivity, getInvoicePill } from '../../domain/invoices';
import { formatMoney } from '../../domain/money';
import { joinDetails } from '../../domain/text';
import type { Schema } from '../../services/api/types';
import { activityIcons } from '../../theme/tokens';

interface InvoiceRowProps {
  invoice: Schema<'InvoiceSummary'>;
  onPress(): void;
}

export function InvoiceRow({ invoice, onPress }: InvoiceRowProps) {
  const activity = getInvoiceActivity(invoice);
  return (
    <Row
      icon={activityIcons[activity]}
      tone={activity}
      title={invoice.title}
      subtitle={joinDetails(invoice.childName, formatDate(invoice.dueDate))}
      trailing={
        <>
          <Text variant="rowTitle" weight="black">
            {formatMoney(invoice.amountCents)}
          </Text>
          <Pill {...getInvoicePill(invoice)} />
        </>
      }
      onPress={onPress}
    />
  );
}
