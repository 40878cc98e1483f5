/** Cuts a printout into bands, which no page break divides. */

import { ruleMark, textMarks } from './marks';
import { baselineOf, BODY, FONTS, GAPS, INK, lineHeightOf, NAME_LINE_STOPS } from '../a4';

/** @import { Mark } from './marks' */
/** @import { Block, Entry, Printout, Section } from '../printout' */
/** @import { Typesetter } from '../text/createTypesetter' */

/**
 * @typedef {object} Band
 * @property {number} gap Dropped at the top of a page.
 * @property {number} height
 * @property {boolean} leadsOn It never ends a page.
 * @property {Mark[]} marks From the band's own top.
 */

const RIGHT = BODY.x + BODY.w;

/** @param {Block} block */
const leadsOn = (block) =>
  block.type === 'nameLine' ||
  (block.type === 'text' && ['title', 'heading', 'label'].includes(block.font));

/**
 * @param {Printout} printout
 * @param {Typesetter} typesetter
 * @returns {(section: Section, entry: Entry) => Band[]} The first entry brings its section's opening.
 */
export function createBandCutter({ words, indent }, typesetter) {
  /** @type {(label: string, from: number, to: number) => Mark[]} */
  function blank(label, from, to) {
    const line = typesetter.shorten(`${label} `, FONTS.body);
    return [
      ...textMarks(line, { x: BODY.x + from, y: 0 }),
      ruleMark(BODY.x + from + line.width, BODY.x + to, baselineOf(FONTS.body) + 2, INK.text),
    ];
  }

  /** @type {(block: Block, left: number) => Mark[][]} */
  function marksOf(block, left) {
    switch (block.type) {
      case 'text':
        return block.lines.map((line) => {
          const spare = RIGHT - left - line.width;
          const share = block.font === 'title' ? 0.5 : Number(line.isRightToLeft);
          return textMarks(line, { x: left + share * spare, y: 0 });
        });
      case 'picture': {
        const { picture } = block;
        return [[{ type: 'picture', picture, x: left, y: 0, w: picture.width, h: picture.height }]];
      }
      case 'ruledLine':
        return [[ruleMark(left, RIGHT, block.height, INK.rule)]];
      case 'nameLine': {
        const { nameEnd, dateStart } = NAME_LINE_STOPS;
        return [[...blank(words.name, 0, nameEnd), ...blank(words.date, dateStart, BODY.w)]];
      }
    }
  }

  /** @type {(blocks: Block[], left: number) => Band[]} */
  const bandsOf = (blocks, left) =>
    blocks
      .flatMap((block) =>
        marksOf(block, left).map((marks, n, all) => ({
          marks,
          gap: n === 0 ? block.gap : 0,
          height: block.height / all.length,
          leadsOn: leadsOn(block),
        })),
      )
      .map((band, n) => (n === 0 ? { ...band, gap: GAPS.question } : band));

  return ({ opening, entries }, entry) => {
    const [first, ...rest] = bandsOf(entry.blocks, BODY.x + indent);
    const number = typesetter.shorten(`${entry.number}.`, FONTS.number);
    // Smaller text beside the number shares its baseline.
    const [mark] = first.marks;
    const drop = mark?.type === 'text' ? baselineOf(FONTS.number) - baselineOf(mark.run) : 0;
    const numbered = {
      ...first,
      height: Math.max(first.height, lineHeightOf(FONTS.number)),
      marks: [
        ...textMarks(number, { x: BODY.x, y: 0 }),
        ...first.marks.map((each) => ({ ...each, y: each.y + drop })),
      ],
    };
    return [...bandsOf(entry === entries[0] ? opening : [], BODY.x), numbered, ...rest];
  };
}
