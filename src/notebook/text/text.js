import { graphemeSegments } from 'unicode-segmenter/grapheme';

// Full- and half-width forms, the ligatures of text copied from a PDF, and the italic letters of
// equation editors. NFKC over everything would also make x² equal x2.
const OTHER_FORMS = /[\uFF00-\uFFEF\uFB00-\uFB06\u{1D400}-\u{1D7FF}]+/gu;

// The overlays U+0334 to U+0338 are not accents: they strike a symbol through.
const ACCENTED = /([\p{Script=Latin}\p{Script=Greek}])[\u0300-\u0333\u0339-\u036F]+/gu;

/**
 * Letters whose accent Unicode does not split off, and what keyboards put in place of ' " and -.
 * @type {Record<string, string>}
 */
const PLAIN = { ø: 'o', ł: 'l', đ: 'd', ħ: 'h', '‘': "'", '’': "'", '“': '"', '”': '"', '−': '-' };
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

/** @param {string} text */
const foldWidth = (text) => text.replace(OTHER_FORMS, (run) => run.normalize('NFKC'));

/**
 * The trip through upper case joins ß with ss.
 * @param {string} text
 */
const foldCase = (text) => text.toLowerCase().toUpperCase().toLowerCase().replaceAll('ς', 'σ');

/**
 * The form in which search compares text. Stored text is folded when it is saved, so a change here
 * needs a migration that rewrites `itemSearch`.
 * @param {string} text
 */
export function foldForSearch(text) {
  return foldCase(foldWidth(text).normalize('NFD').replace(ACCENTED, '$1'))
    .replace(NOT_PLAIN, (character) => PLAIN[character])
    .normalize('NFC');
}

/** @param {string} query */
export const searchWords = (query) => [...new Set(foldForSearch(query).match(/\S+/g))];

/**
 * Text as it is stored. SQLite's string functions stop at a NUL, so none is kept.
 * @param {string} text
 */
export const cleanText = (text) => text.replaceAll('\0', '').trim();

/**
 * A name as it is stored: one line, single spaces, no zero-width space.
 * @param {string} name
 */
export const cleanName = (name) =>
  cleanText(name.replaceAll('\u200B', '')).replace(/\s+/g, ' ').normalize('NFC');

/**
 * Two names with the same key are the same subject, learning content, reason or tag. Stored, like
 * the search form.
 * @param {string} name
 */
export const nameKey = (name) => foldCase(foldWidth(cleanName(name))).normalize('NFC');

// The longest emoji takes 15 UTF-16 units.
const MAX_UNITS_PER_CHARACTER = 32;

/**
 * Counts characters as people see them, so an emoji is one. Stops at the limit.
 * @param {string} text
 * @param {number} limit
 */
export function isLongerThan(text, limit) {
  if (text.length <= limit) {
    return false;
  }
  if (text.length > limit * MAX_UNITS_PER_CHARACTER) {
    return true;
  }
  const characters = graphemeSegments(text);
  for (let count = 0; count <= limit; count++) {
    if (characters.next().done) {
      return false;
    }
  }
  return true;
}
