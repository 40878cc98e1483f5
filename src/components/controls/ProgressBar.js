import { View } from 'react-native';

import { RADIUS, themedStyles } from '../theme';

/**
 * Fills the rest of its row.
 * @param {{ label: string, percent: number }} props
 */
export function ProgressBar({ label, percent }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  track: { flex: 1, overflow: 'hidden', borderRadius: RADIUS, backgroundColor: colours.rule },
  bar: { height: 8, backgroundColor: colours.accent },
}));
