/** Every picture that is made of a side, described once for both codecs. */

import { TAPE, tapeOver } from './tape';
import {
  coversOf,
  framedSize,
  pageSize,
  pageToPixels,
  wholeFraming,
  WHOLE,
} from '../geometry/geometry';
import { chainMaps, inverse, ontoBox } from '../geometry/perspective';
import { opacityOf, pathOf } from '../geometry/strokes';
import { LIMITS } from '../limits';
import { asWritten, strokesBeforeReveal } from '../pages/hidden';
import { pageToOriginal } from '../pages/straightening';

/** @import { Framing, Size, UnitRect } from '../geometry/geometry' */
/** @import { Matrix } from '../geometry/perspective' */
/** @import { Stroke } from '../geometry/strokes' */
/** @import { Side } from '../pages/sides' */
/** @import { Bitmap, Drawing, ImageStep, PathStep } from '../ports' */

/**
 * An image, where on the original it lies, and the quarter turns with which it shows that area.
 * @typedef {{ image: Bitmap, area: UnitRect, turns?: number }} Part
 */

/**
 * An original's pixels: one image, or the strips of a long one. With `glare`, its paper is cleaned.
 * @typedef {{ parts: Part[], glare?: Bitmap }} Source
 */

export const WHITE = '#FFFFFF';
export const QUALITY = 0.88;

// A row is about 360 points wide.
const THUMBNAIL = { edge: 900, pixelsInPoint: 2.5 };

// Brightening the paper also pales the ink. Burning with this grey brings faint pencil back.
const INK_BURN = '#BEBEBE';

/**
 * @param {Framing} framing
 * @param {number} longEdge Never enlarges.
 * @returns {Size}
 */
function sizeWithin(framing, longEdge) {
  const { width, height } = framedSize(framing);
  const scale = Math.min(1, longEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** @param {Framing} framing */
export const editedSize = (framing) => sizeWithin(framing, LIMITS.imageEdge);

/** @param {Bitmap} image */
export const sourceOf = (image) => ({ parts: [{ image, area: WHOLE }] });

/**
 * The map from the original to a picture of one area of it.
 * @type {(area: UnitRect, size: Size, turns?: number) => Matrix}
 */
export const windowOnto = (area, size, turns = 0) =>
  chainMaps(inverse(ontoBox(area)), pageToPixels({ ...wholeFraming(size), turns }, size));

/** @param {Part} part The map from its pixels to the original. */
const fromPart = ({ image, area, turns }) => inverse(windowOnto(area, image, turns));

/**
 * An area of the original at any size, clear where there is no part.
 * @param {Part[]} parts
 * @param {UnitRect} area
 * @param {Size} size
 * @param {number} [turns]
 * @returns {Drawing & { steps: ImageStep[] }}
 */
export function drawingOfArea(parts, area, { width, height }, turns) {
  const size = { width, height };
  const toDrawing = windowOnto(area, size, turns);
  const steps = parts.map((part) => {
    // Without rounding errors, a codec can see that it need only copy.
    const matrix = chainMaps(fromPart(part), toDrawing).map((n) => Number(n.toFixed(9)));
    return { image: part.image, matrix, isMuchSmaller: Math.hypot(matrix[0], matrix[1]) < 0.5 };
  });
  return { size, background: 'transparent', steps };
}

/**
 * What a framing shows of a source, without masks or strokes.
 * @param {Source} source
 * @param {Framing} framing
 * @param {number} [longEdge]
 * @param {string} [background]
 * @returns {Drawing}
 */
export function drawingOfCrop(
  { parts, glare },
  framing,
  longEdge = LIMITS.imageEdge,
  background = WHITE,
) {
  const size = sizeWithin(framing, longEdge);
  const toDrawing = chainMaps(
    inverse(pageToOriginal(framing.corners)),
    pageToPixels(framing, size),
  );
  const pageWidth = (pageSize(framing).width * size.width) / framedSize(framing).width;

  /** @type {(image: Bitmap, area: UnitRect) => ImageStep} */
  const step = (image, area) => ({
    image,
    matrix: chainMaps(fromPart({ image, area }), toDrawing),
    isMuchSmaller: pageWidth * area.w < image.width / 2 - 1,
  });

  /** @type {Drawing['steps']} */
  const steps = parts.map(({ image, area }) => step(image, area));
  if (glare) {
    const everywhere = `M0 0H${size.width}V${size.height}H0z`;
    steps.push(
      { ...step(glare, WHOLE), blend: 'color-dodge' },
      { path: everywhere, colour: INK_BURN, blend: 'color-burn' },
    );
  }
  return { size, background, steps };
}

/** @type {(strokes: Stroke[], framing: Framing, size: Size) => PathStep[]} */
export function strokeSteps(strokes, framing, size) {
  const matrix = pageToPixels(framing, size);
  return strokes.map((stroke) => ({
    path: pathOf(stroke, matrix),
    colour: stroke.colour,
    opacity: opacityOf(stroke),
    width: (stroke.width * size.width) / framedSize(framing).width,
  }));
}

/**
 * Masks are painted into the file and hidden strokes are left out of it, so no list can show the
 * answer, however its rows are recycled.
 * @param {Source} source
 * @param {Side} side
 * @returns {Drawing}
 */
function drawingOfThumbnail(source, side) {
  const { size, background, steps } = drawingOfCrop(source, side, THUMBNAIL.edge);
  const point = (THUMBNAIL.pixelsInPoint * Math.max(size.width, size.height)) / THUMBNAIL.edge;

  const strokes = strokeSteps(strokesBeforeReveal(side), side, size);
  const tapes = coversOf(side.masks, side, size).flatMap((cover) => [
    { path: tapeOver(cover, point), colour: TAPE.edge, width: 1.5 * point },
    { path: tapeOver(cover, point), colour: TAPE.colour },
  ]);
  return { size, background, steps: [...steps, ...strokes, ...tapes] };
}

/** @typedef {'editedPath' | 'thumbnailPath' | 'writtenPath'} Rendition */

/**
 * How to make each file of a side from its original.
 * @type {Record<Rendition, { shows?: (side: Side) => Side, drawing: (source: Source, side: Side) => Drawing, quality: number }>}
 */
export const RENDITIONS = {
  editedPath: { drawing: drawingOfCrop, quality: QUALITY },
  thumbnailPath: { drawing: drawingOfThumbnail, quality: 0.8 },
  writtenPath: { shows: asWritten, drawing: drawingOfCrop, quality: QUALITY },
};
