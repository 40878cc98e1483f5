/** Deleted items, each kept whole as one row that no other query reads. So they count nowhere. */

import { addDays, dayOf, daysBetween, startOfDay } from '../days';
import { clamp, framedSize } from '../geometry/geometry';
import { sidesOfKind } from '../items/records';
import { renamed } from '../merging/mergeNameLists';
import { SUBJECT_COLOURS } from '../names/kinds';
import { readRenames } from '../names/renames';
import { filesOf } from '../pages/sides';
import { markLoose, unmarkLoose } from '../storage/looseFiles';
import { insert, LIST, list } from '../storage/statements';
import { nameKey } from '../text/cleaning';

/** @import { ItemRecord } from '../items/records' */
/** @import { Row, RowRange } from '../lists/rows' */
/** @import { Sql } from '../ports' */
/** @import { Transaction } from '../storage/database' */

/**
 * `isReplaced` marks a version of an item that lost to a later edit in an import.
 * @typedef {{ record: ItemRecord, deletedAt: number, isReplaced: boolean, colour: string | null }} DeletedItem
 */

/**
 * As the list shows one. It holds nothing that is hidden until Reveal.
 * @typedef {Pick<Row, 'id' | 'questionText' | 'thumbnail' | 'subject' | 'learningContent' | 'colour'>
 *   & { isReplaced: boolean, daysLeft: number }} DeletedRow
 */

export const DAYS_KEPT = 30;

/**
 * Lets go of deleted items. Files that nothing else names become loose.
 * @param {Transaction} tx
 * @param {string[]} ids
 */
export async function dropDeleted(tx, ids) {
  const files = await tx(
    `DELETE FROM deletedFiles WHERE deletedSeq IN (SELECT seq FROM deletedItems WHERE id IN ${LIST})
     RETURNING path`,
    [list(ids)],
  );
  await tx(`DELETE FROM deletedItems WHERE id IN ${LIST}`, [list(ids)]);
  await markLoose(
    tx,
    files.map(({ path }) => path),
  );
  tx.report('deleted');
}

/**
 * Keeps items with their files. Call it while their subjects still exist, for the colours.
 * @param {Transaction} tx
 * @param {ItemRecord[]} records
 * @param {{ now: number, isReplaced?: boolean }} deletion
 */
export async function keepDeleted(tx, records, { now, isReplaced = false }) {
  await dropDeleted(
    tx,
    records.map(({ id }) => id),
  );
  const subjects = await tx('SELECT nameKey, colour FROM subjects');
  const colours = new Map(subjects.map((subject) => [subject.nameKey, subject.colour]));
  const [{ lastSeq, renameSeq }] = await tx(
    `SELECT (SELECT coalesce(max(seq), 0) FROM deletedItems) AS lastSeq,
            (SELECT coalesce(max(seq), 0) FROM renames) AS renameSeq`,
  );
  const rows = records.map((record, n) => ({
    seq: lastSeq + 1 + n,
    id: record.id,
    deletedAt: now,
    isReplaced: Number(isReplaced),
    colour: colours.get(nameKey(record.fields.subject)) ?? null,
    renameSeq,
    record: JSON.stringify(record),
  }));
  const files = records.flatMap(({ sides }, n) =>
    [...new Set(sides.flatMap(filesOf))].map((path) => ({ deletedSeq: rows[n].seq, path })),
  );
  await insert(tx, 'deletedItems', rows);
  await insert(tx, 'deletedFiles', files);
  await unmarkLoose(
    tx,
    files.map(({ path }) => path),
  );
}

/**
 * Reads rows of `deletedItems`, and brings their names up to date.
 * @type {(sql: Sql, clauses: string, params: (string | number)[]) => Promise<DeletedItem[]>}
 */
async function readWhere(sql, clauses, params) {
  const rows = await sql(`SELECT * FROM deletedItems ${clauses}`, params);
  const renamesAfter = new Map();
  for (const seq of new Set(rows.map(({ renameSeq }) => renameSeq))) {
    renamesAfter.set(seq, await readRenames(sql, seq));
  }
  return rows.map(({ record, renameSeq, deletedAt, isReplaced, colour }) => ({
    record: renamed(JSON.parse(record), renamesAfter.get(renameSeq)),
    deletedAt,
    isReplaced: Boolean(isReplaced),
    colour,
  }));
}

/** @type {(sql: Sql, ids: string[]) => Promise<DeletedItem[]>} */
export const readDeleted = (sql, ids) =>
  readWhere(sql, `WHERE id IN ${LIST} ORDER BY +seq`, [list(ids)]);

/**
 * Every deleted item's id, in the order of deletion.
 * @type {(sql: Sql) => Promise<string[]>}
 */
export const readRecentlyDeletedIds = async (sql) =>
  (await sql('SELECT id FROM deletedItems ORDER BY +seq')).map(({ id }) => id);

/**
 * The last to be deleted comes first.
 * @param {Sql} sql
 * @param {import('../days').Day} today
 * @param {RowRange} range
 * @returns {Promise<DeletedRow[]>}
 */
export async function readRecentlyDeleted(sql, today, { offset, limit }) {
  const items = await readWhere(sql, 'ORDER BY seq DESC LIMIT ? OFFSET ?', [limit, offset]);
  return items.map(({ record, deletedAt, isReplaced, colour }) => {
    const { subject, learningContent, questionText } = record.fields;
    const [side] = sidesOfKind(record, 'question');
    return {
      id: record.id,
      questionText: questionText.slice(0, 500),
      thumbnail: side ? { path: side.thumbnailPath, size: framedSize(side) } : null,
      subject,
      learningContent,
      colour: colour ?? SUBJECT_COLOURS.blue,
      isReplaced,
      daysLeft: clamp(DAYS_KEPT - daysBetween(dayOf(deletedAt), today), 0, DAYS_KEPT),
    };
  });
}

/**
 * The items that have had their 30 days. A clock that is far out must not end them early, so what
 * seems to be from the future starts afresh, and what seems half a year old gets one more week.
 * @param {Transaction} tx
 * @param {number} now
 * @returns {Promise<string[]>}
 */
export async function findExpired(tx, now) {
  /** @param {number} days */
  const daysAgo = (days) => startOfDay(addDays(dayOf(now), -days));
  await tx('UPDATE deletedItems SET deletedAt = ? WHERE deletedAt > ?', [now, daysAgo(-DAYS_KEPT)]);
  await tx('UPDATE deletedItems SET deletedAt = ? WHERE deletedAt < ?', [
    daysAgo(DAYS_KEPT - 7),
    daysAgo(180),
  ]);
  const rows = await tx('SELECT id FROM deletedItems WHERE deletedAt < ?', [daysAgo(DAYS_KEPT)]);
  return rows.map(({ id }) => id);
}
