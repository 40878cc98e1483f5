/** The browser's own codecs are several times faster than Skia in WebAssembly, and need no download. */

import { imageMeta } from 'image-meta';

import { blobAt } from './blobHandle.web';

/** @import { Codec, JpegRecipe } from '../notebook/ports' */

/**
 * @param {ImageBitmap} image
 * @param {JpegRecipe} recipe
 */
async function draw(
  image,
  { size, background, placement, isMuchSmaller, covers, coverColour, quality },
) {
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d', { alpha: false });
  if (!context) {
    throw new Error('No memory to draw the image');
  }
  const { x, y, w, h, degrees } = placement;
  context.fillStyle = background;
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = isMuchSmaller ? 'medium' : 'low';
  context.translate(x + w / 2, y + h / 2);
  context.rotate((degrees * Math.PI) / 180);
  context.drawImage(image, -w / 2, -h / 2, w, h);
  context.resetTransform();

  context.fillStyle = coverColour;
  for (const cover of covers) {
    context.fillRect(cover.x, cover.y, cover.w, cover.h);
  }
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await jpeg.arrayBuffer());
}

/** @type {Codec} */
export const codec = {
  async measure(uri) {
    const bytes = new Uint8Array(await blobAt(uri).arrayBuffer());
    try {
      const { type, width, height } = imageMeta(bytes);
      return { format: type, pixels: width * height };
    } catch {
      return { pixels: 0 };
    }
  },

  async decode(uri) {
    const image = await createImageBitmap(blobAt(uri)).catch(() => null);
    return (
      image && {
        width: image.width,
        height: image.height,
        draw: (recipe) => draw(image, recipe),
        dispose: () => image.close(),
      }
    );
  },
};
