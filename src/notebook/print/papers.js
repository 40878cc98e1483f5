/** Exam papers, as they are stored. */

import { dequal } from 'dequal/lite';

import { readRowsOf } from '../lists/rows';
import { newId } from '../storage/newId';
import { groupedBy, insert, update } from '../storage/statements';

/** @import { Design } from './design' */
/** @import { Row } from '../lists/rows' */
/** @import { Sql } from '../ports' */
/** @import { Transaction } from '../storage/database' */
/** @typedef {Design & { id: string, createdAt: number }} Paper */

/**
 * Newest first.
 * @param {Sql} sql
 * @param {string | null} [id] Only this one.
 * @returns {Promise<Paper[]>}
 */
export async function readPapers(sql, id = null) {
  const papers = await sql(
    'SELECT * FROM papers WHERE id = coalesce(?, id) ORDER BY createdAt DESC, rowid DESC',
    [id],
  );
  const questions = await sql(
    'SELECT paperId, itemId FROM paperItems WHERE paperId = coalesce(?, paperId) ORDER BY position',
    [id],
  );
  const questionsOf = groupedBy(questions, 'paperId');
  return papers.map((paper) => ({
    ...paper,
    withAnswers: Boolean(paper.withAnswers),
    itemIds: questionsOf(paper.id).map(({ itemId }) => itemId),
  }));
}

/** @type {(sql: Sql, id: string | null) => Promise<Paper | null>} */
export const readPaper = async (sql, id) => (id && (await readPapers(sql, id))[0]) || null;

/**
 * The rows of those of the items that exist, in the order given.
 * @param {Sql} sql
 * @param {string[]} itemIds
 * @returns {Promise<Row[]>}
 */
export const readPaperRows = (sql, itemIds) =>
  readRowsOf(sql, itemIds, { offset: 0, limit: itemIds.length });

/**
 * @param {Transaction} tx
 * @param {Paper} paper
 */
export async function insertPaper(tx, { itemIds, withAnswers, ...paper }) {
  await insert(tx, 'papers', [{ ...paper, withAnswers: Number(withAnswers) }]);
  const questions = itemIds.map((itemId, position) => ({ paperId: paper.id, position, itemId }));
  await insert(tx, 'paperItems', questions);
  tx.report('papers');
}

/**
 * Stores a paper that has been exported, and gives its id. With other questions or another order
 * it is a new paper: the earlier one may be lying on a desk, waiting to be marked.
 * @param {Transaction} tx
 * @param {number} now
 * @param {Design} design
 * @param {string | null} earlierId The paper that it was made from.
 */
export async function keepPaper(tx, now, design, earlierId) {
  const { itemIds, withAnswers, ...rest } = design;
  const earlier = await readPaper(tx, earlierId);
  if (earlier && dequal(earlier.itemIds, itemIds)) {
    await update(tx, 'papers', earlier.id, { ...rest, withAnswers: Number(withAnswers) });
    tx.report('papers');
    return earlier.id;
  }
  const id = newId();
  await insertPaper(tx, { ...design, id, createdAt: now });
  return id;
}

/**
 * @param {Transaction} tx
 * @param {string} id
 */
export async function deletePaper(tx, id) {
  await tx('DELETE FROM papers WHERE id = ?', [id]);
  tx.report('papers');
}
