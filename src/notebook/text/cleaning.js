/** Text and names as they are stored. */

import { foldCase, foldForms, INVISIBLE } from './lookAlikes';

/** The invisible characters that shape an emoji, or a word in Persian or Hindi. */
const SHAPING = /\u200C|\u200D|\p{Variation_Selector}|[\u{E0020}-\u{E007F}]/u;

/**
 * What shows nothing is empty. SQLite's string functions stop at a NUL, so none is kept.
 * @param {string} text
 */
export const cleanText = (text) =>
  text.replace(INVISIBLE, '').trim() === '' ? '' : text.replaceAll('\0', '').trim();

/**
 * One line, single spaces, and nothing invisible that does not shape it.
 * @param {string} name
 */
export const cleanName = (name) =>
  cleanText(name.replace(INVISIBLE, (character) => (SHAPING.test(character) ? character : '')))
    .replace(/\s+/g, ' ')
    .normalize('NFC');

/**
 * Two names with the same key are the same subject, learning content, reason or tag. Keys are
 * stored, so a change here needs a migration.
 * @param {string} name
 */
export const nameKey = (name) => cleanName(foldCase(foldForms(name)));

/**
 * Tags as people list them: "a, b", "a; b" or "#a #b". A # inside one, as in C#, is part of it.
 * @param {string} typed
 */
export const splitTags = (typed) =>
  typed
    .split(/[,，、،;；؛\n]/)
    .map(cleanName)
    .flatMap((part) =>
      part.split(/^[#＃]/.test(part) ? /(?:^|\s)[#＃]+|[#＃]+(?=\S)/ : /\s[#＃]+(?=\p{L})/u),
    )
    .map(cleanName)
    .filter(Boolean);

/**
 * Cleans names and drops repeats. A repeat keeps the first one's place and gives it its spelling.
 * @param {string[]} names
 */
export function distinctNames(names) {
  const cleaned = names.map(cleanName).filter(Boolean);
  return [...new Map(cleaned.map((name) => [nameKey(name), name])).values()];
}
