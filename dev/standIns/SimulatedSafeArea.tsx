import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

const NOTCHED_PHONE_INSETS = { top: 47, bottom: 22, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

/** Reserves the space of a phone's status bar and home indicator. */
export function SimulatedSafeArea({ children }: PropsWithChildren) {
  const { height } = useWindowDimensions();
  const insets = height < 700 ? SMALL_PHONE_INSETS : NOTCHED_PHONE_INSETS;
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}
