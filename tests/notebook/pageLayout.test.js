import fc from 'fast-check';

import { lettering } from '../../src/device/drawing/lettering';
import { framedSize, wholeFraming } from '../../src/notebook/geometry/geometry';
import { BODY, FONTS, indentFor, MARGIN, A4 } from '../../src/notebook/print/a4';
import {
  createBlockMaker,
  heightOf,
  NAME_LINE,
} from '../../src/notebook/print/layout/createBlockMaker';
import { paginate } from '../../src/notebook/print/layout/paginate';
import { breakLines } from '../../src/notebook/print/text/breakLines';
import { createTypesetter } from '../../src/notebook/print/text/createTypesetter';
import { TODAY } from '../support/notebook';
import { WORDS } from '../support/printing';

const SEEDED = { seed: 2027, numRuns: 150 };
const TINY = 1e-6;
const typesetter = createTypesetter(lettering);

const edge = fc.oneof(fc.integer({ min: 1, max: 60 }), fc.integer({ min: 300, max: 2400 }));
const image = fc
  .record({ width: edge, height: edge, turns: fc.nat(3), w: fc.constantFrom(0.1, 0.5, 1) })
  .map(({ turns, w, ...size }) => ({
    side: { ...wholeFraming(size), crop: { x: 0, y: 0, w, h: 1 }, turns, kind: 'question' },
    isRevealed: false,
  }));
const text = fc
  .array(fc.constantFrom('word ', 'AVAVAV', 'λόγος ', '\n', '\n\n\n\n'), {
    maxLength: 60,
    size: 'max',
  })
  .map((words) => ({ text: `Q${words.join('')}`, font: 'body' }));
const paper = fc.record({
  questions: fc.array(fc.array(fc.oneof(image, text), { minLength: 1, maxLength: 3 }), {
    minLength: 1,
    maxLength: 6,
  }),
  ruledLines: fc.constantFrom(0, 4, 10),
});

/** Lays a paper out, and gives each question's marks, which run from its number to the next. */
function layOut({ questions, ruledLines }) {
  const indent = indentFor(questions.length);
  const maker = createBlockMaker(typesetter, WORDS, BODY.w - indent);
  const opening = [maker.heading('Title', 'title'), NAME_LINE];
  const entries = questions.map((contents, n) => {
    const setting = { number: n + 1, ruledLines, below: n === 0 ? opening : [] };
    return { number: n + 1, subject: 'Maths', blocks: maker.question(contents, setting) };
  });
  const sections = [{ opening, entries, startsPage: false }];
  const pages = paginate({ sections, indent, words: WORDS, day: TODAY }, typesetter);

  const inBody = pages
    .flatMap((marks, page) => marks.map((mark) => ({ ...mark, page })))
    .filter(({ y }) => y >= BODY.y - TINY && y < BODY.y + BODY.h);
  const starts = entries.map(({ number }) =>
    inBody.findIndex(({ run }) => run?.text === `${number}.`),
  );
  return {
    pages,
    inBody,
    entries: entries.map((entry, n) => ({
      ...entry,
      marks: inBody.slice(starts[n], starts[n + 1]),
    })),
  };
}

const expectAlways = (check) =>
  fc.assert(
    fc.property(paper, (given) => {
      check(layOut(given), given);
    }),
    SEEDED,
  );

test('nothing crosses a margin, or lies over anything else', () =>
  expectAlways(({ pages }) => {
    const isOutside = ({ x, y, w, h }) =>
      Math.min(x, y, A4.width - x - w, A4.height - y - h) < MARGIN - TINY;
    const meet = (a, b) =>
      Math.min(a.x + a.w - b.x, b.x + b.w - a.x, a.y + a.h - b.y, b.y + b.h - a.y) > TINY;
    for (const marks of pages) {
      expect(marks.filter(isOutside)).toEqual([]);
      expect(marks.filter((a, n) => marks.slice(0, n).some((b) => meet(a, b)))).toEqual([]);
    }
  }));

test('a number stays with its question, and only what is taller than a page is split', () =>
  expectAlways(({ entries }) => {
    for (const { number, blocks, marks } of entries) {
      expect(marks[1]).toMatchObject({ page: marks[0].page, y: marks[0].y });
      const room = number === 1 ? BODY.h - 80 : BODY.h;
      expect(marks.at(-1).page === marks[0].page || heightOf(blocks) > room).toBe(true);
    }
    expect(entries[0].marks[0].page).toBe(0);
  }));

test('every image is printed whole and in its own shape', () =>
  expectAlways(({ inBody }, { questions }) => {
    for (const { side } of questions.flat().filter((content) => content.side)) {
      const { width, height } = framedSize(side);
      let covered = 0;
      for (const { w, h, picture } of inBody.filter((mark) => mark.picture?.side === side)) {
        expect(w / h / (width / (height * picture.part.h))).toBeCloseTo(1);
        expect(picture.part.y).toBeLessThanOrEqual(covered);
        covered = picture.part.y + picture.part.h;
      }
      expect(covered).toBeCloseTo(1);
    }
  }));

test('a photo of a whole page shares one page with the title and some working space', () => {
  const page = { side: { ...wholeFraming({ width: 1600, height: 2400 }), kind: 'question' } };
  const { pages, entries } = layOut({ questions: [[page], [page]], ruledLines: 10 });
  expect(pages).toHaveLength(2);
  expect(entries[1].marks.map(({ type }) => type)).toEqual([
    'text',
    'picture',
    'rule',
    'rule',
    'rule',
  ]);
});

describe('lines', () => {
  const upTo = (length) => (line) => [...line].length <= length;

  test.each([
    ['between words', 'one two  three', ['one two', 'three']],
    ['inside a word that fills one', 'abcdefghijk l', ['abcdefgh', 'ijk l']],
    [
      'in Chinese, but not before a stop',
      '已知三角形的面积。求边长',
      ['已知三角形的面', '积。求边长'],
    ],
    ['in Chinese, but not after a bracket', '已知三角形的面（积）', ['已知三角形的面', '（积）']],
    ['never inside a character', '👩‍👩‍👧👩‍👩‍👧', ['👩‍👩‍👧', '👩‍👩‍👧']],
  ])('break %s', (_how, typed, lines) => expect(breakLines(typed, upTo(8))).toEqual(lines));

  test('lose nothing but spaces', () =>
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', size: 'medium' }), fc.nat(20), (typed, length) => {
        const bare = (each) => each.replaceAll(' ', '');
        expect(bare(breakLines(typed, upTo(length)).join(''))).toBe(bare(typed));
      }),
      SEEDED,
    ));

  test('that hold Arabic are drawn in one piece, and run the way of their first letter', () => {
    const lines = typesetter.wrap('2. حل x + 1\nSay مرحبا now', FONTS.body, BODY.w);
    expect(lines.map(({ runs, isRightToLeft }) => [runs.length, isRightToLeft])).toEqual([
      [1, true],
      [1, false],
    ]);
  });

  test('that are too long for a header end in an ellipsis', () => {
    const { runs, width } = typesetter.shorten('Maths · '.repeat(40), FONTS.caption, 100);
    expect([runs.at(-1).text.at(-1), width <= 100]).toEqual(['…', true]);
  });
});
