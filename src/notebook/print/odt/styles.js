/** The named styles and the page of an ODT, with the measures of the PDF. */

import { EMOJI_STYLE, inlineTextOf } from './inlineTextOf';
import { element, length, officeRoot } from './xml';
import {
  BODY,
  FONTS,
  FOOTER,
  GAPS,
  HAIRLINE,
  HEADER,
  INK,
  lineHeightOf,
  MARGIN,
  NAME_LINE_STOPS,
  A4,
  RULING,
} from '../a4';
import { headerOf } from '../layout/paginate';
import { onOneLine } from '../text/paragraphs';

/** @import { Attributes, Markup } from './xml' */
/** @import { Font } from '../a4' */
/** @import { Printout } from '../printout' */

/** The paragraph style of each kind of block, and of text by its font. */
export const STYLE_NAMES = {
  title: 'Title',
  heading: 'Heading_20_1',
  body: 'Question',
  number: 'Number',
  label: 'Label',
  caption: 'Remark',
  picture: 'Picture',
  ruledLine: 'Working_20_line',
  nameLine: 'Name_20_line',
};

export const LIST_STYLE = 'Questions';
export const FRAME_STYLE = 'Graphics';

/**
 * An office suite keeps each property of a font for three groups of scripts.
 * @type {(property: string, value: string) => Attributes}
 */
const forEveryScript = (property, value) => ({
  [`fo:${property}`]: value,
  [`style:${property}-asian`]: value,
  [`style:${property}-complex`]: value,
});

/** @param {Font} font */
const textProperties = ({ size, isBold, colour }) =>
  element('style:text-properties', {
    'fo:color': colour,
    ...forEveryScript('font-size', length(size)),
    ...forEveryScript('font-weight', isBold ? 'bold' : 'normal'),
  });

/** @type {(position: number, attributes?: Attributes) => Markup} */
const tabStop = (position, attributes) =>
  element('style:tab-stop', { 'style:position': length(position), ...attributes });

const TO_THE_RIGHT = { 'style:type': 'right' };
const RULED = { 'style:leader-style': 'solid', 'style:leader-text': '_' };

/** @type {(name: string, font: Font, properties?: Attributes, tabStops?: Markup[]) => Markup} */
const paragraphStyle = (name, font, properties, tabStops = []) =>
  element(
    'style:style',
    {
      'style:name': name,
      'style:display-name': name.replaceAll('_20_', ' '),
      'style:family': 'paragraph',
    },
    [
      element(
        'style:paragraph-properties',
        { 'fo:line-height': length(lineHeightOf(font)), ...properties },
        [tabStops.length > 0 && element('style:tab-stops', {}, tabStops)],
      ),
      textProperties(font),
    ],
  );

/** @param {number} indent */
function paragraphStyles(indent) {
  const leadsOn = { 'fo:keep-with-next': 'always' };
  /** @param {number} gap */
  const below = (gap) => ({ 'fo:margin-top': length(gap) });
  const { nameEnd, dateStart } = NAME_LINE_STOPS;
  const underlined = {
    'fo:border-bottom': `${length(HAIRLINE)} solid ${INK.rule}`,
    'fo:padding-bottom': length(1),
  };
  return [
    paragraphStyle(STYLE_NAMES.title, FONTS.title, { ...leadsOn, 'fo:text-align': 'center' }),
    paragraphStyle(STYLE_NAMES.heading, FONTS.heading, leadsOn),
    paragraphStyle(STYLE_NAMES.body, FONTS.body),
    paragraphStyle(STYLE_NAMES.label, FONTS.label, { ...leadsOn, ...below(GAPS.part) }),
    paragraphStyle(STYLE_NAMES.caption, FONTS.caption),
    paragraphStyle(STYLE_NAMES.picture, FONTS.body, {
      ...below(GAPS.part),
      'fo:line-height': '100%',
    }),
    paragraphStyle(
      STYLE_NAMES.ruledLine,
      { ...FONTS.body, colour: INK.rule },
      { 'fo:line-height': length(RULING) },
      [tabStop(BODY.w - indent, { ...TO_THE_RIGHT, ...RULED })],
    ),
    paragraphStyle(STYLE_NAMES.nameLine, FONTS.body, { ...leadsOn, ...below(GAPS.nameLine) }, [
      tabStop(nameEnd, RULED),
      tabStop(dateStart),
      tabStop(BODY.w, { ...TO_THE_RIGHT, ...RULED }),
    ]),
    paragraphStyle('Header', FONTS.caption, underlined, [tabStop(BODY.w, TO_THE_RIGHT)]),
    paragraphStyle('Footer', FONTS.caption, { 'fo:text-align': 'center' }),
  ];
}

