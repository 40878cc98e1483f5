import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { onCanvas } from './tools/shown';
import { boxStyle } from '../../components/images/boxStyle';
import { ON_PHOTO } from '../../components/theme';
import { growBox, overlap } from '../../notebook/geometry/geometry';
import { TAPE } from '../../notebook/images/tape';

/** @import { Shown } from './tools/tool' */
/** @import { Viewport } from '../../components/images/viewport' */
/** @import { PixelRect } from '../../notebook/geometry/geometry' */

const Tape = memo((/** @type {PixelRect & { isOpaque: boolean }} */ { isOpaque, ...rect }) => (
  <View
    testID={isOpaque ? 'mask' : 'clear mask'}
    style={[styles.tape, isOpaque && styles.opaque, boxStyle(rect)]}
  />
));

/**
 * Masks on the canvas. They show through, but for those of `coveredIds`.
 * @param {object} props
 * @param {import('../../notebook/pages/sides').Mask[]} props.masks
 * @param {Set<string>} props.coveredIds
 * @param {Shown} props.shown
 * @param {Viewport} props.viewport
 * @param {PixelRect} props.window What they are cut to.
 */
export const Masks = ({ masks, coveredIds, shown, viewport, window }) =>
  masks.map((mask) => {
    const isOpaque = coveredIds.has(mask.id);
    // Scaling smears ink into the next point.
    const spread = Number(isOpaque);
    const rect = overlap(growBox(onCanvas(mask, shown, viewport), spread, spread), window);
    return rect && <Tape key={mask.id} isOpaque={isOpaque} {...rect} />;
  });

const styles = StyleSheet.create({
  tape: { borderWidth: 1, borderColor: TAPE.edge, backgroundColor: ON_PHOTO.clearTape },
  opaque: { backgroundColor: TAPE.colour },
});
