import { StyleSheet, View } from 'react-native';

import { isUncropped } from './startCropDrag';
import { boxStyle } from '../../../../components/images/boxStyle';
import { ON_PHOTO } from '../../../../components/theme';
import { Glyph } from '../../../../device/views/nativeViews';
import { growBox, overlap, toPixels, WHOLE } from '../../../../notebook/geometry/geometry';
import { carryRect } from '../../../../notebook/pages/straightening';
import { CORNERS, EDGES, handleOf } from '../dragging';
import { onCanvas } from '../shown';

/** @import { PixelRect } from '../../../../notebook/geometry/geometry' */

const ARM = 20;
const THICKNESS = 3;

/**
 * Darkens what the crop cuts off.
 * @param {{ canvas: PixelRect, crop: PixelRect }} props
 */
function Shade({ canvas, crop }) {
  const [right, bottom] = [crop.x + crop.w, crop.y + crop.h];
  return [
    { ...canvas, h: crop.y - canvas.y },
    { ...canvas, y: bottom, h: canvas.y + canvas.h - bottom },
    { ...crop, x: canvas.x, w: crop.x - canvas.x },
    { ...crop, x: right, w: canvas.x + canvas.w - right },
  ].map((rect, index) =>
    rect.w > 0 && rect.h > 0 ? <View key={index} style={[styles.shade, boxStyle(rect)]} /> : null,
  );
}

/**
 * Brackets on the corners, and a bar on each edge that has room for one. They lie outside the crop,
 * on the dark, and only show where to take hold: the drag does its own hit-testing.
 * @param {{ crop: PixelRect, hasBars: boolean }} props
 */
function Brackets({ crop, hasBars }) {
  const outer = growBox(crop, THICKNESS + 1, THICKNESS + 1);
  const [w, h] = [outer.w, outer.h].map((length) => Math.min(ARM, length / 3));
  const bars = EDGES.filter((edge) => hasBars && (edge.x === 0 ? crop.w : crop.h) > 4 * ARM);
  const pieces = [
    ...CORNERS.flatMap((grip) => [
      { grip, w, h: THICKNESS },
      { grip, w: THICKNESS, h },
    ]),
    ...bars.map((grip) => ({ grip, w: grip.x ? THICKNESS : ARM, h: grip.y ? THICKNESS : ARM })),
  ];
  return pieces.map(({ grip, ...piece }, index) => {
    const at = handleOf({ ...outer, w: outer.w - piece.w, h: outer.h - piece.h }, grip);
    return (
      <View key={index} testID="handle" style={[styles.bracket, boxStyle({ ...at, ...piece })]} />
    );
  });
}

/** @param {import('../tool').OverlayProps} props */
export function CropOverlay({ side, isA4, shown, viewport, frame, earlierCuts }) {
  const crop = onCanvas(side.crop, shown, viewport);
  const earlier = earlierCuts.flatMap((each) => {
    const isHere = each.originalPath === side.originalPath;
    const rect = isHere && each.crop && carryRect(each.crop, each.corners, side.corners);
    return (rect && overlap(rect, WHOLE)) || [];
  });

  return (
    <>
      {earlier.map((rect, index) => (
        <View
          key={index}
          testID="earlier crop"
          style={[styles.earlier, boxStyle(onCanvas(rect, shown, viewport))]}
        >
          <Glyph aria-hidden name="check" size={14} color={ON_PHOTO.line} style={styles.tick} />
        </View>
      ))}
      <Shade canvas={toPixels(WHOLE, frame)} crop={crop} />
      <View testID="crop" style={[styles.outline, boxStyle(crop)]} />
      <Brackets crop={crop} hasBars={!isUncropped({ side, isA4 })} />
    </>
  );
}

const styles = StyleSheet.create({
  shade: { backgroundColor: ON_PHOTO.shade },
  outline: { borderWidth: 1, borderColor: ON_PHOTO.line },
  bracket: { backgroundColor: ON_PHOTO.line },
  earlier: {
    alignItems: 'flex-end',
    overflow: 'hidden',
    borderWidth: 1.5,
    borderColor: ON_PHOTO.handle,
    backgroundColor: ON_PHOTO.handleTint,
  },
  tick: { padding: 1, backgroundColor: ON_PHOTO.handle },
});
