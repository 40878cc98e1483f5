import { readRows } from './rows';
import { addDays, dayOf, startOfDay } from '../days';
import { hasWord } from './hasWord';
import { readDueDaySql } from '../review/dueDay';
import { MISSED_UP_TO } from '../schedule/schedule';
import { LIST, list } from '../storage/statements';
import { searchWords } from '../text/folding';

/** @import { Day } from '../days' */
/** @import { Sql } from '../ports' */
/** @import { RowRange, Row } from './rows' */
/** @import { ItemState } from '../schedule/schedule' */

/**
 * An item must pass every filter that is set.
 * @typedef {object} Filters
 * @property {string[]} [ids]
 * @property {string} [search]
 * @property {string} [subjectId]
 * @property {string} [learningContentId]
 * @property {string} [reasonId]
 * @property {string} [tagId]
 * @property {number[]} [lastStars] Any of these. An item that has no rating has 0.
 * @property {ItemState} [state]
 * @property {{ from: Day, to: Day }} [created] Both days included.
 * @property {Day} [addedOrMissedSince]
 */

/**
 * Orders totals `t` by average. Of equals, the one that rests on more ratings is more surely weak.
 * What has no rating comes last.
 */
export const WEAKEST_FIRST = '1.0 * t.stars / t.ratings NULLS LAST, t.ratings DESC';

/** @typedef {Exclude<keyof typeof ORDERS, 'any'>} Order */
/**
 * With `today`, the order by due date knows the items that were scheduled by a wrong clock.
 * @typedef {Filters & { order?: keyof typeof ORDERS, today?: Day }} Query
 */

const ORDERS = {
  // For ids that are shuffled or made a set. An index alone can then give them.
  any: { join: '', by: () => 'NULL' },
  newest: { join: '', by: () => 'i.createdAt DESC, i.seq DESC' },
  // Completed items are not due, and come last.
  due: { join: '', by: (/** @type {string} */ dueDay) => `i.state, ${dueDay}, i.seq` },
  weakest: {
    join: 'LEFT JOIN ratingTotals t ON t.itemSeq = i.seq',
    by: () => `${WEAKEST_FIRST}, i.seq DESC`,
  },
};

/**
 * A condition, with one value for all of its places or a list of one for each.
 * @typedef {[condition: string, value: string | number | (string | number)[] | undefined]} Condition
 */

/**
 * The FROM and WHERE of the items `i` that pass the filters.
 * @param {Filters} filters
 * @param {string} [join]
 */
export function filterClausesOf(filters, join = '') {
  const { ids, search = '', subjectId, learningContentId, reasonId, tagId } = filters;
  const { lastStars, state, created, addedOrMissedSince: since } = filters;
  const words = searchWords(search);
  /** @type {Condition[]} */
  const candidates = [
    [`i.id IN ${LIST}`, ids && list(ids)],
    ['i.subjectId = ?', subjectId],
    ['i.learningContentId = ?', learningContentId],
    [`coalesce(i.stars, 0) IN ${LIST}`, lastStars && list(lastStars)],
    ['i.state = ?', state],
    ['i.createdAt >= ?', created && startOfDay(created.from)],
    ['i.createdAt < ?', created && startOfDay(addDays(created.to, 1))],
    // The plus keeps SQLite walking the index in order instead of sorting every tagged item.
    ['+i.seq IN (SELECT itemSeq FROM itemTags WHERE tagId = ?)', tagId],
    ['+i.seq IN (SELECT itemSeq FROM itemReasons WHERE reasonId = ?)', reasonId],
    [
      `(i.createdAt >= ? OR +i.seq IN (
         SELECT itemSeq FROM reviews WHERE day >= ? AND reviews.stars <= ${MISSED_UP_TO}))`,
      since && [startOfDay(since), since],
    ],
    ...words.map(hasWord),
  ];
  const used = candidates.filter(([, value]) => value !== undefined);

  return {
    clauses: `FROM items i ${words.length > 0 ? 'CROSS JOIN itemSearch f ON f.itemSeq = i.seq' : ''}
              ${join} WHERE ${used.map(([condition]) => condition).join(' AND ') || 'TRUE'}`,

    params: used.flatMap(([condition, value]) =>
      Array.isArray(value) ? value : Array(condition.split('?').length - 1).fill(value),
    ),
  };
}

/**
 * @param {Sql} sql
 * @param {string} column
 * @param {Query} query
 */
async function buildSelect(sql, column, { order = 'newest', today, ...filters }) {
  const { clauses, params } = filterClausesOf(filters, ORDERS[order].join);
  const dueDay = order === 'due' && today ? await readDueDaySql(sql, today) : 'dueDay';
  return { select: `SELECT ${column} ${clauses} ORDER BY ${ORDERS[order].by(dueDay)}`, params };
}

/**
 * The items that pass the filters, by default the newest first.
 * @param {Sql} sql
 * @param {Query} query
 * @param {RowRange} range
 * @returns {Promise<Row[]>}
 */
export async function findItems(sql, query, range) {
  const { select, params } = await buildSelect(sql, 'i.seq AS itemSeq', query);
  return readRows(sql, select, params, range);
}

/**
 * Every item that passes the filters, loaded or not, in the same order.
 * @param {Sql} sql
 * @param {Query} query
 * @returns {Promise<string[]>}
 */
export async function findItemIds(sql, query) {
  const { select, params } = await buildSelect(sql, 'i.id', query);
  // One row, since each has a cost on its way from SQLite's thread.
  const [{ ids }] = await sql(`SELECT json_group_array(id) AS ids FROM (${select})`, params);
  return JSON.parse(ids);
}

/**
 * @param {Sql} sql
 * @param {Filters} filters
 * @returns {Promise<number>}
 */
export async function countItems(sql, filters) {
  const { clauses, params } = filterClausesOf(filters);
  const [{ count }] = await sql(`SELECT count(*) AS count ${clauses}`, params);
  return count;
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
