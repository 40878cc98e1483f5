/** Several questions are cut from one photo, each a draft of its own. */

import { newDraft } from './drafts';
import { WHOLE } from '../geometry/geometry';
import { newId } from '../storage/newId';

/** @import { Draft, EarlierCrop } from './drafts' */
/** @import { Fields } from '../items/fields' */
/** @import { Side } from '../pages/sides' */

/**
 * The side whose photo further questions come from, in a draft or in an item.
 * @template {Side} S
 * @param {{ sides: S[], firstSideId?: string | null }} draftOrItem
 */
export const pageOf = ({ sides, firstSideId }) =>
  sides.find(({ id }) => id === firstSideId) ?? sides.find(({ kind }) => kind === 'question');

/**
 * A draft that is open in the Editor on the same page, with what the page's questions share.
 * @param {Side} page
 * @param {Fields} fields
 * @param {EarlierCrop[]} earlierCrops
 * @returns {Draft}
 */
export function nextOnPage(page, { subject, learningContent, tags }, earlierCrops) {
  const draft = newDraft(subject);
  const side = { ...page, id: newId(), crop: WHOLE, masks: [], strokes: [] };
  return {
    ...draft,
    values: { ...draft.values, learningContent, tags },
    sides: [side],
    firstSideId: side.id,
    openSideId: side.id,
    openedAs: 'first',
    earlierCrops: earlierCrops.map(({ crop, corners }) => ({ crop, corners })),
  };
}
