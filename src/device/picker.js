import * as fs from '@dr.pogodin/react-native-fs';
import { Linking, Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';

import { storageFull } from './storageFull';
import { uriOfFile } from './uriOfFile';

/** @import { Image } from 'react-native-image-crop-picker' */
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
  E_NO_IMAGE_DATA_FOUND: { type: 'unreadable' },
};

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
          `${fs.ExternalDirectoryPath}/Pictures`,
        ];
  // Most of them do not exist, and the next photo tries again.
  return Promise.allSettled(folders.map((folder) => fs.unlink(folder)));
}

/**
 * @param {Promise<Image>} picking
 * @returns {Promise<Outcome>}
 */
async function outcomeOf(picking) {
  try {
    const { path, size } = await picking;
    const uri = await uriOfFile(path.replace(/^file:\/\//, ''));
    return uri
      ? { type: 'image', image: { uri, byteLength: size, release: removeCopies } }
      : { type: 'unreadable' };
  } catch (error) {
    const { code } = /** @type {{ code: string }} */ (error);
    if (code in OUTCOME_OF_ERROR) {
      return OUTCOME_OF_ERROR[code];
    }
    throw code === 'E_CANNOT_SAVE_IMAGE' ? storageFull(error) : error;
  }
}

/** @param {number} edge The long edge wanted. The platform shrinks photos off the JavaScript thread. */
export const takePhoto = (edge) =>
  outcomeOf(ImagePicker.openCamera({ ...PHOTO, ...shrunkTo(edge) }));

/** @param {number} edge */
export function choosePhoto(edge) {
  // Android shrinks a PNG into a JPEG with black where it was transparent. iOS hands over a small
  // HEIC unconverted, which Skia does not decode, unless a JPEG is forced.
  const shrink = Platform.OS === 'ios' && { ...shrunkTo(edge), forceJpg: true };
  return outcomeOf(ImagePicker.openPicker({ ...PHOTO, ...shrink }));
}
