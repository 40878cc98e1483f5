import { blobHandle } from './blobHandle.web';
import { storageFull } from './storageFull';

/** @type {Map<string, FileSystemDirectoryHandle>} */
const folders = new Map();

/**
 * Finds a `folder/name` path in the origin's private file system.
 * @param {string} path
 */
async function locate(path) {
  const [folderName, name] = path.split('/');
  let folder = folders.get(folderName);
  if (!folder) {
    const root = await navigator.storage.getDirectory();
    folder = await root.getDirectoryHandle(folderName, { create: true });
    folders.set(folderName, folder);
  }
  return { folder, name };
}

/**
 * @param {unknown} error
 * @param {string} name
 */
const isNamed = (error, name) => error instanceof DOMException && error.name === name;

/** @type {typeof import('./files').files} */
export const files = {
  async write(path, jpeg) {
    try {
      const { folder, name } = await locate(path);
      const file = await folder.getFileHandle(name, { create: true });
      await jpeg.stream().pipeTo(await file.createWritable());
    } catch (error) {
      throw isNamed(error, 'QuotaExceededError') ? storageFull(error) : error;
    }
  },

  async open(path) {
    const { folder, name } = await locate(path);
    return blobHandle(await (await folder.getFileHandle(name)).getFile());
  },

  async remove(path) {
    const { folder, name } = await locate(path);
    await folder.removeEntry(name).catch((error) => {
      if (!isNamed(error, 'NotFoundError')) {
        throw error;
      }
    });
  },
};
