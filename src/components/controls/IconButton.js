import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { RADIUS } from '../theme';

/** @param {{ icon: import('./Icon').IconName, label: string, onPress: () => void }} props */
export function IconButton({ icon, label, onPress }) {
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} tone="pen" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS },
});
