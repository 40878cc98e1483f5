import { unframed } from './geometry';
import { originalRecipe, RENDITIONS } from './renditions';
import { readSideRenderedAs } from '../items/sides';
import { LIMITS } from '../limits';
import { logUnexpected, NotebookError } from '../NotebookError';
import { newId } from '../storage/newId';
import { openWholeJpeg } from '../storage/openWholeJpeg';
import { keepSpareCopy } from '../storage/spareCopies';

/** @import { Size } from './geometry' */
/** @import { SavedSide, Side, SideKind } from '../items/sides' */
/** @import { Parts } from '../openNotebook' */
/** @import { Bitmap, IncomingImage } from '../ports' */
/** @typedef {ReturnType<typeof createImageStore>} ImageStore */

/**
 * @param {string} originalPath
 * @param {Size} size
 * @param {SideKind} kind
 * @returns {Side}
 */
const newSide = (originalPath, size, kind) => ({
  id: newId(),
  kind,
  originalPath,
  ...unframed(size),
  masks: [],
});

/**
 * Makes the notebook's image files. All but `open` belong inside a job of the keeper.
 * @param {Pick<Parts, 'db' | 'device' | 'keeper'>} parts
 */
export function createImageStore({ db, device: { files, codec, now }, keeper }) {
  /**
   * Lends the pixels of a file to `work`. Null when the file is missing or damaged.
   * @template T
   * @param {string} path
   * @param {(bitmap: Bitmap) => Promise<T>} work
   */
  async function withBitmap(path, work) {
    const file = await openWholeJpeg(files, path);
    const bitmap = file && (await codec.decode(file.uri).finally(file.release));
    return bitmap && work(bitmap).finally(bitmap.dispose);
  }

  /** @param {IncomingImage} image */
  async function decodeIncoming({ uri, byteLength }) {
    if (byteLength > LIMITS.imageMegabytes * 1e6) {
      throw new NotebookError('image-too-heavy', { limit: LIMITS.imageMegabytes });
    }
    const { format, pixels } = await codec.measure(uri);
    if (pixels > LIMITS.imageMegapixels * 1e6) {
      throw new NotebookError('image-too-large', { limit: LIMITS.imageMegapixels });
    }
    const bitmap = pixels > 0 && (await codec.decode(uri));
    if (!bitmap) {
      throw format
        ? new NotebookError('image-unreadable', { format: format.toUpperCase() })
        : new NotebookError('not-an-image');
    }
    return bitmap;
  }

  /**
   * Makes an edited image or a thumbnail again, where it was. Null without an intact original.
   * @param {string} path
   */
  async function remake(path) {
    const side = await db.read((sql) => readSideRenderedAs(sql, path));
    if (!side) {
      return null;
    }
    const recipe = RENDITIONS[side.editedPath === path ? 'editedPath' : 'thumbnailPath'](side);
    return withBitmap(side.originalPath, async (bitmap) => {
      await files.write(path, await bitmap.draw(recipe));
      return files.open(path);
    });
  }

  return {
    /** @param {string} path */
    openOrRemake: async (path) => (await openWholeJpeg(files, path)) ?? remake(path),

    /**
     * Opens an image for showing, and first makes it again if it is missing or cut short.
     * @param {string} path
     * @param {{ isDamaged?: boolean }} [known] It looked whole, and did not decode.
     */
    open: async (path, { isDamaged } = {}) =>
      (!isDamaged && (await openWholeJpeg(files, path))) || keeper.run(() => remake(path)),

    /**
     * Stores an upright original of a photo.
     * @param {IncomingImage} image
     * @param {SideKind} kind
     * @param {(side: Side) => Promise<void>} adopt Comes before the spare copy, which can wait.
     */
    async import(image, kind, adopt) {
      const bitmap = await decodeIncoming(image);
      const recipe = originalRecipe(bitmap);
      const [[path], jpeg] = await Promise.all([
        keeper.newPaths(1),
        bitmap.draw(recipe).finally(bitmap.dispose),
      ]);
      await files.write(path, jpeg);
      await adopt(newSide(path, recipe.size, kind));
      db.write((tx) => keepSpareCopy(tx, path, jpeg, now())).catch(logUnexpected);
    },

    /**
     * A question side on an original that is stored already, or null if it does not decode.
     * @param {string} path
     */
    sideOn: (path) => withBitmap(path, async (bitmap) => newSide(path, bitmap, 'question')),

    /**
     * Makes a side's edited image and thumbnail from its original.
     * @param {Side} side
     * @returns {Promise<SavedSide>}
     */
    async render(side) {
      const saved = await withBitmap(side.originalPath, async (bitmap) => {
        const [editedPath, thumbnailPath] = await keeper.newPaths(2);
        await files.write(editedPath, await bitmap.draw(RENDITIONS.editedPath(side)));
        await files.write(thumbnailPath, await bitmap.draw(RENDITIONS.thumbnailPath(side)));
        return { ...side, editedPath, thumbnailPath };
      });
      if (!saved) {
        throw new NotebookError('original-lost');
      }
      return saved;
    },
  };
}
