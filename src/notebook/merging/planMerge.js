/**
 * What importing a backup will change. These functions are pure. The notebook's lists are planned
 * first, and then its items, any number at a time.
 */

import { dequal } from 'dequal/lite';

import { mergeItems } from './mergeItems';
import { mergeNameLists, renamed } from './mergeNameLists';
import { mergePapers } from './mergePapers';
import { lastStampOf, lastWorkOn, STAMPED_FIELDS, fieldValue } from '../items/records';
import { isCropOnly } from '../pages/sides';
import { replay } from '../schedule/history';

/** @import { ItemRecord } from '../items/records' */
/** @import { NameRecords } from '../names/nameRecords' */
/** @import { Rename } from '../names/renames' */
/** @import { PaperRecord } from '../print/paperRecords' */
/** @import { Deletion } from '../storage/deletions' */

/**
 * What a notebook holds beside its items.
 * @typedef {{ names: NameRecords, renames: Rename[], papers: PaperRecord[], deletions: Deletion[] }} Lists
 */

/** @typedef {ReturnType<typeof planLists>} ListsPlan */

/**
 * The versions of one item: in the notebook, in its Recently deleted, and in the backup.
 * @typedef {{ here?: ItemRecord, deleted?: ItemRecord, there?: ItemRecord }} Versions
 */

/**
 * - `add`: it is new, or has been worked on since it was deleted here.
 * - `update`: the learner will see a difference.
 * - `restamp`: only what merging goes by differs.
 * - `delete`: it was deleted elsewhere, and moves to Recently deleted.
 * - `offer`: it is deleted, and comes back only if the learner asks.
 * @typedef {'add' | 'update' | 'restamp' | 'keep' | 'delete' | 'offer'} Action
 */

/**
 * @typedef {object} ItemPlan
 * @property {Action} action
 * @property {ItemRecord} record
 * @property {ItemRecord[]} replaced Versions that lost work, for Recently deleted.
 * @property {{ there: string, here: string, itemId: string }[]} samePhotos Files that should be equal.
 */

/**
 * @param {Lists} here
 * @param {Lists} there
 */
export function planLists(here, there) {
  const deletions = new Map(here.deletions.map(({ id, stamp }) => [id, stamp]));
  const newDeletions = there.deletions.filter(({ id, stamp }) => stamp > (deletions.get(id) ?? -1));
  newDeletions.forEach(({ id, stamp }) => deletions.set(id, stamp));

  const papers = mergePapers(here.papers, there.papers, deletions);
  const papersHere = new Map(here.papers.map((paper) => [paper.id, paper]));
  const keptIds = new Set(papers.map(({ id }) => id));
  return {
    ...mergeNameLists(here, there),
    storedNames: here.names,
    renamesLead: here.renames.length - there.renames.length,
    deletions,
    newDeletions,
    changedPapers: papers.filter((paper) => !dequal(paper, papersHere.get(paper.id))),
    deletedPaperIds: [...papersHere.keys()].filter((id) => !keptIds.has(id)),
  };
}

/**
 * A side keeps its original for good. Its erased photo is the same only within one edit.
 * @type {(here: ItemRecord, there: ItemRecord) => ItemPlan['samePhotos']}
 */
const samePhotosIn = (here, there) =>
  there.sides.flatMap((side) => {
    const own = here.sides.find(({ id }) => id === side.id);
    if (
      own?.width !== side.width ||
      own.height !== side.height ||
      isCropOnly(own) !== isCropOnly(side)
    ) {
      return [];
    }
    const isSameEdit =
      Math.max(lastStampOf(here.stamps, own.kind), 0) ===
        Math.max(lastStampOf(there.stamps, side.kind), 0) &&
      dequal(own.erasedAreas, side.erasedAreas);
    return [
      { there: side.originalPath, here: own.originalPath, itemId: here.id },
      ...(isSameEdit && own.erasedPath && side.erasedPath
        ? [{ there: side.erasedPath, here: own.erasedPath, itemId: here.id }]
        : []),
    ];
  });

/** @type {(before: ItemRecord, after: ItemRecord) => Action} */
function changeBetween(before, after) {
  /** @param {ItemRecord} record */
  const shown = (record) => [
    STAMPED_FIELDS.map((field) => fieldValue(record, field)),
    record.history.reviews.map(({ id }) => id).sort(),
    replay(record.history),
  ];
  if (dequal(before, after)) {
    return 'keep';
  }
  return dequal(shown(before), shown(after)) ? 'restamp' : 'update';
}

/**
 * @param {Versions} versions With one here or one there.
 * @param {ListsPlan} lists
 * @returns {ItemPlan}
 */
export function planItem({ here, deleted, there }, { forHere, forThere, renamesLead, deletions }) {
  const stored = here ?? deleted;
  const own = stored && renamed(stored, forHere);
  const other = there && renamed(there, forThere);
  const { merged: record, replaced } =
    own && other
      ? mergeItems(own, other, renamesLead)
      : { merged: /** @type {ItemRecord} */ (own ?? other), replaced: [] };
  const samePhotos = own && other ? samePhotosIn(own, other) : [];

  const isDeleted = (deletions.get(record.id) ?? -Infinity) > lastWorkOn(record);
  const change = here ? changeBetween(here, record) : 'add';
  // A rename may take a name's row away, so the item is written even if it ends as it began.
  const kept = change === 'keep' && !dequal(own, here) ? 'restamp' : change;
  const gone = here ? 'delete' : 'offer';
  return { action: isDeleted ? gone : kept, record, replaced, samePhotos };
}
