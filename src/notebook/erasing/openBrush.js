import { createPatcher } from './createPatcher';
import { areasBetween, tracesBetween } from './differences';
import { createRecentResults } from '../images/createRecentResults';
import { openModel } from '../models/openModel';
import { logUnexpected, NotebookError } from '../NotebookError';
import { erasureKey, usesModel } from '../pages/erasure';
import { asWritten } from '../pages/hidden';
import { unlessCancelled } from '../progress';
import { createQueue } from '../storage/createQueue';

/** @import { Look } from './differences' */
/** @import { BrushStroke, Erasure } from '../pages/erasure' */
/** @import { UnitRect } from '../geometry/geometry' */
/** @import { Side } from '../pages/sides' */
/** @import { Parts } from '../openNotebook' */
/** @import { Watcher } from '../progress' */
/** @typedef {ReturnType<typeof openBrush>} Brush */

const LOOK_EDGE = 400;
const LOOKS_KEPT = 8;

/**
 * Loads the model, and keeps a photo decoded between strokes, until `close`.
 * @param {Pick<Parts, 'db' | 'device' | 'painter'>} parts
 */
export function openBrush(parts) {
  const { device, painter } = parts;
  const model = openModel(device.models, 'eraser');
  const ready = model.ready.catch((cause) => {
    logUnexpected(cause);
    throw new NotebookError('eraser-unavailable');
  });
  const patchUnder = createPatcher(parts, model);
  const stopKeeping = painter.keepDecoded();
  /** @type {ReturnType<typeof createRecentResults<Look>>} */
  const looks = createRecentResults(LOOKS_KEPT);
  const enqueue = createQueue();

  /** @param {Side} side */
  async function lookAt(side) {
    const look = await looks([side.originalPath, erasureKey(side)], () =>
      painter.withSource({ ...side, isCleaned: false }, (source) =>
        Promise.all(
          source.parts.map(async ({ image, area }) => ({
            pixels: await painter.sample(image, { edge: LOOK_EDGE }),
            area,
          })),
        ),
      ),
    );
    if (!look) {
      throw new NotebookError('original-lost');
    }
    return look;
  }

  /**
   * @param {Side} side
   * @param {BrushStroke} drawn
   * @param {Watcher} watcher
   * @returns {Promise<{ erasure: Erasure, traces: UnitRect[] } | null>}
   */
  async function paint(side, drawn, watcher) {
    const stroke = usesModel(drawn) ? { ...drawn, turns: side.turns } : drawn;
    if (usesModel(stroke)) {
      await unlessCancelled(ready, watcher.signal);
      await patchUnder(side, stroke, watcher);
    }
    // Erase all starts again after a turn, which brings back the print that was taken sideways.
    const earlier = side.brushStrokes.filter(
      (each) => stroke.mode !== 'eraseAll' || !usesModel(each) || each.turns === side.turns,
    );
    const erasure = { erasedPath: side.erasedPath, brushStrokes: [...earlier, stroke] };
    const [written, before] = [await lookAt(asWritten(side)), await lookAt(side)];
    const after = await lookAt({ ...side, ...erasure });
    const traces = tracesBetween(before, after);
    // What is wiped, or brought back by starting again, may be too faint to show in a small copy.
    const mayBeFaint = stroke.mode === 'wipe' || earlier.length < side.brushStrokes.length;
    return traces.length > 0 || mayBeFaint
      ? { erasure: { ...erasure, erasedAreas: areasBetween(written, after) }, traces }
      : null;
  }

  return {
    /** Rejects if the model cannot load. */
    ready,

    /**
     * Gives what a stroke makes of a side, with the traces of what it changed, or null if it changes
     * nothing.
     * @type {(side: Side, stroke: BrushStroke, watcher?: Watcher) => ReturnType<typeof paint>}
     */
    paint: (side, stroke, watcher = {}) => enqueue(() => paint(side, stroke, watcher)),

    close: () =>
      enqueue(async () => {
        stopKeeping();
        model.close();
      }),
  };
}
