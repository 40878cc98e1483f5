/** Every write that moves an item's schedule, and the record of its ratings. */

import { afterRating, freshSchedule, leftCompleted, SCHEDULE_FIELDS } from './schedule';
import { dayOf } from '../days';
import { NotebookError } from '../NotebookError';
import { newId } from '../storage/newId';
import { groupedBy, insert, LIST, list, update } from '../storage/statements';

/** @import { Schedule, Stars } from './schedule' */
/** @import { Day } from '../days' */
/** @import { Sql } from '../ports' */
/** @import { Transaction } from '../storage/database' */

/** @typedef {{ id: string, reviewedAt: number, day: Day, stars: Stars, intervalAfter: number }} Review */
/** @typedef {Review & { leftCompleted: boolean }} PastReview */

/**
 * What a write did to a schedule, with all that Undo needs.
 * @typedef {object} Rescheduling
 * @property {string} itemId
 * @property {Schedule & { updatedAt: number }} before
 * @property {Schedule} after
 * @property {string} [reviewId]
 */

/** @typedef {Rescheduling & { stars: Stars }} Rating */

/**
 * @param {Transaction} tx
 * @param {string} itemId
 * @param {number} now
 * @param {(before: Schedule) => Partial<Schedule>} change
 */
async function reschedule(tx, itemId, now, change) {
  const [row] = await tx(
    `SELECT seq, updatedAt, ${SCHEDULE_FIELDS.join(', ')} FROM items WHERE id = ?`,
    [itemId],
  );
  if (!row) {
    throw new NotebookError('item-deleted');
  }
  const { seq, updatedAt, ...schedule } = row;
  /** @type {Schedule} */
  const after = { ...schedule, ...change(schedule) };
  await update(tx, 'items', itemId, { ...after, updatedAt: now });
  tx.report('schedule');
  return { seq, itemId, before: { ...schedule, updatedAt }, after };
}

/**
 * @param {Transaction} tx
 * @param {number} now
 * @param {string} itemId
 * @param {Stars} stars
 * @param {{ takesCompleted?: boolean }} [options]
 * @returns {Promise<Rating>}
 */
export async function rate(tx, now, itemId, stars, { takesCompleted = false } = {}) {
  const day = dayOf(now);
  const { seq, ...rescheduling } = await reschedule(tx, itemId, now, (before) => {
    if (before.state !== 'active' && !takesCompleted) {
      throw new NotebookError('item-inactive');
    }
    return afterRating(before, stars, day);
  });
  const reviewId = newId();
  const intervalAfter = rescheduling.after.intervalDays;
  await insert(tx, 'reviews', [
    { id: reviewId, itemSeq: seq, reviewedAt: now, day, stars, intervalAfter },
  ]);
  return { ...rescheduling, reviewId, stars };
}

/**
 * @param {Transaction} tx
 * @param {number} now
 * @param {string} itemId
 * @returns {Promise<Rescheduling>}
 */
export const resetSchedule = (tx, now, itemId) =>
  reschedule(tx, itemId, now, () => freshSchedule(dayOf(now)));

/**
 * @param {Transaction} tx
 * @param {number} now
 * @param {string} itemId
 * @returns {Promise<Rescheduling>}
 */
export const markCompleted = (tx, now, itemId) =>
  reschedule(tx, itemId, now, () => ({ state: 'completed' }));

/**
 * Takes back the last rating, or a reset or a completion that nothing has followed.
 * @param {Transaction} tx
 * @param {number} _now
 * @param {Rescheduling} rescheduling
 */
export async function undoRescheduling(tx, _now, { itemId, reviewId, before, after }) {
  const removed =
    reviewId &&
    (await tx(
      'DELETE FROM reviews WHERE seq = (SELECT max(seq) FROM reviews) AND id = ? RETURNING id',
      [reviewId],
    ));
  await reschedule(tx, itemId, before.updatedAt, (current) => {
    if (removed?.length === 0 || SCHEDULE_FIELDS.some((field) => current[field] !== after[field])) {
      throw new NotebookError('undo-too-late');
    }
    return before;
  });
}

/**
 * @param {Sql} sql
 * @param {string[]} itemIds
 * @returns {Promise<(itemId: string) => Review[]>} Oldest first.
 */
export async function readReviewsOf(sql, itemIds) {
  const rows = await sql(
    `SELECT i.id AS itemId, r.id, r.reviewedAt, r.day, r.stars, r.intervalAfter
     FROM items i CROSS JOIN reviews r ON r.itemSeq = i.seq
     WHERE i.id IN ${LIST} ORDER BY r.reviewedAt, r.seq`,
    [list(itemIds)],
  );
  return groupedBy(rows, 'itemId');
}

/**
 * @param {Sql} sql
 * @param {string} itemId
 * @returns {Promise<PastReview[]>} Newest first.
 */
export const readReviews = async (sql, itemId) =>
  (await readReviewsOf(sql, [itemId]))(itemId)
    .map((review, index, all) => ({ ...review, leftCompleted: leftCompleted(all, index) }))
    .reverse();
