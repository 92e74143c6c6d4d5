import { CommonActions, useNavigation } from '@react-navigation/native';
import type { IconName } from '../components/Icon';
import { useProfile } from '../services/api/profile';
import type { Schema } from '../services/api/types';
import type { TabParams } from './types';

export type TabName = keyof TabParams;

export const TABS_BY_ROLE: Record<Schema<'Role'>, TabName[]> = {
  parent: ['Home', 'News', 'Programs', 'Children', 'Account'],
  coach: ['Classes', 'Teams', 'News', 'Account'],
  admin: ['Console', 'Classes', 'Teams', 'News', 'Account'],
};

/** Staff open these parent tabs as stack screens, for their own children. */
export const FAMILY_TABS: TabName[] = ['Home', 'Programs', 'Children'];

export const TAB_ICONS: Record<TabName, { active: IconName; inactive: IconName }> = {
  Home: { active: 'home-variant', inactive: 'home-variant-outline' },
  News: { active: 'newspaper-variant', inactive: 'newspaper-variant-outline' },
  Programs: { active: 'view-grid', inactive: 'view-grid-outline' },
  Children: { active: 'account-child', inactive: 'account-child-outline' },
  Account: { active: 'account-circle', inactive: 'account-circle-outline' },
  Classes: { active: 'clipboard-check', inactive: 'clipboard-check-outline' },
  Teams: { active: 'trophy', inactive: 'trophy-outline' },
  Console: { active: 'view-dashboard', inactive: 'view-dashboard-outline' },
};

/** Returns the function that opens a tab from any screen, whether or not the role has that tab. */
export function useOpenTab() {
  const navigation = useNavigation();
  const { role } = useProfile();
  return <Name extends TabName>(name: Name, params?: TabParams[Name]) =>
    navigation.dispatch(
      TABS_BY_ROLE[role].includes(name)
        ? CommonActions.navigate('Tabs', { screen: name, params }, { pop: true })
        : CommonActions.navigate(name, params, { pop: true }),
    );
}
