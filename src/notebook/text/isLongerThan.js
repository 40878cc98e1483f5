import { graphemeSegments } from 'unicode-segmenter/grapheme';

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
