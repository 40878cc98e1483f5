import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { boxStyle } from './boxStyle';
import { PageImage } from './PageImage';
import { StoredImage } from './StoredImage';
import { Strokes } from './Strokes';
import { Path, Svg } from '../../device/views/nativeViews';
import { coversOf } from '../../notebook/geometry/geometry';
import { TAPE, tapeOver } from '../../notebook/images/tape';
import { strokesBeforeReveal } from '../../notebook/pages/hidden';

/** @import { PixelRect, Size } from '../../notebook/geometry/geometry' */
/** @import { Mask, SavedSide, Side } from '../../notebook/pages/sides' */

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
 * The page as it was written, through one rectangle.
 * @param {{ path: string, rect: PixelRect, size: Size }} props
 */
const Peephole = ({ path, rect, size }) => (
  <View collapsable={false} style={[styles.frame, boxStyle(rect)]}>
    <View style={boxStyle({ x: -rect.x, y: -rect.y, w: size.width, h: size.height })}>
      <StoredImage path={path} contentFit="fill" />
    </View>
  </View>
);

/**
 * A side, saved or in a draft, under its strokes and masks. They are siblings in one view, laid out
 * from the same numbers in the same render, so no load, resize or zoom can show one without the other.
 * Erased handwriting is in a file of its own, which is not opened before Reveal.
 *
 * @param {{ side: Side | SavedSide, size: Size, isRevealed?: boolean, liftedMasks?: Mask[], label?: string }} props
 *   Where one of `liftedMasks` lay, erased handwriting shows too.
 */
export function MaskedImage({ side, size, isRevealed = false, liftedMasks = [], label }) {
  const covers = isRevealed ? [] : coversOf(side.masks, side, size);
  const writtenPath = 'writtenPath' in side && side.writtenPath;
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
          {writtenPath &&
            (isRevealed ? (
              <StoredImage path={writtenPath} contentFit="fill" />
            ) : (
              coversOf(liftedMasks, side, size).map((rect, n) => (
                <Peephole key={liftedMasks[n].id} path={writtenPath} rect={rect} size={size} />
              ))
            ))}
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
