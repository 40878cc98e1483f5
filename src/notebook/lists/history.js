import { readRows } from './rows';

/** @import { Day } from '../days' */
/** @import { Sql } from '../ports' */
/** @import { RowRange, Row } from './rows' */
/** @typedef {Row & { reviewId: string, day: Day }} HistoryRow */

/**
 * Past reviews, newest first.
 * @param {Sql} sql
 * @param {RowRange} range
 * @returns {Promise<HistoryRow[]>}
 */
export function readHistory(sql, range) {
  const choice = `SELECT itemSeq, id AS reviewId, day, stars FROM reviews
                  ORDER BY reviewedAt DESC, seq DESC`;
  return readRows(sql, choice, [], range);
}
