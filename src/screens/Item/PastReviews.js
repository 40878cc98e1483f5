import { StyleSheet, View } from 'react-native';

import { Section } from '../../components/Section';
import { StarRow } from '../../components/StarRow';
import { Text } from '../../components/Text';
import { counted, formatDay } from '../../components/wording';

/** @param {{ reviews: import('../../notebook/reviews').Review[] }} props */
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
