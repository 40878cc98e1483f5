import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/controls/Text';
import { StarRow } from '../../components/items/StarRow';
import { counted, formatDay } from '../../components/language/wording';
import { Section } from '../../components/layout/Section';

/** @param {{ reviews: import('../../notebook/review/reviews').Review[] }} props */
export function PastReviews({ reviews }) {
  return (
    <Section title="History">
      {reviews.length === 0 && <Text tone="pencil">Not reviewed yet.</Text>}
      {reviews.map(({ id, day, stars, intervalAfter }) => (
        <View key={id} style={styles.review}>
          <StarRow stars={stars} />
          <Text style={styles.day}>{formatDay(day, 'D MMM YYYY')}</Text>
          <Text variant="caption" tone="pencil">
            {`+${counted(intervalAfter, 'day')}`}
          </Text>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  review: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 28 },
  day: { flexGrow: 1 },
});
