import { StyleSheet, View } from 'react-native';

import { cornersIn } from './corners';
import { PageImage } from '../../../../components/images/PageImage';
import { viewportStyle } from '../../../../components/images/viewport';
import { ON_PHOTO } from '../../../../components/theme';
import { Path, Svg } from '../../../../device/views/nativeViews';
import { Masks } from '../../Masks';
import { Knob } from '../Knob';
import { asRect, onCanvas, toShown } from '../shown';

/** @import { Point } from '../../../../notebook/geometry/geometry' */
/** @import { OverlayProps } from '../tool' */

const LENS = 112;
const LENS_INSET = 12;
const MAGNIFICATION = 2.5;

/** @param {Point[]} points */
const outlineOf = (points) => `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}z`;

/**
 * Shows what is under the finger, at the top of the canvas on the other side.
 * @param {Pick<OverlayProps, 'shown' | 'viewport' | 'frame' | 'coveredIds'> & { corners: Point[], held: number }} props
 */
function Magnifier({ shown, viewport, frame, coveredIds, corners, held }) {
  const scale = viewport.scale * MAGNIFICATION;
  const { x, y } = toShown(asRect(corners[held]), shown);
  const lens = { scale, x: LENS / 2 - x * scale, y: LENS / 2 - y * scale };
  const isHeldOnLeft = viewport.x + x * viewport.scale < frame.width / 2;
  const left = isHeldOnLeft ? frame.width - LENS - LENS_INSET : LENS_INSET;

  return (
    <View testID="magnifier" style={[styles.lens, { left }]}>
      <View style={[viewportStyle(lens), shown.size]}>
        <PageImage side={shown.framing} size={shown.size} />
      </View>
      <Masks
        masks={shown.framing.masks}
        {...{ coveredIds, shown }}
        viewport={lens}
        window={{ x: 0, y: 0, w: LENS, h: LENS }}
      />
      <View style={StyleSheet.absoluteFill}>
        <Svg width={LENS} height={LENS}>
          <Path
            d={outlineOf(corners.map((corner) => onCanvas(asRect(corner), shown, lens)))}
            fill="none"
            stroke={ON_PHOTO.handle}
            strokeWidth={2}
          />
        </Svg>
      </View>
      <View style={styles.rim} />
    </View>
  );
}

/** @param {OverlayProps} props */
export function StraightenOverlay(props) {
  const { shown, viewport, frame, coveredIds, heldCorner } = props;
  const corners = cornersIn(props);
  if (!corners) {
    return null;
  }
  const places = corners.map((corner) => onCanvas(asRect(corner), shown, viewport));
  const outside = `M0 0H${frame.width}V${frame.height}H0z${outlineOf(places)}`;

  return (
    <>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={frame.width} height={frame.height}>
          <Path d={outside} fill={ON_PHOTO.shade} fillRule="evenodd" />
          <Path d={outlineOf(places)} fill="none" stroke={ON_PHOTO.handle} strokeWidth={2} />
        </Svg>
      </View>
      {places.map((place, index) => (
        <Knob key={index} at={place} size={22} />
      ))}
      {heldCorner !== undefined && (
        <Magnifier {...{ shown, viewport, frame, coveredIds, corners }} held={heldCorner} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lens: {
    position: 'absolute',
    top: LENS_INSET,
    width: LENS,
    height: LENS,
    overflow: 'hidden',
    borderRadius: LENS / 2,
    backgroundColor: ON_PHOTO.canvas,
  },
  rim: {
    ...StyleSheet.absoluteFill,
    borderWidth: 3,
    borderRadius: LENS / 2,
    borderColor: ON_PHOTO.handle,
  },
});
