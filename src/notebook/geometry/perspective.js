/** @import { Point } from './geometry' */

/**
 * A projective map, as three rows of three.
 * @typedef {number[]} Matrix
 */

/**
 * Four points, clockwise from the top left.
 * @typedef {Point[]} Quad
 */

/** @type {Quad} */
export const UNIT_SQUARE = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

/**
 * The map of the unit square onto a rectangle.
 * @param {import('./geometry').Box} box
 * @returns {Matrix}
 */
export const ontoBox = ({ x, y, w, h }) => [w, 0, x, 0, h, y, 0, 0, 1];

/**
 * The map of the unit square onto four corners.
 * @param {Quad} quad
 * @returns {Matrix}
 */
export function ontoQuad([a, b, c, d]) {
  const [sumX, sumY] = [a.x - b.x + c.x - d.x, a.y - b.y + c.y - d.y];
  const area = (b.x - c.x) * (d.y - c.y) - (d.x - c.x) * (b.y - c.y);
  const g = (sumX * (d.y - c.y) - (d.x - c.x) * sumY) / area;
  const h = ((b.x - c.x) * sumY - sumX * (b.y - c.y)) / area;
  return [
    [b.x - a.x + g * b.x, d.x - a.x + h * d.x, a.x],
    [b.y - a.y + g * b.y, d.y - a.y + h * d.y, a.y],
    [g, h, 1],
  ].flat();
}

/**
 * @param {Matrix} matrix
 * @returns {Matrix}
 */
export function inverse([a, b, c, d, e, f, g, h, i]) {
  const rows = [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ].flat();
  const determinant = a * rows[0] + b * rows[3] + c * rows[6];
  return rows.map((value) => value / determinant);
}

/**
 * One map after another.
 * @param {Matrix[]} matrices
 */
export const chainMaps = (...matrices) =>
  matrices.reduce((first, next) =>
    first.map((_, at) => {
      const [row, column] = [at - (at % 3), at % 3];
      return [0, 1, 2].reduce((sum, k) => sum + next[row + k] * first[3 * k + column], 0);
    }),
  );

/**
 * What a point is divided by. It falls to zero at the horizon.
 * @type {(point: Point, matrix: Matrix) => number}
 */
export const depthOf = ({ x, y }, m) => m[6] * x + m[7] * y + m[8];

/** @type {(point: Point, matrix: Matrix) => Point} */
export function mapPoint(point, m) {
  const { x, y } = point;
  const depth = depthOf(point, m);
  return { x: (m[0] * x + m[1] * y + m[2]) / depth, y: (m[3] * x + m[4] * y + m[5]) / depth };
}

/** @type {(a: Point, b: Point) => number} */
export const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/**
 * Twice the area of a triangle, positive when it runs clockwise on screen.
 * @type {(a: Point, b: Point, c: Point) => number}
 */
export const turnOf = (a, b, c) => (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);

/**
 * The part of a convex polygon that lies in a convex quad.
 * @param {Point[]} polygon
 * @param {Quad} quad
 */
export const clipPolygon = (polygon, quad) =>
  quad.reduce((points, corner, index) => {
    /** @param {Point} point */
    const inside = (point) => turnOf(corner, quad[(index + 1) % 4], point);
    return points.flatMap((from, at) => {
      const to = points[(at + 1) % points.length];
      const share = inside(from) / (inside(from) - inside(to));
      const crossing = { x: from.x + share * (to.x - from.x), y: from.y + share * (to.y - from.y) };
      return [
        ...(inside(from) >= 0 ? [from] : []),
        ...(inside(from) * inside(to) < 0 ? [crossing] : []),
      ];
    });
  }, polygon);
