import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRows } from '../../components/data/useRows';
import { useToday } from '../../components/data/useToday';
import { ItemRow } from '../../components/items/ItemRow';
import { RuledList } from '../../components/items/RuledList';
import { useOpenItem } from '../../components/items/useOpenItem';
import { nameDay } from '../../components/language/dates';
import { GroupHeading } from '../../components/layout/GroupHeading';
import { Message } from '../../components/layout/Message';

/** @import { HistoryRow } from '../../notebook/lists/history' */

/**
 * A day can come twice, around a flight west, so its heading goes by its first review.
 * @param {HistoryRow[]} rows
 * @returns {(HistoryRow | { key: string, day: string })[]}
 */
const withHeadings = (rows) =>
  rows.flatMap((row, index) =>
    row.day === rows[index - 1]?.day ? [row] : [{ key: `over ${row.reviewId}`, day: row.day }, row],
  );

export function History() {
  const { t } = useTranslation();
  const today = useToday();
  const open = useOpenItem();
  const { rows, loadMore } = useRows('readHistory');
  const entries = useMemo(() => rows && withHeadings(rows), [rows]);

  return (
    <RuledList
      rows={entries}
      loadMore={loadMore}
      keyExtractor={(entry) => ('key' in entry ? entry.key : entry.reviewId)}
      getItemType={(entry) => ('key' in entry ? 'heading' : 'row')}
      renderItem={({ item: entry }) =>
        'key' in entry ? (
          <GroupHeading label={nameDay(t, entry.day, today)} />
        ) : (
          <ItemRow isUnderDay row={entry} onPress={open} />
        )
      }
      empty={
        <Message
          icon="history"
          title={t('upcoming.noReviews')}
          detail={t('upcoming.noReviewsDetail')}
        />
      }
    />
  );
}
