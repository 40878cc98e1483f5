import { FontWeight, Skia, TextAlign, TextDirection } from '@shopify/react-native-skia';

/** @import { SkParagraph, SkParagraphBuilder, SkSurface } from '@shopify/react-native-skia' */
/** @import { Lettering, Phrase } from '../../notebook/print/lettering' */

// Wide enough that no phrase wraps.
const ENDLESS = 1e5;

/**
 * One for each direction. A builder cannot be disposed of, and remembers the fonts that it has found.
 * @type {Partial<Record<TextDirection, SkParagraphBuilder>>}
 */
const builders = {};

/**
 * Only a paragraph falls back to the system's other fonts, and joins and orders letters.
 * @template T
 * @param {Phrase} phrase
 * @param {(paragraph: SkParagraph) => T} work
 */
function withParagraph({ text, size, isBold, isRightToLeft, colour }, work) {
  const textDirection = isRightToLeft ? TextDirection.RTL : TextDirection.LTR;
  const builder = (builders[textDirection] ??= Skia.ParagraphBuilder.Make({
    textAlign: TextAlign.Left,
    textDirection,
  }));
  builder.reset();
  builder.pushStyle({
    color: Skia.Color(colour),
    // For iOS, and for Android.
    fontFamilies: ['Helvetica', 'sans-serif'],
    fontSize: size,
    fontStyle: { weight: isBold ? FontWeight.Bold : FontWeight.Normal },
  });
  builder.addText(text);
  const paragraph = builder.build();
  try {
    paragraph.layout(ENDLESS);
    return work(paragraph);
  } finally {
    paragraph.dispose();
  }
}

/** @type {SkSurface | null} */
let sharedSurface = null;

/**
 * One surface serves every phrase, since each would outlive its disposal.
 * @param {{ width: number, height: number }} size
 */
function surfaceFor(size) {
  const [width, height] = [sharedSurface?.width() ?? 0, sharedSurface?.height() ?? 0];
  if (width < size.width || height < size.height) {
    sharedSurface?.dispose();
    sharedSurface = Skia.Surface.Make(Math.max(width, size.width), Math.max(height, size.height));
  }
  if (!sharedSurface) {
    throw new Error('No memory for the text');
  }
  return sharedSurface;
}

/** @type {Lettering} */
export const lettering = {
  measure: (phrase) => withParagraph(phrase, (paragraph) => paragraph.getMaxIntrinsicWidth()),

  draw(phrase, size, { x, baseline }) {
    const surface = surfaceFor(size);
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    withParagraph(phrase, (paragraph) =>
      paragraph.paint(canvas, x, baseline - (paragraph.getLineMetrics()[0]?.baseline ?? 0)),
    );
    const image = surface.makeImageSnapshot(Skia.XYWHRect(0, 0, size.width, size.height));
    return { ...size, native: image, dispose: () => image.dispose() };
  },
};
