import { StyleSheet, View } from 'react-native';

import { boxStyle } from '../../../../components/images/boxStyle';
import { ON_PHOTO } from '../../../../components/theme';
import { cornersOf } from '../../../../notebook/geometry/geometry';
import { Knob } from '../Knob';
import { onCanvas } from '../shown';

const KNOB = 14;
const SMALLEST_KNOB = 8;

/** @param {import('../tool').OverlayProps} props */
export function MaskOverlay({ side, selectedMaskId, shown, viewport }) {
  const selected = side.masks.find(({ id }) => id === selectedMaskId);
  if (!selected) {
    return null;
  }
  const rect = onCanvas(selected, shown, viewport);
  const size = Math.max(SMALLEST_KNOB, Math.min(KNOB, rect.w - 2, rect.h - 2));
  return (
    <>
      <View testID="selection" style={[styles.outline, boxStyle(rect)]} />
      {cornersOf(rect).map((corner, index) => (
        <Knob key={index} at={corner} size={size} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ outline: { borderWidth: 2, borderColor: ON_PHOTO.handle } });
