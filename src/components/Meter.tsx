import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { colors, tones, type Tone } from '../theme/tokens';

interface MeterProps {
  value: number;
  max: number;
  /** `accent` is for use on a gradient. */
  tone: Tone | 'accent';
}

/** Decorative: the text beside a meter states its value. */
export function Meter({ value, max, tone }: MeterProps) {
  const percentage = max > 0 ? Math.min(100, (100 * value) / max) : 0;
  const width = useSharedValue(0);
  useEffect(() => width.set(withTiming(percentage, { duration: 450 })), [width, percentage]);
  const fillStyle = useAnimatedStyle(() => ({ width: `${width.get()}%` }));

  const backgroundColor = tone === 'accent' ? colors.accent : tones[tone].gradient[0];
  return (
    <View
      aria-hidden
      className={`h-2 overflow-hidden rounded-full ${tone === 'accent' ? 'bg-panel' : 'bg-line'}`}
    >
      <Animated.View style={[{ height: '100%', borderRadius: 4, backgroundColor }, fillStyle]} />
    </View>
  );
}
