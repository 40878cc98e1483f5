import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { RADIUS, TIGHT_FONT_SCALE } from '../theme';

/**
 * One of a row of actions: an icon over its label.
 * @param {import('react').ComponentProps<typeof Tappable> & {
 *   label: string,
 *   icon: import('./Icon').IconName,
 *   tone?: keyof import('../theme').Colours,
 * }} props
 */
export function BarButton({ label, icon, tone = 'accent', ...props }) {
  const shown = props.disabled ? 'outline' : tone;
  return (
    <Tappable aria-label={label} {...props} style={styles.button}>
      <Icon name={icon} tone={shown} />
      <Text variant="caption" tone={shown} maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS },
});
