import { NAME_KINDS } from '../names/kinds';
import { readSides } from '../pages/sideQueries';
import { groupedBy, LIST, list } from '../storage/statements';

/** @import { Fields } from './fields' */
/** @import { SavedSide } from '../pages/sides' */
/** @import { Sql } from '../ports' */
/** @import { Schedule } from '../review/schedule' */

/**
 * @typedef {Fields & Schedule & {
 *   id: string,
 *   subjectId: string,
 *   colour: string,
 *   sides: SavedSide[],
 *   createdAt: number,
 *   updatedAt: number,
 * }} Item
 */

/**
 * @param {Sql} sql
 * @param {'reasons' | 'tags'} kind
 * @param {number[]} itemSeqs
 * @returns {Promise<(itemSeq: number) => string[]>}
 */
async function readListedNames(sql, kind, itemSeqs) {
  const { usedIn, column } = NAME_KINDS[kind];
  const rows = await sql(
    `SELECT itemSeq, name FROM ${usedIn} JOIN ${kind} ON id = ${column}
     WHERE itemSeq IN ${LIST} ORDER BY position`,
    [list(itemSeqs)],
  );
  const rowsOf = groupedBy(rows, 'itemSeq');
  return (itemSeq) => rowsOf(itemSeq).map((row) => row.name);
}

/**
 * Those of the items that exist, in the order in which they were added.
 * @param {Sql} sql
 * @param {string[]} ids
 * @returns {Promise<Item[]>}
 */
export async function readItems(sql, ids) {
  const rows = await sql(
    `SELECT i.*, s.name AS subject, s.colour, coalesce(c.name, '') AS learningContent
     FROM items i
     JOIN subjects s ON s.id = i.subjectId
     LEFT JOIN learningContents c ON c.id = i.learningContentId
     WHERE i.id IN ${LIST} ORDER BY +i.seq`,
    [list(ids)],
  );
  const seqs = rows.map((row) => row.seq);
  const [reasonsOf, tagsOf, sidesOf] = await Promise.all([
    readListedNames(sql, 'reasons', seqs),
    readListedNames(sql, 'tags', seqs),
    readSides(sql, seqs),
  ]);
  return rows.map(({ seq, learningContentId, ...item }) => ({
    ...item,
    reasons: reasonsOf(seq),
    tags: tagsOf(seq),
    sides: sidesOf(seq),
  }));
}

/**
 * @param {Sql} sql
 * @param {string} id
 * @returns {Promise<Item | null>}
 */
export const readItem = async (sql, id) => (await readItems(sql, [id]))[0] ?? null;

/**
 * An answer for each id, which tells an item that is gone from one that was not asked for.
 * @param {Sql} sql
 * @param {string[]} ids
 * @returns {Promise<{ id: string, item: Item | null }[]>}
 */
export async function readEachItem(sql, ids) {
  const items = await readItems(sql, ids);
  return ids.map((id) => ({ id, item: items.find((item) => item.id === id) ?? null }));
}

/**
 * Those of the ids that no item has.
 * @param {Sql} sql
 * @param {string[]} ids
 * @returns {Promise<string[]>}
 */
export async function readDeletedIds(sql, ids) {
  const rows = await sql(
    'SELECT value FROM json_each(?) WHERE NOT EXISTS (SELECT 1 FROM items WHERE items.id = value)',
    [list(ids)],
  );
  return rows.map(({ value }) => value);
}
