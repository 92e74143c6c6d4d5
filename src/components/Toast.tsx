import type { PropsWithChildren, ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ToastProvider as LibraryToastProvider,
  useToast as useLibraryToast,
} from 'react-native-toast-notifications';
import { getErrorMessage } from '../services/api/errorMessages';
import { shadows } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

/** Above the bottom inset. It clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 88;

function ToastView({ type, message }: { type?: string; message: ReactNode }) {
  const isError = type === 'danger';
  return (
    <View
      role="alert"
      testID="toast"
      className={`mx-gutter mt-2 max-w-72 flex-row items-center gap-2 rounded-control px-4 py-3 ${isError ? 'bg-danger' : 'bg-ink'}`}
      style={{ boxShadow: shadows.floating }}
    >
      <Icon name={isError ? 'alert-circle' : 'check-circle'} color={isError ? 'white' : 'accent'} />
      <Text variant="label" color="white" className="shrink">
        {message}
      </Text>
    </View>
  );
}

export function ToastProvider({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <LibraryToastProvider
      offsetBottom={insets.bottom + BOTTOM_OFFSET}
      renderToast={({ type, message }) => <ToastView type={type} message={message} />}
    >
      {children}
    </LibraryToastProvider>
  );
}

/** A toast is drawn behind an open Sheet, so a sheet that stays open uses ErrorBanner. */
export function useToast() {
  const toast = useLibraryToast();

  function showToast(message: string, options: { type?: 'danger'; duration: number }) {
    toast.show(message, options);
    AccessibilityInfo.announceForAccessibility(message);
  }

  return {
    showSuccess: (message: string) => showToast(message, { duration: 2500 }),
    /** `error` is a rejection, or a sentence for the user. */
    showError(error: unknown) {
      const message = typeof error === 'string' ? error : getErrorMessage(error);
      // Android draws a toast behind the keyboard.
      Keyboard.dismiss();
      showToast(message, { type: 'danger', duration: 5000 });
    },
  };
}
