import { openBlob } from './bytes.web';
import { inThisNotebook } from './folder.web';
import { nullIfMissing, privateFolder, removeFile, rethrowWriteError } from './privateFolders.web';

/**
 * @param {string} path
 * @param {{ create?: boolean }} [options]
 */
async function locate(path, options) {
  const [folderName, name] = path.split('/');
  return { folder: await privateFolder(inThisNotebook(folderName), options), name };
}

/**
 * @param {string} path
 * @param {{ create?: boolean }} [options]
 */
async function handleAt(path, options) {
  const { folder, name } = await locate(path, options);
  return folder.getFileHandle(name, options);
}

/** @type {import('../../notebook/ports').Files} */
export const files = {
  async write(path, bytes) {
    try {
      const stream = await (await handleAt(path, { create: true })).createWritable();
      await stream.write(/** @type {Uint8Array<ArrayBuffer>} */ (bytes));
      await stream.close();
    } catch (error) {
      rethrowWriteError(error);
    }
  },

  open: (path) =>
    handleAt(path)
      .then((handle) => handle.getFile())
      .then(openBlob, nullIfMissing),

  async remove(path) {
    await locate(path)
      .then(({ folder, name }) => removeFile(folder, name))
      .catch(nullIfMissing);
  },

  async hasAny(name) {
    const folder = await privateFolder(inThisNotebook(name)).catch(nullIfMissing);
    // @ts-expect-error The typings leave out a folder's iterators.
    return folder !== null && !(await folder.keys().next()).done;
  },

  measure: async () => (await navigator.storage.estimate()).usage ?? 0,
};
