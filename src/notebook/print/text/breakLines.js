import { splitGraphemes } from 'unicode-segmenter/grapheme';

const FIRST_GUESS = 64;

/** Chinese and Japanese, which have no spaces, and break between any two characters. */
const UNSPACED = /^[\u2E80-\u9FFF\uF900-\uFAFF\uFF00-\uFFEF\u{20000}-\u{3FFFF}]/u;
const NEVER_FIRST = /^[,.!?:;%)\]}’”…、。，．！？：；％）］｝〉》」』】〕ー々]/;
const NEVER_LAST = /^[([{‘“（［｛〈《「『【〔]/;

/** @type {(before: string, after: string) => boolean} */
const mayBreakBetween = (before, after) =>
  before === ' ' ||
  after === ' ' ||
  before === '\u200B' ||
  ((UNSPACED.test(before) || UNSPACED.test(after)) &&
    !NEVER_LAST.test(before) &&
    !NEVER_FIRST.test(after));

/**
 * The largest count that fits, and at least one. Measuring is slow, so it searches out from a guess.
 * @param {(count: number) => boolean} fits
 * @param {number} most
 * @param {number} guess
 */
function countFitting(fits, most, guess) {
  let [enough, tooMany] = [Math.min(1, most), most + 1];
  for (let count = Math.min(guess, most), step = 1; tooMany - enough > 1; step *= 2) {
    if (fits(count)) {
      enough = count;
      count = Math.min(count + step, Math.floor((enough + tooMany) / 2));
    } else {
      tooMany = count;
      count = Math.max(count - step, Math.floor((enough + tooMany) / 2));
    }
  }
  return enough;
}

/**
 * Breaks a paragraph between words or, where a word fills a line, between characters. Only the
 * spaces at a break are dropped.
 * @param {string} text
 * @param {(text: string) => boolean} fits
 * @returns {string[]} At least one.
 */
export function breakLines(text, fits) {
  const characters = [...splitGraphemes(text)];
  const lines = [];
  let [start, fitting] = [0, FIRST_GUESS];
  // Whole stretches are measured, because joined letters are not as wide as their sum.
  /** @param {number} count */
  const fitsNext = (count) => fits(characters.slice(start, start + count).join(''));
  do {
    fitting = countFitting(fitsNext, characters.length - start, fitting);
    const most = start + fitting;
    let end = most;
    while (end > start && end < characters.length) {
      if (mayBreakBetween(characters[end - 1], characters[end])) {
        break;
      }
      end--;
    }
    end = end > start ? end : most;
    lines.push(characters.slice(start, end).join('').replace(/ +$/, ''));
    start = end;
    while (characters[start] === ' ') {
      start++;
    }
  } while (start < characters.length);
  return lines;
}
