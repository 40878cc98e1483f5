import { useState } from 'react';

import { FILTER_NAMES, useFilterOptions } from './useFilterOptions';

/** @import { FilterName, Option } from './useFilterOptions' */
/** @import { Filters } from '../../notebook/lists/search' */

/**
 * @typedef {object} Menu
 * @property {FilterName} name
 * @property {Option[]} options
 * @property {Option | undefined} chosen
 * @property {(id: string | undefined) => void} choose
 */

/**
 * The search and filters of All. A choice is kept by its id and looked up afresh, so "Today" moves
 * on at midnight. One that is no longer offered is forgotten, and cannot come back by itself.
 */
export function useFilters() {
  const options = useFilterOptions();
  const [search, setSearch] = useState('');
  const [ids, setIds] = useState(/** @type {Partial<Record<FilterName, string>>} */ ({}));

  /** @type {Menu[]} */
  const menus = FILTER_NAMES.map((name) => ({
    name,
    options: options[name],
    chosen: options[name].find(({ id }) => id === ids[name]),
    choose: (id) => setIds({ ...ids, [name]: id }),
  }));
  menus.find(({ name, chosen }) => ids[name] && !chosen)?.choose(undefined);

  return {
    search,
    setSearch,
    menus,
    /** @type {Filters} */
    filters: Object.assign({ search }, ...menus.map(({ chosen }) => chosen?.filters)),
    clear() {
      setSearch('');
      setIds({});
    },
  };
}
