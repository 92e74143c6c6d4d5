import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ConfirmHost } from './components/confirm';
import { ModalQueueProvider } from './components/modalQueue';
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
            <ModalQueueProvider>
              <SessionProvider>
                {children}
                <ConfirmHost />
              </SessionProvider>
            </ModalQueueProvider>
          </ToastProvider>
        </device.SafeAreaProvider>
      </DeviceContext>
    </GestureHandlerRootView>
  );
}
