import { storageFull } from './storageFull';

// iOS translates its messages, so there the code tells: NSFileWriteOutOfSpaceError.
const IOS_CODE = 'NSCocoaErrorDomain:640';
const ANDROID_MESSAGE = /ENOSPC|No space left/;

/**
 * `storageFull()` for a native error that means a full disk, and any other as it is.
 * @param {any} error
 */
export const asStorageFull = (error) =>
  error?.code === IOS_CODE || ANDROID_MESSAGE.test(error?.message) ? storageFull(error) : error;
