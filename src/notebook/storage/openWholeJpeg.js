/**
 * Opens a JPEG, unless it is missing or lacks its closing marker. Decoders would show one that was
 * cut short, grey from the cut down, without a word.
 *
 * @param {import('../ports').Files} files
 * @param {string} path
 */
export async function openWholeJpeg(files, path) {
  const file = await files.open(path);
  if (file && file.byteLength > 2) {
    const [first, second] = await file.read(file.byteLength - 2, 2);
    if (first === 0xff && second === 0xd9) {
      return file;
    }
  }
  file?.release();
  return null;
}
