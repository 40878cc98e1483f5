import * as fs from '@dr.pogodin/react-native-fs';
import { Skia } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { View } from 'react-native';

import { phone } from '../phone';
import { canDecode } from '../pictures';

export function Image({ source, onLoad, onError, ...props }) {
  useEffect(() => {
    if (canDecode(phone.readUri(source.uri))) {
      onLoad?.();
    } else {
      onError({ error: 'Cannot decode' });
    }
  }, [source.uri, onLoad, onError]);
  return <View testID="image" role="img" source={source} {...props} />;
}

export const decoder = {
  /** Makes `loadAsync` refuse every image. */
  isFailing: false,
  /** The native images and contexts that have not been released. */
  held: new Set(),

  /** For a file that only the platform can decode, such as a HEIC, its picture as a JPEG. */
  nativeOnly: new Map(),

  reset() {
    this.nativeOnly.clear();
    this.isFailing = false;
    this.held.clear();
  },
};

/** One of Expo's shared objects, which hold native memory until they are released. */
export function sharedObject(members) {
  const object = { ...members, release: () => decoder.held.delete(object) };
  decoder.held.add(object);
  return object;
}

const cachedCopy = () => `${fs.CachesDirectoryPath}/image_manager_disk_cache/0`;

/** Decodes upright, fits inside the limits without enlarging, and caches the result. */
Image.loadAsync = ({ uri }, { maxWidth, maxHeight }) =>
  phone.call(() => {
    const file = phone.readUri(uri.split('?')[0]);
    const bytes = decoder.nativeOnly.get(file) ?? file;
    if (decoder.isFailing || !canDecode(bytes)) {
      throw new Error('Failed to load the image');
    }
    const pixels = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(new Uint8Array(bytes)));
    const scale = Math.min(1, maxWidth / pixels.width(), maxHeight / pixels.height());
    phone.disk.set(cachedCopy(), bytes);
    return sharedObject({ pixels, scale });
  });

Image.clearDiskCache = () => phone.call(() => phone.disk.delete(cachedCopy()));
