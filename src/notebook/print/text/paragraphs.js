/** Typed text, made ready for a file. */

/** @typedef {{ text: string, isRightToLeft: boolean }} Paragraph */

const LINE_BREAK = /\r\n|[\n\v\f\r\x85\u2028\u2029]/;

// XML forbids most of these, and a font would draw a box for them.
const UNPRINTABLE = /(?!\t)[\p{Cc}\p{Cs}\xAD\uFEFF\uFFFE\uFFFF]/gu;

const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** @param {string} text */
export const hasRightToLeft = (text) => RIGHT_TO_LEFT.test(text);

/**
 * One for each typed line, running the way of its first letter.
 * @param {string} typed
 * @returns {Paragraph[]}
 */
export const paragraphsOf = (typed) =>
  typed.split(LINE_BREAK).map((line) => ({
    text: line.replace(UNPRINTABLE, '').normalize('NFC'),
    isRightToLeft: hasRightToLeft(line.match(/\p{L}/u)?.[0] ?? ''),
  }));

/** @param {string} typed */
export const onOneLine = (typed) =>
  paragraphsOf(typed)
    .map(({ text }) => text)
    .join(' ');
