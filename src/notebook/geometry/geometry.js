/**
 * Four coordinate spaces, each with its origin at the top left:
 *
 * - **original**: 0–1 across the stored original. Only a straightening's corners are kept here.
 * - **page**: 0–1 across the straightened original, or the original itself. Crops, masks and
 *   strokes are kept here, which is why no crop or rotation can move one off its ink.
 * - **framed**: 0–1 across what a framing (a crop, then quarter turns) leaves of the page.
 * - **pixels**: a framed rectangle times the size at which it is drawn.
 *
 * @typedef {{ x: number, y: number }} Point
 * @typedef {{ x: number, y: number, w: number, h: number }} Box
 * @typedef {{ width: number, height: number }} Size
 */

import { distance, ontoQuad, UNIT_SQUARE } from './perspective';

/** @import { Matrix, Quad } from './perspective' */

/**
 * A rectangle from 0 to 1, in page or framed space, and one in pixels. `unit` is never set: it
 * lets the type checker refuse one where the other belongs.
 * @typedef {Box & { unit?: 'fraction' }} UnitRect
 * @typedef {Box & { unit?: 'pixel' }} PixelRect
 */

/**
 * The original's size in pixels, the corners that are pulled square to straighten it, a crop, and
 * clockwise quarter turns from 0 to 3.
 * @typedef {Size & { corners: Quad | null, crop: UnitRect, turns: number }} Framing
 */

/**
 * Where to draw a whole image: in this box, turned about the box's centre.
 * @typedef {PixelRect & { degrees: number }} Placement
 */

/** @type {UnitRect} */
export const WHOLE = { x: 0, y: 0, w: 1, h: 1 };

/**
 * @param {number} value
 * @param {number} low
 * @param {number} high
 */
export const clamp = (value, low, high) => Math.min(Math.max(value, low), high);

/**
 * @param {Size} size
 * @returns {Framing}
 */
export const wholeFraming = ({ width, height }) => ({
  width,
  height,
  corners: null,
  crop: WHOLE,
  turns: 0,
});

/**
 * Whether a framing straightens, crops or turns anything.
 * @param {Framing} framing
 */
export const isFramed = ({ corners, crop, turns }) =>
  corners !== null || turns !== 0 || crop.w < 1 || crop.h < 1;

/**
 * The size of the whole page, in pixels about as large as the original's.
 * @param {Framing} framing
 * @returns {Size}
 */
export function pageSize({ width, height, corners }) {
  if (!corners) {
    return { width, height };
  }
  const [a, b, c, d] = corners.map(({ x, y }) => ({ x: x * width, y: y * height }));
  return {
    width: Math.ceil((distance(a, b) + distance(d, c)) / 2),
    height: Math.ceil((distance(a, d) + distance(b, c)) / 2),
  };
}

/**
 * @param {UnitRect} rect
 * @param {number} turns
 * @returns {UnitRect}
 */
function turn({ x, y, w, h }, turns) {
  return turns % 4 === 0 ? { x, y, w, h } : turn({ x: 1 - y - h, y: x, w: h, h: w }, turns - 1);
}

/**
 * The crop on whole pixels of the page, so that cutting it out blurs nothing.
 * @param {Framing} framing
 * @returns {PixelRect}
 */
export function pixelCrop(framing) {
  const { crop } = framing;
  const { width, height } = pageSize(framing);
  const x = clamp(Math.round(crop.x * width), 0, width - 1);
  const y = clamp(Math.round(crop.y * height), 0, height - 1);
  const w = clamp(Math.round(crop.w * width), 1, width - x);
  const h = clamp(Math.round(crop.h * height), 1, height - y);
  return { x, y, w, h };
}

/**
 * The size of the edited image, in pixels.
 * @param {Framing} framing
 * @returns {Size}
 */
export function framedSize(framing) {
  const { w, h } = pixelCrop(framing);
  return framing.turns % 2 === 0 ? { width: w, height: h } : { width: h, height: w };
}

/**
 * Page space to framed space. What the crop cuts off falls outside 0–1.
 * @param {UnitRect} rect
 * @param {Framing} framing
 */
export function toFramed(rect, framing) {
  const crop = pixelCrop(framing);
  const { x, y, w, h } = toPixels(rect, pageSize(framing));
  return turn(
    { x: (x - crop.x) / crop.w, y: (y - crop.y) / crop.h, w: w / crop.w, h: h / crop.h },
    framing.turns,
  );
}

