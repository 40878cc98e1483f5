import { cleanFields, EMPTY_FORM, faultsIn } from './fields';
import { ensureCategories } from './writeItems';
import { LIMITS } from '../limits';
import { deleteUnusedNames, ensureNames } from '../names/names';
import { NotebookError } from '../NotebookError';
import { takeMoment } from '../storage/clock';
import { LIST, list } from '../storage/statements';
import { nameKey } from '../text/cleaning';

/** @import { Fields, FormValues } from './fields' */
/** @import { Sql } from '../ports' */
/** @import { Moment } from '../storage/clock' */
/** @import { Transaction } from '../storage/database' */

/**
 * Tags to add and to remove, and where to move. What is empty is left as it is, so items that
 * change subject take their learning content along.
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

/** @typedef {Promise<{ seq: number }[]>} Changed A row for every item that has changed. */

/** @type {(tx: Transaction, seqs: string, names: string[]) => Changed} */
const removeTags = (tx, seqs, names) =>
  tx(
    `DELETE FROM itemTags WHERE tagId IN (SELECT id FROM tags WHERE nameKey IN ${LIST})
     AND +itemSeq IN ${LIST} RETURNING itemSeq AS seq`,
    [list(names.map(nameKey)), seqs],
  );

/** @type {(tx: Transaction, seqs: string, names: string[], now: number) => Changed} */
async function addTags(tx, seqs, names, now) {
  const tags = names.map((name) => ({ name }));
  const added = [];
  for (const tagId of await ensureNames(tx, 'tags', tags, now)) {
    added.push(
      await tx(
        `INSERT OR IGNORE INTO itemTags (itemSeq, tagId, position)
         SELECT value, ?, (SELECT coalesce(max(position) + 1, 0) FROM itemTags WHERE itemSeq = value)
         FROM json_each(?) RETURNING itemSeq AS seq`,
        [tagId, seqs],
      ),
    );
  }
  const crowded = await tx(
    `SELECT 1 FROM itemTags WHERE itemSeq IN ${LIST} GROUP BY itemSeq HAVING count(*) > ? LIMIT 1`,
    [seqs, LIMITS.namesPerItem],
  );
  if (crowded.length > 0) {
    throw new NotebookError('too-many-tags', { limit: LIMITS.namesPerItem });
  }
  return added.flat();
}

/**
 * @param {Transaction} tx
 * @param {string} seqs
 * @param {Fields} to
 * @param {number} now
 * @returns {Promise<Record<'subject' | 'learningContent', { seq: number }[]>>} What changed in each.
 */
async function moveItems(tx, seqs, { subject, learningContent }, now) {
  const groups = await tx(
    `SELECT coalesce(c.name, '') AS own, i.subjectId, json_group_array(i.seq) AS seqs
     FROM items i LEFT JOIN learningContents c ON c.id = i.learningContentId
     WHERE i.seq IN ${LIST} GROUP BY i.subjectId, i.learningContentId`,
    [seqs],
  );
  const wanted = groups.map(({ own }) => ({ subject, learningContent: learningContent || own }));
  const categories = await ensureCategories(tx, wanted, now);
  /** @type {Record<'subject' | 'learningContent', { seq: number }[][]>} */
  const moved = { subject: [], learningContent: [] };
  for (const [n, { subjectId, learningContentId }] of categories.entries()) {
    const rows = await tx(
      `UPDATE items SET subjectId = ?, learningContentId = ?
       WHERE seq IN ${LIST} AND (subjectId, learningContentId) IS NOT (?, ?) RETURNING seq`,
      [subjectId, learningContentId, groups[n].seqs, subjectId, learningContentId],
    );
    const keepsContent = nameKey(wanted[n].learningContent) === nameKey(groups[n].own);
    moved.subject.push(subjectId === groups[n].subjectId ? [] : rows);
    moved.learningContent.push(keepsContent ? [] : rows);
  }
  return { subject: moved.subject.flat(), learningContent: moved.learningContent.flat() };
}

/**
 * Records an edit of one field, as `recordOf` does, without reading the items.
 * @type {(tx: Transaction, field: string, seqs: number[], moment: Moment) => Promise<unknown>}
 */
const stampEdit = (tx, field, seqs, { now, stamp }) =>
  tx(
    `UPDATE items SET updatedAt = ?, changeStamp = ?, stamps = json_set(stamps, '$.${field}',
       json_insert(coalesce(stamps -> '${field}', stamps -> 'base'), '$[#]', CAST(? AS INTEGER)))
     WHERE seq IN ${LIST}`,
    [now, stamp, stamp, list(seqs)],
  );

/**
 * @param {Transaction} tx
 * @param {number} now
 * @param {string[]} ids
 * @param {Retagging} retagging
 * @returns {Promise<number>} How many of the items changed.
 */
export async function retag(tx, now, ids, retagging) {
  const fault = Object.values(faultsInRetagging(retagging)).find(Boolean);
  if (fault) {
    throw new NotebookError(fault.code, fault.details);
  }
  const fields = cleanFields({ ...EMPTY_FORM, ...retagging });
  const [{ seqs }] = await tx(`SELECT json_group_array(seq) AS seqs FROM ${CHOSEN}`, [list(ids)]);

  const tags = [
    retagging.removedTags.length > 0 ? await removeTags(tx, seqs, retagging.removedTags) : [],
    fields.tags.length > 0 ? await addTags(tx, seqs, fields.tags, now) : [],
  ].flat();
  const changed = { tags, ...(fields.subject && (await moveItems(tx, seqs, fields, now))) };
  const edits = Object.entries(changed).filter(([, rows]) => rows.length > 0);
  for (const [field, rows] of edits) {
    await stampEdit(
      tx,
      field,
      rows.map(({ seq }) => seq),
      await takeMoment(tx, now),
    );
  }
  await deleteUnusedNames(tx);
  tx.report('items');
  return new Set(edits.flatMap(([, rows]) => rows.map(({ seq }) => seq))).size;
}
