import { draftOf, moveEarlier, newDraft, writeDraft } from './drafts';
import { nextOnPage, pageOf } from './nextOnPage';
import { fieldsOf, validFields } from '../items/fields';
import { readItem } from '../items/readItems';
import { LIMITS } from '../limits';
import { readLastSubject } from '../names/names';
import { NotebookError } from '../NotebookError';
import { rebaseEdit } from './rebaseEdit';
import { readFramingsOn, withoutRenditions } from '../pages/sides';
import { readLooseFiles } from '../storage/looseFiles';
import { checkNewItemAllowed } from '../subscription/plan';
import { isLongerThan } from '../text/isLongerThan';

/** @import { Draft, OpenedAs } from './drafts' */
/** @import { Fields, FormValues } from '../items/fields' */
/** @import { Side, SideKind } from '../pages/sides' */
/** @import { Parts } from '../openNotebook' */
/** @import { IncomingImage } from '../ports' */

/**
 * Takes an item from its first photo or word, through the draft, to the writer.
 * @param {Pick<Parts, 'db' | 'device' | 'drafts' | 'images' | 'fileJobs' | 'writer'>} parts
 */
export function createCapture({ db, device, drafts, images, fileJobs, writer }) {
  /** @param {Draft} draft */
  function begin(draft) {
    if (drafts.getState().hasWork) {
      throw new NotebookError('draft-waiting');
    }
    drafts.reset(draft);
  }

  /** Begins a new item, in the subject of the last one. */
  const startNew = async () => begin(newDraft(await db.read(readLastSubject)));

  /** @type {(side: Side, openedAs: OpenedAs) => Promise<void>} */
  const addSide = (side, openedAs) =>
    drafts.update(({ sides, firstSideId }) => ({
      sides: [...sides, side],
      firstSideId: openedAs === 'first' ? side.id : firstSideId,
      openSideId: side.id,
      openedAs,
    }));

  /**
   * Adds an image to the draft and opens it for the Editor.
   * @param {IncomingImage} image Released here, whatever happens.
   * @param {SideKind} kind
   * @param {OpenedAs} [openedAs]
   */
  const addImage = (image, kind, openedAs = 'added') =>
    fileJobs
      .run(() => images.import(image, kind, (side) => addSide(side, openedAs)))
      .finally(image.release);

  /**
   * An edit's values, with what has happened to its item since they were read.
   * @param {Draft} draft
   */
  async function readRebaser({ itemId, storedFields }) {
    const item = storedFields && (await db.read((sql) => readItem(sql, itemId)));
    return (/** @type {Draft} */ draft) =>
      item && draft.itemId === itemId && draft.storedFields
        ? {
            values: rebaseEdit(draft.values, draft.storedFields, item),
            storedFields: fieldsOf(item),
          }
        : {};
  }

  db.onChange(async ({ topics }) => {
    const { draft, hasWork, isSaving } = drafts.getState();
    if (draft?.isEdit && hasWork && !isSaving && (topics.has('items') || topics.has('names'))) {
      await drafts.update(await readRebaser(draft));
    }
  });

  /** @param {string} itemId */
  async function existingItem(itemId) {
    const item = await db.read((sql) => readItem(sql, itemId));
    if (!item) {
      throw new NotebookError('item-deleted');
    }
    return item;
  }

  /**
   * Turns the draft into an item, and stores the draft that follows it, in one transaction.
   * @param {(draft: Draft, fields: Fields) => Draft | null} following
   */
  const saveThen = (following) =>
    drafts.handOver(async (draft) => {
      const fields = validFields(
        { ...draft, ...(await readRebaser(draft))(draft) }.values,
        draft.sides,
      );
      /** @type {Draft | null} */
      let next = null;
      async function gather() {
        if (!draft.isEdit) {
          await db.read((sql) => checkNewItemAllowed(sql, device.now()));
        }
        const sides = [];
        for (const side of draft.sides) {
          sides.push(await images.bakeErasure(side));
        }
        next = following({ ...draft, sides }, fields);
        return [{ id: draft.itemId, fields, sides }];
      }
      await writer.saveItems(gather, { first: (tx) => writeDraft(tx, next) });
      return next;
    });

  return {
    startNew,
    addImage,
    addBlankAnswer: () => fileJobs.run(() => images.importBlank((side) => addSide(side, 'added'))),

    /**
     * @param {string} itemId
     * @param {{ isUnrevealed?: boolean, isForAnswer?: boolean }} [options]
     */
    async startEdit(itemId, { isUnrevealed = false, isForAnswer = false } = {}) {
      begin({ ...draftOf(await existingItem(itemId)), hidesAnswer: isUnrevealed, isForAnswer });
    },

    showAnswer: () => drafts.update(() => ({ hidesAnswer: false })),

    /**
     * Begins another question on the photo that an item was cut from.
     * @param {string} itemId An item with a question image.
     * @param {{ isUnrevealed?: boolean }} [options]
     */
    async startOnPageOf(itemId, { isUnrevealed = false } = {}) {
      const item = await existingItem(itemId);
      const page = pageOf(item);
      if (!page) {
        throw new NotebookError('original-lost');
      }
      const earlier = await db.read((sql) => readFramingsOn(sql, page.originalPath));
      const draft = {
        ...nextOnPage(withoutRenditions(page), item, earlier),
        hidesAnswer: isUnrevealed,
      };
      begin(draft);
      return draft;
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

    /**
     * Notes what the next photo is of, in case the app is killed behind the camera.
     * @param {SideKind} awaitedKind
     */
    awaitImage: (awaitedKind) => drafts.update(() => ({ awaitedKind })),

    /** Replaces an unreadable draft with one that holds its photos, which are the loose files. */
    salvageDraft: () =>
      fileJobs.run(async () => {
        /** @type {(Side | null)[]} */
        const found = [];
        for (const path of await db.read(readLooseFiles)) {
          found.push(await images.sideOn(path));
        }
        const sides = found.filter((side) => side !== null);
        await startNew();
        await (sides.length > 0
          ? drafts.update(() => ({ sides, isSalvaged: true }))
          : drafts.discard());
      }),

    /**
     * Adds pasted text after what the question or the answer holds.
     * @param {string} text
     * @param {SideKind} kind
     */
    addText: (text, kind) =>
      drafts.update(({ values }) => {
        const field = /** @type {const} */ (`${kind}Text`);
        const joined = values[field] ? `${values[field]}\n${text}` : text;
        if (isLongerThan(joined, LIMITS.text)) {
          throw new NotebookError('too-long', { limit: LIMITS.text });
        }
        return { values: { ...values, [field]: joined } };
      }),

    /** @param {FormValues} values */
    setValues: (values) => drafts.update(() => ({ values })),

    /**
     * Notes where the learner is, for Resume.
     * @param {string | null} openSideId Null at the form.
     * @param {OpenedAs} [openedAs]
     */
    openSide: (openSideId, openedAs = 'reopened') =>
      drafts.update(() => ({ openSideId, openedAs })),

    /** @param {Side} side */
    replaceSide: (side) =>
      drafts.update(({ sides }) => ({
        sides: sides.map((each) => (each.id === side.id ? side : each)),
      })),

    /** @param {Side} side */
    moveSideEarlier: (side) => drafts.update(({ sides }) => ({ sides: moveEarlier(sides, side) })),

    /** @param {string} sideId */
    removeSide: (sideId) =>
      fileJobs.run(() =>
        drafts.update(({ sides }) => ({ sides: sides.filter(({ id }) => id !== sideId) })),
      ),

    save: () => saveThen(() => null),

    /** Saves, and leaves a draft for the next question on the same page, if there is a page. */
    saveAndNext: () =>
      saveThen((draft, fields) => {
        const page = pageOf(draft);
        const earlier = page?.id === draft.firstSideId ? (draft.earlierCrops ?? []) : [];
        return page ? { ...nextOnPage(page, fields, [...earlier, page]), isUntouched: true } : null;
      }),

    discard: () => fileJobs.run(drafts.discard),
  };
}
