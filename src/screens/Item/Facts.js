import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/controls/Text';
import { useToday } from '../../components/data/useToday';
import { formatDay, formatTime } from '../../components/language/dates';
import { Section } from '../../components/layout/Section';
import { dueDayOf } from '../../notebook/review/dueDay';

/** @param {{ item: import('../../notebook/items/readItems').Item }} props */
export function Facts({ item }) {
  const { t } = useTranslation();
  const dueDay = dueDayOf(item, useToday());
  const isActive = item.state === 'active';
  const facts = [
    [t('item.state'), t(`states.${item.state}`)],
    [t('item.nextReview'), isActive ? formatDay(t, dueDay, 'weekdayAndDate') : ''],
    [t('fields.reasons'), item.reasons.join('\n')],
    [t('fields.tags'), item.tags.join(', ')],
    [t('item.created'), formatTime(t, item.createdAt)],
  ];

  return (
    <Section title={t('item.details')}>
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} accessible style={styles.fact}>
            <Text tone="muted" style={styles.label}>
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
