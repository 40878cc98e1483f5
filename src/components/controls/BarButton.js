import { StyleSheet } from 'react-native';

import { CaptionedIcon } from './CaptionedIcon';
import { Tappable } from './Tappable';
import { RADIUS } from '../theme';

/**
 * One of a row of actions: an icon over its label. The row is shared out by the labels' lengths.
 * @param {import('react').ComponentProps<typeof Tappable> & {
 *   label: string,
 *   icon: import('./Icon').IconName,
 *   tone?: keyof import('../theme').Colours,
 * }} props
 */
export function BarButton({ label, icon, tone = 'accent', style, ...props }) {
  const shown = props.disabled ? 'outline' : tone;
  return (
    <Tappable aria-label={label} {...props} style={[styles.button, style]}>
      <CaptionedIcon icon={icon} label={label} tone={shown} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
});
