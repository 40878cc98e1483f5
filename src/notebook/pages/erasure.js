/** What the AI brush has done to a side. It is all kept in the space of the original. */

/** @import { UnitRect } from '../geometry/geometry' */

/**
 * `erase` paints the model's patches, `restore` the original and `wipe` bare paper. `eraseAll` has
 * no points, and covers the photo.
 * @typedef {object} BrushStroke
 * @property {string} id
 * @property {'erase' | 'eraseAll' | 'restore' | 'wipe'} mode
 * @property {number[]} points Pairs of x and y.
 * @property {number} width In the original's pixels.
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
