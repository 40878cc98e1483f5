import { StandardFontEmbedder } from '@cantoo/pdf-lib';

import { breakLines } from './breakLines';
import { hasRightToLeft, onOneLine, paragraphsOf } from './paragraphs';

/** @import { Lettering, Phrase } from '../lettering' */
/** @import { Font } from '../a4' */
/** @typedef {ReturnType<typeof createTypesetter>} Typesetter */

/**
 * A stretch of a line, in points. It is real text unless it `isDrawn`, as a picture.
 * @typedef {Phrase & { x: number, width: number, isDrawn: boolean }} Run
 */

/** @typedef {{ runs: Run[], width: number, isRightToLeft: boolean }} Line */

/** The room at each end of a drawn run for ink that overhangs, as a share of its size. */
export const OVERHANG = 0.08;

// Small text is measured with its widths rounded to whole pixels.
const MAGNIFIED = 8;
const TAB = '    ';

/**
 * The width of each character that a standard font has, at a size of 1. One at a time, because
 * pdf-lib kerns what it measures and not what it draws.
 * @param {'Helvetica' | 'Helvetica-Bold'} name
 */
function widthsIn(name) {
  const font = StandardFontEmbedder.for(/** @type {any} */ (name));
  const characters = font.encoding.supportedCodePoints.map((code) => String.fromCodePoint(code));
  return new Map(characters.map((character) => [character, font.widthOfTextAtSize(character, 1)]));
}

/**
 * Sets text in Helvetica where that has every letter of a word, and in the system's fonts elsewhere.
 * @param {Lettering} lettering
 */
export function createTypesetter(lettering) {
  const [regular, bold] = [widthsIn('Helvetica'), widthsIn('Helvetica-Bold')];

  /** @param {string} text */
  const needsDrawing = (text) => [...text].some((character) => !regular.has(character));

  /** @param {string} text */
  function stretchesOf(text) {
    // Where two directions meet, only the system knows the order of the words.
    if (hasRightToLeft(text)) {
      return [text];
    }
    /** @type {string[]} */
    const stretches = [];
    let plain = '';
    for (const word of text.split(/( +)/)) {
      if (!needsDrawing(word)) {
        plain += word;
        continue;
      }
      const joinsLast = stretches.length > 0 && plain.trim() === '';
      stretches.push(...(joinsLast ? [`${stretches.pop()}${plain}${word}`] : [plain, word]));
      plain = '';
    }
    return [...stretches, plain].filter(Boolean);
  }

  /** @param {Phrase} phrase */
  function widthOf(phrase) {
    const { text, size, isBold } = phrase;
    if (needsDrawing(text)) {
      const magnified = lettering.measure({ ...phrase, size: size * MAGNIFIED });
      return magnified / MAGNIFIED + 2 * OVERHANG * size;
    }
    const widths = isBold ? bold : regular;
    return size * [...text].reduce((sum, character) => sum + (widths.get(character) ?? 0), 0);
  }

  /** @type {(text: string, font: Font, isRightToLeft: boolean) => Line} */
  function lineOf(text, font, isRightToLeft) {
    let width = 0;
    const runs = stretchesOf(text).map((stretch) => {
      const phrase = { ...font, text: stretch, isRightToLeft };
      const run = { ...phrase, x: width, width: widthOf(phrase), isDrawn: needsDrawing(stretch) };
      width += run.width;
      return run;
    });
    return { runs, width, isRightToLeft };
  }

  return {
    /** @type {(typed: string, font: Font, width: number) => Line[]} */
    wrap: (typed, font, width) =>
      paragraphsOf(typed.replaceAll('\t', TAB)).flatMap(({ text, isRightToLeft }) =>
        breakLines(text, (part) => lineOf(part, font, isRightToLeft).width <= width).map((part) =>
          lineOf(part, font, isRightToLeft),
        ),
      ),

    /**
     * One line, which ends in an ellipsis if the text is wider.
     * @type {(typed: string, font: Font, width?: number) => Line}
     */
    shorten(typed, font, width = Infinity) {
      const [{ text, isRightToLeft }] = paragraphsOf(onOneLine(typed).replaceAll('\t', TAB));
      /** @param {string} part */
      const set = (part) => lineOf(part, font, isRightToLeft);
      const whole = set(text);
      return whole.width <= width
        ? whole
        : set(`${breakLines(text, (part) => set(`${part}…`).width <= width)[0]}…`);
    },
  };
}
