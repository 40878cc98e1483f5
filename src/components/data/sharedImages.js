import { preloadPicture } from '../../device/views/Picture';
import { logUnexpected } from '../../notebook/NotebookError';

/** @import { Notebook } from '../../notebook/openNotebook' */
/** @import { ImageHandle } from '../../notebook/ports' */
/** @typedef {{ opening: Promise<ImageHandle | null>, uri?: string, users: number }} Entry */

// A file that takes longer is being made again, and its screen does not wait for that.
const AHEAD_MS = { awaited: 20, held: 250 };

/** @type {WeakMap<Notebook, Map<string, Entry>>} */
const openFiles = new WeakMap();

/**
 * Opens a file once for all the views that show it, and keeps it no longer than they do. So an item
 * has its thumbnail at once from the row that was tapped.
 *
 * @param {Notebook} notebook
 * @param {string} path
 * @param {boolean} isDamaged It is then made again, and that is what later views share.
 * @returns {Promise<ImageHandle | null>}
 */
export async function openShared(notebook, path, isDamaged) {
  const entries = openFiles.get(notebook) ?? new Map();
  /** @type {Entry} */
  const entry = (!isDamaged && entries.get(path)) || {
    opening: notebook.openImage(path, { isDamaged }),
    users: 0,
  };
  openFiles.set(notebook, entries.set(path, entry));
  entry.users++;

  const forget = () => entries.get(path) === entry && entries.delete(path);
  const file = await entry.opening.catch((error) => {
    forget();
    throw error;
  });
  if (!file) {
    forget();
    return null;
  }
  entry.uri = file.uri;
  return {
    uri: file.uri,
    release() {
      if (--entry.users === 0) {
        forget();
        file.release();
      }
    },
  };
}

/**
 * The address of a file that is open already.
 * @type {(notebook: Notebook, path: string) => string | undefined}
 */
export const sharedUri = (notebook, path) => openFiles.get(notebook)?.get(path)?.uri;

/**
 * @param {Notebook} notebook
 * @param {string} path
 */
async function holdBriefly(notebook, path) {
  const file = await openShared(notebook, path, false);
  if (file) {
    // The timer holds on to the picture too.
    const held = { file, picture: await preloadPicture(file.uri) };
    setTimeout(() => held.file.release(), AHEAD_MS.held);
  }
}

/**
 * Opens files for views that are about to mount, so that their first frame has its pictures.
 * @param {Notebook} notebook
 * @param {string[]} paths
 */
export async function openAhead(notebook, paths) {
  const closed = paths.filter((path) => !sharedUri(notebook, path));
  if (closed.length > 0) {
    await Promise.race([
      Promise.all(closed.map((path) => holdBriefly(notebook, path).catch(logUnexpected))),
      new Promise((resolve) => setTimeout(resolve, AHEAD_MS.awaited)),
    ]);
  }
}
