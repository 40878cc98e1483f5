import {
  AlphaType,
  ClipOp,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
} from '@shopify/react-native-skia';

/** @import { SkCanvas, SkImage, SkSurface } from '@shopify/react-native-skia' */
/** @import { Codec, JpegRecipe } from '../notebook/ports' */

const FORMAT_IN_URI = /^data:image\/(\w+)|^file:.*\.(\w+)$/;
const ONE_PIXEL = {
  width: 1,
  height: 1,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Premul,
};

/**
 * Skia reads only the header here, and decodes when the pixels are first needed.
 * @param {string} uri
 */
async function load(uri) {
  const data = uri.startsWith('data:')
    ? Skia.Data.fromBase64(uri.slice(uri.indexOf(',') + 1))
    : await Skia.Data.fromURI(uri);
  try {
    return Skia.Image.MakeImageFromEncoded(data);
  } catch {
    return null;
  } finally {
    data.dispose();
  }
}

/**
 * Skia draws a broken or truncated image without complaint. The rows it could not decode are left
 * transparent, which gives a JPEG away. They lie along any edge, depending on the orientation.
 * @param {SkImage} image
 */
function isWhole(image) {
  const isOpaque = image.getImageInfo().alphaType === AlphaType.Opaque;
  const corners = [
    image.readPixels(0, 0, ONE_PIXEL),
    image.readPixels(image.width() - 1, image.height() - 1, ONE_PIXEL),
  ];
  return corners.every((rgba) => rgba && (!isOpaque || rgba[3] > 0));
}

/** @type {SkSurface | null} */
let sharedSurface = null;

/**
 * One surface serves every image. A canvas cannot be disposed of and keeps its surface alive, so
 * a surface for each would hold 17 MB a page until the garbage collector ran.
 * @param {JpegRecipe['size']} size
 */
function surfaceFor({ width, height }) {
  const edge = Math.max(width, height);
  if (!sharedSurface || sharedSurface.width() < edge) {
    sharedSurface?.dispose();
    sharedSurface = Skia.Surface.Make(edge, edge);
  }
  if (!sharedSurface) {
    throw new Error('No memory to draw the image');
  }
  return sharedSurface;
}

/**
 * @param {SkCanvas} canvas
 * @param {SkImage} image
 * @param {JpegRecipe} recipe
 */
function paint(canvas, image, { background, placement, isMuchSmaller, covers, coverColour }) {
  const { x, y, w, h, degrees } = placement;
  canvas.clear(Skia.Color(background));
  canvas.save();
  canvas.rotate(degrees, x + w / 2, y + h / 2);
  canvas.translate(x, y);
  canvas.scale(w / image.width(), h / image.height());
  // Not drawImageRectOptions: on phones its strict edges turn mipmaps off.
  const mipmaps = isMuchSmaller ? MipmapMode.Linear : MipmapMode.None;
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, mipmaps);
  canvas.restore();

  const fill = Skia.Paint();
  fill.setColor(Skia.Color(coverColour));
  for (const cover of covers) {
    canvas.drawRect(Skia.XYWHRect(cover.x, cover.y, cover.w, cover.h), fill);
  }
  fill.dispose();
}

/**
 * @param {SkImage} image
 * @param {JpegRecipe} recipe
 * @returns {Uint8Array}
 */
function draw(image, recipe) {
  const surface = surfaceFor(recipe.size);
  const canvas = surface.getCanvas();
  const bounds = Skia.XYWHRect(0, 0, recipe.size.width, recipe.size.height);
  const untouched = canvas.save();
  let snapshot;
  try {
    canvas.clipRect(bounds, ClipOp.Intersect, false);
    paint(canvas, image, recipe);
    snapshot = surface.makeImageSnapshot(bounds);
    const jpeg = snapshot.encodeToBytes(ImageFormat.JPEG, recipe.quality * 100);
    if (!jpeg) {
      throw new Error('No memory to encode the image');
    }
    return jpeg;
  } finally {
    snapshot?.dispose();
    canvas.restoreToCount(untouched);
  }
}

/** @type {Codec} */
export const codec = {
  async measure(uri) {
    const image = await load(uri);
    const pixels = image ? image.width() * image.height() : 0;
    image?.dispose();
    const [, mediaType, extension] = uri.match(FORMAT_IN_URI) ?? [];
    return { format: mediaType ?? extension, pixels };
  },

  async decode(uri) {
    const image = await load(uri);
    if (!image || !isWhole(image)) {
      image?.dispose();
      return null;
    }
    return {
      width: image.width(),
      height: image.height(),
      draw: async (recipe) => draw(image, recipe),
      dispose: () => image.dispose(),
    };
  },
};
