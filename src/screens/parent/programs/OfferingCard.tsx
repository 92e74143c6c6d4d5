import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconSquare } from '../../../components/IconSquare';
import { Meter } from '../../../components/Meter';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { formatAgeRange } from '../../../domain/ageRange';
import { addMinutes, formatDateRange, formatTimeRange } from '../../../domain/dates';
import { formatShortMoney } from '../../../domain/money';
import { DISCIPLINE_NAMES, joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import { activityIcons } from '../../../theme/tokens';
import { describeAvailability } from './describeAvailability';

export type CatalogueOffering = Schema<'CatalogueClass'> | Schema<'CatalogueCamp'>;

export function isClass(offering: CatalogueOffering): offering is Schema<'CatalogueClass'> {
  return 'weekday' in offering;
}

function describeClass(item: Schema<'CatalogueClass'>) {
  const times = formatTimeRange(item.startTime, addMinutes(item.startTime, item.durationMin));
  return {
    activity: item.discipline,
    title: item.name,
    subtitle: joinDetails(times, item.coachName),
    priceCents: item.pricePerSessionCents,
    priceUnit: 'a session',
    category: item.levelName === item.name ? null : item.levelName,
  };
}

function describeCamp(camp: Schema<'CatalogueCamp'>) {
  return {
    activity: 'camp' as const,
    title: camp.title,
    subtitle: joinDetails(formatDateRange(camp.startDate, camp.endDate), camp.coachName),
    priceCents: camp.priceCents,
    priceUnit: 'in total',
    category: DISCIPLINE_NAMES[camp.discipline],
  };
}

interface OfferingCardProps {
  offering: CatalogueOffering;
  onPress(): void;
}

export function OfferingCard({ offering, onPress }: OfferingCardProps) {
  const { activity, title, subtitle, priceCents, priceUnit, category } = isClass(offering)
    ? describeClass(offering)
    : describeCamp(offering);
  const { capacity, remainingCapacity } = offering.availability;

  return (
    <Card onPress={onPress} className="gap-2.5 p-3.5">
      <View className="flex-row items-center gap-3">
        <IconSquare icon={activityIcons[activity]} tone={activity} isHiddenWhenNarrow />
        <View className="flex-1">
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption">{subtitle}</Text>
        </View>
        <View className="items-end">
          <Text variant="section" maxFontSizeMultiplier={1.3}>
            {priceCents === 0 ? 'Free' : formatShortMoney(priceCents)}
          </Text>
          {priceCents > 0 && (
            <Text variant="caption" maxFontSizeMultiplier={1.3}>
              {priceUnit}
            </Text>
          )}
        </View>
      </View>
      <Meter value={capacity - remainingCapacity} max={capacity} tone={activity} />
      <View className="flex-row items-center gap-3">
        <Text variant="caption" className="flex-1">
          {joinDetails(formatAgeRange(offering), category)}
        </Text>
        <Pill {...describeAvailability(offering.availability)} />
      </View>
      {offering.familyEnrolments.map(({ childFirstName, isWaitlisted }, index) => (
        <View key={index} className="flex-row items-center gap-1.5">
          <Icon name={isWaitlisted ? 'timer-sand' : 'check-circle'} size={16} tone={activity} />
          <Text variant="caption" weight="bold" tone={activity} className="flex-1">
            {childFirstName} {isWaitlisted ? 'is on the waitlist' : 'has a spot'}
          </Text>
        </View>
      ))}
    </Card>
  );
}
