import { View } from 'react-native';
import { formatDate } from '../domain/dates';
import { tones, type Tone } from '../theme/tokens';
import { Text } from './Text';

/** `value` is a date or an instant. */
export function DateBadge({ value, tone = 'neutral' }: { value: string; tone?: Tone }) {
  return (
    <View
      className="h-12 w-12 items-center justify-center rounded-chip"
      style={{ backgroundColor: tones[tone].tint }}
    >
      <Text variant="pill" tone={tone} allowFontScaling={false}>
        {formatDate(value, 'monthOnly').toUpperCase()}
      </Text>
      <Text variant="figure" tone={tone} allowFontScaling={false} className="-mt-1">
        {formatDate(value, 'dayOnly')}
      </Text>
    </View>
  );
}
