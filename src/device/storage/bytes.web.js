import { blobHandle } from './blobHandle.web';

/** @import { OpenFile } from '../../notebook/ports' */

/** @type {(blob: Blob) => Pick<OpenFile, 'byteLength' | 'read'>} */
export const readerOf = (blob) => ({
  byteLength: blob.size,
  read: async (offset, length) =>
    new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
});

/** @type {(blob: Blob) => OpenFile} */
export const openBlob = (blob) => ({ ...blobHandle(blob), ...readerOf(blob) });
