/**
 * Subjects, learning contents, reasons and tags. One typed on an item lasts while an item uses it.
 * One that `isKept` outlives its items.
 */

import { NAME_KINDS, SUBJECT_COLOURS } from './kinds';
import { newId } from '../storage/newId';
import { insert, LIST, list } from '../storage/statements';
import { nameKey } from '../text/cleaning';
import { searchFormOf } from '../text/folding';

/** @import { NameKind } from './kinds' */
/** @import { Sql } from '../ports' */
/** @import { Stamp } from '../stamps' */
/** @import { Transaction } from '../storage/database' */
/** @typedef {{ id: string, name: string, seq: number }} Name `seq` is the order of creation. */

/**
 * A name to find or, with whatever else is given here, to create.
 * @typedef {object} WantedName
 * @property {string} name
 * @property {string} [subjectId] Of a learning content.
 
 * @property {string} [colour] Of a subject.
 * @property {number} [isKept]
 * @property {Stamp} [stamp] Of the last change in Settings, or of its spelling.
 */

/**
 * The columns that follow from a name's spelling.
 * @param {string} name
 */
export const nameColumnsOf = (name) => ({
  name,
  nameKey: nameKey(name),
  searchKey: searchFormOf(name),
});

/**
 * Gives each colour in turn, the unused ones first.
 * @param {Sql} sql
 */
async function colourGiver(sql) {
  const all = Object.values(SUBJECT_COLOURS);
  const taken = (await sql('SELECT colour FROM subjects')).map((subject) => subject.colour);
  return () => {
    const colour = all.find((each) => !taken.includes(each)) ?? all[taken.length % all.length];
    taken.push(colour);
    return colour;
  };
}

/**
 * Finds names, and creates those that are new. One that exists keeps its spelling.
 * @param {Transaction} tx
 * @param {NameKind} kind
 * @param {WantedName[]} wanted
 * @param {number} now
 * @returns {Promise<string[]>} The id of each.
 */
export async function ensureNames(tx, kind, wanted, now) {
  if (wanted.length === 0) {
    return [];
  }
  const keys = wanted.map(({ name }) => nameKey(name));
  const found = await tx(`SELECT * FROM ${kind} WHERE nameKey IN ${LIST}`, [list(keys)]);
  const idOf = new Map(found.map((row) => [`${row.subjectId} ${row.nameKey}`, row.id]));

  /** @type {(WantedName & { id: string, createdAt: number })[]} */
  const created = [];
  const ids = wanted.map((each, index) => {
    const identity = `${each.subjectId} ${keys[index]}`;
    if (!idOf.has(identity)) {
      const id = newId();
      idOf.set(identity, id);
      created.push({
        isKept: 0,
        stamp: 0,
        createdAt: now,
        ...each,
        id,
        ...nameColumnsOf(each.name),
      });
    }
    return idOf.get(identity);
  });

  if (created.length > 0) {
    if (kind === 'subjects') {
      const nextColour = await colourGiver(tx);
      created.forEach((subject) => (subject.colour ??= nextColour()));
    }
    await insert(tx, kind, created);
    tx.report('names');
  }
  return ids;
}

/**
 * Changes the capitals of names that an item has, for every item: "biology" to "Biology".
 * @param {Transaction} tx
 * @param {number} itemSeq
 * @param {Record<NameKind, string[]>} spellings
 * @param {Stamp} stamp
 */
export async function respellNamesOf(tx, itemSeq, spellings, stamp) {
  for (const [kind, { usedIn, column, item }] of Object.entries(NAME_KINDS)) {
    for (const spelling of spellings[/** @type {NameKind} */ (kind)]) {
      const { name, nameKey: key, searchKey } = nameColumnsOf(spelling);
      const changed = await tx(
        `UPDATE ${kind} SET name = ?, searchKey = ?, stamp = ? WHERE nameKey = ? AND name != ?
         AND id IN (SELECT ${column} FROM ${usedIn} WHERE ${item} = ?) RETURNING id`,
        [name, searchKey, stamp, key, name, itemSeq],
      );
      if (changed.length > 0) {
        tx.report('names');
      }
    }
  }
}

/** @param {Transaction} tx */
export async function deleteUnusedNames(tx) {
  for (const [kind, { usedIn, column }] of Object.entries(NAME_KINDS)) {
    const holdsNoContent =
      kind === 'subjects' ? 'AND id NOT IN (SELECT subjectId FROM learningContents)' : '';
    const deleted = await tx(
      `DELETE FROM ${kind} WHERE NOT isKept ${holdsNoContent}
       AND NOT EXISTS (SELECT 1 FROM ${usedIn} WHERE ${column} = ${kind}.id) RETURNING id`,
    );
    if (deleted.length > 0) {
      tx.report('names');
    }
  }
}

/**
 * Every name, alphabetically.
 * @param {Sql} sql
 * @returns {Promise<{
 *   subjects: Name[],
 *   learningContents: (Name & { subjectKey: string })[],
 *   reasons: Name[],
 *   tags: Name[],
 * }>}
 */
export async function readNames(sql) {
  /** @param {NameKind} kind */
  const read = (kind) => sql(`SELECT id, name, rowid AS seq FROM ${kind} ORDER BY nameKey`);
  return {
    subjects: await read('subjects'),
    learningContents: await sql(
      `SELECT c.id, c.name, c.rowid AS seq, s.nameKey AS subjectKey
       FROM learningContents c JOIN subjects s ON s.id = c.subjectId ORDER BY c.nameKey`,
    ),
    reasons: await read('reasons'),
    tags: await read('tags'),
  };
}

/**
 * The subject of the item that was added last.
 * @param {Sql} sql
 * @returns {Promise<string>}
 */
export async function readLastSubject(sql) {
  const [subject] = await sql(
    'SELECT name FROM subjects WHERE id = (SELECT subjectId FROM items ORDER BY seq DESC LIMIT 1)',
  );
  return subject?.name ?? '';
}
