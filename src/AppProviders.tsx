import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ConfirmHost } from './components/confirm';
import { ToastProvider } from './components/Toast';
import { DeviceContext } from './contexts/DeviceContext';
import { SessionProvider } from './contexts/SessionContext';
import type { Device } from './services/device/Device';

export function AppProviders({ device, children }: PropsWithChildren<{ device: Device }>) {
  return (
    <GestureHandlerRootView>
      <DeviceContext value={device}>
        <device.SafeAreaProvider>
          <ToastProvider>
            <SessionProvider>
              {children}
              <ConfirmHost />
            </SessionProvider>
          </ToastProvider>
        </device.SafeAreaProvider>
      </DeviceContext>
    </GestureHandlerRootView>
  );
}
