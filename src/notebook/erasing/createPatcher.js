import { boxOf, INPUT, PATCH, probeOf, tileEdgeFor, tilesOf, viewOf } from './tiles';
import { fromPixels, growBox, overlap, wholeFraming, WHOLE } from '../geometry/geometry';
import { surveyOf } from '../images/background/survey';
import { drawingOfCrop, drawingOfArea } from '../images/renditions';
import { inParallel } from '../inParallel';
import { NotebookError } from '../NotebookError';
import { touches } from '../pages/erasure';
import { asWritten } from '../pages/hidden';
import { progressOf } from '../progress';
import { readTilesDone, writePatch } from '../storage/patches';

/** @import { BrushStroke } from '../pages/erasure' */
/** @import { Tile } from './tiles' */
/** @import { Framing, Size } from '../geometry/geometry' */
/** @import { Source } from '../images/renditions' */
/** @import { Side } from '../pages/sides' */
/** @import { Parts } from '../openNotebook' */
/** @import { OpenModel } from '../models/openModel' */
/** @import { Watcher } from '../progress' */

// At a quarter of the model's size the background's grain is gone, and a faint pencil line is not.
const GLANCE_EDGE = PATCH / 4;
const BARE_BACKGROUND = 0.955;
const INPUT_SIZE = { width: INPUT, height: INPUT };

/**
 * Runs the model over a photo, each tile once.
 * @param {Pick<Parts, 'db' | 'device' | 'painter'>} parts
 * @param {Pick<OpenModel, 'run'>} model
 */
export function createPatcher({ db, device: { codec, models }, painter }, model) {
  /** @type {(source: Source, photo: Size, tile: Tile) => Promise<boolean>} */
  async function isBlank(source, photo, tile) {
    const crop = overlap(fromPixels(boxOf(tile), photo), WHOLE) ?? WHOLE;
    const drawing = drawingOfCrop(source, { ...wholeFraming(photo), crop }, GLANCE_EDGE);
    const { light, darkest } = surveyOf(await painter.pixelsOf(drawing));
    return light.every((background, cell) => darkest[cell] >= BARE_BACKGROUND * background);
  }

  /**
   * Shows the model a tile as the learner has turned the photo, since it reads upright print best.
   * @param {Source} source
   * @param {Framing} photo
   * @param {Tile} tile
   * @param {AbortSignal} [signal]
   */
  async function run({ parts }, photo, tile, signal) {
    const margin = (tile.edge * (INPUT - PATCH)) / PATCH / 2;
    const seen = fromPixels(growBox(boxOf(tile), margin, margin), photo);
    const { rgba } = await painter.pixelsOf(drawingOfArea(parts, seen, INPUT_SIZE, photo.turns));
    const input = new Uint8Array(rgba.buffer, rgba.byteOffset, rgba.length);
    const [[zoom, printPixels, patchPixels], patch] = await model.run([input], signal);
    return { zoom, printPixels, patch: patchPixels > 0 ? /** @type {Uint8Array} */ (patch) : null };
  }

  /** @type {(source: Source, photo: Framing, tile: Tile, signal?: AbortSignal) => Promise<Uint8Array | null>} */
  async function pngFor(source, photo, tile, signal) {
    const view = viewOf(tile, photo);
    const rgba =
      !(await isBlank(source, photo, tile)) && (await run(source, photo, view, signal)).patch;
    if (!rgba) {
      return null;
    }
    const image = codec.fromPixels({ width: PATCH, height: PATCH, rgba });
    const [area, own] = [view, tile].map((square) => fromPixels(boxOf(square), photo));
    return painter
      .withDrawn(drawingOfArea([{ image, area, turns: photo.turns }], own, image), (patch) =>
        patch.toPng(),
      )
      .finally(image.dispose);
  }

  /**
   * Makes the patches that a stroke paints with, unless they are there. No two calls may overlap.
   * @param {Side} side
   * @param {BrushStroke} stroke
   * @param {Watcher} watcher Hears nothing if no tile has to be run.
   */
  return async function patchUnder(side, stroke, watcher) {
    const { signal } = watcher;
    const done = await db.read((sql) => readTilesDone(sql, side));
    /** @param {number} edge */
    const missing = (edge) =>
      tilesOf(side, edge).filter(
        (tile) =>
          !done.some(({ x, y }) => x === tile.x && y === tile.y) &&
          touches(stroke, boxOf(tile), side),
      );
    if (done.length > 0 && missing(done[0].edge).length === 0) {
      return;
    }

    progressOf(watcher, 1)(0);
    const isIntact = await painter.withSource(
      { ...asWritten(side), isCleaned: false },
      async (source) => {
        const edge =
          done[0]?.edge ?? tileEdgeFor(side, await run(source, side, probeOf(side), signal));
        const tiles = missing(edge);
        const advance = progressOf(watcher, tiles.length);
        await inParallel(tiles, models.threads, async (tile) => {
          const png = await pngFor(source, side, tile, signal);
          await db.write((tx) => writePatch(tx, side, tile, png));
          advance(1);
        });
        return true;
      },
    );
    if (!isIntact) {
      throw new NotebookError('original-lost');
    }
  };
}
