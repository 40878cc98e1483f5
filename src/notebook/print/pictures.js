/** What a printed picture shows of its side. */

import { imageMeta } from 'image-meta';

import { HAIRLINE, INK } from './a4';
import { coversOf, toPage } from '../geometry/geometry';
import { cutOut } from '../images/cutOut';
import { editedSize, drawingOfCrop, strokeSteps, WHITE } from '../images/renditions';
import { asWritten, strokesBeforeReveal } from '../pages/hidden';
import { wholeJpegIn } from '../storage/jpegFiles';

/** @import { Picture } from './printout' */
/** @import { Box } from '../geometry/geometry' */
/** @import { Source } from '../images/renditions' */
/** @import { SavedSide, Side } from '../pages/sides' */
/** @import { Drawing, PathStep } from '../ports' */

// Past this, the pixels that no printer shows would more than double the file.
const MOST_COPIED_DPI = 300;

/** @param {Box} box */
export const pathAround = ({ x, y, w, h }) => `M${x} ${y}h${w}v${h}h${-w}z`;

/**
 * The side without what is not to be seen: its masks if it is revealed, else its hidden strokes.
 * @type {(picture: Picture) => SavedSide}
 */
export const shownSide = ({ side, isRevealed }) =>
  isRevealed ? { ...asWritten(side), masks: [] } : { ...side, strokes: strokesBeforeReveal(side) };

/**
 * Whether the edited image can go into the file as it is, which is several times quicker.
 * @param {Picture} picture
 */
export function isPrintReady(picture) {
  const side = shownSide(picture);
  const { masks, strokes } = cutOut(side);
  const dpi = (72 * editedSize(side).width) / picture.width;
  return masks.length + strokes.length === 0 && picture.part.h === 1 && dpi <= MOST_COPIED_DPI;
}

/**
 * Whether a file looks like a side's edited image. One from an archive may be turned by its EXIF,
 * which a PDF ignores.
 * @param {Uint8Array} bytes
 * @param {Side} side
 */
export function isSoundCopy(bytes, side) {
  const size = editedSize(side);
  try {
    const { width, height, orientation = 1 } = imageMeta(bytes);
    return (
      wholeJpegIn(bytes) === bytes &&
      orientation === 1 &&
      width === size.width &&
      height === size.height
    );
  } catch {
    return false;
  }
}

/**
 * Blanks are painted into the pixels, so that nothing can be lifted off the picture.
 * @param {Source} source
 * @param {Side} whole The shown side, as it lies on that source.
 * @param {Picture} picture
 * @param {number} scale Pixels to the point.
 * @returns {Drawing}
 */
export function drawingOf(source, whole, { part, width, height }, scale) {
  const side = { ...whole, crop: toPage(part, whole) };
  const drawing = drawingOfCrop(source, side, Math.ceil(Math.max(width, height) * scale));
  const { size, steps } = drawing;
  const hairline = Math.max(1, (HAIRLINE * size.width) / width);

  const blanks = coversOf(side.masks, side, size).map(pathAround);
  /** @type {PathStep[]} Outlines first, so that masks that overlap make one blank. */
  const covers = [
    ...blanks.map((path) => ({ path, colour: INK.muted, width: 2 * hairline })),
    ...blanks.map((path) => ({ path, colour: WHITE })),
  ];
  return { ...drawing, steps: [...steps, ...strokeSteps(side.strokes, side, size), ...covers] };
}
