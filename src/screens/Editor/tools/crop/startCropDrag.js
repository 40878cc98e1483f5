import { framedSize, WHOLE } from '../../../../notebook/geometry/geometry';
import { a4RatioFor, a4Within, dragRect, drawRect, gripAt } from '../dragging';
import { between, fromShown, isTap, REACH, toShown } from '../shown';

/** @import { PixelRect, UnitRect } from '../../../../notebook/geometry/geometry' */
/** @import { DraftSide as Side } from '../../../../notebook/drafts/drafts' */
/** @import { Drag, DragStart, State } from '../tool' */

const SMALLEST = 20;
// Where a drag more likely draws, only a touch on the bracket itself takes hold of it.
const SHORT_REACH = 15;
// A drag across this share of the page goes around a question.
const WIDE = 0.4;

/**
 * The largest A4 crop in the middle of another.
 * @param {UnitRect} crop
 * @param {Side} side
 */
export function a4Crop(crop, side) {
  const framing = { ...side, crop: WHOLE };
  const shown = { framing, size: framedSize(framing) };
  return fromShown(a4Within(toShown(crop, shown)), shown);
}

/**
 * Whether the crop is still the one that the Editor chose: the whole page, or its A4 part.
 * @param {Pick<State, 'side' | 'isA4'>} state
 */
export function isUncropped({ side, isA4 }) {
  const { w, h } = isA4 ? a4Crop(WHOLE, side) : WHOLE;
  return side.crop.w > w - 1e-6 && side.crop.h > h - 1e-6;
}

/** @param {PixelRect | null} rect */
const areaOf = (rect) => (rect ? rect.w * rect.h : 0);

/**
 * Takes an edge or a corner of the crop, or moves it, or outside it draws a new one.
 *
 * Questions start at the paper's edge, so on an uncropped page a drag draws wherever it starts. From
 * a corner it may mean either, and it trims only while it is short and leaves the larger part.
 *
 * @param {DragStart} start
 * @returns {Drag}
 */
export function startCropDrag({ side, isA4, shown, scale, from }) {
  const rect = toShown(side.crop, shown);
  const isFirst = isUncropped({ side, isA4 });
  const grip = gripAt(rect, from, (isFirst ? SHORT_REACH : REACH) / scale);
  const holds = grip && (!isFirst || (grip.x !== 0 && grip.y !== 0));

  /** @param {{ w: number, h: number }} shape */
  const rulesFor = (shape) => ({
    bounds: shown.size,
    smallest: SMALLEST / scale,
    ratio: isA4 ? a4RatioFor(shape) : undefined,
  });

  return {
    moveTo(to) {
      const delta = between(from, to);
      const isStill = delta.x === 0 && delta.y === 0;
      const resized = holds && !isStill ? dragRect(rect, grip, delta, rulesFor(rect)) : null;
      const draws = (isFirst || !holds) && !isTap(from, to, scale);
      const shape = { w: Math.abs(delta.x), h: Math.abs(delta.y) };
      const fresh = draws ? drawRect(from, to, rulesFor(shape)) : null;
      const isAround = fresh && (fresh.w > WIDE * rect.w || areaOf(fresh) > areaOf(resized));
      const crop = isAround ? fresh : resized;
      return crop ? { side: { ...side, crop: fromShown(crop, shown) } } : {};
    },
  };
}
