import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { boxStyle } from './boxStyle';
import { PageImage } from './PageImage';
import { StoredImage } from './StoredImage';
import { Strokes } from './Strokes';
import { Path, Svg } from '../../device/nativeViews';
import { coversOf } from '../../notebook/images/geometry';
import { strokesBeforeReveal } from '../../notebook/images/hidden';
import { TAPE, tapeOver } from '../../notebook/images/tape';

/** @import { PixelRect, Size } from '../../notebook/images/geometry' */
/** @import { SavedSide, Side } from '../../notebook/items/sides' */

const Cover = memo((/** @type {PixelRect} */ rect) => (
  <View testID="mask" style={[styles.cover, boxStyle(rect)]} />
));

/**
 * Plain views do the hiding, and the torn edges around them are only a look.
 * @param {{ covers: PixelRect[], size: Size }} props
 */
function Tapes({ covers, size }) {
  return (
    <>
      <View aria-hidden style={styles.edges}>
        <Svg {...size}>
          {covers.map((cover, index) => (
            <Path
              key={index}
              d={tapeOver(cover, 1)}
              fill="none"
              stroke={TAPE.edge}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
          ))}
          {covers.map((cover, index) => (
            <Path key={index} d={tapeOver(cover, 1)} fill={TAPE.colour} />
          ))}
        </Svg>
      </View>
      {covers.map((cover, index) => (
        <Cover key={index} {...cover} />
      ))}
    </>
  );
}

/**
 * A side, saved or in a draft, under its strokes and masks. They are siblings in one view, laid out
 * from the same numbers in the same render, so no load, resize or zoom can show one without the other.
 * Erased handwriting is in a file of its own, which is not opened before Reveal.
 *
 * @param {{ side: Side | SavedSide, size: Size, isRevealed?: boolean, label?: string }} props
 */
export function MaskedImage({ side, size, isRevealed = false, label }) {
  const covers = isRevealed ? [] : coversOf(side.masks, side, size);
  const marks = (
    <>
      <Strokes
        strokes={isRevealed ? side.strokes : strokesBeforeReveal(side)}
        framing={side}
        size={size}
      />
      {covers.length > 0 && <Tapes covers={covers} size={size} />}
    </>
  );

  return (
    <View collapsable={false} style={[styles.frame, size]}>
      {'editedPath' in side ? (
        <StoredImage path={side.editedPath} label={label} contentFit="fill">
          {isRevealed && side.writtenPath && (
            <StoredImage path={side.writtenPath} contentFit="fill" />
          )}
          {marks}
        </StoredImage>
      ) : (
        <PageImage side={side} size={size} label={label}>
          {marks}
        </PageImage>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A right-to-left phone swaps left and right in layout, but not in a photograph.
  frame: { overflow: 'hidden', direction: 'ltr' },
  edges: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  cover: { backgroundColor: TAPE.colour },
});
