/** What Settings does to names. */

import { NAME_KINDS } from './kinds';
import { deleteUnusedNames, ensureNames, nameColumnsOf } from './names';
import { LIMITS } from '../limits';
import { NotebookError } from '../NotebookError';
import { update } from '../storage/statements';
import { cleanName, nameKey, splitTags } from '../text/cleaning';
import { isLongerThan } from '../text/isLongerThan';

/** @import { NameKind } from './kinds' */
/** @import { Sql } from '../ports' */
/** @import { Transaction } from '../storage/database' */

/**
 * @typedef {object} ListedName
 * @property {string} id
 * @property {string} name
 * @property {number} count The items that use it.
 * @property {number} [contentCount] A subject's learning contents.
 * @property {string} [colour] Of a subject, or of a learning content's subject.
 * @property {string} [subjectId] Of a learning content.
 * @property {string} [subject]
 */

/**
 * Alphabetically, and learning content by subject.
 * @param {Sql} sql
 * @param {NameKind} kind
 * @returns {Promise<ListedName[]>}
 */
export function readNameList(sql, kind) {
  const { usedIn, column } = NAME_KINDS[kind];
  const count = `(SELECT count(*) FROM ${usedIn} WHERE ${column} = n.id) AS count`;
  const contentCount =
    '(SELECT count(*) FROM learningContents WHERE subjectId = n.id) AS contentCount';
  const counts = kind === 'subjects' ? `${count}, ${contentCount}` : count;
  return sql(
    kind === 'learningContents'
      ? `SELECT n.id, n.name, n.subjectId, s.name AS subject, s.colour, ${count}
         FROM learningContents n JOIN subjects s ON s.id = n.subjectId ORDER BY s.nameKey, n.nameKey`
      : `SELECT n.*, ${counts} FROM ${kind} n ORDER BY n.nameKey`,
  );
}

/**
 * A name as it would be stored. Throws what is wrong with it.
 * @param {NameKind} kind
 * @param {string} typed
 */
export function validName(kind, typed) {
  const [name, another] = kind === 'tags' ? splitTags(typed) : [cleanName(typed)];
  const limit = LIMITS[NAME_KINDS[kind].singular];
  if (!name || another) {
    throw new NotebookError(name ? 'one-tag-only' : 'name-required');
  }
  if (isLongerThan(name, limit)) {
    throw new NotebookError('too-long', { limit });
  }
  return name;
}

/**
 * Creates a name that stays until it is deleted or, given its `id`, changes one.
 * @param {Transaction} tx
 * @param {import('../storage/clock').Moment} moment
 * @param {NameKind} kind
 * @param {{ id?: string, name: string, colour?: string, subjectId?: string }} wanted
 */
export async function saveName(tx, { now, stamp }, kind, { id, name: typed, ...rest }) {
  const name = validName(kind, typed);
  const sameNames = await tx(`SELECT * FROM ${kind} WHERE nameKey = ?`, [nameKey(name)]);
  if (sameNames.some((other) => other.id !== id && other.subjectId === rest.subjectId)) {
    throw new NotebookError('name-exists');
  }
  if (id) {
    await update(tx, kind, id, { ...nameColumnsOf(name), ...rest, stamp });
    tx.report('names');
  } else {
    await ensureNames(tx, kind, [{ name, ...rest, isKept: 1, stamp }], now);
  }
}

/**
 * Gives one name's items to another, and deletes the first. A subject brings its learning content.
 * @param {Transaction} tx
 * @param {NameKind} kind
 * @param {string} fromId
 * @param {string} intoId
 */
export async function mergeNames(tx, kind, fromId, intoId) {
  const { usedIn, column } = NAME_KINDS[kind];
  if (kind === 'subjects') {
    const sameNames = await tx(
      `SELECT a.id AS fromId, b.id AS intoId FROM learningContents a
       JOIN learningContents b USING (nameKey) WHERE a.subjectId = ? AND b.subjectId = ?`,
      [fromId, intoId],
    );
    for (const pair of sameNames) {
      await mergeNames(tx, 'learningContents', pair.fromId, pair.intoId);
    }
    await tx('UPDATE learningContents SET subjectId = ? WHERE subjectId = ?', [intoId, fromId]);
  }
  // An item that has both keeps the one that stays.
  await tx(`UPDATE OR IGNORE ${usedIn} SET ${column} = ? WHERE ${column} = ?`, [intoId, fromId]);
  await tx(
    `UPDATE ${kind} SET isKept = 1 WHERE id = ? AND (SELECT isKept FROM ${kind} WHERE id = ?)`,
    [intoId, fromId],
  );
  await deleteName(tx, kind, fromId);
}

/**
 * Takes a name off its items, and deletes it. A subject must have none.
 * @param {Transaction} tx
 * @param {NameKind} kind
 * @param {string} id
 */
export async function deleteName(tx, kind, id) {
  const { usedIn, column } = NAME_KINDS[kind];
  if (kind === 'subjects') {
    if ((await tx('SELECT 1 FROM items WHERE subjectId = ? LIMIT 1', [id])).length > 0) {
      throw new NotebookError('subject-in-use');
    }
    await tx('DELETE FROM learningContents WHERE subjectId = ?', [id]);
  } else if (kind === 'learningContents') {
    await tx(`UPDATE items SET ${column} = NULL WHERE ${column} = ?`, [id]);
  } else {
    await tx(`DELETE FROM ${usedIn} WHERE ${column} = ?`, [id]);
  }
  await tx(`DELETE FROM ${kind} WHERE id = ?`, [id]);
  await deleteUnusedNames(tx);
  tx.report('names');
}
