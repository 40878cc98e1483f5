import { NIBS } from './nibs';
import { framedSize, pageToPixels } from '../../../../notebook/images/geometry';
import { distance, mapped } from '../../../../notebook/images/perspective';
import { passesNear, pointsOf } from '../../../../notebook/images/strokes';
import { newId } from '../../../../notebook/storage/newId';
import { pointOnPage } from '../shown';

/** @import { Point } from '../../../../notebook/images/geometry' */
/** @import { Drag, DragStart, Shown } from '../tool' */

// In points on the screen.
const SHORTEST_STEP = 1;
const ERASER_REACH = 10;

/** @param {Shown} shown */
const pixelsInPoint = ({ framing, size }) => framedSize(framing).width / size.width;

/**
 * Takes away each stroke that the finger passes over.
 * @param {DragStart} start
 * @returns {Drag}
 */
function startErasing({ side, shown, scale, from }) {
  const matrix = pageToPixels(shown.framing, shown.size);
  let kept = side.strokes.map((stroke) => ({
    stroke,
    line: pointsOf(stroke).map((point) => mapped(point, matrix)),
    reach: ERASER_REACH / scale + stroke.width / pixelsInPoint(shown) / 2,
  }));
  let [last, edit] = [from, {}];

  return {
    moveTo(to) {
      // A quick finger jumps over strokes between two events.
      const steps = Math.ceil((distance(last, to) * scale) / ERASER_REACH) || 1;
      const passed = Array.from({ length: steps + 1 }, (_, n) => ({
        x: last.x + ((to.x - last.x) * n) / steps,
        y: last.y + ((to.y - last.y) * n) / steps,
      }));
      const left = kept.filter(
        ({ line, reach }) => !passed.some((point) => passesNear(line, point, reach)),
      );
      if (left.length < kept.length) {
        edit = { side: { ...side, strokes: left.map(({ stroke }) => stroke) } };
      }
      [last, kept] = [to, left];
      return edit;
    },
  };
}

/**
 * @param {DragStart} start
 * @returns {Drag}
 */
export function startPenDrag(start) {
  const { side, pen, shown, scale, from } = start;
  if (pen.nib === 'eraser') {
    return startErasing(start);
  }
  const { colours, widths } = NIBS[pen.nib];
  let stroke = {
    id: newId(),
    points: /** @type {number[]} */ ([]),
    colour: colours[pen.colour].value,
    width: (widths[pen.width] * pixelsInPoint(shown)) / scale,
    isHighlighter: pen.nib === 'highlighter',
    isHidden: pen.isHidden,
  };
  let [last, touchesImage] = [from, false];

  /** @param {Point} point */
  function extendTo(point) {
    if (stroke.points.length === 0 || distance(last, point) * scale >= SHORTEST_STEP) {
      // Finer than a pixel on the longest page, with a third of the digits to store.
      const pair = Object.values(pointOnPage(point, shown)).map((n) => Number(n.toFixed(6)));
      stroke = { ...stroke, points: [...stroke.points, ...pair] };
      last = point;
      touchesImage ||=
        Math.min(point.x, point.y, shown.size.width - point.x, shown.size.height - point.y) >= 0;
    }
    return stroke;
  }
  extendTo(from);

  return {
    moveTo: (to) => ({ liveStroke: extendTo(to) }),
    endAt(to) {
      const strokes = [...side.strokes, extendTo(to)];
      return touchesImage ? { side: { ...side, strokes } } : {};
    },
  };
}
