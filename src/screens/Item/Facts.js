import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/controls/Text';
import { formatDay, formatTime } from '../../components/language/wording';
import { Section } from '../../components/layout/Section';

/** @param {{ item: import('../../notebook/items/items').Item }} props */
export function Facts({ item }) {
  const isActive = item.state === 'active';
  const facts = [
    ['State', isActive ? 'Active' : 'Completed'],
    ['Next review', isActive ? formatDay(item.dueDay, 'ddd D MMM YYYY') : ''],
    ['Reasons', item.reasons.join('\n')],
    ['Tags', item.tags.join(', ')],
    ['Created', formatTime(item.createdAt)],
  ];

  return (
    <Section title="Details">
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} accessible style={styles.fact}>
            <Text tone="pencil" style={styles.label}>
              {label}
            </Text>
            <Text style={styles.value}>{value}</Text>
          </View>
        ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  label: { minWidth: 96 },
  value: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
