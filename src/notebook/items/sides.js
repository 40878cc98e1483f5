import { insert } from '../storage/database';
import { markLoose, unmarkLoose } from '../storage/looseFiles';

/** @import { Framing, Rect } from '../images/geometry' */
/** @import { Sql } from '../ports' */
/** @typedef {'question' | 'answer'} SideKind */
/** @typedef {Rect & { id: string }} Mask */

/**
 * One image of a question or an answer, and what the learner did to it in the Editor.
 * @typedef {Framing & { id: string, kind: SideKind, originalPath: string, masks: Mask[] }} Side
 */

/** @typedef {Side & { editedPath: string, thumbnailPath: string }} SavedSide */

/** @param {Pick<SavedSide, 'originalPath' | 'editedPath' | 'thumbnailPath'>} side */
const filesOf = (side) => [side.originalPath, side.editedPath, side.thumbnailPath];

/**
 * @param {Sql} sql
 * @param {number} itemSeq
 * @returns {Promise<SavedSide[]>} Questions first, each kind in its order.
 */
export async function readSides(sql, itemSeq) {
  const rows = await sql(
    `SELECT id, kind, originalPath, editedPath, thumbnailPath, width, height, turns,
            cropX, cropY, cropW, cropH
     FROM sides WHERE itemSeq = ? ORDER BY position`,
    [itemSeq],
  );
  const sides = [];
  for (const { cropX: x, cropY: y, cropW: w, cropH: h, ...side } of rows) {
    const masks = await sql('SELECT id, x, y, w, h FROM masks WHERE sideId = ? ORDER BY position', [
      side.id,
    ]);
    sides.push({ ...side, crop: { x, y, w, h }, masks });
  }
  return sides;
}

/**
 * Replaces an item's sides. Files that it no longer names become loose.
 * @param {Sql} sql
 * @param {number} itemSeq
 * @param {SavedSide[]} sides
 */
export async function writeSides(sql, itemSeq, sides) {
  const removed = await sql(
    'DELETE FROM sides WHERE itemSeq = ? RETURNING originalPath, editedPath, thumbnailPath',
    [itemSeq],
  );
  await markLoose(sql, removed.flatMap(filesOf));
  await unmarkLoose(sql, sides.flatMap(filesOf));

  const ordered = [
    ...sides.filter((side) => side.kind === 'question'),
    ...sides.filter((side) => side.kind === 'answer'),
  ];
  for (const [position, { crop, masks, ...side }] of ordered.entries()) {
    const { x: cropX, y: cropY, w: cropW, h: cropH } = crop;
    await insert(sql, 'sides', { ...side, itemSeq, position, cropX, cropY, cropW, cropH });
    for (const [maskPosition, mask] of masks.entries()) {
      await insert(sql, 'masks', { ...mask, sideId: side.id, position: maskPosition });
    }
  }
}
