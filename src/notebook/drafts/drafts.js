/** The one unfinished item, as plain data and as a row. */

import { EMPTY_FORM } from '../items/fields';
import { newId } from '../storage/newId';

/** @import { FormValues } from '../items/fields' */
/** @import { Item } from '../items/items' */
/** @import { Sql } from '../ports' */
/** @import { Side } from '../items/sides' */

/**
 * @typedef {object} Draft
 * @property {string} itemId Fixed from the start, so saving twice cannot make two items.
 * @property {boolean} isEdit Whether that item is in the notebook already.
 * @property {FormValues} values
 * @property {Side[]} sides
 * @property {string | null} openSideId The side that is open in the Editor.
 */

/**
 * @param {string} subject
 * @returns {Draft}
 */
export function newDraft(subject) {
  const values = { ...EMPTY_FORM, subject };
  return { itemId: newId(), isEdit: false, values, sides: [], openSideId: null };
}

/**
 * @param {Item} item
 * @returns {Draft}
 */
export function draftOf(item) {
  const { subject, learningContent, reasons, tags, questionText, answerText, note } = item;
  const fields = { subject, learningContent, reasons, tags, questionText, answerText, note };
  return {
    itemId: item.id,
    isEdit: true,
    values: { ...EMPTY_FORM, ...fields },
    sides: item.sides.map(({ editedPath, thumbnailPath, ...side }) => side),
    openSideId: null,
  };
}

/**
 * Swaps a side with the one of its kind before it.
 * @param {Side[]} sides
 * @param {Side} side
 */
export function movedEarlier(sides, side) {
  const index = sides.findIndex(({ id }) => id === side.id);
  const earlier = sides.slice(0, index).filter(({ kind }) => kind === side.kind);
  const other = earlier.at(-1) ?? sides[index];
  return sides.map((each, at) => (at === index ? other : each === other ? sides[index] : each));
}

/**
 * @param {Sql} sql
 * @returns {Promise<Draft | null>}
 */
export async function readDraft(sql) {
  const [row] = await sql('SELECT json FROM draft');
  return row ? JSON.parse(row.json) : null;
}

/**
 * @param {Sql} sql
 * @param {Draft | null} draft
 */
export function writeDraft(sql, draft) {
  return draft
    ? sql('INSERT OR REPLACE INTO draft VALUES (1, ?)', [JSON.stringify(draft)])
    : sql('DELETE FROM draft');
}
