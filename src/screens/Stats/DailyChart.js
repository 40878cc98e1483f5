import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/controls/Text';
import { useToday } from '../../components/data/useToday';
import { Swatch } from '../../components/items/SubjectLabel';
import { describeDay } from '../../components/language/dates';
import { GUTTER, themedStyles, useColours } from '../../components/theme';
import { Path, Svg } from '../../device/views/nativeViews';
import { daysBetween, lastDays } from '../../notebook/days';
import { MISSED_UP_TO } from '../../notebook/schedule/schedule';

/** @import { TFunction } from 'i18next' */
/** @import { Day } from '../../notebook/days' */
/** @import { DayCount } from '../../notebook/stats/readStats' */

const HEIGHT = 112;
const SHORTEST_SPAN = 7;
// Past this many, a gap between the bars would be thinner than a point.
const MOST_BARS_APART = 90;
const MOST_DAYS_SPOKEN = 31;

/**
 * The period, stretched to take in every day that has ratings.
 * @type {(days: DayCount[], period: number | undefined, today: Day) => { from: Day, to: Day }}
 */
function spanOf(days, period, today) {
  const { from, to } = lastDays(period ?? SHORTEST_SPAN, today);
  const ends = [from, to, days[0].day, days[days.length - 1].day].sort();
  return { from: ends[0], to: ends[3] };
}

/**
 * The chart in words, the latest day first.
 * @type {(t: TFunction, days: DayCount[], today: Day) => string}
 */
function describeDays(t, days, today) {
  const earlier = days.slice(0, -MOST_DAYS_SPOKEN);
  /** @type {(when: string, counts: DayCount[]) => string} */
  const describe = (when, counts) =>
    t('stats.chartDay', {
      when,
      count: counts.reduce((sum, { ratings }) => sum + ratings, 0),
      misses: counts.reduce((sum, { misses }) => sum + misses, 0),
    });
  return [
    t('stats.chart'),
    ...days
      .slice(-MOST_DAYS_SPOKEN)
      .reverse()
      .map((each) => describe(describeDay(t, each.day, today), [each])),
    ...(earlier.length > 0 ? [describe(t('stats.earlier'), earlier)] : []),
  ].join(' ');
}

/**
 * A bar for each day's ratings, with the misses at its foot.
 * @param {{ days: DayCount[], period: number | undefined }} props At least one day.
 */
export function DailyChart({ days, period }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colours = useColours();
  const today = useToday();
  // Wording a month of days takes longer than drawing them, so it follows.
  const spokenDays = useDeferredValue(days);
  const words = useMemo(() => describeDays(t, spokenDays, today), [t, spokenDays, today]);
  const { from, to } = spanOf(days, period, today);
  const length = daysBetween(from, to) + 1;
  const most = days.reduce((highest, { ratings }) => Math.max(highest, ratings), 0);
  const gap = length > MOST_BARS_APART ? 0 : 0.25;

  /** @param {'ratings' | 'misses'} figure In the units of the chart: days across and ratings up. */
  const barsOf = (figure) =>
    days
      .map((each) => {
        const left = daysBetween(from, each.day) + gap / 2;
        return `M${left} ${most}v-${each[figure]}h${1 - gap}V${most}z`;
      })
      .join('');

  /** @type {(text: string | number) => import('react').ReactElement} */
  const caption = (text) => (
    <Text variant="caption" tone="muted">
      {text}
    </Text>
  );

  return (
    <View accessible role="img" aria-label={words} style={styles.chart}>
      <View style={styles.figure}>
        <View style={styles.scale}>
          {caption(most)}
          {caption(0)}
        </View>
        <View style={styles.plot}>
          <View style={styles.bars}>
            <Svg
              width="100%"
              height={HEIGHT}
              viewBox={`0 0 ${length} ${most}`}
              preserveAspectRatio="none"
            >
              <Path d={barsOf('ratings')} fill={colours.accent} />
              <Path d={barsOf('misses')} fill={colours.margin} />
            </Svg>
          </View>
          <View style={styles.ends}>
            {caption(describeDay(t, from, today))}
            {caption(describeDay(t, to, today))}
          </View>
        </View>
      </View>
      <View style={styles.legend}>
        <View style={styles.key}>
          <Swatch colour={colours.margin} size={9} />
          {caption(t('all.ratedUpTo', { stars: MISSED_UP_TO }))}
        </View>
        <View style={styles.key}>
          <Swatch colour={colours.accent} size={9} />
          {caption(t('stats.ratedFrom', { stars: MISSED_UP_TO + 1 }))}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  chart: { gap: 8, padding: GUTTER },
  figure: { flexDirection: 'row', gap: 6 },
  scale: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    height: HEIGHT + 20,
    marginTop: -9,
  },
  plot: { flex: 1, gap: 4 },
  bars: {
    borderTopWidth: 1,
    borderTopColor: colours.rule,
    borderBottomWidth: 1,
    borderBottomColor: colours.outline,
  },
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 16 },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
