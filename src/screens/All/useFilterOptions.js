import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRead } from '../../components/data/useRead';
import { useToday } from '../../components/data/useToday';
import { formatDay } from '../../components/language/dates';
import { addDays, monthsBetween } from '../../notebook/days';

/** @typedef {{ id: string, label: string, filters: import('../../notebook/lists/search').Filters }} Option */
/** @typedef {(typeof FILTER_NAMES)[number]} FilterName */

export const FILTER_NAMES = /** @type {const} */ (['subject', 'tag', 'state', 'created']);

/**
 * What each filter can be set to.
 * @returns {Record<FilterName, Option[]>}
 */
export function useFilterOptions() {
  const { t } = useTranslation();
  const today = useToday();
  const names = useRead('readNames');
  const firstDay = useRead('readFirstDay') ?? today;

  return useMemo(() => {
    const { subjects = [], tags = [] } = names ?? {};
    return {
      subject: subjects.map(({ id, name }) => ({ id, label: name, filters: { subjectId: id } })),
      tag: tags.map(({ id, name }) => ({ id, label: name, filters: { tagId: id } })),
      state: /** @type {const} */ (['active', 'completed']).map((state) => ({
        id: state,
        label: t(`states.${state}`),
        filters: { state },
      })),
      created: [
        ...[1, 7, 30].map((days) => ({
          id: `${days}`,
          label: days === 1 ? t('all.createdToday') : t('all.createdLately', { days }),
          filters: { created: { from: addDays(today, 1 - days), to: today } },
        })),
        ...monthsBetween(firstDay, today).map((created) => ({
          id: created.from,
          label: formatDay(t, created.from, 'monthAndYear'),
          filters: { created },
        })),
      ],
    };
  }, [t, names, firstDay, today]);
}
