import { dequal } from 'dequal/lite';

import { isErased, NOT_ERASED } from './erasure';
import {
  boxAround,
  clamp,
  cornersOf,
  growBox,
  isFramed,
  overlap,
  WHOLE,
} from '../geometry/geometry';
import {
  clipPolygon,
  depthOf,
  inverse,
  mapPoint,
  ontoQuad,
  turnOf,
  UNIT_SQUARE,
} from '../geometry/perspective';
import { flattenPoints, pointsOf } from '../geometry/strokes';

/** @import { Point, Size, UnitRect } from '../geometry/geometry' */
/** @import { Quad } from '../geometry/perspective' */
/** @import { Mask, PageRect, Side } from './sides' */

const SMALLEST_TURN = 0.005;
// How far outside the photo a corner may lie, in its own widths or heights.
const FARTHEST = 2;
// How near the horizon a corner of the photo may come, as a share of the farthest one's depth.
const NEAREST_DEPTH = 0.1;

/** @param {Quad | null} corners */
export const pageToOriginal = (corners) => ontoQuad(corners ?? UNIT_SQUARE);

/**
 * Whether four corners make a page on which every point of the photo has a place.
 * @param {Quad} corners
 */
export function canStraighten(corners) {
  const isConvex = corners.every(
    (corner, n) => turnOf(corner, corners[(n + 1) % 4], corners[(n + 2) % 4]) > SMALLEST_TURN,
  );
  const depths = UNIT_SQUARE.map((corner) => depthOf(corner, inverse(ontoQuad(corners))));
  const isNear = corners.every(({ x, y }) => Math.max(-x, -y, x - 1, y - 1) <= FARTHEST);
  return isConvex && isNear && Math.min(...depths) > NEAREST_DEPTH * Math.max(...depths);
}

/**
 * The outline, on the original, of what a rectangle of a page shows. Empty if it is off the photo.
 * @param {UnitRect} rect
 * @param {Quad | null} corners
 */
function onOriginal(rect, corners) {
  const matrix = pageToOriginal(corners);
  const photo = UNIT_SQUARE.map((corner) => mapPoint(corner, inverse(matrix)));
  return clipPolygon(cornersOf(rect), photo).map((point) => mapPoint(point, matrix));
}

/**
 * The smallest rectangle of one page around a rectangle of another, or null if that is off the photo.
 * @param {UnitRect} rect
 * @param {Quad | null} from
 * @param {Quad | null} to
 * @returns {UnitRect | null}
 */
export function carryRect(rect, from, to) {
  if (dequal(from, to)) {
    return rect;
  }
  const outline = onOriginal(rect, from);
  const toPage = inverse(pageToOriginal(to));
  return outline.length > 0 ? boxAround(outline.map((point) => mapPoint(point, toPage))) : null;
}

/**
 * A rectangle under another straightening. It is always worked out from where it was drawn, so it
 * grows only once however often the page changes, and is back at its size where it began.
 * @param {PageRect} rect
 * @param {Quad | null} from
 * @param {Quad | null} to
 * @param {(drawn: UnitRect) => UnitRect} [pad]
 * @returns {PageRect | null}
 */
function carryDrawn({ x, y, w, h, drawn }, from, to, pad = (rect) => rect) {
  const { corners, ...first } = drawn ?? { x, y, w, h, corners: from };
  if (dequal(corners, to)) {
    return first;
  }
  const moved = carryRect(pad(first), corners, to);
  return moved && { ...moved, drawn: { ...first, corners } };
}

/**
 * Masks that lie on one straightening of a photo, on another.
 * @param {Mask[]} masks
 * @param {Quad | null} from
 * @param {Size & { corners: Quad | null }} page
 * @returns {Mask[]}
 */
export const carryMasks = (masks, from, { width, height, corners }) =>
  masks.flatMap(({ id, ...rect }) => {
    // Resampling smears ink by a pixel.
    const mask = carryDrawn(rect, from, corners, (first) => growBox(first, 1 / width, 1 / height));
    return mask ? { id, ...mask } : [];
  });

/**
 * A side under another straightening, or none. Strokes stay on their ink. Masks and the crop are
 * upright rectangles that hold all that they held.
 *
 * @template {Side} S
 * @param {S} side
 * @param {Quad | null} corners
 * @returns {S}
 */
export function straightenSide(side, corners) {
  if (dequal(side.corners, corners)) {
    return side;
  }
  const [toOriginal, toPage] = [pageToOriginal(side.corners), inverse(pageToOriginal(corners))];
  /** @param {Point} point One so far off the photo that it nears a horizon is brought back to it. */
  function carry(point) {
    const { x, y } = mapPoint(point, toOriginal);
    const isFar = Math.min(depthOf(point, toOriginal), depthOf({ x, y }, toPage)) < NEAREST_DEPTH;
    return mapPoint(isFar ? { x: clamp(x, 0, 1), y: clamp(y, 0, 1) } : { x, y }, toPage);
  }

  const isCropped = side.crop.drawn || side.crop.w < 1 || side.crop.h < 1;
  const crop = isCropped ? carryDrawn(side.crop, side.corners, corners) : null;
  return {
    ...side,
    corners,
    crop: crop?.drawn ? { ...(overlap(crop, WHOLE) ?? WHOLE), drawn: crop.drawn } : (crop ?? WHOLE),
    masks: carryMasks(side.masks, side.corners, { ...side, corners }),
    strokes: side.strokes.map((stroke) => ({
      ...stroke,
      points: flattenPoints(pointsOf(stroke).map(carry)),
    })),
  };
}

/** @param {Side} side */
export const canRevert = (side) => isFramed(side) || side.isCleaned || isErased(side);

/**
 * The original again, with the masks and strokes still on it.
 * @template {Side} S
 * @param {S} side
 * @returns {S}
 */
export const revertSide = (side) => ({
  ...straightenSide(side, null),
  ...NOT_ERASED,
  crop: WHOLE,
  turns: 0,
  isCleaned: false,
});
