import { StyleSheet, View } from 'react-native';

import { Text } from '../controls/Text';

/** @typedef {{ subject: string, colour: string, learningContent?: string | null }} Categories */

/** @param {Categories} item */
export const describeSubject = ({ subject, learningContent }) =>
  learningContent ? `${subject} · ${learningContent}` : subject;

/** @param {{ colour: string, size: number }} props */
export const Swatch = ({ colour, size }) => (
  <View style={{ width: size, height: size, backgroundColor: colour }} />
);

/**
 * A subject in its colour, with the learning content where there is one.
 * @param {import('react').ComponentProps<typeof Text> & { item: Categories }} props
 */
export function SubjectLabel({ item, ...text }) {
  return (
    <View style={styles.label}>
      <Swatch colour={item.colour} size={9} />
      <Text variant="caption" tone="muted" {...text} style={styles.text}>
        {describeSubject(item)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  text: { flexShrink: 1 },
});
