import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RowGroup } from './Card';

function SkeletonRow() {
  return (
    <View className="flex-row items-center gap-3 py-3">
      <View className="h-touch w-touch rounded-chip bg-line" />
      <View className="flex-1 gap-2">
        <View className="h-3.5 w-3/5 rounded-full bg-line" />
        <View className="h-3 w-2/5 rounded-full bg-subtle" />
      </View>
    </View>
  );
}

export function Skeleton({ hasSummary = true }: { hasSummary?: boolean }) {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={pulseStyle}>
      <View className="gap-gap">
        {hasSummary && <View className="h-40 rounded-summary bg-line" />}
        <RowGroup>
          <SkeletonRow />
          <SkeletonRow />
          <SkeletonRow />
          <SkeletonRow />
        </RowGroup>
      </View>
    </Animated.View>
  );
}
