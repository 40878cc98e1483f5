import {
  AlphaType,
  BlendMode,
  ClipOp,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia';

/** @import { SkCanvas, SkImage, SkPaint, SkSurface } from '@shopify/react-native-skia' */
/** @import { Codec, Drawing, Drawn, ImageStep, PathStep, Pixels } from '../../notebook/ports' */

const FORMAT_IN_URI = /^data:image\/(\w+)|^file:.*\.(\w+)$/;
const RGBA = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
const ONE_PIXEL = { ...RGBA, width: 1, height: 1, alphaType: AlphaType.Premul };
const BLENDS = { 'color-dodge': BlendMode.ColorDodge, 'color-burn': BlendMode.ColorBurn };

/**
 * @template T
 * @param {T | null} made
 */
function unlessOutOfMemory(made) {
  if (!made) {
    throw new Error('No memory for the image');
  }
  return made;
}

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

/** @param {SkImage} image */
const isOpaque = (image) => image.getImageInfo().alphaType === AlphaType.Opaque;

/**
 * Skia draws a broken or truncated image without complaint. The rows it could not decode are left
 * transparent, which gives a JPEG away. They lie along any edge, depending on the orientation.
 * @param {SkImage} image
 */
function isWhole(image) {
  const corners = [
    image.readPixels(0, 0, ONE_PIXEL),
    image.readPixels(image.width() - 1, image.height() - 1, ONE_PIXEL),
  ];
  return corners.every((rgba) => rgba && (!isOpaque(image) || rgba[3] > 0));
}

/** @type {SkSurface | null} */
let sharedSurface = null;

/**
 * One surface serves every image. A canvas cannot be disposed of and keeps its surface alive, so
 * a surface for each would hold 17 MB a page until the garbage collector ran.
 * @param {Drawing['size']} size
 */
function surfaceFor({ width, height }) {
  const edge = Math.max(width, height);
  if (!sharedSurface || sharedSurface.width() < edge) {
    sharedSurface?.dispose();
    sharedSurface = Skia.Surface.Make(edge, edge);
  }
  return unlessOutOfMemory(sharedSurface);
}

/**
 * @param {SkImage} image
 * @returns {Drawn}
 */
function bitmapOf(image) {
  const size = { width: image.width(), height: image.height() };
  return {
    ...size,
    native: image,
    encode: async (quality) =>
      unlessOutOfMemory(image.encodeToBytes(ImageFormat.JPEG, quality * 100)),
    toUri: async (quality) =>
      `data:image/jpeg;base64,${unlessOutOfMemory(image.encodeToBase64(ImageFormat.JPEG, quality * 100))}`,
    toPng: async () => unlessOutOfMemory(image.encodeToBytes(ImageFormat.PNG, 100)),
    read: () => ({
      ...size,
      rgba: /** @type {Uint8Array} */ (
        unlessOutOfMemory(image.readPixels(0, 0, { ...RGBA, ...size }))
      ),
    }),
    dispose: () => image.dispose(),
  };
}

/** @type {(pixels: Pixels, alphaType: AlphaType) => Drawn} */
function rasterOf({ width, height, rgba }, alphaType) {
  const data = Skia.Data.fromBytes(/** @type {Uint8Array} */ (rgba));
  const image = Skia.Image.MakeImage({ ...RGBA, width, height, alphaType }, data, width * 4);
  data.dispose();
  return bitmapOf(unlessOutOfMemory(image));
}

/** @type {(canvas: SkCanvas, step: ImageStep, paint: SkPaint) => void} */
function drawImage(canvas, { image, matrix, isMuchSmaller }, paint) {
  canvas.save();
  canvas.concat(matrix);
  // Not drawImageRectOptions: on phones its strict edges turn mipmaps off.
  const mipmaps = isMuchSmaller ? MipmapMode.Linear : MipmapMode.None;
  paint.setAntiAlias(false);
  canvas.drawImageOptions(image.native, 0, 0, FilterMode.Linear, mipmaps, paint);
  canvas.restore();
}

/** @type {(paint: SkPaint, ink: ImageStep) => void} */
function dipInto(paint, { image, matrix }) {
  const { Decal } = TileMode;
  const placing = Skia.Matrix(matrix);
  const shader = image.native.makeShaderOptions(
    Decal,
    Decal,
    FilterMode.Linear,
    MipmapMode.None,
    placing,
  );
  paint.setShader(shader);
  shader.dispose();
}

/** @type {(canvas: SkCanvas, step: PathStep, paint: SkPaint) => void} */
function drawPath(canvas, step, paint) {
  const { path, opacity = 1, width } = step;
  'ink' in step ? dipInto(paint, step.ink) : paint.setColor(Skia.Color(step.colour));
  paint.setAlphaf(opacity);
  if (width) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(width);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  const outline = unlessOutOfMemory(Skia.Path.MakeFromSVGString(path));
  canvas.drawPath(outline, paint);
  outline.dispose();
}

/** @type {Codec} */
export const codec = {
  async measure(uri) {
    const image = await load(uri);
    const size = { width: image?.width() ?? 0, height: image?.height() ?? 0 };
    const mayBeClear = image !== null && !isOpaque(image);
    image?.dispose();
    const [, mediaType, extension] = uri.match(FORMAT_IN_URI) ?? [];
    return { format: mediaType ?? extension, mayBeClear, ...size };
  },

  async decode(uri) {
    const image = await load(uri);
    if (!image || !isWhole(image)) {
      image?.dispose();
      return null;
    }
    return bitmapOf(image);
  },

  fromPixels: (pixels) => rasterOf(pixels, AlphaType.Unpremul),

  async fromPng(png) {
    const data = Skia.Data.fromBytes(png);
    const decoded = unlessOutOfMemory(Skia.Image.MakeImageFromEncoded(data));
    const size = { width: decoded.width(), height: decoded.height() };
    // Unless it is premultiplied, scaling blends the black of its clear pixels into their neighbours.
    const rgba = decoded.readPixels(0, 0, { ...RGBA, ...size, alphaType: AlphaType.Premul });
    decoded.dispose();
    data.dispose();
    return rasterOf(
      { ...size, rgba: /** @type {Uint8Array} */ (unlessOutOfMemory(rgba)) },
      AlphaType.Premul,
    );
  },

  draw({ size, background, steps }) {
    const surface = surfaceFor(size);
    const canvas = surface.getCanvas();
    const bounds = Skia.XYWHRect(0, 0, size.width, size.height);
    const untouched = canvas.save();
    try {
      canvas.clipRect(bounds, ClipOp.Intersect, false);
      canvas.clear(Skia.Color(background));
      for (const step of steps) {
        const paint = Skia.Paint();
        paint.setBlendMode(step.blend ? BLENDS[step.blend] : BlendMode.SrcOver);
        'image' in step ? drawImage(canvas, step, paint) : drawPath(canvas, step, paint);
        paint.dispose();
      }
      return bitmapOf(surface.makeImageSnapshot(bounds));
    } finally {
      canvas.restoreToCount(untouched);
    }
  },
};
