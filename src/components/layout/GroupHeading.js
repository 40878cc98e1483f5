import { View } from 'react-native';

import { Text } from '../controls/Text';
import { GUTTER, themedStyles } from '../theme';

/**
 * The tinted band over a group of rows.
 * @param {{ label: string, detail?: string, children?: import('react').ReactNode }} props A child
 *   is drawn in the label's place.
 */
export function GroupHeading({ label, detail, children }) {
  const styles = useStyles();
  const name = detail ? `${label}, ${detail}` : label;
  return (
    <View accessible role="heading" aria-label={name} style={styles.heading}>
      {children ?? <Text variant="label">{label}</Text>}
      {detail ? (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingVertical: 8,
    paddingHorizontal: GUTTER,
    borderBottomWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.tint,
  },
}));