/**
 * Framed space back to page space.
 * @param {UnitRect} rect
 * @param {Framing} framing
 */
export function toPage(rect, framing) {
  const crop = pixelCrop(framing);
  const { x, y, w, h } = turn(rect, 4 - framing.turns);
  return fromPixels(
    { x: crop.x + x * crop.w, y: crop.y + y * crop.h, w: w * crop.w, h: h * crop.h },
    pageSize(framing),
  );
}

/**
 * @param {UnitRect} rect
 * @param {Size} size
 * @returns {PixelRect}
 */
export function toPixels({ x, y, w, h }, { width, height }) {
  return { x: x * width, y: y * height, w: w * width, h: h * height };
}

/**
 * @param {PixelRect} rect
 * @param {Size} size
 * @returns {UnitRect}
 */
export function fromPixels({ x, y, w, h }, { width, height }) {
  return { x: x / width, y: y / height, w: w / width, h: h / height };
}

/**
 * The largest size with the shape of `size` that fits in `box`.
 * @param {Size} size
 * @param {Size} box
 * @returns {Size}
 */
export function fit(size, box) {
  const scale = Math.min(box.width / size.width, box.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/**
 * The map from page space to the pixels of a framing that is drawn at `size`.
 * @param {Framing} framing
 * @param {Size} size
 * @returns {Matrix}
 */
export function pageToPixels(framing, size) {
  const drawn = UNIT_SQUARE.map((at) => toPixels(toFramed({ ...at, w: 0, h: 0 }, framing), size));
  // Rounding would leave a trace of perspective, which takes the codecs' slow path.
  return [...ontoQuad(drawn).slice(0, 6), 0, 0, 1];
}

/**
 * The smallest rectangle around some points.
 * @param {Point[]} points
 */
export function boxAround(points) {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    [left, right] = [Math.min(left, x), Math.max(right, x)];
    [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
  }
  return { x: left, y: top, w: right - left, h: bottom - top };
}

/**
 * @param {Box} box
 * @returns {Quad}
 */
export const cornersOf = ({ x, y, w, h }) =>
  UNIT_SQUARE.map((corner) => ({ x: x + corner.x * w, y: y + corner.y * h }));

/** @type {(box: Box, x: number, y: number) => Box} */
export const growBox = (box, x, y) => ({
  x: box.x - x,
  y: box.y - y,
  w: box.w + 2 * x,
  h: box.h + 2 * y,
});

/**
 * What two rectangles share, or null.
 * @param {Box} a
 * @param {Box} b
 */
export function overlap(a, b) {
  const [x, y] = [Math.max(a.x, b.x), Math.max(a.y, b.y)];
  const [w, h] = [Math.min(a.x + a.w, b.x + b.w) - x, Math.min(a.y + a.h, b.y + b.h) - y];
  return w > 0 && h > 0 ? { x, y, w, h } : null;
}

/**
 * Where an image of the page, or of a part of it, goes so that the framed part fills `size`.
 * @param {Framing} framing
 * @param {Size} size
 * @param {UnitRect} [part]
 * @returns {Placement}
 */
export function placementOf(framing, size, part = WHOLE) {
  const box = toPixels(toFramed(part, framing), size);
  const [w, h] = framing.turns % 2 === 0 ? [box.w, box.h] : [box.h, box.w];
  const degrees = framing.turns * 90;
  return { x: box.x + (box.w - w) / 2, y: box.y + (box.h - h) / 2, w, h, degrees };
}

/**
 * The pixels to paint over each mask. Scaling an image smears ink into the next pixel, so a cover
 * is rounded outwards and is one pixel larger all round.
 *
 * @param {UnitRect[]} masks In page space.
 * @param {Framing} framing
 * @param {Size} size
 * @returns {PixelRect[]}
 */
export function coversOf(masks, framing, size) {
  return masks.map((mask) => {
    const { x, y, w, h } = toPixels(toFramed(mask, framing), size);
    const left = Math.floor(x) - 1;
    const top = Math.floor(y) - 1;
    return { x: left, y: top, w: Math.ceil(x + w) + 1 - left, h: Math.ceil(y + h) + 1 - top };
  });
}
