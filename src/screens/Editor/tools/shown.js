/** Between page space and the image as the Editor shows it. */

import { toFrame } from '../../../components/images/viewport';
import { fromPixels, toFramed, toPage, toPixels } from '../../../notebook/geometry/geometry';
import { distance } from '../../../notebook/geometry/perspective';

/** @import { Shown } from './tool' */
/** @import { Viewport } from '../../../components/images/viewport' */
/** @import { PixelRect, Point, UnitRect } from '../../../notebook/geometry/geometry' */

/** How far from a handle a finger still holds it, in points on the screen, whatever the zoom. */
export const REACH = 24;

// A shorter drag was meant as a tap.
const SHORTEST_DRAWING = 10;

/** @type {(rect: UnitRect, shown: Shown) => PixelRect} */
export const toShown = (rect, { framing, size }) => toPixels(toFramed(rect, framing), size);

/** @type {(rect: PixelRect, shown: Shown) => UnitRect} */
export const fromShown = (rect, { framing, size }) => toPage(fromPixels(rect, size), framing);

/** @type {(rect: UnitRect, shown: Shown, viewport: Viewport) => PixelRect} */
export const onCanvas = (rect, shown, viewport) => toFrame(toShown(rect, shown), viewport);

/** @param {Point} point */
export const asRect = ({ x, y }) => ({ x, y, w: 0, h: 0 });

/** @type {(point: Point, shown: Shown) => Point} */
export function pointOnPage(point, shown) {
  const { x, y } = fromShown(asRect(point), shown);
  return { x, y };
}

/** @type {(from: Point, to: Point) => Point} */
export const between = (from, to) => ({ x: to.x - from.x, y: to.y - from.y });

/** @type {(from: Point, to: Point, scale: number) => boolean} */
export const isTap = (from, to, scale) => distance(from, to) * scale < SHORTEST_DRAWING;
