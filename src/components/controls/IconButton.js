import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { RADIUS } from '../theme';

/**
 * @param {import('react').ComponentProps<typeof Tappable> & {
 *   icon: import('./Icon').IconName,
 *   label: string,
 * }} props
 */
export function IconButton({ icon, label, ...props }) {
  return (
    <Tappable aria-label={label} {...props} style={styles.button}>
      <Icon name={icon} tone={props.disabled ? 'outline' : 'accent'} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS },
});
