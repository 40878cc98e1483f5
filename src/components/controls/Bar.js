import { View } from 'react-native';

import { themedStyles, useColours } from '../theme';

/**
 * A share of a whole, drawn as a length. The words beside it carry its meaning.
 * @param {import('react-native').ViewProps & {
 *   share: number,
 *   tone?: keyof import('../theme').Colours,
 * }} props `share` runs from 0 to 1.
 */
export function Bar({ share, tone = 'accent', style, ...props }) {
  const styles = useStyles();
  const backgroundColor = useColours()[tone];
  return (
    <View {...props} style={[styles.track, style]}>
      <View style={{ width: `${share * 100}%`, backgroundColor }} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  track: { flexDirection: 'row', height: 8, backgroundColor: colours.tint },
}));
