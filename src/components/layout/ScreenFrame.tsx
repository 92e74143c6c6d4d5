import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/tokens';
import { Header, type HeaderProps } from './Header';

export interface ScreenFrameProps extends HeaderProps {
  /** The screen's main action, fixed at the bottom. */
  footer?: ReactNode;
}

/** The padding of a screen's scrolling content, which clears the tab bar or the home indicator. */
export function useContentPadding(hasFooter: boolean) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  return {
    paddingHorizontal: spacing.gutter,
    paddingTop: 6,
    paddingBottom: spacing.gutter + (hasFooter ? 0 : (tabBarHeight ?? insets.bottom)),
  };
}

/** The header, the footer and the insets around a screen's own scrolling view. */
export function ScreenFrame({ footer, children, ...header }: PropsWithChildren<ScreenFrameProps>) {
  const insets = useSafeAreaInsets();
  const footerPadding = Math.max(insets.bottom, spacing.gap);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The footer's padding for the bottom inset goes behind the keyboard.
      keyboardVerticalOffset={footer ? spacing.gap - footerPadding : 0}
      style={{ flex: 1 }}
    >
      <View className="flex-1 bg-white" style={{ paddingTop: insets.top }}>
        <Header {...header} />
        {children}
        {footer ? (
          <View
            className="gap-2 border-t border-line bg-white px-gutter pt-3.5"
            style={{ paddingBottom: footerPadding }}
          >
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
