import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { TextBox } from './TextBox';
import { LIMITS } from '../../notebook/limits';
import { useKeptInView } from '../layout/ScrollingPage';

/**
 * A labelled input that stays in sight, with its error and its suggestions, while it is typed in.
 *
 * @param {Omit<import('react').ComponentProps<typeof TextBox>, 'limit'> & {
 *   label: string,
 *   hint?: string,
 * }} props
 */
export function Field({ label, hint, children, ...input }) {
  const [isFocused, setIsFocused] = useState(false);
  const view = useKeptInView(isFocused, input.error);

  return (
    <View ref={view} collapsable={false} style={styles.field}>
      <View style={styles.labels}>
        <Text variant="label">{label}</Text>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <TextBox
        {...input}
        aria-label={label}
        limit={LIMITS.text}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
