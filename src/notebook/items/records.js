/** An item whole, as it is written, backed up, merged and kept in Recently deleted. */

import { dequal } from 'dequal/lite';

import { newHistory, stampsIn } from '../schedule/history';
import { LAST_TIME, latestOf } from '../stamps';
import { nameKey } from '../text/cleaning';

/** @import { Fields } from './fields' */
/** @import { SavedSide } from '../pages/sides' */
/** @import { History } from '../schedule/history' */
/** @import { Stamp } from '../stamps' */
/** @import { Moment } from '../storage/clock' */

/**
 * @template [S=SavedSide]
 * @typedef {{ id: string, fields: Fields, sides: S[] }} ItemContent
 */

/** @typedef {ItemContent & { stamps: Stamps, history: History }} ItemRecord */

/**
 * For each field, the stamp of every version that it is known to have had, earliest first. A field
 * that is left out has those of `base`. `added` is when the item was last added or brought back.
 * @typedef {{ base: Stamp[], added?: Stamp } & Partial<Record<StampedField, Stamp[]>>} Stamps
 */

/** @typedef {(typeof STAMPED_FIELDS)[number]} StampedField */

/** How many items are read or written at a time, so that memory does not grow with the notebook. */
export const ITEMS_PER_BATCH = 200;

/** What is edited, and merged, as one. `question` and `answer` are the images of that kind. */
export const STAMPED_FIELDS = /** @type {const} */ ([
  'subject',
  'learningContent',
  'reasons',
  'tags',
  'questionText',
  'answerText',
  'note',
  'question',
  'answer',
]);

/**
 * Stamps for fields of which no edit is recorded. They are negative, so that any recorded edit is
 * later, and among themselves they go by when the item last changed.
 * @type {(updatedAt: number) => Stamps}
 */
export const uneditedStamps = (updatedAt) => ({ base: [updatedAt - LAST_TIME - 1] });

/** @type {(stamps: Stamps, field: StampedField) => Stamp[]} */
export const stampsOf = (stamps, field) => stamps[field] ?? stamps.base;

/** @type {(stamps: Stamps, field: StampedField) => Stamp} */
export const lastStampOf = (stamps, field) => latestOf(stampsOf(stamps, field));

/**
 * When an item was last worked on. A deletion from before then does not hold.
 * @param {ItemRecord} record
 */
export const lastWorkOn = ({ stamps, history }) =>
  latestOf([...Object.values(stamps).flat(), ...stampsIn(history)]);

/** @type {(record: ItemRecord, stamp: Stamp) => ItemRecord} */
export const addedAt = (record, added) => ({ ...record, stamps: { ...record.stamps, added } });

/** @type {<S extends { kind: string }>(item: { sides: S[] }, kind: string) => S[]} */
export const sidesOfKind = ({ sides }, kind) => sides.filter((side) => side.kind === kind);

/**
 * A field as it is compared. A name's capitals belong to the name, not to the item.
 * @param {ItemContent} item
 * @param {StampedField} field
 * @returns {string | string[] | SavedSide[]}
 */
export function fieldValue(item, field) {
  switch (field) {
    case 'question':
    case 'answer':
      return sidesOfKind(item, field);
    case 'reasons':
    case 'tags':
      return item.fields[field].map(nameKey);
    case 'subject':
    case 'learningContent':
      return nameKey(item.fields[field]);
    default:
      return item.fields[field];
  }
}

/**
 * What the learner has saved, with a stamp on each field that differs from the stored item.
 * @param {ItemContent} content
 * @param {ItemRecord | undefined} stored
 * @param {Moment} moment
 * @returns {ItemRecord}
 */
export function recordOf(content, stored, { now, stamp }) {
  if (!stored) {
    return addedAt({ ...content, stamps: uneditedStamps(now), history: newHistory(now) }, stamp);
  }
  const edits = STAMPED_FIELDS.filter(
    (field) => !dequal(fieldValue(content, field), fieldValue(stored, field)),
  ).map((field) => [field, [...stampsOf(stored.stamps, field), stamp]]);
  return {
    ...content,
    stamps: { ...stored.stamps, ...Object.fromEntries(edits) },
    history: { ...stored.history, updatedAt: now },
  };
}
