import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { shadows } from '../theme/tokens';
import { TAB_ICONS, type TabName } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  return (
    <View
      className="absolute inset-x-0 bottom-0 px-3.5"
      style={{ paddingBottom: Math.max(insets.bottom, 10), pointerEvents: 'box-none' }}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <View
        role="tablist"
        className="flex-row rounded-sheet bg-white px-1.5 py-2"
        style={{ boxShadow: shadows.floating }}
      >
        {state.routes.map(({ key, name, params }, index) => {
          const isActive = index === state.index;
          const icons = TAB_ICONS[name as TabName];
          const selectTab = () => {
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            if (!isActive) navigation.navigate(name, params);
          };
          return (
            <Pressable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={isActive}
              className="flex-auto items-center gap-0.5 py-0.5 active:opacity-60"
              onPress={selectTab}
            >
              <View
                className={`h-8 w-12 items-center justify-center rounded-chip ${isActive ? 'bg-accent-soft' : 'bg-white'}`}
              >
                <Icon
                  name={isActive ? icons.active : icons.inactive}
                  color={isActive ? 'ink' : 'secondary'}
                  size={24}
                />
              </View>
              <Text
                variant="pill"
                weight={isActive ? 'bold' : 'medium'}
                color={isActive ? 'ink' : 'secondary'}
                maxFontSizeMultiplier={1.1}
                numberOfLines={1}
              >
                {name}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
