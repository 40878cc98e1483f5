import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ShowMore } from '../../components/controls/ShowMore';
import { Text } from '../../components/controls/Text';
import { StarRow } from '../../components/items/StarRow';
import { formatDay } from '../../components/language/dates';
import { Section } from '../../components/layout/Section';

/** @param {{ reviews: import('../../notebook/review/reviews').PastReview[] }} props */
export function PastReviews({ reviews }) {
  const { t } = useTranslation();
  return (
    <Section title={t('item.history')}>
      {reviews.length === 0 && <Text tone="muted">{t('item.notReviewed')}</Text>}
      <ShowMore all={reviews}>
        {({ id, day, stars, intervalAfter, leftCompleted }) => (
          <View key={id} style={styles.review}>
            <StarRow stars={stars} />
            <Text style={styles.day}>{formatDay(t, day, 'date')}</Text>
            <Text variant="caption" tone="muted">
              {leftCompleted
                ? t('states.completed')
                : `+${t('counts.days', { count: intervalAfter })}`}
            </Text>
          </View>
        )}
      </ShowMore>
    </Section>
  );
}

const styles = StyleSheet.create({
  review: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 20 },
  day: { flexGrow: 1 },
});
