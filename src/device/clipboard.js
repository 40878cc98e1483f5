import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';

/** @import { Outcome } from './sources' */

const ANDROID_IMAGE_TIMEOUT_MS = 5000;

/**
 * @param {string} dataUri
 * @returns {Outcome}
 */
function image(dataUri) {
  const uri = dataUri.replace(/\s/g, '');
  return { type: 'image', image: { uri, byteLength: uri.length * 0.75, release() {} } };
}

/**
 * @param {string | null} content
 * @returns {Outcome}
 */
const text = (content) => (content?.trim() ? { type: 'text', text: content } : { type: 'empty' });

async function readOnIos() {
  // getImage can give HEIC, which Skia does not decode.
  const jpeg = (await Clipboard.hasImage()) && (await Clipboard.getImageJPG());
  return jpeg ? image(jpeg) : text(await Clipboard.getString());
}

async function readOnAndroid() {
  // Whatever is not text reads as the word "null".
  const content = await Clipboard.getString();
  if (content !== 'null') {
    return text(content);
  }

  /** @type {string | null} */
  const dataUri = await new Promise((resolve) => {
    // getImage never settles for a GIF or a file that is no image.
    const timer = setTimeout(resolve, ANDROID_IMAGE_TIMEOUT_MS, null);
    Clipboard.getImage()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
  // An empty string means plain text: the learner did copy the word "null".
  return dataUri ? image(dataUri) : text(dataUri === '' ? content : null);
}

export const readClipboard = () => (Platform.OS === 'ios' ? readOnIos() : readOnAndroid());
