import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { startTransition, useEffect, useState } from 'react';

import { guardedScreen } from './guardedScreen';
import { TabBar } from './TabBar';
import { TabScene, TabScenes } from './TabScene';
import { AllScreen } from '../screens/All/AllScreen';
import { StatsScreen } from '../screens/Stats/StatsScreen';
import { TodayScreen } from '../screens/Today/TodayScreen';
import { UpcomingScreen } from '../screens/Upcoming/UpcomingScreen';

/** @type {ReturnType<typeof createBottomTabNavigator<import('./routes').TabRoutes>>} */
const Tab = createBottomTabNavigator();

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
const renderTabBar = (props) => <TabBar {...props} />;

/** @param {import('react').ComponentProps<typeof TabScenes>} props */
const renderScenes = (props) => <TabScenes {...props} />;

/** @type {typeof guardedScreen} */
const renderScene = (props) => <TabScene>{guardedScreen(props)}</TabScene>;

const WARM_UP_MS = 250;

export function Tabs() {
  // Today starts alone. The other tabs then mount behind it, so that their first tap is instant.
  const [isLazy, setIsLazy] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setIsLazy(false)), WARM_UP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={renderTabBar}
      layout={renderScenes}
      screenLayout={renderScene}
      screenOptions={{ headerShown: false, lazy: isLazy }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Upcoming" component={UpcomingScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
      <Tab.Screen name="All" component={AllScreen} />
    </Tab.Navigator>
  );
}
