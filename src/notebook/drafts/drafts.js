/** The one unfinished item, as plain data and as a row. */

import { array, boolean, number, object, string } from 'yup';

import { EMPTY_FORM, fieldsOf } from '../items/fields';
import { withoutRenditions } from '../pages/sides';
import { newId } from '../storage/newId';

/** @import { FormValues } from '../items/fields' */
/** @import { Item } from '../items/readItems' */
/** @import { Side, SideKind } from '../pages/sides' */
/** @import { Sql } from '../ports' */

/**
 * How the Editor came to a side: the item began with it, it was just added from the form, or it was
 * tapped there. That decides where Back leads.
 * @typedef {'first' | 'added' | 'reopened'} OpenedAs
 */

/** @typedef {Pick<Side, 'crop' | 'corners'>} EarlierCrop */

/**
 * @typedef {object} Draft
 * @property {string} itemId Fixed from the start, so saving twice cannot make two items.
 * @property {boolean} isEdit Whether that item is in the notebook already.
 * @property {FormValues} values
 * @property {Side[]} sides
 * @property {string | null} firstSideId The photo that the item began with.
 * @property {string | null} openSideId The side that is open in the Editor.
 * @property {OpenedAs} openedAs
 * @property {SideKind} [awaitedKind] What the photo that was last asked for is of.
 * @property {boolean} [isSalvaged] It holds the photos of a draft that could not be read.
 * @property {EarlierCrop[]} [earlierCrops] The questions already cut from its first photo.
 * @property {boolean} [isUntouched] Save and next left it, and it has not been worked on.
 * @property {boolean} [hidesAnswer] Begun before Reveal: what is hidden shows only when asked for.
 * @property {boolean} [isForAnswer] An edit that was begun to add the right answer.
 * @property {import('../items/fields').Fields} [storedFields] Of an edit: the item's, as it last knew them.
 */

/** @type {Pick<Draft, 'firstSideId' | 'openSideId' | 'openedAs'>} */
const AT_THE_FORM = { firstSideId: null, openSideId: null, openedAs: 'reopened' };

/**
 * @param {string} subject
 * @returns {Draft}
 */
export function newDraft(subject) {
  const values = { ...EMPTY_FORM, subject };
  return { itemId: newId(), isEdit: false, values, sides: [], ...AT_THE_FORM };
}

/**
 * @param {Item} item
 * @returns {Draft}
 */
export function draftOf(item) {
  const values = { ...EMPTY_FORM, ...fieldsOf(item) };
  const sides = item.sides.map(withoutRenditions);
  return {
    itemId: item.id,
    isEdit: true,
    storedFields: fieldsOf(item),
    values,
    sides,
    ...AT_THE_FORM,
  };
}

/**
 * Swaps a side with the one of its kind before it.
 * @param {Side[]} sides
 * @param {Side} side
 */
export function moveEarlier(sides, side) {
  const index = sides.findIndex(({ id }) => id === side.id);
  const earlier = sides.slice(0, index).filter(({ kind }) => kind === side.kind);
  const other = earlier.at(-1) ?? sides[index];
  return sides.map((each, at) => (at === index ? other : each === other ? sides[index] : each));
}

const text = string().defined();
const size = number().required();
const rect = object({ x: size, y: size, w: size, h: size }).required();

/** What the screens rely on. */
const draftSchema = object({
  itemId: text,
  isEdit: boolean().required(),
  values: object(
    Object.fromEntries(
      Object.entries(EMPTY_FORM).map(([field, empty]) => [
        field,
        Array.isArray(empty) ? array(text).required() : text,
      ]),
    ),
  ).required(),
  sides: array(
    object({
      id: text,
      kind: text.oneOf(['question', 'answer']),
      originalPath: text,
      width: size,
      height: size,
      turns: size,
      crop: rect,
      corners: array(object({ x: size, y: size }))
        .length(4)
        .nullable()
        .defined(),
      isCleaned: boolean().required(),
      erasedPath: string().nullable().defined(),
      erasedAreas: array(rect).required(),
      brushStrokes: array(
        object({ id: text, mode: text, points: array().required(), width: size }),
      ).required(),
      masks: array(rect).required(),
      strokes: array(
        object({ points: array().min(2).required(), colour: text, width: size }),
      ).required(),
    }),
  ).required(),
})
  .strict()
  .required();

/**
 * @param {Sql} sql
 * @returns {Promise<{ draft: Draft | null, isUnreadable: boolean }>}
 */
export async function readDraft(sql) {
  const [row] = await sql(`SELECT iif(json_valid(json, 1), json, 'null') AS json FROM draft`);
  const draft = row && JSON.parse(row.json);
  const isReadable = draftSchema.isValidSync(draft);
  return {
    draft: isReadable ? /** @type {Draft} */ (draft) : null,
    isUnreadable: Boolean(row) && !isReadable,
  };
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
