import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { GUTTER, themedStyles } from '../theme';

/**
 * A ruled line of a list of settings. Without `onPress` it only tells. Its control lies behind the
 * words, so that the label alone names it and the rest is read as text.
 *
 * @param {Partial<import('react').ComponentProps<typeof Tappable>> & {
 *   label: string,
 *   detail?: string,
 *   value?: string,
 *   icon?: import('./Icon').IconName,
 *   leading?: import('react').ReactNode,
 *   isDanger?: boolean,
 *   children?: import('react').ReactNode,
 * }} props Children go at the end. An `aria-label` stands for all the words.
 */
export function ListRow({
  label,
  detail,
  value,
  icon,
  leading,
  isDanger,
  onPress,
  children,
  ...control
}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {onPress && (
        <Tappable
          aria-label={label}
          {...control}
          onPress={onPress}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View
        aria-hidden={'aria-label' in control}
        style={[styles.content, onPress && styles.overControl]}
      >
        {icon ? <Icon name={icon} tone={isDanger ? 'red' : 'accent'} /> : leading}
        <View style={styles.words}>
          <Text aria-hidden={Boolean(onPress)} tone={isDanger ? 'red' : 'text'}>
            {label}
          </Text>
          {detail ? (
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text tone="muted" style={styles.value}>
            {value}
          </Text>
        ) : null}
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { borderBottomWidth: 1, borderColor: colours.rule },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 56,
    paddingVertical: 6,
    paddingHorizontal: GUTTER,
  },
  overControl: { pointerEvents: 'none' },
  words: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
}));
