import { erasureKey, usesModel } from './erasure';
import { readPatches, readTilesDone } from './patches';
import { boxOf, touches } from './tiles';
import { fromPixels, grown, overlap, toPixels, WHOLE } from '../images/geometry';
import { paperFor } from '../images/paper/cleaning';
import { placed, windowOnto } from '../images/renditions';
import { pathOf } from '../images/strokes';

/** @import { BrushStroke } from './erasure' */
/** @import { Borrow, Lender } from '../images/createLender' */
/** @import { Page } from '../images/createPreviews' */
/** @import { Part } from '../images/renditions' */
/** @import { Parts } from '../openNotebook' */
/** @import { Bitmap, Codec, Pixels } from '../ports' */

/**
 * All of a photo's patches that fall on one part of it, in one picture of that part's size.
 * @param {{ db: Parts['db'], codec: Codec }} tools
 * @param {Page} page
 * @param {Part} part
 */
async function joinPatches({ db, codec }, page, { image, area }) {
  /** @type {Part[]} */
  const patches = [];
  try {
    for (const { png, ...tile } of await db.read((sql) => readPatches(sql, page.originalPath))) {
      const place = fromPixels(boxOf(tile), page);
      if (overlap(place, area)) {
        patches.push({ image: await codec.fromPng(new Uint8Array(png)), area: place });
      }
    }
    return codec.draw(placed(patches, area, image));
  } finally {
    patches.forEach((patch) => patch.image.dispose());
  }
}

/**
 * A part of a photo with the draft's brush strokes on it. They are painted at its full size, since
 * ink would bleed out from under a patch that was shrunk apart from it.
 *
 * @param {object} tools
 * @param {Parts['db']} tools.db
 * @param {Codec} tools.codec
 * @param {Lender} tools.lender
 * @param {Borrow} tools.borrow For the result.
 * @param {() => Promise<Pixels>} tools.sampleOriginal
 * @param {Page} page
 * @param {Part} written
 * @param {Bitmap} start The part as it was last saved.
 * @returns {Promise<Bitmap>}
 */
export async function brushedOver(tools, page, written, start) {
  const { db, codec, lender, borrow, sampleOriginal } = tools;
  const { originalPath } = page;
  const { image, area } = written;
  const strokes = page.brushStrokes.filter((stroke) => touches(stroke, toPixels(area, page), page));

  /** @type {(borrowInk: Borrow, stroke: BrushStroke) => Promise<Part>} */
  async function inkOf(borrowInk, stroke) {
    if (usesModel(stroke)) {
      const { length } = await db.read((sql) => readTilesDone(sql, originalPath));
      const make = () => joinPatches(tools, page, written);
      return { image: await borrowInk('patches', [originalPath, area, length], make), area };
    }
    if (stroke.mode === 'restore') {
      return written;
    }
    const make = async () => codec.fromPixels(paperFor(await sampleOriginal()));
    const paper = await borrowInk('paper', originalPath, make);
    // An ink fades out over its last pixel, which must lie off the photo.
    return { image: paper, area: grown(WHOLE, 1 / paper.width, 1 / paper.height) };
  }

  const paint = () =>
    lender.withLoans(async (borrowInk) => {
      const drawing = placed([{ image: start, area }], area, image);
      /** @type {Partial<Record<BrushStroke['mode'], Part>>} */
      const inks = {};
      for (const stroke of strokes) {
        const part = (inks[stroke.mode] ??= await inkOf(borrowInk, stroke));
        const [ink] = placed([part], area, image).steps;
        drawing.steps.push(
          stroke.mode === 'eraseAll'
            ? ink
            : { path: pathOf(stroke, windowOnto(area, image)), width: stroke.width, ink },
        );
      }
      return codec.draw(drawing);
    });

  return strokes.length > 0 ? borrow(['brushed', area], erasureKey(page), paint) : start;
}
