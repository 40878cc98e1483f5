/** An item can change while its edit waits, by Retag or an import. The edit must not take that back. */

import { dequal } from 'dequal/lite';

import { AT_THE_FORM, draftOf, imagesKeyOf, sidesOf } from './drafts';
import { newId } from '../storage/newId';
import { nameKey } from '../text/cleaning';

/** @import { Draft } from './drafts' */
/** @import { Fields, FormValues } from '../items/fields' */
/** @import { Item } from '../items/readItems' */

/** @type {(names: string[], name: string) => string | undefined} */
const findName = (names, name) => names.find((each) => nameKey(each) === nameKey(name));

/** @type {(edited: string[], before: string[], now: string[]) => string[]} */
function rebaseNames(edited, before, now) {
  const kept = edited.flatMap((name) =>
    before.includes(name) ? (findName(now, name) ?? []) : name,
  );
  return [...kept, ...now.filter((name) => !findName([...before, ...edited], name))];
}

/**
 * What the edit has changed, over the item as it is now.
 * @param {FormValues} edited
 * @param {Fields} before The item as the edit last knew it.
 * @param {Fields} now
 * @returns {FormValues}
 */
export function rebaseEdit(edited, before, now) {
  /** @param {Exclude<keyof Fields, 'reasons' | 'tags'>} field */
  const latest = (field) => (edited[field] === before[field] ? now[field] : edited[field]);
  return {
    ...edited,
    subject: latest('subject'),
    // Learning content belongs to its subject.
    learningContent:
      edited.subject === before.subject ? latest('learningContent') : edited.learningContent,
    reasons: rebaseNames(edited.reasons, before.reasons, now.reasons),
    tags: rebaseNames(edited.tags, before.tags, now.tags),
    questionText: latest('questionText'),
    answerText: latest('answerText'),
    note: latest('note'),
  };
}

/**
 * Gives an edit the item's present images, of each kind that the edit has not changed itself.
 * @param {Draft} draft
 * @param {Item} item
 * @returns {Draft}
 */
export function rebaseImages(draft, item) {
  const question = draft.questions.find(({ itemId }) => itemId === item.id);
  const before = question?.storedImages;
  const fresh = draftOf(item);
  const [{ cuts: freshCuts, storedImages }] = fresh.questions;
  if (!before || dequal(before, storedImages)) {
    return draft;
  }
  const untouched = /** @type {const} */ (['question', 'answer']).filter(
    (kind) => imagesKeyOf(sidesOf(draft, question), kind) === before[kind],
  );
  const idOfPage = new Map(fresh.pages.map(({ id }) => [id, newId()]));
  const taken = freshCuts
    .filter(({ kind }) => untouched.includes(kind))
    .map((cut) => ({ ...cut, pageId: /** @type {string} */ (idOfPage.get(cut.pageId)) }));
  const cuts = [...question.cuts.filter(({ kind }) => !untouched.includes(kind)), ...taken];
  const questions = draft.questions.map((each) =>
    each === question ? { ...each, cuts, storedImages } : each,
  );
  const usedIds = questions.flatMap((each) => each.cuts.map(({ pageId }) => pageId));
  const pages = [
    ...draft.pages,
    ...fresh.pages.map((page) => ({ ...page, id: /** @type {string} */ (idOfPage.get(page.id)) })),
  ].filter(({ id }) => usedIds.includes(id));
  return { ...draft, ...AT_THE_FORM, pages, questions };
}
