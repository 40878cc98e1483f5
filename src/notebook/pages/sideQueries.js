/** Sides and their pages, as rows. Each property is stored in the column of its name, and fails without one. */

import { cutOf, filesOf, pageOf, withoutRenditions } from './sides';
import { FILE_COLUMNS, markLoose, unmarkLoose } from '../storage/looseFiles';
import { newId } from '../storage/newId';
import { groupedBy, insert, LIST, list } from '../storage/statements';

/** @import { Page, SavedSide } from './sides' */
/** @import { Sql } from '../ports' */

const WITH_PAGES = 'sides CROSS JOIN pages ON pages.seq = pageSeq';

/** The columns of a side and its page that say what shape its edited image and thumbnail have. */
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

/** @param {unknown} value */
const jsonOrNull = (value) => (value ? JSON.stringify(value) : null);

/** @type {<R extends object>(rect: R, drawn?: string | null) => R} */
const withDrawn = (rect, drawn) => (drawn ? { ...rect, drawn: JSON.parse(drawn) } : rect);

/**
 * A row with its `FRAMING_COLUMNS` made into a framing.
 * @param {any} row
 */
export const withFraming = ({
  corners,
  cropX: x,
  cropY: y,
  cropW: w,
  cropH: h,
  cropDrawn,
  ...row
}) => ({
  ...row,
  corners: JSON.parse(corners),
  crop: withDrawn({ x, y, w, h }, cropDrawn),
});

/** @type {(row: any, columns: readonly string[]) => string[]} */
const filesIn = (row, columns) => columns.flatMap((column) => row[column] ?? []);

/**
 * @param {Sql} sql
 * @param {number[]} itemSeqs
 * @returns {Promise<(itemSeq: number) => SavedSide[]>} Questions first, each kind in its order.
 */
