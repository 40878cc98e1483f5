/** zip.js on the notebook's own files, an entry at a time. Its errors become faults here. */

import * as zip from '@zip.js/zip.js/index-native.cjs';
import { buf as crc32Of } from 'crc-32';
import { dequal } from 'dequal';

import { LIMITS } from '../limits';
import { faultOf, NotebookError } from '../NotebookError';

/** @import { OpenFile, OutgoingFile } from '../ports' */

// Closing writes into these, so no two entries may share them.
const HEADER = /^header/;

const CHUNK_BYTES = 2 ** 20;

zip.configure({ useWebWorkers: false, chunkSize: CHUNK_BYTES });

// JPEGs do not shrink, and deflating is slow without a JIT.
const STORED = { level: 0, extendedTimestamp: false };

/**
 * Until it closes, zip.js keeps some sixty properties of each entry: 5 KB, or 150 MB for 10,000
 * photos. Few differ, so each record is replaced by one that inherits the rest from the first.
 * These two fields are not public: check them when upgrading.
 * @param {any} writer
 */
function createEntryTrimmer({ fileEntries, pendingErrors }) {
  /** @type {Record<string, unknown>} */
  let shared;
  return (/** @type {string} */ name) => {
    // Holds a copy of each entry, in case nobody awaited it.
    pendingErrors.length = 0;
    const entry = fileEntries.get(name);
    shared ??= { ...entry };
    const own = Object.entries(entry).filter(
      ([key, value]) => !dequal(value, shared[key]) || HEADER.test(key),
    );
    fileEntries.set(name, Object.assign(Object.create(shared), Object.fromEntries(own)));
  };
}

/**
 * @param {OutgoingFile} file
 * @param {number} now
 * @param {zip.ZipWriterConstructorOptions} [options]
 */
export function writeZip(file, now, options) {
  // Headers come as many small pieces, and each write to a file has a fixed cost.
  const buffer = new Uint8Array(2 * CHUNK_BYTES);
  let used = 0;
  async function flush() {
    await file.append(buffer.subarray(0, used));
    used = 0;
  }
  const sink = new WritableStream({
    /** @param {Uint8Array} chunk */
    async write(chunk) {
      for (let at = 0; at < chunk.length; at += CHUNK_BYTES) {
        const piece = chunk.subarray(at, at + CHUNK_BYTES);
        buffer.set(piece, used);
        used += piece.length;
        if (used >= CHUNK_BYTES) {
          await flush();
        }
      }
    },
    close: flush,
  });
  const writer = new zip.ZipWriter(sink, { ...STORED, lastModDate: new Date(now), ...options });
  const trimEntry = createEntryTrimmer(writer);

  return {
    /**
     * @param {string} name
     * @param {Uint8Array[]} pieces Its bytes, in order.
     */
    async add(name, pieces) {
      const size = pieces.reduce((sum, piece) => sum + piece.length, 0);
      const readable = new ReadableStream({
        start(controller) {
          pieces.forEach((piece) => controller.enqueue(piece));
          controller.close();
        },
      });
      await writer.add(name, /** @type {zip.ReadableReader} */ ({ readable, size }));
      trimEntry(name);
    },
    close: () => writer.close(),
  };
}

/**
 * zip.js reads each entry in three pieces, and each read of a file has a fixed cost. So this reads ahead.
 * @extends {zip.Reader<OpenFile>}
 */
class FileReader extends zip.Reader {
  /** @param {OpenFile} file */
  constructor(file) {
    super(file);
    this.size = file.byteLength;
    this.file = file;
    /** @type {{ start: number, bytes: Uint8Array }} */
    this.ahead = { start: 0, bytes: new Uint8Array() };
  }

  /** @type {(offset: number, length: number) => Promise<Uint8Array>} */
  async readUint8Array(offset, length) {
    if (length >= CHUNK_BYTES) {
      return this.file.read(offset, length);
    }
    let { start, bytes } = this.ahead;
    if (offset < start || offset + length > start + bytes.length) {
      [start, bytes] = [
        offset,
        await this.file.read(offset, Math.min(2 * CHUNK_BYTES, this.size - offset)),
      ];
      this.ahead = { start, bytes };
    }
    return new Uint8Array(bytes.subarray(offset - start, offset - start + length));
  }
}

