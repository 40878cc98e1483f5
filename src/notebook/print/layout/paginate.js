import { createBandCutter } from './createBandCutter';
import { heightOf } from './createBlockMaker';
import { ruleMark, textMarks } from './marks';
import { BODY, FONTS, FOOTER, HEADER, INK, MARGIN, A4 } from '../a4';
import { subjectsOf } from '../design';

/** @import { Mark, PrintedPage } from './marks' */
/** @import { Band } from './createBandCutter' */
/** @import { Entry, Printout } from '../printout' */
/** @import { Typesetter } from '../text/createTypesetter' */

const BESIDE_DATE = 24;

/** @param {Entry[]} entries */
export const headerOf = (entries) => subjectsOf(entries).join(' · ');

/**
 * The subjects on a page, the date and the page's number.
 * @param {Typesetter} typesetter
 * @param {{ subjects: string, date: string, number: string }} texts
 * @returns {Mark[]}
 */
function frameOf(typesetter, texts) {
  const right = BODY.x + BODY.w;
  const date = typesetter.shorten(texts.date, FONTS.caption);
  const subjects = typesetter.shorten(
    texts.subjects,
    FONTS.caption,
    BODY.w - date.width - BESIDE_DATE,
  );
  const number = typesetter.shorten(texts.number, FONTS.caption);
  return [
    ...textMarks(subjects, { x: BODY.x, y: MARGIN }),
    ...textMarks(date, { x: right - date.width, y: MARGIN }),
    ruleMark(BODY.x, right, MARGIN + HEADER.height, INK.rule),
    ...textMarks(number, {
      x: (A4.width - number.width) / 2,
      y: A4.height - MARGIN - FOOTER.height,
    }),
  ];
}

/**
 * The stretches of an entry that stay together: all of it, unless it is taller than a page.
 * @param {Band[]} bands
 */
function stretchesOf(bands) {
  if (heightOf(bands) - bands[0].gap <= BODY.h) {
    return [bands];
  }
  /** @type {Band[][]} */
  const stretches = [];
  let last = /** @type {Band[]} */ ([]);
  for (const band of bands) {
    if (!last.at(-1)?.leadsOn || heightOf([...last, band]) - last[0].gap > BODY.h) {
      stretches.push((last = []));
    }
    last.push(band);
  }
  return stretches;
}

/**
 * Lays a printout on pages.
 * @param {Printout} printout
 * @param {Typesetter} typesetter
 * @returns {PrintedPage[]}
 */
export function paginate(printout, typesetter) {
  const bandsOf = createBandCutter(printout, typesetter);
  /** @type {{ marks: Mark[], entries: Entry[], used: number }[]} */
  const pages = [];

  /** @type {(bands: Band[], entry: Entry, startsPage: boolean) => void} */
  function place(bands, entry, startsPage) {
    let page = pages.at(-1);
    if (!page || startsPage || page.used + heightOf(bands) > BODY.h) {
      pages.push((page = { marks: [], entries: [], used: -bands[0].gap }));
    }
    for (const { gap, height, marks } of bands) {
      const top = BODY.y + page.used + gap;
      page.marks.push(...marks.map((mark) => ({ ...mark, y: top + mark.y })));
      page.used += gap + height;
    }
    page.entries.push(entry);
  }

  for (const section of printout.sections) {
    section.entries.forEach((entry, index) =>
      stretchesOf(bandsOf(section, entry)).forEach((bands, n) =>
        place(bands, entry, section.startsPage && index === 0 && n === 0),
      ),
    );
  }

  const date = printout.words.day(printout.day);
  return pages.map(({ marks, entries }, index) => {
    const number = `${index + 1} / ${pages.length}`;
    return [...frameOf(typesetter, { subjects: headerOf(entries), date, number }), ...marks];
  });
}
