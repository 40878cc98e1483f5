/** The bytes of files on a phone. react-native-fs would pass them as base64. */

import { getFSInfo } from '@dr.pogodin/react-native-fs';
import { File, FileMode, Paths } from 'expo-file-system';

import { translateNativeError, newStorageFullError } from './storageErrors';

// The file system keeps a little for itself.
const SLACK_BYTES = 1e6;

/**
 * @param {string} uri
 * @returns {Promise<import('../../notebook/ports').OpenFile | null>} Null when it is missing.
 */
export async function openBytes(uri) {
  const file = new File(uri);
  if (!file.exists) {
    return null;
  }
  return {
    uri,
    byteLength: file.size,
    // A handle for each read, so that a screenful of images holds no descriptors.
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    release() {},
  };
}

/**
 * Adds to a file or, with `isNew`, starts it.
 * @param {string} uri
 * @param {Uint8Array} bytes
 * @param {{ isNew: boolean }} options
 */
export async function writeBytes(uri, bytes, { isNew }) {
  // The write itself blocks, so in a long export or import this wait is what lets the screen draw.
  if ((await getFSInfo()).freeSpace < bytes.length) {
    throw newStorageFullError();
  }
  let handle;
  try {
    const file = new File(uri);
    if (isNew) {
      file.create({ intermediates: true, overwrite: true });
    }
    // Not `file.write`, which on Android stops short on a full disk without an error.
    handle = file.open(FileMode.Append);
    handle.writeBytes(bytes);
  } catch (error) {
    // iOS gives no code here, and translates its message.
    const isFull = Paths.availableDiskSpace < bytes.length + SLACK_BYTES;
    throw isFull ? newStorageFullError(error) : translateNativeError(error);
  } finally {
    handle?.close();
  }
}