export async function readSides(sql, itemSeqs) {
  const ofItems = `itemSeq IN ${LIST}`;
  const ofSides = `sideId IN (SELECT id FROM sides WHERE ${ofItems}) ORDER BY position`;
  const [rows, masks, strokes] = await Promise.all([
    sql(`SELECT * FROM ${WITH_PAGES} WHERE ${ofItems} ORDER BY position`, [list(itemSeqs)]),
    sql(`SELECT * FROM masks WHERE ${ofSides}`, [list(itemSeqs)]),
    sql(`SELECT * FROM strokes WHERE ${ofSides}`, [list(itemSeqs)]),
  ]);
  const masksOf = groupedBy(masks, 'sideId');
  const strokesOf = groupedBy(strokes, 'sideId');
  const sides = rows.map(({ position, seq, pageSeq, ...side }) => ({
    ...withFraming(side),
    isCleaned: Boolean(side.isCleaned),
    erasedAreas: JSON.parse(side.erasedAreas),
    brushStrokes: [],
    textLines: JSON.parse(side.textLines),
    masks: masksOf(side.id).map(({ position: _, drawn, ...mask }) => withDrawn(mask, drawn)),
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
 * Every side of the items that a query of `itemSeq` finds.
 * @type {(sql: Sql, query: string, params: string[]) => Promise<SavedSide[]>}
 */
async function readSidesOfFound(sql, query, params) {
  const seqs = (await sql(query, params)).map(({ itemSeq }) => itemSeq);
  return seqs.flatMap(await readSides(sql, seqs));
}

/**
 * Every side that was cut from some photos, oldest first.
 * @param {Sql} sql
 * @param {string[]} originalPaths
 */
export async function readSidesOn(sql, originalPaths) {
  const query = `SELECT DISTINCT itemSeq FROM pages CROSS JOIN sides ON pageSeq = seq
                 WHERE originalPath IN ${LIST} ORDER BY +itemSeq`;
  const sides = await readSidesOfFound(sql, query, [list(originalPaths)]);
  return sides.filter(({ originalPath }) => originalPaths.includes(originalPath));
}

/**
 * The side that a file was rendered from.
 * @param {Sql} sql
 * @param {string} path
 */
export async function readSideRenderedAs(sql, path) {
  const isNamed = FILE_COLUMNS.sides.map((column) => `${column} = ?`).join(' OR ');
  const query = `SELECT itemSeq FROM sides WHERE ${isNamed} LIMIT 1`;
  const sides = await readSidesOfFound(
    sql,
    query,
    FILE_COLUMNS.sides.map(() => path),
  );
  return sides.find((side) => filesIn(side, FILE_COLUMNS.sides).includes(path)) ?? null;
}

/**
 * A page goes with its last side. Files that nothing else names become loose.
 * @param {Sql} sql
 * @param {number[]} itemSeqs
 */
export async function removeSides(sql, itemSeqs) {
  const sides = await sql(
    `DELETE FROM sides WHERE itemSeq IN ${LIST} RETURNING pageSeq, ${FILE_COLUMNS.sides.join(', ')}`,
    [list(itemSeqs)],
  );
  const pages = await sql(
    `DELETE FROM pages WHERE seq IN ${LIST} AND NOT EXISTS (SELECT 1 FROM sides WHERE pageSeq = seq)
     RETURNING ${FILE_COLUMNS.pages.join(', ')}`,
    [list(sides.map(({ pageSeq }) => pageSeq))],
  );
  await markLoose(sql, [
    ...sides.flatMap((side) => filesIn(side, FILE_COLUMNS.sides)),
    ...pages.flatMap((page) => filesIn(page, FILE_COLUMNS.pages)),
  ]);
}

/** @param {Page} page */
const pageRowOf = ({ stripPaths, brushStrokes, ...page }) => ({
  ...page,
  corners: jsonOrNull(page.corners),
  isCleaned: Number(page.isCleaned),
  erasedAreas: JSON.stringify(page.erasedAreas),
  textLines: jsonOrNull(page.textLines),
});

/**
 * Finds the row of each page, and adds those that are new. A row is never changed: a page that has
 * been worked on since is another row, so a saved question never changes because another did.
 * @param {Sql} sql
 * @param {Page[]} pages
 * @returns {Promise<number[]>} The `seq` of each.
 */
async function ensurePages(sql, pages) {
  /** @param {Record<string, unknown>} row */
  const keyOf = (row) => JSON.stringify(row, Object.keys(row).sort());
  const found = await sql(`SELECT * FROM pages WHERE originalPath IN ${LIST}`, [
    list(pages.map(({ originalPath }) => originalPath)),
  ]);
  const seqOf = new Map(found.map(({ seq, ...row }) => [keyOf(row), seq]));
  let [{ lastSeq }] = await sql('SELECT coalesce(max(seq), 0) AS lastSeq FROM pages');

  /** @type {import('../storage/statements').TableRow[]} */
  const added = [];
  const seqs = pages.map(pageRowOf).map((row) => {
    const key = keyOf(row);
    if (!seqOf.has(key)) {
      seqOf.set(key, ++lastSeq);
      added.push({ seq: lastSeq, ...row });
    }
    return seqOf.get(key);
  });
  await insert(sql, 'pages', added);
  return seqs;
}

/**
 * A side keeps its id unless another has it, as a second version of its item may.
 * @template {{ side: SavedSide }} Placed
 * @param {Sql} sql
 * @param {Placed[]} all
 */
async function withFreeIds(sql, all) {
  const rows = await sql(`SELECT id FROM sides WHERE id IN ${LIST}`, [
    list(all.map(({ side }) => side.id)),
  ]);
  const taken = new Set(rows.map(({ id }) => id));
  return all.map((placed) => {
    const id = taken.has(placed.side.id) ? newId() : placed.side.id;
    taken.add(id);
    return { ...placed, side: { ...placed.side, id } };
  });
}

/**
 * @param {Sql} sql
 * @param {{ seq: number, sides: SavedSide[] }[]} items Which have no sides yet.
 */
export async function writeSides(sql, items) {
  const inOrder = items.flatMap(({ seq: itemSeq, sides }) =>
    ['question', 'answer']
      .flatMap((kind) => sides.filter((side) => side.kind === kind))
      .map((side, position) => ({ side, itemSeq, position })),
  );
  if (inOrder.length === 0) {
    return;
  }
  const all = await withFreeIds(sql, inOrder);
  const pageSeqs = await ensurePages(
    sql,
    all.map(({ side }) => pageOf(withoutRenditions(side))),
  );

  const sideRows = all.map(({ side, ...place }, n) => {
    const { crop, masks, strokes, ...cut } = cutOf(side);
    const { editedPath, thumbnailPath, writtenPath } = side;
    return {
      ...cut,
      ...place,
      ...{ pageSeq: pageSeqs[n], editedPath, thumbnailPath, writtenPath },
      ...{ cropX: crop.x, cropY: crop.y, cropW: crop.w, cropH: crop.h },
      cropDrawn: jsonOrNull(crop.drawn),
    };
  });
  const maskRows = all.flatMap(({ side: { id: sideId, masks } }) =>
    masks.map((mask, position) => ({ ...mask, sideId, position, drawn: jsonOrNull(mask.drawn) })),
  );
  const strokeRows = all.flatMap(({ side: { id: sideId, strokes } }) =>
    strokes.map((stroke, position) => ({
      ...stroke,
      sideId,
      position,
      points: JSON.stringify(stroke.points),
      isHighlighter: Number(stroke.isHighlighter),
      isHidden: Number(stroke.isHidden),
    })),
  );

  await insert(sql, 'sides', sideRows);
  await insert(sql, 'masks', maskRows);
  await insert(sql, 'strokes', strokeRows);

  await unmarkLoose(
    sql,
    all.flatMap(({ side }) => filesOf(side)),
  );
}
