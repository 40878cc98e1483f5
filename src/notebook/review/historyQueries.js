/** Histories, as rows of `reviews` and `scheduleEvents`. */

import { dequal } from 'dequal/lite';

import { byStamp } from '../stamps';
import { groupedBy, insert, LIST, list } from '../storage/statements';

/** @import { Sql } from '../ports' */
/** @import { History, Review, ScheduleEvent } from '../schedule/history' */

/**
 * @param {Sql} sql
 * @param {number[]} itemSeqs
 * @returns {Promise<Map<number, History>>}
 */
export async function readHistories(sql, itemSeqs) {
  const seqs = [list(itemSeqs)];
  const [items, reviews, events] = await Promise.all([
    sql(`SELECT seq, createdAt, updatedAt, addedDay FROM items WHERE seq IN ${LIST}`, seqs),
    sql(
      `SELECT itemSeq, id, stamp, reviewedAt, day, stars, intervalAfter FROM reviews
       WHERE itemSeq IN ${LIST}`,
      seqs,
    ),
    sql(`SELECT * FROM scheduleEvents WHERE itemSeq IN ${LIST}`, seqs),
  ]);
  const reviewsOf = groupedBy(reviews, 'itemSeq');
  const eventsOf = groupedBy(events, 'itemSeq');
  return new Map(
    items.map(({ seq, ...times }) => [
      seq,
      {
        ...times,
        reviews: reviewsOf(seq).sort(byStamp),
        events: eventsOf(seq)
          .map(({ change, ...event }) => ({ ...event, ...JSON.parse(change) }))
          .sort(byStamp),
      },
    ]),
  );
}

/** @type {(itemSeq: number, step: Review | ScheduleEvent) => import('../storage/statements').TableRow} */
function rowOf(itemSeq, step) {
  const { id, stamp, ...change } = step;
  return 'kind' in step
    ? { itemSeq, id, stamp, change: JSON.stringify(change) }
    : { itemSeq, ...step };
}

/**
 * Writes only the steps in which each history differs from what was stored.
 * @param {Sql} tx
 * @param {{ seq: number, history: Pick<History, 'reviews' | 'events'>, stored?: History }[]} items
 */
export async function writeSteps(tx, items) {
  /** @type {(steps: (Review | ScheduleEvent)[], others: (Review | ScheduleEvent)[]) => typeof steps} */
  function without(steps, others) {
    const byId = new Map(others.map((other) => [other.id, other]));
    return steps.filter((step) => !dequal(step, byId.get(step.id)));
  }

  for (const [part, table] of /** @type {const} */ ([
    ['reviews', 'reviews'],
    ['events', 'scheduleEvents'],
  ])) {
    for (const { seq, history, stored } of items) {
      const goneIds = without(stored?.[part] ?? [], history[part]).map(({ id }) => id);
      if (goneIds.length > 0) {
        await tx(`DELETE FROM ${table} WHERE itemSeq = ? AND id IN ${LIST}`, [seq, list(goneIds)]);
      }
    }
    const added = items.flatMap(({ seq, history, stored }) =>
      without(history[part], stored?.[part] ?? []).map((step) => rowOf(seq, step)),
    );
    await insert(tx, table, added);
  }
}
