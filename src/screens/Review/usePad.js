import { useState } from 'react';

/** @import { Stroke } from '../../notebook/geometry/strokes' */
/** @typedef {ReturnType<typeof usePad>} Pad */

/** @type {Stroke[]} */
const BLANK = [];

/**
 * The scratch pad of a session. It takes whatever room an item leaves, until the learner opens or
 * closes it. Each item's working lasts as long as the session, so it is there when the item returns.
 */
export function usePad() {
  const [choice, setChoice] = useState(/** @type {'open' | 'closed' | null} */ (null));
  const [hasRoom, setHasRoom] = useState(false);
  // For each item, its strokes after each step that can be undone.
  const [steps, setSteps] = useState(/** @type {Record<string, Stroke[][]>} */ ({}));
  const isOpen = choice ? choice === 'open' : hasRoom;

  return {
    choice,
    isOpen,
    setHasRoom,
    toggle: () => setChoice(isOpen ? 'closed' : 'open'),
    forgetWorking: () => setSteps({}),

    /** @param {string} itemId */
    workingOn(itemId) {
      const past = steps[itemId] ?? [];
      return {
        strokes: past.at(-1) ?? BLANK,
        canUndo: past.length > 0,
        /** @param {Stroke[]} strokes */
        change: (strokes) => setSteps({ ...steps, [itemId]: [...past, strokes] }),
        undo: () => setSteps({ ...steps, [itemId]: past.slice(0, -1) }),
      };
    },
  };
}
