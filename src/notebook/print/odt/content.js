/** The text of an ODT. Its office suite numbers the questions and breaks the lines and pages. */

import { inlineTextOf } from './inlineTextOf';
import { FRAME_STYLE, HANGING, LIST_STYLE, STYLE_NAMES } from './styles';
import { element, length, officeRoot } from './xml';
import { BODY, GAPS } from '../a4';
import { heightOf } from '../layout/createBlockMaker';
import { paragraphsOf } from '../text/paragraphs';

/** @import { Attributes, Child, Markup } from './xml' */
/** @import { Block, Entry, Picture, Printout, Section } from '../printout' */

/**
 * A paragraph, and how it differs from its named style.
 * @typedef {{ style: string, differences?: Attributes, children: Child[] }} Paragraph
 */

const RIGHT_TO_LEFT = { 'style:writing-mode': 'rl-tb' };
const KEPT = { 'fo:keep-together': 'always' };
const LEADS_ON = { 'fo:keep-with-next': 'always' };

/** @type {(paragraph: Paragraph, differences: Attributes | false) => Paragraph} */
const withDifferences = (paragraph, differences) => ({
  ...paragraph,
  differences: { ...paragraph.differences, ...differences },
});

/** @type {(picture: Picture, path: string) => Markup} */
const frameOf = ({ width, height, description }, path) =>
  element(
    'draw:frame',
    {
      'draw:style-name': FRAME_STYLE,
      'text:anchor-type': 'as-char',
      'svg:y': HANGING,
      'svg:width': length(width),
      'svg:height': length(height),
    },
    [
      element('draw:image', { 'xlink:href': path, 'xlink:type': 'simple' }),
      element('svg:title', {}, [description]),
    ],
  );

/**
 * @param {Printout} printout
 * @param {(picture: Picture) => string} pathOf
 */
export function contentOf({ sections, words }, pathOf) {
  /** @type {Map<string, { name: string, markup: Markup }>} */
  const automaticStyles = new Map();

  /** @type {(parent: string, differences: Attributes) => string} */
  function styleFor(parent, differences) {
    const key = JSON.stringify([parent, differences]);
    const name = automaticStyles.get(key)?.name ?? `P${automaticStyles.size + 1}`;
    const markup = element(
      'style:style',
      { 'style:name': name, 'style:family': 'paragraph', 'style:parent-style-name': parent },
      [element('style:paragraph-properties', differences)],
    );
    automaticStyles.set(key, { name, markup });
    return name;
  }

  /** @type {(paragraph: Paragraph) => Markup} */
  function markupOf({ style, differences = {}, children }) {
    const name = Object.keys(differences).length > 0 ? styleFor(style, differences) : style;
    return style === STYLE_NAMES.heading
      ? element('text:h', { 'text:style-name': name, 'text:outline-level': 1 }, children)
      : element('text:p', { 'text:style-name': name }, children);
  }

  /** @type {(block: Block) => Paragraph[]} */
  function paragraphsIn(block) {
    if (block.type === 'text') {
      const alignment = block.font === 'title' ? {} : { 'fo:text-align': 'end' };
      return paragraphsOf(block.text).map(({ text, isRightToLeft }) => ({
        style: STYLE_NAMES[block.font],
        differences: isRightToLeft ? { ...RIGHT_TO_LEFT, ...alignment } : {},
        children: inlineTextOf(text),
      }));
    }
    const children =
      block.type === 'picture'
        ? [frameOf(block.picture, pathOf(block.picture))]
        : inlineTextOf(block.type === 'nameLine' ? `${words.name} \t\t${words.date} \t` : '\t');
    return [{ style: STYLE_NAMES[block.type], children }];
  }

  /** @type {(entry: Entry, below: Block[], lastNumber: number) => Markup} */
  function listItemOf({ number, blocks }, below, lastNumber) {
    const fitsPage = heightOf([...below, ...blocks]) <= BODY.h;
    const paragraphs = blocks.flatMap(paragraphsIn).map((paragraph, n, all) =>
      withDifferences(paragraph, {
        ...(n === 0 && { 'fo:margin-top': length(GAPS.question) }),
        ...(fitsPage && KEPT),
        ...(fitsPage && n < all.length - 1 && LEADS_ON),
      }),
    );
    // Only after a gap, so that the rest still renumber when the file is edited.
    const start = number === lastNumber + 1 ? {} : { 'text:start-value': number };
    return element('text:list-item', start, paragraphs.map(markupOf));
  }

  /** @type {(section: Section) => Markup[]} */
  const markupsOf = ({ opening, entries, startsPage }) => [
    ...opening
      .flatMap(paragraphsIn)
      .map((paragraph, n) =>
        markupOf(
          withDifferences(paragraph, startsPage && n === 0 && { 'fo:break-before': 'page' }),
        ),
      ),
    element(
      'text:list',
      { 'text:style-name': LIST_STYLE },
      entries.map((entry, n) =>
        listItemOf(entry, n === 0 ? opening : [], entries[n - 1]?.number ?? 0),
      ),
    ),
  ];

  const text = element('office:text', {}, sections.flatMap(markupsOf));
  const styles = [...automaticStyles.values()].map(({ markup }) => markup);
  return officeRoot('office:document-content', [
    element('office:automatic-styles', {}, styles),
    element('office:body', {}, [text]),
  ]);
}
