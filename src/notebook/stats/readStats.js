/** What keeps going wrong. docs/guide.md says what each figure counts. */

import { lastDays } from '../days';
import { readRows } from '../lists/rows';
import { filterClausesOf, WEAKEST_FIRST } from '../lists/search';
import { MISSED_UP_TO } from '../schedule/schedule';

/** @import { Day } from '../days' */
/** @import { Row } from '../lists/rows' */
/** @import { Sql, SqlValue } from '../ports' */

/**
 * What Stats looks at.
 * @typedef {object} Scope
 * @property {number} [days] The period, which ends with today. Without it, all time.
 * @property {string} [subjectId]
 */

/** @typedef {{ id: string, name: string, count: number }} ReasonCount */
/** @typedef {Row & { ratings: number, misses: number }} MissedRow */
/** @typedef {{ day: Day, ratings: number, misses: number }} DayCount */

/**
 * A subject or a learning content that has been rated.
 * @typedef {object} Area
 * @property {string} subjectId
 * @property {string} subject
 * @property {string} colour
 * @property {string} [learningContentId]
 * @property {string} [learningContent]
 * @property {number} ratings
 * @property {number} average
 */

const MOST_MISSED = 10;
const WEAK_PAPER_ITEMS = 10;

/**
 * The condition on reviews or totals that keeps the subject's, and its values. The plus has SQLite
 * test each row as it passes, instead of looking up every item's.
 * @param {Scope} scope
 * @returns {[string, string[]]}
 */
const ofSubject = ({ subjectId }) =>
  subjectId
    ? ['+itemSeq IN (SELECT seq FROM items WHERE subjectId = ?)', [subjectId]]
    : ['TRUE', []];

/**
 * A period has no last day, since a rating given before a flight west can be dated tomorrow.
 * @type {(scope: Scope, today: Day) => Day}
 */
const firstDayOf = ({ days }, today) => (days ? lastDays(days, today).from : '');

/**
 * The FROM and WHERE of the scope's reviews.
 * @param {Scope} scope
 * @param {Day} today
 */
function reviewsIn(scope, today) {
  const [condition, params] = ofSubject(scope);
  return {
    clauses: `FROM reviews INDEXED BY reviewsByDay WHERE day >= ? AND ${condition}`,
    params: [firstDayOf(scope, today), ...params],
  };
}

/**
 * A table with the columns of `ratingTotals`, and a row for each item that was rated in the scope.
 * @param {Scope} scope
 * @param {Day} today
 */
function totalsIn(scope, today) {
  if (!scope.days) {
    const [condition, params] = ofSubject(scope);
    return { table: `(SELECT * FROM ratingTotals WHERE ${condition})`, params };
  }
  const { clauses, params } = reviewsIn(scope, today);
  return {
    table: `(SELECT itemSeq, count(*) AS ratings, sum(stars) AS stars,
                    sum(stars <= ${MISSED_UP_TO}) AS misses ${clauses} GROUP BY itemSeq)`,
    params,
  };
}

/**
 * The items whose reasons count. They are chosen through All's own filters, so that a reason's row
 * opens as many items as it says.
 * @param {Scope} scope
 * @param {Day} today
 */
const recentItemsIn = ({ days, subjectId }, today) =>
  filterClausesOf({ subjectId, addedOrMissedSince: days ? lastDays(days, today).from : undefined });

/** @type {(sql: Sql, query: { clauses: string, params: SqlValue[] }) => Promise<boolean>} */
const hasAny = async (sql, { clauses, params }) =>
  (await sql(`SELECT 1 ${clauses} LIMIT 1`, params)).length > 0;

/** @type {(sql: Sql, scope: Scope, today: Day) => Promise<ReasonCount[]>} */
function readReasons(sql, scope, today) {
  const { clauses, params } = recentItemsIn(scope, today);
  const among = params.length > 0 ? `WHERE itemSeq IN (SELECT i.seq ${clauses})` : '';
  return sql(
    `SELECT id, name, count
     FROM (SELECT reasonId, count(*) AS count FROM itemReasons ${among} GROUP BY reasonId)
     CROSS JOIN reasons ON id = reasonId ORDER BY count DESC, nameKey`,
    params,
  );
}

/**
 * Sums rows that come in the order of their names, which then settles ties.
 * @param {any[]} rows
 * @param {'subjectId' | 'learningContentId'} key
 * @returns {Area[]} The lowest average first, and of equals the one with more ratings.
 */
function rankedBy(rows, key) {
  const areas = new Map();
  for (const row of rows.filter((each) => each[key])) {
    const { ratings = 0, stars = 0 } = areas.get(row[key]) ?? {};
    areas.set(row[key], { ...row, ratings: ratings + row.ratings, stars: stars + row.stars });
  }
  return [...areas.values()]
    .map(({ stars, ...area }) => ({ ...area, average: stars / area.ratings }))
    .sort((a, b) => a.average - b.average || b.ratings - a.ratings);
}

