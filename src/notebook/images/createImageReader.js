import { readSideRenderedAs } from '../pages/sideQueries';
import { openWholeJpeg } from '../storage/jpegFiles';

/**
 * Opens the notebook's images. A rendition that is missing or damaged is first made again, where it was.
 * @param {Pick<import('../openNotebook').Parts, 'db' | 'device' | 'fileJobs' | 'renderer'>} parts
 */
export function createImageReader({ db, device: { files }, fileJobs, renderer }) {
  /**
   * Null without an intact original.
   * @param {string} path
   */
  async function remake(path) {
    const side = await db.read((sql) => readSideRenderedAs(sql, path));
    const isMade =
      side && (await renderer.writeRenditions(side, (column) => side[column] === path));
    return isMade && files.open(path);
  }

  return {
    /**
     * @param {string} path
     * @param {{ isDamaged?: boolean }} [known] It looked whole, and did not decode.
     */
    open: async (path, { isDamaged } = {}) =>
      (!isDamaged && (await openWholeJpeg(files, path))) || fileJobs.run(() => remake(path)),
  };
}
