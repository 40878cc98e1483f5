/** All that has happened to an item's schedule. The schedule is what comes of replaying it. */

import { dequal } from 'dequal/lite';

import { afterRating, freshSchedule, scheduleOf } from './schedule';
import { dayOf } from '../days';
import { byStamp, latestOf, stampAt, winnerOf } from '../stamps';

/** @import { Schedule, Stars } from './schedule' */
/** @import { Day } from '../days' */
/** @import { Stamp } from '../stamps' */

/** @typedef {{ id: string, stamp: Stamp, reviewedAt: number, day: Day, stars: Stars, intervalAfter: number }} Review */

/**
 * What moves a schedule, other than a rating. `known` stands for resets and completions from before
 * these were recorded: it holds the schedule that they led to.
 * @typedef {{ kind: 'reset', day: Day }
 *   | { kind: 'completion' }
 *   | { kind: 'undo', undoneId: string }
 *   | { kind: 'known', schedule: Schedule }} ScheduleChange
 * @typedef {ScheduleChange & { id: string, stamp: Stamp }} ScheduleEvent
 */

/**
 * Each list is in the order of its stamps, and holds nothing that has been undone.
 * @typedef {object} History
 * @property {number} createdAt
 * @property {number} updatedAt
 * @property {Day} addedDay
 * @property {Review[]} reviews
 * @property {ScheduleEvent[]} events
 */

/** @type {(now: number) => History} */
export const newHistory = (now) => ({
  createdAt: now,
  updatedAt: now,
  addedDay: dayOf(now),
  reviews: [],
  events: [],
});

/** @type {(schedule: Schedule, step: Review | ScheduleEvent) => Schedule} */
export function afterStep(schedule, step) {
  if (!('kind' in step)) {
    // One with an interval was given where the item was active, whatever another device had done.
    const state = step.intervalAfter === 0 ? schedule.state : 'active';
    return afterRating({ ...schedule, state }, step.stars, step.day);
  }
  switch (step.kind) {
    case 'reset':
      return { ...schedule, ...freshSchedule(step.day) };
    case 'completion':
      return { ...schedule, state: 'completed' };
    case 'known':
      return step.schedule;
    case 'undo':
      return schedule;
  }
}

/** @type {(history: History) => Schedule} */
export const replay = ({ addedDay, reviews, events }) =>
  [...reviews, ...events]
    .sort(byStamp)
    .reduce(afterStep, { ...freshSchedule(addedDay), stars: null });

/** @type {(history: History) => Stamp[]} */
export const stampsIn = ({ reviews, events }) => [...reviews, ...events].map(({ stamp }) => stamp);

/** @type {<Step extends Review | ScheduleEvent>(steps: Step[]) => Step[]} */
function onceEach(steps) {
  const byId = new Map();
  for (const step of steps) {
    const other = byId.get(step.id);
    const isNew = !other || dequal(other, step);
    byId.set(step.id, isNew ? step : winnerOf(other, step, ({ stamp }) => [stamp]));
  }
  return [...byId.values()].sort(byStamp);
}

/**
 * Puts a history in order, without its repeats and what it has undone.
 * @type {(history: History) => History}
 */
export function tidied({ reviews, events, ...times }) {
  const undone = new Set(events.flatMap((event) => (event.kind === 'undo' ? event.undoneId : [])));
  return {
    ...times,
    reviews: onceEach(reviews).filter(({ id }) => !undone.has(id)),
    events: onceEach(events).filter(({ id }) => !undone.has(id)),
  };
}

/** @type {(a: History, b: History) => History} */
export const joinHistories = (a, b) =>
  tidied({
    createdAt: Math.min(a.createdAt, b.createdAt),
    updatedAt: Math.max(a.updatedAt, b.updatedAt),
    addedDay: a.addedDay < b.addedDay ? a.addedDay : b.addedDay,
    reviews: [...a.reviews, ...b.reviews],
    events: [...a.events, ...b.events],
  });

/**
 * The history whose replay is exactly a given schedule. Release 0.2.0 kept only that schedule and
 * the ratings, and the same item gets the same history from them on every device.
 * @param {Schedule & Pick<History, 'createdAt' | 'updatedAt'> & {
 *   addedDay?: Day,
 *   reviews: (Omit<Review, 'stamp'> & { stamp?: Stamp })[],
 *   events?: ScheduleEvent[],
 * }} past
 * @returns {History}
 */
export function historyLeadingTo(past) {
  const { createdAt, updatedAt, addedDay = dayOf(createdAt), events = [] } = past;
  const reviews = past.reviews.map((review) => ({
    ...review,
    stamp: review.stamp ?? stampAt(review.reviewedAt),
  }));
  const history = tidied({ createdAt, updatedAt, addedDay, reviews, events });
  const schedule = scheduleOf(past);
  if (dequal(replay(history), schedule)) {
    return history;
  }
  const stamp = latestOf([stampAt(updatedAt), ...stampsIn(history)]) + 1;
  return {
    ...history,
    events: [...history.events, { id: `known-${stamp}`, stamp, kind: 'known', schedule }],
  };
}
