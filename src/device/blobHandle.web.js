/**
 * Gives a blob an address until it is released.
 * @param {Blob} blob
 */
export function blobHandle(blob) {
  const uri = URL.createObjectURL(blob);
  return { uri, byteLength: blob.size, release: () => URL.revokeObjectURL(uri) };
}
