import { StyleSheet, View } from 'react-native';

import { handleOf } from './dragging';
import { boxStyle } from '../../components/images/boxStyle';
import { ON_PHOTO } from '../../components/theme';

/** @import { PixelRect } from '../../notebook/images/geometry' */

/**
 * A rectangle's outline and handles. They only show where to take hold: the canvas does the
 * hit-testing, with a thumb's reach around each.
 *
 * @param {{ rect: PixelRect, grips: import('./dragging').Grip[], size: number, testID: string }} props
 */
export function Handles({ rect, grips, size, testID }) {
  return (
    <>
      <View testID={testID} style={[styles.outline, boxStyle(rect)]} />
      {grips
        .map((grip) => handleOf(rect, grip))
        .map(({ x, y }, index) => (
          <View
            key={index}
            style={[
              styles.handle,
              boxStyle({ x: x - size / 2, y: y - size / 2, w: size, h: size }),
            ]}
          />
        ))}
    </>
  );
}

/**
 * Darkens what the crop cuts off.
 * @param {{ image: PixelRect, crop: PixelRect }} props
 */
export function Shade({ image, crop }) {
  const [right, bottom] = [crop.x + crop.w, crop.y + crop.h];
  return [
    { ...image, h: crop.y - image.y },
    { ...image, y: bottom, h: image.y + image.h - bottom },
    { ...crop, x: image.x, w: crop.x - image.x },
    { ...crop, x: right, w: image.x + image.w - right },
  ].map((rect, index) =>
    rect.w > 0 && rect.h > 0 ? <View key={index} style={[styles.shade, boxStyle(rect)]} /> : null,
  );
}

const styles = StyleSheet.create({
  outline: { borderWidth: 2, borderColor: ON_PHOTO.handle },
  handle: {
    borderWidth: 2,
    borderRadius: 12,
    borderColor: ON_PHOTO.line,
    backgroundColor: ON_PHOTO.handle,
  },
  shade: { backgroundColor: ON_PHOTO.shade },
});
