import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { colors, tones } from '../theme/tokens';
import type { IconName } from './Icon';
import { TiltedIcon } from './TiltedIcon';
import { useEntranceProgress } from './useEntranceProgress';

const PARTICLE_COUNT = 14;
const PARTICLE_COLORS = [
  colors.accent,
  tones.water_polo.gradient[0],
  tones.camp.gradient[0],
  tones.swimming.gradient[0],
  tones.diving.gradient[0],
];

function Particle({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const angle = (2 * Math.PI * index) / PARTICLE_COUNT;
  const distance = index % 2 === 0 ? 74 : 58;
  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: 1.5 * distance * Math.cos(angle) * progress.get() },
      { translateY: distance * Math.sin(angle) * progress.get() },
      { rotate: `${index * 50 * progress.get()}deg` },
    ],
  }));
  const shapeStyle = {
    position: 'absolute',
    width: 8,
    height: index % 3 === 0 ? 8 : 14,
    borderRadius: 4,
    backgroundColor: PARTICLE_COLORS[index % PARTICLE_COLORS.length],
  } as const;
  return <Animated.View style={[shapeStyle, motionStyle]} />;
}

/** An icon with a burst of confetti, for an enrolment or a promotion. */
export function Celebration({ icon }: { icon: IconName }) {
  const progress = useEntranceProgress(700);
  return (
    <View aria-hidden className="h-44 items-center justify-center">
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
      <TiltedIcon icon={icon} size={80} />
    </View>
  );
}
