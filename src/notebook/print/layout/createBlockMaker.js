import { printedSizes } from './printedSizes';
import { BODY, FONTS, GAPS, lineHeightOf, RULING } from '../a4';

/** @import { Content } from './contents' */
/** @import { FontName } from '../a4' */
/** @import { Block, Words } from '../printout' */
/** @import { Typesetter } from '../text/createTypesetter' */

// A page-sized picture gives up this much, at most, to share its page with the rest of its question.
const YIELDED_SHARE = 0.25;
const FEWEST_RULED_LINES = 3;

// With a little to spare, since office suites measure differently.
const ROOM = BODY.h - 8;

/** @type {Block} */
const RULED_LINE = { type: 'ruledLine', gap: 0, height: RULING };

/** @type {Block} */
export const NAME_LINE = { type: 'nameLine', gap: GAPS.nameLine, height: lineHeightOf(FONTS.body) };

/** @param {{ gap: number, height: number }[]} blocks */
export const heightOf = (blocks) => blocks.reduce((sum, { gap, height }) => sum + gap + height, 0);

/**
 * Measures what is to be printed.
 * @param {Typesetter} typesetter
 * @param {Words} words
 * @param {number} width Of a question, beside its number.
 */
export function createBlockMaker(typesetter, words, width) {
  /** @type {(text: string, font: FontName, measure: number) => Block} */
  function textBlock(text, font, measure) {
    const lines = typesetter.wrap(text, FONTS[font], measure);
    const height = lines.length * lineHeightOf(FONTS[font]);
    return { type: 'text', text, font, lines, height, gap: font === 'label' ? GAPS.part : 0 };
  }

  /** @type {(image: Extract<Content, { side: object }>, number: number, height: number) => Block[]} */
  const pictureBlocks = (image, number, height) =>
    printedSizes(image.side, { width, height }, ROOM - GAPS.part).map((size) => ({
      type: 'picture',
      picture: { ...image, ...size, description: words[`${image.side.kind}Image`](number) },
      gap: GAPS.part,
      height: size.height,
    }));

  return {
    /** @type {(text: string, font: FontName) => Block} */
    heading: (text, font) => textBlock(text, font, BODY.w),

    /**
     * A question's blocks. Its pictures and working space give way a little, to keep it on one page.
     * @param {Content[]} contents
     * @param {{ number: number, ruledLines: number, below: Block[] }} setting
     * @returns {Block[]}
     */
    question(contents, { number, ruledLines, below }) {
      const room = ROOM - (below.length > 0 ? heightOf(below) + GAPS.question : 0);
      const measured = contents.map((content) =>
        'text' in content ? textBlock(content.text, content.font, width) : content,
      );
      const rest =
        heightOf(measured.filter((each) => 'type' in each)) +
        Math.min(ruledLines, FEWEST_RULED_LINES) * RULING;
      const tallest = Math.floor(room - GAPS.part - (rest <= YIELDED_SHARE * room ? rest : 0));
      const blocks = measured.flatMap((each) =>
        'type' in each ? each : pictureBlocks(each, number, tallest),
      );

      const fitting = Math.floor((room - heightOf(blocks)) / RULING);
      const count = fitting >= FEWEST_RULED_LINES ? Math.min(fitting, ruledLines) : ruledLines;
      return [...blocks, ...Array(count).fill(RULED_LINE)].map((block, n) =>
        n === 0 ? { ...block, gap: 0 } : block,
      );
    },
  };
}
