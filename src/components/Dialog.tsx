import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Tone } from '../theme/tokens';
import { Celebration } from './Celebration';
import type { IconName } from './Icon';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { TiltedIcon } from './TiltedIcon';
import { useEntranceProgress } from './useEntranceProgress';

interface DialogProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  isCelebration?: boolean;
  title: string;
  message: string;
  onClose(): void;
}

/** Open while it is mounted. Its children are its buttons. */
export function Dialog(props: DialogProps) {
  const { icon, tone, isCelebration, title, message, onClose, children } = props;
  const progress = useEntranceProgress(160);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.9 + 0.1 * progress.get() }],
  }));

  return (
    <Overlay label={title} position="center" onClose={onClose}>
      <Animated.View style={[{ flexShrink: 1 }, zoomStyle]}>
        <ScrollView className="rounded-sheet bg-white" contentContainerClassName="gap-2.5 p-6">
          {isCelebration ? (
            <Celebration icon={icon} />
          ) : (
            <View className="items-center pb-2 pt-1">
              <TiltedIcon icon={icon} tone={tone} />
            </View>
          )}
          <Text role="heading" variant="section" className="text-center">
            {title}
          </Text>
          <Text className="mb-2 text-center">{message}</Text>
          {children}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}
