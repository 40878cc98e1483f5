/** Every write that moves an item's schedule. Each adds a step to its history. */

import { dequal } from 'dequal/lite';

import { readHistories, writeSteps } from './historyQueries';
import { dayOf } from '../days';
import { NotebookError } from '../NotebookError';
import { afterStep, replay, tidied } from '../schedule/history';
import { afterRating, leftCompleted, SCHEDULE_FIELDS } from '../schedule/schedule';
import { takeStamp } from '../storage/clock';
import { newId } from '../storage/newId';
import { groupedBy, LIST, list, update } from '../storage/statements';

/** @import { Sql } from '../ports' */
/** @import { History, Review, ScheduleChange } from '../schedule/history' */
/** @import { Schedule, Stars } from '../schedule/schedule' */
/** @import { Transaction } from '../storage/database' */

/** @typedef {Omit<Review, 'stamp'> & { leftCompleted: boolean }} PastReview */

/**
 * What a write did to a schedule, with all that Undo needs.
 * @typedef {object} Rescheduling
 * @property {string} itemId
 * @property {string} stepId
 * @property {Schedule & { updatedAt: number }} before
 * @property {Schedule} after
 * @property {string} [reviewId] Of a rating.
 */

/** @typedef {Rescheduling & { stars: Stars }} Rating */

/**
 * @param {Sql} sql
 * @param {string} itemId
 * @returns {Promise<{ seq: number, updatedAt: number, schedule: Schedule }>}
 */
async function readSchedule(sql, itemId) {
  const [row] = await sql(
    `SELECT seq, updatedAt, ${SCHEDULE_FIELDS.join(', ')} FROM items WHERE id = ?`,
    [itemId],
  );
  if (!row) {
    throw new NotebookError('item-deleted');
  }
  const { seq, updatedAt, ...schedule } = row;
  return { seq, updatedAt, schedule };
}

/**
 * A new step is the latest, so the schedule follows from the last one without a replay.
 * @param {Transaction} tx
 * @param {number} now
 * @param {string} itemId
 * @param {(before: Schedule) => ScheduleChange | Omit<Review, 'id' | 'stamp'>} describe
 * @returns {Promise<Rescheduling>}
 */
async function addStep(tx, now, itemId, describe) {
  const { seq, updatedAt, schedule } = await readSchedule(tx, itemId);
  const step = { ...describe(schedule), id: newId(), stamp: await takeStamp(tx, now) };
  const after = afterStep(schedule, step);
  const history =
    'kind' in step ? { reviews: [], events: [step] } : { reviews: [step], events: [] };
  await writeSteps(tx, [{ seq, history }]);
  await update(tx, 'items', itemId, { ...after, updatedAt: now, changeStamp: step.stamp });
  tx.report('schedule');
  return { itemId, stepId: step.id, before: { ...schedule, updatedAt }, after };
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
  const rescheduling = await addStep(tx, now, itemId, (before) => {
    if (before.state !== 'active' && !takesCompleted) {
      throw new NotebookError('item-inactive');
    }
    const intervalAfter = afterRating(before, stars, day).intervalDays;
    return { reviewedAt: now, day, stars, intervalAfter };
  });
  return { ...rescheduling, reviewId: rescheduling.stepId, stars };
}

/** @type {(tx: Transaction, now: number, itemId: string) => Promise<Rescheduling>} */
export const resetSchedule = (tx, now, itemId) =>
  addStep(tx, now, itemId, () => ({ kind: 'reset', day: dayOf(now) }));

/** @type {(tx: Transaction, now: number, itemId: string) => Promise<Rescheduling>} */
export const markCompleted = (tx, now, itemId) =>
  addStep(tx, now, itemId, () => ({ kind: 'completion' }));

/**
 * Takes back the last rating, or a reset or a completion that nothing has followed. The undo is
 * recorded, since a backup may hold the step already.
 * @param {Transaction} tx
 * @param {number} now
 * @param {Rescheduling} rescheduling
 */
export async function undoRescheduling(tx, now, { itemId, stepId, reviewId, before, after }) {
  const { seq, schedule } = await readSchedule(tx, itemId);
  const [last] = reviewId ? await tx('SELECT id FROM reviews ORDER BY seq DESC LIMIT 1') : [];
  if (last?.id !== reviewId || !dequal(schedule, after)) {
    throw new NotebookError('undo-too-late');
  }
  const stamp = await takeStamp(tx, now);
  const stored = /** @type {History} */ ((await readHistories(tx, [seq])).get(seq));
  const history = tidied({
    ...stored,
    events: [...stored.events, { id: newId(), stamp, kind: 'undo', undoneId: stepId }],
  });
  await writeSteps(tx, [{ seq, history, stored }]);
  const { updatedAt } = before;
  await update(tx, 'items', itemId, { ...replay(history), updatedAt, changeStamp: stamp });
  tx.report('schedule');
}

/**
 * @param {Sql} sql
 * @param {string[]} itemIds
 * @returns {Promise<(itemId: string) => Review[]>} Oldest first.
 */
export async function readReviewsOf(sql, itemIds) {
  const rows = await sql(
    `SELECT i.id AS itemId, r.id, r.stamp, r.reviewedAt, r.day, r.stars, r.intervalAfter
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
    .map(({ stamp, ...review }, index, all) => ({
      ...review,
      leftCompleted: leftCompleted(all, index),
    }))
    .reverse();
