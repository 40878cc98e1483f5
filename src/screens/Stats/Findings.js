import { TabActions, useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaRow } from './AreaRow';
import { BarRow } from './BarRow';
import { DailyChart } from './DailyChart';
import { Finding } from './Finding';
import { Button } from '../../components/controls/Button';
import { ShowMore } from '../../components/controls/ShowMore';
import { ItemRow } from '../../components/items/ItemRow';
import { MISSED_UP_TO } from '../../notebook/schedule/schedule';

/** @import { Area, Stats } from '../../notebook/stats/readStats' */

/** The figures. Each row opens its items in All. */
export const Findings = memo(
  /** @param {{ stats: Stats }} props */
  function AllFindings({
    stats: { scope, reasons, hasRecentItems, subjects, learningContents, mostMissed, days },
  }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const show = useCallback(
      (/** @type {TabParams<'All'>} */ view) => navigation.dispatch(TabActions.jumpTo('All', view)),
      [navigation],
    );
    const showMissed = useCallback((/** @type {string} */ id) => show({ missedIds: [id] }), [show]);

    /** @param {string} reason */
    const showReason = (reason) =>
      show({ choices: { reason, subject: scope.subjectId }, recentDays: scope.days });

    /** @type {(area: Area, place: number) => import('react').ReactNode} */
    function renderArea(area, place) {
      const choices = { subject: area.subjectId, learningContent: area.learningContentId };
      return (
        <AreaRow key={place} area={area} onPress={() => show({ choices, order: 'weakest' })} />
      );
    }

    const isRated = days.length > 0;
    return (
      <>
        <Finding
          title={t('stats.reasons')}
          detail={t(scope.days ? 'stats.reasonsLately' : 'stats.reasonsEver', { days: scope.days })}
          absence={
            reasons.length === 0 && t(hasRecentItems ? 'stats.noReasons' : 'stats.noRecentItems')
          }
        >
          <ShowMore all={reasons}>
            {({ id, name, count }, place) => (
              <BarRow
                key={place}
                label={name}
                value={t('counts.items', { count })}
                share={count / (reasons[0]?.count ?? count)}
                onPress={() => showReason(id)}
              />
            )}
          </ShowMore>
        </Finding>

        <Finding
          title={t('stats.subjects')}
          detail={t('stats.lowestFirst')}
          absence={!isRated && t('stats.noRatings')}
        >
          <ShowMore all={subjects}>{renderArea}</ShowMore>
        </Finding>

        {isRated && (
          <>
            <Finding
              title={t('fields.learningContent')}
              detail={t('stats.lowestFirst')}
              absence={learningContents.length === 0 && t('stats.noContent')}
            >
              <ShowMore all={learningContents}>{renderArea}</ShowMore>
            </Finding>

            <Finding
              title={t('stats.daily')}
              detail={t('stats.ratings', {
                count: days.reduce((sum, day) => sum + day.ratings, 0),
              })}
            >
              <DailyChart days={days} period={scope.days} />
            </Finding>

            <Finding
              title={t('stats.mostMissed')}
              detail={t('all.ratedUpTo', { stars: MISSED_UP_TO })}
              absence={mostMissed.length === 0 && t('stats.noneMissed')}
            >
              <ShowMore all={mostMissed}>
                {(row, place) => <ItemRow key={place} row={row} onPress={showMissed} />}
              </ShowMore>
              {mostMissed.length > 1 && (
                <Button
                  look="quiet"
                  label={t('stats.openMissed', { total: mostMissed.length })}
                  icon="bookshelf"
                  onPress={() =>
                    show({ missedIds: mostMissed.map(({ id }) => id), order: 'weakest' })
                  }
                />
              )}
            </Finding>
          </>
        )}
      </>
    );
  },
);
