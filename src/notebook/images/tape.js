/** A mask looks like masking tape, the same in light and dark: it lies on a photograph. */

export const TAPE = { colour: '#F4DF9E', edge: '#C7A64B' };

/**
 * The outline of a piece of tape, as an SVG path. Its torn ends lie outside the cover, so that
 * the look takes nothing from what is hidden.
 *
 * @param {import('../geometry/geometry').PixelRect} cover
 * @param {number} point The pixels in one point on screen.
 */
export function tapeOver({ x, y, w, h }, point) {
  const isLying = w >= h;
  const [length, breadth] = isLying ? [w, h] : [h, w];
  const teeth = Math.max(2, Math.round(breadth / (6 * point)));
  /** @type {(along: number, across: number) => string} */
  const step = (along, across) => (isLying ? `l${along} ${across}` : `l${across} ${along}`);
  /** @param {number} way */
  const side = (way) =>
    step(way * length, 0) +
    [2, -2]
      .map((depth) => step(way * depth * point, (way * breadth) / teeth / 2))
      .join('')
      .repeat(teeth);
  return `M${x} ${y}${side(1)}${side(-1)}z`;
}
