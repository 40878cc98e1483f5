import { dropDeleted, findExpired, keepDeleted, readDeleted } from './recentlyDeleted';
import { restoreItems } from './restoreItems';
import { writeDraft } from '../drafts/draftQueries';
import { readRecords } from '../items/readItems';
import { ITEMS_PER_BATCH } from '../items/records';
import { removeItems } from '../items/writeItems';
import { deleteUnusedNames } from '../names/names';
import { isStorageFull } from '../NotebookError';
import { renditionsOf } from '../pages/sides';
import { takeStamp } from '../storage/clock';
import { writeDeletions } from '../storage/deletions';
import { batchesOf } from '../storage/statements';

/** @import { Parts } from '../openNotebook' */
/** @import { Sql } from '../ports' */
/** @import { Database, Transaction } from '../storage/database' */

/**
 * Deletes and restores any number of items.
 * @param {Pick<Parts, 'db' | 'device' | 'drafts' | 'fileJobs' | 'reservedSpace'>} parts
 */
export function createItemDeleter({ db, device: { files, now }, drafts, fileJobs, reservedSpace }) {
  /**
   * Takes items out of the notebook in one transaction. An unfinished edit of one of them goes too.
   * @param {Pick<Database, 'write'>} writer
   * @param {string[]} ids
   * @param {(tx: Transaction) => Promise<unknown>} [first] Joins the transaction.
   */
  async function remove(writer, ids, first) {
    const { draft } = drafts.getState();
    const isBeingEdited = draft !== null && ids.includes(draft.itemId);
    await writer.write(async (tx) => {
      await first?.(tx);
      const stamp = await takeStamp(tx, now());
      await writeDeletions(
        tx,
        ids.map((id) => ({ id, stamp })),
      );
      await removeItems(tx, ids);
      await deleteUnusedNames(tx);
      if (isBeingEdited || !draft) {
        await writeDraft(tx, null);
      }
    });
    if (isBeingEdited) {
      drafts.reset(null);
    }
  }

  /**
   * Frees the space of items. That is one transaction, unless the device has no room for its
   * journal: then they go a few at a time, each making room for the next. The last way to make room
   * is to remove the files that can be made again.
   * @param {string[]} ids
   * @param {(ids: string[]) => Promise<unknown>} free
   * @param {(sql: Sql, ids: string[]) => Promise<import('../items/records').ItemRecord[]>} read
   */
  const freeSpaceOf = (ids, free, read) =>
    fileJobs.run(async (removeLooseFiles) => {
      let hasRenditions = true;
      for (let [done, size] = [0, ids.length]; done < ids.length;) {
        try {
          await free(ids.slice(done, done + size));
          done += size;
          if (done < ids.length) {
            await removeLooseFiles();
          }
        } catch (error) {
          if (!isStorageFull(error) || (size === 1 && !hasRenditions)) {
            throw error;
          }
          if (size === 1) {
            const records = await db.read((sql) => read(sql, ids.slice(done)));
            for (const path of renditionsOf(records.flatMap(({ sides }) => sides))) {
              await files.remove(path);
            }
            hasRenditions = false;
          }
          size = Math.ceil(size / 2);
        }
      }
    });

  /** @param {string[]} allIds In Recently deleted. */
  const deleteNow = (allIds) =>
    freeSpaceOf(
      allIds,
      (ids) => reservedSpace.write((tx) => takeStamp(tx, now()).then(() => dropDeleted(tx, ids))),
      async (sql, ids) => (await readDeleted(sql, ids)).map(({ record }) => record),
    );

  return {
    /**
     * Moves items to Recently deleted. That frees nothing, so it may not use the reserved space.
     * @param {string[]} ids
     */
    deleteItems: (ids) =>
      fileJobs.run(() =>
        remove(db, ids, async (tx) => {
          for (const batch of batchesOf(ids, ITEMS_PER_BATCH)) {
            await keepDeleted(tx, await readRecords(tx, batch), { now: now() });
          }
        }),
      ),

    /** @param {string[]} allIds In the notebook. They do not go to Recently deleted. */
    deleteForGood: (allIds) =>
      freeSpaceOf(allIds, (ids) => remove(reservedSpace, ids), readRecords),

    deleteNow,

    async deleteExpired() {
      // Most starts find nothing, and should not write.
      const hasAny = (await db.read((sql) => sql('SELECT 1 FROM deletedItems LIMIT 1'))).length > 0;
      const ids = hasAny ? await db.write((tx) => findExpired(tx, now())) : [];
      return ids.length > 0 ? deleteNow(ids) : undefined;
    },

    /** @param {string[]} ids */
    restoreItems: (ids) =>
      fileJobs.run(() => reservedSpace.write((tx) => restoreItems(tx, now(), ids))),
  };
}
