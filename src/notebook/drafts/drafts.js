/** The one unfinished piece of work: any number of pages, and of questions that are cut from them. */

import { dequal } from 'dequal/lite';

import { EMPTY_FORM, fieldsOf } from '../items/fields';
import { sidesOfKind } from '../items/records';
import { cutOf, pageOf, withoutRenditions } from '../pages/sides';
import { newId } from '../storage/newId';
import { sortedJson } from '../text/comparing';

/** @import { Quad } from '../geometry/perspective' */
/** @import { Fields, FormValues } from '../items/fields' */
/** @import { Item } from '../items/readItems' */
/** @import { Cut, Mask, Page, PageRect, Side, SideKind } from '../pages/sides' */

/** @typedef {Page & { id: string }} DraftPage */
/** @typedef {Cut & { pageId: string }} DraftCut */
/** @typedef {Side & { pageId: string }} DraftSide A cut together with its page. */

/**
 * @typedef {object} DraftQuestion
 * @property {string} itemId Fixed from the start, so saving twice cannot make two items.
 * @property {boolean} isEdit Whether that item is in the notebook already.
 * @property {Fields} [storedFields] Of an edit: the item's, as the draft last knew them.
 * @property {Record<SideKind, string>} [storedImages] The same for its images, by `imagesKeyOf`.
 * @property {FormValues} values
 * @property {DraftCut[]} cuts
 */

/**
 * What a saved question took from a photo. Without a crop, it holds masks that were drawn ahead.
 * @typedef {{ originalPath: string, corners: Quad | null, crop: PageRect | null, turns: number, masks: Mask[] }} EarlierCut
 */

/**
 * How the Editor came to a side: the question began with it, it was just added from the form, or it
 * was tapped there. That decides where Back leads.
 * @typedef {'first' | 'added' | 'reopened'} OpenedAs
 */

/**
 * @typedef {object} Draft
 * @property {DraftPage[]} pages
 * @property {DraftQuestion[]} questions At least one.
 * @property {EarlierCut[]} earlierCuts
 * @property {string} openItemId The question that the screens show.
 * @property {string | null} firstSideId The side that it began with.
 * @property {string | null} openSideId The side that is open in the Editor.
 * @property {OpenedAs} openedAs
 * @property {SideKind} [awaitedKind] What the photo that was last asked for is of.
 * @property {boolean} [isSalvaged] It holds the photos of a draft that could not be read.
 * @property {boolean} [isUntouched] Save and next left it, and it has not been worked on.
 * @property {boolean} [hidesAnswer] Begun before Reveal: what is hidden shows only when asked for.
 * @property {boolean} [isForAnswer] An edit that was begun to add the right answer.
 */

/**
 * A draft as the screens read it, with its open question at hand.
 * @typedef {Draft & DraftQuestion & { sides: DraftSide[] }} OpenDraft
 */

/** @type {Pick<Draft, 'firstSideId' | 'openSideId' | 'openedAs'>} */
export const AT_THE_FORM = { firstSideId: null, openSideId: null, openedAs: 'reopened' };

/** @type {(fields: Partial<Fields>) => DraftQuestion} */
export const newQuestion = (fields) => ({
  itemId: newId(),
  isEdit: false,
  values: { ...EMPTY_FORM, ...fields },
  cuts: [],
});

/** @type {(question: DraftQuestion) => Draft} */
export const newDraft = (question) => ({
  pages: [],
  questions: [question],
  earlierCuts: [],
  openItemId: question.itemId,
  ...AT_THE_FORM,
});

/**
 * Equal for images that are the same in every way, whether in a draft or in an item.
 * @type {(sides: Side[], kind: SideKind) => string}
 */
export const imagesKeyOf = (sides, kind) =>
  sortedJson(sidesOfKind({ sides }, kind).map((side) => ({ ...side, pageId: undefined })));

/**
 * An edit of an item. Its sides of one kind that have the same page share it.
 * @param {Item} item
 * @returns {Draft}
 */
export function draftOf(item) {
  const sides = item.sides.map(withoutRenditions);
  const cuts = sides.map((side) => {
    const first = sides.find(
      (each) => each.kind === side.kind && dequal(pageOf(each), pageOf(side)),
    );
    return { ...cutOf(side), pageId: (first ?? side).id };
  });
  const pages = sides
    .filter((side, n) => cuts[n].pageId === side.id)
    .map((side) => ({ ...pageOf(side), id: side.id }));
  const fields = fieldsOf(item);
  const question = {
    ...newQuestion(fields),
    itemId: item.id,
    isEdit: true,
    storedFields: fields,
    storedImages: {
      question: imagesKeyOf(sides, 'question'),
      answer: imagesKeyOf(sides, 'answer'),
    },
    cuts,
  };
  return { ...newDraft(question), pages };
}

/** @type {WeakMap<DraftCut, { page: DraftPage, side: DraftSide }>} */
const joinedSides = new WeakMap();

/**
 * A side is the same object until its cut or its page changes, so that typing redraws no image.
 * @param {Pick<Draft, 'pages'>} draft
 * @param {DraftCut} cut
 * @returns {DraftSide}
 */
export function sideOf({ pages }, cut) {
  const page = /** @type {DraftPage} */ (pages.find(({ id }) => id === cut.pageId));
  const known = joinedSides.get(cut);
  const side = known?.page === page ? known.side : { ...page, ...cut };
  joinedSides.set(cut, { page, side });
  return side;
}

/** @type {(draft: Draft, question: DraftQuestion) => DraftSide[]} */
export const sidesOf = (draft, { cuts }) => cuts.map((cut) => sideOf(draft, cut));

/** @param {Draft} draft */
export const allSidesIn = (draft) =>
  draft.questions.flatMap((question) => sidesOf(draft, question));

/** @type {(draft: Draft) => OpenDraft} */
export function openDraftOf(draft) {
  const question =
    draft.questions.find(({ itemId }) => itemId === draft.openItemId) ?? draft.questions[0];
  return { ...draft, ...question, sides: sidesOf(draft, question) };
}

/**
 * The image that stands for the question, in a draft or in an item.
 * @template {Side} S
 * @param {{ sides: S[], firstSideId?: string | null }} draftOrItem
 */
export const mainSideOf = ({ sides, firstSideId }) =>
  sides.find(({ id }) => id === firstSideId) ?? sides.find(({ kind }) => kind === 'question');
