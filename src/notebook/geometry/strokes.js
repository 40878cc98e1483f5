import { boxAround, clamp, cornersOf, growBox, pageSize, WHOLE } from './geometry';
import { clipPolygon, distance, mapPoint } from './perspective';

/** @import { Framing, Point, UnitRect } from './geometry' */
/** @import { Matrix } from './perspective' */

/**
 * @typedef {object} Stroke
 * @property {string} id
 * @property {number[]} points Pairs of x and y, in page space.
 * @property {string} colour
 * @property {number} width In the page's pixels.
 * @property {boolean} isHighlighter
 * @property {boolean} isHidden Until Reveal.
 */

const HIGHLIGHTER_OPACITY = 0.38;

/** @param {Stroke} stroke */
export const opacityOf = (stroke) => (stroke.isHighlighter ? HIGHLIGHTER_OPACITY : 1);

/**
 * @param {{ points: number[] }} stroke
 * @returns {Point[]}
 */
export const pointsOf = ({ points }) =>
  Array.from({ length: points.length / 2 }, (_, n) => ({ x: points[2 * n], y: points[2 * n + 1] }));

/** @param {Point[]} points */
export const flattenPoints = (points) => points.flatMap(({ x, y }) => [x, y]);

/**
 * An SVG path that rounds each bend, for the screen and for the codecs alike.
 * @param {{ points: number[] }} stroke
 * @param {Matrix} toPixels
 */
export function pathOf(stroke, toPixels) {
  const points = pointsOf(stroke).map((point) => mapPoint(point, toPixels));
  /** @type {(a: Point, b?: Point) => string} */
  const halfway = (a, b = a) => `${((a.x + b.x) / 2).toFixed(2)} ${((a.y + b.y) / 2).toFixed(2)}`;
  const bends = points.slice(1, -1).map((at, n) => `Q${halfway(at)} ${halfway(at, points[n + 2])}`);
  // The last step gives a dot some length, without which not every renderer draws it.
  return `M${halfway(points[0])}${bends.join('')}L${halfway(points[points.length - 1])}l0.01 0`;
}

/**
 * @template T
 * @param {T[]} points
 * @returns {T[][]} A dot is one segment.
 */
export const segmentsOf = (points) => points.map((point, n) => [points[Math.max(n - 1, 0)], point]);

/**
 * Rectangles that together hold all of a stroke's ink.
 * @param {Stroke} stroke
 * @param {Framing} framing
 * @returns {UnitRect[]} In page space.
 */
export function boxesOf(stroke, framing) {
  const { width, height } = pageSize(framing);
  return segmentsOf(pointsOf(stroke)).map((ends) =>
    growBox(boxAround(ends), stroke.width / width / 2, stroke.width / height / 2),
  );
}

/**
 * Whether a line comes within `reach` of a point.
 * @param {Point[]} line
 * @param {Point} point
 * @param {number} reach
 */
export const passesNear = (line, point, reach) =>
  line.some((to, n) => {
    const from = line[Math.max(n - 1, 0)];
    const [x, y] = [to.x - from.x, to.y - from.y];
    const share = ((point.x - from.x) * x + (point.y - from.y) * y) / (x * x + y * y || 1);
    const along = clamp(share, 0, 1);
    return distance(point, { x: from.x + along * x, y: from.y + along * y }) <= reach;
  });

/**
 * The pieces of a stroke whose ink is on the page.
 * @param {Stroke} stroke
 * @param {import('./geometry').Size} page
 * @returns {Stroke[]}
 */
export function cutAtEdges(stroke, { width, height }) {
  const reach = cornersOf(growBox(WHOLE, stroke.width / width / 2, stroke.width / height / 2));
  /** @type {Point[][]} */
  const pieces = [];
  let isDrawing = false;
  for (const [from, to] of segmentsOf(pointsOf(stroke))) {
    const inside = clipPolygon([from, to], reach).sort(
      (a, b) => distance(a, from) - distance(b, from),
    );
    const [first, last] = [inside[0], inside[inside.length - 1]];
    if (last && isDrawing) {
      pieces[pieces.length - 1].push(last);
    } else if (last) {
      pieces.push(first === last || from === to ? [last] : [first, last]);
    }
    isDrawing = last === to;
  }
  return pieces.map((points, n) => ({
    ...stroke,
    id: n === 0 ? stroke.id : `${stroke.id.slice(0, 50)}-${n}`,
    points: flattenPoints(points),
  }));
}
