import { useMemo, useState } from 'react';

import { clamp, coversOf } from '../../notebook/geometry/geometry';
import { distance } from '../../notebook/geometry/perspective';

/** @import { PixelRect, Point, Size } from '../../notebook/geometry/geometry' */
/** @import { SavedSide } from '../../notebook/pages/sides' */

/** @type {number[]} */
const NONE = [];

/** @type {(point: Point, rect: PixelRect) => number} */
const gapTo = (point, { x, y, w, h }) =>
  distance(point, { x: clamp(point.x, x, x + w), y: clamp(point.y, y, y + h) });

/**
 * Masks that come off one at a time. All of them are back in the render in which `canLift` ends.
 * @param {SavedSide} side
 * @param {Size} size
 * @param {boolean} canLift
 */
export function useLiftedMasks(side, size, canLift) {
  const [lifted, setLifted] = useState(NONE);
  if (!canLift && lifted !== NONE) {
    setLifted(NONE);
  }

  return {
    side: useMemo(
      () => ({ ...side, masks: side.masks.filter((_, index) => !lifted.includes(index)) }),
      [side, lifted],
    ),
    liftedMasks: lifted.flatMap((index) => side.masks[index] ?? []),

    /**
     * Lifts the nearest mask within reach, or puts it back. Of those that overlap, one that still
     * covers comes first.
     * @param {Point} point
     * @param {number} reach
     */
    toggleNear(point, reach) {
      const [nearest] = coversOf(side.masks, side, size)
        .map((cover, index) => ({ index, gap: gapTo(point, cover), isOff: lifted.includes(index) }))
        .filter(({ gap }) => gap <= reach)
        .sort((a, b) => a.gap - b.gap || Number(a.isOff) - Number(b.isOff));
      if (nearest) {
        const others = lifted.filter((index) => index !== nearest.index);
        setLifted(nearest.isOff ? others : [...others, nearest.index]);
      }
    },
  };
}
