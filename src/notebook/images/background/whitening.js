/**
 * Clean paper divides a photo by the colour that its bare background has at each place. This works that
 * colour out from a small copy; the codecs do the dividing.
 */

import { lightAt, neighboursOf, regionsOf, surveyOf } from './survey';

/** @import { Region, Survey } from './survey' */
/** @import { Pixels } from '../../ports' */

const GENTLE_STEP = 0.035;
// Whatever is at least this share of the background's brightness becomes white, grain included.
const WHITE_POINT = 0.955;
// Darker than this share of the lit background, it is a desk or a solid area and no shadow.
const DEEPEST_SHADOW = 0.3;
// Shadows are bluer or warmer than the light, by up to this share of a channel.
const SHADOW_TINT = 0.13;
// The least share of a photo that is looked into for figures.
const SMALLEST_SURROUND = 0.04;
// An even background that is dimmer than this is no light theme's.
const DIMMEST_SCREEN = 205;
const PULL_TO_AVERAGE = 0.15;
const SMOOTHING_ROUNDS = 6;

/** @param {number[]} colour */
const hueOf = (colour) => colour.map((channel) => channel / (lightAt(colour, 0) || 1));

/**
 * @param {Region} region
 * @param {Region} background
 */
function couldBeShadowOn(region, background) {
  const hue = hueOf(background.colour);
  return (
    lightAt(region.colour, 0) > DEEPEST_SHADOW * lightAt(background.colour, 0) &&
    hueOf(region.colour).every((share, channel) => Math.abs(share - hue[channel]) < SHADOW_TINT)
  );
}

/**
 * Marks each cell that can be reached from the photo's edge without crossing a region, and the region.
 * @param {Survey} survey
 * @param {Region} region
 */
function unenclosedBy(survey, { cells }) {
  const { columns, rows } = survey;
  const isReached = new Uint8Array(columns * rows);
  cells.forEach((cell) => (isReached[cell] = 1));
  const waiting = [
    ...Array.from({ length: columns }, (_, x) => [x, (rows - 1) * columns + x]),
    ...Array.from({ length: rows }, (_, y) => [y * columns, (y + 1) * columns - 1]),
  ].flat();
  for (let cell; (cell = waiting.pop()) !== undefined;) {
    if (!isReached[cell]) {
      isReached[cell] = 1;
      waiting.push(...neighboursOf(survey, cell));
    }
  }
  return isReached;
}

/**
 * Its `regions` are the lit background, then its shadows. A shadow keeps the background's hue and reaches in from outside,
 * where a shaded figure has background all around it.
 * @param {Survey} survey
 */
function backgroundIn(survey) {
  const [lit, ...others] = regionsOf(survey, GENTLE_STEP);
  const alike = [lit, ...others.filter((region) => couldBeShadowOn(region, lit))];
  const maps = alike
    .filter(({ cells }) => cells.length > SMALLEST_SURROUND * survey.light.length)
    .map((region) => unenclosedBy(survey, region));
  /** @param {number} cell */
  const isOpen = (cell) => maps.every((isReached) => isReached[cell]);
  return { isOpen, regions: alike.filter((region) => region === lit || isOpen(region.cells[0])) };
}

/**
 * The background's colour in every cell. Under figures it is carried in from the background around them.
 * Off the background it soon becomes the average, so that a desk is brightened evenly.
 * @param {Survey} survey
 */
function backgroundColours(survey) {
  const { regions, isOpen } = backgroundIn(survey);
  const bare = regions.flatMap(({ cells }) => cells);
  const colours = Float32Array.from(survey.colours);
  const [QUEUED, KNOWN] = [1, 2];
  const state = new Uint8Array(survey.light.length);
  bare.forEach((cell) => (state[cell] = KNOWN));

  /** @param {number} cell */
  function blend(cell) {
    const known = neighboursOf(survey, cell).filter((each) => state[each] === KNOWN);
    const pull = isOpen(cell) ? PULL_TO_AVERAGE : 0;
    for (let channel = 0; channel < 3; channel++) {
      const sum = known.reduce((total, each) => total + colours[each * 3 + channel], 0);
      colours[cell * 3 + channel] =
        ((1 - pull) * sum) / known.length + pull * regions[0].colour[channel];
    }
    state[cell] = KNOWN;
  }

  const order = [...bare];
  for (let next = 0; next < order.length; next++) {
    if (state[order[next]] === QUEUED) {
      blend(order[next]);
    }
    for (const neighbour of neighboursOf(survey, order[next])) {
      if (!state[neighbour]) {
        state[neighbour] = QUEUED;
        order.push(neighbour);
      }
    }
  }
  const covered = order.slice(bare.length);
  for (let round = 0; round < SMOOTHING_ROUNDS; round++) {
    covered.forEach(blend);
  }
  return colours;
}

/**
 * @param {Pixels} sample
 * @param {(level: number) => number} change What to make of each channel of the background's colour.
 * @returns {Pixels}
 */
function imageOfBackground(sample, change) {
  const survey = surveyOf(sample);
  const colours = backgroundColours(survey);

  const rgba = new Uint8Array(survey.light.length * 4).fill(255);
  for (let at = 0; at < colours.length; at++) {
    rgba[at + Math.floor(at / 3)] = change(colours[at]);
  }
  return { width: survey.columns, height: survey.rows, rgba };
}

/**
 * A photo's background with nothing on it, to stretch over the photo.
 * @param {Pixels} sample
 */
export const bareBackgroundOf = (sample) => imageOfBackground(sample, (level) => level);

/**
 * The image that whitens a photo's background when it is stretched over it as a colour dodge.
 * @param {Pixels} sample
 */
export const glareFor = (sample) =>
  imageOfBackground(sample, (level) => 255 - Math.max(WHITE_POINT * level, 1));

/**
 * Whether a picture is a photo of writing on background: much of it is one pale surface that has marks
 * on it and, unlike a screenshot's background, is dim or unevenly lit.
 * @param {Pixels} sample
 */
export function needsCleaning(sample) {
  const survey = surveyOf(sample);
  const { light, darkest } = survey;
  const [{ cells, colour }, ...shadows] = backgroundIn(survey).regions;
  const area = shadows.reduce((sum, region) => sum + region.cells.length, cells.length);

  const blank = cells.filter((cell) => darkest[cell] >= 0.88 * light[cell]);
  const blankByLight = new Uint32Array(256);
  blank.forEach((cell) => blankByLight[light[cell]]++);
  const isEven = Math.max(...blankByLight) > 0.7 * blank.length;
  return (
    cells.length > 0.15 * light.length &&
    area > 0.3 * light.length &&
    lightAt(colour, 0) > 80 &&
    Math.min(...colour) > 0.6 * Math.max(...colour) &&
    blank.length < 0.985 * cells.length &&
    !(isEven && lightAt(colour, 0) > DIMMEST_SCREEN)
  );
}
