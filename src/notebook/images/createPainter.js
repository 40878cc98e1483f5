import { unframed, WHOLE } from './geometry';
import { stripsOf } from './longImages';
import { glareFor } from './paper/cleaning';
import { framed, sourceOf } from './renditions';
import { openWholeJpeg } from '../storage/openWholeJpeg';

/** @import { Source } from './renditions' */
/** @import { Side } from '../items/sides' */
/** @import { Bitmap, Device, Drawing, Drawn } from '../ports' */
/** @typedef {ReturnType<typeof createPainter>} Painter */

/** The long edge of the copy that JavaScript looks at: an eighth of a stored photo's. */
const SAMPLE_EDGE = 300;

/**
 * Lends out decoded pixels, and frees each bitmap when its work is done.
 * @param {Pick<Device, 'files' | 'codec'>} device
 */
export function createPainter({ files, codec }) {
  /**
   * @template T
   * @param {Drawing} drawing
   * @param {(bitmap: Drawn) => Promise<T>} work
   */
  async function withDrawn(drawing, work) {
    const bitmap = codec.draw(drawing);
    return work(bitmap).finally(bitmap.dispose);
  }

  /**
   * Null when a file is missing or damaged.
   * @template T
   * @param {string[]} paths
   * @param {(bitmaps: Bitmap[]) => Promise<T>} work
   */
  async function withFiles(paths, work) {
    const bitmaps = [];
    try {
      for (const path of paths) {
        const file = await openWholeJpeg(files, path);
        const bitmap = file && (await codec.decode(file.uri).finally(file.release));
        if (!bitmap) {
          return null;
        }
        bitmaps.push(bitmap);
      }
      return await work(bitmaps);
    } finally {
      bitmaps.forEach((bitmap) => bitmap.dispose());
    }
  }

  /**
   * A small copy to analyse. It is half the size at most, which evens out the paper's grain.
   * @param {Bitmap} image
   * @param {{ edge?: number, background?: string }} [options]
   */
  function sample(image, { edge = SAMPLE_EDGE, background } = {}) {
    const longEdge = Math.min(edge, Math.max(image.width, image.height) / 2);
    const drawing = framed(sourceOf(image), unframed(image), longEdge, background);
    return withDrawn(drawing, async (copy) => copy.read());
  }

  /**
   * @template T
   * @param {Source} source
   * @param {import('../ports').Pixels} paper A sample of it.
   * @param {(source: Source) => Promise<T>} work
   */
  function withCleaned(source, paper, work) {
    const glare = codec.fromPixels(glareFor(paper));
    return work({ ...source, glare }).finally(glare.dispose);
  }

  return {
    withDrawn,
    withFiles,
    withCleaned,
    sample,

    /**
     * @param {Drawing} drawing
     * @param {number} quality
     */
    jpegOf: (drawing, quality) => withDrawn(drawing, (bitmap) => bitmap.encode(quality)),

    /**
     * Lends a side's original, cleaned if the side is. Null when it is missing or damaged.
     * @template T
     * @param {Pick<Side, 'originalPath' | 'stripPaths' | 'width' | 'height' | 'isCleaned'>} side
     * @param {(source: Source) => Promise<T>} work
     */
    withSource: (side, work) =>
      withFiles([side.originalPath, ...(side.stripPaths ?? [])], async ([original, ...strips]) => {
        const areas = strips.length > 0 ? stripsOf(side) : [WHOLE];
        const source = { parts: areas.map((area, n) => ({ image: strips[n] ?? original, area })) };
        return side.isCleaned ? withCleaned(source, await sample(original), work) : work(source);
      }),
  };
}
