import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useNotebook } from '../../components/data/useNotebook';
import { useBackButton } from '../../components/hooks/useBackButton';
import { useIsSettled } from '../../components/hooks/useIsSettled';

/** @import { Filters } from '../../notebook/lists/search' */

/**
 * The items that are selected in All, or null outside Select. A selection is gathered over any
 * number of searches, and outlasts the screens that it opens. Another tab ends it.
 */
export function useSelection() {
  const notebook = useNotebook();

  const [ids, setIds] = useState(/** @type {Set<string> | null} */ (null));
  const stop = useCallback(() => setIds(null), []);

  const isFocused = useIsFocused();
  const isOnAnotherTab = useNavigationState(({ routes, index }) => routes[index]?.name !== 'All');
  // A moment after leaving, so that the next tab is drawn first, or on a quicker return.
  useEffect(() => (isOnAnotherTab ? stop : undefined), [isOnAnotherTab, stop]);
  if (useIsSettled(isOnAnotherTab) && isOnAnotherTab && ids) {
    stop();
  }
  useBackButton(() => {
    const endsSelection = isFocused && ids !== null;
    if (endsSelection) {
      stop();
    }
    return endsSelection;
  });

  // An item can be deleted from a screen that the selection opened.
  useEffect(() => {
    if (ids) {
      return notebook.onChange(async ({ outdatedIds }) => {
        const changed = [...outdatedIds].filter((id) => ids.has(id));
        const deleted = new Set(changed.length > 0 ? await notebook.readDeletedIds(changed) : []);
        if (deleted.size > 0) {
          setIds((before) => before && new Set([...before].filter((id) => !deleted.has(id))));
        }
      });
    }
  }, [notebook, ids]);

  const toggle = useCallback(
    (/** @type {string} */ id) =>
      setIds((before) => {
        const after = new Set(before);
        return after.delete(id) ? after : after.add(id);
      }),
    [],
  );

  return {
    ids,
    toggle,
    stop,
    start: () => setIds(new Set()),
    /** @param {Filters} filters */
    async selectAll(filters) {
      const found = await notebook.findItemIds({ ...filters, order: 'any' });
      setIds((before) => new Set([...(before ?? []), ...found]));
    },
  };
}
