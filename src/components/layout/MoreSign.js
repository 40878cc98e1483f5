import { View } from 'react-native';

import { Icon } from '../controls/Icon';
import { themedStyles } from '../theme';

/**
 * Stands after a scroll view, and points to what is out of sight. It keeps its room at the end of
 * the list, so that nothing moves there.
 * @param {{ overflow: import('./useOverflow').Overflow, isHorizontal?: boolean }} props
 */
export function MoreSign({ overflow: { overflows, hasMore }, isHorizontal = false }) {
  const styles = useStyles();
  return (
    overflows && (
      <View style={[styles.sign, isHorizontal ? styles.beside : styles.below]}>
        {hasMore && (
          <View testID="more">
            <Icon name={isHorizontal ? 'chevron-right' : 'chevron-down'} size={20} tone="accent" />
          </View>
        )}
      </View>
    )
  );
}

const useStyles = themedStyles((colours) => ({
  sign: { alignItems: 'center', justifyContent: 'center', borderColor: colours.rule },
  below: { height: 24, borderTopWidth: 1 },
  beside: { width: 24, borderStartWidth: 1 },
}));
