/** Moving, resizing and drawing a rectangle, in the pixels of the image as it is shown. */

import { clamp, fit } from '../../../notebook/geometry/geometry';

/** @import { Point, PixelRect, Size } from '../../../notebook/geometry/geometry' */

/**
 * The part of a rectangle that is held. On each axis -1 is the near edge, 1 the far edge and 0
 * neither, so 0 and 0 is the whole rectangle.
 * @typedef {Point} Grip
 */

/**
 * @typedef {object} Rules
 * @property {Size} bounds
 * @property {number} smallest
 * @property {number} [ratio] Width over height, where the shape is fixed.
 */

/** @type {Grip} */
export const BODY = { x: 0, y: 0 };

/** @type {Grip[]} */
export const CORNERS = [-1, 1].flatMap((x) => [-1, 1].map((y) => ({ x, y })));

/** @type {Grip[]} */
export const EDGES = [-1, 1].flatMap((end) => [
  { x: end, y: 0 },
  { x: 0, y: end },
]);

/**
 * A4, upright or on its side, whichever is nearer this shape.
 * @param {{ w: number, h: number }} shape
 */
export const a4RatioFor = ({ w, h }) => (w > h ? Math.SQRT2 : Math.SQRT1_2);

/**
 * The largest A4 rectangle in the middle of this one.
 * @param {PixelRect} rect
 * @returns {PixelRect}
 */
export function a4Within(rect) {
  const a4 = { width: a4RatioFor(rect), height: 1 };
  const { width: w, height: h } = fit(a4, { width: rect.w, height: rect.h });
  return { x: rect.x + (rect.w - w) / 2, y: rect.y + (rect.h - h) / 2, w, h };
}

/**
 * Where a grip's handle is drawn.
 * @param {PixelRect} rect
 * @param {Grip} grip
 * @returns {Point}
 */
export const handleOf = (rect, grip) => ({
  x: rect.x + (rect.w * (grip.x + 1)) / 2,
  y: rect.y + (rect.h * (grip.y + 1)) / 2,
});

/**
 * What a finger at `point` holds. Inside, an edge takes at most a third of the rectangle, so that a
 * small one can still be moved.
 *
 * @param {PixelRect} rect
 * @param {Point} point
 * @param {number} reach
 * @returns {Grip | null}
 */
export function gripAt(rect, point, reach) {
  /** @type {(offset: number, length: number) => number | null} */
  function along(offset, length) {
    const inner = Math.min(reach, length / 3);
    if (offset < -reach || offset > length + reach) {
      return null;
    }
    return offset < inner ? -1 : Number(offset > length - inner);
  }
  const x = along(point.x - rect.x, rect.w);
  const y = along(point.y - rect.y, rect.h);
  return x === null || y === null ? null : { x, y };
}

/**
 * @param {PixelRect} rect
 * @param {Point} delta
 * @param {Size} bounds
 * @returns {PixelRect}
 */
function moveRect({ x, y, w, h }, delta, { width, height }) {
  // A mask that the crop cuts through may stay that far out.
  return {
    x: clamp(x + delta.x, Math.min(0, x), Math.max(width - w, x)),
    y: clamp(y + delta.y, Math.min(0, y), Math.max(height - h, y)),
    w,
    h,
  };
}

/**
 * One axis of a resize: what stays fixed, the length wanted, and the room that there is.
 * @param {number} start
 * @param {number} length
 * @param {number} end
 * @param {number} delta
 * @param {number} limit
 * @param {number} smallest
 */
function stretch(start, length, end, delta, limit, smallest) {
  const anchor = start + (length * (1 - end)) / 2;
  const room = Math.max(0, end === 0 ? limit : end < 0 ? anchor : limit - anchor);
  return {
    room,
    wanted: clamp(length + end * delta, smallest, room),
    /** @param {number} final */
    startFor: (final) =>
      end === 0 ? clamp(anchor - final / 2, 0, limit - final) : anchor - (end < 0 ? final : 0),
  };
}

/**
 * @param {PixelRect} rect
 * @param {Grip} grip
 * @param {Point} delta
 * @param {Rules} rules
 * @returns {PixelRect}
 */
export function dragRect(rect, grip, delta, { bounds, smallest, ratio }) {
  if (grip.x === 0 && grip.y === 0) {
    return moveRect(rect, delta, bounds);
  }
  const across = stretch(rect.x, rect.w, grip.x, delta.x, bounds.width, smallest);
  const down = stretch(rect.y, rect.h, grip.y, delta.y, bounds.height, smallest);
  let [w, h] = [across.wanted, down.wanted];

  if (ratio) {
    const pulled = Math.max(grip.x === 0 ? 0 : w, grip.y === 0 ? 0 : h * ratio);
    w = Math.min(pulled, across.room, down.room * ratio);
    h = w / ratio;
  }
  return { x: across.startFor(w), y: down.startFor(h), w, h };
}

/**
 * A new rectangle, pulled out from `from`. Null while it has no area, as when drawn off the image.
 * @param {Point} from
 * @param {Point} to
 * @param {Rules} rules
 * @returns {PixelRect | null}
 */
export function drawRect(from, to, rules) {
  const x = clamp(from.x, 0, rules.bounds.width);
  const y = clamp(from.y, 0, rules.bounds.height);
  const delta = { x: to.x - x, y: to.y - y };
  const grip = { x: delta.x < 0 ? -1 : 1, y: delta.y < 0 ? -1 : 1 };
  const rect = dragRect({ x, y, w: 0, h: 0 }, grip, delta, rules);
  return rect.w > 0 && rect.h > 0 ? rect : null;
}
