/** What is due: Today and the days ahead. Overdue items count under today. */

import { readRows } from './rows';
import { addDays } from '../days';
import { readDueDaySql } from '../review/dueDay';

/** @import { Day } from '../days' */
/** @import { Sql } from '../ports' */
/** @import { RowRange, Row } from './rows' */
/** @typedef {{ id: string, name: string, colour: string, due: number, done: number }} SubjectCount */

const UPCOMING_DAYS = 30;

/**
 * The subjects with something due or done today. An item rated twice is done once.
 * @param {Sql} sql
 * @param {Day} today
 * @returns {Promise<SubjectCount[]>}
 */
export async function readTodayCounts(sql, today) {
  const dueDay = await readDueDaySql(sql, today);
  const subjects = await sql(
    `SELECT s.id, s.name, s.colour, coalesce(rated.count, 0) AS done,
            (SELECT count(*) FROM items
             WHERE subjectId = s.id AND state = 'active' AND ${dueDay} <= ?) AS due
     FROM subjects s LEFT JOIN (
       SELECT subjectId, count(*) AS count FROM items
       WHERE seq IN (SELECT itemSeq FROM reviews WHERE day = ?) GROUP BY +subjectId
     ) rated ON rated.subjectId = s.id
     ORDER BY s.nameKey`,
    [today, today],
  );
  return subjects.filter(({ due, done }) => due + done > 0);
}

/**
 * By subject, and the longest overdue first.
 * @param {Sql} sql
 * @param {Day} today
 * @param {RowRange} range
 * @returns {Promise<Row[]>}
 */
export async function readToday(sql, today, range) {
  const dueDay = await readDueDaySql(sql, today);
  const choice = `SELECT i.seq AS itemSeq FROM subjects s CROSS JOIN items i ON i.subjectId = s.id
                  WHERE i.state = 'active' AND ${dueDay} <= ? ORDER BY s.nameKey, ${dueDay}, i.seq`;
  return readRows(sql, choice, [today], range);
}

/**
 * @param {Sql} sql
 * @param {Day} today
 * @returns {Promise<number>}
 */
export async function readDueCount(sql, today) {
  const dueDay = await readDueDaySql(sql, today);
  const [{ count }] = await sql(
    `SELECT count(*) AS count FROM items WHERE state = 'active' AND ${dueDay} <= ?`,
    [today],
  );
  return count;
}

/**
 * The day of the notebook's next review, or null when no item is active.
 * @param {Sql} sql
 * @param {Day} today
 * @returns {Promise<Day | null>}
 */
export async function readSoonestDue(sql, today) {
  const dueDay = await readDueDaySql(sql, today);
  const [{ day }] = await sql(`SELECT min(${dueDay}) AS day FROM items WHERE state = 'active'`);
  return day;
}

/**
 * How many items fall due on each day of a span that has any. Overdue ones count under today.
 * @param {Sql} sql
 * @param {Day} today
 * @param {Day} lastDay
 * @returns {Promise<Map<Day, number>>}
 */
export async function readCountsByDay(sql, today, lastDay) {
  const dueDay = await readDueDaySql(sql, today);
  const ahead = await sql(
    `SELECT ${dueDay} AS day, count(*) AS count FROM items
     WHERE state = 'active' AND day > ? AND day <= ? GROUP BY day`,
    [today, lastDay],
  );
  const counts = new Map(ahead.map(({ day, count }) => [day, count]));
  return counts.set(today, await readDueCount(sql, today));
}

/**
 * @param {Sql} sql
 * @param {Day} today
 * @returns {Promise<{ day: Day, count: number }[]>} 30 days, starting with today.
 */
export async function readUpcomingCounts(sql, today) {
  const days = Array.from({ length: UPCOMING_DAYS }, (_, index) => addDays(today, index));
  const counts = await readCountsByDay(sql, today, days[UPCOMING_DAYS - 1]);
  return days.map((day) => ({ day, count: counts.get(day) ?? 0 }));
}

/**
 * @param {Sql} sql
 * @param {Day} day
 * @param {Day} today
 * @param {RowRange} range
 * @returns {Promise<Row[]>}
 */
export async function readDueOn(sql, day, today, range) {
  const dueDay = await readDueDaySql(sql, today);
  return readRows(
    sql,
    `SELECT seq AS itemSeq FROM items
     WHERE state = 'active' AND ${dueDay} ${day === today ? '<=' : '='} ? ORDER BY ${dueDay}, seq`,
    [day],
    range,
  );
}
