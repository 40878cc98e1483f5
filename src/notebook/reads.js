import { readNeedsBackup } from './backup/needsBackup';
import { readTotals } from './deleting/clearAll';
import { readRecentlyDeleted, readRecentlyDeletedIds } from './deleting/recentlyDeleted';
import { readDeletedIds, readEachItem, readItem } from './items/readItems';
import { readSharedNames } from './items/retag';
import * as due from './lists/due';
import { readHistory } from './lists/history';
import { readRowsOf } from './lists/rows';
import { countItems, findItemIds, findItems, readFirstDay } from './lists/search';
import { readNameList } from './names/nameQueries';
import { readNames } from './names/names';
import { readPaper, readPapers } from './print/papers';
import { readCatchUpIds, readDueIds } from './review/queues';
import { readReviews } from './review/reviews';
import { readReminderPlan } from './settings/reminderPlan';
import { readSettings } from './settings/settings';
import { readStats, readWeakestIds } from './stats/readStats';
import { readPlan } from './subscription/plan';

/** @import { Sql } from './ports' */
/** @import { Database, Topic } from './storage/database' */

/**
 * A read that says which changes outdate its result.
 * @template {unknown[]} Args
 * @template Result
 * @typedef {((...args: Args) => Promise<Result>) & { dependsOn: Topic[] }} Read
 */

/** @typedef {ReturnType<typeof createReads>} Reads */

/** @type {Topic[]} */
const WHOLE_ITEMS = ['items', 'schedule', 'names'];

/**
 * All that a screen can read.
 * @param {Database} db
 */
export function createReads(db) {
  /**
   * @template {unknown[]} Args
   * @template Result
   * @param {(sql: Sql, ...args: Args) => Promise<Result>} query
   * @param {Topic[]} dependsOn
   * @returns {Read<Args, Result>}
   */
  const read = (query, dependsOn) =>
    Object.assign((/** @type {Args} */ ...args) => db.read((sql) => query(sql, ...args)), {
      dependsOn,
    });

  return {
    readToday: read(due.readToday, WHOLE_ITEMS),
    readTodayCounts: read(due.readTodayCounts, WHOLE_ITEMS),
    readDueIds: read(readDueIds, WHOLE_ITEMS),
    readCatchUpIds: read(readCatchUpIds, WHOLE_ITEMS),
    readDueOn: read(due.readDueOn, WHOLE_ITEMS),
    readDueCount: read(due.readDueCount, ['items', 'schedule']),
    readSoonestDue: read(due.readSoonestDue, ['items', 'schedule']),
    readUpcomingCounts: read(due.readUpcomingCounts, ['items', 'schedule']),
    readHistory: read(readHistory, WHOLE_ITEMS),
    findItems: read(findItems, WHOLE_ITEMS),
    countItems: read(countItems, WHOLE_ITEMS),
    readRowsOf: read(readRowsOf, WHOLE_ITEMS),
    readStats: read(readStats, WHOLE_ITEMS),
    readWeakestIds: read(readWeakestIds, WHOLE_ITEMS),
    readFirstDay: read(readFirstDay, ['items']),
    readItem: read(readItem, WHOLE_ITEMS),
    readEachItem: read(readEachItem, WHOLE_ITEMS),
    readDeletedIds: read(readDeletedIds, ['items']),
    readRecentlyDeleted: read(readRecentlyDeleted, ['deleted', 'names']),
    readRecentlyDeletedIds: read(readRecentlyDeletedIds, ['deleted']),
    readReviews: read(readReviews, ['items', 'schedule']),
    findItemIds: read(findItemIds, WHOLE_ITEMS),
    readNames: read(readNames, ['names']),
    readNameList: read(readNameList, ['items', 'names']),
    readSharedNames: read(readSharedNames, ['items', 'names']),
    readPapers: read(readPapers, ['papers', 'items', 'schedule']),
    readPaper: read(readPaper, ['papers', 'items', 'schedule']),
    readPlan: read(readPlan, ['items', 'settings']),
    readSettings: read(readSettings, ['settings']),
    readTotals: read(readTotals, ['items', 'schedule']),
    readNeedsBackup: read(readNeedsBackup, ['items', 'settings']),
    readReminderPlan: read(readReminderPlan, ['items', 'schedule', 'settings']),
  };
}
