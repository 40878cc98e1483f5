import { newId } from '../../../../notebook/storage/newId';
import { dragRect, drawRect, gripAt } from '../dragging';
import { between, fromShown, isTap, REACH, toShown } from '../shown';

/** @import { Drag, DragStart } from '../tool' */

const SMALLEST = 10;
// A thin mask can be tapped from this far.
const TAP_REACH = 10;

/**
 * Draws a mask, even from on top of another. Only one that was tapped is moved or resized.
 * @param {DragStart} start
 * @returns {Drag}
 */
export function startMaskDrag({ side, selectedMaskId, shown, scale, from }) {
  const rules = { bounds: shown.size, smallest: SMALLEST / scale };
  /** @type {(mask: import('../../../../notebook/pages/sides').Mask, reach: number) => import('../dragging').Grip | null} */
  const gripOn = (mask, reach) => gripAt(toShown(mask, shown), from, reach / scale);
  /** @param {number} reach */
  const maskWithin = (reach) => side.masks.findLast((mask) => gripOn(mask, reach));

  const selected = side.masks.find(({ id }) => id === selectedMaskId);
  const near = selected && gripOn(selected, REACH);
  const isCorner = near && near.x !== 0 && near.y !== 0;
  const grip = isCorner ? near : selected && gripOn(selected, 0) && { x: 0, y: 0 };
  const id = newId();

  /** @type {Drag['moveTo']} */
  function moveTo(to) {
    if (selected && grip) {
      const rect = dragRect(toShown(selected, shown), grip, between(from, to), rules);
      const changed = { id: selected.id, ...fromShown(rect, shown) };
      return {
        side: { ...side, masks: side.masks.map((mask) => (mask === selected ? changed : mask)) },
      };
    }
    const rect = !isTap(from, to, scale) && drawRect(from, to, rules);
    const masks = rect && [...side.masks, { id, ...fromShown(rect, shown) }];
    return masks ? { side: { ...side, masks }, selectedMaskId: null } : {};
  }

  return {
    moveTo,
    endAt(to) {
      const isNudge = grip && (to.x !== from.x || to.y !== from.y);
      return isTap(from, to, scale) && !isNudge
        ? { selectedMaskId: (maskWithin(0) ?? maskWithin(TAP_REACH))?.id ?? null }
        : moveTo(to);
    },
  };
}
