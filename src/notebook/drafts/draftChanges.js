/** Each function gives a draft with one thing changed. */

import { dequal } from 'dequal/lite';

import { allSidesIn, sideOf } from './drafts';
import { cutOf, pageOf } from '../pages/sides';
import { straightenSide } from '../pages/straightening';

/** @import { Draft, DraftCut, DraftQuestion, DraftSide, OpenedAs } from './drafts' */
/** @import { FormValues } from '../items/fields' */

/** @type {(draft: Draft, change: (question: DraftQuestion) => Partial<DraftQuestion>) => Draft} */
export const changeQuestions = (draft, change) => ({
  ...draft,
  questions: draft.questions.map((question) => ({ ...question, ...change(question) })),
});

/** @type {typeof changeQuestions} */
const changeOpenQuestion = (draft, change) =>
  changeQuestions(draft, (question) =>
    question.itemId === draft.openItemId ? change(question) : {},
  );

/** @type {(draft: Draft, change: (values: FormValues) => FormValues) => Draft} */
export const changeValues = (draft, change) =>
  changeOpenQuestion(draft, ({ values }) => ({ values: change(values) }));

/** @type {(side: DraftSide) => DraftCut} */
const draftCutOf = (side) => ({ ...cutOf(side), pageId: side.pageId });

/**
 * Adds a side's page, or changes it for all who share it. Their crops and marks stay on their ink.
 * @type {(draft: Draft, side: DraftSide) => Draft}
 */
function putPageOf(draft, { pageId, ...side }) {
  const page = { ...pageOf(side), id: pageId };
  const old = draft.pages.find(({ id }) => id === pageId);
  if (!old || dequal(old, page)) {
    return old ? draft : { ...draft, pages: [...draft.pages, page] };
  }
  /** @param {DraftCut} cut */
  const follow = (cut) =>
    cut.pageId === pageId ? draftCutOf(straightenSide(sideOf(draft, cut), page.corners)) : cut;
  return {
    ...changeQuestions(draft, ({ cuts }) => ({ cuts: cuts.map(follow) })),
    pages: draft.pages.map((each) => (each === old ? page : each)),
  };
}

/**
 * A page goes with its last side, unless saved questions were cut from it: more may follow.
 * @type {(draft: Draft, side: DraftSide | undefined) => Draft}
 */
function releasePageOf(draft, side) {
  const isWanted =
    !side ||
    draft.questions.some(({ cuts }) => cuts.some(({ pageId }) => pageId === side.pageId)) ||
    draft.earlierCuts.some(({ originalPath }) => originalPath === side.originalPath);
  return isWanted ? draft : { ...draft, pages: draft.pages.filter(({ id }) => id !== side.pageId) };
}

/** @type {(draft: Draft, sideId: string) => DraftSide | undefined} */
export const findSide = (draft, sideId) => allSidesIn(draft).find(({ id }) => id === sideId);

/**
 * Adds a side to the open question, and opens it for the Editor.
 * @type {(draft: Draft, side: DraftSide, openedAs: OpenedAs) => Draft}
 */
export const addSide = (draft, side, openedAs) => ({
  ...changeOpenQuestion(putPageOf(draft, side), ({ cuts }) => ({
    cuts: [...cuts, draftCutOf(side)],
  })),
  firstSideId: openedAs === 'first' ? side.id : draft.firstSideId,
  openSideId: side.id,
  openedAs,
});

/** @type {(draft: Draft, side: DraftSide) => Draft} */
export function replaceSide(draft, side) {
  const old = findSide(draft, side.id);
  if (!old) {
    return draft;
  }
  const changed = changeQuestions(putPageOf(draft, side), ({ cuts }) => ({
    cuts: cuts.map((cut) => (cut.id === side.id ? draftCutOf(side) : cut)),
  }));
  return releasePageOf(changed, old);
}

/** @type {(draft: Draft, sideId: string) => Draft} */
export const removeSide = (draft, sideId) =>
  releasePageOf(
    changeQuestions(draft, ({ cuts }) => ({ cuts: cuts.filter(({ id }) => id !== sideId) })),
    findSide(draft, sideId),
  );

/**
 * Swaps a side with the one of its kind before it.
 * @type {(draft: Draft, side: DraftSide) => Draft}
 */
export const moveSideEarlier = (draft, side) =>
  changeOpenQuestion(draft, ({ cuts }) => {
    const index = cuts.findIndex(({ id }) => id === side.id);
    const other = cuts.slice(0, index).findLast(({ kind }) => kind === side.kind) ?? cuts[index];
    return {
      cuts: cuts.map((cut, at) => (at === index ? other : cut === other ? cuts[index] : cut)),
    };
  });
