import { fit, framedSize, pageSize, WHOLE } from '../../geometry/geometry';
import { editedSize } from '../../images/renditions';
import { A4 } from '../a4';

/** @import { Framing, Size, UnitRect } from '../../geometry/geometry' */

// A small image is seldom a whole page, and would only blur.
const FEWEST_DPI = 100;

// An image that would shrink further than this to fit a page is split instead.
const SMALLEST_SHARE = 0.6;

// Each part repeats the end of the last, so that a line at the cut is whole on one of them.
const OVERLAP = 28;

/**
 * About the size that a crop had on paper, taking its photo to be as wide as A4.
 * @param {Framing} framing
 * @param {number} widest
 * @returns {Size}
 */
function naturalSize(framing, widest) {
  const page = pageSize(framing);
  const crop = framedSize(framing);
  const share = crop.width / (framing.turns % 2 === 0 ? page.width : page.height);
  const width = Math.min(share * A4.width, (editedSize(framing).width * 72) / FEWEST_DPI, widest);
  return { width, height: (width * crop.height) / crop.width };
}

/**
 * How large to print an image: whole or, if it is far taller than the room, in parts.
 * @param {Framing} framing
 * @param {Size} room
 * @param {number} pageHeight The room for each part after the first.
 * @returns {(Size & { part: UnitRect })[]}
 */
export function printedSizes(framing, room, pageHeight) {
  const { width, height } = naturalSize(framing, room.width);
  if (height * SMALLEST_SHARE <= room.height) {
    return [{ ...fit({ width, height }, { width, height: room.height }), part: WHOLE }];
  }
  const parts = [];
  for (let top = 0, most = room.height; top + OVERLAP < height; most = pageHeight) {
    const span = Math.min(most, height - top);
    parts.push({ width, height: span, part: { x: 0, y: top / height, w: 1, h: span / height } });
    top += most - OVERLAP;
  }
  return parts;
}
