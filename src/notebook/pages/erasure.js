/** What the AI brush has done to a page. It is all kept in the space of the original. */

import { cornersOf, growBox } from '../geometry/geometry';
import { clipPolygon } from '../geometry/perspective';
import { pointsOf, segmentsOf } from '../geometry/strokes';

/** @import { PixelRect, Size, UnitRect } from '../geometry/geometry' */

/**
 * `erase` paints the model's patches, `restore` the original and `wipe` bare paper. `eraseAll` has
 * no points, and covers the photo.
 * @typedef {object} BrushStroke
 * @property {string} id
 * @property {'erase' | 'eraseAll' | 'restore' | 'wipe'} mode
 * @property {number[]} points Pairs of x and y.
 * @property {number} width In the original's pixels.
 * @property {number} [turns] How the photo was turned for the model, which decides its patches.
 */

/**
 * @typedef {object} Erasure
 * @property {string | null} erasedPath The original with its handwriting gone, as last saved.
 * @property {BrushStroke[]} brushStrokes Painted over that since. Save makes them into a new file.
 * @property {UnitRect[]} erasedAreas Where the result differs from the original.
 */

/** @type {Erasure} */
export const NOT_ERASED = { erasedPath: null, brushStrokes: [], erasedAreas: [] };

/**
 * Equal for sides of one photo that look the same, and null where nothing is erased.
 * @param {Omit<Erasure, 'erasedAreas'>} side
 */
export const erasureKey = ({ erasedPath, brushStrokes }) => brushStrokes.at(-1)?.id ?? erasedPath;

/** @param {Omit<Erasure, 'erasedAreas'>} side */
export const isErased = (side) => erasureKey(side) !== null;

/** @param {BrushStroke} stroke */
export const usesModel = ({ mode }) => mode === 'erase' || mode === 'eraseAll';

/**
 * Whether a stroke paints any of a rectangle of the photo.
 * @param {BrushStroke} stroke
 * @param {PixelRect} box
 * @param {Size} photo
 */
export function touches(stroke, box, { width, height }) {
  const reach = cornersOf(growBox(box, stroke.width / 2, stroke.width / 2));
  const line = pointsOf(stroke).map(({ x, y }) => ({ x: x * width, y: y * height }));
  return (
    stroke.mode === 'eraseAll' ||
    segmentsOf(line).some((ends) => clipPolygon(ends, reach).length > 0)
  );
}
