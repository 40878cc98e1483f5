import { Platform } from 'react-native';

import { phone } from '../phone';
import { reencode } from '../pictures';

const dataUri = (type, bytes) =>
  `data:${type};base64,${bytes.toString('base64').replace(/.{64}/g, '$&\r\n')}`;
const native = (work) => () => phone.call(() => work(phone.clipboard));
const never = () => new Promise(() => {});
const unsupported = () => Promise.reject(new Error('Not supported on Android'));

const ios = {
  hasImage: native((clip) => Boolean(clip?.bytes)),
  getImageJPG: native((clip) =>
    clip?.bytes ? dataUri('image/jpeg', reencode(clip.bytes, 'white')) : null,
  ),
  getImagePNG: native((clip) => (clip?.bytes ? dataUri('image/png', reencode(clip.bytes)) : null)),
  getString: native((clip) => clip?.text ?? null),
};

/** A clip with `isSlow` keeps the one native thread busy, so later calls go unanswered too. */
const android = {
  hasImage: unsupported,
  getImageJPG: unsupported,
  getImagePNG: unsupported,
  getImage: native((clip) => {
    if (clip?.isSlow || clip?.type === 'image/gif') {
      return never();
    }
    return clip?.bytes ? dataUri(clip.type, clip.bytes) : '';
  }),
  hasString: native((clip) => (clip?.isSlow ? never() : Boolean(clip))),
  getString: native((clip) => (clip ? (clip.text ?? 'null') : '')),
};

export default Platform.OS === 'ios' ? ios : android;
