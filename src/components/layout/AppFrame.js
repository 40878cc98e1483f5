import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import {
  GestureHandlerRootView,
  initialWindowMetrics,
  SafeAreaProvider,
} from '../../device/views/nativeViews';
import { DoubleTapShield } from '../controls/DoubleTapShield';
import { MATERIAL_THEMES } from '../theme';

/**
 * What every screen stands in: the theme, the safe area and gestures.
 * @param {{ children: import('react').ReactNode }} props
 */
export function AppFrame({ children }) {
  const isDark = useColorScheme() === 'dark';
  const theme = isDark ? MATERIAL_THEMES.dark : MATERIAL_THEMES.light;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider theme={theme}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <GestureHandlerRootView
          style={[styles.window, { backgroundColor: theme.colors.background }]}
        >
          <DoubleTapShield>{children}</DoubleTapShield>
        </GestureHandlerRootView>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, overflow: 'hidden' } });