/**
 * @param {any} error
 * @param {OpenFile} file
 */
async function faultFor(error, file) {
  if (faultOf(error)) {
    return error;
  }
  switch (error?.message) {
    case zip.ERR_UNSAFE_FILENAME:
      return new NotebookError('archive-unsafe-path');
    case zip.ERR_ENCRYPTED:
    case zip.ERR_ENCRYPTED_CENTRAL_DIRECTORY:
      return new NotebookError('archive-locked');
    case zip.ERR_UNSUPPORTED_COMPRESSION:
      return new NotebookError('archive-compression');
    case zip.ERR_BAD_FORMAT:
    case zip.ERR_EOCDR_NOT_FOUND: {
      const startsLikeZip = String.fromCharCode(...(await file.read(0, 2))) === 'PK';
      return new NotebookError(startsLikeZip ? 'archive-cut-short' : 'archive-not-zip');
    }
    default:
      return new NotebookError('archive-damaged');
  }
}

const LOCAL_HEADER = { bytes: 30, nameLengthAt: 26, extraLengthAt: 28 };

/**
 * An entry that is not compressed. zip.js would build a chain of streams for it, which for a
 * backup's many small files takes most of the time.
 * @param {FileReader} reader
 * @param {zip.FileEntry} entry
 */
async function readStored(reader, { offset, uncompressedSize, crc32 }) {
  const header = new DataView((await reader.readUint8Array(offset, LOCAL_HEADER.bytes)).buffer);
  const start =
    offset +
    LOCAL_HEADER.bytes +
    header.getUint16(LOCAL_HEADER.nameLengthAt, true) +
    header.getUint16(LOCAL_HEADER.extraLengthAt, true);
  const bytes = await reader.readUint8Array(start, uncompressedSize);
  // The library's result is signed.
  if ((crc32Of(bytes) + 2 ** 32) % 2 ** 32 !== crc32) {
    throw new NotebookError('archive-damaged');
  }
  return bytes;
}

/** @typedef {{ name: string, byteLength: number, read: () => Promise<Uint8Array> }} Entry */

/**
 * Visits each file of an archive. Entries are not kept: each takes several kilobytes.
 * @param {OpenFile} file
 * @param {(entry: Entry) => Promise<void> | void} visit
 */
export async function readZip(file, visit) {
  /** @type {(error: unknown) => Promise<never>} */
  const refuse = async (error) => Promise.reject(await faultFor(error, file));
  const reader = new FileReader(file);
  const entries = new zip.ZipReader(reader, { checkCrc32: true }).getEntriesGenerator();

  for (let next; !(next = await entries.next().catch(refuse)).done;) {
    const entry = next.value;
    if (entry.encrypted) {
      throw new NotebookError('archive-locked');
    }
    if (!entry.directory) {
      await visit({
        // Some Windows tools write backslashes.
        name: entry.filename.replaceAll('\\', '/'),
        byteLength: entry.uncompressedSize,
        read: () =>
          (entry.compressionMethod === 0
            ? readStored(reader, entry)
            : entry.getData(new zip.Uint8ArrayWriter())
          ).catch(refuse),
      });
    }
  }
}

/**
 * Refuses an archive of too many entries by its own count, before listing them.
 * @param {OpenFile} file
 */
export async function checkEntryCount(file) {
  let count = 0;
  const entries = new zip.ZipReader(new FileReader(file)).getEntriesGenerator({
    onprogress: async (_index, total) => {
      count = total;
    },
  });
  // The first entry's progress is reported on the way to the second. Faults are left to `readZip`.
  await entries
    .next()
    .then(() => entries.next())
    .catch(() => {});
  if (count > LIMITS.archiveEntries) {
    throw new NotebookError('archive-too-many', { limit: LIMITS.archiveEntries });
  }
}
