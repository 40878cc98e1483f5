import { cleanFields, EMPTY_FORM, faultsIn } from './fields';
import { ensureCategories } from './writeItems';
import { LIMITS } from '../limits';
import { deleteUnusedNames, ensureNames } from '../names/names';
import { NotebookError } from '../NotebookError';
import { LIST, list } from '../storage/statements';
import { nameKey } from '../text/cleaning';

/** @import { FormValues } from './fields' */
/** @import { Sql } from '../ports' */
/** @import { Transaction } from '../storage/database' */

/**
 * Tags to add and to remove, and where to move. What is empty is left as it is, except that items
 * which change subject lose the old one's learning content.
 * @typedef {Pick<FormValues, 'tags' | 'newTag' | 'subject' | 'learningContent'> & { removedTags: string[] }} Retagging
 */

const CHOSEN = `(SELECT seq FROM items WHERE id IN ${LIST})`;

/**
 * The tags that any of the items has, and their subject if they share one.
 * @param {Sql} sql
 * @param {string[]} ids
 * @returns {Promise<{ tags: string[], subject: string }>}
 */
export async function readSharedNames(sql, ids) {
  const tags = await sql(
    `SELECT name FROM tags WHERE id IN (SELECT tagId FROM itemTags WHERE itemSeq IN ${CHOSEN})
     ORDER BY nameKey`,
    [list(ids)],
  );
  const subjects = await sql(
    `SELECT name FROM subjects
     WHERE id IN (SELECT DISTINCT subjectId FROM items WHERE id IN ${LIST} LIMIT 2)`,
    [list(ids)],
  );
  return {
    tags: tags.map((tag) => tag.name),
    subject: subjects.length === 1 ? subjects[0].name : '',
  };
}

/** @param {Retagging} retagging */
export function faultsInRetagging(retagging) {
  const { subject, learningContent, tags } = faultsIn({ ...EMPTY_FORM, ...retagging }, []);
  const isSubjectOptional =
    subject?.code === 'subject-required' && !retagging.learningContent.trim();
  return { subject: isSubjectOptional ? undefined : subject, learningContent, tags };
}

/**
 * @param {Transaction} tx
 * @param {string} seqs As a list.
 * @param {string[]} tagIds
 */
async function addTags(tx, seqs, tagIds) {
  for (const tagId of tagIds) {
    await tx(
      `INSERT OR IGNORE INTO itemTags (itemSeq, tagId, position)
       SELECT value, ?, (SELECT coalesce(max(position) + 1, 0) FROM itemTags WHERE itemSeq = value)
       FROM json_each(?)`,
      [tagId, seqs],
    );
  }
  const crowded = await tx(
    `SELECT 1 FROM itemTags WHERE itemSeq IN ${LIST} GROUP BY itemSeq HAVING count(*) > ? LIMIT 1`,
    [seqs, LIMITS.namesPerItem],
  );
  if (crowded.length > 0) {
    throw new NotebookError('too-many-tags', { limit: LIMITS.namesPerItem });
  }
}

/**
 * @param {Transaction} tx
 * @param {number} now
 * @param {string[]} ids
 * @param {Retagging} retagging
 */
export async function retag(tx, now, ids, retagging) {
  const fault = Object.values(faultsInRetagging(retagging)).find(Boolean);
  if (fault) {
    throw new NotebookError(fault.code, fault.details);
  }
  const fields = cleanFields({ ...EMPTY_FORM, ...retagging });
  const [{ seqs }] = await tx(`SELECT json_group_array(seq) AS seqs FROM ${CHOSEN}`, [list(ids)]);

  if (retagging.removedTags.length > 0) {
    await tx(
      `DELETE FROM itemTags WHERE +itemSeq IN ${LIST}
       AND tagId IN (SELECT id FROM tags WHERE nameKey IN ${LIST})`,
      [seqs, list(retagging.removedTags.map(nameKey))],
    );
  }
  if (fields.tags.length > 0) {
    const tags = fields.tags.map((name) => ({ name }));
    await addTags(tx, seqs, await ensureNames(tx, 'tags', tags, now));
  }
  if (fields.subject) {
    const [{ subjectId, learningContentId }] = await ensureCategories(tx, [fields], now);
    await tx(
      `UPDATE items SET subjectId = ?, learningContentId = ?
       WHERE seq IN ${LIST} AND (subjectId != ? OR ? IS NOT NULL)`,
      [subjectId, learningContentId, seqs, subjectId, learningContentId],
    );
  }
  await tx(`UPDATE items SET updatedAt = ? WHERE seq IN ${LIST}`, [now, seqs]);
  await deleteUnusedNames(tx);
  tx.report('items');
}
