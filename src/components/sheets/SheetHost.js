import { createContext, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { inertWhen } from '../controls/inertWhen';

/** @typedef {import('react').Dispatch<import('react').SetStateAction<number>>} SetCount */

const CountContext = createContext(/** @type {SetCount} */ (() => {}));

/**
 * Draws sheets above the app, and keeps the app out of reach while one is open.
 * @param {{ children: import('react').ReactNode }} props
 */
export function SheetHost({ children }) {
  const [openSheets, setOpenSheets] = useState(0);
  return (
    <Portal.Host>
      <View style={styles.fill} {...inertWhen(openSheets > 0)}>
        <CountContext value={setOpenSheets}>{children}</CountContext>
      </View>
    </Portal.Host>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useCoverApp() {
  const setOpenSheets = use(CountContext);
  useEffect(() => {
    setOpenSheets((count) => count + 1);
    return () => setOpenSheets((count) => count - 1);
  }, [setOpenSheets]);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
