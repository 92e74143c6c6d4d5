import '../global.css';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import type { Device } from './services/device/Device';
import { useAppFonts } from './theme/useAppFonts';

void SplashScreen.preventAutoHideAsync();

export function App({ device }: { device: Device }) {
  if (!useAppFonts()) return null;
  return (
    <AppProviders device={device}>
      <StatusBar style="dark" />
      <RootNavigator onMount={SplashScreen.hide} />
    </AppProviders>
  );
}
