import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator, TransitionPresets } from '@react-navigation/stack';
import { useCallback, useMemo } from 'react';

import { guardedScreen } from './guardedScreen';
import { Tabs } from './Tabs';
import { useBackupUpkeep } from './useBackupUpkeep';
import { useChosenLanguage } from './useChosenLanguage';
import { useFreshSubscription } from './useFreshSubscription';
import { useReminders } from './useReminders';
import { useNotebook } from '../components/data/useNotebook';
import { useBackButton } from '../components/hooks/useBackButton';
import { useColours } from '../components/theme';
import { AddScreen } from '../screens/Add/AddScreen';
import { EditorScreen } from '../screens/Editor/EditorScreen';
import { ItemScreen } from '../screens/Item/ItemScreen';
import { MetadataScreen } from '../screens/Metadata/MetadataScreen';
import { NamesScreen } from '../screens/Names/NamesScreen';
import { PaperScreen } from '../screens/Paper/PaperScreen';
import { PapersScreen } from '../screens/Papers/PapersScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { RecentlyDeletedScreen } from '../screens/RecentlyDeleted/RecentlyDeletedScreen';
import { ReviewScreen } from '../screens/Review/ReviewScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';

/** @import { StackNavigationOptions } from '@react-navigation/stack' */

/** @type {ReturnType<typeof createStackNavigator<import('./routes').StackRoutes>>} */
const Stack = createStackNavigator();

/** @type {StackNavigationOptions} */
const EVERY_SCREEN = {
  headerShown: false,
  // Android's default fades each view separately, which shows an answer through its mask.
  ...TransitionPresets.SlideFromRightIOS,
  // With these two a covered list keeps its height, and so its place. Without, it renders every row.
  cardStyle: { flex: 1 },
  detachPreviousScreen: false,
};

/** @type {StackNavigationOptions} */
const SHEET = { presentation: 'transparentModal', animation: 'none', cardOverlayEnabled: false };

// On iOS a swipe from the left edge goes back, which would take the left handles from the Editor.
const NO_SWIPE = { gestureEnabled: false };

// Otherwise each screen's parameters are written out as an address, for a header that is not shown.
const NO_LINKS = { enabled: false, prefixes: [] };

export function Navigation() {
  const { screen } = useColours();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: screen } }),
    [screen],
  );

  const root = useNavigationContainerRef();
  // React Navigation does the same for Android, but not for the browser.
  useBackButton(() => {
    const canGoBack = root.canGoBack();
    if (canGoBack) {
      root.goBack();
    }
    return canGoBack;
  });

  const { getDraftState } = useNotebook();
  useChosenLanguage();
  useFreshSubscription();
  useBackupUpkeep();
  useReminders(
    // An unfinished item is safe, and waits on Today. A Save under way ends there anyway.
    // A paper that is being arranged is stored nowhere, so it stays.
    useCallback(() => {
      const hasPaper = root.getRootState()?.routes.some(({ name }) => name === 'Paper');
      if (!getDraftState().isSaving && !hasPaper) {
        root.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));
      }
    }, [root, getDraftState]),
  );

  return (
    <NavigationContainer
      ref={root}
      theme={theme}
      documentTitle={{ enabled: false }}
      linking={NO_LINKS}
    >
      <Stack.Navigator screenOptions={EVERY_SCREEN} screenLayout={guardedScreen}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Add" component={AddScreen} options={SHEET} />
        <Stack.Screen name="Editor" component={EditorScreen} options={NO_SWIPE} />
        <Stack.Screen name="Metadata" component={MetadataScreen} options={NO_SWIPE} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="Item" component={ItemScreen} />
        <Stack.Screen name="Paper" component={PaperScreen} />
        <Stack.Screen name="Papers" component={PapersScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
        <Stack.Screen name="Names" component={NamesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
