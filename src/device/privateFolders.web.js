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
