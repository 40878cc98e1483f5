import { imageMeta } from 'image-meta';

/** How much of a JPEG `isSmallThumbnail` needs. */
export const HEADER_BYTES = 2048;

/**
 * The first release made thumbnails 240 px long. An upgrade and an import leave such a one out, and
 * it is made again, larger, when it is first shown.
 * @param {Uint8Array} header
 */
export function isSmallThumbnail(header) {
  try {
    const { width = 0, height = 0 } = imageMeta(header);
    return Math.max(width, height) === 240;
  } catch {
    return false;
  }
}
