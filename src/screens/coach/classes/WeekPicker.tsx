import moment from 'moment';
import { Pressable, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { LinkButton } from '../../../components/LinkButton';
import { Text } from '../../../components/Text';
import { addDays, formatDate } from '../../../domain/dates';

const DAYS_PER_WEEK = 7;

/** Monday to Sunday. */
function listWeekDates(date: string): string[] {
  const monday = addDays(date, 1 - moment.utc(date).isoWeekday());
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => addDays(monday, dayIndex));
}

interface DayButtonProps {
  date: string;
  isSelected: boolean;
  isToday: boolean;
  hasSessions: boolean;
  onPress(): void;
}

function DayButton({ date, isSelected, isToday, hasSessions, onPress }: DayButtonProps) {
  const surfaceClass = isSelected ? 'bg-ink' : isToday ? 'bg-accent-soft' : '';
  const dotClass = isSelected ? 'bg-accent' : 'bg-link';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(date, 'long')}${hasSessions ? ', has classes' : ''}`}
      className={`flex-1 items-center rounded-chip py-2 active:opacity-60 ${surfaceClass}`}
      onPress={() => onPress()}
    >
      <Text
        variant="pill"
        weight="medium"
        color={isSelected ? 'white' : 'body'}
        maxFontSizeMultiplier={1.2}
      >
        {formatDate(date, 'shortWeekday')}
      </Text>
      <Text variant="figure" color={isSelected ? 'white' : 'ink'} maxFontSizeMultiplier={1.2}>
        {formatDate(date, 'dayOnly')}
      </Text>
      <View className={`mt-0.5 h-1.5 w-1.5 rounded-full ${hasSessions ? dotClass : ''}`} />
    </Pressable>
  );
}

interface WeekPickerProps {
  date: string;
  today: string;
  /** Empty while the week is loading. */
  days: { date: string; hasSessions: boolean }[];
  onChange(date: string): void;
}

export function WeekPicker({ date, today, days, onChange }: WeekPickerProps) {
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Text variant="rowTitle" className="flex-1">
          {formatDate(date, 'month')}
        </Text>
        {date !== today && <LinkButton label="Today" onPress={() => onChange(today)} />}
        <IconButton
          icon="chevron-left"
          label="Previous week"
          onPress={() => onChange(addDays(date, -DAYS_PER_WEEK))}
        />
        <IconButton
          icon="chevron-right"
          label="Next week"
          onPress={() => onChange(addDays(date, DAYS_PER_WEEK))}
        />
      </View>
      {/* On the narrowest phones, seven 44-point targets need part of the gutter. */}
      <View role="radiogroup" className="-mx-3.5 flex-row regular:mx-0">
        {listWeekDates(date).map((weekDate) => (
          <DayButton
            key={weekDate}
            date={weekDate}
            isSelected={weekDate === date}
            isToday={weekDate === today}
            hasSessions={days.some((day) => day.date === weekDate && day.hasSessions)}
            onPress={() => onChange(weekDate)}
          />
        ))}
      </View>
    </View>
  );
}
