/**
 * The error that every adapter gives when the disk has no room.
 * @param {unknown} [cause]
 */
export const newStorageFullError = (cause) =>
  Object.assign(new Error('Storage is full', { cause }), { code: 'storage-full' });

/**
 * For a chosen folder that is gone, or that the app may no longer use.
 * @param {unknown} [cause]
 */
export const newFolderUnreachableError = (cause) =>
  Object.assign(new Error('Folder is out of reach', { cause }), { code: 'folder-unreachable' });

// iOS translates its messages, so there the code tells: NSFileWriteOutOfSpaceError.
const IOS_CODE = 'NSCocoaErrorDomain:640';
const ANDROID_MESSAGE = /ENOSPC|No space left/;

/**
 * `newStorageFullError()` for a native error that means a full disk, and any other as it is.
 * @param {any} error
 */
export const translateNativeError = (error) =>
  error?.code === IOS_CODE || ANDROID_MESSAGE.test(error?.message)
    ? newStorageFullError(error)
    : error;
