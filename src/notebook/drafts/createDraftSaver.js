import { draftAfter } from './cutting';
import { changeQuestions } from './draftChanges';
import { writeDraft } from './draftQueries';
import { allSidesIn, sidesOf } from './drafts';
import { rebaseEdit, rebaseImages } from './rebaseEdit';
import { fieldsOf, validFields } from '../items/fields';
import { readItems } from '../items/readItems';
import { checkNewItemsAllowed } from '../subscription/plan';

/** @import { Draft } from './drafts' */
/** @import { Fields } from '../items/fields' */
/** @import { Parts } from '../openNotebook' */

/**
 * Turns the draft into items.
 * @param {Pick<Parts, 'db' | 'device' | 'drafts' | 'renderer' | 'writer'>} parts
 */
export function createDraftSaver({ db, device, drafts, renderer, writer }) {
  /**
   * Reads the items that a draft edits, and gives a function that brings their changes into it.
   * @param {Draft} draft
   * @returns {Promise<(draft: Draft) => Draft>}
   */
  async function readRebase({ questions }) {
    const ids = questions.flatMap(({ isEdit, itemId }) => (isEdit ? itemId : []));
    const items = ids.length > 0 ? await db.read((sql) => readItems(sql, ids)) : [];
    return (draft) =>
      changeQuestions(items.reduce(rebaseImages, draft), ({ itemId, values, storedFields }) => {
        const item = items.find(({ id }) => id === itemId);
        return item && storedFields
          ? { values: rebaseEdit(values, storedFields, item), storedFields: fieldsOf(item) }
          : {};
      });
  }

  // So that a resumed form shows what Save will write.
  db.onChange(async ({ topics }) => {
    const { draft, hasWork, isSaving } = drafts.getState();
    if (draft?.isEdit && hasWork && !isSaving && (topics.has('items') || topics.has('names'))) {
      await drafts.update(await readRebase(draft));
    }
  });

  /**
   * @param {Draft} draft
   * @returns {Promise<Draft>} With one erased photo for each page that a question shows.
   */
  async function writeErasures(draft) {
    const usedIds = allSidesIn(draft).map(({ pageId }) => pageId);
    const pages = [];
    for (const page of draft.pages) {
      pages.push(usedIds.includes(page.id) ? await renderer.writeErasure(page) : page);
    }
    return { ...draft, pages };
  }

  /**
   * Saves every question, and stores the draft that follows, in one transaction.
   * @param {(saved: Draft, fields: Fields) => Draft | null} following Gets the open question's fields.
   */
  const saveThen = (following) =>
    drafts.handOver(async (asEdited) => {
      const draft = (await readRebase(asEdited))(asEdited);
      const { questions, openItemId } = draft;
      const fields = questions.map(({ values, cuts }) => validFields(values, cuts));
      const newCount = questions.filter(({ isEdit }) => !isEdit).length;
      /** @type {Draft | null} */
      let next = null;

      async function gather() {
        if (newCount > 0) {
          await db.read((sql) => checkNewItemsAllowed(sql, device.now(), newCount));
        }
        const saved = await writeErasures(draft);
        next = following(saved, fields[questions.findIndex(({ itemId }) => itemId === openItemId)]);
        return questions.map((question, n) => ({
          id: question.itemId,
          fields: fields[n],
          sides: sidesOf(saved, question).map(({ pageId, ...side }) => side),
        }));
      }
      await writer.saveItems(gather, (tx) => writeDraft(tx, next));
      return next;
    });

  return {
    save: () => saveThen(() => null),

    /** Saves, and leaves a draft for the next question on the same pages, if there are any. */
    saveAndNext: () =>
      saveThen((saved, fields) => {
        const next = draftAfter(saved, fields);
        return next && { ...next, isUntouched: true };
      }),
  };
}
