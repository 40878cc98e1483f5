/** How dates, counts and failures are put to the learner. */

import moment from 'moment';

import { daysBetween } from '../../notebook/days';
import { NotebookError } from '../../notebook/NotebookError';

/** @import { Day } from '../../notebook/days' */

/**
 * @param {number} count
 * @param {string} noun
 */
export const counted = (count, noun) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

/**
 * @param {Day} day
 * @param {string} pattern Moment's.
 */
export const formatDay = (day, pattern) => moment.utc(day).format(pattern);

/** @param {number} time */
export const formatTime = (time) => moment(time).format('D MMM YYYY, HH:mm');

/** @type {Record<number, string>} */
const NEAR_DAYS = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/**
 * "today", "13 Jan" or, in another year, "13 Jan 2026".
 * @param {Day} day
 * @param {Day} today
 */
export function describeDay(day, today) {
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return NEAR_DAYS[daysBetween(today, day)] ?? formatDay(day, isThisYear ? 'D MMM' : 'D MMM YYYY');
}

/**
 * @param {{ state: string, dueDay: Day }} item
 * @param {Day} today
 * @returns {{ text: string, isOverdue: boolean }}
 */
export function describeDue({ state, dueDay }, today) {
  if (state === 'completed') {
    return { text: 'Completed', isOverdue: false };
  }
  const isOverdue = dueDay < today;
  return {
    text: `${isOverdue ? 'Overdue since' : 'Due'} ${describeDay(dueDay, today)}`,
    isOverdue,
  };
}

/** @param {unknown} error */
export function describeError(error) {
  if (error instanceof NotebookError) {
    return error.message;
  }
  return error instanceof Error && 'code' in error && error.code === 'storage-full'
    ? 'There is not enough storage. Free some space on this device, then try again.'
    : 'That did not work, and nothing was changed. Check that this device has free storage, then try again.';
}
