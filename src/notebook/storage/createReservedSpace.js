import { isStorageFull, logUnexpected } from '../NotebookError';

/** @import { Database, Transaction } from './database' */

const PATH = 'reserve/space';
const BYTES = 1_500_000;

/**
 * Even deleting needs room, for SQLite's journal. So the notebook keeps a file of nothing, and
 * gives it up when the disk is too full to let the learner make room.
 *
 * @param {Database} db
 * @param {import('../ports').Files} files
 */
export function createReservedSpace(db, files) {
  let isFilled = false;

  return {
    /** Without room it stays empty until the next time. */
    async fill() {
      if (isFilled) {
        return;
      }
      try {
        const file = await files.open(PATH);
        file?.release();
        if (file?.byteLength !== BYTES) {
          await files.write(PATH, new Uint8Array(BYTES));
        }
        isFilled = true;
      } catch (error) {
        logUnexpected(error);
        await files.remove(PATH);
      }
    },

    /**
     * `db.write` for work that frees space.
     * @template T
     * @param {(tx: Transaction) => Promise<T>} work
     */
    async write(work) {
      try {
        return await db.write(work);
      } catch (error) {
        if (!isStorageFull(error)) {
          throw error;
        }
        isFilled = false;
        await files.remove(PATH);
        return db.write(work);
      }
    },
  };
}