/** @param {number} indent */
const numbering = (indent) => [
  element('style:style', { 'style:name': STYLE_NAMES.number, 'style:family': 'text' }, [
    textProperties(FONTS.number),
  ]),
  element('text:list-style', { 'style:name': LIST_STYLE }, [
    element(
      'text:list-level-style-number',
      {
        'text:level': 1,
        'text:style-name': STYLE_NAMES.number,
        'style:num-format': '1',
        'style:num-suffix': '.',
      },
      [
        element(
          'style:list-level-properties',
          { 'text:list-level-position-and-space-mode': 'label-alignment' },
          [
            element('style:list-level-label-alignment', {
              'text:label-followed-by': 'listtab',
              'text:list-tab-stop-position': length(indent),
              'fo:text-indent': length(-indent),
              'fo:margin-left': length(indent),
            }),
          ],
        ),
      ],
    ),
  ]),
];

/** A picture hangs from its line instead of standing on it, which puts its number at its top. */
export const HANGING = length(-0.9 * FONTS.body.size);

const frameStyle = element(
  'style:style',
  { 'style:name': FRAME_STYLE, 'style:family': 'graphic' },
  [element('style:graphic-properties', { 'style:vertical-pos': 'from-top' })],
);

const emojiStyle = element('style:style', { 'style:name': EMOJI_STYLE, 'style:family': 'text' }, [
  element(
    'style:text-properties',
    forEveryScript('font-family', "'Segoe UI Emoji', 'Apple Color Emoji', 'Noto Color Emoji'"),
  ),
]);

const defaultStyle = element('style:default-style', { 'style:family': 'paragraph' }, [
  element('style:text-properties', {
    'fo:font-family': 'Arial',
    'style:font-family-generic': 'swiss',
  }),
]);

/** @type {(name: string, height: number, gap: Attributes) => Markup} */
const edgeStyle = (name, height, gap) =>
  element(name, {}, [
    element('style:header-footer-properties', { 'fo:min-height': length(height), ...gap }),
  ]);

const pageLayout = element('style:page-layout', { 'style:name': 'A4' }, [
  element('style:page-layout-properties', {
    'fo:page-width': length(A4.width),
    'fo:page-height': length(A4.height),
    'style:print-orientation': 'portrait',
    ...Object.fromEntries(
      ['top', 'right', 'bottom', 'left'].map((edge) => [`fo:margin-${edge}`, length(MARGIN)]),
    ),
  }),
  edgeStyle('style:header-style', HEADER.height, { 'fo:margin-bottom': length(HEADER.gap) }),
  edgeStyle('style:footer-style', FOOTER.height, { 'fo:margin-top': length(FOOTER.gap) }),
]);

/** @param {Printout} printout */
function masterPage({ sections, words, day }) {
  const subjects = onOneLine(headerOf(sections.flatMap(({ entries }) => entries)));
  return element(
    'style:master-page',
    { 'style:name': 'Standard', 'style:page-layout-name': 'A4' },
    [
      element('style:header', {}, [
        element(
          'text:p',
          { 'text:style-name': 'Header' },
          inlineTextOf(`${subjects}\t${words.day(day)}`),
        ),
      ]),
      element('style:footer', {}, [
        element('text:p', { 'text:style-name': 'Footer' }, [
          element('text:page-number', { 'text:select-page': 'current' }),
          ' / ',
          element('text:page-count'),
        ]),
      ]),
    ],
  );
}

/** @param {Printout} printout */
export const stylesOf = (printout) =>
  officeRoot('office:document-styles', [
    element('office:styles', {}, [
      defaultStyle,
      ...paragraphStyles(printout.indent),
      ...numbering(printout.indent),
      emojiStyle,
      frameStyle,
    ]),
    element('office:automatic-styles', {}, [pageLayout]),
    element('office:master-styles', {}, [masterPage(printout)]),
  ]);
