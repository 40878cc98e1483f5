import { framedSize } from '../geometry/geometry';
import { FRAMING_COLUMNS, withFraming } from '../pages/sideQueries';
import { list } from '../storage/statements';

/** @import { Day } from '../days' */
/** @import { Size } from '../geometry/geometry' */
/** @import { Sql } from '../ports' */
/** @import { ItemState, Stars } from '../schedule/schedule' */

/**
 * `signal` drops a read that is no longer wanted when its turn comes, such as a search for "ab"
 * once "abc" is typed.
 * @typedef {{ offset: number, limit: number, signal?: AbortSignal }} RowRange
 */

/**
 * An item as lists show it. It holds nothing that is hidden until Reveal.
 * @typedef {object} Row
 * @property {string} id
 * @property {string} questionText Its first 500 characters.
 * @property {{ path: string, size: Size } | null} thumbnail The first question image, with its
 *   masks painted in, and the size of the crop that it shows.
 * @property {string} subjectId
 * @property {string} subject
 * @property {string} colour
 * @property {string | null} learningContent
 * @property {ItemState} state
 * @property {Day} dueDay
 * @property {number} intervalDays
 * @property {Stars | null} stars The last rating or, in History, the review's.
 */

/**
 * Reads one range of a list. `choice` picks and orders items from an index alone; only the range's
 * own items are then looked up, so skipped rows cost little.
 *
 * @param {Sql} sql
 * @param {string} choice An ordered SELECT of `itemSeq`. Its other columns join the rows.
 * @param {(string | number)[]} params
 * @param {RowRange} range
 * @returns {Promise<any[]>}
 */
export async function readRows(sql, choice, params, { offset, limit, signal }) {
  if (signal?.aborted) {
    return [];
  }
  // CROSS JOIN makes SQLite walk the range in the outer loop, which keeps its order.
  const rows = await sql(
    `SELECT i.stars AS lastStars, chosen.*, i.id, substr(i.questionText, 1, 500) AS questionText, i.state, i.dueDay, i.intervalDays,
            i.subjectId, s.name AS subject, s.colour, c.name AS learningContent, d.thumbnailPath,
            ${FRAMING_COLUMNS.join(', ')}
     FROM (${choice} LIMIT ? OFFSET ?) chosen
     CROSS JOIN items i ON i.seq = chosen.itemSeq
     CROSS JOIN subjects s ON s.id = i.subjectId
     LEFT JOIN learningContents c ON c.id = i.learningContentId
     LEFT JOIN sides d ON d.itemSeq = i.seq AND d.position = 0 AND d.kind = 'question'
     LEFT JOIN pages p ON p.seq = d.pageSeq`,
    [...params, limit, offset],
  );
  return rows
    .map(withFraming)
    .map(({ lastStars, thumbnailPath: path, width, height, corners, crop, turns, ...row }) => ({
      stars: lastStars,
      ...row,
      thumbnail: path && { path, size: framedSize({ width, height, corners, crop, turns }) },
    }));
}

/** @type {(ids: string[]) => RowRange} */
export const rangeOfAll = (ids) => ({ offset: 0, limit: ids.length });

/**
 * Those of the items that exist, in the order given.
 * @param {Sql} sql
 * @param {string[]} ids
 * @param {RowRange} range
 * @returns {Promise<Row[]>}
 */
export function readRowsOf(sql, ids, range) {
  const choice = `SELECT seq AS itemSeq FROM json_each(?) wanted
                  CROSS JOIN items ON items.id = wanted.value ORDER BY wanted.key`;
  return readRows(sql, choice, [list(ids)], range);
}
