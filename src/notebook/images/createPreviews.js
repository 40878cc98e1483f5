import { createRecentResults } from './createRecentResults';
import { pageSize, wholeFraming, WHOLE } from '../geometry/geometry';
import { guessCorners } from './background/guessCorners';
import { drawingOfCrop, QUALITY } from './renditions';
import { erasureKey, isErased } from '../pages/erasure';
import { openWholeJpeg } from '../storage/jpegFiles';

/** @import { Painter } from './createPainter' */
/** @import { Size, UnitRect } from '../geometry/geometry' */
/** @import { Source } from './renditions' */
/** @import { Page } from '../pages/sides' */
/** @import { Files, ImageHandle } from '../ports' */

/**
 * All that decides how a page looks.
 * @typedef {Omit<Page, 'erasedAreas' | 'textLines'>} PageLook
 */

/** The long edge of a page's first preview, which fills a screen and is quick to make. */
const GLANCE_EDGE = 1200;
// Up to this size on the screen, the first preview looks as sharp as the page.
const SHARP_UP_TO = 1620;
const GUESS_EDGE = 450;
const PREVIEWS_KEPT = 8;

/** @param {PageLook} page */
const isAsStored = (page) =>
  !page.corners && !page.isCleaned && !page.stripPaths && !isErased(page);

/** @param {PageLook} page */
const isOwnPreview = (page) => isAsStored(page) && Math.max(page.width, page.height) <= SHARP_UP_TO;

/**
 * Whether a page that is shown this large needs more than its first preview.
 * @param {PageLook} page
 * @param {Size} shown In the screen's pixels.
 */
export function needsDetail(page, shown) {
  const { width, height } = pageSize({ ...wholeFraming(page), corners: page.corners });
  const wanted = Math.min(Math.max(shown.width, shown.height), Math.max(width, height));
  return wanted > SHARP_UP_TO;
}

/**
 * Pictures of a draft's page as it is straightened, erased and cleaned. They live in memory only, so they
 * need no clearing up and no room on the disk.
 *
 * @param {{ files: Files, painter: Painter }} parts
 */
export function createPreviews({ files, painter }) {
  /** @type {ReturnType<typeof createRecentResults<string>>} */
  const uris = createRecentResults(PREVIEWS_KEPT);

  /**
   * @param {PageLook} page
   * @param {UnitRect | undefined} part
   * @param {Source} [decoded]
   */
  function uriOf(page, part, decoded) {
    const framing = { ...wholeFraming(page), corners: page.corners, crop: part ?? WHOLE };
    /** @param {Source} source */
    const draw = (source) =>
      painter.withDrawn(drawingOfCrop(source, framing, part ? undefined : GLANCE_EDGE), (bitmap) =>
        bitmap.toUri(QUALITY),
      );

    return uris([page.originalPath, page.corners, page.isCleaned, erasureKey(page), part], () =>
      decoded ? draw(decoded) : painter.withSource(page, draw),
    );
  }

  return {
    /**
     * Makes the first preview while the pixels are at hand.
     * @type {(page: PageLook, source: Source) => Promise<unknown>}
     */
    prepare: async (page, source) => isOwnPreview(page) || uriOf(page, undefined, source),

    /**
     * The whole page at a glance, or a part of it with every pixel. Null without an intact original.
     * @param {PageLook} page
     * @param {UnitRect} [part]
     * @returns {Promise<ImageHandle | null>}
     */
    async openPage(page, part) {
      if (part ? isAsStored(page) : isOwnPreview(page)) {
        return openWholeJpeg(files, page.originalPath);
      }
      const uri = await uriOf(page, part);
      return uri ? { uri, release() {} } : null;
    },

    /**
     * Where Straighten's corners start. Null without an intact original.
     * @param {string} originalPath
     */
    guessCorners: (originalPath) =>
      painter.withOriginal(originalPath, async (original) =>
        guessCorners(await painter.sample(original, { edge: GUESS_EDGE })),
      ),
  };
}
