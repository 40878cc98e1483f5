/** Several questions are cut from one page, and one question may take from several. */

import { addSide, replaceSide } from './draftChanges';
import { allSidesIn, AT_THE_FORM, newQuestion, openDraftOf } from './drafts';
import { asWritten } from '../pages/hidden';
import { newCut } from '../pages/sides';
import { carryMasks } from '../pages/straightening';
import { newId } from '../storage/newId';

/** @import { Draft, DraftPage, DraftSide, EarlierCut } from './drafts' */
/** @import { Fields } from '../items/fields' */
/** @import { Mask, Side, SideKind } from '../pages/sides' */

/** @type {(side: Side) => EarlierCut} */
const earlierCutOf = ({ originalPath, corners, crop, turns, masks }) => ({
  originalPath,
  corners,
  crop,
  turns,
  masks,
});

/** @type {<S extends Side>(sides: S[]) => S[]} */
const questionSides = (sides) => sides.filter(({ kind }) => kind === 'question');

/**
 * One page for each photo of the draft, in the order of adding. Where a photo has several, it is the
 * one that a question shows. A photo that only an answer shows is offered once that is not hidden.
 * @param {Draft} draft
 * @param {{ withAnswers?: boolean }} [options]
 */
export function pagesToCutFrom(draft, { withAnswers = !draft.hidesAnswer } = {}) {
  const sides = allSidesIn(draft);
  /** @type {Map<string, DraftPage>} */
  const byPhoto = new Map();
  for (const page of draft.pages) {
    const kind = sides.find(({ pageId }) => pageId === page.id)?.kind;
    const isFirst = !byPhoto.has(page.originalPath);
    if (kind === 'question' || (isFirst && (withAnswers || kind !== 'answer'))) {
      byPhoto.set(page.originalPath, page);
    }
  }
  return [...byPhoto.values()];
}

/**
 * Each mask once, however many questions have taken it over.
 * @param {Mask[]} masks On one page.
 */
function distinctMasks(masks) {
  const byPlace = new Map(masks.map((mask) => [[mask.x, mask.y, mask.w, mask.h].join(), mask]));
  return [...byPlace.values()].map((mask) => ({ ...mask, id: newId() }));
}

/**
 * All of a page, to be cropped. A question starts with the masks of the page's other questions, so
 * that their answers cannot show in it. An answer gets a copy of the page as it was written.
 * @param {Draft} draft
 * @param {DraftPage} page
 * @param {SideKind} kind
 * @returns {DraftSide}
 */
export function newSideOn(draft, page, kind) {
  const others = [...draft.earlierCuts, ...allSidesIn(draft)].filter(
    ({ originalPath }) => originalPath === page.originalPath,
  );
  const side = { ...page, ...newCut(kind), turns: others.at(-1)?.turns ?? 0, pageId: page.id };
  if (kind === 'answer') {
    return { ...asWritten(side), pageId: newId() };
  }
  const masks = others.flatMap((other) => carryMasks(other.masks, other.corners, page));
  return { ...side, masks: distinctMasks(masks) };
}

/**
 * Has a side start again on another page. The masks that were drawn on this one wait there.
 * @type {(draft: Draft, side: DraftSide, page: DraftPage) => Draft}
 */
export function turnToPage(draft, side, page) {
  const earlierCuts = [...draft.earlierCuts, { ...earlierCutOf(side), crop: null }];
  return replaceSide(
    { ...draft, earlierCuts },
    { ...newSideOn(draft, page, side.kind), id: side.id },
  );
}

/**
 * Adds a question on a page, and opens it for the Editor.
 * @param {Draft} draft
 * @param {DraftPage} page
 * @param {Pick<Fields, 'subject' | 'learningContent' | 'tags'>} fields Those that a page's questions share.
 * @returns {Draft}
 */
export function addQuestionOn(draft, page, { subject, learningContent, tags }) {
  const question = newQuestion({ subject, learningContent, tags });
  const opened = {
    ...draft,
    questions: [...draft.questions, question],
    openItemId: question.itemId,
  };
  return addSide(opened, newSideOn(draft, page, 'question'), 'first');
}

/**
 * The draft of the question after one that is saved: on its last page, with the others in reach.
 * @param {Draft} saved
 * @param {Fields} fields
 * @param {Side[]} [earlier] What has been cut from its pages, besides what it knows of.
 * @returns {Draft | null} Null if the question has no image.
 */
export function draftAfter(saved, fields, earlier = allSidesIn(saved)) {
  const pages = pagesToCutFrom(saved, { withAnswers: false });
  const used = questionSides(openDraftOf(saved).sides);
  const last = pages.findLast((page) =>
    used.some(({ originalPath }) => originalPath === page.originalPath),
  );
  const earlierCuts = [...saved.earlierCuts, ...questionSides(earlier).map(earlierCutOf)];
  const empty = { pages, questions: [], earlierCuts, openItemId: '', ...AT_THE_FORM };
  return last ? addQuestionOn(empty, last, fields) : null;
}
