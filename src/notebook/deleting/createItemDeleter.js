import { writeDraft } from '../drafts/draftQueries';
import { deleteItems } from '../items/writeItems';
import { isStorageFull } from '../NotebookError';
import { readRenditionsOf } from '../pages/sideQueries';

/** @import { Parts } from '../openNotebook' */

/**
 * Deletes any number of items with the files that no other uses. That is one transaction, unless the
 * device has no room for its journal: then they go a few at a time, each making room for the next.
 * @param {Pick<Parts, 'db' | 'device' | 'drafts' | 'fileJobs' | 'reservedSpace'>} parts
 */
export function createItemDeleter({ db, device: { files }, drafts, fileJobs, reservedSpace }) {
  /**
   * An unfinished edit of one of them goes too.
   * @param {string[]} ids
   */
  async function deleteAtOnce(ids) {
    const { draft } = drafts.getState();
    const isBeingEdited = draft !== null && ids.includes(draft.itemId);
    await reservedSpace.write(async (tx) => {
      await deleteItems(tx, ids);
      if (isBeingEdited || !draft) {
        await writeDraft(tx, null);
      }
    });
    if (isBeingEdited) {
      drafts.reset(null);
    }
  }

  /**
   * The last way to make room. If the items stay after all, these files are made again.
   * @param {string[]} ids
   */
  async function removeRenditions(ids) {
    for (const path of await db.read((sql) => readRenditionsOf(sql, ids))) {
      await files.remove(path);
    }
  }

  /** @param {string[]} ids */
  return (ids) =>
    fileJobs.run(async (removeLooseFiles) => {
      let hasRenditions = true;
      for (let [done, size] = [0, ids.length]; done < ids.length;) {
        try {
          await deleteAtOnce(ids.slice(done, done + size));
          done += size;
          if (done < ids.length) {
            await removeLooseFiles();
          }
        } catch (error) {
          if (!isStorageFull(error) || (size === 1 && !hasRenditions)) {
            throw error;
          }
          if (size === 1) {
            await removeRenditions(ids.slice(done));
            hasRenditions = false;
          }
          size = Math.ceil(size / 2);
        }
      }
    });
}
