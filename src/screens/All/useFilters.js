import { useState } from 'react';

import { FILTER_NAMES, filtersFor } from './filters';
import { useFilterOptions } from './useFilterOptions';
import { useToday } from '../../components/data/useToday';
import { lastDays } from '../../notebook/days';

/** @import { Choices, FilterName } from './filters' */
/** @import { Options } from './useFilterOptions' */
/** @import { Order } from '../../notebook/lists/search' */

/**
 * What All is set to show.
 * @typedef {object} View
 * @property {Choices} [choices]
 * @property {string[]} [missedIds] Items from the most missed in Stats.
 * @property {number} [recentDays] Items added or missed in so many days, as Top reasons counts.
 * @property {string} [search]
 * @property {Order} [order]
 */

/** @typedef {ReturnType<typeof useFilters>} Filtering */

/**
 * Forgets each choice that was offered and no longer is, so that it cannot come back by itself.
 * One that Stats has just made may not be offered yet, and stays.
 * @type {(choices: Choices, before: Options, after: Options) => Choices}
 */
function withoutWithdrawn(choices, before, after) {
  /** @type {(options: Options, name: FilterName) => boolean} */
  const offers = (options, name) => options[name].some(({ id }) => id === choices[name]);
  const kept = FILTER_NAMES.filter((name) => offers(after, name) || !offers(before, name));
  return Object.fromEntries(kept.map((name) => [name, choices[name]]));
}

/**
 * The search, filters and order of All.
 * @param {View | undefined} asked By another screen. Each new one replaces all that was set.
 */
export function useFilters(asked) {
  const today = useToday();
  const [view, setView] = useState(asked ?? {});
  const { choices = {}, missedIds, recentDays, search = '', order = 'newest' } = view;
  const options = useFilterOptions(choices.subject);
  /** @param {View} changes */
  const change = (changes) => setView({ ...view, ...changes });

  const [seen, setSeen] = useState({ asked, options });
  if (asked !== seen.asked || options !== seen.options) {
    setSeen({ asked, options });
    const isNew = asked && asked !== seen.asked;
    setView(isNew ? asked : { ...view, choices: withoutWithdrawn(choices, seen.options, options) });
  }

  return {
    choices,
    missedIds,
    recentDays,
    search,
    order,
    options,
    change,
    filters: {
      ...filtersFor(choices, today),
      ids: missedIds,
      addedOrMissedSince: recentDays ? lastDays(recentDays, today).from : undefined,
      search,
    },
    isNarrowed:
      Boolean(search || missedIds || recentDays) || FILTER_NAMES.some((name) => choices[name]),
    clear: () => setView({ order }),
  };
}
