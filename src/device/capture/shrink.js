/**
 * Skia decodes an image whole, on the JavaScript thread: 800 MB for 200 megapixels. The platform's
 * decoders can skip pixels as they read, on a thread of their own, so large images go there first.
 */

import * as fs from '@dr.pogodin/react-native-fs';
import { Image } from 'expo-image';

import { codec } from '../drawing/codec';

/** @import { IncomingImage } from '../../notebook/ports' */
/** @import { Outcome } from './sources' */

// Even for a header, Skia on Android reads the whole file into a Java buffer that grows by doubling.
const SKIA_MAX_BYTES = 20e6;
const SKIA_MAX_PIXELS = 25e6;
const SKIA_FORMATS = /^image\/(jpeg|png|gif|webp|bmp)$/;
// The shape from which a screenshot that is shrunk to one edge can no longer be read.
const LONG_SHAPE = 2.5;

/** Never rejects: the folder is missing unless an image was shrunk. */
export const removeShrunkCopies = () =>
  fs.unlink(`${fs.CachesDirectoryPath}/ImageManipulator`).catch(() => {});

/**
 * Writes an upright copy. expo-image decodes, since the manipulator would do so at full size.
 * @param {string} uri
 * @param {string} mimeType
 * @param {number} edge
 */
async function writeShrunkCopy(uri, mimeType, edge) {
  const { ImageManipulator, SaveFormat } = require('expo-image-manipulator');
  // Android remembers decoded images by address, and the picker may use a path twice.
  const source = { uri: uri.startsWith('file:') ? `${uri}?${Date.now()}` : uri };
  const format = /jpeg|hei[cf]/.test(mimeType) ? SaveFormat.JPEG : SaveFormat.PNG;

  let decoded, context, rendered;
  try {
    decoded = await Image.loadAsync(source, { maxWidth: edge, maxHeight: edge });
    context = ImageManipulator.manipulate(decoded);
    rendered = await context.renderAsync();
    const copy = await rendered.saveAsync({ format, compress: 0.95 });
    return { uri: copy.uri, byteLength: (await fs.stat(copy.uri)).size };
  } finally {
    [rendered, context, decoded].forEach((native) => native?.release());
    // loadAsync always keeps a copy there. Nothing else in the app uses that cache.
    await Image.clearDiskCache();
  }
}

/**
 * Gives the image itself, or a copy that Skia can decode, that fits `edge` and that keeps any
 * transparency. A long image is shrunk only as far as memory demands.
 * @param {IncomingImage} image Its `release` must call `removeShrunkCopies`.
 * @param {string} mimeType
 * @param {number} edge
 * @returns {Promise<Outcome>}
 */
export async function shrinkIfLarge(image, mimeType, edge) {
  const size = image.byteLength > SKIA_MAX_BYTES ? null : await codec.measure(image.uri);
  const pixels = size ? size.width * size.height : Infinity;
  const shape = size ? Math.max(size.width / size.height, size.height / size.width) : 1;
  const isLong = shape > LONG_SHAPE;
  const isForeign = pixels === 0 && !SKIA_FORMATS.test(mimeType);
  if (!isForeign && pixels <= (isLong ? SKIA_MAX_PIXELS : edge * edge)) {
    return { type: 'image', image };
  }

  try {
    const longEdge = isLong ? Math.floor(Math.sqrt(SKIA_MAX_PIXELS * shape)) : edge;
    const copy = await writeShrunkCopy(image.uri, mimeType, longEdge);
    // Android's encoder swallows the error of a full disk.
    return copy.byteLength > 0
      ? { type: 'image', image: { ...image, ...copy } }
      : { type: 'not-stored' };
  } catch {
    // Skia can still take a GIF, which the manipulator refuses, or say that the file is damaged.
    return pixels <= SKIA_MAX_PIXELS ? { type: 'image', image } : { type: 'too-large' };
  }
}
