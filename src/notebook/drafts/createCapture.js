import { draftOf, movedEarlier, newDraft, readDraft, writeDraft } from './drafts';
import { createImageStore } from '../images/createImageStore';
import { validFields } from '../items/fields';
import { deleteItem, readItem, writeItem } from '../items/items';
import { LIMITS, tooLongMessage } from '../limits';
import { readLastSubject } from '../names/names';
import { NotebookError } from '../NotebookError';
import { createQueue } from '../storage/createQueue';
import { isSame } from '../storage/isSame';
import { isLongerThan } from '../text/text';

/** @import { DraftStore } from './createDraftStore' */
/** @import { Database } from '../storage/database' */
/** @import { Draft } from './drafts' */
/** @import { FormValues } from '../items/fields' */
/** @import { Device, IncomingImage } from '../ports' */
/** @import { Side, SideKind } from '../items/sides' */

/** @param {Side} side */
const lookOf = ({ id, crop, turns, masks }) => [id, crop, turns, masks];

/**
 * Takes an item from its first photo or word, through the draft, into the notebook and out again:
 * every write that involves files.
 *
 * @param {Database} db
 * @param {DraftStore} drafts
 * @param {Device} device
 * @param {() => Promise<unknown>} announceChange
 */
export function createCapture(db, drafts, device, announceChange) {
  const images = createImageStore(db, device);
  // One job at a time, so that clearing up never meets a file whose job has yet to claim it.
  const enqueue = createQueue();

  /** Never rejects: what cannot be removed stays listed for the next time. */
  const clearLeftovers = () =>
    enqueue(async () => {
      // After a failed write the stored draft differs from the one in memory. Both keep their files.
      const both = [await db.read(readDraft), drafts.getState().draft];
      const sides = both.flatMap((draft) => draft?.sides ?? []);
      await images.removeLoose(sides.map((side) => side.originalPath));
    }).catch(() => {});

  /**
   * @template T
   * @param {() => Promise<T>} job
   */
  function withFiles(job) {
    const result = enqueue(job);
    clearLeftovers();
    return result;
  }

  /** @param {Draft} draft */
  function begin(draft) {
    if (drafts.getState().hasWork) {
      throw new NotebookError('Finish or discard your unfinished item first.');
    }
    drafts.reset(draft);
  }

  /** @param {Draft} draft */
  async function renderChangedSides({ itemId, sides }) {
    const before = (await db.read((sql) => readItem(sql, itemId)))?.sides ?? [];
    const rendered = [];
    for (const side of sides) {
      const same = before.find((old) => isSame(lookOf(old), lookOf(side)));
      rendered.push(same ?? (await images.render(side)));
    }
    return rendered;
  }

  return {
    clearLeftovers,

    /** Begins a new item, in the subject of the last one. */
    async startNew() {
      begin(newDraft(await db.read(readLastSubject)));
    },

    /** @param {string} itemId */
    async startEdit(itemId) {
      const item = await db.read((sql) => readItem(sql, itemId));
      if (!item) {
        throw new NotebookError('This item has been deleted.');
      }
      begin(draftOf(item));
    },

    /**
     * Adds an image to the draft and opens it for the Editor.
     * @param {IncomingImage} image Released here, whatever happens.
     * @param {SideKind} kind
     */
    addImage: (image, kind) =>
      withFiles(async () => {
        const side = await images.import(image, kind);
        await drafts.update(({ sides }) => ({ sides: [...sides, side], openSideId: side.id }));
      }).finally(image.release),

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
          throw new NotebookError(tooLongMessage(LIMITS.text));
        }
        return { values: { ...values, [field]: joined } };
      }),

    /** @param {FormValues} values */
    setValues: (values) => drafts.update(() => ({ values })),

    /** @param {string | null} openSideId */
    openSide: (openSideId) => drafts.update(() => ({ openSideId })),

    /** @param {Side} side */
    replaceSide: (side) =>
      drafts.update(({ sides }) => ({
        sides: sides.map((each) => (each.id === side.id ? side : each)),
      })),

    /** @param {Side} side */
    moveSideEarlier: (side) => drafts.update(({ sides }) => ({ sides: movedEarlier(sides, side) })),

    /** @param {Side} side */
    removeSide: (side) =>
      drafts.update(({ sides }) => ({ sides: sides.filter(({ id }) => id !== side.id) })),

    /** Turns the draft into an item in one transaction. If anything fails, the draft stays. */
    save: () =>
      withFiles(async () => {
        const { draft } = drafts.getState();
        if (!draft) {
          return;
        }
        const fields = validFields(draft.values, draft.sides);
        const sides = await renderChangedSides(draft);
        await db.write(async (sql) => {
          await writeItem(sql, { id: draft.itemId, fields, sides }, device.now());
          await writeDraft(sql, null);
        });
        // Screens must hold the new masks before the form uncovers them.
        const announced = announceChange();
        drafts.reset(null);
        await announced;
      }),

    discard: () =>
      withFiles(async () => {
        await db.write((sql) => writeDraft(sql, null));
        drafts.reset(null);
      }),

    /**
     * Deletes an item, its files, and an unfinished edit of it.
     * @param {string} itemId
     */
    deleteItem: (itemId) =>
      withFiles(async () => {
        const isBeingEdited = drafts.getState().draft?.itemId === itemId;
        await db.write(async (sql) => {
          await deleteItem(sql, itemId);
          if (isBeingEdited) {
            await writeDraft(sql, null);
          }
        });
        if (isBeingEdited) {
          drafts.reset(null);
        }
        announceChange();
      }),
  };
}
