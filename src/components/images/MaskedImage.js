import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { boxStyle } from './boxStyle';
import { StoredImage } from './StoredImage';
import { coversOf, MASK_COLOUR, placementOf } from '../../notebook/images/geometry';

/** @import { Framing, PixelRect, Size, UnitRect } from '../../notebook/images/geometry' */

const Cover = memo((/** @type {PixelRect} */ rect) => (
  <View testID="mask" style={[styles.cover, boxStyle(rect)]} />
));

/**
 * An image under its masks. They are siblings in one view, laid out from the same numbers in the
 * same render, so no load, resize or zoom can show one without the other.
 *
 * @param {object} props
 * @param {string} props.path
 * @param {boolean} [props.isOriginal] The file is the whole original, to be cropped and turned here.
 * @param {Framing} props.framing
 * @param {UnitRect[]} props.masks
 * @param {Size} props.size
 * @param {string} [props.label]
 */
export function MaskedImage({ path, isOriginal, framing, masks, size, label }) {
  const placement = placementOf(framing, size);
  const placed = [boxStyle(placement), { transform: [{ rotate: `${placement.degrees}deg` }] }];

  return (
    <View collapsable={false} style={[styles.frame, size]}>
      <StoredImage
        path={path}
        label={label}
        contentFit="fill"
        style={isOriginal ? placed : undefined}
      >
        {coversOf(masks, framing, size).map((cover, index) => (
          <Cover key={index} {...cover} />
        ))}
      </StoredImage>
    </View>
  );
}

const styles = StyleSheet.create({
  // A right-to-left phone swaps left and right in layout, but not in a photograph.
  frame: { overflow: 'hidden', direction: 'ltr' },
  cover: { backgroundColor: MASK_COLOUR },
});
