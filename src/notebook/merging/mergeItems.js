/** Two versions of one item become one. The result is the same whichever of them is the one here. */

import { dequal } from 'dequal/lite';

import { cutOut } from '../images/cutOut';
import { lastStampOf, sidesOfKind, STAMPED_FIELDS, stampsOf, fieldValue } from '../items/records';
import { KINDS_IN_ORDER } from '../names/nameRecords';
import { fieldOf } from '../names/renames';
import { isCropOnly } from '../pages/sides';
import { joinHistories, newHistory } from '../schedule/history';
import { latestOf, winnerOf } from '../stamps';
import { idFrom } from '../storage/newId';

/** @import { ItemRecord, StampedField, Stamps } from '../items/records' */
/** @import { SavedSide } from '../pages/sides' */
/** @import { Stamp } from '../stamps' */

const NAMES = KINDS_IN_ORDER.map((kind) => `${fieldOf(kind)}`);

/** @type {(field: StampedField) => field is 'question' | 'answer'} */
const isImages = (field) => field === 'question' || field === 'answer';

/**
 * What the learner has made of a side, without what differs between devices.
 * @param {SavedSide} side
 */
function editsOf(side) {
  const { id, originalPath, editedPath, thumbnailPath, writtenPath, textLines, ...edits } = side;
  return { ...edits, erasedPath: Boolean(side.erasedPath) };
}

/** @type {(record: ItemRecord, field: StampedField) => unknown[] | string} */
const contentOf = (record, field) =>
  isImages(field) ? sidesOfKind(record, field).map(editsOf) : fieldValue(record, field);

/**
 * The version whose field stands: the later edit. Of one edit, it is the fuller photos, or the names
 * of the notebook that has seen more renames.
 * @type {(here: ItemRecord, there: ItemRecord, field: StampedField, renamesLead: number) => ItemRecord}
 */
function winnerIn(here, there, field, renamesLead) {
  const [stampHere, stampThere] = [here, there].map(({ stamps }) => lastStampOf(stamps, field));
  // Two edits may differ in their pixels alone, so only the very same one is surely the same.
  const isSameEdit = stampHere === stampThere || Math.max(stampHere, stampThere) < 0;
  /** @param {ItemRecord} record */
  const wholePhotos = (record) =>
    sidesOfKind(record, field).filter((side) => !isCropOnly(side)).length;
  const isSame =
    isSameEdit &&
    wholePhotos(here) === wholePhotos(there) &&
    dequal(contentOf(here, field), contentOf(there, field));
  return isSame
    ? here
    : winnerOf(
        here,
        there,
        (record) => [
          lastStampOf(record.stamps, field),
          wholePhotos(record),
          record === here && NAMES.includes(field) ? renamesLead : 0,
        ],
        (record) => contentOf(record, field),
      );
}

/**
 * What a side shows and masks, which sharing it does not change.
 * @param {SavedSide} side
 */
function outlineOf(side) {
  const { width, height, masks } = cutOut(side);
  return [width, height, masks.map(({ x, y, w, h }) => [x, y, w, h].map((n) => n.toFixed(4)))];
}

/**
 * Whether a field that loses holds work which the winner neither has nor was edited from.
 * @type {(loser: ItemRecord, winner: ItemRecord, field: StampedField) => boolean}
 */
function losesWork(loser, winner, field) {
  const lostStamp = lastStampOf(loser.stamps, field);
  const isSameEdit = lostStamp === lastStampOf(winner.stamps, field);
  // Within one edit, names differ only by renames. All else differs only if the ZIP was altered.
  if (isSameEdit ? NAMES.includes(field) : stampsOf(winner.stamps, field).includes(lostStamp)) {
    return false;
  }
  const isSharedCopy =
    (isSameEdit || lostStamp < 0) && isImages(field) && sidesOfKind(loser, field).every(isCropOnly);
  const [lost, kept] = [loser, winner].map((record) =>
    isSharedCopy ? sidesOfKind(record, field).map(outlineOf) : contentOf(record, field),
  );
  return typeof lost === 'string' || typeof kept === 'string'
    ? lost !== '' && lost !== kept
    : lost.some((part) => !kept.some((each) => dequal(each, part)));
}

/** @type {(a: Stamp[], b: Stamp[]) => Stamp[]} */
const union = (a, b) => [...new Set([...a, ...b])].sort((x, y) => x - y);

/** @type {(a: Stamps, b: Stamps) => Stamps} */
function joinStamps(a, b) {
  const added = latestOf([a.added ?? 0, b.added ?? 0]);
  const edits = STAMPED_FIELDS.filter((field) => a[field] ?? b[field]).map((field) => [
    field,
    union(stampsOf(a, field), stampsOf(b, field)),
  ]);
  return { base: union(a.base, b.base), ...(added > 0 && { added }), ...Object.fromEntries(edits) };
}

/**
 * A version that lost, as an item of its own. It has no ratings, so restoring it doubles none.
 * @type {(record: ItemRecord) => ItemRecord}
 */
const asReplaced = (record) => ({
  ...record,
  id: idFrom(`${record.id} ${STAMPED_FIELDS.map((field) => lastStampOf(record.stamps, field))}`),
  history: newHistory(record.history.createdAt),
});

/**
 * Joins the histories, and takes the later edit of each field.
 * @param {ItemRecord} here
 * @param {ItemRecord} there
 * @param {number} [renamesLead] How many more renames the notebook here has seen.
 * @returns {{ merged: ItemRecord, replaced: ItemRecord[] }} `replaced` has each version that lost work.
 */
export function mergeItems(here, there, renamesLead = 0) {
  const merged = {
    id: here.id,
    fields: { ...here.fields },
    sides: /** @type {SavedSide[]} */ ([]),
    stamps: joinStamps(here.stamps, there.stamps),
    history: joinHistories(here.history, there.history),
  };
  /** @type {Set<ItemRecord>} */
  const losers = new Set();
  for (const field of STAMPED_FIELDS) {
    const winner = winnerIn(here, there, field, renamesLead);
    const loser = winner === here ? there : here;
    if (isImages(field)) {
      merged.sides.push(...sidesOfKind(winner, field));
    } else {
      Object.assign(merged.fields, { [field]: winner.fields[field] });
    }
    if (losesWork(loser, winner, field)) {
      losers.add(loser);
    }
  }

  // One device removed the question's text and the other its image. The text comes back, as an edit.
  if (!merged.fields.questionText && sidesOfKind(merged, 'question').length === 0) {
    const stamps = stampsOf(merged.stamps, 'questionText');
    merged.fields.questionText = here.fields.questionText || there.fields.questionText;
    merged.stamps.questionText = [...stamps, latestOf(stamps) + 1];
  }
  return { merged, replaced: [...losers].map(asReplaced) };
}
