import { View } from 'react-native';
import { formatShortMoney } from '../../domain/money';
import { activityIcons, type Tone } from '../../theme/tokens';
import { IconSquare } from '../IconSquare';
import { Text } from '../Text';

export interface OfferingHeadingProps {
  activity: keyof typeof activityIcons;
  /** By default, the tone of `activity`. */
  tone?: Tone;
  title: string;
  subtitle: string;
  priceCents: number;
  /** Such as "a session". */
  priceUnit: string;
}

/** The first row of a class's or a camp's card. */
export function OfferingHeading(props: OfferingHeadingProps) {
  const { activity, tone = activity, title, subtitle, priceCents, priceUnit } = props;
  return (
    <View className="flex-row items-center gap-3">
      <IconSquare icon={activityIcons[activity]} tone={tone} isHiddenWhenNarrow />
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
  );
}
