import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRead } from '../../components/data/useRead';
import { useToday } from '../../components/data/useToday';
import { formatDay } from '../../components/language/dates';
import { monthsBetween } from '../../notebook/days';
import { MISSED_UP_TO, STARS } from '../../notebook/schedule/schedule';
import { nameKey } from '../../notebook/text/cleaning';

/** @typedef {{ id: string, label: string }} Option */
/** @typedef {Record<import('./filters').FilterName, Option[]>} Options */

/** @param {{ id: string, name: string }} named */
const optionFor = ({ id, name }) => ({ id, label: name });

/**
 * What each filter can be set to.
 * @param {string | undefined} subjectId Narrows the learning content.
 * @returns {Options}
 */
export function useFilterOptions(subjectId) {
  const { t } = useTranslation();
  const today = useToday();
  const names = useRead('readNames');
  const firstDay = useRead('readFirstDay') ?? today;

  const fixed = useMemo(
    () => ({
      lastRating: [
        {
          id: STARS.slice(0, MISSED_UP_TO).join(),
          label: t('all.ratedUpTo', { stars: MISSED_UP_TO }),
        },
        ...STARS.map((count) => ({ id: `${count}`, label: t('counts.stars', { count }) })),
        { id: '0', label: t('all.notRated') },
      ],
      state: /** @type {const} */ (['active', 'completed']).map((state) => ({
        id: state,
        label: t(`states.${state}`),
      })),
      created: [
        ...[1, 7, 30].map((days) => ({
          id: `${days}`,
          label: days === 1 ? t('all.createdToday') : t('all.createdLately', { days }),
        })),
        ...monthsBetween(firstDay, today).map(({ from }) => ({
          id: from,
          label: formatDay(t, from, 'monthAndYear'),
        })),
      ],
    }),
    [t, firstDay, today],
  );

  return useMemo(() => {
    const { subjects = [], learningContents = [], reasons = [], tags = [] } = names ?? {};
    /** @param {{ name: string }} subject */
    function contentsOf({ name }) {
      const key = nameKey(name);
      return learningContents
        .filter(({ subjectKey }) => subjectKey === key)
        .map((each) => ({ id: each.id, label: subjectId ? each.name : `${name} · ${each.name}` }));
    }

    return {
      ...fixed,
      subject: subjects.map(optionFor),
      learningContent: subjects.filter(({ id }) => id === (subjectId ?? id)).flatMap(contentsOf),
      reason: reasons.map(optionFor),
      tag: tags.map(optionFor),
    };
  }, [fixed, names, subjectId]);
}
