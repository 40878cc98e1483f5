/** @param {Uint8Array} bytes */
const endsJpeg = (bytes) => bytes.at(-2) === 0xff && bytes.at(-1) === 0xd9;

/** @param {Uint8Array} bytes */
export const isWholeJpeg = (bytes) => bytes[0] === 0xff && bytes[1] === 0xd8 && endsJpeg(bytes);

/**
 * Decoders would show a JPEG that lacks its closing marker, grey from the cut down, without a word.
 * @param {import('../ports').OpenFile} file
 */
export const isCutShort = async (file) =>
  file.byteLength <= 2 || !endsJpeg(await file.read(file.byteLength - 2, 2));

/**
 * Opens a JPEG, unless it is missing or cut short.
 * @param {import('../ports').Files} files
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
 * Reads a file and releases it.
 * @param {import('../ports').OpenFile} file
 */
export const readAll = (file) => file.read(0, file.byteLength).finally(file.release);
