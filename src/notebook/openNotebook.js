import { createCapture } from './drafts/createCapture';
import { createDraftStore } from './drafts/createDraftStore';
import { readDraft } from './drafts/drafts';
import { readItem } from './items/items';
import * as due from './lists/due';
import { readHistory } from './lists/history';
import { findItems, readFirstDay } from './lists/search';
import { readNames } from './names/names';
import * as reviews from './review/reviews';
import { createSignal } from './storage/createSignal';
import { createDatabase } from './storage/database';
import { migrate } from './storage/migrations';

/** @import { Device, Sql } from './ports' */
/** @import { Stars } from './review/schedule' */
/** @typedef {'content' | 'schedule'} Change */
/** @typedef {Awaited<ReturnType<typeof openNotebook>>} Notebook */

/** These belong to the connection, and write nothing to the file. */
const SETTINGS = [
  'foreign_keys = ON',
  // Android gives SQLite no folder for temporary files.
  'temp_store = MEMORY',
  // 2 MB, as on phones. The browser's default of 16 MB would grow with the notebook.
  'cache_size = -2000',
];

/**
 * Opens the notebook and gives all that the screens may do with it. A notebook that is damaged, or
 * from a newer release, rejects before anything is written or removed.
 *
 * @param {Device} device
 */
export async function openNotebook(device) {
  const { now } = device;
  const db = createDatabase(device.sql);
  for (const setting of SETTINGS) {
    await db.read((sql) => sql(`PRAGMA ${setting}`));
  }
  await migrate(db);

  /** @type {ReturnType<typeof createSignal<Change>>} */
  const changed = createSignal();
  const drafts = createDraftStore(db, await db.read(readDraft));
  const capture = createCapture(db, drafts, device, () => changed.emit('content'));
  capture.clearLeftovers();

  /**
   * @template {unknown[]} Args
   * @template Result
   * @param {(sql: Sql, ...args: Args) => Promise<Result>} query
   * @returns {(...args: Args) => Promise<Result>}
   */
  const reader =
    (query) =>
    (...args) =>
      db.read((sql) => query(sql, ...args));

  /**
   * @template Result
   * @param {(sql: Sql) => Promise<Result>} work
   */
  async function reschedule(work) {
    const result = await db.write(work);
    changed.emit('schedule');
    return result;
  }

  return {
    now,
    openImage: device.files.open,
    /** Calls back after each write that a screen could show, draft changes aside. */
    onChange: changed.subscribe,
    onDraftChange: drafts.subscribe,
    getDraftState: drafts.getState,

    readTodayCounts: reader(due.readTodayCounts),
    readToday: reader(due.readToday),
    readDueCount: reader(due.readDueCount),
    readNextDue: reader(due.readNextDue),
    readUpcomingCounts: reader(due.readUpcomingCounts),
    readDueOn: reader(due.readDueOn),
    readHistory: reader(readHistory),
    findItems: reader(findItems),
    readFirstDay: reader(readFirstDay),
    readItem: reader(readItem),
    readReviews: reader(reviews.readReviews),
    readNames: reader(readNames),

    ...capture,
    /**
     * @param {string} itemId
     * @param {Stars} stars
     */
    rate: (itemId, stars) => reschedule((sql) => reviews.rate(sql, itemId, stars, now())),
    /** @param {reviews.Rating} rating */
    undoRating: (rating) => reschedule((sql) => reviews.undoRating(sql, rating)),
    /** @param {string} itemId */
    resetSchedule: (itemId) => reschedule((sql) => reviews.resetSchedule(sql, itemId, now())),
    /** @param {string} itemId */
    markCompleted: (itemId) => reschedule((sql) => reviews.markCompleted(sql, itemId, now())),
  };
}
