import { formatDate } from '../../domain/dates';
import { getInvoiceActivity, getInvoicePill } from '../../domain/invoices';
import { formatMoney } from '../../domain/money';
import { joinDetails } from '../../domain/text';
import type { Schema } from '../../services/api/types';
import { activityIcons } from '../../theme/tokens';
import { IconSquare } from '../IconSquare';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { Text } from '../Text';

interface InvoiceRowProps {
  invoice: Schema<'InvoiceSummary'>;
  /** Replaces the title and the subtitle, which by default suit a list of one family's invoices. */
  text?: { title: string; subtitle: string };
  onPress(): void;
}

export function InvoiceRow({ invoice, text, onPress }: InvoiceRowProps) {
  const activity = getInvoiceActivity(invoice);
  return (
    <Row
      leading={<IconSquare icon={activityIcons[activity]} tone={activity} isHiddenWhenNarrow />}
      title={invoice.title}
      subtitle={joinDetails(invoice.childName, formatDate(invoice.dueDate))}
      {...text}
      trailing={
        <>
          <Text variant="rowTitle" weight="black" maxFontSizeMultiplier={1.3}>
            {formatMoney(invoice.amountCents)}
          </Text>
          <Pill {...getInvoicePill(invoice)} />
        </>
      }
      onPress={onPress}
    />
  );
}
