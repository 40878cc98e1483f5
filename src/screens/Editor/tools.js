/** What a drag does with each tool. A drag reads the side once, and converts only what it moves. */

import { a4RatioFor, BODY, dragged, drawn, gripAt, handleOf } from './dragging';
import { fromPixels, toFramed, toOriginal, toPixels, WHOLE } from '../../notebook/images/geometry';
import { newId } from '../../notebook/storage/newId';

/** @import { Framing, PixelRect, Point, Size, UnitRect } from '../../notebook/images/geometry' */
/** @import { Side } from '../../notebook/items/sides' */
/** @typedef {'crop' | 'mask'} Tool */

/**
 * The image as the Editor shows it, at scale 1.
 * @typedef {{ framing: Framing, size: Size }} Shown
 */

/** @typedef {{ maskId: string, isJustDrawn: boolean }} Selection */

/**
 * A drag under way.
 * @typedef {object} Drag
 * @property {Selection | null} selection The mask that it holds or draws.
 * @property {(to: Point) => Side} sideAt The side if the finger lifted there.
 */

// In points on the screen, whatever the zoom.
const REACH = 24;
// Where the next drag more likely draws, only a touch on the handle itself takes hold of it.
const SHORT_REACH = 14;
const SMALLEST_CROP = 20;
const SMALLEST_MASK = 10;

// A shorter drag was meant as a tap.
const SHORTEST_DRAWING = 10;

/**
 * Crop shows the whole photo. Mask shows the crop alone, as large as it fits.
 * @param {Side} side
 * @param {Tool} tool
 * @returns {Framing}
 */
export const framingFor = (side, tool) => (tool === 'crop' ? { ...side, crop: WHOLE } : side);

/**
 * @param {UnitRect} rect
 * @param {Shown} shown
 */
export const toShown = (rect, { framing, size }) => toPixels(toFramed(rect, framing), size);

/**
 * @param {PixelRect} rect
 * @param {Shown} shown
 */
export const fromShown = (rect, { framing, size }) => toOriginal(fromPixels(rect, size), framing);

/** @type {(from: Point, to: Point) => Point} */
const between = (from, to) => ({ x: to.x - from.x, y: to.y - from.y });

/** @type {(delta: Point, scale: number) => boolean} */
const isTap = (delta, scale) => Math.hypot(delta.x, delta.y) * scale < SHORTEST_DRAWING;

/** @type {(rect: PixelRect, grip: Point, point: Point, scale: number) => boolean} */
function touchesHandle(rect, grip, point, scale) {
  const { x, y } = between(handleOf(rect, grip), point);
  return (
    (grip.x !== 0 || grip.y !== 0) && Math.max(Math.abs(x), Math.abs(y)) * scale <= SHORT_REACH
  );
}

/**
 * Takes an edge or a corner of the crop, or moves it. Outside it the drag draws a new one, as it
 * does anywhere on a photo that is not cropped yet: questions start close to the paper's edge.
 *
 * @param {{ side: Side, shown: Shown, scale: number, from: Point, isA4: boolean }} start
 * @returns {Drag}
 */
export function startCropDrag({ side, shown, scale, from, isA4 }) {
  const rect = toShown(side.crop, shown);
  const grip = gripAt(rect, from, REACH / scale);
  const isOnUncroppedPhoto = side.crop.w === 1 && side.crop.h === 1 && gripAt(rect, from, 0);
  const draws = !grip || (isOnUncroppedPhoto && !touchesHandle(rect, grip, from, scale));

  return {
    selection: null,
    sideAt(to) {
      const delta = between(from, to);
      const shape = draws ? { w: Math.abs(delta.x), h: Math.abs(delta.y) } : rect;
      const ratio = isA4 ? a4RatioFor(shape) : undefined;
      const rules = { bounds: shown.size, smallest: SMALLEST_CROP / scale, ratio };
      const crop = draws
        ? !isTap(delta, scale) && drawn(from, to, rules)
        : dragged(rect, grip, delta, rules);
      return crop ? { ...side, crop: fromShown(crop, shown) } : side;
    },
  };
}

/**
 * Takes a corner of the selected mask, or moves the top mask under the finger, or draws a new one.
 *
 * @param {{ side: Side, shown: Shown, scale: number, from: Point, selection: Selection | null }} start
 * @returns {Drag}
 */
export function startMaskDrag({ side, shown, scale, from, selection }) {
  const rules = { bounds: shown.size, smallest: SMALLEST_MASK / scale };
  const selected = side.masks.find(({ id }) => id === selection?.maskId);
  // The answer on the next line starts right under the corner of the mask just drawn.
  const reach = selection?.isJustDrawn ? SHORT_REACH : REACH;
  const grip = selected && gripAt(toShown(selected, shown), from, reach / scale);
  const corner = grip && grip.x !== 0 && grip.y !== 0 ? grip : null;
  const held = corner
    ? selected
    : side.masks.findLast((mask) => gripAt(toShown(mask, shown), from, 0));

  if (held) {
    return {
      selection: { maskId: held.id, isJustDrawn: false },
      sideAt(to) {
        const rect = dragged(toShown(held, shown), corner ?? BODY, between(from, to), rules);
        const changed = { id: held.id, ...fromShown(rect, shown) };
        return { ...side, masks: side.masks.map((mask) => (mask === held ? changed : mask)) };
      },
    };
  }

  const id = newId();
  return {
    selection: { maskId: id, isJustDrawn: true },
    sideAt(to) {
      const rect = !isTap(between(from, to), scale) && drawn(from, to, rules);
      return rect ? { ...side, masks: [...side.masks, { id, ...fromShown(rect, shown) }] } : side;
    },
  };
}
