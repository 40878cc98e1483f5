import { FILE_COLUMNS, markLoose, unmarkLoose } from '../storage/looseFiles';
import { groupedBy, insert, LIST, list } from '../storage/statements';

/** @import { Framing, UnitRect } from '../images/geometry' */
/** @import { Sql } from '../ports' */
/** @typedef {'question' | 'answer'} SideKind */
/** @typedef {UnitRect & { id: string }} Mask */

/**
 * One image of a question or an answer, and what the learner did to it in the Editor. No code here
 * lists its properties: a new one is stored in the column of its name, and fails without one.
 * @typedef {Framing & { id: string, kind: SideKind, originalPath: string, masks: Mask[] }} Side
 */

/** @typedef {Side & { editedPath: string, thumbnailPath: string }} SavedSide */

/** @param {Record<(typeof FILE_COLUMNS)[number], string>} side */
export const filesOf = (side) => FILE_COLUMNS.map((column) => side[column]);

/**
 * @param {SavedSide} side
 * @returns {Side}
 */
export const withoutRenditions = ({ editedPath, thumbnailPath, ...side }) => side;

/**
 * @param {Sql} sql
 * @param {number[]} itemSeqs
 * @returns {Promise<(itemSeq: number) => SavedSide[]>} Questions first, each kind in its order.
 */
export async function readSides(sql, itemSeqs) {
  const ofItems = `itemSeq IN ${LIST}`;
  const [rows, masks] = await Promise.all([
    sql(`SELECT * FROM sides WHERE ${ofItems} ORDER BY position`, [list(itemSeqs)]),
    sql(
      `SELECT sideId, id, x, y, w, h FROM masks
       WHERE sideId IN (SELECT id FROM sides WHERE ${ofItems}) ORDER BY position`,
      [list(itemSeqs)],
    ),
  ]);
  const masksOf = groupedBy(masks, 'sideId');
  const sides = rows.map(({ position, cropX: x, cropY: y, cropW: w, cropH: h, ...side }) => ({
    ...side,
    crop: { x, y, w, h },
    masks: masksOf(side.id),
  }));
  return groupedBy(sides, 'itemSeq');
}

/**
 * The side that a file was rendered from.
 * @param {Sql} sql
 * @param {string} path
 */
export async function readSideRenderedAs(sql, path) {
  const [row] = await sql(
    'SELECT id, itemSeq FROM sides WHERE editedPath = ? OR thumbnailPath = ? LIMIT 1',
    [path, path],
  );
  const sidesOf = await readSides(sql, row ? [row.itemSeq] : []);
  return sidesOf(row?.itemSeq).find(({ id }) => id === row.id) ?? null;
}

/**
 * Files that no other side names become loose.
 * @param {Sql} sql
 * @param {number[]} itemSeqs
 */
export async function removeSides(sql, itemSeqs) {
  const removed = await sql(
    `DELETE FROM sides WHERE itemSeq IN ${LIST} RETURNING ${FILE_COLUMNS.join(', ')}`,
    [list(itemSeqs)],
  );
  await markLoose(sql, removed.flatMap(filesOf));
}

/**
 * @param {Sql} sql
 * @param {{ seq: number, sides: SavedSide[] }[]} items Which have no sides yet.
 */
export async function writeSides(sql, items) {
  const placed = items.flatMap(({ seq, sides }) =>
    ['question', 'answer']
      .flatMap((kind) => sides.filter((side) => side.kind === kind))
      .map((side, position) => ({ ...side, itemSeq: seq, position })),
  );
  const rows = placed.map(({ crop, masks, ...side }) => {
    const { x: cropX, y: cropY, w: cropW, h: cropH } = crop;
    return { ...side, cropX, cropY, cropW, cropH };
  });
  const maskRows = placed.flatMap(({ id: sideId, masks }) =>
    masks.map((mask, position) => ({ ...mask, sideId, position })),
  );

  await insert(sql, 'sides', rows);
  await insert(sql, 'masks', maskRows);
  await unmarkLoose(sql, placed.flatMap(filesOf));
}
