import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Bar } from '../../components/controls/Bar';
import { Text } from '../../components/controls/Text';
import { StarRow } from '../../components/items/StarRow';
import { MISSED_UP_TO, STARS } from '../../notebook/schedule/schedule';

/**
 * How often each rating was given.
 * @param {{ ratings: number[] }} props
 */
export function Tally({ ratings }) {
  const { t } = useTranslation();
  return (
    <View style={styles.tally}>
      {[...STARS].reverse().map((stars) => {
        const count = ratings.filter((each) => each === stars).length;
        const name = `${t('counts.stars', { count: stars })}, ${t('counts.items', { count })}`;
        return (
          <View key={stars} accessible role="img" aria-label={name} style={styles.row}>
            <StarRow stars={stars} />
            <Bar
              share={count / ratings.length}
              tone={stars <= MISSED_UP_TO ? 'red' : 'accent'}
              style={styles.bar}
            />
            <Text tone={count > 0 ? 'text' : 'muted'} style={styles.count}>
              {count}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tally: { gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  bar: { flex: 1, height: 12 },
  count: { minWidth: 28, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
