import { Text as NativeText } from 'react-native';

import { TYPE, useColours } from './theme';

/**
 * @param {import('react-native').TextProps & {
 *   variant?: keyof typeof TYPE,
 *   tone?: keyof import('./theme').Colours,
 * }} props
 */
export function Text({ variant = 'body', tone = 'ink', style, ...props }) {
  const colours = useColours();
  return <NativeText {...props} style={[TYPE[variant], { color: colours[tone] }, style]} />;
}
