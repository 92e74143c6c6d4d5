import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConfirmHost } from './confirm';
import { FieldScrollView } from './fields/FieldScrollView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useEntranceProgress } from './useEntranceProgress';

const SLIDE_DISTANCE = 280;

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  onClose(): void;
}

/** Open while it is mounted: `{isOpen && <Sheet … />}`. */
export function Sheet({ title, footer, onClose, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: SLIDE_DISTANCE * (1 - progress.get()) }],
  }));

  return (
    <Overlay label={title} position="bottom" onClose={onClose}>
      <Animated.View style={[{ flexShrink: 1 }, slideStyle]}>
        <View
          className="shrink rounded-t-sheet bg-white"
          style={{ paddingBottom: Math.max(insets.bottom, 12) }}
        >
          <View className="flex-row items-center gap-3 px-gutter pb-2 pt-4">
            <Text role="heading" variant="section" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <FieldScrollView contentContainerClassName="px-gutter pb-3 pt-1">
            {children}
          </FieldScrollView>
          {footer ? <View className="gap-2.5 px-gutter pb-1 pt-2">{footer}</View> : null}
        </View>
      </Animated.View>
      <ConfirmHost />
    </Overlay>
  );
}
