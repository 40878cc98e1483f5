import { useMemo, useState } from 'react';

import { FILTER_NAMES, filterOptions } from './filterOptions';
import { useRead } from '../../components/data/useRead';
import { useToday } from '../../components/data/useToday';

/** @import { Filters } from '../../notebook/lists/search' */
/** @import { FilterName, Option } from './filterOptions' */

/**
 * @typedef {object} Menu
 * @property {FilterName} name
 * @property {Option[]} options
 * @property {Option | undefined} chosen
 * @property {(option: Option | undefined) => void} choose
 */

/**
 * The search and filters of All. A choice is kept by its label and looked up afresh, so "Today"
 * moves on at midnight and a subject that is deleted stops filtering.
 */
export function useFilters() {
  const today = useToday();
  const [search, setSearch] = useState('');
  const [labels, setLabels] = useState(/** @type {Partial<Record<FilterName, string>>} */ ({}));
  const names = useRead(['names'], (notebook) => notebook.readNames());
  const firstDay = useRead(['first day'], (notebook) => notebook.readFirstDay());

  /** @type {Menu[]} */
  const menus = useMemo(() => {
    const options = filterOptions(names ?? { subjects: [], tags: [] }, firstDay ?? today, today);
    return FILTER_NAMES.map((name) => ({
      name,
      options: options[name],
      chosen: options[name].find(({ label }) => label === labels[name]),
      choose: (option) => setLabels({ ...labels, [name]: option?.label }),
    }));
  }, [names, firstDay, today, labels]);

  return {
    search,
    setSearch,
    menus,
    /** @type {Filters} */
    filters: Object.assign({ search }, ...menus.map(({ chosen }) => chosen?.filters)),
    hasItems: firstDay !== null,
    clear() {
      setSearch('');
      setLabels({});
    },
  };
}
