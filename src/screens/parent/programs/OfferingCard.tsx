import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { OfferingHeading } from '../../../components/cards/OfferingHeading';
import { Icon } from '../../../components/Icon';
import { Meter } from '../../../components/Meter';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { formatAgeRange } from '../../../domain/ageRange';
import { addMinutes, formatDateRange, formatTimeRange } from '../../../domain/dates';
import { DISCIPLINE_NAMES, joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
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
  const { category, ...heading } = isClass(offering)
    ? describeClass(offering)
    : describeCamp(offering);
  const { activity } = heading;
  const { capacity, remainingCapacity } = offering.availability;

  return (
    <Card onPress={onPress} className="gap-2.5 p-3.5">
      <OfferingHeading {...heading} />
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
