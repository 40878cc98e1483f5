import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';

import { removeShrunkCopies, shrinkIfLarge } from './shrink';

/** @import { Outcome } from './sources' */

// Android recompresses a copied HEIC as a full-size PNG.
const ANDROID_IMAGE_TIMEOUT_MS = 30_000;
// In characters of base64, at the library's full quality.
const SMALLEST_CAMERA_PHOTO = 1_500_000;
const TIMED_OUT = Symbol('timed out');

/**
 * @param {string} dataUri
 * @param {number} edge
 */
async function image(dataUri, edge) {
  const uri = dataUri.replace(/\s/g, '');
  const mimeType = uri.slice('data:'.length, uri.indexOf(';'));
  const pasted = { uri, byteLength: uri.length * 0.75, release: removeShrunkCopies };
  const outcome = await shrinkIfLarge(pasted, mimeType, edge);
  if (outcome.type !== 'image') {
    await pasted.release();
  }
  return outcome;
}

/**
 * @param {string | null} content
 * @returns {Outcome}
 */
const text = (content) => (content?.trim() ? { type: 'text', text: content } : { type: 'empty' });

/** @param {number} edge */
async function readOnIos(edge) {
  // getImage can give HEIC, which Skia does not decode.
  const jpeg = (await Clipboard.hasImage()) && (await Clipboard.getImageJPG());
  if (!jpeg) {
    return text(await Clipboard.getString());
  }
  // The JPEG has lost any transparency, and the PNG any orientation. Only camera photos have that.
  return image(jpeg.length > SMALLEST_CAMERA_PHOTO ? jpeg : await Clipboard.getImagePNG(), edge);
}

/** @returns {Promise<string | null | typeof TIMED_OUT>} Null for a file that it cannot read. */
function getImageOnAndroid() {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, ANDROID_IMAGE_TIMEOUT_MS, TIMED_OUT);
    // getImage never settles for a GIF or a file that is no image. Native calls run in order, so
    // once a later one has answered, it has given up.
    Promise.race([Clipboard.getImage(), Clipboard.hasString().then(() => null)])
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/**
 * @param {number} edge
 * @returns {Promise<Outcome>}
 */
async function readOnAndroid(edge) {
  // Whatever is not text reads as the word "null".
  const content = await Clipboard.getString();
  if (content !== 'null') {
    return text(content);
  }

  const dataUri = await getImageOnAndroid();
  if (dataUri === TIMED_OUT) {
    return { type: 'slow' };
  }
  // An empty string means plain text: the learner did copy the word "null".
  return dataUri ? image(dataUri, edge) : text(dataUri === '' ? content : null);
}

/** @param {number} edge The long edge that a large image is shrunk to. */
export const readClipboard = (edge) =>
  Platform.OS === 'ios' ? readOnIos(edge) : readOnAndroid(edge);
