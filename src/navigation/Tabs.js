import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { guardedScreen } from './guardedScreen';
import { TabBar } from './TabBar';
import { AllScreen } from '../screens/All/AllScreen';
import { TodayScreen } from '../screens/Today/TodayScreen';
import { UpcomingScreen } from '../screens/Upcoming/UpcomingScreen';

/** @type {ReturnType<typeof createBottomTabNavigator<import('./routes').TabRoutes>>} */
const Tab = createBottomTabNavigator();

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
const renderTabBar = (props) => <TabBar {...props} />;

export function Tabs() {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={guardedScreen}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Upcoming" component={UpcomingScreen} />
      <Tab.Screen name="All" component={AllScreen} />
    </Tab.Navigator>
  );
}
