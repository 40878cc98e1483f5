import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { onOneLine } from './paragraphs';
import { dayOf } from '../../days';
import { cleanName } from '../../text/cleaning';

// File systems allow 255 bytes, and a UTF-16 unit takes up to three.
const MOST_UNITS = 75;

/**
 * A name that every system takes, from any title.
 * @param {string} title
 * @param {number} now
 * @param {string} extension
 */
export function fileNameOf(title, now, extension) {
  const safe = cleanName(onOneLine(title).replace(/[/\\:*?"<>|]/g, ' ')).replace(/^[. ]+/, '');
  let start = '';
  for (const character of splitGraphemes(safe)) {
    if (start.length + character.length > MOST_UNITS) {
      break;
    }
    start += character;
  }
  return `${start.trim()} ${dayOf(now)}.${extension}`.trim();
}
