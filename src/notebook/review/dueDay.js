/**
 * The day on which an item is offered. That is its stored `dueDay`, unless it was last rated or added
 * on a day that is still ahead: the clock was wrong then, and the item is offered today. Nothing is
 * rewritten for that, since it may be today's clock that is wrong.
 */

import { addDays, daysBetween } from '../days';

/** @import { Schedule } from '../schedule/schedule' */
/** @import { Day } from '../days' */

/** A flight across the date line can turn the date back by this much. */
export const DAYS_OF_TRAVEL = 2;

/**
 * @param {Pick<Schedule, 'dueDay' | 'intervalDays'>} schedule
 * @param {Day} today
 * @returns {Day}
 */
export const dueDayOf = ({ dueDay, intervalDays }, today) =>
  daysBetween(today, dueDay) - intervalDays > DAYS_OF_TRAVEL ? today : dueDay;

/**
 * `dueDayOf` as an SQL expression on `items`. Nearly always that is the bare column, whose indexes
 * the query can then use.
 * @param {import('../ports').Sql} sql
 * @param {Day} today
 */
export async function readDueDaySql(sql, today) {
  const isAhead = `julianday(dueDay) - intervalDays > julianday('${addDays(today, DAYS_OF_TRAVEL)}')`;
  const ahead = await sql(
    `SELECT 1 FROM items INDEXED BY itemsByDayScheduled WHERE state = 'active' AND ${isAhead} LIMIT 1`,
  );
  return ahead.length > 0 ? `iif(${isAhead}, '${addDays(today, 0)}', dueDay)` : 'dueDay';
}
