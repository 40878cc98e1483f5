import { createBitmapCache } from './createBitmapCache';
import { paintBrushStrokes } from './paintBrushStrokes';
import { wholeFraming, WHOLE } from '../geometry/geometry';
import { stripsOf } from '../pages/longImages';
import { glareFor } from './background/whitening';
import { drawingOfCrop, sourceOf } from './renditions';
import { openWholeJpeg } from '../storage/jpegFiles';

/** @import { GetBitmap } from './createBitmapCache' */
/** @import { PageLook as Page } from './createPreviews' */
/** @import { Source } from './renditions' */
/** @import { Parts } from '../openNotebook' */
/** @import { Bitmap, Drawing, Drawn } from '../ports' */
/** @typedef {ReturnType<typeof createPainter>} Painter */

/** The long edge of the copy that JavaScript looks at: an eighth of a stored photo's. */
const SAMPLE_EDGE = 300;

const LOST = new Error('The file is missing or damaged');

/**
 * Hands out decoded pixels, and frees each bitmap when its work is done.
 * @param {Pick<Parts, 'db' | 'device'>} parts
 */
export function createPainter({ db, device: { files, codec } }) {
  const bitmapCache = createBitmapCache();

  /**
   * @template T
   * @param {Drawing} drawing
   * @param {(bitmap: Drawn) => Promise<T>} work
   */
  async function withDrawn(drawing, work) {
    const bitmap = codec.draw(drawing);
    return work(bitmap).finally(bitmap.dispose);
  }

  /** @param {Drawing} drawing */
  const pixelsOf = (drawing) => withDrawn(drawing, async (bitmap) => bitmap.read());

  /**
   * A small copy to analyse. It is half the size at most, which evens out the background's grain.
   * @param {Bitmap} image
   * @param {{ edge?: number, background?: string }} [options]
   */
  function sample(image, { edge = SAMPLE_EDGE, background } = {}) {
    const longEdge = Math.min(edge, Math.max(image.width, image.height) / 2);
    return pixelsOf(drawingOfCrop(sourceOf(image), wholeFraming(image), longEdge, background));
  }

  /** @param {string} path */
  async function decode(path) {
    const file = await openWholeJpeg(files, path);
    return (file && (await codec.decode(file.uri).finally(file.release))) ?? Promise.reject(LOST);
  }

  /**
   * Null when the work needs a file that is missing or damaged.
   * @template T
   * @param {(getBitmap: GetBitmap) => Promise<T>} work
   */
  const withBitmaps = (work) =>
    bitmapCache.withBitmaps(work).catch((error) => (error === LOST ? null : Promise.reject(error)));

  /** @type {(getBitmap: GetBitmap, page: Page) => Promise<Source>} */
  async function sourceFor(getBitmap, page) {
    const { originalPath, stripPaths, erasedPath } = page;
    /** @type {(slot: unknown, path: string) => Promise<Bitmap>} */
    const file = (slot, path) => getBitmap(slot, path, () => decode(path));
    const sampleOriginal = async () => sample(await file('original', originalPath));
    const tools = { db, codec, bitmapCache, getBitmap, sampleOriginal };

    const parts = [];
    for (const [n, area] of (stripPaths ? stripsOf(page) : [WHOLE]).entries()) {
      const written = () =>
        stripPaths ? file(['strip', n], stripPaths[n]) : file('original', originalPath);
      const saved = await (erasedPath ? file('erased', erasedPath) : written());
      const image =
        page.brushStrokes.length > 0
          ? await paintBrushStrokes(tools, page, { image: await written(), area }, saved)
          : saved;
      parts.push({ image, area });
    }
    const makeGlare = async () => codec.fromPixels(glareFor(await sampleOriginal()));
    return page.isCleaned
      ? { parts, glare: await getBitmap('glare', originalPath, makeGlare) }
      : { parts };
  }

  return {
    withDrawn,
    pixelsOf,
    sample,

    /** Keeps the last photo decoded for the next work on it, until the result is called. */
    keepDecoded: bitmapCache.keep,

    /**
     * @template T
     * @param {() => Promise<T>} work Decodes a photo once, however many pictures it makes of it.
     */
    withDecodedKept(work) {
      const stopKeeping = bitmapCache.keep();
      return work().finally(stopKeeping);
    },

    /**
     * @param {Drawing} drawing
     * @param {number} quality
     */
    jpegOf: (drawing, quality) => withDrawn(drawing, (bitmap) => bitmap.encode(quality)),

    /**
     * Null when the file is missing or damaged.
     * @template T
     * @param {string} path
     * @param {(bitmap: Bitmap) => Promise<T>} work
     */
    withOriginal: (path, work) =>
      withBitmaps(async (getBitmap) => work(await getBitmap('original', path, () => decode(path)))),

    /**
     * @template T
     * @param {Source} source
     * @param {import('../ports').Pixels} background A sample of it.
     * @param {(source: Source) => Promise<T>} work
     */
    withCleaned(source, background, work) {
      const glare = codec.fromPixels(glareFor(background));
      return work({ ...source, glare }).finally(glare.dispose);
    },

    /**
     * Gives a page's original, erased and cleaned as the page is. Null when a file of it is missing
     * or damaged: the handwriting never stands in for its erasure.
     * @template T
     * @param {Page} page
     * @param {(source: Source) => Promise<T>} work
     */
    withSource: (page, work) =>
      withBitmaps(async (getBitmap) => work(await sourceFor(getBitmap, page))),
  };
}
