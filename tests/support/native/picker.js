import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import { decoder } from './expoImage';
import { phone } from '../phone';
import { reencode } from '../pictures';

const refusal = (code) => Object.assign(new Error(code), { code });

const pictures = () => `${fs.ExternalDirectoryPath}/Pictures`;

/** What Android's camera leaves when the app is killed behind it: empty, if no photo was taken. */
export function leaveBehindCamera(bytes) {
  phone.disk.set(`${pictures()}/image-${phone.disk.size}.jpg`, bytes ?? Buffer.alloc(0));
}

function answer(path, bytes, scheme = '') {
  phone.disk.set(path, bytes);
  const mime = `image/${bytes.includes('PNG\r\n') ? 'png' : bytes.includes('ftypheic') ? 'heic' : 'jpeg'}`;
  // Its sizes ignore EXIF, so the app must not rely on them.
  return { path: scheme + path, mime, size: bytes.length, width: 1, height: 1 };
}

function pickOnIos({ bytes, asJpeg }, options) {
  // A small HEIC passes through as it is, unless a JPEG is forced.
  const converted = options.forceJpg && asJpeg;
  decoder.nativeOnly.set(bytes, asJpeg);
  return answer(
    `${fs.TemporaryDirectoryPath}/react-native-image-crop-picker/A.jpg`,
    converted || bytes,
  );
}

function pickOnAndroid({ bytes, name = 'IMG 0001.jpg', asJpeg }, options, isCamera) {
  if (isCamera) {
    return answer(`${pictures()}/resized.jpg`, bytes, 'file://');
  }
  if (asJpeg || options.compressImageMaxWidth) {
    return answer(`${pictures()}/resized.jpg`, asJpeg ?? reencode(bytes, 'black'), 'file://');
  }
  // Before Android 10 this is the learner's own file, not a copy.
  return answer(`/storage/emulated/0/DCIM/${name}`, bytes, 'file://');
}

const pick = (isCamera) => (options) =>
  phone.call(() => {
    const { nextPick } = phone;
    if (isCamera && Platform.OS === 'android') {
      leaveBehindCamera(nextPick.bytes);
    }
    if (nextPick.error || options.cropping) {
      throw refusal(nextPick.error ?? 'E_CROPPER_IMAGE_NOT_FOUND');
    }
    return (Platform.OS === 'ios' ? pickOnIos : pickOnAndroid)(nextPick, options, isCamera);
  });

export default { openCamera: pick(true), openPicker: pick(false) };
