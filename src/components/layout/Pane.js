import { StyleSheet, View } from 'react-native';

import { inertWhen } from '../controls/inertWhen';

/**
 * Holds panes that take turns to fill it.
 * @param {{ children: import('react').ReactNode }} props
 */
export const Panes = ({ children }) => <View style={styles.panes}>{children}</View>;

/**
 * While it is not shown it waits out of sight, laid out and with its images decoded.
 * @param {{ isShown: boolean, children: import('react').ReactNode }} props
 */
export const Pane = ({ isShown, children }) => (
  <View style={[StyleSheet.absoluteFill, !isShown && styles.aside]} {...inertWhen(!isShown)}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  panes: { flex: 1, overflow: 'hidden' },
  aside: { transform: [{ translateX: '-100%' }] },
});
