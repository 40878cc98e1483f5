import {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
} from '@shopify/react-native-skia';

/** @import { SkImage } from '@shopify/react-native-skia' */
/** @import { Codec, Drawing } from '../notebook/ports' */

const FORMAT_IN_URI = /^data:image\/(\w+)|^file:.*\.(\w+)$/;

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
 * Drawing an image with a sound header and a broken body would leave the page blank, silently.
 * @param {SkImage} image
 */
function hasPixels(image) {
  const corner = { width: 1, height: 1 };
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  return Boolean(image.readPixels(0, 0, { ...corner, ...format }));
}

/**
 * @param {SkImage} image
 * @param {Drawing} drawing
 * @returns {string} Base64.
 */
function draw(image, { size, background, placement, isMuchSmaller, covers, coverColour, quality }) {
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) {
    throw new Error('No memory to draw the image');
  }
  const paint = Skia.Paint();
  let snapshot;
  try {
    const canvas = surface.getCanvas();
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

    paint.setColor(Skia.Color(coverColour));
    for (const cover of covers) {
      canvas.drawRect(Skia.XYWHRect(cover.x, cover.y, cover.w, cover.h), paint);
    }
    snapshot = surface.makeImageSnapshot();
    return snapshot.encodeToBase64(ImageFormat.JPEG, quality * 100);
  } finally {
    // A page is about 17 MB of native memory, which the garbage collector is slow to notice.
    snapshot?.dispose();
    paint.dispose();
    surface.dispose();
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
    if (!image || !hasPixels(image)) {
      image?.dispose();
      return null;
    }
    return {
      width: image.width(),
      height: image.height(),
      draw: async (drawing) => draw(image, drawing),
      dispose: () => image.dispose(),
    };
  },
};
