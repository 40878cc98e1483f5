import { pointOnPage } from './shown';
import { framedSize } from '../../../notebook/geometry/geometry';
import { distance } from '../../../notebook/geometry/perspective';

/** @import { DragStart, Shown } from './tool' */
/** @import { Point } from '../../../notebook/geometry/geometry' */

// In points on the screen.
const SHORTEST_STEP = 1;

/** @param {Shown} shown */
export const pixelsInPoint = ({ framing, size }) => framedSize(framing).width / size.width;

/**
 * Follows a finger that draws. The result takes each new point, and gives the line so far.
 * @param {DragStart} start
 * @param {(onPage: Point) => Point} [toKept] To the space in which the line is kept.
 */
export function startLine({ shown, scale, from }, toKept = (point) => point) {
  let line = { points: /** @type {number[]} */ ([]), touchesImage: false };
  let last = from;

  /** @param {Point} point */
  function extendTo(point) {
    if (line.points.length === 0 || distance(last, point) * scale >= SHORTEST_STEP) {
      const { x, y } = toKept(pointOnPage(point, shown));
      const { width, height } = shown.size;
      line = {
        // Finer than a pixel on the longest page, with a third of the digits to store.
        points: [...line.points, Number(x.toFixed(6)), Number(y.toFixed(6))],
        touchesImage:
          line.touchesImage || Math.min(point.x, point.y, width - point.x, height - point.y) >= 0,
      };
      last = point;
    }
    return line;
  }
  extendTo(from);
  return extendTo;
}
