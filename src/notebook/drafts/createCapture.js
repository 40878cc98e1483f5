import { draftOf, movedEarlier, newDraft, writeDraft } from './drafts';
import { validFields } from '../items/fields';
import { readItem } from '../items/readItems';
import { LIMITS } from '../limits';
import { readLastSubject } from '../names/names';
import { NotebookError } from '../NotebookError';
import { readLooseFiles } from '../storage/looseFiles';
import { isLongerThan } from '../text/isLongerThan';

/** @import { Draft, OpenedAs } from './drafts' */
/** @import { FormValues } from '../items/fields' */
/** @import { Side, SideKind } from '../items/sides' */
/** @import { Parts } from '../openNotebook' */
/** @import { IncomingImage } from '../ports' */

/**
 * Takes an item from its first photo or word, through the draft, to the writer.
 * @param {Pick<Parts, 'db' | 'drafts' | 'images' | 'keeper' | 'writer'>} parts
 */
export function createCapture({ db, drafts, images, keeper, writer }) {
  /** @param {Draft} draft */
  function begin(draft) {
    if (drafts.getState().hasWork) {
      throw new NotebookError('draft-waiting');
    }
    drafts.reset(draft);
  }

  /** Begins a new item, in the subject of the last one. */
  const startNew = async () => begin(newDraft(await db.read(readLastSubject)));

  /**
   * Adds an image to the draft and opens it for the Editor.
   * @param {IncomingImage} image Released here, whatever happens.
   * @param {SideKind} kind
   * @param {OpenedAs} [openedAs]
   */
  const addImage = (image, kind, openedAs = 'added') =>
    keeper
      .run(() =>
        images.import(image, kind, (side) =>
          drafts.update(({ sides, firstSideId }) => ({
            sides: [...sides, side],
            firstSideId: openedAs === 'first' ? side.id : firstSideId,
            openSideId: side.id,
            openedAs,
          })),
        ),
      )
      .finally(image.release);

  return {
    startNew,
    addImage,

    /** @param {string} itemId */
    async startEdit(itemId) {
      const item = await db.read((sql) => readItem(sql, itemId));
      if (!item) {
        throw new NotebookError('item-deleted');
      }
      begin(draftOf(item));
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
      keeper.run(async () => {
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
    moveSideEarlier: (side) => drafts.update(({ sides }) => ({ sides: movedEarlier(sides, side) })),

    /** @param {string} sideId */
    removeSide: (sideId) =>
      keeper.run(() =>
        drafts.update(({ sides }) => ({ sides: sides.filter(({ id }) => id !== sideId) })),
      ),

    /** Turns the draft into an item in one transaction. */
    save: () =>
      drafts.handOver(({ itemId, values, sides }) =>
        writer.saveItems(async () => [{ id: itemId, fields: validFields(values, sides), sides }], {
          first: (tx) => writeDraft(tx, null),
        }),
      ),

    discard: () => keeper.run(drafts.discard),
  };
}
