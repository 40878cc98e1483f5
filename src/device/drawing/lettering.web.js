/** @import { Lettering, Phrase } from '../../notebook/print/lettering' */

/** @type {OffscreenCanvas | undefined} */
let ruler;

/**
 * @param {OffscreenCanvas} canvas
 * @param {Phrase} phrase
 */
function contextFor(canvas, { size, isBold, isRightToLeft, colour }) {
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error('No memory for the text');
  }
  return Object.assign(context, {
    font: `${isBold ? 'bold' : 'normal'} ${size}px Helvetica, Arial, sans-serif`,
    direction: isRightToLeft ? 'rtl' : 'ltr',
    textAlign: 'left',
    fillStyle: colour,
  });
}

/** @type {Lettering} */
export const lettering = {
  measure(phrase) {
    ruler ??= new OffscreenCanvas(1, 1);
    return contextFor(ruler, phrase).measureText(phrase.text).width;
  },

  draw(phrase, size, { x, baseline }) {
    const canvas = new OffscreenCanvas(size.width, size.height);
    contextFor(canvas, phrase).fillText(phrase.text, x, baseline);
    return {
      ...size,
      native: canvas,
      dispose() {
        canvas.width = 0;
      },
    };
  },
};
