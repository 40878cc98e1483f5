/** What is due: Today and the days ahead. Overdue items count under today. */

import { readRows } from './rows';
import { addDays } from '../days';

/** @import { Day } from '../days' */
/** @import { Sql } from '../ports' */
/** @import { Page, Row } from './rows' */
/** @typedef {{ id: string, name: string, colour: string, due: number, done: number }} SubjectCount */

const UPCOMING_DAYS = 30;

/**
 * The subjects with something due or done today. An item rated twice is done once.
 * @param {Sql} sql
 * @param {Day} today
 * @returns {Promise<SubjectCount[]>}
 */
export async function readTodayCounts(sql, today) {
  const subjects = await sql(
    `SELECT s.id, s.name, s.colour, coalesce(rated.count, 0) AS done,
            (SELECT count(*) FROM items
             WHERE subjectId = s.id AND state = 'active' AND dueDay <= ?) AS due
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
 * @param {Page} page
 * @returns {Promise<Row[]>}
 */
export function readToday(sql, today, page) {
  const choice = `SELECT i.seq AS itemSeq FROM subjects s CROSS JOIN items i ON i.subjectId = s.id
                  WHERE i.state = 'active' AND i.dueDay <= ? ORDER BY s.nameKey, i.dueDay, i.seq`;
  return readRows(sql, choice, [today], page);
}

/**
 * @param {Sql} sql
 * @param {Day} today
 * @returns {Promise<number>}
 */
export async function readDueCount(sql, today) {
  const [{ count }] = await sql(
    `SELECT count(*) AS count FROM items WHERE state = 'active' AND dueDay <= ?`,
    [today],
  );
  return count;
}

/**
 * The day of the notebook's next review, or null when no item is active.
 * @param {Sql} sql
 * @returns {Promise<Day | null>}
 */
export async function readSoonestDue(sql) {
  const [{ day }] = await sql(`SELECT min(dueDay) AS day FROM items WHERE state = 'active'`);
  return day;
}

/**
 * @param {Sql} sql
 * @param {Day} today
 * @returns {Promise<{ day: Day, count: number }[]>} 30 days, starting with today.
 */
export async function readUpcomingCounts(sql, today) {
  const days = Array.from({ length: UPCOMING_DAYS }, (_, index) => addDays(today, index));
  const ahead = await sql(
    `SELECT dueDay, count(*) AS count FROM items
     WHERE state = 'active' AND dueDay > ? AND dueDay <= ? GROUP BY dueDay`,
    [today, days[UPCOMING_DAYS - 1]],
  );
  const counts = new Map(ahead.map(({ dueDay, count }) => [dueDay, count]));
  counts.set(today, await readDueCount(sql, today));
  return days.map((day) => ({ day, count: counts.get(day) ?? 0 }));
}

/**
 * @param {Sql} sql
 * @param {Day} day
 * @param {Day} today
 * @param {Page} page
 * @returns {Promise<Row[]>}
 */
export function readDueOn(sql, day, today, page) {
  return readRows(
    sql,
    `SELECT seq AS itemSeq FROM items
     WHERE state = 'active' AND dueDay ${day === today ? '<=' : '='} ? ORDER BY dueDay, seq`,
    [day],
    page,
  );
}
