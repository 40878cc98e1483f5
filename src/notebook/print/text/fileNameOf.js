import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { onOneLine } from './paragraphs';
import { cleanName } from '../../text/cleaning';

// File systems allow 255 bytes, a UTF-16 unit takes up to three, and the ending up to 30.
const MOST_UNITS = 75;

/**
 * A name that every system takes, from any title.
 * @param {string} title
 * @param {string} ending Follows the title, and is never cut.
 */
export function fileNameOf(title, ending) {
  const safe = cleanName(onOneLine(title).replace(/[/\\:*?"<>|]/g, ' ')).replace(/^[. ]+/, '');
  let start = '';
  for (const character of splitGraphemes(safe)) {
    if (start.length + character.length > MOST_UNITS) {
      break;
    }
    start += character;
  }
  return `${start.trim()} ${ending}`.trim();
}
