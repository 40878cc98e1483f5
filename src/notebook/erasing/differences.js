/** Finds where two states of a photo differ, from small copies of them. */

import { boxAround, cornersOf } from '../geometry/geometry';
import { lightAt } from '../images/background/survey';

/** @import { UnitRect } from '../geometry/geometry' */
/** @import { Pixels } from '../ports' */

/**
 * A small copy of each part of a photo.
 * @typedef {{ pixels: Pixels, area: UnitRect }[]} Look
 */

// In levels of brightness. Saving a photo again changes a small copy of it by half as much.
const VISIBLE = 6;
// Changes this near each other count as one area, in pixels of the copy.
const NEAR = 12;

/**
 * @param {Pixels} a
 * @param {Pixels} b
 */
function runsBetween({ width, height, rgba: a }, { rgba: b }) {
  const runs = [];
  for (let y = 0, at = 0; y < height; y++) {
    let run = null;
    for (let x = 0; x < width; x++, at += 4) {
      const isSame =
        (a[at] === b[at] && a[at + 1] === b[at + 1]) ||
        Math.abs(lightAt(a, at) - lightAt(b, at)) < VISIBLE;
      if (isSame) {
        run = null;
      } else if (run) {
        run.w++;
      } else {
        runs.push((run = { x, y, w: 1, h: 1 }));
      }
    }
  }
  return runs;
}

/**
 * Joins runs that follow each other closely within a band of rows.
 * @param {ReturnType<typeof runsBetween>} runs
 */
function joinRuns(runs) {
  /** @param {{ y: number }} run */
  const bandOf = ({ y }) => Math.floor(y / NEAR);
  /** @type {typeof runs} */
  const boxes = [];
  for (const run of runs.sort((a, b) => bandOf(a) - bandOf(b) || a.x - b.x)) {
    const last = boxes.at(-1);
    if (last && bandOf(last) === bandOf(run) && run.x < last.x + last.w + NEAR) {
      boxes[boxes.length - 1] = boxAround([last, run].flatMap(cornersOf));
    } else {
      boxes.push(run);
    }
  }
  return boxes;
}

/** @param {number} value */
const round = (value) => Number(value.toFixed(5));

/**
 * @param {typeof runsBetween} find
 * @returns {(before: Look, after: Look) => UnitRect[]} In the space of the original.
 */
const inEachPart = (find) => (before, after) =>
  before.flatMap(({ pixels, area }, n) => {
    const [across, down] = [area.w / pixels.width, area.h / pixels.height];
    return find(pixels, after[n].pixels).map(({ x, y, w, h }) => ({
      x: round(area.x + x * across),
      y: round(area.y + y * down),
      w: round(w * across),
      h: round(h * down),
    }));
  });

/** Thin rectangles that trace each change. */
export const tracesBetween = inEachPart(runsBetween);

/** A few rectangles that hold every change. */
export const areasBetween = inEachPart((a, b) => joinRuns(runsBetween(a, b)));
