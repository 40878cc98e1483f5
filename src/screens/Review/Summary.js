import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Tally } from './Tally';
import { Icon } from '../../components/controls/Icon';
import { Text } from '../../components/controls/Text';
import { usePages } from '../../components/data/usePages';
import { useRead } from '../../components/data/useRead';
import { useToday } from '../../components/data/useToday';
import { ItemList } from '../../components/items/ItemList';
import { describeDay } from '../../components/language/dates';
import { GroupHeading } from '../../components/layout/GroupHeading';
import { GUTTER, themedStyles } from '../../components/theme';
import { MODES } from '../../notebook/review/session';

/** @import { Mode, summaryOf } from '../../notebook/review/session' */

/** What the notebook asks for next. */
function useOutlook() {
  const { t } = useTranslation();
  const today = useToday();
  const due = useRead('readDueCount', today);
  const soonest = useRead('readSoonestDue');
  if (!soonest || due === undefined) {
    return null;
  }
  return due > 0
    ? t('review.stillDue', { count: due })
    : t('review.next', { day: describeDay(t, soonest, today) });
}

/** @param {{ mode: Mode, summary: ReturnType<typeof summaryOf> }} props */
export function Summary({ mode, summary: { ratings, skipped, completed, missedIds } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const outlook = useOutlook();
  const missed = usePages('readRowsOf', missedIds);
  const remarks = [
    completed > 0 && t('review.mastered', { completed }),
    skipped > 0 && t('review.skipped', { skipped }),
    MODES[mode].isRecorded ? outlook : t('review.notes.practice'),
  ];

  const figures = (
    <View style={styles.figures}>
      <View style={styles.headline}>
        <Icon name="check-circle-outline" size={36} tone="accent" />
        <Text role="heading" variant="title" style={styles.centred}>
          {t(`review.finished.${mode}`, { count: ratings.length })}
        </Text>
        {remarks.filter(Boolean).map((remark) => (
          <Text key={`${remark}`} tone="muted" style={styles.centred}>
            {remark}
          </Text>
        ))}
      </View>
      {ratings.length > 0 && <Tally ratings={ratings} />}
    </View>
  );
  const alone = <ScrollView tabIndex={0}>{figures}</ScrollView>;

  return missedIds.length === 0 ? (
    alone
  ) : (
    <ItemList
      {...missed}
      header={
        <>
          {figures}
          <GroupHeading
            label={t('review.missed')}
            detail={t('counts.items', { count: missedIds.length })}
          />
        </>
      }
      empty={alone}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  figures: { gap: 16, padding: GUTTER, backgroundColor: colours.page },
  headline: { alignItems: 'center', gap: 4 },
  centred: { textAlign: 'center' },
}));
