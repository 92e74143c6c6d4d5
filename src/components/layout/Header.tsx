import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

export interface HeaderProps {
  eyebrow?: string;
  title: string;
  /** Buttons or an avatar at the end. */
  actions?: ReactNode;
}

/** In a tab, a large title; in the stack, a smaller one after the back button. */
export function Header({ eyebrow, title, actions }: HeaderProps) {
  const navigation = useNavigation();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <View className="min-h-16 flex-row items-center gap-3 px-gutter pb-2 pt-2">
      {!isInTab && navigation.canGoBack() && (
        <IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />
      )}
      <View className="flex-1">
        {eyebrow ? (
          <Text variant="eyebrow" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {eyebrow}
          </Text>
        ) : null}
        <Text role="heading" variant={isInTab ? 'title' : 'stackTitle'} numberOfLines={2}>
          {title}
        </Text>
      </View>
      {actions ? <View className="flex-row items-center gap-2.5">{actions}</View> : null}
    </View>
  );
}
