import { readRows } from './rows';

/** @import { Day } from '../days' */
/** @import { Sql } from '../ports' */
/** @import { Page, Row } from './rows' */
/** @typedef {Row & { reviewId: string, day: Day }} HistoryRow */

/**
 * Past reviews, newest first.
 * @param {Sql} sql
 * @param {Page} page
 * @returns {Promise<HistoryRow[]>}
 */
export function readHistory(sql, page) {
  const choice = `SELECT itemSeq, id AS reviewId, day, stars FROM reviews
                  ORDER BY reviewedAt DESC, seq DESC`;
  return readRows(sql, choice, [], page);
}
