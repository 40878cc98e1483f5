import { boxAround, cornersOf, overlap, toFramed, WHOLE } from './geometry';
import { boxesOf } from './strokes';

/** @import { UnitRect } from './geometry' */
/** @import { Side } from '../items/sides' */

/**
 * The smallest rectangle around what Reveal changes inside the crop, or null if it changes nothing.
 * @param {Side} side
 * @returns {UnitRect | null} In framed space.
 */
export function hiddenArea(side) {
  const strokes = side.strokes.filter(({ isHidden }) => isHidden);
  const inside = [...side.masks, ...strokes.flatMap((stroke) => boxesOf(stroke, side))].flatMap(
    (box) => overlap(toFramed(box, side), WHOLE) ?? [],
  );
  return inside.length > 0 ? boxAround(inside.flatMap(cornersOf)) : null;
}

/**
 * Whether a mask or a hidden stroke lies inside the crop.
 * @param {Side} side
 */
export const hidesAnything = (side) => hiddenArea(side) !== null;

/** @param {Side} side */
export const strokesBeforeReveal = ({ strokes }) => strokes.filter(({ isHidden }) => !isHidden);
