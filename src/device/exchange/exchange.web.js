import { blobAt, blobHandle } from '../storage/blobHandle.web';
import { readerOf } from '../storage/bytes.web';
import {
  nullIfMissing,
  privateFolder,
  removeFile,
  rethrowWriteError,
} from '../storage/privateFolders.web';

const FOLDER = 'outgoing';

/** This run's files may still be downloading, and go by themselves. */
const ownFiles = new Set();

/**
 * A download reads its file as it goes, and a page is never told when it has ended.
 * @param {number} byteLength
 */
const downloadMs = (byteLength) => 10_000 + byteLength / 2000;

/** @type {import('../../notebook/ports').Exchange} */
export const exchange = {
  open: async (uri) => ({ ...readerOf(blobAt(uri)), uri, release() {} }),

  async create() {
    const name = `${Date.now()}-${Math.random()}`;
    ownFiles.add(name);
    const folder = await privateFolder(FOLDER, { create: true }).catch(rethrowWriteError);
    const handle = await folder.getFileHandle(name, { create: true }).catch(rethrowWriteError);
    const stream = await handle.createWritable().catch(rethrowWriteError);
    const remove = () => removeFile(folder, name);
    let isFinished = false;

    return {
      append: (bytes) =>
        stream.write(/** @type {Uint8Array<ArrayBuffer>} */ (bytes)).catch(rethrowWriteError),

      async finish() {
        await stream.close().catch(rethrowWriteError);
        const { uri, byteLength, release } = blobHandle(await handle.getFile());
        isFinished = true;
        setTimeout(() => remove().then(release), downloadMs(byteLength));
        return uri;
      },

      async discard() {
        if (!isFinished) {
          // A stream that has failed is closed already.
          await stream.abort().catch(() => {});
          await remove();
        }
      },
    };
  },

  async sweep() {
    const folder = await privateFolder(FOLDER).catch(nullIfMissing);
    // @ts-expect-error The typings leave out a folder's iterators.
    for (const name of await Array.fromAsync(folder?.keys() ?? [])) {
      if (folder && !ownFiles.has(name)) {
        await removeFile(folder, name);
      }
    }
  },

  // The browser hides it. A write that does not fit fails as any other.
  freeSpace: async () => Infinity,
};
