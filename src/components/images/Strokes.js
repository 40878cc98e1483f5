import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { boxStyle } from './boxStyle';
import { UNZOOMED } from './viewport';
import { Path, Svg } from '../../device/views/nativeViews';
import { framedSize, pageToPixels, toPixels, WHOLE } from '../../notebook/geometry/geometry';
import { opacityOf, pathOf } from '../../notebook/geometry/strokes';

/** @import { Viewport } from './viewport' */
/** @import { Framing, PixelRect, Size } from '../../notebook/geometry/geometry' */
/** @import { Stroke } from '../../notebook/geometry/strokes' */

export const StrokeLine = memo(
  /** @param {{ stroke: Stroke, matrix: number[], colour?: string, fade?: number }} props */
  function OneLine({ stroke, matrix, colour = stroke.colour, fade = 1 }) {
    return (
      <Path
        testID="stroke"
        d={pathOf(stroke, matrix)}
        fill="none"
        stroke={colour}
        strokeWidth={stroke.width}
        strokeOpacity={opacityOf(stroke) * fade}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    );
  },
);

/**
 * Pen strokes over an image. Zoom moves the view box instead of scaling the view, so that lines
 * stay sharp and no path is made again.
 *
 * @param {object} props
 * @param {Stroke[]} props.strokes
 * @param {Framing} props.framing
 * @param {Size} props.size The image's, unzoomed.
 * @param {Viewport} [props.viewport]
 * @param {PixelRect} [props.window] The part of the parent to draw in. By default, the image.
 * @param {number} [props.hiddenOpacity] For strokes that are hidden until Reveal.
 */
export function Strokes({
  strokes,
  framing: { width, height, corners, crop, turns },
  size,
  viewport = UNZOOMED,
  window = toPixels(WHOLE, size),
  hiddenOpacity = 1,
}) {
  const { matrix, pixels } = useMemo(() => {
    const framing = { width, height, corners, crop, turns };
    return { matrix: pageToPixels(framing, framedSize(framing)), pixels: framedSize(framing) };
  }, [width, height, corners, crop, turns]);
  const lines = useMemo(
    () =>
      strokes.map((stroke) => (
        <StrokeLine
          key={stroke.id}
          stroke={stroke}
          matrix={matrix}
          fade={stroke.isHidden ? hiddenOpacity : 1}
        />
      )),
    [strokes, matrix, hiddenOpacity],
  );

  const scale = pixels.width / (size.width * viewport.scale);
  const viewBox = [window.x - viewport.x, window.y - viewport.y, window.w, window.h];
  return (
    strokes.length > 0 && (
      <View aria-hidden style={[styles.layer, boxStyle(window)]}>
        <Svg width={window.w} height={window.h} viewBox={viewBox.map((n) => n * scale).join(' ')}>
          {lines}
        </Svg>
      </View>
    )
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
