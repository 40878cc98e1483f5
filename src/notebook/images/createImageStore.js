import { createPreviews } from './createPreviews';
import { cutOut } from './cutOut';
import { overlap, toFramed, wholeFraming, WHOLE } from '../geometry/geometry';
import { LIMITS } from '../limits';
import { logUnexpected, NotebookError } from '../NotebookError';
import { asWritten } from '../pages/hidden';
import { isLong, keptSize, stretchAround, stripsOf } from '../pages/longImages';
import { backdropFor } from './background/backdropFor';
import { needsCleaning } from './background/whitening';
import { drawingOfCrop, QUALITY, RENDITIONS, sourceOf, WHITE } from './renditions';
import { isSmallThumbnail, mayBeSmallThumbnail } from './smallThumbnails';
import { isErased } from '../pages/erasure';
import { readSideRenderedAs, uneditedSide } from '../pages/sides';
import { isCutShort, openWholeJpeg } from '../storage/jpegFiles';
import { keepSpareCopy } from '../storage/spareCopies';

/** @import { Framing } from '../geometry/geometry' */
/** @import { Rendition } from './renditions' */
/** @import { SavedSide, Side, SideKind } from '../pages/sides' */
/** @import { Parts } from '../openNotebook' */
/** @import { Bitmap, IncomingImage } from '../ports' */
/** @typedef {ReturnType<typeof createImageStore>} ImageStore */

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
 * Makes the notebook's image files. All that writes one, but `open`, belongs inside a file job.
 * @param {Pick<Parts, 'db' | 'device' | 'fileJobs' | 'painter'>} parts
 */
export function createImageStore({ db, device: { files, codec, now }, fileJobs, painter }) {
  const { prepare, ...previews } = createPreviews({ files, painter });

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
   * @param {string} background
   * @param {SideKind} kind
   */
  async function writeOriginal(photo, background, kind) {
    const whole = wholeFraming(isLong(photo) ? keptSize(photo) : photo);
    /** @param {import('../geometry/geometry').UnitRect} crop */
    const drawingOf = (crop) =>
      drawingOfCrop(sourceOf(photo), { ...whole, crop }, undefined, background);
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
        const side = {
          ...uneditedSide(originalPath, areas.length > 0 ? whole : original, kind),
          ...(areas.length > 0 && { stripPaths }),
          isCleaned: needsCleaning(sample),
        };
        const source = sourceOf(original);
        await (side.isCleaned
          ? painter.withCleaned(source, sample, (clean) => prepare(side, clean))
          : prepare(side, source));
        return side;
      }
      const writing = write();
      const describing = describe();
      await Promise.allSettled([writing, describing]);
      return { ...(await writing), side: await describing };
    });
  }

  /** @type {(path: string, jpeg: Uint8Array) => unknown} */
  const keepSpare = (path, jpeg) =>
    db.write((tx) => keepSpareCopy(tx, path, jpeg, now())).catch(logUnexpected);

  /**
   * Stores what a framing shows of a side's original, erased as the side is, as a photo of its own.
   * @param {Side} side
   * @param {Framing} framing
   */
  async function writePhoto(side, framing) {
    const jpeg = unlessLost(
      await painter.withSource({ ...side, isCleaned: false }, (source) =>
        painter.jpegOf(drawingOfCrop(source, framing), QUALITY),
      ),
    );
    const [path] = await fileJobs.newPaths(1);
    await files.write(path, jpeg);
    keepSpare(path, jpeg);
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
   * A side with its brush strokes made into a file, which later questions on its page can share.
   * A long image has no one file, so its strokes wait for its stretch.
   * @param {Side} side
   * @returns {Promise<Side>}
   */
  const bakeErasure = async (side) =>
    side.brushStrokes.length === 0 || side.stripPaths
      ? side
      : { ...side, erasedPath: await writePhoto(side, wholeFraming(side)), brushStrokes: [] };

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

  /**
   * Makes a rendition again, where it was. Null without an intact original.
   * @param {string} path
   */
  async function remake(path) {
    const side = await db.read((sql) => readSideRenderedAs(sql, path));
    return (
      side && (await writeRenditions(side, (column) => side[column] === path)) && files.open(path)
    );
  }

  /**
   * Gives a thumbnail from the first release its present size. If that fails, the small one serves.
   * @param {string} path
   */
  async function enlarge(path) {
    const side = await db.read((sql) => readSideRenderedAs(sql, path));
    const file = await openWholeJpeg(files, path);
    if (!side || !file || !(await isSmallThumbnail(file, path, side))) {
      return file;
    }
    file.release();
    return (await remake(path).catch(logUnexpected)) ?? openWholeJpeg(files, path);
  }

  /**
   * @param {Bitmap} photo
   * @param {string} background
   * @param {SideKind} kind
   * @param {(side: Side) => Promise<void>} adopt Comes before the spare copy, which can wait.
   */
  async function store(photo, background, kind, adopt) {
    const { side, paths, jpegs } = await writeOriginal(photo, background, kind);
    await adopt(side);
    paths.forEach((path, n) => keepSpare(path, jpegs[n]));
  }

  return {
    ...previews,

    /** @type {(adopt: (side: Side) => Promise<void>) => Promise<void>} Stores white paper, to write an answer on. */
    importBlank: (adopt) =>
      painter.withDrawn(
        { size: { width: 1200, height: 900 }, background: WHITE, steps: [] },
        (blank) => store(blank, WHITE, 'answer', adopt),
      ),

    /** @param {string} path */
    openOrRemake: async (path) => (await openWholeJpeg(files, path)) ?? remake(path),

    /**
     * Opens an image for showing, and first makes it again if it is missing, cut short or outdated.
     * @param {string} path
     * @param {{ isDamaged?: boolean }} [known] It looked whole, and did not decode.
     */
    async open(path, { isDamaged } = {}) {
      const file = !isDamaged && (await files.open(path));
      if (!file) {
        return fileJobs.run(() => remake(path));
      }
      const [isCut, mayBeSmall] = await Promise.all([isCutShort(file), mayBeSmallThumbnail(file)]);
      if (!isCut && !mayBeSmall) {
        return file;
      }
      file.release();
      return fileJobs.run(() => (isCut ? remake(path) : enlarge(path)));
    },

    /**
     * Stores an upright original of a photo.
     * @param {IncomingImage} image
     * @param {SideKind} kind
     * @param {(side: Side) => Promise<void>} adopt Comes before the spare copy, which can wait.
     */
    async import(image, kind, adopt) {
      const { bitmap, mayBeClear } = await decodeIncoming(image);
      try {
        const background = mayBeClear
          ? backdropFor(await painter.sample(bitmap, { background: 'transparent' }))
          : WHITE;
        await store(bitmap, background, kind, adopt);
      } finally {
        bitmap.dispose();
      }
    },

    /**
     * A question side on an original that is stored already, or null if it does not decode.
     * @param {string} path
     */
    sideOn: (path) =>
      painter.withOriginal(path, async (bitmap) => uneditedSide(path, bitmap, 'question')),

    bakeErasure,

    /**
     * Makes a side's renditions from its original.
     * @param {Side} drafted
     * @returns {Promise<SavedSide>}
     */
    async render(drafted) {
      const side = await (drafted.stripPaths ? onOwnOriginal : bakeErasure)(drafted);
      const [editedPath, thumbnailPath, writtenPath = null] = await fileJobs.newPaths(
        isErased(side) ? 3 : 2,
      );
      return unlessLost(
        await writeRenditions({ ...side, editedPath, thumbnailPath, writtenPath }, () => true),
      );
    },
  };
}