/** @type {(sql: Sql, scope: Scope, today: Day) => Promise<{ subjects: Area[], learningContents: Area[] }>} */
async function readAreas(sql, scope, today) {
  const { table, params } = totalsIn(scope, today);
  const rows = await sql(
    `SELECT a.*, s.name AS subject, s.colour, c.name AS learningContent
     FROM (SELECT learningContentId, subjectId, sum(t.ratings) AS ratings, sum(t.stars) AS stars
           FROM items INDEXED BY itemsByLearningContent CROSS JOIN ${table} t ON t.itemSeq = seq
           GROUP BY learningContentId, subjectId) a
     CROSS JOIN subjects s ON s.id = a.subjectId
     LEFT JOIN learningContents c ON c.id = a.learningContentId
     ORDER BY s.nameKey, c.nameKey`,
    params,
  );
  const ofSubjects = rows.map(({ learningContentId, learningContent, ...row }) => row);
  return {
    subjects: rankedBy(ofSubjects, 'subjectId'),
    learningContents: rankedBy(rows, 'learningContentId'),
  };
}

/** @type {(sql: Sql, scope: Scope, today: Day) => Promise<MissedRow[]>} */
function readMostMissed(sql, scope, today) {
  const { table, params } = totalsIn(scope, today);
  const choice = `SELECT itemSeq, ratings, misses FROM ${table} t WHERE misses > 0
                  ORDER BY misses DESC, ${WEAKEST_FIRST}, itemSeq DESC`;
  return readRows(sql, choice, params, { offset: 0, limit: MOST_MISSED });
}

/**
 * The days that have ratings, earliest first.
 * @type {(sql: Sql, scope: Scope, today: Day) => Promise<DayCount[]>}
 */
function readDays(sql, scope, today) {
  if (!scope.subjectId) {
    return sql('SELECT * FROM dayTotals WHERE day >= ? ORDER BY day', [firstDayOf(scope, today)]);
  }
  const { clauses, params } = reviewsIn(scope, today);
  return sql(
    `SELECT day, count(*) AS ratings, sum(stars <= ${MISSED_UP_TO}) AS misses ${clauses}
     GROUP BY day ORDER BY day`,
    params,
  );
}

/**
 * The FROM and WHERE of the totals `t` of weak items: active, and rated under five in the scope.
 * @param {Scope} scope
 * @param {Day} today
 */
function weakItemsIn(scope, today) {
  const { table, params } = totalsIn(scope, today);
  return {
    clauses: `FROM ${table} t CROSS JOIN items ON seq = t.itemSeq
              WHERE t.stars < 5 * t.ratings AND state = 'active'`,
    params,
  };
}

/**
 * Whether `weakItemsIn` has any. It stops at the first such rating, and sums nothing.
 * @type {(sql: Sql, scope: Scope, today: Day) => Promise<boolean>}
 */
function readHasWeakItems(sql, scope, today) {
  const { clauses, params } = reviewsIn(scope, today);
  const isActive = `EXISTS (SELECT 1 FROM items WHERE items.seq = itemSeq AND state = 'active')`;
  return hasAny(sql, { clauses: `${clauses} AND stars < 5 AND ${isActive}`, params });
}

/** @typedef {Awaited<ReturnType<typeof readStats>>} Stats */

/**
 * Every figure, with the scope that they are of.
 * @param {Sql} sql
 * @param {Scope} scope
 * @param {Day} today
 */
export async function readStats(sql, scope, today) {
  const [reasons, areas, mostMissed, days, hasWeakItems] = await Promise.all([
    readReasons(sql, scope, today),
    readAreas(sql, scope, today),
    readMostMissed(sql, scope, today),
    readDays(sql, scope, today),
    readHasWeakItems(sql, scope, today),
  ]);
  const hasRecentItems = reasons.length > 0 || (await hasAny(sql, recentItemsIn(scope, today)));
  return { scope, reasons, hasRecentItems, ...areas, mostMissed, days, hasWeakItems };
}

/**
 * The items for a paper from weak areas, the weakest first.
 * @param {Sql} sql
 * @param {Scope} scope
 * @param {Day} today
 * @returns {Promise<string[]>}
 */
export async function readWeakestIds(sql, scope, today) {
  const { clauses, params } = weakItemsIn(scope, today);
  const rows = await sql(`SELECT id ${clauses} ORDER BY ${WEAKEST_FIRST}, itemSeq DESC LIMIT ?`, [
    ...params,
    WEAK_PAPER_ITEMS,
  ]);
  return rows.map(({ id }) => id);
}
