/** @type {Map<string, Blob>} */
const blobs = new Map();

/**
 * Gives a blob an address until it is released.
 * @param {Blob} blob
 */
export function blobHandle(blob) {
  const uri = URL.createObjectURL(blob);
  blobs.set(uri, blob);
  return {
    uri,
    byteLength: blob.size,
    release() {
      blobs.delete(uri);
      URL.revokeObjectURL(uri);
    },
  };
}

/**
 * The blob behind a handle that is still held. Fetching the address would copy it.
 * @param {string} uri
 */
export const blobAt = (uri) => /** @type {Blob} */ (blobs.get(uri));
