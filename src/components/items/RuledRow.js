import { View } from 'react-native';

import { Tappable } from '../controls/Tappable';
import { GUTTER, themedStyles } from '../theme';

/** From the edge of a ruled list to its red margin line. */
export const MARGIN_WIDTH = 40;

/**
 * A line of a ruled list, with a mark to the left of the margin and its writing to the right.
 * @param {Omit<import('react').ComponentProps<typeof Tappable>, 'children'> & {
 *   mark?: import('react').ReactNode,
 *   isTinted?: boolean,
 *   children: import('react').ReactNode,
 * }} props
 */
export function RuledRow({ mark, isTinted, children, ...props }) {
  const styles = useStyles();
  return (
    <Tappable {...props} style={[styles.row, isTinted && styles.tinted]}>
      <View style={styles.margin}>{mark}</View>
      <View style={styles.writing}>{children}</View>
    </Tappable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', minHeight: 52, borderBottomWidth: 1, borderColor: colours.rule },
  tinted: { backgroundColor: colours.tint },
  margin: {
    width: MARGIN_WIDTH + 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderEndWidth: 1,
    borderColor: colours.margin,
  },
  writing: {
    flex: 1,
    justifyContent: 'center',
    gap: 4,
    paddingVertical: 10,
    paddingStart: 12,
    paddingEnd: GUTTER,
  },
}));
