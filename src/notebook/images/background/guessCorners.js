import { CELL, lightAt, neighboursOf, regionsOf, surveyOf } from './survey';
import { boxAround, cornersOf } from '../../geometry/geometry';
import { distance, turnOf, UNIT_SQUARE } from '../../geometry/perspective';
import { canStraighten } from '../../pages/straightening';

/** @import { Survey } from './survey' */
/** @import { Point } from '../../geometry/geometry' */
/** @import { Quad } from '../../geometry/perspective' */
/** @import { Pixels } from '../../ports' */

// Wide enough to cross a shadow, and too narrow to step off the background onto a desk.
const STEP_WITHIN_BACKGROUND = 0.09;
const STEEPEST_DEGREES = 20;
const MOST_INK_POINTS = 6000;

/**
 * @template T
 * @param {T[]} all
 * @param {(each: T) => number} score
 */
const best = (all, score) =>
  all.map((each) => ({ each, value: score(each) })).reduce((a, b) => (b.value > a.value ? b : a))
    .each;

/**
 * The corners of the background, in pixels, if all four are in the picture.
 * @param {Pixels} sample
 * @param {Survey} survey
 * @param {number[]} cells Those of the background.
 * @returns {Quad | null}
 */
function backgroundCorners({ width, height }, survey, cells) {
  const isBackground = new Set(cells);
  const rim = cells
    .filter(
      (cell) => neighboursOf(survey, cell).filter((each) => isBackground.has(each)).length < 4,
    )
    .map((cell) => ({
      x: ((cell % survey.columns) + 0.5) * CELL,
      y: (Math.floor(cell / survey.columns) + 0.5) * CELL,
    }));
  const corners = UNIT_SQUARE.map((way) =>
    best(rim, ({ x, y }) => (way.x - 0.5) * x + (way.y - 0.5) * y),
  );

  const [a, b, c, d] = corners;
  const area = (turnOf(a, b, c) + turnOf(a, c, d)) / 2;
  const isInPicture = corners.every(({ x, y }) => Math.min(x, y, width - x, height - y) > CELL);
  // A corner that is out of frame, or a shape that is no sheet, leaves background outside the four.
  const holdsAll = corners.every((from, n) => {
    const to = corners[(n + 1) % 4];
    return rim.every((point) => turnOf(from, to, point) >= -4 * CELL * distance(from, to));
  });
  return isInPicture && holdsAll && area > 0.15 * width * height ? corners : null;
}

/**
 * @param {Pixels} sample
 * @param {Survey} survey
 * @param {number[]} cells
 */
function inkOn({ width, height, rgba }, { columns, light, darkest }, cells) {
  /** @type {Point[]} */
  const ink = [];
  for (const cell of cells.filter((each) => darkest[each] < 0.85 * light[each])) {
    const [left, top] = [(cell % columns) * CELL, Math.floor(cell / columns) * CELL];
    for (let y = top; y < Math.min(top + CELL, height); y++) {
      for (let x = left; x < Math.min(left + CELL, width); x++) {
        if (lightAt(rgba, (y * width + x) * 4) < 0.85 * light[cell]) {
          ink.push({ x, y });
        }
      }
    }
  }
  const stride = Math.ceil(ink.length / MOST_INK_POINTS);
  return ink.filter((_, n) => n % stride === 0);
}

/** @type {(point: Point, radians: number) => Point} */
const turnPoint = ({ x, y }, radians) => ({
  x: x * Math.cos(radians) - y * Math.sin(radians),
  y: x * Math.sin(radians) + y * Math.cos(radians),
});

/**
 * The angle at which ink gathers best into lines, across the picture or down it.
 * @param {Point[]} ink
 * @param {number} reach No point is farther from the origin.
 */
function slopeOf(ink, reach) {
  /** @param {number} radians */
  function lineScore(radians) {
    const [sin, cos] = [Math.sin(radians), Math.cos(radians)];
    // Lines two pixels thick, each point shared between two, or the pixel grid itself would win.
    const lines = new Float32Array(reach + 2);
    for (let n = 0; n < ink.length; n++) {
      const at = (ink[n].y * cos - ink[n].x * sin + reach) / 2;
      lines[Math.floor(at)] += 1 - (at % 1);
      lines[Math.floor(at) + 1] += at % 1;
    }
    return lines.reduce((sum, count, n) => sum + (count - (lines[n - 2] ?? 0)) ** 2, 0);
  }
  /** @type {(middle: number, steps: number, degrees: number) => number[]} */
  const around = (middle, steps, degrees) =>
    Array.from(
      { length: 2 * steps + 1 },
      (_, n) => middle + ((n - steps) * degrees * Math.PI) / 180,
    );

  const coarse = [0, Math.PI / 2].flatMap((middle) => around(middle, STEEPEST_DEGREES, 1));
  const slope = best(around(best(coarse, lineScore), 7, 0.1), lineScore);
  return slope > Math.PI / 4 ? slope - Math.PI / 2 : slope;
}

/**
 * Where Straighten's corners start: on the background's, or around the whole photo at its text's slope.
 * @param {Pixels} sample
 * @returns {Quad} In original space.
 */
export function guessCorners(sample) {
  const { width, height } = sample;
  const survey = surveyOf(sample);
  const [{ cells }] = regionsOf(survey, STEP_WITHIN_BACKGROUND);

  function alongText() {
    const ink = inkOn(sample, survey, cells);
    const slope = ink.length > 0 ? slopeOf(ink, width + height) : 0;
    const photo = cornersOf({ x: 0, y: 0, w: width, h: height });
    const level = boxAround(photo.map((corner) => turnPoint(corner, -slope)));
    return cornersOf(level).map((corner) => turnPoint(corner, slope));
  }

  const guess = (backgroundCorners(sample, survey, cells) ?? alongText()).map(({ x, y }) => ({
    x: x / width,
    y: y / height,
  }));
  return canStraighten(guess) ? guess : UNIT_SQUARE;
}
