/** @import { Notebook } from '../../notebook/openNotebook' */
/** @import { ImageHandle } from '../../notebook/ports' */
/** @typedef {{ opening: Promise<ImageHandle | null>, users: number }} Entry */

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
