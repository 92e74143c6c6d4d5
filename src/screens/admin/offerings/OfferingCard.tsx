import { View } from 'react-native';
import { Card } from '../../../components/Card';
import {
  OfferingHeading,
  type OfferingHeadingProps,
} from '../../../components/cards/OfferingHeading';
import { Meter } from '../../../components/Meter';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { formatAgeRange } from '../../../domain/ageRange';
import { joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import { getStatusPill, isRunning } from './offerings';

interface OfferingCardProps extends OfferingHeadingProps {
  offering: Schema<'AdminClass'> | Schema<'AdminCamp'>;
  onPress(): void;
}

export function OfferingCard({ offering, onPress, ...heading }: OfferingCardProps) {
  const { heldCount, capacity } = offering;
  const tone = isRunning(offering) ? heading.activity : 'neutral';
  return (
    <Card onPress={onPress} className="gap-2.5 p-3.5">
      <OfferingHeading {...heading} tone={tone} />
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
