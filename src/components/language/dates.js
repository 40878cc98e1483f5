/** How dates are put to the learner. Each language has its own patterns, in Moment's notation. */

import moment from 'moment';

import 'moment/locale/zh-cn';

import { daysBetween } from '../../notebook/days';
import { dueDayOf } from '../../notebook/review/dueDay';

/** @import { TFunction } from 'i18next' */
/** @import { Day } from '../../notebook/days' */
/** @typedef {keyof typeof import('./en').en['datePatterns']} Pattern */

// Importing a locale selects it, and what is stored must not depend on one.
moment.locale('en');

/** @type {(t: TFunction, date: moment.Moment, pattern: Pattern) => string} */
const format = (t, date, pattern) =>
  date.locale(t('language.moment')).format(t(`datePatterns.${pattern}`));

/** @type {(t: TFunction, day: Day, pattern: Pattern) => string} */
export const formatDay = (t, day, pattern) => format(t, moment.utc(day), pattern);

/** @type {(t: TFunction, time: number) => string} */
export const formatTime = (t, time) => format(t, moment(time), 'dateAndTime');

/** @type {Partial<Record<number, 'yesterday' | 'today' | 'tomorrow'>>} */
const NEAR_DAYS = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** @type {(a: Day, b: Day) => boolean} */
const isSameYear = (a, b) => a.slice(0, 4) === b.slice(0, 4);

/**
 * "today", "13 Jan" or, in another year, "13 Jan 2026".
 * @param {TFunction} t
 * @param {Day} day
 * @param {Day} today
 */
export function describeDay(t, day, today) {
  const near = NEAR_DAYS[daysBetween(today, day)];
  return near
    ? t(`nearDays.${near}`)
    : formatDay(t, day, isSameYear(day, today) ? 'dayAndMonth' : 'date');
}

/**
 * @param {TFunction} t
 * @param {{ state: string, dueDay: Day, intervalDays: number }} item
 * @param {Day} today
 * @returns {{ text: string, isOverdue: boolean }}
 */
export function describeDue(t, item, today) {
  if (item.state === 'completed') {
    return { text: t('states.completed'), isOverdue: false };
  }
  const dueDay = dueDayOf(item, today);
  const isOverdue = dueDay < today;
  const day = describeDay(t, dueDay, today);
  return { text: t(isOverdue ? 'row.overdue' : 'row.due', { day }), isOverdue };
}

/**
 * A heading: "Today · Tuesday 5 January", "Friday 8 January" or, in another year, "Fri 8 Jan 2026".
 * @param {TFunction} t
 * @param {Day} day
 * @param {Day} today
 */
export function nameDay(t, day, today) {
  const near = NEAR_DAYS[daysBetween(today, day)];
  const date = formatDay(t, day, isSameYear(day, today) ? 'weekdayInFull' : 'weekdayAndDate');
  return near ? t(`dayHeadings.${near}`, { date }) : date;
}
