import { dequal } from 'dequal/lite';
import { useState } from 'react';

import { a4Within } from './dragging';
import { framingFor, fromShown, toShown } from './tools';
import { useNotebook } from '../../components/data/useNotebook';
import { framedSize, isFramed, WHOLE } from '../../notebook/images/geometry';

/** @import { Side } from '../../notebook/items/sides' */

/**
 * The Editor's changes to a side of the draft, each one step to undo.
 * @param {Side} side
 */
export function useEdits(side) {
  const notebook = useNotebook();
  const [isA4, setIsA4] = useState(false);
  const [steps, setPast] = useState(
    /** @type {{ side: Side, next: Side, isA4: boolean }[]} */ ([]),
  );
  // Steps back would also take back what was done since in another Editor, over the form.
  const past = dequal(steps.at(-1)?.next, side) ? steps : [];

  /** @param {Side} next */
  function change(next) {
    if (next !== side) {
      setPast([...past, { side, next, isA4 }]);
      notebook.replaceSide(next);
    }
  }

  return {
    change,
    isA4,
    canUndo: past.length > 0,
    canRevert: isFramed(side),

    undo() {
      const last = past.at(-1);
      if (last) {
        setPast(past.slice(0, -1));
        setIsA4(last.isA4);
        notebook.replaceSide(last.side);
      }
    },

    /** @param {boolean} wantsA4 */
    setShape(wantsA4) {
      if (wantsA4 && !isA4) {
        const framing = framingFor(side, 'crop');
        const shown = { framing, size: framedSize(framing) };
        change({ ...side, crop: fromShown(a4Within(toShown(side.crop, shown)), shown) });
      }
      setIsA4(wantsA4);
    },

    rotate: () => change({ ...side, turns: (side.turns + 1) % 4 }),

    revert() {
      change({ ...side, crop: WHOLE, turns: 0 });
      setIsA4(false);
    },

    /** @param {string} maskId */
    deleteMask: (maskId) =>
      change({ ...side, masks: side.masks.filter(({ id }) => id !== maskId) }),
  };
}
