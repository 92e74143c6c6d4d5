import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/tokens';
import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Pill } from './Pill';
import { SummaryCard } from './SummaryCard';
import { Text } from './Text';

interface TileProps {
  tone: Tone;
  icon: IconName;
  title: string;
  subtitle: string;
  badge?: string;
  /** Makes room for a long badge on a phone under 360 points wide. The watermark stays. */
  isIconHiddenWhenNarrow?: boolean;
  onPress(): void;
}

export function Tile(props: TileProps) {
  const { tone, icon, title, subtitle, badge, isIconHiddenWhenNarrow, onPress } = props;
  return (
    <SummaryCard tone={tone} watermark={icon} onPress={onPress} className="grow gap-3.5 p-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-1">
        <IconSquare icon={icon} tone="glass" isHiddenWhenNarrow={isIconHiddenWhenNarrow} />
        {badge ? <Pill label={badge} tone="panel" /> : null}
      </View>
      <View>
        <Text variant="figure" color="white" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="caption" color="white" numberOfLines={3} maxFontSizeMultiplier={1.5}>
          {subtitle}
        </Text>
      </View>
    </SummaryCard>
  );
}

/** Two columns. An odd last tile takes the whole row. */
export function TileGrid({ children }: PropsWithChildren) {
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.toArray(children).map((tile, index) => (
        <View key={index} className="grow basis-2/5">
          {tile}
        </View>
      ))}
    </View>
  );
}
