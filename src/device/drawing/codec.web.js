/** The browser's own codecs are several times faster than Skia in WebAssembly, and need no download. */

import { imageMeta } from 'image-meta';

import { drawInPerspective } from './drawInPerspective.web';
import { encodeJpeg } from './encodeJpeg.web';
import { blobAt } from '../storage/blobHandle.web';

/** @import { Codec, Drawing, Drawn, ImageStep, PathStep } from '../../notebook/ports' */
/** @typedef {OffscreenCanvasRenderingContext2D} Context */

/**
 * @param {Drawing['size']} size
 * @param {boolean} alpha
 */
function newContext({ width, height }, alpha) {
  // In memory, not on the GPU: every drawing is read back at once.
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    alpha,
    willReadFrequently: true,
  });
  if (!context) {
    throw new Error('No memory for the image');
  }
  return context;
}

/**
 * @param {Blob} blob
 * @returns {Promise<string>}
 */
const dataUriOf = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

/**
 * @param {Context} context
 * @returns {Drawn}
 */
function bitmapOf(context) {
  const { canvas } = context;
  const { width, height } = canvas;
  /** @param {Blob} blob */
  const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());
  /** @param {number} quality */
  const jpeg = (quality) => canvas.convertToBlob({ type: 'image/jpeg', quality });
  return {
    width,
    height,
    native: canvas,
    encode: async (quality) => bytesOf(await encodeJpeg(canvas, quality)),
    toPng: async () => bytesOf(await canvas.convertToBlob({ type: 'image/png' })),
    toUri: async (quality) => dataUriOf(await jpeg(quality)),
    read: () => ({ width, height, rgba: context.getImageData(0, 0, width, height).data }),
    dispose() {
      canvas.width = 0;
    },
  };
}

/** @type {(context: Context, step: ImageStep) => void} */
function drawImage(context, { image, matrix, isMuchSmaller }) {
  context.imageSmoothingQuality = isMuchSmaller ? 'medium' : 'low';
  const [a, c, e, b, d, f, g, h] = matrix.map((value) => value / matrix[8]);
  if (g === 0 && h === 0) {
    context.setTransform(a, b, c, d, e, f);
    context.drawImage(image.native, 0, 0);
  } else {
    drawInPerspective(
      context,
      image.native,
      new DOMMatrix([a, b, 0, g, c, d, 0, h, 0, 0, 1, 0, e, f, 0, 1]),
    );
  }
}

/** @type {(context: Context, ink: ImageStep) => CanvasPattern} */
function patternOf(context, { image, matrix: [a, c, e, b, d, f] }) {
  const pattern = /** @type {CanvasPattern} */ (context.createPattern(image.native, 'no-repeat'));
  pattern.setTransform({ a, b, c, d, e, f });
  return pattern;
}

/** @type {(context: Context, step: PathStep) => void} */
function drawPath(context, step) {
  const { path, opacity = 1, width } = step;
  const colour = 'ink' in step ? patternOf(context, step.ink) : step.colour;
  context.globalAlpha = opacity;
  if (width) {
    Object.assign(context, {
      strokeStyle: colour,
      lineWidth: width,
      lineCap: 'round',
      lineJoin: 'round',
    });
    context.stroke(new Path2D(path));
  } else {
    context.fillStyle = colour;
    context.fill(new Path2D(path));
  }
}

/** @param {ImageBitmap} image */
const decodedOf = (image) => ({
  width: image.width,
  height: image.height,
  native: image,
  dispose: () => image.close(),
});

/** @type {Codec} */
export const codec = {
  async measure(uri) {
    const bytes = new Uint8Array(await blobAt(uri).arrayBuffer());
    try {
      const { type, width = 0, height = 0 } = imageMeta(bytes);
      return { format: type, mayBeClear: type !== 'jpg', width, height };
    } catch {
      return { width: 0, height: 0 };
    }
  },

  decode: (uri) => createImageBitmap(blobAt(uri)).then(decodedOf, () => null),

  fromPng: (png) => createImageBitmap(new Blob([png.slice()])).then(decodedOf),

  fromPixels({ width, height, rgba }) {
    const context = newContext({ width, height }, true);
    context.putImageData(new ImageData(Uint8ClampedArray.from(rgba), width, height), 0, 0);
    return bitmapOf(context);
  },

  draw({ size, background, steps }) {
    const context = newContext(size, background === 'transparent');
    context.fillStyle = background;
    context.fillRect(0, 0, size.width, size.height);
    for (const step of steps) {
      context.save();
      context.globalCompositeOperation = step.blend ?? 'source-over';
      'image' in step ? drawImage(context, step) : drawPath(context, step);
      context.restore();
    }
    return bitmapOf(context);
  },
};
