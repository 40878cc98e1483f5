import { formatDay } from '../../components/language/wording';
import { addDays, monthsBetween } from '../../notebook/days';

/** @import { Day } from '../../notebook/days' */
/** @import { Name } from '../../notebook/names/names' */
/** @typedef {{ label: string, filters: import('../../notebook/lists/search').Filters }} Option */
/** @typedef {(typeof FILTER_NAMES)[number]} FilterName */

export const FILTER_NAMES = /** @type {const} */ (['Subject', 'Tag', 'State', 'Created']);

/**
 * What each filter can be set to.
 * @param {{ subjects: Name[], tags: Name[] }} names
 * @param {Day} firstDay
 * @param {Day} today
 * @returns {Record<FilterName, Option[]>}
 */
export function filterOptions({ subjects, tags }, firstDay, today) {
  /** @type {(label: string, days: number) => Option} */
  const lastDays = (label, days) => ({
    label,
    filters: { created: { from: addDays(today, 1 - days), to: today } },
  });

  return {
    Subject: subjects.map(({ id, name }) => ({ label: name, filters: { subjectId: id } })),
    Tag: tags.map(({ id, name }) => ({ label: name, filters: { tagId: id } })),
    State: [
      { label: 'Active', filters: { state: 'active' } },
      { label: 'Completed', filters: { state: 'completed' } },
    ],
    Created: [
      lastDays('Today', 1),
      lastDays('Last 7 days', 7),
      lastDays('Last 30 days', 30),
      ...monthsBetween(firstDay, today).map((created) => ({
        label: formatDay(created.from, 'MMMM YYYY'),
        filters: { created },
      })),
    ],
  };
}
