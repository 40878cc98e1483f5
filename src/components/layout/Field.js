import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useKeptInView } from './ScrollingBody';
import { LIMITS } from '../../notebook/limits';
import { Text } from '../controls/Text';
import { TextBox } from '../controls/TextBox';

/**
 * A label and a ruled line to write on. It stays in sight, with its error and its suggestions, while
 * it is typed in. One for several lines opens into a box once it is wanted.
 *
 * @param {Omit<import('react').ComponentProps<typeof TextBox>, 'limit'> & {
 *   label: string,
 *   hint?: string,
 * }} props
 */
export function Field({ label, hint, children, ...input }) {
  const [isFocused, setIsFocused] = useState(false);
  // It never closes again, which would move what the next tap is aimed at.
  const [wasWanted, setWasWanted] = useState(Boolean(input.autoFocus));
  if (!wasWanted && (isFocused || input.value)) {
    setWasWanted(true);
  }
  const isOpen = input.multiline && wasWanted;
  const view = useKeptInView(isFocused, { cause: input.error });

  return (
    <View ref={view} collapsable={false} style={styles.field}>
      <TextBox
        placeholder={isOpen ? undefined : hint}
        {...input}
        isRuled={!isOpen}
        aria-label={label}
        limit={LIMITS.text}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        heading={
          <View style={styles.labels}>
            <Text variant="label">{label}</Text>
            {isOpen && hint ? (
              <Text variant="caption" tone="muted">
                {hint}
              </Text>
            ) : null}
          </View>
        }
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
