import { View } from 'react-native';

import { Icon } from '../../components/controls/Icon';
import { Text } from '../../components/controls/Text';
import { useToday } from '../../components/data/useToday';
import { StarRow } from '../../components/items/StarRow';
import { counted, describeDay } from '../../components/language/wording';
import { themedStyles } from '../../components/theme';
import { STARS } from '../../notebook/review/schedule';

/** @param {{ ratings: import('../../notebook/review/reviews').Rating[] }} props */
export function Summary({ ratings }) {
  const styles = useStyles();
  const today = useToday();
  const returning = ratings.filter(({ after }) => after.state === 'active');
  const completed = ratings.length - returning.length;
  const [soonest] = returning.map(({ after }) => after.dueDay).sort();

  return (
    <>
      <View style={styles.headline}>
        <Icon name="check-circle-outline" size={44} tone="pen" />
        <Text role="heading" variant="title" style={styles.centred}>
          {`${counted(ratings.length, 'item')} reviewed`}
        </Text>
        {completed > 0 && (
          <Text style={styles.centred}>{`${completed} mastered and moved to Completed.`}</Text>
        )}
        {soonest && (
          <Text tone="pencil" style={styles.centred}>
            {`Next review: ${describeDay(soonest, today)}.`}
          </Text>
        )}
      </View>
      <View>
        {[...STARS].reverse().map((stars) => {
          const count = ratings.filter((rating) => rating.stars === stars).length;
          return (
            <View key={stars} style={styles.tally}>
              <StarRow stars={stars} />
              <Text tone={count > 0 ? 'ink' : 'pencil'}>{count}</Text>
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
