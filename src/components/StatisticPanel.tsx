import { Fragment } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export interface Statistic {
  label: string;
  value: string | number;
}

interface StatisticPanelProps {
  statistics: Statistic[];
  /** `gradient` is for use in a SummaryCard. */
  surface?: 'gradient' | 'page';
}

export function StatisticPanel({ statistics, surface = 'gradient' }: StatisticPanelProps) {
  const isOnGradient = surface === 'gradient';
  return (
    <View
      className={`flex-row rounded-chip py-2.5 ${isOnGradient ? 'bg-panel' : 'border border-line bg-field'}`}
    >
      {statistics.map(({ label, value }, index) => (
        <Fragment key={label}>
          {index > 0 && <View className={`w-px ${isOnGradient ? 'bg-glass' : 'bg-line'}`} />}
          <View accessible className="flex-auto items-center px-1">
            <Text
              variant={isOnGradient ? 'figure' : 'section'}
              color={isOnGradient ? 'white' : 'ink'}
              className="text-center"
              maxFontSizeMultiplier={1.3}
            >
              {value}
            </Text>
            <Text
              variant="pill"
              weight="medium"
              color={isOnGradient ? 'white' : 'secondary'}
              className="text-center"
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}
