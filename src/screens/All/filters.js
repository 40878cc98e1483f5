/** All's filters, and what a choice in each of them means. */

import { lastDays, monthsBetween } from '../../notebook/days';

/** @import { Day } from '../../notebook/days' */
/** @import { Filters } from '../../notebook/lists/search' */
/** @import { ItemState } from '../../notebook/schedule/schedule' */

/** @typedef {keyof typeof MEANINGS} FilterName */
/** @typedef {Partial<Record<FilterName, string>>} Choices The id of each chosen option. */

/** @satisfies {Record<string, (id: string, today: Day) => Filters>} */
const MEANINGS = {
  subject: (subjectId) => ({ subjectId }),
  learningContent: (learningContentId) => ({ learningContentId }),
  reason: (reasonId) => ({ reasonId }),
  /** Its id lists the stars, as "1,2". */
  lastRating: (id) => ({ lastStars: id.split(',').map(Number) }),
  tag: (tagId) => ({ tagId }),
  state: (state) => ({ state: /** @type {ItemState} */ (state) }),
  /** Its id is a number of days, or the first day of a month. */
  created: (id, today) => ({
    created: Number(id) ? lastDays(Number(id), today) : monthsBetween(id, id)[0],
  }),
};

export const FILTER_NAMES = /** @type {FilterName[]} */ (Object.keys(MEANINGS));

/**
 * @param {Choices} choices
 * @param {Day} today
 * @returns {Filters}
 */
export const filtersFor = (choices, today) =>
  Object.assign(
    {},
    ...FILTER_NAMES.map((name) => choices[name] && MEANINGS[name](choices[name], today)),
  );
