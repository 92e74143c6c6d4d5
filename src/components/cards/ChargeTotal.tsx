import { View } from 'react-native';
import { describeQuantity, type Charge } from '../../domain/invoices';
import { formatMoney } from '../../domain/money';
import { Text } from '../Text';

/** The last line of a quote or an invoice. The total moves below the quantity where both do not fit. */
export function ChargeTotal({ charge }: { charge: Charge }) {
  const { amountCents, gstCents } = charge;
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      <View className="shrink grow">
        <Text variant="label" weight="medium" color="ink">
          {describeQuantity(charge)}
        </Text>
        <Text variant="caption">
          {gstCents > 0 ? `Includes ${formatMoney(gstCents)} GST` : 'GST-free'}
        </Text>
      </View>
      <Text variant="stackTitle">{amountCents > 0 ? formatMoney(amountCents) : 'Free'}</Text>
    </View>
  );
}
