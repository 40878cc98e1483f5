/** Every write that moves an item's schedule, and the record of its ratings. */

import { dayOf } from '../days';
import { NotebookError } from '../NotebookError';
import { afterRating, freshSchedule } from './schedule';
import { insert, update } from '../storage/database';
import { newId } from '../storage/newId';

/** @import { Day } from '../days' */
/** @import { Sql } from '../ports' */
/** @import { Schedule, Stars } from './schedule' */

/** @typedef {{ id: string, day: Day, stars: Stars, intervalAfter: number }} Review */

/**
 * What a rating did, with all that Undo needs.
 * @typedef {object} Rating
 * @property {string} itemId
 * @property {string} reviewId
 * @property {Stars} stars
 * @property {Schedule & { updatedAt: number }} before
 * @property {Schedule} after
 */

/**
 * @param {Sql} sql
 * @param {string} itemId
 * @param {Stars} stars
 * @param {number} now
 * @returns {Promise<Rating>}
 */
export async function rate(sql, itemId, stars, now) {
  const [row] = await sql(
    `SELECT seq, state, stars, intervalDays, streakHigh, streakFive, dueDay, updatedAt
     FROM items WHERE id = ? AND state = 'active'`,
    [itemId],
  );
  if (!row) {
    throw new NotebookError('This item is no longer active, so it cannot be rated.');
  }
  const { seq: itemSeq, ...before } = row;
  const day = dayOf(now);
  const after = afterRating(before, stars, day);
  const reviewId = newId();

  await update(sql, 'items', itemId, { ...after, updatedAt: now });
  await insert(sql, 'reviews', {
    id: reviewId,
    itemSeq,
    reviewedAt: now,
    day,
    stars,
    intervalAfter: after.intervalDays,
  });
  return { itemId, reviewId, stars, before, after };
}

/**
 * Takes back the notebook's latest rating.
 * @param {Sql} sql
 * @param {Rating} rating
 */
export async function undoRating(sql, { itemId, reviewId, before }) {
  const removed = await sql(
    'DELETE FROM reviews WHERE seq = (SELECT max(seq) FROM reviews) AND id = ? RETURNING id',
    [reviewId],
  );
  if (removed.length === 0) {
    throw new NotebookError('Only the last rating can be undone.');
  }
  await update(sql, 'items', itemId, before);
}

/**
 * @param {Sql} sql
 * @param {string} itemId
 * @param {number} now
 */
export async function resetSchedule(sql, itemId, now) {
  await update(sql, 'items', itemId, { ...freshSchedule(dayOf(now)), updatedAt: now });
}

/**
 * @param {Sql} sql
 * @param {string} itemId
 * @param {number} now
 */
export async function markCompleted(sql, itemId, now) {
  await update(sql, 'items', itemId, { state: 'completed', updatedAt: now });
}

/**
 * @param {Sql} sql
 * @param {string} itemId
 * @returns {Promise<Review[]>} Newest first.
 */
export function readReviews(sql, itemId) {
  return sql(
    `SELECT id, day, stars, intervalAfter FROM reviews
     WHERE itemSeq = (SELECT seq FROM items WHERE id = ?) ORDER BY seq DESC`,
    [itemId],
  );
}
