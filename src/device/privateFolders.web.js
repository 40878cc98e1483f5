/** Folders at the root of the origin's private file system, and its errors. */

import { storageFull } from './storageFull';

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
  throw isNamed(error, 'QuotaExceededError') ? storageFull(error) : error;
}

const UNLOCKING = { tries: 40, pauseMs: 50 };

/**
 * Removes a file if it is there. Chromium keeps one locked for a moment after its stream has ended.
 * @param {FileSystemDirectoryHandle} folder
 * @param {string} name
 * @returns {Promise<unknown>}
 */
export const removeFile = (folder, name, triesLeft = UNLOCKING.tries) =>
  folder.removeEntry(name).catch(async (error) => {
    if (!isNamed(error, 'NoModificationAllowedError') || triesLeft === 0) {
      return nullIfMissing(error);
    }
    await new Promise((resolve) => setTimeout(resolve, UNLOCKING.pauseMs));
    return removeFile(folder, name, triesLeft - 1);
  });
