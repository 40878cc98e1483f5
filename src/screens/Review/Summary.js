import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/controls/Icon';
import { Text } from '../../components/controls/Text';
import { useRead } from '../../components/data/useRead';
import { useToday } from '../../components/data/useToday';
import { StarRow } from '../../components/items/StarRow';
import { describeDay } from '../../components/language/dates';
import { themedStyles } from '../../components/theme';
import { STARS } from '../../notebook/review/schedule';

/** @param {{ ratings: import('../../notebook/review/reviews').Rating[] }} props */
export function Summary({ ratings }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const due = useRead('readDueCount', today);
  const soonest = useRead('readSoonestDue');
  // A session that runs past midnight can meet an item again. Its last rating stands.
  const outcomes = [...new Map(ratings.map((rating) => [rating.itemId, rating])).values()];
  const completed = outcomes.filter(({ after }) => after.state === 'completed').length;

  return (
    <>
      <View style={styles.headline}>
        <Icon name="check-circle-outline" size={44} tone="accent" />
        <Text role="heading" variant="title" style={styles.centred}>
          {t('review.reviewed', { count: outcomes.length })}
        </Text>
        {completed > 0 && <Text style={styles.centred}>{t('review.mastered', { completed })}</Text>}
        {soonest && due !== undefined && (
          <Text tone="muted" style={styles.centred}>
            {due > 0
              ? t('review.stillDue', { count: due })
              : t('review.next', { day: describeDay(t, soonest, today) })}
          </Text>
        )}
      </View>
      <View>
        {[...STARS].reverse().map((stars) => {
          const count = outcomes.filter((rating) => rating.stars === stars).length;
          return (
            <View key={stars} style={styles.tally}>
              <StarRow stars={stars} />
              <Text tone={count > 0 ? 'text' : 'muted'}>{count}</Text>
            </View>
          );
        })}
      </View>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  headline: { alignItems: 'center', gap: 8, paddingTop: 32, paddingBottom: 12 },
  centred: { textAlign: 'center' },
  tally: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
}));
