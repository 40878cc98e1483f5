import { mapPoint } from '../../../../notebook/geometry/perspective';
import { pageToOriginal } from '../../../../notebook/pages/straightening';
import { newId } from '../../../../notebook/storage/newId';
import { pixelsInPoint, startLine } from '../startLine';

/** In points on the screen, so the brush is finer when zoomed in. */
const WIDTHS = [12, 28, 56];

/**
 * @param {import('../tool').DragStart} start
 * @returns {import('../tool').Drag}
 */
export function startBrushDrag(start) {
  const { side, brush, shown, scale } = start;
  const toOriginal = pageToOriginal(side.corners);
  const extendTo = startLine(start, (point) => mapPoint(point, toOriginal));
  const width = (WIDTHS[brush.width] * pixelsInPoint(shown)) / scale;
  const stroke = { id: newId(), mode: brush.mode, width };

  return {
    moveTo: (to) => ({ brushStroke: { ...stroke, points: extendTo(to).points } }),
    endAt(to) {
      const { points, touchesImage } = extendTo(to);
      return touchesImage ? { brushStroke: { ...stroke, points } } : {};
    },
  };
}
