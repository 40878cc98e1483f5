/**
 * The port for text that a standard PDF font lacks. The system's own fonts shape and draw it.
 *
 * @import { Size } from '../geometry/geometry'
 * @import { Bitmap } from '../ports'
 */

/**
 * Text on one line.
 * @typedef {object} Phrase
 * @property {string} text
 * @property {number} size In pixels.
 * @property {boolean} isBold
 * @property {boolean} isRightToLeft
 * @property {string} colour
 */

/**
 * @typedef {object} Lettering
 * @property {(phrase: Phrase) => number} measure Its width.
 * @property {(phrase: Phrase, size: Size, start: { x: number, baseline: number }) => Bitmap} draw
 *   On a clear ground, with its left end at `x`.
 */

export {};
