import { readSettings } from './settings';
import { addDays, timeOn } from '../days';
import { readCountsByDay, readSoonestDue } from '../lists/due';

/** @import { Day } from '../days' */

// iOS keeps 64 pending notifications.
const DAYS_PLANNED = 60;

/**
 * A reminder for each coming day on which something will be due, if the learner does nothing until
 * then. Nothing runs while the app is closed, so each carries its own day's count.
 *
 * @param {import('../ports').Sql} sql
 * @param {Day} today
 * @returns {Promise<{ day: Day, at: number, count: number }[]>}
 */
export async function readReminderPlan(sql, today) {
  const { reminderOn, reminderTime } = await readSettings(sql);
  const soonest = reminderOn && (await readSoonestDue(sql, today));
  if (!soonest) {
    return [];
  }
  const first = soonest > today ? soonest : today;
  const days = Array.from({ length: DAYS_PLANNED }, (_, index) => addDays(first, index));
  const counts = [...(await readCountsByDay(sql, today, days[DAYS_PLANNED - 1]))];
  return days.map((day) => ({
    day,
    at: timeOn(day, reminderTime),
    count: counts.reduce((sum, [dueDay, count]) => sum + (dueDay <= day ? count : 0), 0),
  }));
}
