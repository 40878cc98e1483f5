import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Tally } from './Tally';
import { Icon } from '../../components/controls/Icon';
import { Text } from '../../components/controls/Text';
import { useRead } from '../../components/data/useRead';
import { useRows } from '../../components/data/useRows';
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
  const soonest = useRead('readSoonestDue', today);
  if (!soonest || due === undefined) {
    return null;
  }
  return due > 0
    ? t('review.stillDue', { count: due })
    : t('review.next', { day: describeDay(t, soonest, today) });
}

/**
 * @param {object} props
 * @param {Mode} props.mode
 * @param {string[]} props.itemIds
 * @param {ReturnType<typeof summaryOf>} props.summary
 * @param {(ids: string[]) => void} props.onDeleted A missed item can be opened from here, and deleted.
 */
export function Summary({
  mode,
  itemIds,
  summary: { ratings, skipped, completed, missed },
  onDeleted,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const outlook = useOutlook();
  const { rows, loadMore } = useRows('readRowsOf', [...missed.keys()]);
  const deletedIds = useRead('readDeletedIds', itemIds);
  useEffect(() => {
    if (deletedIds?.length) {
      onDeleted(deletedIds);
    }
  }, [deletedIds, onDeleted]);
  const remarks = [
    completed > 0 && t('review.mastered', { completed }),
    skipped > 0 && t('review.skipped', { skipped }),
    MODES[mode].isRecorded ? outlook : t('review.notes.practice'),
  ];

  const figures = (
    <View style={styles.figures}>
      <View style={styles.headline}>
        <Icon
          name={ratings.length > 0 ? 'check-circle-outline' : 'skip-next-circle-outline'}
          size={36}
          tone={ratings.length > 0 ? 'accent' : 'muted'}
        />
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

  return missed.size === 0 ? (
    alone
  ) : (
    <ItemList
      rows={rows?.map((row) => ({ ...row, stars: missed.get(row.id) ?? row.stars }))}
      loadMore={loadMore}
      header={
        <>
          {figures}
          <GroupHeading
            label={t('review.missed')}
            detail={t('counts.items', { count: missed.size })}
          />
        </>
      }
      empty={alone}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  figures: { gap: 16, padding: GUTTER, backgroundColor: colours.screen },
  headline: { alignItems: 'center', gap: 4 },
  centred: { textAlign: 'center' },
}));
