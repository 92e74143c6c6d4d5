import { View } from 'react-native';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { addDays, formatDate, getDatePart } from '../../../domain/dates';
import { formatCount } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import { useVenueClock } from '../../../services/api/useVenueClock';

const DAY_COUNT = 7;

/** The next seven days, with those that have an entry in amber. */
export function WeekStripCard({ entries }: { entries: Schema<'CalendarEntry'>[] }) {
  const today = useVenueClock().getToday();
  const dates = Array.from({ length: DAY_COUNT }, (_, index) => addDays(today, index));
  const entryDates = entries
    .map((entry) => getDatePart(entry.startsAt))
    .filter((date) => dates.includes(date));

  return (
    <SummaryCard tone="brand" watermark="calendar-month">
      <SummaryHeader
        eyebrow="The next seven days"
        title={
          entryDates.length === 0 ? 'A quiet week' : `${formatCount(entryDates.length, 'thing')} on`
        }
      />
      <View aria-hidden className="flex-row rounded-chip bg-panel p-1.5">
        {dates.map((date) => {
          const hasEntry = entryDates.includes(date);
          const color = hasEntry ? 'ink' : 'white';
          return (
            <View
              key={date}
              className={`flex-1 items-center rounded-xl py-2 ${hasEntry ? 'bg-accent' : 'bg-transparent'}`}
            >
              <Text variant="pill" weight="medium" color={color} allowFontScaling={false}>
                {formatDate(date, 'shortWeekday')}
              </Text>
              <Text variant="figure" color={color} allowFontScaling={false}>
                {formatDate(date, 'dayOnly')}
              </Text>
            </View>
          );
        })}
      </View>
    </SummaryCard>
  );
}
