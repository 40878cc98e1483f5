/** Real Skia, through CanvasKit. Only the reading of a file and the system's fonts are doubled. */

import { readFileSync } from 'node:fs';

import * as types from '@shopify/react-native-skia/lib/commonjs/skia/types';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';

import { phone } from '../phone';

const Skia = JsiSkApi(global.CanvasKit);

Skia.Data.fromURI = (uri) =>
  phone.call(() => {
    const bytes = !uri.includes(' ') && phone.readUri(uri);
    return bytes ? Skia.Data.fromBytes(new Uint8Array(bytes)) : new Promise(() => {});
  });

let systemFonts;

/** Latin, Greek, Cyrillic and some maths signs. Other scripts are left to the browser's tests. */
function loadSystemFonts() {
  const fonts = Skia.TypefaceFontProvider.Make();
  for (const weight of ['Regular', 'Bold']) {
    const file = require.resolve(`pdfjs-dist/standard_fonts/LiberationSans-${weight}.ttf`);
    fonts.ref.registerFont(new Uint8Array(readFileSync(file)), 'sans-serif');
  }
  return fonts;
}

const makeBuilder = Skia.ParagraphBuilder.Make.bind(Skia.ParagraphBuilder);
// The phones' builder has no `dispose`, though its type does.
Skia.ParagraphBuilder.Make = (style) =>
  Object.assign(makeBuilder(style, (systemFonts ??= loadSystemFonts())), { dispose: undefined });

module.exports = { ...types, Skia };
