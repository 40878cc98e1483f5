import { addQuestionOn, newSideOn, turnToPage } from './cutting';
import * as changes from './draftChanges';
import { AT_THE_FORM, openDraftOf } from './drafts';
import { LIMITS } from '../limits';
import { NotebookError } from '../NotebookError';
import { newCut } from '../pages/sides';
import { newId } from '../storage/newId';
import { isLongerThan } from '../text/isLongerThan';

/** @import { Draft, DraftPage, DraftSide, OpenedAs } from './drafts' */
/** @import { FormValues } from '../items/fields' */
/** @import { Page, SideKind } from '../pages/sides' */
/** @import { Parts } from '../openNotebook' */
/** @import { IncomingImage } from '../ports' */

/** @type {(page: Page, kind: SideKind) => DraftSide} */
export const wholeSideOf = (page, kind) => ({ ...page, ...newCut(kind), pageId: newId() });

/**
 * What the Editor and the form do to the draft.
 * @param {Pick<Parts, 'drafts' | 'fileJobs' | 'importer'>} parts
 */
export function createDraftActions({ drafts, fileJobs, importer }) {
  /** @param {Partial<Draft>} some */
  const set = (some) => drafts.update((draft) => ({ ...draft, ...some }));

  /** @type {(kind: SideKind, openedAs: OpenedAs) => (page: Page) => Promise<void>} */
  const addingAs = (kind, openedAs) => (page) =>
    drafts.update((draft) => changes.addSide(draft, wholeSideOf(page, kind), openedAs));

  return {
    /**
     * Adds a photo as a page, and all of it as a side that is open for the Editor.
     * @param {IncomingImage} image Released here, whatever happens.
     * @param {SideKind} kind
     * @param {OpenedAs} [openedAs]
     */
    addImage: (image, kind, openedAs = 'added') =>
      fileJobs
        .run(() => importer.importPhoto(image, addingAs(kind, openedAs)))
        .finally(image.release),

    addBlankAnswer: () => fileJobs.run(() => importer.importBlank(addingAs('answer', 'added'))),

    /** @type {(page: DraftPage, kind: SideKind) => Promise<void>} */
    addSideOn: (page, kind) =>
      drafts.update((draft) => changes.addSide(draft, newSideOn(draft, page, kind), 'added')),

    /**
     * Adds another question, to be saved together with the open one.
     * @param {DraftPage} page
     */
    addQuestionOn: (page) =>
      drafts.update((draft) => addQuestionOn(draft, page, openDraftOf(draft).values)),

    /** @type {(side: DraftSide, page: DraftPage) => Promise<void>} */
    turnToPage: (side, page) => drafts.update((draft) => turnToPage(draft, side, page)),

    /**
     * Adds pasted text after what the question or the answer holds.
     * @param {string} text
     * @param {SideKind} kind
     */
    addText: (text, kind) =>
      drafts.update((draft) =>
        changes.changeValues(draft, (values) => {
          const field = /** @type {const} */ (`${kind}Text`);
          const joined = values[field] ? `${values[field]}\n${text}` : text;
          if (isLongerThan(joined, LIMITS.text)) {
            throw new NotebookError('too-long', { limit: LIMITS.text });
          }
          return { ...values, [field]: joined };
        }),
      ),

    /** @param {FormValues} values */
    setValues: (values) => drafts.update((draft) => changes.changeValues(draft, () => values)),

    /** @param {DraftSide} side */
    replaceSide: (side) => drafts.update((draft) => changes.replaceSide(draft, side)),

    /** @param {DraftSide} side */
    moveSideEarlier: (side) => drafts.update((draft) => changes.moveSideEarlier(draft, side)),

    /** @param {string} sideId */
    removeSide: (sideId) =>
      fileJobs.run(() => drafts.update((draft) => changes.removeSide(draft, sideId))),

    /** @param {string} openItemId */
    openQuestion: (openItemId) => set({ openItemId, ...AT_THE_FORM }),

    /**
     * Notes where the learner is, for Resume.
     * @param {string | null} openSideId Null at the form.
     * @param {OpenedAs} [openedAs]
     */
    openSide: (openSideId, openedAs = 'reopened') => set({ openSideId, openedAs }),

    /**
     * Notes what the next photo is of, in case the app is killed behind the camera.
     * @param {SideKind} awaitedKind
     */
    awaitImage: (awaitedKind) => set({ awaitedKind }),

    showAnswer: () => set({ hidesAnswer: false }),

    discard: () => fileJobs.run(drafts.discard),
  };
}
