import { StatusBar, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { MAX_WIDTH, PAPER_THEMES, themedStyles } from '../theme';

/** @typedef {{ children: import('react').ReactNode }} Props */

/** @param {Props} props */
function Column({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.desk}>
      <GestureHandlerRootView style={styles.column}>{children}</GestureHandlerRootView>
    </View>
  );
}

/**
 * What every screen stands in: the theme, the safe area, gestures, and a readable width.
 * @param {Props} props
 */
export function AppFrame({ children }) {
  const isDark = useColorScheme() === 'dark';
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider theme={isDark ? PAPER_THEMES.dark : PAPER_THEMES.light}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <Column>{children}</Column>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

const useStyles = themedStyles((colours) => ({
  desk: { flex: 1, alignItems: 'center', backgroundColor: colours.tint },
  column: { flex: 1, width: '100%', maxWidth: MAX_WIDTH, backgroundColor: colours.paper },
}));
