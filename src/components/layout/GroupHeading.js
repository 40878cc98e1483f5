import { View } from 'react-native';

import { GUTTER, themedStyles } from '../theme';

/**
 * The tinted band over a group of rows.
 * @param {{ label: string, children: import('react').ReactNode }} props
 */
export function GroupHeading({ label, children }) {
  const styles = useStyles();
  return (
    <View accessible role="heading" aria-label={label} style={styles.heading}>
      {children}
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
