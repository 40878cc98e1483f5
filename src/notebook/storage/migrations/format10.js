import { inParallel } from '../../inParallel';
import { openWholeJpeg } from '../jpegFiles';
import { HEADER_BYTES, isSmallThumbnail } from '../smallThumbnails';

/** @import { Files, Sql } from '../../ports' */

const PAGE_COLUMNS = [
  'originalPath',
  'width',
  'height',
  'corners',
  'isCleaned',
  'erasedPath',
  'erasedAreas',
];
// Earlier patches do not say how their photo was turned, so only their own strokes use them.
const UNKNOWN_TURNS = -1;
const FILES_AT_ONCE = 32;

/** @type {(sql: Sql, itemId: string) => Promise<object | undefined>} */
async function readFields(sql, itemId) {
  /** @type {(links: string, names: string, column: string) => string} */
  const namesIn = (links, names, column) => `json((
    SELECT json_group_array(name ORDER BY position) FROM ${links} JOIN ${names} n ON n.id = ${column}
    WHERE itemSeq = i.seq))`;
  const [row] = await sql(
    `SELECT json_object(
       'subject', s.name, 'learningContent', coalesce(c.name, ''),
       'reasons', ${namesIn('itemReasons', 'reasons', 'reasonId')},
       'tags', ${namesIn('itemTags', 'tags', 'tagId')},
       'questionText', questionText, 'answerText', answerText, 'note', note) AS json
     FROM items i JOIN subjects s ON s.id = i.subjectId
     LEFT JOIN learningContents c ON c.id = i.learningContentId WHERE i.id = ?`,
    [itemId],
  );
  return row && JSON.parse(row.json);
}

/**
 * A draft was one item, each of whose sides had a page of its own. One that cannot be read is left
 * as it is, for the app to save its photos.
 * @param {Sql} sql
 */
async function splitDraft(sql) {
  const [row] = await sql(`SELECT json FROM draft WHERE json_valid(json, 1)`);
  const old = row && JSON.parse(row.json);
  /** @param {any} side */
  const isSide = (side) => Array.isArray(side?.brushStrokes);
  if (!Array.isArray(old?.sides) || !old.sides.every(isSide)) {
    return;
  }

  const { itemId, isEdit, values, sides, earlierCrops, fromItemId, ...rest } = old;
  const pages = [];
  const cuts = [];
  for (const { id, kind, crop, turns, masks, strokes, ...page } of sides) {
    const brushStrokes = [...page.brushStrokes].map((stroke) => ({
      ...stroke,
      turns: UNKNOWN_TURNS,
    }));
    pages.push({ ...page, id, brushStrokes, textLines: null });
    cuts.push({ id, kind, crop, turns, masks, strokes, pageId: id });
  }
  const { originalPath } = pages.find(({ id }) => id === old.firstSideId) ?? {};
  const earlierCuts = (originalPath && Array.isArray(earlierCrops) ? earlierCrops : []).map(
    (earlier) => ({ ...earlier, originalPath, turns: 0, masks: [] }),
  );
  const storedFields = isEdit ? await readFields(sql, String(itemId)) : undefined;
  const questions = [{ itemId, isEdit, values, cuts, storedFields }];
  const draft = { ...rest, pages, questions, openItemId: itemId, earlierCuts };
  await sql('UPDATE draft SET json = ?', [JSON.stringify(draft)]);
}

/**
 * Removes the small thumbnails of format 1, where there is an original to make them again from. A side
 * that has any later kind of edit has had its thumbnail made since.
 * @param {Sql} sql
 * @param {Files} files
 */
async function removeSmallThumbnails(sql, files) {
  const sides = await sql(
    `SELECT thumbnailPath, originalPath FROM sides JOIN pages ON seq = pageSeq
     WHERE corners IS NULL AND NOT isCleaned AND erasedPath IS NULL
     AND thumbnailPath NOT IN (originalPath, editedPath)
     AND max(width * cropW, height * cropH) > 241`,
  );
  await inParallel(sides, FILES_AT_ONCE, async ({ thumbnailPath, originalPath }) => {
    const file = await files.open(thumbnailPath);
    const header = await file
      ?.read(0, Math.min(HEADER_BYTES, file.byteLength))
      .finally(file.release);
    const original =
      header && isSmallThumbnail(header) && (await openWholeJpeg(files, originalPath));
    if (original) {
      original.release();
      await files.remove(thumbnailPath);
    }
  });
}

/** Pages, masks and crops that remember where they were drawn, and patches for each way up. */
export const FORMAT_10 = [
  `CREATE TABLE pages (
    seq INTEGER PRIMARY KEY,
    originalPath TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    corners TEXT,
    isCleaned INTEGER NOT NULL,
    erasedPath TEXT,
    erasedAreas TEXT NOT NULL,
    textLines TEXT
  ) STRICT`,
  `INSERT INTO pages (${PAGE_COLUMNS}) SELECT DISTINCT ${PAGE_COLUMNS} FROM sides`,
  'CREATE INDEX pagesByOriginal ON pages (originalPath)',
  'CREATE INDEX pagesByErased ON pages (erasedPath) WHERE erasedPath IS NOT NULL',

  // Making the table anew would cascade to its masks and strokes.
  'ALTER TABLE sides ADD COLUMN pageSeq INTEGER REFERENCES pages',
  `UPDATE sides SET pageSeq = (SELECT seq FROM pages WHERE pages.originalPath = sides.originalPath
     AND ${PAGE_COLUMNS.map((column) => `pages.${column} IS sides.${column}`).join(' AND ')})`,
  'CREATE INDEX sidesByPage ON sides (pageSeq)',
  'DROP INDEX sidesByOriginal',
  'DROP INDEX sidesByErased',
  ...PAGE_COLUMNS.map((column) => `ALTER TABLE sides DROP COLUMN ${column}`),

  'ALTER TABLE sides ADD COLUMN cropDrawn TEXT',
  'ALTER TABLE masks ADD COLUMN drawn TEXT',

  'ALTER TABLE patches RENAME TO earlierPatches',
  `CREATE TABLE patches (
    originalPath TEXT NOT NULL,
    turns INTEGER NOT NULL,
    x INTEGER NOT NULL,
    y INTEGER NOT NULL,
    edge INTEGER NOT NULL,
    png BLOB,
    PRIMARY KEY (originalPath, turns, x, y)
  ) STRICT`,
  `INSERT INTO patches SELECT originalPath, ${UNKNOWN_TURNS}, x, y, edge, png FROM earlierPatches`,
  'DROP TABLE earlierPatches',

  splitDraft,
  removeSmallThumbnails,
];
