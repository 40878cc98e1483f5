/** Exam papers, as they are stored. */

import { dequal } from 'dequal/lite';

import { rate } from '../review/reviews';
import { newId } from '../storage/newId';
import { groupedBy, insert } from '../storage/statements';

/** @import { Design } from './design' */
/** @import { Sql } from '../ports' */
/** @import { Transaction } from '../storage/database' */
/** @import { Stars } from '../review/schedule' */

/**
 * For each question, `numbers` has the one that it was printed with, and `reviewIds` the rating that
 * marked it, if there is one.
 * @typedef {Design & { id: string, createdAt: number, numbers: number[], reviewIds: (string | null)[] }} Paper
 */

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
    `SELECT paperId, itemId, position, (
       SELECT r.id FROM items i JOIN reviews r ON r.itemSeq = i.seq WHERE i.id = q.itemId AND r.id = q.reviewId
     ) AS reviewId
     FROM paperItems q WHERE paperId = coalesce(?, paperId) ORDER BY position`,
    [id],
  );
  const questionsOf = groupedBy(questions, 'paperId');
  return papers.map((paper) => ({
    ...paper,
    withAnswers: Boolean(paper.withAnswers),
    itemIds: questionsOf(paper.id).map(({ itemId }) => itemId),
    numbers: questionsOf(paper.id).map(({ position }) => position + 1),
    reviewIds: questionsOf(paper.id).map(({ reviewId }) => reviewId),
  }));
}

/** @type {(sql: Sql, id: string | null) => Promise<Paper | null>} */
export const readPaper = async (sql, id) => (id && (await readPapers(sql, id))[0]) || null;

/**
 * @param {Transaction} tx
 * @param {Paper} paper
 */
export async function insertPaper(tx, { itemIds, numbers, reviewIds, withAnswers, ...paper }) {
  await insert(tx, 'papers', [{ ...paper, withAnswers: Number(withAnswers) }]);
  const questions = itemIds.map((itemId, n) => ({
    paperId: paper.id,
    position: numbers[n] - 1,
    itemId,
    reviewId: reviewIds[n],
  }));
  await insert(tx, 'paperItems', questions);
  tx.report('papers');
}

/**
 * With other questions or another order a design is a new paper: the earlier one may be lying on a
 * desk, waiting to be marked.
 * @param {Paper | null | undefined} earlier
 * @param {string[]} itemIds
 * @returns {earlier is Paper}
 */
const isSamePaper = (earlier, itemIds) => dequal(earlier?.itemIds, itemIds);

/**
 * The number of each question. One that has been printed never changes, so a deleted item leaves a gap.
 * @param {string[]} itemIds
 * @param {Paper | null | undefined} earlier The stored paper that they were taken from.
 */
export const numbersFor = (itemIds, earlier) =>
  isSamePaper(earlier, itemIds) ? earlier.numbers : itemIds.map((_, n) => n + 1);

/**
 * Stores a paper that has been exported, and gives its id.
 * @param {Transaction} tx
 * @param {number} now
 * @param {Design & { numbers: number[] }} design
 * @param {string | null} earlierId The paper that it was made from.
 */
export async function keepPaper(tx, now, design, earlierId) {
  const earlier = await readPaper(tx, earlierId);
  const { id, createdAt, reviewIds } = isSamePaper(earlier, design.itemIds)
    ? earlier
    : { id: newId(), createdAt: now, reviewIds: [] };

  await deletePaper(tx, id);
  await insertPaper(tx, { ...design, id, createdAt, reviewIds });
  return id;
}

/** @param {Paper} paper */
export const unmarkedOf = ({ itemIds, reviewIds }) => itemIds.filter((_, n) => !reviewIds[n]);

/**
 * Rates a question of a paper. Undoing the rating leaves it unmarked again.
 * @param {Transaction} tx
 * @param {number} now
 * @param {string} paperId
 * @param {string} itemId
 * @param {Stars} stars
 */
export async function markQuestion(tx, now, paperId, itemId, stars) {
  const rating = await rate(tx, now, itemId, stars, { takesCompleted: true });
  await tx('UPDATE paperItems SET reviewId = ? WHERE paperId = ? AND itemId = ?', [
    rating.reviewId ?? null,
    paperId,
    itemId,
  ]);
  tx.report('papers');
  return rating;
}

/**
 * Its reviews stay.
 * @type {(tx: Transaction, now: number, paperId: string) => Promise<void>}
 */
export async function clearMarks(tx, _now, paperId) {
  await tx('UPDATE paperItems SET reviewId = NULL WHERE paperId = ?', [paperId]);
  tx.report('papers');
}

/**
 * @param {Transaction} tx
 * @param {string} id
 */
export async function deletePaper(tx, id) {
  await tx('DELETE FROM papers WHERE id = ?', [id]);
  tx.report('papers');
}
