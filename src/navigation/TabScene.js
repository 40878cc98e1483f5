import { useRoute } from '@react-navigation/native';
import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { UNSEEN } from '../device/views/unseen';

// `useNavigationState` would miss a change of tab that is made from a screen above the tabs.
const ChosenKey = createContext('');

/**
 * The tabs' layout, which tells each scene whether it is the chosen one.
 * @param {{ state: import('@react-navigation/native').NavigationState, children: import('react').ReactNode }} props
 */
export const TabScenes = ({ state: { routes, index }, children }) => (
  <ChosenKey value={routes[index].key}>{children}</ChosenKey>
);

/**
 * Holds a tab's screen, which stays mounted while another tab is chosen.
 * @param {{ children: import('react').ReactNode }} props
 */
export function TabScene({ children }) {
  const isChosen = use(ChosenKey) === useRoute().key;
  return <View style={[styles.scene, !isChosen && UNSEEN]}>{children}</View>;
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
