import { editedSize } from './renditions';
import {
  framedSize,
  overlap,
  pageToPixels,
  toFramed,
  wholeFraming,
  WHOLE,
} from '../geometry/geometry';
import { mapPoint } from '../geometry/perspective';
import { boxesOf, flattenPoints, pointsOf } from '../geometry/strokes';
import { erasedOnPage } from '../pages/hidden';

/** @import { Side } from '../pages/sides' */

/**
 * The same side as if its edited image were its original. Masks and strokes stay on their ink, and
 * those that the crop cuts off are dropped. Its files are the caller's to replace.
 *
 * @template {Side} S
 * @param {S} side
 * @returns {S}
 */
export function cutOut(side) {
  const size = editedSize(side);
  const toFramedSpace = pageToPixels(side, { width: 1, height: 1 });
  /** @param {import('../geometry/geometry').UnitRect} rect */
  const inside = (rect) => overlap(toFramed(rect, side), WHOLE);

  return {
    ...side,
    ...wholeFraming(size),
    isCleaned: false,
    brushStrokes: [],
    textLines: null,
    erasedAreas: erasedOnPage(side).flatMap((area) => inside(area) ?? []),
    masks: side.masks.flatMap(({ id, ...rect }) => {
      const mask = inside(rect);
      return mask ? { id, ...mask } : [];
    }),
    strokes: side.strokes
      .filter((stroke) => boxesOf(stroke, side).some(inside))
      .map((stroke) => ({
        ...stroke,
        points: flattenPoints(pointsOf(stroke).map((point) => mapPoint(point, toFramedSpace))),
        width: (stroke.width * size.width) / framedSize(side).width,
      })),
  };
}
