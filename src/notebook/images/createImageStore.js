import { editedDrawing, originalDrawing, thumbnailDrawing } from './drawings';
import { unframed } from './geometry';
import { LIMITS } from '../limits';
import { NotebookError } from '../NotebookError';
import { markLoose, readLooseFiles, unmarkLoose } from '../storage/looseFiles';
import { newId } from '../storage/newId';

/** @import { Database } from '../storage/database' */
/** @import { Bitmap, Device, Drawing, IncomingImage } from '../ports' */
/** @import { SavedSide, Side, SideKind } from '../items/sides' */

// An image on screen reloads only when its path changes, so no file is ever rewritten.
const newPath = () => `images/${newId()}.jpg`;

export const NOT_AN_IMAGE = 'This file is not an image that can be opened. Choose a JPEG or PNG.';

/** @param {string} [format] */
function unreadable(format) {
  return new NotebookError(
    format
      ? `This ${format.toUpperCase()} image is damaged or cannot be opened here. Save it as a JPEG or PNG, or take a screenshot of it, and add that.`
      : NOT_AN_IMAGE,
  );
}

/**
 * Makes and removes the notebook's image files. What it writes is loose until an item is saved
 * with it.
 *
 * @param {Database} db
 * @param {Pick<Device, 'files' | 'codec'>} device
 */
export function createImageStore(db, { files, codec }) {
  /**
   * @param {string} path
   * @returns {Promise<Bitmap | null>}
   */
  async function decodeFile(path) {
    const handle = await files.open(path).catch(() => null);
    return handle && codec.decode(handle.uri).finally(handle.release);
  }

  /**
   * Writes each drawing to a new loose file, and disposes of the bitmap.
   * @param {Bitmap} bitmap
   * @param {Drawing[]} drawings
   */
  async function store(bitmap, drawings) {
    try {
      const paths = drawings.map(newPath);
      await db.write((sql) => markLoose(sql, paths));
      for (const [index, path] of paths.entries()) {
        await files.write(path, await bitmap.draw(drawings[index]));
      }
      return paths;
    } finally {
      bitmap.dispose();
    }
  }

  return {
    /**
     * Stores an upright original of a photo.
     * @param {IncomingImage} image
     * @param {SideKind} kind
     * @returns {Promise<Side>}
     */
    async import({ uri, byteLength }, kind) {
      if (byteLength > LIMITS.imageMegabytes * 1e6) {
        throw new NotebookError(
          `This file is over ${LIMITS.imageMegabytes} MB. Choose a smaller image.`,
        );
      }
      const { format, pixels } = await codec.measure(uri);
      if (pixels > LIMITS.imageMegapixels * 1e6) {
        throw new NotebookError(
          `This image is over ${LIMITS.imageMegapixels} megapixels. Choose a smaller one.`,
        );
      }
      const bitmap = pixels > 0 && (await codec.decode(uri));
      if (!bitmap) {
        throw unreadable(format);
      }

      const original = originalDrawing(bitmap);
      const [originalPath] = await store(bitmap, [original]);
      return { id: newId(), kind, originalPath, ...unframed(original.size), masks: [] };
    },

    /**
     * Makes a side's edited image and thumbnail from its original.
     * @param {Side} side
     * @returns {Promise<SavedSide>}
     */
    async render(side) {
      const bitmap = await decodeFile(side.originalPath);
      if (!bitmap) {
        throw new NotebookError(
          `One of the ${side.kind} images is missing or damaged. Remove it and add it again.`,
        );
      }

      const [editedPath, thumbnailPath] = await store(bitmap, [
        editedDrawing(side),
        thumbnailDrawing(side),
      ]);
      return { ...side, editedPath, thumbnailPath };
    },

    /**
     * Removes the loose files.
     * @param {string[]} except
     */
    async removeLoose(except) {
      const paths = (await db.read(readLooseFiles)).filter((path) => !except.includes(path));
      if (paths.length > 0) {
        await Promise.all(paths.map(files.remove));
        await db.write((sql) => unmarkLoose(sql, paths));
      }
    },
  };
}
