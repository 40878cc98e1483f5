/** A folder that the learner chooses in Chromium. Its handle outlasts a restart only in IndexedDB. */

import { get, set } from 'idb-keyval';

import { readerOf } from '../storage/bytes.web';
import { nullIfMissing, removeFile, rethrowWriteError } from '../storage/privateFolders.web';
import { newFolderUnreachableError } from '../storage/storageErrors';

const WRITING = { mode: 'readwrite' };

// The typings leave out the picker, permissions and a folder's iterators.
const browser = /** @type {any} */ (globalThis);

/** @param {string} [address] */
async function askAgain(address) {
  const handle = address && (await get(address));
  const isAllowed =
    (await handle?.queryPermission(WRITING)) === 'prompt' &&
    (await handle.requestPermission(WRITING)) === 'granted';
  return address && isAllowed ? { address, name: handle.name } : null;
}

async function pick() {
  const handle = await browser
    .showDirectoryPicker({ id: 'backup', ...WRITING })
    .catch((/** @type {Error} */ error) =>
      error.name === 'AbortError' ? null : Promise.reject(error),
    );
  const address = `folder ${Date.now()}`;
  return handle && set(address, handle).then(() => ({ address, name: handle.name }));
}

/** @type {import('../../notebook/ports').Folders} */
export const folders = {
  canChoose: 'showDirectoryPicker' in browser,

  choose: async (lastAddress) => (await askAgain(lastAddress)) ?? pick(),

  async open(address) {
    const handle = await get(address);
    if ((await handle?.queryPermission(WRITING)) !== 'granted') {
      throw newFolderUnreachableError();
    }
    /** @type {FileSystemDirectoryHandle} */
    const folder = handle;
    /** @type {string[]} */
    const fileNames = await browser.Array.fromAsync(handle.keys()).catch(
      (/** @type {unknown} */ error) => Promise.reject(newFolderUnreachableError(error)),
    );
    /** @param {string} name */
    async function remove(name) {
      await removeFile(folder, name);
    }

    return {
      fileNames,
      remove,

      async open(name) {
        const blob = await folder.getFileHandle(name).then((file) => file.getFile(), nullIfMissing);
        return blob && { ...readerOf(blob), uri: name, release() {} };
      },

      async create(name) {
        await remove(name);
        const file = await folder.getFileHandle(name, { create: true }).catch(rethrowWriteError);
        const stream = await file.createWritable().catch(rethrowWriteError);
        return {
          append: (bytes) =>
            stream.write(/** @type {Uint8Array<ArrayBuffer>} */ (bytes)).catch(rethrowWriteError),
          finish: () => stream.close().then(() => name, rethrowWriteError),
          // A stream that has failed is closed already, and a folder that is gone needs no clearing.
          discard: () =>
            stream
              .abort()
              .catch(() => {})
              .then(() => remove(name))
              .catch(() => {}),
        };
      },
    };
  },
};
