/** The three JPEGs kept for each side, described once for both codecs. */

import { coversOf, fit, framedSize, MASK_COLOUR, placementOf, unframed } from './geometry';
import { LIMITS } from '../limits';

/** @import { Framing, Size, UnitRect } from './geometry' */
/** @import { Side } from '../items/sides' */
/** @import { JpegRecipe } from '../ports' */

const THUMBNAIL_EDGE = 240;

/**
 * @param {Framing} framing
 * @param {number} longEdge Never enlarges.
 * @param {UnitRect[]} masks
 * @returns {JpegRecipe}
 */
function recipe(framing, longEdge, masks) {
  const full = framedSize(framing);
  const { width, height } = fit(full, {
    width: Math.min(full.width, longEdge),
    height: Math.min(full.height, longEdge),
  });
  const size = { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };

  return {
    size,
    background: '#FFFFFF',
    placement: placementOf(framing, size),
    isMuchSmaller: width < full.width / 2,
    covers: coversOf(masks, framing, size),
    coverColour: MASK_COLOUR,
    quality: 0.88,
  };
}

/** @param {Size} photo */
export const originalRecipe = (photo) => recipe(unframed(photo), LIMITS.imageEdge, []);

/** How to make each file of a side from its original. */
export const RENDITIONS = {
  /** @param {Side} side */
  editedPath: (side) => recipe(side, LIMITS.imageEdge, []),

  /**
   * Masks are painted into the file, so no list can show the answer, however its rows are recycled.
   * @param {Side} side
   */
  thumbnailPath: (side) => recipe(side, THUMBNAIL_EDGE, side.masks),
};
