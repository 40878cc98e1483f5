/**
 * A long screenshot would smear if it were shrunk to a stored image's size. So a draft holds it in
 * strips, and Save keeps the stretch around the crop as the question's original.
 */

import { clamp, fromPixels, pageSize, pixelCrop } from '../geometry/geometry';
import { LIMITS } from '../limits';

/** @import { Framing, Size, UnitRect } from '../geometry/geometry' */

// Neighbouring strips share this many pixels, so that no seam shows where they are scaled.
const SHARED = 32;

/** @param {Size} size */
export const isLong = ({ width, height }) =>
  Math.max(width, height) > Math.max(LIMITS.imageEdge, LIMITS.longShape * Math.min(width, height));

/**
 * The size at which a long image is held.
 * @param {Size} size
 * @returns {Size}
 */
export function keptSize({ width, height }) {
  const scale = Math.min(
    1,
    LIMITS.imageEdge / Math.min(width, height),
    LIMITS.longImageEdge / Math.max(width, height),
  );
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

/**
 * Parts of an image, end to end, none too long to store.
 * @param {Size} size
 * @returns {UnitRect[]}
 */
export function stripsOf(size) {
  const { width, height } = size;
  const length = Math.max(width, height);
  const stride = LIMITS.imageEdge - SHARED;
  const count = isLong(size) ? Math.ceil((length - SHARED) / stride) : 1;
  return Array.from({ length: count }, (_, n) => {
    const start = n * stride;
    const span = n === count - 1 ? length - start : LIMITS.imageEdge;
    return fromPixels(
      width > height
        ? { x: start, y: 0, w: span, h: height }
        : { x: 0, y: start, w: width, h: span },
      size,
    );
  });
}

/**
 * As much of the page around the crop as one image holds, and at least the crop.
 * @param {Framing} framing
 * @returns {UnitRect}
 */
export function stretchAround(framing) {
  const page = pageSize(framing);
  const crop = pixelCrop(framing);
  /** @type {(start: number, length: number, limit: number) => number[]} */
  function along(start, length, limit) {
    const span = clamp(LIMITS.imageEdge, length, limit);
    return [clamp(Math.round(start + (length - span) / 2), 0, limit - span), span];
  }
  const [x, w] = along(crop.x, crop.w, page.width);
  const [y, h] = along(crop.y, crop.h, page.height);
  return fromPixels({ x, y, w, h }, page);
}
