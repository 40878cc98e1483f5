import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

/**
 * A subject in its colour, with the learning content where there is one.
 * @param {import('react').ComponentProps<typeof Text> & {
 *   item: { subject: string, colour: string, learningContent?: string | null },
 * }} props
 */
export function SubjectLabel({ item: { subject, colour, learningContent }, ...text }) {
  return (
    <View style={styles.label}>
      <View style={[styles.swatch, { backgroundColor: colour }]} />
      <Text variant="caption" tone="pencil" {...text} style={styles.text}>
        {learningContent ? `${subject} · ${learningContent}` : subject}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  swatch: { width: 9, height: 9 },
  text: { flexShrink: 1 },
});
