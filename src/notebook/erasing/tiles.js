/** How a photo is cut up for the model. model/README.md gives the contract. */

import { LIMITS } from '../limits';

/** @import { PixelRect, Size } from '../geometry/geometry' */

/**
 * A square of the original, on whole pixels so that neighbours meet without a seam.
 * @typedef {{ x: number, y: number, edge: number }} Tile
 */

/** The model looks at `INPUT` pixels each way, and patches the middle `PATCH` of them. */
export const INPUT = 512;
export const PATCH = 448;

const PROBE_EDGE = 1024;
const ENOUGH_PRINT = 1500;
const USUAL_ZOOM = 1.5;
const LARGEST_SCALE = 3;
const LONGEST_EDGE = 2688;
// A patch fades out over its last pixel, which must lie off the photo.
const OVERHANG = 2;

/** @param {Size} photo A long screenshot is treated as so many pages. */
const pageEdge = ({ width, height }) => Math.min(Math.max(width, height), LIMITS.imageEdge);

/**
 * @param {Tile} tile
 * @returns {PixelRect}
 */
export const boxOf = ({ x, y, edge }) => ({ x, y, w: edge, h: edge });

/**
 * The tile from which the size of a photo's type is judged.
 * @param {Size} photo
 * @returns {Tile}
 */
export function probeOf(photo) {
  const edge = PATCH * Math.max(1, pageEdge(photo) / PROBE_EDGE);
  return { x: (photo.width - edge) / 2, y: (photo.height - edge) / 2, edge };
}

/**
 * The edge of the tiles that show the model its type at the size that it was trained on.
 * @param {Size} photo
 * @param {{ zoom: number, printPixels: number }} probed
 */
export function tileEdgeFor(photo, { zoom, printPixels }) {
  const wanted = (PATCH / probeOf(photo).edge) * (printPixels >= ENOUGH_PRINT ? zoom : USUAL_ZOOM);
  return Math.round(PATCH / Math.min(wanted, LARGEST_SCALE, LONGEST_EDGE / pageEdge(photo)));
}

/**
 * @param {Size} photo
 * @param {number} edge
 * @returns {Tile[]}
 */
export function tilesOf({ width, height }, edge) {
  /** @param {number} length */
  const starts = (length) => Array.from({ length: Math.ceil(length / edge) }, (_, n) => n * edge);
  return starts(height).flatMap((y) => starts(width).map((x) => ({ x, y, edge })));
}

/**
 * What the model is shown for a tile. One that hangs over the photo's far edge is drawn back, since
 * a sliver cannot be judged alone. It moves by the model's whole pixels, so its patch stays sharp.
 * @param {Tile} tile
 * @param {Size} photo
 * @returns {Tile}
 */
export function viewOf({ x, y, edge }, { width, height }) {
  const pixel = edge / PATCH;
  /** @type {(start: number, length: number) => number} */
  const drawnBack = (start, length) => {
    const spare = Math.min(start, start + edge - length - OVERHANG * pixel);
    return start - Math.max(0, Math.floor(spare / pixel)) * pixel;
  };
  return { x: drawnBack(x, width), y: drawnBack(y, height), edge };
}
