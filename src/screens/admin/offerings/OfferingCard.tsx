import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconSquare } from '../../../components/IconSquare';
import { Meter } from '../../../components/Meter';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { formatAgeRange } from '../../../domain/ageRange';
import { formatShortMoney } from '../../../domain/money';
import { joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import { activityIcons } from '../../../theme/tokens';
import { getStatusPill, isRunning } from './offerings';

interface OfferingCardProps {
  offering: Schema<'AdminClass'> | Schema<'AdminCamp'>;
  activity: keyof typeof activityIcons;
  title: string;
  subtitle: string;
  priceCents: number;
  onPress(): void;
}

export function OfferingCard({
  offering,
  activity,
  title,
  subtitle,
  priceCents,
  onPress,
}: OfferingCardProps) {
  const { heldCount, capacity } = offering;
  const tone = isRunning(offering) ? activity : 'neutral';
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <View className="hidden regular:flex">
          <IconSquare icon={activityIcons[activity]} tone={tone} />
        </View>
        <View className="flex-1">
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption">{subtitle}</Text>
        </View>
        <Text variant="section">{formatShortMoney(priceCents)}</Text>
      </View>
      {isRunning(offering) && <Meter value={heldCount} max={capacity} tone={tone} />}
      <View className="flex-row items-center gap-2">
        <Text variant="caption" className="flex-1">
          {joinDetails(
            isRunning(offering) && `${heldCount} of ${capacity}`,
            formatAgeRange(offering),
          )}
        </Text>
        <Pill {...getStatusPill(offering)} />
      </View>
    </Card>
  );
}
