/**
 * The form in which search compares text. Text is folded when it is saved, so a change here needs a
 * migration that rewrites `itemSearch` and each name's `searchKey`.
 */

import { foldCase, foldForms, replacerOf } from './lookAlikes';

// Before the forms are folded, which would turn these into a space and an accent, or a letter.
const foldStrayAccents = replacerOf({ "'": '´`', '°': 'º˚' });

const foldLookAlikes = replacerOf({
  "'": '‘’‚‛′‵ʹʼˊ׳',
  "''": '"“”„‟ʺ״«»「」',
  '-': '‐‒–—―−⁃־',
  '/': '⁄∕',
  '*': '∗',
  '·': '⋅∙•・',
  ':': '∶',
  '|': '∣',
  '~': '∼〜',
  ',': '、،',
  '.': '。',
  '≤': '⩽≦',
  '≥': '⩾≧',
  δ: '∆',
  σ: '∑',
  π: '∏',
  ae: 'æ',
  oe: 'œ',
  o: 'ø',
  l: 'ł',
  d: 'đ',
  h: 'ħ',
  е: 'ё',
  '\u064A': '\u06CC\u0649',
  '\u0643': '\u06A9',
  '\u0627': '\u0671',
});

// The overlays U+0334 to U+0338 are not accents: they strike a symbol through.
const ACCENTED = /([\p{Script=Latin}\p{Script=Greek}])[\u0300-\u0333\u0339-\u036F\u20D7]+/gu;
const STRESSED = /([аеиоуыэюяіє][\u0306\u0308]?)[\u0300\u0301]/g;

/** What Arabic, Hebrew and Syriac are mostly written without. Indic and Thai vowels are letters. */
const VOWEL_POINTS = /(?=[\u0591-\u074A\u08CA-\u08FF])\p{Mn}|\u0640/gu;

/** A hat, tilde, bar, dots or arrow, which make another symbol of a letter that stands alone. */
const MARKED = /[\p{Script=Latin}\p{Script=Greek}][\u0302-\u0305\u0307\u0308\u20D7]/gu;
const WORD = /[\p{Script=Latin}\p{Script=Greek}\p{M}]+/gu;

/** @param {string} text */
const decompose = (text) =>
  foldCase(
    foldForms(foldStrayAccents(text))
      .replace(/[¼-¾\u2150-\u215E]/g, (fraction) => ` ${fraction.normalize('NFKC')}`)
      .normalize('NFD'),
  )
    .normalize('NFD')
    .replaceAll('\u0305', '\u0304');

/** @param {string} text Decomposed. */
const withoutMarks = (text) =>
  foldLookAlikes(
    text.replace(ACCENTED, '$1').replace(STRESSED, '$1').replace(VOWEL_POINTS, '').normalize('NFC'),
  );

/**
 * Text as search stores it: without marks, then each marked letter that it had, so that x finds x̄
 * and x̄ finds nothing else.
 * @param {string} text
 */
export function searchFormOf(text) {
  const marked = decompose(text);
  return [withoutMarks(marked), ...new Set(marked.match(MARKED))].join('\n');
}

/**
 * What must all occur in a search form for it to match.
 * @param {string} query
 * @returns {string[]}
 */
export function searchWords(query) {
  const marked = decompose(query);
  const symbols = (marked.match(WORD) ?? []).filter((word) => word.match(MARKED)?.[0] === word);
  return [...new Set([...(withoutMarks(marked).match(/\S+/g) ?? []), ...symbols])];
}
