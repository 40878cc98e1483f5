/** Folders at the root of the origin's private file system, and its errors. */

import { newStorageFullError } from './storageErrors';

/** @type {Map<string, FileSystemDirectoryHandle>} */
const folders = new Map();

/**
 * @param {string} name
 * @param {{ create?: boolean }} [options]
 */
export async function privateFolder(name, options) {
  const folder =
    folders.get(name) ??
    (await (await navigator.storage.getDirectory()).getDirectoryHandle(name, options));
  folders.set(name, folder);
  return folder;
}

/**
 * @param {unknown} error
 * @param {string} name
 */
const isNamed = (error, name) => error instanceof DOMException && error.name === name;

/** @param {unknown} error */
export function nullIfMissing(error) {
  if (!isNamed(error, 'NotFoundError')) {
    throw error;
  }
  return null;
}

/**
 * @param {unknown} error
 * @returns {never}
 */
export function rethrowWriteError(error) {
  throw isNamed(error, 'QuotaExceededError') ? newStorageFullError(error) : error;
}

const UNLOCKING = { tries: 40, pauseMs: 50 };

/**
 * Chromium keeps a file locked for a moment after its stream has ended.
 * @param {FileSystemDirectoryHandle} folder
 * @param {string} name
 * @returns {Promise<unknown>}
 */
const removeEntry = (folder, name, triesLeft = UNLOCKING.tries) =>
  folder.removeEntry(name).catch(async (error) => {
    if (!isNamed(error, 'NoModificationAllowedError') || triesLeft === 0) {
      return nullIfMissing(error);
    }
    await new Promise((resolve) => setTimeout(resolve, UNLOCKING.pauseMs));
    return removeEntry(folder, name, triesLeft - 1);
  });

/**
 * Removes a file if it is there. Chromium writes one by way of a `.crswap` file, which a kill leaves.
 * @param {FileSystemDirectoryHandle} folder
 * @param {string} name
 */
export const removeFile = (folder, name) =>
  Promise.all([removeEntry(folder, name), removeEntry(folder, `${name}.crswap`)]);
