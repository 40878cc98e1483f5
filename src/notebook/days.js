import moment from 'moment';

import { LAST_TIME } from './stamps';

/**
 * A calendar date, `YYYY-MM-DD`. It has no zone and no length, so it survives flights and daylight
 * saving, and it sorts as text.
 * @typedef {string} Day
 */

const DAY = 'YYYY-MM-DD';
const DAY_MS = 86_400_000;

/**
 * The device's local date at an instant.
 * @param {number} time
 * @returns {Day}
 */
export const dayOf = (time) => moment(time).format(DAY);

/**
 * The first instant of a local day: 01:00 where daylight saving skips midnight.
 * @param {Day} day
 */
export const startOfDay = (day) => moment(day).valueOf();

/**
 * A local time on a day, or just after it where daylight saving skips it.
 * @param {Day} day
 * @param {string} time `HH:mm`.
 */
export const timeOn = (day, time) => moment(`${day}T${time}`).valueOf();

/**
 * Whether text is a date that exists. Not through Moment, since an archive may hold a million.
 * @param {string} text
 */
export const isDay = (text) =>
  /^\d{4}-\d\d-\d\d$/.test(text) && new Date(text).getUTCDate() === Number(text.slice(8));

/**
 * Not through Moment, since an import replays every rating.
 * @param {Day} day
 * @param {number} count
 * @returns {Day}
 */
export const addDays = (day, count) =>
  new Date(Math.min(Date.parse(day) + count * DAY_MS, LAST_TIME)).toISOString().slice(0, 10);

/**
 * A number of days that ends with today. Both ends are included.
 * @param {number} count
 * @param {Day} today
 * @returns {{ from: Day, to: Day }}
 */
export const lastDays = (count, today) => ({ from: addDays(today, 1 - count), to: today });

/**
 * Not through Moment, since a chart asks for each of its days. A bare date is parsed as UTC.
 * @param {Day} from
 * @param {Day} to
 */
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/**
 * Each calendar month that the span touches, latest first.
 * @param {Day} from
 * @param {Day} to
 * @returns {{ from: Day, to: Day }[]}
 */
export function monthsBetween(from, to) {
  const months = [];
  const month = moment.utc(to).startOf('month');
  for (; month.isSameOrAfter(moment.utc(from), 'month'); month.subtract(1, 'month')) {
    months.push({ from: month.format(DAY), to: month.clone().endOf('month').format(DAY) });
  }
  return months;
}
