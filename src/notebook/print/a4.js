/** The printed page, for the PDF, the ODT and the preview alike. In points, from its top left. */

const MILLIMETRE = 72 / 25.4;

export const A4 = { width: 210 * MILLIMETRE, height: 297 * MILLIMETRE };
export const MARGIN = 15 * MILLIMETRE;

/** The header and the page number lie inside the margins, where every printer reaches. */
export const HEADER = { height: 16, gap: 12 };
export const FOOTER = { height: 15, gap: 5 };

export const BODY = {
  x: MARGIN,
  y: MARGIN + HEADER.height + HEADER.gap,
  w: A4.width - 2 * MARGIN,
  h: A4.height - 2 * MARGIN - HEADER.height - HEADER.gap - FOOTER.height - FOOTER.gap,
};

/** Above a question, and above a picture, a label or the name line within one. */
export const GAPS = { question: 16, part: 6, nameLine: 14 };

/** From the margin. */
export const NAME_LINE_STOPS = { nameEnd: 0.6 * BODY.w, dateStart: 0.65 * BODY.w };

/** From one line to write on to the next. */
export const RULING = 24;
export const HAIRLINE = 0.5;

export const INK = { text: '#000000', muted: '#555555', rule: '#AAAAAA' };

/** @typedef {{ size: number, isBold: boolean, colour: string }} Font */

/** @satisfies {Record<string, Font>} */
export const FONTS = {
  title: { size: 18, isBold: true, colour: INK.text },
  heading: { size: 14, isBold: true, colour: INK.text },
  number: { size: 11, isBold: true, colour: INK.text },
  body: { size: 11, isBold: false, colour: INK.text },
  label: { size: 9, isBold: true, colour: INK.muted },
  caption: { size: 9, isBold: false, colour: INK.muted },
};

/** @typedef {keyof typeof FONTS} FontName */

// Roomy enough for the marks above and below Arabic, Hindi and Thai.
/** @type {(font: Font) => number} */
export const lineHeightOf = ({ size }) => 1.6 * size;
/** @type {(font: Font) => number} */
export const baselineOf = ({ size }) => 1.12 * size;

/**
 * The width of the column that holds the questions' numbers.
 * @param {number} lastNumber
 */
export const indentFor = (lastNumber) => 12 + 6.2 * Math.max(String(lastNumber).length, 2);
