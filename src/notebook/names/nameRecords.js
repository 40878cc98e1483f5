/** Every name of a notebook, as it is backed up and merged. */

import { dequal } from 'dequal/lite';

import { nameColumnsOf } from './names';
import { LIST, list, upsert } from '../storage/statements';
import { nameKey } from '../text/cleaning';

/** @import { NameKind } from './kinds' */
/** @import { Sql } from '../ports' */
/** @import { Transaction } from '../storage/database' */

/**
 * @typedef {object} NameRecord
 * @property {string} id
 * @property {string} name
 * @property {boolean} isKept
 * @property {number} createdAt
 * @property {import('../stamps').Stamp} stamp
 * @property {string} [colour] Of a subject.
 * @property {string} [subject] Of a learning content.
 */

/** @typedef {Record<NameKind, NameRecord[]>} NameRecords */

/** Subjects come before their learning content. */
export const KINDS_IN_ORDER = /** @type {const} */ ([
  'subjects',
  'learningContents',
  'reasons',
  'tags',
]);

/** @type {(namesOf: (kind: NameKind) => NameRecord[]) => NameRecords} */
export const byKind = (namesOf) =>
  /** @type {NameRecords} */ (
    Object.fromEntries(KINDS_IN_ORDER.map((kind) => [kind, namesOf(kind)]))
  );

/**
 * @param {Sql} sql
 * @returns {Promise<NameRecords>}
 */
export async function readNameRecords(sql) {
  /** @param {string} select */
  const read = async (select) =>
    (await sql(`${select} ORDER BY n.rowid`)).map(
      ({ nameKey: _key, searchKey, subjectId, isKept, ...name }) => ({
        ...name,
        isKept: isKept === 1,
      }),
    );
  return {
    subjects: await read('SELECT * FROM subjects n'),
    learningContents: await read(
      'SELECT n.*, s.name AS subject FROM learningContents n JOIN subjects s ON s.id = n.subjectId',
    ),
    reasons: await read('SELECT * FROM reasons n'),
    tags: await read('SELECT * FROM tags n'),
  };
}

/**
 * Makes the notebook's names these. Any other gives up its spelling, and goes with
 * `deleteUnusedNames` once its items have been rewritten.
 * @param {Transaction} tx
 * @param {NameRecords} names
 * @param {NameRecords} stored
 */
export async function writeNameRecords(tx, names, stored) {
  const subjectIds = new Map(names.subjects.map(({ id, name }) => [nameKey(name), id]));
  // A learning content may have to follow its subject to another row.
  const haveSubjectsChanged = !dequal(names.subjects, stored.subjects);
  for (const kind of KINDS_IN_ORDER) {
    const before = new Map(stored[kind].map((name) => [name.id, name]));
    const changed = names[kind].filter(
      (name) => (name.subject && haveSubjectsChanged) || !dequal(name, before.get(name.id)),
    );
    const changedIds = new Set(changed.map(({ id }) => id));
    const sameIds = names[kind].map(({ id }) => id).filter((id) => !changedIds.has(id));
    await tx(`UPDATE ${kind} SET nameKey = ' ' || id, isKept = 0 WHERE id NOT IN ${LIST}`, [
      list(sameIds),
    ]);
    const rows = changed.map(({ subject, isKept, ...name }) => ({
      ...name,
      ...nameColumnsOf(name.name),
      ...(subject && { subjectId: subjectIds.get(nameKey(subject)) ?? null }),
      isKept: Number(isKept),
    }));
    await upsert(tx, kind, rows);
  }
  tx.report('names');
}
