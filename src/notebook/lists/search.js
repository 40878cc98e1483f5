import { readRows } from './rows';
import { addDays, dayOf, startOfDay } from '../days';
import { NAME_KINDS } from '../names/kinds';
import { LIST, list } from '../storage/statements';
import { searchWords } from '../text/folding';

/** @import { Day } from '../days' */
/** @import { Sql } from '../ports' */
/** @import { Page, Row } from './rows' */
/** @import { ItemState } from '../review/schedule' */

/**
 * An item must pass every filter that is set.
 * @typedef {object} Filters
 * @property {string[]} [ids]
 * @property {string} [search]
 * @property {string} [subjectId]
 * @property {string} [tagId]
 * @property {ItemState} [state]
 * @property {{ from: Day, to: Day }} [created] Both days included.
 */

/**
 * A word is in an item's text or in one of its names. Names are searched in their own tables, so a
 * rename needs no rewriting. SQLite runs each search of a table once, and looks at an item's names
 * only where one matched. Unlike LIKE, instr gives no character a special meaning.
 */
const HAS_WORD = `(instr(f.text, ?) ${Object.entries(NAME_KINDS)
  .map(([kind, { usedIn, column, item }]) => {
    const matching = `(SELECT id FROM ${kind} WHERE instr(searchKey, ?))`;
    return `OR EXISTS ${matching} AND EXISTS (
      SELECT 1 FROM ${usedIn} u WHERE u.${item} = i.seq AND +u.${column} IN ${matching})`;
  })
  .join(' ')})`;

/**
 * The FROM and WHERE of the items `i` that pass the filters.
 * @param {Filters} filters
 */
function passing({ ids, search = '', subjectId, tagId, state, created }) {
  const words = searchWords(search);
  /** @type {[condition: string, value: string | number | undefined][]} */
  const candidates = [
    [`i.id IN ${LIST}`, ids && list(ids)],
    ['i.subjectId = ?', subjectId],
    ['i.state = ?', state],
    ['i.createdAt >= ?', created && startOfDay(created.from)],
    ['i.createdAt < ?', created && startOfDay(addDays(created.to, 1))],
    // The plus keeps SQLite walking the index in order instead of sorting every tagged item.
    ['+i.seq IN (SELECT itemSeq FROM itemTags WHERE tagId = ?)', tagId],
    ...words.map((word) => /** @type {[string, string]} */ ([HAS_WORD, word])),
  ];
  const used = candidates.filter(([, value]) => value !== undefined);

  return {
    clauses: `FROM items i ${words.length > 0 ? 'CROSS JOIN itemSearch f ON f.itemSeq = i.seq' : ''}
              WHERE ${used.map(([condition]) => condition).join(' AND ') || 'TRUE'}`,
    // A condition takes its value at each of its places.
    params: used.flatMap(([condition, value]) =>
      Array(condition.split('?').length - 1).fill(value),
    ),
  };
}

/**
 * The items that pass the filters, newest first.
 * @param {Sql} sql
 * @param {Filters} filters
 * @param {Page} page
 * @returns {Promise<Row[]>}
 */
export function findItems(sql, filters, page) {
  const { clauses, params } = passing(filters);
  const choice = `SELECT i.seq AS itemSeq ${clauses} ORDER BY i.createdAt DESC, i.seq DESC`;
  return readRows(sql, choice, params, page);
}

/**
 * Every item that passes the filters, loaded or not, in the same order.
 * @param {Sql} sql
 * @param {Filters} filters
 * @returns {Promise<string[]>}
 */
export async function findItemIds(sql, filters) {
  const { clauses, params } = passing(filters);
  // One row, since each has a cost on its way from SQLite's thread.
  const [{ ids }] = await sql(
    `SELECT json_group_array(id) AS ids FROM (SELECT i.id ${clauses} ORDER BY i.createdAt DESC, i.seq DESC)`,
    params,
  );
  return JSON.parse(ids);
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
