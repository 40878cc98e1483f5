import { useNavigationState, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { UNSEEN } from '../device/unseen';

/**
 * Holds a tab's screen, which stays mounted while another tab is chosen.
 * @param {{ children: import('react').ReactNode }} props
 */
export function TabScene({ children }) {
  const { key } = useRoute();
  const isChosen = useNavigationState(({ routes, index }) => routes[index].key === key);
  return <View style={[styles.scene, !isChosen && UNSEEN]}>{children}</View>;
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
