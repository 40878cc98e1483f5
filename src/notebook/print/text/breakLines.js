import { splitGraphemes } from 'unicode-segmenter/grapheme';

// More than fill a line, even of the narrowest letter.
const MOST_ON_A_LINE = 320;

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
 * How many of the characters fit, and at least one. Whole stretches are measured, because joined
 * letters are not as wide as their sum.
 * @param {string[]} characters
 * @param {(text: string) => boolean} fits
 */
function countFitting(characters, fits) {
  if (fits(characters.join(''))) {
    return characters.length;
  }
  let [enough, tooMany] = [1, characters.length];
  while (tooMany - enough > 1) {
    const count = Math.floor((enough + tooMany) / 2);
    if (fits(characters.slice(0, count).join(''))) {
      enough = count;
    } else {
      tooMany = count;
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
  let start = 0;
  do {
    const most = start + countFitting(characters.slice(start, start + MOST_ON_A_LINE), fits);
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
