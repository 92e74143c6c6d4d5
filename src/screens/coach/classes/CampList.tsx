import { View } from 'react-native';
import { RowGroup } from '../../../components/Card';
import { DateBadge } from '../../../components/DateBadge';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatDateRange } from '../../../domain/dates';
import { joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';

interface CampListProps {
  camps: Schema<'ScheduledCamp'>[];
  onOpen(campId: string): void;
}

export function CampList({ camps, onOpen }: CampListProps) {
  if (camps.length === 0) return null;
  return (
    <View className="gap-gap pt-1.5">
      <SectionHeader title="Camps" />
      <RowGroup>
        {camps.map(({ id, title, startDate, endDate, rosterCount }) => (
          <Row
            key={id}
            leading={<DateBadge value={startDate} tone="camp" />}
            title={title}
            subtitle={joinDetails(formatDateRange(startDate, endDate), `${rosterCount} booked`)}
            onPress={() => onOpen(id)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
