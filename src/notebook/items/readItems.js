import { fieldsOf } from './fields';
import { NAME_KINDS } from '../names/kinds';
import { unlessDamaged } from '../NotebookError';
import { readSides } from '../pages/sideQueries';
import { readHistories } from '../review/historyQueries';
import { historyLeadingTo } from '../schedule/history';
import { groupedBy, LIST, list } from '../storage/statements';

/** @import { Fields } from './fields' */
/** @import { ItemRecord } from './records' */
/** @import { SavedSide } from '../pages/sides' */
/** @import { Sql } from '../ports' */
/** @import { History } from '../schedule/history' */
/** @import { Schedule } from '../schedule/schedule' */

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
 * @param {Sql} sql
 * @param {string[]} ids
 * @returns {Promise<{ seq: number, stamps: string, item: Item }[]>}
 */
async function readStored(sql, ids) {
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
  return rows.map(({ seq, stamps, changeStamp, addedDay, learningContentId, ...item }) => ({
    seq,
    stamps,
    item: { ...item, reasons: reasonsOf(seq), tags: tagsOf(seq), sides: sidesOf(seq) },
  }));
}

/**
 * Those of the items that exist, in the order in which they were added.
 * @type {(sql: Sql, ids: string[]) => Promise<Item[]>}
 */
export const readItems = async (sql, ids) => (await readStored(sql, ids)).map(({ item }) => item);

/** @type {(stored: { stamps: string, item: Item }, history?: History) => ItemRecord} */
const toRecord = ({ stamps, item }, history = historyLeadingTo({ ...item, reviews: [] })) => ({
  id: item.id,
  fields: fieldsOf(item),
  sides: item.sides,
  stamps: JSON.parse(stamps),
  history,
});

/**
 * The same items, with their stamps and histories.
 * @type {(sql: Sql, ids: string[]) => Promise<ItemRecord[]>}
 */
export async function readRecords(sql, ids) {
  const stored = await readStored(sql, ids);
  const histories = await readHistories(
    sql,
    stored.map(({ seq }) => seq),
  );
  return stored.map((each) => toRecord(each, histories.get(each.seq)));
}

/**
 * For items whose ratings cannot be read. Each keeps its schedule.
 * @type {(sql: Sql, ids: string[]) => Promise<ItemRecord[]>}
 */
export const readRecordsWithoutRatings = async (sql, ids) =>
  (await readStored(sql, ids)).map((each) => toRecord(each));

/**
 * The items that have changed since a stamp, or all of them, in the order in which they were added.
 * @type {(sql: Sql, since?: import('../stamps').Stamp) => Promise<string[]>}
 */
export async function readItemIds(sql, since) {
  const rows = await (since === undefined
    ? // From the index or, should that be damaged, from the table.
      unlessDamaged(sql('SELECT id FROM items ORDER BY +seq')).then(
        (all) => all ?? sql('SELECT id FROM items NOT INDEXED ORDER BY seq'),
      )
    : sql('SELECT id FROM items WHERE changeStamp > ? ORDER BY +seq', [since]));
  return rows.map(({ id }) => id);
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
