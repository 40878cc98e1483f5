/** The first release made thumbnails 240 px long. Each is known by its size, when it is opened. */

import { imageMeta } from 'image-meta';

import { framedSize } from '../geometry/geometry';

/** @import { SavedSide } from '../pages/sides' */
/** @import { OpenFile } from '../ports' */

const SMALL_EDGE = 240;
const MOST_BYTES = 60_000;
const HEADER_BYTES = 2048;

/**
 * Costs one short read, and no query.
 * @param {OpenFile} file
 */
export async function mayBeSmallThumbnail(file) {
  if (file.byteLength > MOST_BYTES) {
    return false;
  }
  const header = await file.read(0, Math.min(HEADER_BYTES, file.byteLength));
  try {
    const { width = 0, height = 0 } = imageMeta(header);
    return Math.max(width, height) === SMALL_EDGE;
  } catch {
    return false;
  }
}

/**
 * @param {OpenFile} file
 * @param {string} path
 * @param {SavedSide} side
 */
export async function isSmallThumbnail(file, path, side) {
  const { width, height } = framedSize(side);
  return (
    path === side.thumbnailPath && Math.max(width, height) > SMALL_EDGE && mayBeSmallThumbnail(file)
  );
}
