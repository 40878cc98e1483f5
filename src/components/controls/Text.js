import { Text as NativeText } from 'react-native';

import { themedStyles, TYPE } from '../theme';

/**
 * @param {import('react-native').TextProps & {
 *   variant?: keyof typeof TYPE,
 *   tone?: keyof import('../theme').Colours,
 * }} props
 */
export function Text({ variant = 'body', tone = 'text', style, ...props }) {
  const tones = useTones();
  return <NativeText {...props} style={[TYPE[variant], tones[tone], style]} />;
}

const useTones = themedStyles((colours) =>
  Object.fromEntries(
    // In a row, the browser would let one long word push past the edge without a least width.
    Object.entries(colours).map(([tone, color]) => [tone, { color, minWidth: 0 }]),
  ),
);
