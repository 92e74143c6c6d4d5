import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import {
  ToastProvider as LibraryToastProvider,
  useToast as useLibraryToast,
} from 'react-native-toast-notifications';
import { getErrorMessage } from '../services/api/errorMessages';
import { shadows } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 104;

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
  return (
    <LibraryToastProvider
      offsetBottom={BOTTOM_OFFSET}
      renderToast={({ type, message }) => <ToastView type={type} message={message} />}
    >
      {children}
    </LibraryToastProvider>
  );
}

export function useToast() {
  const toast = useLibraryToast();
  return {
    showSuccess: (message: string) => void toast.show(message, { duration: 2500 }),
    /** `error` is a rejection, or a sentence for the user. */
    showError(error: unknown) {
      const message = typeof error === 'string' ? error : getErrorMessage(error);
      toast.show(message, { type: 'danger', duration: 5000 });
    },
  };
}
