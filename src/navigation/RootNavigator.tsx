import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ComponentType } from 'react';
import { View } from 'react-native';
import { QueryPlaceholder } from '../components/layout/QueryPlaceholder';
import { useSession } from '../contexts/SessionContext';
import { useProfileQuery } from '../services/api/profile';
import type { Schema } from '../services/api/types';
import { colors } from '../theme/tokens';
import { listScreens } from './registry';
import { RejectedChangesDialog } from './RejectedChangesDialog';
import { TabNavigator } from './TabNavigator';
import { FAMILY_TABS, type TabName } from './tabs';

type ScreenList = [name: string, component: ComponentType][];

const Stack = createNativeStackNavigator();

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white } };

function listSignedInScreens({ role, setupStep }: Schema<'Profile'>): ScreenList {
  if (setupStep) return listScreens('setup');
  const screens: ScreenList = [['Tabs', TabNavigator], ...listScreens('everyone')];
  if (role === 'parent') return screens;
  screens.push(...listScreens('tabs').filter(([name]) => FAMILY_TABS.includes(name as TabName)));
  return [...screens, ...(role === 'admin' ? listScreens('staff', 'admin') : listScreens('staff'))];
}

function ScreenStack({ screens }: { screens: ScreenList }) {
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {screens.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function SignedInNavigator() {
  const profileQuery = useProfileQuery();
  if (!profileQuery.data) {
    return (
      <View className="flex-1 justify-center bg-white px-gutter">
        <QueryPlaceholder query={profileQuery} />
      </View>
    );
  }
  return (
    <>
      <ScreenStack screens={listSignedInScreens(profileQuery.data)} />
      <RejectedChangesDialog />
    </>
  );
}

export function RootNavigator({ onMount }: { onMount(): void }) {
  const { state } = useSession();
  useEffect(() => onMount(), [onMount]);

  if (state.status === 'signed_in') return <SignedInNavigator />;
  return <ScreenStack screens={listScreens('signedOut')} />;
}
