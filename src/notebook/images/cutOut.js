import { framedSize, overlap, pageToPixels, toFramed, unframed, WHOLE } from './geometry';
import { erasedOnPage } from './hidden';
import { mapped } from './perspective';
import { editedSize } from './renditions';
import { boxesOf, flattened, pointsOf } from './strokes';

/** @import { Side } from '../items/sides' */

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
  /** @param {import('./geometry').UnitRect} rect */
  const inside = (rect) => overlap(toFramed(rect, side), WHOLE);

  return {
    ...side,
    ...unframed(size),
    isCleaned: false,
    brushStrokes: [],
    erasedAreas: erasedOnPage(side).flatMap((area) => inside(area) ?? []),
    masks: side.masks.flatMap(({ id, ...rect }) => {
      const mask = inside(rect);
      return mask ? { id, ...mask } : [];
    }),
    strokes: side.strokes
      .filter((stroke) => boxesOf(stroke, side).some(inside))
      .map((stroke) => ({
        ...stroke,
        points: flattened(pointsOf(stroke).map((point) => mapped(point, toFramedSpace))),
        width: (stroke.width * size.width) / framedSize(side).width,
      })),
  };
}
