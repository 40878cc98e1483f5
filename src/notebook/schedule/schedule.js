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

/** A rating of this many stars or fewer is a miss. `ratingTotals` is counted by it too. */
export const MISSED_UP_TO = 2;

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
 * A completed item is rated only on a paper. It stays completed, with no interval, if it went well.
 * @param {Pick<Schedule, 'streakHigh' | 'streakFive'> & { state?: ItemState }} schedule
 * @param {Stars} stars
 * @param {Day} today
 * @returns {Schedule}
 */
export function afterRating(schedule, stars, today) {
  const streakHigh = stars >= 4 ? schedule.streakHigh + 1 : 0;
  const streakFive = stars === 5 ? schedule.streakFive + 1 : 0;
  const doublings = stars >= 4 ? Math.min(streakHigh - 1, MAX_DOUBLINGS) : 0;
  const staysCompleted = schedule.state === 'completed' && stars >= 4;
  const intervalDays = staysCompleted ? 0 : BASE_DAYS[stars] * 2 ** doublings;

  return {
    state: staysCompleted || streakFive >= FIVES_TO_COMPLETE ? 'completed' : 'active',
    stars,
    intervalDays,
    streakHigh,
    streakFive,
    dueDay: addDays(today, intervalDays),
  };
}

/**
 * Whether a past rating left its item completed. A reset between ratings shows in the interval:
 * fives on both sides of one do not reach that of three in a row.
 * @param {{ stars: Stars, intervalAfter: number }[]} reviews An item's, oldest first.
 * @param {number} index
 */
export function leftCompleted(reviews, index) {
  const { intervalAfter } = reviews[index];
  const run = reviews.slice(Math.max(index + 1 - FIVES_TO_COMPLETE, 0), index + 1);
  return (
    intervalAfter === 0 ||
    (run.filter(({ stars }) => stars === 5).length === FIVES_TO_COMPLETE &&
      intervalAfter >= BASE_DAYS[5] * 2 ** (FIVES_TO_COMPLETE - 1))
  );
}
