import { drawingOfArea, windowOnto } from './renditions';
import { fromPixels, growBox, overlap, toPixels, WHOLE } from '../geometry/geometry';
import { erasureKey, touches, usesModel } from '../pages/erasure';
import { readPatches, readTilesDone } from '../storage/patches';
import { bareBackgroundOf } from './background/whitening';
import { pathOf } from '../geometry/strokes';

/** @import { BrushStroke } from '../pages/erasure' */
/** @import { GetBitmap, BitmapCache } from './createBitmapCache' */
/** @import { PageLook as Page } from './createPreviews' */
/** @import { Part } from './renditions' */
/** @import { Parts } from '../openNotebook' */
/** @import { Bitmap, Codec, Pixels } from '../ports' */

/**
 * All of a photo's patches that fall on one part of it, in one picture of that part's size.
 * @param {{ db: Parts['db'], codec: Codec }} tools
 * @param {Page & { turns: number }} page
 * @param {Part} part
 */
async function joinPatches({ db, codec }, page, { image, area }) {
  /** @type {Part[]} */
  const patches = [];
  try {
    for (const { png, x, y, edge } of await db.read((sql) => readPatches(sql, page))) {
      const place = fromPixels({ x, y, w: edge, h: edge }, page);
      if (overlap(place, area)) {
        patches.push({ image: await codec.fromPng(new Uint8Array(png)), area: place });
      }
    }
    return codec.draw(drawingOfArea(patches, area, image));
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
 * @param {BitmapCache} tools.bitmapCache
 * @param {GetBitmap} tools.getBitmap For the result.
 * @param {() => Promise<Pixels>} tools.sampleOriginal
 * @param {Page} page
 * @param {Part} written
 * @param {Bitmap} start The part as it was last saved.
 * @returns {Promise<Bitmap>}
 */
export async function paintBrushStrokes(tools, page, written, start) {
  const { db, codec, bitmapCache, getBitmap, sampleOriginal } = tools;
  const { originalPath } = page;
  const { image, area } = written;
  const strokes = page.brushStrokes.filter((stroke) => touches(stroke, toPixels(area, page), page));

  /** @type {(getInk: GetBitmap, stroke: BrushStroke) => Promise<Part>} */
  async function inkOf(getInk, stroke) {
    if (usesModel(stroke)) {
      const photo = { ...page, turns: stroke.turns ?? 0 };
      const { length } = await db.read((sql) => readTilesDone(sql, photo));
      const make = () => joinPatches(tools, photo, written);
      const version = [originalPath, photo.turns, area, length];
      return { image: await getInk('patches', version, make), area };
    }
    if (stroke.mode === 'restore') {
      return written;
    }
    const make = async () => codec.fromPixels(bareBackgroundOf(await sampleOriginal()));
    const background = await getInk('background', originalPath, make);
    // An ink fades out over its last pixel, which must lie off the photo.
    return { image: background, area: growBox(WHOLE, 1 / background.width, 1 / background.height) };
  }

  const paint = () =>
    bitmapCache.withBitmaps(async (getInk) => {
      const drawing = drawingOfArea([{ image: start, area }], area, image);
      /** @type {Record<string, Part>} */
      const inks = {};
      for (const stroke of strokes) {
        const part = (inks[`${stroke.mode} ${stroke.turns}`] ??= await inkOf(getInk, stroke));
        const [ink] = drawingOfArea([part], area, image).steps;
        drawing.steps.push(
          stroke.mode === 'eraseAll'
            ? ink
            : { path: pathOf(stroke, windowOnto(area, image)), width: stroke.width, ink },
        );
      }
      return codec.draw(drawing);
    });

  return strokes.length > 0 ? getBitmap(['brushed', area], erasureKey(page), paint) : start;
}
