import { WHOLE, wholeFraming } from '../geometry/geometry';
import { LIMITS } from '../limits';
import { NotebookError } from '../NotebookError';
import { backdropFor } from './background/backdropFor';
import { drawingOfCrop, QUALITY, sourceOf, WHITE } from './renditions';
import { isLong, keptSize, stripsOf } from '../pages/longImages';
import { newPage } from '../pages/sides';
import { needsCleaning } from './background/whitening';

/** @import { Page } from '../pages/sides' */
/** @import { Parts } from '../openNotebook' */
/** @import { Bitmap, IncomingImage } from '../ports' */

/** @typedef {(page: Page) => Promise<void>} TakePage Comes before the spare copy, which can wait. */

const BLANK_SIZE = { width: 1200, height: 900 };

/**
 * Makes pages of photos. Call it inside a file job.
 * @param {Pick<Parts, 'device' | 'fileJobs' | 'painter' | 'previews'>} parts
 */
export function createImporter({ device: { files, codec }, fileJobs, painter, previews }) {
  /** @param {IncomingImage} image */
  async function decodeIncoming({ uri, byteLength }) {
    if (byteLength > LIMITS.imageMegabytes * 1e6) {
      throw new NotebookError('image-too-heavy', { limit: LIMITS.imageMegabytes });
    }
    const { format, mayBeClear, width, height } = await codec.measure(uri);
    if (width * height > LIMITS.imageMegapixels * 1e6) {
      throw new NotebookError('image-too-large', { limit: LIMITS.imageMegapixels });
    }
    const bitmap = width * height > 0 && (await codec.decode(uri));
    if (!bitmap) {
      throw format
        ? new NotebookError('image-unreadable', { format: format.toUpperCase() })
        : new NotebookError('not-an-image');
    }
    return { bitmap, mayBeClear };
  }

  /**
   * Writes a photo as an original, and a long one in strips besides.
   * @param {Bitmap} photo
   * @param {string} backdrop What shows where it is transparent.
   */
  async function writeOriginal(photo, backdrop) {
    const whole = wholeFraming(isLong(photo) ? keptSize(photo) : photo);
    /** @param {import('../geometry/geometry').UnitRect} crop */
    const drawingOf = (crop) =>
      drawingOfCrop(sourceOf(photo), { ...whole, crop }, undefined, backdrop);
    const areas = isLong(whole) ? stripsOf(whole) : [];
    const naming = fileJobs.newPaths(1 + areas.length);

    return painter.withDrawn(drawingOf(WHOLE), async (original) => {
      async function encode() {
        const jpegs = [await original.encode(QUALITY)];
        for (const area of areas) {
          jpegs.push(await painter.jpegOf(drawingOf(area), QUALITY));
        }
        return jpegs;
      }
      async function write() {
        const [paths, jpegs] = await Promise.all([naming, encode()]);
        for (const [n, path] of paths.entries()) {
          await files.write(path, jpegs[n]);
        }
        return { paths, jpegs };
      }
      async function describe() {
        const [originalPath, ...stripPaths] = await naming;
        const sample = await painter.sample(original);
        const page = {
          ...newPage(originalPath, areas.length > 0 ? whole : original),
          ...(areas.length > 0 && { stripPaths }),
          isCleaned: needsCleaning(sample),
        };
        const source = sourceOf(original);
        await (page.isCleaned
          ? painter.withCleaned(source, sample, (clean) => previews.prepare(page, clean))
          : previews.prepare(page, source));
        return page;
      }
      const writing = write();
      const describing = describe();
      await Promise.allSettled([writing, describing]);
      return { ...(await writing), page: await describing };
    });
  }

  /** @type {(photo: Bitmap, backdrop: string, take: TakePage) => Promise<void>} */
  async function store(photo, backdrop, take) {
    const { page, paths, jpegs } = await writeOriginal(photo, backdrop);
    await take(page);
    paths.forEach((path, n) => fileJobs.keepSpareCopy(path, jpegs[n]));
  }

  return {
    /**
     * Stores an upright original of a photo.
     * @param {IncomingImage} image
     * @param {TakePage} take
     */
    async importPhoto(image, take) {
      const { bitmap, mayBeClear } = await decodeIncoming(image);
      try {
        const backdrop = mayBeClear
          ? backdropFor(await painter.sample(bitmap, { background: 'transparent' }))
          : WHITE;
        await store(bitmap, backdrop, take);
      } finally {
        bitmap.dispose();
      }
    },

    /**
     * Stores a white page, to write on.
     * @param {TakePage} take
     */
    importBlank: (take) =>
      painter.withDrawn({ size: BLANK_SIZE, background: WHITE, steps: [] }, (blank) =>
        store(blank, WHITE, take),
      ),

    /**
     * A page on an original that is stored already, or null if it does not decode.
     * @param {string} path
     */
    pageOn: (path) => painter.withOriginal(path, async (bitmap) => newPage(path, bitmap)),
  };
}
