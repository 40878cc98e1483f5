import { dequal } from 'dequal/lite';
import { useState } from 'react';

import { FIRST_PEN } from './tools/pen/nibs';
import { useNotebook } from '../../components/data/useNotebook';

/** @import { Edit, Settings, State } from './tools/tool' */
/** @import { DraftSide as Side } from '../../notebook/drafts/drafts' */

/** @type {Settings} */
const FIRST_SETTINGS = {
  isA4: false,
  selectedMaskId: null,
  guess: null,
  corners: null,
  pen: FIRST_PEN,
  brush: { mode: 'erase', width: 1 },
  isComparing: false,
};

/**
 * A side of the draft with the tools' settings, and the changes to them. Each change to the side or
 * to Straighten's corners is one step to undo.
 * @param {Side} side
 * @param {State['coveredIds']} coveredIds
 */
export function useEdits(side, coveredIds) {
  const notebook = useNotebook();
  const [settings, setSettings] = useState(FIRST_SETTINGS);
  const [steps, setPast] = useState(/** @type {{ before: State, after: Side }[]} */ ([]));
  // Steps back would also take back what was done since in another Editor, over the form.
  const past = dequal(steps.at(-1)?.after, side) ? steps : [];
  const state = { ...settings, side, coveredIds };

  /** @param {Edit} edit */
  function apply({ side: next = side, liveStroke, heldCorner, ...changes }) {
    setSettings((current) => ({ ...current, ...changes }));
    if (next !== side) {
      notebook.replaceSide(next);
    }
  }

  return {
    state,
    canUndo: past.length > 0,

    /** @param {Edit} edit */
    change(edit) {
      const after = edit.side ?? side;
      if (after !== side || edit.corners) {
        // Once dragged corners are applied, all their steps are undone as one.
        const isApplying = edit.corners === null && state.corners !== null;
        const first = isApplying
          ? past.findLastIndex(({ before }) => !before.corners)
          : past.length;
        setPast([...past.slice(0, first), { before: past[first]?.before ?? state, after }]);
      }
      apply(edit);
    },

    undo() {
      const last = past.at(-1);
      if (last) {
        const { side: before, isA4, corners } = last.before;
        setPast(past.slice(0, -1));
        apply({ side: before, isA4, corners });
      }
    },
  };
}
