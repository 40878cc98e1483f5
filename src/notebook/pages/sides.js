/** A page is a photo as it has been prepared. A side is one image of an item: a cut from a page. */

import { NOT_ERASED } from './erasure';
import { WHOLE } from '../geometry/geometry';
import { newId } from '../storage/newId';

/** @import { Erasure } from './erasure' */
/** @import { Size, UnitRect } from '../geometry/geometry' */
/** @import { Quad } from '../geometry/perspective' */
/** @import { Stroke } from '../geometry/strokes' */

/**
 * A photo with its straightening, cleaning and erasing. The size is its original's.
 *
 * Only a draft's page has `stripPaths`. They hold a long image at that size, and its original is
 * then a shrunken copy. `textLines` are null until the page has been read, and lie on the original.
 *
 * @typedef {Size & Erasure & {
 *   originalPath: string,
 *   stripPaths?: string[],
 *   corners: Quad | null,
 *   isCleaned: boolean,
 *   textLines: { corners: Quad }[] | null,
 * }} Page
 */

/**
 * An upright rectangle on a page. Under another straightening it must grow to hold the same ink, so
 * `drawn` then keeps it as the learner drew it, with the corners that the page had.
 * @typedef {UnitRect & { drawn?: UnitRect & { corners: Quad | null } }} PageRect
 */

/** @typedef {'question' | 'answer'} SideKind */
/** @typedef {PageRect & { id: string }} Mask */

/**
 * What a side takes from its page, and what is drawn on it.
 * @typedef {{ id: string, kind: SideKind, crop: PageRect, turns: number, masks: Mask[], strokes: Stroke[] }} Cut
 */

/** @typedef {Page & Cut} Side */

/**
 * `writtenPath` is the edited image with its handwriting, where that was erased.
 * @typedef {Side & { editedPath: string, thumbnailPath: string, writtenPath: string | null }} SavedSide
 */

/**
 * @param {string} originalPath
 * @param {Size} size
 * @returns {Page}
 */
export const newPage = (originalPath, { width, height }) => ({
  originalPath,
  width,
  height,
  corners: null,
  isCleaned: false,
  ...NOT_ERASED,
  textLines: null,
});

/**
 * All of a page, with nothing drawn on it.
 * @type {(kind: SideKind) => Cut}
 */
export const newCut = (kind) => ({
  id: newId(),
  kind,
  crop: WHOLE,
  turns: 0,
  masks: [],
  strokes: [],
});

/** @type {(side: Cut) => Cut} */
export const cutOf = ({ id, kind, crop, turns, masks, strokes }) => ({
  id,
  kind,
  crop,
  turns,
  masks,
  strokes,
});

/**
 * All that is not the cut's, so that a new property of a page cannot be forgotten here.
 * @type {(side: Side) => Page}
 */
export const pageOf = ({ id, kind, crop, turns, masks, strokes, ...page }) => page;

/** @type {(side: SavedSide) => Side} */
export const withoutRenditions = ({ editedPath, thumbnailPath, writtenPath, ...side }) => side;

/** @typedef {'originalPath' | 'erasedPath' | 'editedPath' | 'thumbnailPath' | 'writtenPath'} FileRole */

/** @type {FileRole[]} */
const FILE_ROLES = ['originalPath', 'erasedPath', 'editedPath', 'thumbnailPath', 'writtenPath'];

/** @type {(side: SavedSide) => string[]} */
export const filesOf = (side) => FILE_ROLES.flatMap((role) => side[role] ?? []);

/** @type {(side: SavedSide, replace: (path: string) => string) => SavedSide} */
export const withFilesReplaced = (side, replace) => ({
  ...side,
  ...Object.fromEntries(FILE_ROLES.map((role) => [role, side[role] && replace(side[role])])),
});

/**
 * Whether a side came in a shared ZIP, and so has its crop for a photo.
 * @param {SavedSide} side
 */
export const isCropOnly = ({ originalPath, editedPath, writtenPath }) =>
  originalPath === editedPath || originalPath === writtenPath;

/**
 * The files of some sides that can be made again from others.
 * @param {SavedSide[]} sides
 */
export function renditionsOf(sides) {
  const photos = new Set(
    sides.flatMap(({ originalPath, erasedPath }) => [originalPath, erasedPath]),
  );
  return sides.flatMap(filesOf).filter((path) => !photos.has(path));
}
