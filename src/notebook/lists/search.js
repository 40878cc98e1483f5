import { addDays, dayOf, startOfDay } from '../days';
import { readRows } from './rows';
import { searchWords } from '../text/text';

/** @import { Day } from '../days' */
/** @import { Sql } from '../ports' */
/** @import { Page, Row } from './rows' */
/** @import { ItemState } from '../review/schedule' */

/**
 * An item must pass every filter that is set.
 * @typedef {object} Filters
 * @property {string} [search]
 * @property {string} [subjectId]
 * @property {string} [tagId]
 * @property {ItemState} [state]
 * @property {{ from: Day, to: Day }} [created] Both days included.
 */

/**
 * The items that pass the filters, newest first.
 * @param {Sql} sql
 * @param {Filters} filters
 * @param {Page} page
 * @returns {Promise<Row[]>}
 */
export function findItems(sql, { search = '', subjectId, tagId, state, created }, page) {
  const words = searchWords(search);
  /** @type {[condition: string, value: string | number | undefined][]} */
  const candidates = [
    ['i.subjectId = ?', subjectId],
    ['i.state = ?', state],
    ['i.createdAt >= ?', created && startOfDay(created.from)],
    ['i.createdAt < ?', created && startOfDay(addDays(created.to, 1))],
    // The plus keeps SQLite walking the index in order instead of sorting every tagged item.
    ['+i.seq IN (SELECT itemSeq FROM itemTags WHERE tagId = ?)', tagId],
    // Unlike LIKE, instr gives no character a special meaning.
    ...words.map((word) => /** @type {[string, string]} */ (['instr(f.text, ?) > 0', word])),
  ];
  const used = candidates.filter(([, value]) => value !== undefined);

  return readRows(
    sql,
    `SELECT i.seq AS itemSeq FROM items i
     ${words.length > 0 ? 'CROSS JOIN itemSearch f ON f.itemSeq = i.seq' : ''}
     WHERE ${used.map(([condition]) => condition).join(' AND ') || 'TRUE'}
     ORDER BY i.createdAt DESC, i.seq DESC`,
    used.map(([, value]) => /** @type {string | number} */ (value)),
    page,
  );
}

/**
 * The day of the oldest item, or null in an empty notebook.
 * @param {Sql} sql
 * @returns {Promise<Day | null>}
 */
export async function readFirstDay(sql) {
  const [{ first }] = await sql('SELECT min(createdAt) AS first FROM items');
  return first === null ? null : dayOf(first);
}
