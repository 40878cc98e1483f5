/** Exam papers whole, as they are stored, backed up and merged. */

import { groupedBy, insert, LIST, list, upsert } from '../storage/statements';

/** @import { Design } from './design' */
/** @import { Sql } from '../ports' */
/** @import { Stamp } from '../stamps' */
/** @import { Transaction } from '../storage/database' */

/**
 * A question of a paper. It stays while its item is deleted, in case that comes back.
 * @typedef {{ number: number, itemId: string, reviewId: string | null, markStamp: Stamp }} Place
 */

/** @typedef {Omit<Design, 'itemIds'> & { id: string, createdAt: number, stamp: Stamp, places: Place[] }} PaperRecord */

/**
 * Oldest first.
 * @param {Sql} sql
 * @returns {Promise<PaperRecord[]>}
 */
export async function readPaperRecords(sql) {
  const papers = await sql('SELECT * FROM papers ORDER BY createdAt, rowid');
  const placesOf = groupedBy(await sql('SELECT * FROM paperPlaces ORDER BY number'), 'paperId');
  return papers.map((paper) => ({
    ...paper,
    withAnswers: Boolean(paper.withAnswers),
    places: placesOf(paper.id),
  }));
}

/** @type {(tx: Transaction, papers: Omit<PaperRecord, 'places'>[]) => Promise<void>} */
export async function writePaperHeadings(tx, papers) {
  await upsert(
    tx,
    'papers',
    papers.map((paper) => ({ ...paper, withAnswers: Number(paper.withAnswers) })),
  );
  tx.report('papers');
}

/** @type {(tx: Transaction, papers: PaperRecord[]) => Promise<void>} */
export async function writePaperRecords(tx, papers) {
  await writePaperHeadings(
    tx,
    papers.map(({ places, ...heading }) => heading),
  );
  await tx(`DELETE FROM paperPlaces WHERE paperId IN ${LIST}`, [list(papers.map(({ id }) => id))]);
  const rows = papers.flatMap(({ id, places }) =>
    places.map((place) => ({ paperId: id, ...place })),
  );
  await insert(tx, 'paperPlaces', rows);
}

/** @type {(tx: Transaction, ids: string[]) => Promise<void>} */
export async function removePapers(tx, ids) {
  await tx(`DELETE FROM papers WHERE id IN ${LIST}`, [list(ids)]);
  tx.report('papers');
}
