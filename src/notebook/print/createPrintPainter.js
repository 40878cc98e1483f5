import { baselineOf, FONTS, INK, lineHeightOf, A4 } from './a4';
import { drawingOf, isPrintReady, isSoundCopy, pathAround, shownSide } from './pictures';
import { OVERHANG } from './text/createTypesetter';
import { toPixels, WHOLE } from '../geometry/geometry';
import { chainMaps, inverse, ontoBox } from '../geometry/perspective';
import { cutOut } from '../images/cutOut';
import { sourceOf, WHITE } from '../images/renditions';
import { readAll } from '../storage/jpegFiles';

/** @import { Mark, PrintedPage } from './layout/marks' */
/** @import { Phrase } from './lettering' */
/** @import { Picture, Words } from './printout' */
/** @import { Box, Size } from '../geometry/geometry' */
/** @import { Source } from '../images/renditions' */
/** @import { Side } from '../pages/sides' */
/** @import { Bitmap, Drawing, Drawn, ImageStep } from '../ports' */
/** @typedef {ReturnType<typeof createPrintPainter>} PrintPainter */

/** Pixels to the point. */
const SCALES = { picture: 200 / 72, text: 300 / 72, preview: 2 };
// At its finer grain, text can take a lower quality.
const QUALITY = { picture: 0.8, text: 0.6 };

/** @type {(size: Size, scale: number) => Size} */
const inPixels = ({ width, height }, scale) => ({
  width: Math.ceil(width * scale),
  height: Math.ceil(height * scale),
});

/** @type {(image: Bitmap, box: Box) => ImageStep} */
const drawnIn = (image, box) => ({
  image,
  matrix: chainMaps(inverse(ontoBox(toPixels(WHOLE, image))), ontoBox(box)),
  isMuchSmaller: false,
});

/**
 * Makes the pixels of one printout: its pictures, its drawn text, and previews of its pages.
 * @param {Pick<import('../openNotebook').Parts, 'device' | 'painter'>} parts
 * @param {Words} words
 */
export function createPrintPainter({ device: { codec, files, lettering }, painter }, words) {
  /** @type {Set<string>} */
  const lostSides = new Set();

  /** @type {(phrase: Phrase, width: number, scale: number) => Bitmap} */
  function letter(phrase, width, scale) {
    const size = phrase.size * scale;
    return lettering.draw(
      { ...phrase, size },
      inPixels({ width, height: lineHeightOf(phrase) }, scale),
      { x: OVERHANG * size, baseline: baselineOf(phrase) * scale },
    );
  }

  /** @type {(picture: Picture, scale: number) => Drawn} */
  function drawLost(picture, scale) {
    const size = inPixels(picture, scale);
    const phrase = { ...FONTS.caption, text: words.imageUnavailable, isRightToLeft: false };
    const label = letter(phrase, picture.width, scale);
    const frame = { path: pathAround(toPixels(WHOLE, size)), colour: INK.rule, width: scale };
    const inset = { ...toPixels(WHOLE, label), x: 6 * scale, y: 3 * scale };
    try {
      return codec.draw({ size, background: WHITE, steps: [frame, drawnIn(label, inset)] });
    } finally {
      label.dispose();
    }
  }

  /**
   * From the edited image, which is quickest, or else from the original.
   * @param {Picture} picture
   * @param {number} scale
   */
  async function drawPicture(picture, scale) {
    const side = shownSide(picture);
    /** @type {(source: Source, on: Side) => Promise<Drawn>} */
    const draw = async (source, on) => codec.draw(drawingOf(source, on, picture, scale));
    const drawn =
      (await painter.withOriginal(side.editedPath, (image) =>
        draw(sourceOf(image), cutOut(side)),
      )) ?? (await painter.withSource(side, (source) => draw(source, side)));
    if (!drawn) {
      lostSides.add(side.id);
    }
    return drawn ?? drawLost(picture, scale);
  }

  /** @param {Picture} picture */
  async function readPrintReady(picture) {
    const side = shownSide(picture);
    const file = isPrintReady(picture) && (await files.open(side.editedPath));
    const jpeg = file && (await readAll(file));
    return jpeg && isSoundCopy(jpeg, side) ? jpeg : null;
  }

  /** @type {(mark: Exclude<Mark, { type: 'rule' }>, scale: number) => Promise<Bitmap>} */
  async function previewOf(mark, scale) {
    if (mark.type === 'picture') {
      return drawPicture(mark.picture, scale);
    }
    // The system's font stands in for Helvetica, and is then fitted to its width.
    const { run } = mark;
    const own = lettering.measure({ ...run, size: run.size * scale }) / scale;
    return letter(run, own + (run.isDrawn ? 2 : 1.5) * OVERHANG * run.size, scale);
  }

  return {
    countLost: () => lostSides.size,

    /** @param {Picture} picture */
    async pictureJpeg(picture) {
      const copy = await readPrintReady(picture);
      if (copy) {
        return copy;
      }
      const drawn = await drawPicture(picture, SCALES.picture);
      return drawn.encode(QUALITY.picture).finally(drawn.dispose);
    },

    /** @param {import('./text/createTypesetter').Run} run */
    async textJpeg(run) {
      const strip = letter(run, run.width, SCALES.text);
      const steps = [drawnIn(strip, toPixels(WHOLE, strip))];
      const size = { width: strip.width, height: strip.height };
      return painter
        .jpegOf({ size, background: WHITE, steps }, QUALITY.text)
        .finally(strip.dispose);
    },

    /** @param {PrintedPage} page */
    async pageUri(page) {
      const scale = SCALES.preview;
      /** @type {Drawing['steps']} */
      const steps = [];
      try {
        for (const mark of page) {
          const box = toPixels(/** @type {Box} */ (mark), { width: scale, height: scale });
          steps.push(
            mark.type === 'rule'
              ? { path: pathAround(box), colour: mark.colour }
              : drawnIn(await previewOf(mark, scale), box),
          );
        }
        const drawing = { size: inPixels(A4, scale), background: WHITE, steps };
        return await painter.withDrawn(drawing, (drawn) => drawn.toUri(QUALITY.picture));
      } finally {
        steps.forEach((step) => 'image' in step && step.image.dispose());
      }
    },
  };
}
