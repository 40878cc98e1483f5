import { NOT_ERASED } from './erasure';
import { carryRect } from './straightening';
import { boxAround, cornersOf, overlap, toFramed, WHOLE } from '../geometry/geometry';
import { boxesOf } from '../geometry/strokes';

/** @import { UnitRect } from '../geometry/geometry' */
/** @import { SavedSide, Side } from './sides' */

/**
 * The side with its handwriting back, as Reveal and an answer key show it.
 * @template {Side | SavedSide} S
 * @param {S} side
 * @returns {S}
 */
export const asWritten = (side) => ({
  ...side,
  ...NOT_ERASED,
  ...('writtenPath' in side &&
    side.writtenPath && { editedPath: side.writtenPath, writtenPath: null }),
});

/**
 * @param {Side} side
 * @returns {UnitRect[]} In page space.
 */
export const erasedOnPage = ({ erasedAreas, corners }) =>
  erasedAreas.flatMap((area) => carryRect(area, null, corners) ?? []);

/**
 * The smallest rectangle around what Reveal changes inside the crop, or null if it changes nothing.
 * @param {Side} side
 * @returns {UnitRect | null} In framed space.
 */
export function hiddenArea(side) {
  const strokes = side.strokes.filter(({ isHidden }) => isHidden);
  const inside = [
    ...side.masks,
    ...erasedOnPage(side),
    ...strokes.flatMap((stroke) => boxesOf(stroke, side)),
  ].flatMap((box) => overlap(toFramed(box, side), WHOLE) ?? []);
  return inside.length > 0 ? boxAround(inside.flatMap(cornersOf)) : null;
}

/**
 * Whether a mask, a hidden stroke or erased handwriting lies inside the crop.
 * @param {Side} side
 */
export const hidesAnything = (side) => hiddenArea(side) !== null;

/** @param {Side} side */
export const masksInCrop = (side) => side.masks.filter((mask) => overlap(mask, side.crop));

/** @param {Side} side */
export const hasHiddenStrokes = (side) => hidesAnything({ ...side, ...NOT_ERASED, masks: [] });

/** @param {Side} side */
export const strokesBeforeReveal = ({ strokes }) => strokes.filter(({ isHidden }) => !isHidden);
