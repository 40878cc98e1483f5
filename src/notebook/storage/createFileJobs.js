import { createQueue } from './createQueue';
import { markLoose, readLooseFiles, unmarkLoose } from './looseFiles';
import { newId } from './newId';
import { dropPatches, readPatchedPhotos } from './patches';
import { dropSpareCopies, keepSpareCopy, readSettledFiles } from './spareCopies';
import { batchesOf } from './statements';
import { logUnexpected } from '../NotebookError';

/** @import { Database } from './database' */
/** @import { Device } from '../ports' */
/** @typedef {ReturnType<typeof createFileJobs>} FileJobs */

const REMOVALS_AT_ONCE = 32;

/**
 * Keeps the image files in step with the database. Work that makes or drops files runs here, one
 * job at a time, so that clearing up never meets a file whose job has yet to claim it.
 *
 * @param {object} parts
 * @param {Database} parts.db
 * @param {Pick<Device, 'files' | 'now'>} parts.device
 * @param {ReturnType<typeof import('./createReservedSpace').createReservedSpace>} parts.reservedSpace
 * @param {() => Promise<string[]>} parts.readHeldFiles Loose files that are still wanted.
 */
export function createFileJobs({ db, device: { files, now }, reservedSpace, readHeldFiles }) {
  const enqueue = createQueue();
  let keepers = 0;

  async function removeLeftovers() {
    const held = new Set(await readHeldFiles());
    const listed = await db.read(readLooseFiles);
    const loose = keepers > 0 ? [] : listed.filter((path) => !held.has(path));
    const settled = await db.read((sql) => readSettledFiles(sql, now()));
    const patched = (await db.read(readPatchedPhotos)).filter((path) => !held.has(path));
    for (const batch of batchesOf(loose, REMOVALS_AT_ONCE)) {
      await Promise.all(batch.map(files.remove));
    }
    if (loose.length + settled.length + patched.length > 0) {
      await reservedSpace.write(async (tx) => {
        await unmarkLoose(tx, loose);
        await dropSpareCopies(tx, [...loose, ...settled]);
        await dropPatches(tx, patched);
      });
    }
  }

  /** Never rejects: what cannot be removed stays listed for the next time. */
  const clearLeftovers = () =>
    enqueue(() => removeLeftovers().then(reservedSpace.fill)).catch(logUnexpected);

  return {
    clearLeftovers,

    /**
     * Runs a job, then removes the files that it left loose.
     * @template T
     * @param {(removeLooseFiles: () => Promise<void>) => Promise<T>} job It may remove them sooner.
     */
    run(job) {
      const result = enqueue(() => job(removeLeftovers));
      clearLeftovers();
      return result;
    },

    /**
     * Runs long work that only reads files. No job waits for it, and no file is removed meanwhile.
     * @template T
     * @param {() => Promise<T>} work
     */
    async keepingFiles(work) {
      keepers++;
      try {
        return await work();
      } finally {
        keepers--;
        clearLeftovers();
      }
    },

    /**
     * For a photo that has just been written, and cannot be made again. Nothing need wait for it.
     * @type {(path: string, jpeg: Uint8Array) => unknown}
     */
    keepSpareCopy: (path, jpeg) =>
      db.write((tx) => keepSpareCopy(tx, path, jpeg, now())).catch(logUnexpected),

    /**
     * Paths for a job's new files, loose until a side is saved with them. An image on screen
     * reloads only when its path changes, so no path is ever used for another picture.
     * @param {number} count
     */
    async newPaths(count) {
      const paths = Array.from({ length: count }, () => `images/${newId()}.jpg`);
      await db.write((tx) => markLoose(tx, paths));
      return paths;
    },
  };
}
