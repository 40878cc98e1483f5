import { addDays } from '../days';

/** @import { Day } from '../days' */
/** @typedef {1 | 2 | 3 | 4 | 5} Stars */
/** @typedef {'active' | 'completed'} ItemState */

/**
 * @typedef {object} Schedule
 * @property {ItemState} state
 * @property {Stars | null} stars The last rating.
 * @property {number} intervalDays
 * @property {number} streakHigh Ratings of 4 or 5 in a row.
 * @property {number} streakFive Ratings of 5 in a row.
 * @property {Day} dueDay
 */

/** @type {readonly Stars[]} */
export const STARS = [1, 2, 3, 4, 5];

/** @type {(keyof Schedule)[]} */
export const SCHEDULE_FIELDS = [
  'state',
  'stars',
  'intervalDays',
  'streakHigh',
  'streakFive',
  'dueDay',
];

/** @param {Schedule} item */
export const scheduleOf = (item) =>
  /** @type {Schedule} */ (
    Object.fromEntries(SCHEDULE_FIELDS.map((field) => [field, item[field]]))
  );

const BASE_DAYS = { 1: 1, 2: 1, 3: 3, 4: 7, 5: 14 };
const MAX_DOUBLINGS = 4;
const FIVES_TO_COMPLETE = 3;

/**
 * Where a new item starts, and where Reset schedule puts one back.
 * @param {Day} today
 * @returns {Omit<Schedule, 'stars'>}
 */
export function freshSchedule(today) {
  return { state: 'active', intervalDays: 0, streakHigh: 0, streakFive: 0, dueDay: today };
}

/**
 * @param {Pick<Schedule, 'streakHigh' | 'streakFive'>} schedule
 * @param {Stars} stars
 * @param {Day} today
 * @returns {Schedule}
 */
export function afterRating(schedule, stars, today) {
  const streakHigh = stars >= 4 ? schedule.streakHigh + 1 : 0;
  const streakFive = stars === 5 ? schedule.streakFive + 1 : 0;
  const doublings = stars >= 4 ? Math.min(streakHigh - 1, MAX_DOUBLINGS) : 0;
  const intervalDays = BASE_DAYS[stars] * 2 ** doublings;

  return {
    state: streakFive >= FIVES_TO_COMPLETE ? 'completed' : 'active',
    stars,
    intervalDays,
    streakHigh,
    streakFive,
    dueDay: addDays(today, intervalDays),
  };
}
