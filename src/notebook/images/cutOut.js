import { framedSize, toFramed, unframed } from './geometry';

/** @import { Side } from '../items/sides' */

/**
 * The same side, as if its edited image were its original. Masks outside the crop are dropped.
 * @template {Side} S
 * @param {S} side
 * @returns {S}
 */
export function cutOut(side) {
  const masks = side.masks
    .map((mask) => ({ id: mask.id, ...toFramed(mask, side) }))
    .filter(({ x, y, w, h }) => x < 1 && y < 1 && x + w > 0 && y + h > 0)
    .map(({ id, x, y, w, h }) => {
      const [left, top] = [Math.max(x, 0), Math.max(y, 0)];
      return { id, x: left, y: top, w: Math.min(x + w, 1) - left, h: Math.min(y + h, 1) - top };
    });
  return { ...side, ...unframed(framedSize(side)), masks };
}
