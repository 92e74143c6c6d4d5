import { NavigationContainer, type NavigationAction } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppProviders } from '../src/AppProviders';
import { useSession } from '../src/contexts/SessionContext';
import { useProfileQuery } from '../src/services/api/profile';
import type { Schema } from '../src/services/api/types';
import type { Device } from '../src/services/device/Device';
import { createTestDevice } from './createTestDevice';
import { mockApi, type MockResponses } from './mockApi';

export const TEST_PROFILE: Schema<'Profile'> = {
  id: 'user-1',
  role: 'parent',
  email: 'priya@example.com',
  fullName: 'Priya Nair',
  mobile: '+61491570006',
  notifyPrefs: { news: true, events: true, classes: true, payments: true },
  childCount: 1,
  setupStep: null,
  schoolName: 'Wattle Bay Aquatics',
  serverTime: '2027-02-23T15:30:00+11:00',
};

interface RenderOptions {
  params?: object;
  /** Overrides of TEST_PROFILE, or null to be signed out. */
  profile?: Partial<Schema<'Profile'>> | null;
  responses?: MockResponses;
  /** Changes the device's mocks before the first render. */
  configureDevice?(device: Device): void;
}

const Stack = createNativeStackNavigator();

function ProfileGate({ children }: PropsWithChildren) {
  const isSignedIn = useSession().state.status === 'signed_in';
  return useProfileQuery().data && isSignedIn ? children : null;
}

/** Renders one screen inside the app's providers, against `responses`. */
export async function renderScreen(Screen: ComponentType, options: RenderOptions = {}) {
  const profile = options.profile === null ? null : { ...TEST_PROFILE, ...options.profile };
  const requests = mockApi({ 'GET /me': profile, ...options.responses });
  const device = createTestDevice(profile && { token: 'test-token', userId: profile.id });
  options.configureDevice?.(device);
  /** The actions that would have opened another screen or gone back. */
  const navigationActions: NavigationAction[] = [];

  const navigator = (
    <NavigationContainer onUnhandledAction={(action) => navigationActions.push(action)}>
      <View testID="navigator" />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="ScreenUnderTest" component={Screen} initialParams={options.params} />
      </Stack.Navigator>
    </NavigationContainer>
  );
  render(
    <AppProviders device={device}>
      {profile ? <ProfileGate>{navigator}</ProfileGate> : navigator}
    </AppProviders>,
  );
  await screen.findByTestId('navigator');
  return { requests, device, navigationActions };
}
