import { blobHandle } from '../storage/blobHandle.web';
import { chooseFile } from '../system/chooseFile.web';

/**
 * @param {Record<string, string>} [attributes]
 * @returns {Promise<import('./sources').Outcome>}
 */
async function chooseImage(attributes) {
  const file = await chooseFile({ accept: 'image/*', ...attributes });
  return file ? { type: 'image', image: blobHandle(file) } : { type: 'cancelled' };
}

/** @type {typeof import('./picker').takePhoto} */
export const takePhoto = () => chooseImage({ capture: 'environment' });

/** @type {typeof import('./picker').choosePhoto} */
export const choosePhoto = () => chooseImage();

/** @type {typeof import('./picker').recoverPhoto} */
export const recoverPhoto = async () => null;
