import { useEffect, useMemo, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { boxStyle } from '../../../../components/images/boxStyle';
import { toFrame } from '../../../../components/images/viewport';
import { Path, Svg } from '../../../../device/views/nativeViews';
import { pageToPixels, toPixels, WHOLE } from '../../../../notebook/geometry/geometry';
import { chainMaps, inverse, ontoBox } from '../../../../notebook/geometry/perspective';
import { pathOf } from '../../../../notebook/geometry/strokes';
import { pageToOriginal } from '../../../../notebook/pages/straightening';
import { pixelsInPoint } from '../startLine';

/** @import { Outcome } from './useErasing' */
/** @import { Shown } from '../tool' */
/** @import { Viewport } from '../../../../components/images/viewport' */
/** @import { BrushStroke } from '../../../../notebook/pages/erasure' */
/** @import { PixelRect } from '../../../../notebook/geometry/geometry' */

/**
 * How to draw on the canvas what is kept in the original's space.
 * @typedef {{ matrix: number[], pointsInPixel: number, window: PixelRect }} Projection
 */

// No pen that a pupil or a teacher uses has these colours.
const GOING = '#D81BE0';
const RETURNING = '#00A88F';
const TRACE_SHOWN_MS = 600;
const TRACE_FADES_MS = 300;

/** @param {BrushStroke} stroke */
const colourOf = ({ mode }) => (mode === 'restore' ? RETURNING : GOING);

const PEN = /** @type {const} */ ({
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
});

/**
 * Shows for a moment what a stroke changed, so that a lost sign catches the eye.
 * @param {{ outcome: Outcome, projection: Projection, photoHeight: number }} props
 */
function Traces({ outcome: { stroke, traces }, projection, photoHeight }) {
  const { matrix, pointsInPixel, window } = projection;
  const [opacity] = useState(() => new Animated.Value(0.7));
  const [hasFaded, setHasFaded] = useState(false);
  useEffect(() => {
    const timing = { delay: TRACE_SHOWN_MS, duration: TRACE_FADES_MS, useNativeDriver: false };
    const fading = Animated.timing(opacity, { toValue: 0, ...timing });
    fading.start(({ finished }) => finished && setHasFaded(true));
    return () => fading.stop();
  }, [opacity]);

  const shown = hasFaded ? null : traces;
  const path = useMemo(
    () =>
      shown
        ?.map(({ x, y, w, h }) => pathOf({ points: [x, y + h / 2, x + w, y + h / 2] }, matrix))
        .join(''),
    [shown, matrix],
  );
  return shown?.length ? (
    <Animated.View testID="traces" style={[StyleSheet.absoluteFill, { opacity }]}>
      <Svg width={window.w} height={window.h}>
        <Path
          {...PEN}
          d={path}
          stroke={colourOf(stroke)}
          strokeWidth={1.2 * shown[0].h * photoHeight * pointsInPixel}
        />
      </Svg>
    </Animated.View>
  ) : null;
}

/**
 * The brush's paint until it takes effect, and then what it changed.
 * @param {object} props
 * @param {BrushStroke[]} props.strokes
 * @param {Outcome | null} props.outcome
 * @param {Shown} props.shown
 * @param {Viewport} props.viewport
 * @param {PixelRect} props.window The part of the canvas that the image fills.
 */
export function BrushMarks({ strokes, outcome, shown, viewport, window }) {
  const { framing } = shown;
  const { x, y, w, h } = toFrame(toPixels(WHOLE, shown.size), viewport);
  const [left, top] = [x - window.x, y - window.y];
  const matrix = useMemo(
    () =>
      chainMaps(
        inverse(pageToOriginal(framing.corners)),
        pageToPixels(framing, { width: 1, height: 1 }),
        ontoBox({ x: left, y: top, w, h }),
      ),
    [framing, left, top, w, h],
  );
  const pointsInPixel = viewport.scale / pixelsInPoint(shown);
  const painted = strokes.filter(({ mode }) => mode !== 'eraseAll');

  return (
    <View aria-hidden style={[styles.layer, boxStyle(window)]}>
      {painted.length > 0 && (
        <Svg width={window.w} height={window.h}>
          {painted.map((stroke) => (
            <Path
              key={stroke.id}
              {...PEN}
              d={pathOf(stroke, matrix)}
              stroke={colourOf(stroke)}
              strokeWidth={stroke.width * pointsInPixel}
              strokeOpacity={0.3}
            />
          ))}
        </Svg>
      )}
      {outcome && (
        <Traces
          key={outcome.stroke.id}
          outcome={outcome}
          projection={{ matrix, pointsInPixel, window }}
          photoHeight={framing.height}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
