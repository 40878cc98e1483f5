import { View } from 'react-native';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { GUTTER, themedStyles } from '../theme';

/**
 * A ruled line of a list of settings. Its label alone names it. Without `onPress` it only tells.
 * @param {Partial<import('react').ComponentProps<typeof Tappable>> & {
 *   label: string,
 *   detail?: string,
 *   value?: string,
 *   icon?: import('./Icon').IconName,
 *   leading?: import('react').ReactNode,
 *   isDanger?: boolean,
 *   children?: import('react').ReactNode,
 * }} props Children go at the end.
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
  ...props
}) {
  const styles = useStyles();
  const content = (
    <>
      {icon ? <Icon name={icon} tone={isDanger ? 'red' : 'accent'} /> : leading}
      <View style={styles.words}>
        <Text tone={isDanger ? 'red' : 'text'}>{label}</Text>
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
    </>
  );

  return onPress ? (
    <Tappable
      aria-label={label}
      accessibilityHint={[detail, value].filter(Boolean).join(', ')}
      {...props}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 56,
    paddingVertical: 6,
    paddingHorizontal: GUTTER,
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
  words: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
}));
