import { NotebookError } from '../NotebookError';
import { wholeSideOf } from './createDraftActions';
import { draftAfter } from './cutting';
import { addSide } from './draftChanges';
import { AT_THE_FORM, draftOf, newDraft, newQuestion } from './drafts';
import { readItem } from '../items/readItems';
import { readLastSubject } from '../names/names';
import { readSidesOn } from '../pages/sideQueries';
import { readLooseFiles } from '../storage/looseFiles';

/** @import { Draft } from './drafts' */
/** @import { Parts } from '../openNotebook' */
/** @import { Page } from '../pages/sides' */
/** @import { IncomingImage } from '../ports' */

/**
 * Each way in which a draft begins.
 * @param {Pick<Parts, 'db' | 'drafts' | 'fileJobs' | 'importer'>} parts
 * @param {Pick<ReturnType<typeof import('./createDraftActions').createDraftActions>, 'addImage'>} actions
 */
export function createDraftStarter({ db, drafts, fileJobs, importer }, { addImage }) {
  /** @param {Draft} draft */
  function begin(draft) {
    if (drafts.getState().hasWork) {
      throw new NotebookError('draft-waiting');
    }
    drafts.reset(draft);
    return draft;
  }

  /** Begins a new item, in the subject of the last one. */
  async function startNew() {
    begin(newDraft(newQuestion({ subject: await db.read(readLastSubject) })));
  }

  /** @param {string} itemId */
  async function existingItem(itemId) {
    const item = await db.read((sql) => readItem(sql, itemId));
    if (!item) {
      throw new NotebookError('item-deleted');
    }
    return item;
  }

  return {
    startNew,

    /**
     * @param {string} itemId
     * @param {{ isUnrevealed?: boolean, isForAnswer?: boolean }} [options]
     */
    async startEdit(itemId, { isUnrevealed = false, isForAnswer = false } = {}) {
      begin({ ...draftOf(await existingItem(itemId)), hidesAnswer: isUnrevealed, isForAnswer });
    },

    /**
     * Begins another question on the pages that an item was cut from.
     * @param {string} itemId An item with a question image.
     * @param {{ isUnrevealed?: boolean }} [options]
     */
    async startOnPageOf(itemId, { isUnrevealed = false } = {}) {
      const item = await existingItem(itemId);
      const photos = item.sides.map(({ originalPath }) => originalPath);
      const next = draftAfter(
        draftOf(item),
        item,
        await db.read((sql) => readSidesOn(sql, photos)),
      );
      if (!next) {
        throw new NotebookError('original-lost');
      }
      return begin({ ...next, hidesAnswer: isUnrevealed });
    },

    /**
     * Offers a photo that was taken while the app was not there to receive it. It joins the draft
     * that waits, or begins one.
     * @param {IncomingImage} image
     */
    async adoptPhoto(image) {
      const { draft } = drafts.getState();
      if (!draft) {
        await startNew();
      }
      await addImage(image, draft?.awaitedKind ?? 'question', draft ? 'added' : 'first');
    },

    /** Replaces an unreadable draft with one that holds its photos, which are the loose files. */
    salvageDraft: () =>
      fileJobs.run(async () => {
        /** @type {(Page | null)[]} */
        const found = [];
        for (const path of await db.read(readLooseFiles)) {
          found.push(await importer.pageOn(path));
        }
        const sides = found.flatMap((page) => (page ? wholeSideOf(page, 'question') : []));
        await startNew();
        await (sides.length > 0
          ? drafts.update((empty) => ({
              ...sides.reduce((draft, side) => addSide(draft, side, 'added'), empty),
              ...AT_THE_FORM,
              isSalvaged: true,
            }))
          : drafts.discard());
      }),
  };
}
