import { blobHandle } from './blobHandle.web';

/**
 * @param {Blob} blob
 * @returns {import('../../notebook/ports').OpenFile}
 */
export const openBlob = (blob) => ({
  ...blobHandle(blob),
  read: async (offset, length) =>
    new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
});
