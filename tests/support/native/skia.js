/** Real Skia, through CanvasKit. Only the reading of a file is doubled. */

import * as types from '@shopify/react-native-skia/lib/commonjs/skia/types';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';

import { phone } from '../phone';

const Skia = JsiSkApi(global.CanvasKit);

Skia.Data.fromURI = (uri) =>
  phone.call(() => {
    const bytes = !uri.includes(' ') && phone.readUri(uri);
    return bytes ? Skia.Data.fromBytes(new Uint8Array(bytes)) : new Promise(() => {});
  });

module.exports = { ...types, Skia };
