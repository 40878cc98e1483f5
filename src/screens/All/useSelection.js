import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useNotebook } from '../../components/data/useNotebook';
import { useBackButton } from '../../components/hooks/useBackButton';
import { useIsSettled } from '../../components/hooks/useIsSettled';

/** @import { Filters } from '../../notebook/lists/search' */

/**
 * The items that are selected in All, or null outside Select. A selection outlasts a search, so
 * that it can be gathered from several, but not a visit to another screen.
 */
export function useSelection() {
  const notebook = useNotebook();
  const [ids, setIds] = useState(/** @type {Set<string> | null} */ (null));
  const stop = useCallback(() => setIds(null), []);
  const isFocused = useIsFocused();
  // A moment after leaving, so that the next screen is drawn first, or on a quicker return.
  useFocusEffect(stop);
  if (useIsSettled(isFocused) && !isFocused && ids) {
    stop();
  }
  useBackButton(() => {
    stop();
    return isFocused && ids !== null;
  });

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
    selectAll: async (filters) =>
      setIds(new Set(await notebook.findItemIds({ ...filters, order: 'any' }))),
  };
}
