import { NotebookError } from '../NotebookError';
import { cutOut } from './cutOut';
import { drawingOfCrop, QUALITY, RENDITIONS } from './renditions';
import { overlap, toFramed, WHOLE, wholeFraming } from '../geometry/geometry';
import { isErased } from '../pages/erasure';
import { asWritten } from '../pages/hidden';
import { stretchAround } from '../pages/longImages';

/** @import { Rendition } from './renditions' */
/** @import { Framing } from '../geometry/geometry' */
/** @import { Parts } from '../openNotebook' */
/** @import { Page, SavedSide, Side } from '../pages/sides' */

/**
 * @template T
 * @param {T | null} made
 */
function unlessLost(made) {
  if (!made) {
    throw new NotebookError('original-lost');
  }
  return made;
}

/**
 * Makes the files that follow from a page's original. Call it inside a file job.
 * @param {Pick<Parts, 'device' | 'fileJobs' | 'painter'>} parts
 */
export function createRenderer({ device: { files }, fileJobs, painter }) {
  /**
   * Stores what a framing shows of a page's original, erased as the page is, as a photo of its own.
   * @param {Page} page
   * @param {Framing} framing
   */
  async function writePhoto(page, framing) {
    const jpeg = unlessLost(
      await painter.withSource({ ...page, isCleaned: false }, (source) =>
        painter.jpegOf(drawingOfCrop(source, framing), QUALITY),
      ),
    );
    const [path] = await fileJobs.newPaths(1);
    await files.write(path, jpeg);
    fileJobs.keepSpareCopy(path, jpeg);
    return path;
  }

  /**
   * A side of a long image, moved onto an original of its own: the stretch around its crop.
   * @param {Side} side
   * @returns {Promise<Side>}
   */
  async function onOwnOriginal(side) {
    const { stripPaths, ...stretch } = { ...side, crop: stretchAround(side), turns: 0 };
    return {
      ...cutOut(stretch),
      originalPath: await writePhoto(asWritten(side), stretch),
      erasedPath: isErased(side) ? await writePhoto(side, stretch) : null,
      crop: overlap(toFramed(side.crop, stretch), WHOLE) ?? WHOLE,
      turns: side.turns,
      isCleaned: side.isCleaned,
    };
  }

  /**
   * A page with its brush strokes made into a file, which all its questions share. A long image has
   * no one file, so its strokes wait for each side's stretch.
   * @template {Page} P
   * @param {P} page
   * @returns {Promise<P>}
   */
  const writeErasure = async (page) =>
    page.brushStrokes.length === 0 || page.stripPaths
      ? page
      : { ...page, erasedPath: await writePhoto(page, wholeFraming(page)), brushStrokes: [] };

  /**
   * Null without an intact original.
   * @param {SavedSide} side
   * @param {(column: Rendition) => boolean} isWanted
   */
  const writeRenditions = (side, isWanted) =>
    painter.withDecodedKept(async () => {
      for (const column of /** @type {Rendition[]} */ (Object.keys(RENDITIONS)).filter(isWanted)) {
        const { shows, drawing, quality } = RENDITIONS[column];
        const path = side[column];
        if (path) {
          const jpeg = await painter.withSource(shows?.(side) ?? side, (source) =>
            painter.jpegOf(drawing(source, side), quality),
          );
          if (!jpeg) {
            return null;
          }
          await files.write(path, jpeg);
        }
      }
      return side;
    });

  return {
    writeErasure,
    writeRenditions,

    /**
     * Makes a draft's side into one that can be saved.
     * @param {Side} draftSide
     * @returns {Promise<SavedSide>}
     */
    async render(draftSide) {
      const side = await (draftSide.stripPaths
        ? onOwnOriginal(draftSide)
        : writeErasure(draftSide));
      const [editedPath, thumbnailPath, writtenPath = null] = await fileJobs.newPaths(
        isErased(side) ? 3 : 2,
      );
      return unlessLost(
        await writeRenditions({ ...side, editedPath, thumbnailPath, writtenPath }, () => true),
      );
    },
  };
}
