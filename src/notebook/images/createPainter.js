import { createLender } from './createLender';
import { unframed, WHOLE } from './geometry';
import { stripsOf } from './longImages';
import { glareFor } from './paper/cleaning';
import { framed, sourceOf } from './renditions';
import { brushedOver } from '../erasing/brushedOver';
import { openWholeJpeg } from '../storage/jpegFiles';

/** @import { Borrow } from './createLender' */
/** @import { Page } from './createPreviews' */
/** @import { Source } from './renditions' */
/** @import { Parts } from '../openNotebook' */
/** @import { Bitmap, Drawing, Drawn } from '../ports' */
/** @typedef {ReturnType<typeof createPainter>} Painter */

/** The long edge of the copy that JavaScript looks at: an eighth of a stored photo's. */
const SAMPLE_EDGE = 300;

const LOST = new Error('The file is missing or damaged');

/**
 * Lends out decoded pixels, and frees each bitmap when its work is done.
 * @param {Pick<Parts, 'db' | 'device'>} parts
 */
export function createPainter({ db, device: { files, codec } }) {
  const lender = createLender();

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
   * A small copy to analyse. It is half the size at most, which evens out the paper's grain.
   * @param {Bitmap} image
   * @param {{ edge?: number, background?: string }} [options]
   */
  function sample(image, { edge = SAMPLE_EDGE, background } = {}) {
    const longEdge = Math.min(edge, Math.max(image.width, image.height) / 2);
    return pixelsOf(framed(sourceOf(image), unframed(image), longEdge, background));
  }

  /** @param {string} path */
  async function decode(path) {
    const file = await openWholeJpeg(files, path);
    return (file && (await codec.decode(file.uri).finally(file.release))) ?? Promise.reject(LOST);
  }

  /**
   * Null when the work needs a file that is missing or damaged.
   * @template T
   * @param {(borrow: Borrow) => Promise<T>} work
   */
  const withLoans = (work) =>
    lender.withLoans(work).catch((error) => (error === LOST ? null : Promise.reject(error)));

  /** @type {(borrow: Borrow, page: Page) => Promise<Source>} */
  async function sourceFor(borrow, page) {
    const { originalPath, stripPaths, erasedPath } = page;
    /** @type {(slot: unknown, path: string) => Promise<Bitmap>} */
    const file = (slot, path) => borrow(slot, path, () => decode(path));
    const sampleOriginal = async () => sample(await file('original', originalPath));
    const tools = { db, codec, lender, borrow, sampleOriginal };

    const parts = [];
    for (const [n, area] of (stripPaths ? stripsOf(page) : [WHOLE]).entries()) {
      const written = () =>
        stripPaths ? file(['strip', n], stripPaths[n]) : file('original', originalPath);
      const saved = await (erasedPath ? file('erased', erasedPath) : written());
      const image =
        page.brushStrokes.length > 0
          ? await brushedOver(tools, page, { image: await written(), area }, saved)
          : saved;
      parts.push({ image, area });
    }
    const makeGlare = async () => codec.fromPixels(glareFor(await sampleOriginal()));
    return page.isCleaned
      ? { parts, glare: await borrow('glare', originalPath, makeGlare) }
      : { parts };
  }

  return {
    withDrawn,
    pixelsOf,
    sample,

    /** Keeps the last photo decoded for the next work on it, until the result is called. */
    keepDecoded: lender.keep,

    /**
     * @template T
     * @param {() => Promise<T>} work Decodes a photo once, however many pictures it makes of it.
     */
    withDecodedKept(work) {
      const stopKeeping = lender.keep();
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
      withLoans(async (borrow) => work(await borrow('original', path, () => decode(path)))),

    /**
     * @template T
     * @param {Source} source
     * @param {import('../ports').Pixels} paper A sample of it.
     * @param {(source: Source) => Promise<T>} work
     */
    withCleaned(source, paper, work) {
      const glare = codec.fromPixels(glareFor(paper));
      return work({ ...source, glare }).finally(glare.dispose);
    },

    /**
     * Lends a side's original, erased and cleaned as the side is. Null when a file of it is missing
     * or damaged: the handwriting never stands in for its erasure.
     * @template T
     * @param {Page} page
     * @param {(source: Source) => Promise<T>} work
     */
    withSource: (page, work) => withLoans(async (borrow) => work(await sourceFor(borrow, page))),
  };
}
