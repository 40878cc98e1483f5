import { dequal } from 'dequal/lite';
import { useCallback, useMemo, useState } from 'react';

import { useRead } from '../../components/data/useRead';
import { rangeOfAll } from '../../notebook/lists/rows';
import { moveTo, shuffleOrder } from '../../notebook/print/design';

/** @import { Design } from '../../notebook/print/design' */
/** @typedef {ReturnType<typeof useDesign>} Designing */

/**
 * The paper as the learner is changing it. An item that is deleted meanwhile drops out.
 * @param {Design} first
 */
export function useDesign(first) {
  const [{ itemIds: allIds }] = useState(first);
  const [chosen, setChosen] = useState(first);
  const [kept, setKept] = useState(first);
  const [removed, setRemoved] = useState(
    /** @type {{ id: string, index: number } | null} */ (null),
  );

  const allRows = useRead('readRowsOf', allIds, rangeOfAll(allIds));
  const rows = useMemo(() => {
    const rowOf = new Map(allRows?.map((row) => [row.id, row]));
    return chosen.itemIds.flatMap((id) => rowOf.get(id) ?? []);
  }, [allRows, chosen.itemIds]);

  const itemIds = useMemo(() => rows.map(({ id }) => id), [rows]);

  const reorder = useCallback((/** @type {(ids: string[]) => string[]} */ order) => {
    setChosen((design) => ({ ...design, itemIds: order(design.itemIds) }));
    setRemoved(null);
  }, []);
  const move = useCallback(
    (/** @type {string} */ id, /** @type {number} */ index) =>
      reorder((ids) => moveTo(ids, id, index)),
    [reorder],
  );
  const remove = useCallback(
    (/** @type {string} */ id, /** @type {number} */ index) => {
      reorder((ids) => ids.filter((other) => other !== id));
      setRemoved({ id, index });
    },
    [reorder],
  );

  return {
    isLoaded: allRows !== undefined,
    design: { ...chosen, itemIds },
    rows,
    hasChanges: !dequal(chosen, kept),
    /** @param {Partial<Design>} changes */
    change: (changes) => setChosen((design) => ({ ...design, ...changes })),
    /** @param {string[]} ids */
    arrange: (ids) => reorder(() => ids),
    shuffle: () => reorder(shuffleOrder),
    move,
    remove,
    undoRemoval: removed && (() => move(removed.id, removed.index)),
    noteKept() {
      setKept(chosen);
      setRemoved(null);
    },
  };
}
