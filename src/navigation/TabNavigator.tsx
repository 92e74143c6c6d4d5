import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useProfile } from '../services/api/profile';
import { LinkListener } from './LinkListener';
import { effects, listScreens } from './registry';
import { TabBar } from './TabBar';
import { TABS_BY_ROLE } from './tabs';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  const { role } = useProfile();
  const tabScreens = new Map(listScreens('tabs'));

  return (
    <>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TABS_BY_ROLE[role].map((name) => {
          const component = tabScreens.get(name);
          return component && <Tabs.Screen key={name} name={name} component={component} />;
        })}
      </Tabs.Navigator>
      <LinkListener />
      {effects.map((Effect, index) => (
        <Effect key={index} />
      ))}
    </>
  );
}
