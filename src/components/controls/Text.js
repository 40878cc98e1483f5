import { StyleSheet, Text as NativeText } from 'react-native';

import { TYPE, useColours } from '../theme';

/**
 * @param {import('react-native').TextProps & {
 *   variant?: keyof typeof TYPE,
 *   tone?: keyof import('../theme').Colours,
 * }} props
 */
export function Text({ variant = 'body', tone = 'text', style, ...props }) {
  const colours = useColours();
  return (
    <NativeText
      {...props}
      style={[TYPE[variant], styles.breakable, { color: colours[tone] }, style]}
    />
  );
}

// In a row, the browser would otherwise let one long word push past the edge.
const styles = StyleSheet.create({ breakable: { minWidth: 0 } });
