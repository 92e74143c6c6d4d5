import { View } from 'react-native';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../domain/dates';
import type { Tone } from '../../../theme/tokens';

interface SessionDatesProps {
  dates: string[];
  /** The other dates are struck through. */
  includedDates: string[];
  tone: Tone;
}

export function SessionDates({ dates, includedDates, tone }: SessionDatesProps) {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {dates.map((date) =>
        includedDates.includes(date) ? (
          <Pill key={date} label={formatDate(date)} tone={tone} />
        ) : (
          <Text
            key={date}
            variant="pill"
            weight="medium"
            color="secondary"
            accessibilityLabel={`${formatDate(date)}, not included`}
            className="px-2.5 py-1 line-through"
          >
            {formatDate(date)}
          </Text>
        ),
      )}
    </View>
  );
}
