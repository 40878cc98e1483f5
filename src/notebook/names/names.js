/** Subjects, learning contents, reasons and tags. Each exists only while an item uses it. */

import { insert, update } from '../storage/database';
import { newId } from '../storage/newId';
import { nameKey } from '../text/text';

/** @import { Fields } from '../items/fields' */
/** @import { Sql } from '../ports' */
/** @typedef {{ table: string, usedIn: string, column: string, item: string }} Kind */

const SUBJECT = { table: 'subjects', usedIn: 'items', column: 'subjectId', item: 'seq' };
const CONTENT = { ...SUBJECT, table: 'learningContents', column: 'learningContentId' };
const REASON = { table: 'reasons', usedIn: 'itemReasons', column: 'reasonId', item: 'itemSeq' };
const TAG = { table: 'tags', usedIn: 'itemTags', column: 'tagId', item: 'itemSeq' };

// Mid-tones that show on light and on dark paper.
const COLOURS = ['#3D7BE0', '#E07B2E', '#2E9E6B', '#B45BCF', '#D9536F', '#1F9DB0', '#A88E12'];

/**
 * Finds a name or creates it. The first spelling stands, unless this item is its only user: then
 * an edit can correct "maths" to "Maths".
 *
 * @param {Sql} sql
 * @param {Kind} kind
 * @param {string} name
 * @param {{ itemSeq: number, now: number, subjectId?: string }} owner
 * @returns {Promise<string>} Its id.
 */
async function ensure(sql, kind, name, { itemSeq, now, subjectId }) {
  const { table, usedIn, column, item } = kind;
  /** @type {Record<string, string>} */
  const identity = { nameKey: nameKey(name), ...(subjectId && { subjectId }) };
  const matches = Object.keys(identity).map((key) => `${key} = ?`);
  const [found] = await sql(
    `SELECT id, EXISTS (SELECT 1 FROM ${usedIn} WHERE ${column} = n.id AND ${item} != ?) AS shared
     FROM ${table} n WHERE ${matches.join(' AND ')}`,
    [itemSeq, ...Object.values(identity)],
  );

  if (found) {
    if (!found.shared) {
      await update(sql, table, found.id, { name });
    }
    return found.id;
  }
  const id = newId();
  const colour = kind === SUBJECT ? { colour: await nextColour(sql) } : null;
  await insert(sql, table, { id, name, createdAt: now, ...identity, ...colour });
  return id;
}

/** @param {Sql} sql */
async function nextColour(sql) {
  const taken = (await sql('SELECT colour FROM subjects')).map((subject) => subject.colour);
  return (
    COLOURS.find((colour) => !taken.includes(colour)) ?? COLOURS[taken.length % COLOURS.length]
  );
}

/**
 * @param {Sql} sql
 * @param {number} itemSeq
 * @param {Fields} fields
 * @param {number} now
 */
export async function ensureCategories(sql, itemSeq, { subject, learningContent }, now) {
  const subjectId = await ensure(sql, SUBJECT, subject, { itemSeq, now });
  const learningContentId = learningContent
    ? await ensure(sql, CONTENT, learningContent, { itemSeq, now, subjectId })
    : null;
  return { subjectId, learningContentId };
}

/**
 * @param {Sql} sql
 * @param {number} itemSeq
 * @param {Fields} fields
 * @param {number} now
 */
export async function writeReasonsAndTags(sql, itemSeq, { reasons, tags }, now) {
  for (const { kind, names } of [
    { kind: REASON, names: reasons },
    { kind: TAG, names: tags },
  ]) {
    await sql(`DELETE FROM ${kind.usedIn} WHERE itemSeq = ?`, [itemSeq]);
    for (const [position, name] of names.entries()) {
      const id = await ensure(sql, kind, name, { itemSeq, now });
      await insert(sql, kind.usedIn, { itemSeq, position, [kind.column]: id });
    }
  }
}

/**
 * @param {Sql} sql
 * @param {number} itemSeq
 * @returns {Promise<Pick<Fields, 'reasons' | 'tags'>>}
 */
export async function readReasonsAndTags(sql, itemSeq) {
  /** @param {Kind} kind */
  async function read({ table, usedIn, column }) {
    const rows = await sql(
      `SELECT name FROM ${usedIn} JOIN ${table} ON id = ${column}
       WHERE itemSeq = ? ORDER BY position`,
      [itemSeq],
    );
    return rows.map((row) => row.name);
  }
  return { reasons: await read(REASON), tags: await read(TAG) };
}

/** @param {Sql} sql */
export async function deleteUnusedNames(sql) {
  for (const { table, usedIn, column } of [TAG, REASON, CONTENT, SUBJECT]) {
    await sql(
      `DELETE FROM ${table} WHERE NOT EXISTS (SELECT 1 FROM ${usedIn} WHERE ${column} = ${table}.id)`,
    );
  }
}

/** @typedef {{ id: string, name: string }} Name */

/**
 * Every name in use, alphabetically.
 * @param {Sql} sql
 * @returns {Promise<{
 *   subjects: Name[],
 *   learningContents: (Name & { subjectKey: string })[],
 *   reasons: Name[],
 *   tags: Name[],
 * }>}
 */
export async function readNames(sql) {
  /** @param {Kind} kind */
  const read = ({ table }) => sql(`SELECT id, name FROM ${table} ORDER BY nameKey`);
  return {
    subjects: await read(SUBJECT),
    learningContents: await sql(
      `SELECT c.id, c.name, s.nameKey AS subjectKey
       FROM learningContents c JOIN subjects s ON s.id = c.subjectId ORDER BY c.nameKey`,
    ),
    reasons: await read(REASON),
    tags: await read(TAG),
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
