import { NIBS } from './nibs';
import { pageToPixels } from '../../../../notebook/geometry/geometry';
import { distance, mapPoint } from '../../../../notebook/geometry/perspective';
import { passesNear, pointsOf } from '../../../../notebook/geometry/strokes';
import { newId } from '../../../../notebook/storage/newId';
import { pixelsInPoint, startLine } from '../startLine';

/** @import { Drag, DragStart } from '../tool' */

// In points on the screen.
const ERASER_REACH = 10;

/**
 * Takes away each stroke that the finger passes over.
 * @param {DragStart} start
 * @returns {Drag}
 */
function startErasing({ side, coveredIds, shown, scale, from }) {
  const matrix = pageToPixels(shown.framing, shown.size);
  let kept = side.strokes.map((stroke) => ({
    stroke,
    line: pointsOf(stroke).map((point) => mapPoint(point, matrix)),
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
        ({ stroke, line, reach }) =>
          coveredIds.has(stroke.id) || !passed.some((point) => passesNear(line, point, reach)),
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
  const { side, pen, shown, scale } = start;
  if (pen.nib === 'eraser') {
    return startErasing(start);
  }
  const { colours, widths } = NIBS[pen.nib];
  const look = {
    id: newId(),
    colour: colours[pen.colour].value,
    width: (widths[pen.width] * pixelsInPoint(shown)) / scale,
    isHighlighter: pen.nib === 'highlighter',
    isHidden: pen.isHidden,
  };
  const extendTo = startLine(start);

  return {
    moveTo: (to) => ({ liveStroke: { ...look, points: extendTo(to).points } }),
    endAt(to) {
      const { points, touchesImage } = extendTo(to);
      const strokes = [...side.strokes, { ...look, points }];
      return touchesImage ? { side: { ...side, strokes } } : {};
    },
  };
}
