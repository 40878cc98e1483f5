import { NOT_ERASED } from './erasure';
import { wholeFraming } from '../geometry/geometry';
import { FILE_COLUMNS, markLoose, unmarkLoose } from '../storage/looseFiles';
import { newId } from '../storage/newId';
import { groupedBy, insert, LIST, list } from '../storage/statements';

/** @import { Erasure } from './erasure' */
/** @import { Framing, Size, UnitRect } from '../geometry/geometry' */
/** @import { Stroke } from '../geometry/strokes' */
/** @import { Sql } from '../ports' */
/** @typedef {'question' | 'answer'} SideKind */
/** @typedef {UnitRect & { id: string }} Mask */

/**
 * One image of a question or an answer, and what the learner did to it in the Editor. No code here
 * lists its properties: a new one is stored in the column of its name, and fails without one.
 *
 * Only a draft's side has `stripPaths`. They hold a long image at the side's size, and its original
 * is then a shrunken copy.
 *
 * @typedef {Framing & Erasure & {
 *   id: string,
 *   kind: SideKind,
 *   originalPath: string,
 *   stripPaths?: string[],
 *   isCleaned: boolean,
 *   masks: Mask[],
 *   strokes: Stroke[],
 * }} Side
 */

/**
 * `writtenPath` is the edited image with its handwriting, where that was erased.
 * @typedef {Side & { editedPath: string, thumbnailPath: string, writtenPath: string | null }} SavedSide
 */

/**
 * @param {string} originalPath
 * @param {Size} size
 * @param {SideKind} kind
 * @returns {Side}
 */
export const uneditedSide = (originalPath, size, kind) => ({
  id: newId(),
  kind,
  originalPath,
  ...wholeFraming(size),
  ...NOT_ERASED,
  isCleaned: false,
  masks: [],
  strokes: [],
});

/** The columns of `sides` that say what shape a side's edited image and thumbnail have. */
export const FRAMING_COLUMNS = [
  'width',
  'height',
  'corners',
  'cropX',
  'cropY',
  'cropW',
  'cropH',
  'turns',
];

/**
 * A row with its `FRAMING_COLUMNS` made into a framing.
 * @param {any} row
 */
export const withFraming = ({ corners, cropX: x, cropY: y, cropW: w, cropH: h, ...row }) => ({
  ...row,
  corners: JSON.parse(corners),
  crop: { x, y, w, h },
});

/** @param {Record<(typeof FILE_COLUMNS)[number], string | null>} side */
const filesOf = (side) => FILE_COLUMNS.flatMap((column) => side[column] ?? []);

/**
 * @param {SavedSide} side
 * @returns {Side}
 */
export const withoutRenditions = ({ editedPath, thumbnailPath, writtenPath, ...side }) => side;

/**
 * @param {Sql} sql
 * @param {number[]} itemSeqs
 * @returns {Promise<(itemSeq: number) => SavedSide[]>} Questions first, each kind in its order.
 */
export async function readSides(sql, itemSeqs) {
  const ofItems = `itemSeq IN ${LIST}`;
  const ofSides = `sideId IN (SELECT id FROM sides WHERE ${ofItems}) ORDER BY position`;
  const [rows, masks, strokes] = await Promise.all([
    sql(`SELECT * FROM sides WHERE ${ofItems} ORDER BY position`, [list(itemSeqs)]),
    sql(`SELECT sideId, id, x, y, w, h FROM masks WHERE ${ofSides}`, [list(itemSeqs)]),
    sql(`SELECT * FROM strokes WHERE ${ofSides}`, [list(itemSeqs)]),
  ]);
  const masksOf = groupedBy(masks, 'sideId');
  const strokesOf = groupedBy(strokes, 'sideId');
  const sides = rows.map(({ position, ...side }) => ({
    ...withFraming(side),
    isCleaned: Boolean(side.isCleaned),
    erasedAreas: JSON.parse(side.erasedAreas),
    brushStrokes: [],
    masks: masksOf(side.id),
    strokes: strokesOf(side.id).map(({ position: _, ...stroke }) => ({
      ...stroke,
      points: JSON.parse(stroke.points),
      isHighlighter: Boolean(stroke.isHighlighter),
      isHidden: Boolean(stroke.isHidden),
    })),
  }));
  return groupedBy(sides, 'itemSeq');
}

/**
 * The framing of every side that was cut from a photo.
 * @param {Sql} sql
 * @param {string} originalPath
 * @returns {Promise<Framing[]>}
 */
export async function readFramingsOn(sql, originalPath) {
  const columns = FRAMING_COLUMNS.join(', ');
  const rows = await sql(`SELECT ${columns} FROM sides WHERE originalPath = ?`, [originalPath]);
  return rows.map(withFraming);
}

/**
 * The side that a file was rendered from.
 * @param {Sql} sql
 * @param {string} path
 */
export async function readSideRenderedAs(sql, path) {
  const [row] = await sql(
    'SELECT id, itemSeq FROM sides WHERE editedPath = ? OR thumbnailPath = ? OR writtenPath = ? LIMIT 1',
    [path, path, path],
  );
  const sidesOf = await readSides(sql, row ? [row.itemSeq] : []);
  return sidesOf(row?.itemSeq).find(({ id }) => id === row.id) ?? null;
}

/**
 * The files of some items that can be made again from others.
 * @param {Sql} sql
 * @param {string[]} itemIds
 * @returns {Promise<string[]>}
 */
export async function readRenditionsOf(sql, itemIds) {
  const items = await sql(`SELECT seq FROM items WHERE id IN ${LIST}`, [list(itemIds)]);
  const seqs = items.map(({ seq }) => seq);
  const sides = seqs.flatMap(await readSides(sql, seqs));
  // An item that was shared has its crops for photos.
  const photos = new Set(
    sides.flatMap(({ originalPath, erasedPath }) => [originalPath, erasedPath]),
  );
  return sides
    .flatMap(({ editedPath, thumbnailPath, writtenPath }) =>
      [editedPath, thumbnailPath, writtenPath ?? []].flat(),
    )
    .filter((path) => !photos.has(path));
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
  const numberedSides = items.flatMap(({ seq, sides }) =>
    ['question', 'answer']
      .flatMap((kind) => sides.filter((side) => side.kind === kind))
      .map((side, position) => ({ ...side, itemSeq: seq, position })),
  );
  const rows = numberedSides.map(
    ({ crop, corners, isCleaned, masks, strokes, stripPaths, brushStrokes, ...side }) => {
      const { x: cropX, y: cropY, w: cropW, h: cropH } = crop;
      const page = { corners: corners && JSON.stringify(corners), isCleaned: Number(isCleaned) };
      return {
        ...side,
        ...page,
        erasedAreas: JSON.stringify(side.erasedAreas),
        cropX,
        cropY,
        cropW,
        cropH,
      };
    },
  );
  const maskRows = numberedSides.flatMap(({ id: sideId, masks }) =>
    masks.map((mask, position) => ({ ...mask, sideId, position })),
  );
  const strokeRows = numberedSides.flatMap(({ id: sideId, strokes }) =>
    strokes.map((stroke, position) => ({
      ...stroke,
      sideId,
      position,
      points: JSON.stringify(stroke.points),
      isHighlighter: Number(stroke.isHighlighter),
      isHidden: Number(stroke.isHidden),
    })),
  );

  await insert(sql, 'sides', rows);
  await insert(sql, 'masks', maskRows);
  await insert(sql, 'strokes', strokeRows);
  await unmarkLoose(sql, numberedSides.flatMap(filesOf));
}
