import { StyleSheet, View } from 'react-native';

import { boxStyle } from '../../../components/images/boxStyle';
import { ON_PHOTO } from '../../../components/theme';

/**
 * A round handle. It only shows where to take hold: the drag does its own hit-testing.
 * @param {{ at: import('../../../notebook/geometry/geometry').Point, size: number }} props
 */
export const Knob = ({ at, size }) => (
  <View
    testID="handle"
    style={[styles.knob, boxStyle({ x: at.x - size / 2, y: at.y - size / 2, w: size, h: size })]}
  />
);

const styles = StyleSheet.create({
  knob: {
    borderWidth: 2,
    borderRadius: 12,
    borderColor: ON_PHOTO.line,
    backgroundColor: ON_PHOTO.handle,
  },
});
