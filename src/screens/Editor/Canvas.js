import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Masks } from './Masks';
import { BrushMarks } from './tools/brush/BrushMarks';
import { BrushStatus } from './tools/brush/BrushStatus';
import { toShown } from './tools/shown';
import { TOOLS } from './tools/tools';
import { boxStyle } from '../../components/images/boxStyle';
import { PageImage } from '../../components/images/PageImage';
import { Strokes } from '../../components/images/Strokes';
import { useDrag } from '../../components/images/useDrag';
import { toFrame, viewportStyle } from '../../components/images/viewport';
import { ON_PHOTO } from '../../components/theme';
import { Gesture, GestureDetector } from '../../device/views/nativeViews';
import { overlap, toPixels, WHOLE } from '../../notebook/geometry/geometry';
import { asWritten } from '../../notebook/pages/hidden';

/** @import { Edit, State, Tool } from './tools/tool' */

const WHEEL_PIXELS_TO_DOUBLE = 300;
const HIDDEN_STROKE_OPACITY = 0.5;

const Photo = memo(PageImage);

/**
 * The image with its strokes and masks, and the tool's overlay. Only the image is scaled by the
 * zoom: the rest is laid out in the canvas's own points, and so stays sharp.
 *
 * @param {object} props
 * @param {State} props.state
 * @param {Tool} props.tool
 * @param {import('./useView').CanvasView} props.view
 * @param {import('../../notebook/drafts/drafts').EarlierCut[]} props.earlierCuts
 * @param {boolean} props.isWrittenAroundCrop Only what has been cropped shows as erased.
 * @param {import('./tools/brush/useErasing').Erasing} props.erasing
 * @param {(edit: Edit) => void} props.onEdit
 */
export function Canvas({ state, tool, view, earlierCuts, isWrittenAroundCrop, erasing, onEdit }) {
  const { t } = useTranslation();
  const { shown, viewport, frame, pinch } = view;
  const { gesture: drag, preview } = useDrag({
    viewport,
    countPinches: view.countPinches,
    start: (from) => tool.startDrag({ ...state, shown, scale: viewport.scale, from }),
    commit: onEdit,
  });
  const gesture = useMemo(() => Gesture.Simultaneous(drag, pinch), [drag, pinch]);

  const { masks, strokes } = preview?.side ?? shown.framing;
  const { coveredIds } = state;
  const shownStrokes = useMemo(
    () => strokes.filter(({ id }) => !coveredIds.has(id)),
    [strokes, coveredIds],
  );
  const written = useMemo(() => asWritten(shown.framing), [shown.framing]);
  const { crop } = preview?.side ?? state.side;
  const erasedPart = isWrittenAroundCrop && crop.w * crop.h < 1 && toShown(crop, shown);
  const image = toFrame(toPixels(WHOLE, shown.size), viewport);
  const window = overlap(image, toPixels(WHOLE, frame));
  const ink = window && { ...shown, viewport, window, hiddenOpacity: HIDDEN_STROKE_OPACITY };

  // A mouse cannot pinch. Phones never call this.
  const wheel = {
    /** @param {import('react').WheelEvent} event */
    onWheel({ deltaY, clientX, clientY, currentTarget }) {
      const { left, top } = currentTarget.getBoundingClientRect();
      view.zoomBy(2 ** (-deltaY / WHEEL_PIXELS_TO_DOUBLE), { x: clientX - left, y: clientY - top });
    },
  };

  return (
    <View style={styles.stage}>
      <GestureDetector gesture={gesture}>
        <View
          testID="canvas"
          collapsable={false}
          style={styles.canvas}
          onLayout={({ nativeEvent: { layout } }) =>
            view.setFrame({ width: layout.width, height: layout.height })
          }
          {...wheel}
        >
          <View collapsable={false} style={[styles.photo, boxStyle(image)]}>
            <View style={[viewportStyle({ ...viewport, x: 0, y: 0 }), shown.size]}>
              <Photo
                side={state.isComparing || isWrittenAroundCrop ? written : shown.framing}
                size={shown.size}
                zoom={viewport.scale}
                label={t('editor.photo')}
              />
              {erasedPart && (
                <View aria-hidden collapsable={false} style={[styles.photo, boxStyle(erasedPart)]}>
                  <View
                    style={boxStyle({
                      ...toPixels(WHOLE, shown.size),
                      x: -erasedPart.x,
                      y: -erasedPart.y,
                    })}
                  >
                    <Photo side={shown.framing} size={shown.size} zoom={viewport.scale} />
                  </View>
                </View>
              )}
            </View>
          </View>
          {ink && (
            <>
              <Strokes {...ink} strokes={shownStrokes} />
              {/* On a layer of its own, so that a move draws one line again and not all. */}
              {preview?.liveStroke && <Strokes {...ink} strokes={[preview.liveStroke]} />}
              <Masks {...{ masks, coveredIds, shown, viewport, window }} />
              <BrushMarks
                {...{ shown, viewport, window }}
                strokes={erasing.waiting.concat(preview?.brushStroke ?? [])}
                outcome={erasing.outcome}
              />
              {tool.Overlay && (
                <tool.Overlay
                  {...state}
                  {...preview}
                  {...{ shown, viewport, frame, earlierCuts }}
                />
              )}
            </>
          )}
        </View>
      </GestureDetector>
      <BrushStatus erasing={erasing} mode={tool === TOOLS.brush ? state.brush.mode : null} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  canvas: { flex: 1, overflow: 'hidden', direction: 'ltr', backgroundColor: ON_PHOTO.canvas },
  photo: { overflow: 'hidden' },
});
