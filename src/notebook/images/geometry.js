/**
 * Three coordinate spaces, each with its origin at the top left:
 *
 * - **original**: 0–1 across the stored original. Crops and masks are kept here and nowhere else,
 *   which is why no crop or rotation can move a mask off its ink.
 * - **framed**: 0–1 across what a framing (a crop, then quarter turns) leaves of the original.
 * - **pixels**: a framed rectangle times the size at which it is drawn.
 *
 * @typedef {{ x: number, y: number }} Point
 * @typedef {{ x: number, y: number, w: number, h: number }} Box
 * @typedef {{ width: number, height: number }} Size
 */

/**
 * A rectangle from 0 to 1, in original or framed space, and one in pixels. `unit` is never set: it
 * lets the type checker refuse one where the other belongs.
 * @typedef {Box & { unit?: 'fraction' }} UnitRect
 * @typedef {Box & { unit?: 'pixel' }} PixelRect
 */

/**
 * The original's size in pixels, a crop, and clockwise quarter turns from 0 to 3.
 * @typedef {Size & { crop: UnitRect, turns: number }} Framing
 */

/**
 * Where to draw a whole image: in this box, turned about the box's centre.
 * @typedef {PixelRect & { degrees: number }} Placement
 */

/** @type {UnitRect} */
export const WHOLE = { x: 0, y: 0, w: 1, h: 1 };

/** Solid, and the same in light and dark: a mask lies on a photograph of paper. */
export const MASK_COLOUR = '#1B2540';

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
export const unframed = ({ width, height }) => ({ width, height, crop: WHOLE, turns: 0 });

/**
 * Whether a framing crops or turns anything.
 * @param {Framing} framing
 */
export const isFramed = ({ crop, turns }) => turns !== 0 || crop.w < 1 || crop.h < 1;

/**
 * @param {UnitRect} rect
 * @param {number} turns
 * @returns {UnitRect}
 */
function turn({ x, y, w, h }, turns) {
  return turns % 4 === 0 ? { x, y, w, h } : turn({ x: 1 - y - h, y: x, w: h, h: w }, turns - 1);
}

/**
 * The crop on whole pixels of the original, so that cutting it out blurs nothing.
 * @param {Framing} framing
 * @returns {PixelRect}
 */
function pixelCrop({ width, height, crop }) {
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
 * Original space to framed space. What the crop cuts off falls outside 0–1.
 * @param {UnitRect} rect
 * @param {Framing} framing
 */
export function toFramed(rect, framing) {
  const crop = pixelCrop(framing);
  const { x, y, w, h } = toPixels(rect, framing);
  return turn(
    { x: (x - crop.x) / crop.w, y: (y - crop.y) / crop.h, w: w / crop.w, h: h / crop.h },
    framing.turns,
  );
}

/**
 * Framed space back to original space.
 * @param {UnitRect} rect
 * @param {Framing} framing
 */
export function toOriginal(rect, framing) {
  const crop = pixelCrop(framing);
  const { x, y, w, h } = turn(rect, 4 - framing.turns);
  return fromPixels(
    { x: crop.x + x * crop.w, y: crop.y + y * crop.h, w: w * crop.w, h: h * crop.h },
    framing,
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
 * Where the whole original goes so that its framed part fills `size`.
 * @param {Framing} framing
 * @param {Size} size
 * @returns {Placement}
 */
export function placementOf(framing, size) {
  const box = toPixels(toFramed(WHOLE, framing), size);
  const [w, h] = framing.turns % 2 === 0 ? [box.w, box.h] : [box.h, box.w];
  const degrees = framing.turns * 90;
  return { x: box.x + (box.w - w) / 2, y: box.y + (box.h - h) / 2, w, h, degrees };
}

/**
 * The pixels to paint over each mask. Scaling an image smears ink into the next pixel, so a cover
 * is rounded outwards and is one pixel larger all round.
 *
 * @param {UnitRect[]} masks In original space.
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

/**
 * The smallest rectangle around what the crop leaves of the masks, or null if it leaves nothing.
 * @param {UnitRect[]} masks In original space.
 * @param {Framing} framing
 * @returns {UnitRect | null} In framed space.
 */
export function maskedArea(masks, framing) {
  const shown = masks
    .map((mask) => toFramed(mask, framing))
    .filter(({ x, y, w, h }) => x < 1 && y < 1 && x + w > 0 && y + h > 0);
  if (shown.length === 0) {
    return null;
  }
  const x = Math.max(0, Math.min(...shown.map((mask) => mask.x)));
  const y = Math.max(0, Math.min(...shown.map((mask) => mask.y)));
  const right = Math.min(1, Math.max(...shown.map((mask) => mask.x + mask.w)));
  const bottom = Math.min(1, Math.max(...shown.map((mask) => mask.y + mask.h)));
  return { x, y, w: right - x, h: bottom - y };
}
