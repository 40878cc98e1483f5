/** @import { Files, OpenFile } from '../ports' */

const MARKER = 0xff;
const START_OF_IMAGE = 0xd8;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;

/** @param {Uint8Array} bytes */
const startsJpeg = (bytes) => bytes[0] === MARKER && bytes[1] === START_OF_IMAGE;

/** @param {Uint8Array} bytes */
const endsJpeg = (bytes) => bytes.at(-2) === MARKER && bytes.at(-1) === END_OF_IMAGE;

/**
 * The JPEG in a file, without what some programs add after its end. Null if its header is damaged
 * or it is cut short. Export and import both go by this, so the app imports all that it writes.
 * @param {Uint8Array} bytes
 */
export function wholeJpegIn(bytes) {
  let at = 2;
  while (bytes[at] === MARKER && bytes[at + 1] !== START_OF_SCAN) {
    // A marker may be padded. Any other byte begins a segment, which gives its own length.
    at += bytes[at + 1] === MARKER ? 1 : 2 + 256 * bytes[at + 2] + bytes[at + 3];
  }
  if (!startsJpeg(bytes) || bytes[at] !== MARKER) {
    return null;
  }
  if (endsJpeg(bytes)) {
    return bytes;
  }
  do {
    at = bytes.indexOf(MARKER, at + 1);
  } while (at >= 0 && bytes[at + 1] !== END_OF_IMAGE);
  return at < 0 ? null : bytes.subarray(0, at + 2);
}

/**
 * Decoders would show a JPEG that lacks its closing marker, grey from the cut down, without a word.
 * @param {OpenFile} file
 */
export const isCutShort = async (file) =>
  file.byteLength <= 2 || !endsJpeg(await file.read(file.byteLength - 2, 2));

/**
 * Opens a JPEG, unless it is missing or cut short.
 * @param {Files} files
 * @param {string} path
 */
export async function openWholeJpeg(files, path) {
  const file = await files.open(path);
  if (file && !(await isCutShort(file))) {
    return file;
  }
  file?.release();
  return null;
}

/**
 * The size of a JPEG whose two ends are sound, or null. Little of it is read.
 * @param {Files} files
 * @param {string} path
 */
export async function sizeIfSound(files, path) {
  const file = await openWholeJpeg(files, path);
  return file && startsJpeg(await file.read(0, 2).finally(file.release)) ? file.byteLength : null;
}

/**
 * Reads a file and releases it.
 * @param {OpenFile} file
 */
export const readAll = (file) => file.read(0, file.byteLength).finally(file.release);
