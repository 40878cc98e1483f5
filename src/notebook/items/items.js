import { dayOf } from '../days';
import { readSides, writeSides } from './sides';
import {
  deleteUnusedNames,
  ensureCategories,
  readReasonsAndTags,
  writeReasonsAndTags,
} from '../names/names';
import { freshSchedule } from '../review/schedule';
import { insert, update } from '../storage/database';
import { foldForSearch } from '../text/text';

/** @import { Fields } from './fields' */
/** @import { Sql } from '../ports' */
/** @import { Schedule } from '../review/schedule' */
/** @import { SavedSide } from './sides' */

/**
 * @typedef {Fields & Schedule & {
 *   id: string,
 *   subjectId: string,
 *   colour: string,
 *   sides: SavedSide[],
 *   createdAt: number,
 *   updatedAt: number,
 * }} Item
 */

/**
 * @param {Sql} sql
 * @param {string} id
 * @returns {Promise<Item | null>}
 */
export async function readItem(sql, id) {
  const [row] = await sql(
    `SELECT i.seq, i.id, i.subjectId, s.name AS subject, s.colour,
            coalesce(c.name, '') AS learningContent, i.questionText, i.answerText, i.note,
            i.state, i.stars, i.intervalDays, i.streakHigh, i.streakFive, i.dueDay,
            i.createdAt, i.updatedAt
     FROM items i
     JOIN subjects s ON s.id = i.subjectId
     LEFT JOIN learningContents c ON c.id = i.learningContentId
     WHERE i.id = ?`,
    [id],
  );
  if (!row) {
    return null;
  }
  const { seq, ...item } = row;
  return { ...item, ...(await readReasonsAndTags(sql, seq)), sides: await readSides(sql, seq) };
}

/**
 * Adds an item, due today, or rewrites one and leaves its schedule and history alone.
 *
 * @param {Sql} sql
 * @param {{ id: string, fields: Fields, sides: SavedSide[] }} item
 * @param {number} now
 */
export async function writeItem(sql, { id, fields, sides }, now) {
  const [{ existingSeq, nextSeq }] = await sql(
    `SELECT (SELECT seq FROM items WHERE id = ?) AS existingSeq,
            (SELECT coalesce(max(seq), 0) + 1 FROM items) AS nextSeq`,
    [id],
  );
  const seq = existingSeq ?? nextSeq;
  const { questionText, answerText, note } = fields;
  const categories = await ensureCategories(sql, seq, fields, now);
  const content = { ...categories, questionText, answerText, note, updatedAt: now };

  if (existingSeq) {
    await update(sql, 'items', id, content);
  } else {
    const schedule = freshSchedule(dayOf(now));
    await insert(sql, 'items', { seq, id, createdAt: now, ...content, ...schedule });
  }
  await writeReasonsAndTags(sql, seq, fields, now);
  await writeSides(sql, seq, sides);
  // Search words hold no line break, so none can match across two fields.
  await sql('INSERT OR REPLACE INTO itemSearch VALUES (?, ?)', [
    seq,
    foldForSearch(Object.values(fields).flat().join('\n')),
  ]);
  if (existingSeq) {
    await deleteUnusedNames(sql);
  }
}

/**
 * @param {Sql} sql
 * @param {string} id
 */
export async function deleteItem(sql, id) {
  const [item] = await sql('SELECT seq FROM items WHERE id = ?', [id]);
  if (item) {
    await writeSides(sql, item.seq, []);
    await sql('DELETE FROM items WHERE id = ?', [id]);
    await deleteUnusedNames(sql);
  }
}
