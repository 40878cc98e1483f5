import * as fs from '@dr.pogodin/react-native-fs';
import { ImageFormat, Skia } from '@shopify/react-native-skia';

import { sharedObject } from './expoImage';
import { phone } from '../phone';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

/** A JPEG comes out black where the image was transparent. */
function encode({ pixels, scale }, { format, compress }) {
  const [width, height] = [pixels.width(), pixels.height()].map((side) => Math.round(side * scale));
  const surface = Skia.Surface.Make(width, height);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(format === SaveFormat.PNG ? 'transparent' : 'black'));
  canvas.scale(scale, scale);
  canvas.drawImage(pixels, 0, 0);
  const snapshot = surface.makeImageSnapshot();
  const bytes = snapshot.encodeToBytes(ImageFormat[format.toUpperCase()], compress * 100);
  [snapshot, surface, pixels].forEach((native) => native.dispose());
  return Buffer.from(bytes);
}

const save = (image, options) =>
  phone.call(() => {
    const path = `${fs.CachesDirectoryPath}/ImageManipulator/${phone.calls}.${options.format}`;
    // Android's Bitmap.compress answers a full disk with `false`, which the library ignores.
    phone.disk.set(path, phone.isFull ? Buffer.alloc(0) : encode(image, options));
    return { uri: `file://${path}` };
  });

export const ImageManipulator = {
  manipulate: (image) =>
    sharedObject({
      renderAsync: () =>
        phone.call(() => sharedObject({ saveAsync: (options) => save(image, options) })),
    }),
};
