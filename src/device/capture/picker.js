import * as fs from '@dr.pogodin/react-native-fs';
import { Linking, Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';

import { removeShrunkCopies, shrinkIfLarge } from './shrink';
import { uriOfFile } from '../storage/uriOfFile';

/** @import { Image } from 'react-native-image-crop-picker' */
/** @import { IncomingImage } from '../../notebook/ports' */
/** @import { Outcome } from './sources' */

// The picker's own crop stretches images on Android and drops the angle. The Editor crops instead.
const PHOTO = /** @type {const} */ ({ mediaType: 'photo', cropping: false });

const openSettings = () => Linking.openSettings();

/** @type {Record<string, Outcome>} */
const OUTCOME_OF_ERROR = {
  E_PICKER_CANCELLED: { type: 'cancelled' },
  E_NO_CAMERA_PERMISSION: { type: 'denied', permission: 'camera', openSettings },
  E_NO_LIBRARY_PERMISSION: { type: 'denied', permission: 'photos', openSettings },
  E_CAMERA_IS_NOT_AVAILABLE: { type: 'unavailable' },
  E_CANNOT_LAUNCH_CAMERA: { type: 'unavailable' },
  E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR: { type: 'unavailable' },
  E_NO_IMAGE_DATA_FOUND: { type: 'not-delivered' },
  E_CANNOT_SAVE_IMAGE: { type: 'not-stored' },
};

/** Android's camera writes to an `image-….jpg` that the picker first creates here, empty. */
const cameraFolder = () => `${fs.ExternalDirectoryPath}/Pictures`;
const CAMERA_FILE = /^image-.*\.jpg$/;

/** @param {number} edge */
const shrunkTo = (edge) => ({
  compressImageMaxWidth: edge,
  compressImageMaxHeight: edge,
  compressImageQuality: 0.95,
});

/**
 * Empties the folders where the picker leaves its copies, which its own `clean()` partly misses.
 * The picked path itself is never deleted: on old Android it is the learner's own photo.
 */
function removeCopies() {
  const folders =
    Platform.OS === 'ios'
      ? [`${fs.TemporaryDirectoryPath}/react-native-image-crop-picker`]
      : [
          `${fs.CachesDirectoryPath}/react-native-image-crop-picker`,
          `${fs.ExternalCachesDirectoryPath}/temp`,
          cameraFolder(),
        ];
  // Most of them do not exist, and the next photo tries again.
  return Promise.allSettled([...folders.map((folder) => fs.unlink(folder)), removeShrunkCopies()]);
}

/**
 * @param {Pick<Image, 'path' | 'size' | 'mime'>} file
 * @param {number} edge
 * @returns {Promise<Outcome>}
 */
async function outcomeOfFile({ path, size, mime }, edge) {
  const uri = await uriOfFile(path.replace(/^file:\/\//, ''));
  return uri
    ? shrinkIfLarge({ uri, byteLength: size, release: removeCopies }, mime, edge)
    : { type: 'unreadable' };
}

/**
 * @param {Promise<Image>} picking
 * @param {number} edge
 * @returns {Promise<Outcome>}
 */
async function outcomeOf(picking, edge) {
  /** @type {Outcome | undefined} */
  let outcome;
  try {
    outcome = await outcomeOfFile(await picking, edge);
  } catch (error) {
    outcome = OUTCOME_OF_ERROR[/** @type {{ code: string }} */ (error).code];
    if (!outcome) {
      throw error;
    }
  } finally {
    // An image's copies go when it is released.
    if (outcome?.type !== 'image') {
      await removeCopies();
    }
  }
  return outcome;
}

/** @param {number} edge The long edge wanted. The platform shrinks photos off the JavaScript thread. */
export const takePhoto = (edge) =>
  outcomeOf(ImagePicker.openCamera({ ...PHOTO, ...shrunkTo(edge) }), edge);

/**
 * The picker would shrink a long screenshot to a sliver and make a JPEG of a transparent PNG, so
 * it hands over the file as it is, for `shrinkIfLarge`.
 * @param {number} edge
 */
export const choosePhoto = (edge) => outcomeOf(ImagePicker.openPicker(PHOTO), edge);

async function findLeftPhoto() {
  // The folder is missing unless something was left.
  const files = Platform.OS === 'android' ? await fs.readDir(cameraFolder()).catch(() => []) : [];
  return files
    .filter(({ name, size }) => CAMERA_FILE.test(name) && size > 0)
    .sort((a, b) => Number(b.mtime) - Number(a.mtime))
    .at(0);
}

/**
 * The photo that was taken while Android had killed the app behind the camera. Call it once, at
 * start: it also removes whatever else an earlier run left.
 * @param {number} edge
 * @returns {Promise<IncomingImage | null>}
 */
export async function recoverPhoto(edge) {
  const file = await findLeftPhoto();
  const outcome = file && (await outcomeOfFile({ ...file, mime: 'image/jpeg' }, edge));
  if (outcome?.type === 'image') {
    return outcome.image;
  }
  // A photo that met a full disk waits for the next start.
  await (outcome?.type === 'not-stored' ? removeShrunkCopies() : removeCopies());
  return null;
}
