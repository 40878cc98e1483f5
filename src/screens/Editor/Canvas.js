import { useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CORNERS, EDGES } from './dragging';
import { Handles, Shade } from './Handles';
import { framingFor, startCropDrag, startMaskDrag, toShown } from './tools';
import { useDrag } from './useDrag';
import { MaskedImage } from '../../components/images/MaskedImage';
import { useZoom } from '../../components/images/useZoom';
import { toFrame, viewportStyle } from '../../components/images/viewport';
import { ZoomButton } from '../../components/images/ZoomButton';
import { usePageLayout } from '../../components/layout/usePageLayout';
import { GUTTER, themedStyles } from '../../components/theme';
import { Gesture, GestureDetector } from '../../device/nativeViews';
import { fit, framedSize, toPixels, WHOLE } from '../../notebook/images/geometry';

/** @import { Selection } from './tools' */
/** @import { Side } from '../../notebook/items/sides' */

// Keeps the handles clear of the screen's edges, where the system's back gesture starts.
const MARGIN = 28;
// Above and below the photo, on a phone on its side.
const LOW_MARGIN = 12;
const WHEEL_PIXELS_TO_DOUBLE = 300;

/**
 * @param {object} props
 * @param {Side} props.side
 * @param {import('./tools').Tool} props.tool
 * @param {boolean} props.isA4
 * @param {Selection | null} props.selection
 * @param {(selection: Selection | null) => void} props.onSelect
 * @param {(side: Side) => void} props.onChange
 * @param {import('react').ReactNode} props.options The tool's controls, shown beside the zoom.
 */
export function Canvas({ side, tool, isA4, selection, onSelect, onChange, options }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const { isLow } = usePageLayout();
  const framing = framingFor(side, tool);
  const room = {
    width: Math.max(frame.width - 2 * MARGIN, 1),
    height: Math.max(frame.height - 2 * (isLow ? LOW_MARGIN : MARGIN), 1),
  };
  const shown = { framing, size: fit(framedSize(framing), room) };
  const { viewport, isZoomed, pinch, countPinches, zoomBy, resetZoom, toggleAt } = useZoom(
    shown.size,
    () => frame,
    isLow ? LOW_MARGIN : MARGIN,
  );

  // Another tool or a turn shows a different picture, where the old zoom means nothing.
  useLayoutEffect(resetZoom, [resetZoom, tool, side.turns]);

  const { pan, preview } = useDrag({
    viewport,
    countPinches,
    start(from) {
      const start = { side, shown, scale: viewport.scale, from, isA4, selection };
      const drag = tool === 'crop' ? startCropDrag(start) : startMaskDrag(start);
      onSelect(drag.selection);
      return drag;
    },
    commit: onChange,
  });
  const gesture = useMemo(() => Gesture.Simultaneous(pan, pinch), [pan, pinch]);

  const { crop, masks } = preview ?? side;
  const active = tool === 'crop' ? crop : masks.find(({ id }) => id === selection?.maskId);
  const outline = frame.width > 0 && active && toFrame(toShown(active, shown), viewport);
  const focus = outline || toPixels(WHOLE, frame);

  // A mouse cannot pinch. Phones never call this.
  const wheel = {
    /** @param {import('react').WheelEvent} event */
    onWheel({ deltaY, clientX, clientY, currentTarget }) {
      const { left, top } = currentTarget.getBoundingClientRect();
      zoomBy(2 ** (-deltaY / WHEEL_PIXELS_TO_DOUBLE), { x: clientX - left, y: clientY - top });
    },
  };

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          testID="canvas"
          collapsable={false}
          style={styles.canvas}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
          {...wheel}
        >
          <View style={viewportStyle(viewport)}>
            <MaskedImage
              isOriginal
              path={side.originalPath}
              label={t('editor.photo')}
              masks={masks}
              {...shown}
            />
          </View>
          {outline && tool === 'crop' && (
            <>
              <Shade image={toFrame(toPixels(WHOLE, shown.size), viewport)} crop={outline} />
              <Handles testID="crop" rect={outline} grips={[...CORNERS, ...EDGES]} size={20} />
            </>
          )}
          {outline && tool === 'mask' && (
            <Handles testID="selection" rect={outline} grips={CORNERS} size={14} />
          )}
        </View>
      </GestureDetector>
      <View style={styles.options}>
        <View style={styles.toolOptions}>{options}</View>
        <ZoomButton
          isZoomed={isZoomed}
          onPress={() => toggleAt({ x: focus.x + focus.w / 2, y: focus.y + focus.h / 2 })}
        />
      </View>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  canvas: { flex: 1, overflow: 'hidden', direction: 'ltr', backgroundColor: colours.tint },
  options: {
    flexDirection: 'row',
    alignItems: 'center',
    // Fixed: a drag selects its mask, which changes this row, and the canvas must not move under it.
    height: 60,
    paddingStart: GUTTER,
    paddingEnd: 8,
  },
  toolOptions: { flex: 1 },
}));
