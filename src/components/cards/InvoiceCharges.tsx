import { View } from 'react-native';
import { formatDate } from '../../domain/dates';
import { getInvoiceActivity } from '../../domain/invoices';
import { joinDetails } from '../../domain/text';
import type { Schema } from '../../services/api/types';
import { activityIcons } from '../../theme/tokens';
import { Card, Divider } from '../Card';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { ChargeTotal } from './ChargeTotal';

interface InvoiceChargesProps {
  invoice: Schema<'InvoiceDetail'>;
  /** Makes the row of the class or camp pressable. */
  onPress?(): void;
}

/** What an invoice is for: the class or camp, its charged dates and the total. */
export function InvoiceCharges({ invoice, onPress }: InvoiceChargesProps) {
  const activity = getInvoiceActivity(invoice);
  return (
    <Card className="px-3.5 py-0.5">
      <Row
        icon={activityIcons[activity]}
        tone={activity}
        title={invoice.title}
        subtitle={joinDetails(invoice.childName, invoice.periodName)}
        onPress={onPress}
      />
      <View className="flex-row flex-wrap gap-1.5 pb-3">
        {invoice.chargedDates.map((date) => (
          <Pill key={date} tone={activity} label={formatDate(date)} />
        ))}
      </View>
      <Divider />
      <View className="py-3">
        <ChargeTotal charge={invoice} />
      </View>
    </Card>
  );
}
