import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { element } from './xml';

/** @import { Child } from './xml' */

/** Among other text, an emoji makes LibreOffice look for all of it in the emoji's font. */
export const EMOJI_STYLE = 'Emoji';

const EMOJI = /\p{Emoji_Presentation}|\uFE0F/u;

/** @type {(text: string) => Child[]} */
const withEmojiApart = (text) =>
  [...splitGraphemes(text)].map((character) =>
    EMOJI.test(character)
      ? element('text:span', { 'text:style-name': EMOJI_STYLE }, [character])
      : character,
  );

/**
 * A line of text with its tabs and runs of spaces, which a reader would otherwise fold into one.
 * @param {string} line
 * @returns {Child[]}
 */
export const inlineTextOf = (line) =>
  line.split(/(\t|^ +| {2,})/).flatMap((part, index) => {
    if (index % 2 === 0) {
      return EMOJI.test(part) ? withEmojiApart(part) : part;
    }
    return part === '\t' ? element('text:tab') : element('text:s', { 'text:c': part.length });
  });
