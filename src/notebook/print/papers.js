/** Exam papers as the learner sees them, without the questions whose items are deleted. */

import { dequal } from 'dequal/lite';

import { removePapers, writePaperHeadings, writePaperRecords } from './paperRecords';
import { rate } from '../review/reviews';
import { readLastStamp, takeStamp } from '../storage/clock';
import { writeDeletions } from '../storage/deletions';
import { newId } from '../storage/newId';
import { groupedBy } from '../storage/statements';

/** @import { Design } from './design' */
/** @import { Sql } from '../ports' */
/** @import { Transaction } from '../storage/database' */
/** @import { Stars } from '../schedule/schedule' */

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
    `SELECT paperId, itemId, number,
       (SELECT r.id FROM reviews r WHERE r.itemSeq = i.seq AND r.id = q.reviewId) AS reviewId
     FROM paperPlaces q CROSS JOIN items i ON i.id = q.itemId
     WHERE paperId = coalesce(?, paperId) ORDER BY number`,
    [id],
  );
  const questionsOf = groupedBy(questions, 'paperId');
  return papers.map(({ stamp, ...paper }) => ({
    ...paper,
    withAnswers: Boolean(paper.withAnswers),
    itemIds: questionsOf(paper.id).map(({ itemId }) => itemId),
    numbers: questionsOf(paper.id).map(({ number }) => number),
    reviewIds: questionsOf(paper.id).map(({ reviewId }) => reviewId),
  }));
}

/** @type {(sql: Sql, id: string | null) => Promise<Paper | null>} */
export const readPaper = async (sql, id) => (id && (await readPapers(sql, id))[0]) || null;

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
export async function keepPaper(tx, now, { itemIds, numbers, ...design }, earlierId) {
  const earlier = await readPaper(tx, earlierId);
  const stamp = await takeStamp(tx, now);
  if (isSamePaper(earlier, itemIds)) {
    await writePaperHeadings(tx, [
      { ...design, id: earlier.id, createdAt: earlier.createdAt, stamp },
    ]);
    return earlier.id;
  }
  const id = newId();
  const places = itemIds.map((itemId, n) => ({
    itemId,
    number: numbers[n],
    reviewId: null,
    markStamp: 0,
  }));
  await writePaperRecords(tx, [{ ...design, id, createdAt: now, stamp, places }]);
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
  await tx('UPDATE paperPlaces SET reviewId = ?, markStamp = ? WHERE paperId = ? AND itemId = ?', [
    rating.stepId,
    await readLastStamp(tx),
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
export async function clearMarks(tx, now, paperId) {
  await tx('UPDATE paperPlaces SET reviewId = NULL, markStamp = ? WHERE paperId = ?', [
    await takeStamp(tx, now),
    paperId,
  ]);
  tx.report('papers');
}

/**
 * @param {Transaction} tx
 * @param {number} now
 * @param {string} id
 */
export async function deletePaper(tx, now, id) {
  await writeDeletions(tx, [{ id, stamp: await takeStamp(tx, now) }]);
  await removePapers(tx, [id]);
}
