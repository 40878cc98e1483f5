import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { boxStyle } from './boxStyle';
import { MaskedImage } from './MaskedImage';
import { useZoom } from './useZoom';
import { isWithin, toFrame, viewportStyle } from './viewport';
import { ZoomButton } from './ZoomButton';
import { Gesture, GestureDetector } from '../../device/nativeViews';
import { fit, framedSize, toPixels } from '../../notebook/images/geometry';
import { hiddenArea } from '../../notebook/images/hidden';
import { useKeptInView, useScrollBy } from '../layout/ScrollingPage';
import { usePageLayout } from '../layout/usePageLayout';
import { GUTTER, themedStyles } from '../theme';

const SHARE_OF_WINDOW_HEIGHT = 0.62;

/** The room for an image on a page. */
function useRoom() {
  const { isLow, bodyWidth, height } = usePageLayout();
  return {
    width: bodyWidth - 2 * GUTTER,
    height: isLow ? height - 2 * GUTTER : height * SHARE_OF_WINDOW_HEIGHT,
  };
}

/**
 * A saved image that zooms in place, by pinch, double tap or button. When its masks come off, what
 * they hid is brought into sight.
 * @param {{ side: import('../../notebook/items/sides').SavedSide, isMasked: boolean, label: string }} props
 */
export function ZoomableImage({ side, isMasked, label }) {
  const styles = useStyles();
  const room = useRoom();
  const scrollBy = useScrollBy();
  const size = fit(framedSize(side), room);
  /** @param {number} scale A question is often a thin strip, so the frame grows with the zoom. */
  const frameAt = (scale) => ({ ...room, height: Math.min(size.height * scale, room.height) });
  const { viewport, isZoomed, pinch, panBy, resetZoom, toggleAt } = useZoom(size, frameAt, 0);
  const frame = frameAt(viewport.scale);

  const area = useMemo(() => hiddenArea(side), [side]);
  const answer = area && toFrame(toPixels(area, size), viewport);
  const answerRef = useKeptInView(!isMasked && answer !== null);
  const [wasMasked, setWasMasked] = useState(isMasked);
  if (isMasked !== wasMasked) {
    setWasMasked(isMasked);
    if (!isMasked && answer && !isWithin(answer, frame)) {
      resetZoom();
    }
  }

  const gesture = useMemo(() => {
    // A finger on the image scrolls the page until it is zoomed, and again from its edge.
    const pan = Gesture.Pan()
      .runOnJS(true)
      .enabled(isZoomed)
      .maxPointers(1)
      .onChange(({ changeX, changeY }) => scrollBy(-panBy({ x: changeX, y: changeY }).y));
    const doubleTap = Gesture.Tap().runOnJS(true).numberOfTaps(2).maxDistance(12).onStart(toggleAt);
    return Gesture.Simultaneous(pinch, pan, doubleTap);
  }, [isZoomed, pinch, panBy, scrollBy, toggleAt]);

  return (
    <View style={styles.figure}>
      <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-y'}>
        <View collapsable={false} style={[styles.frame, frame]}>
          {answer && <View ref={answerRef} collapsable={false} style={boxStyle(answer)} />}
          <View style={viewportStyle(viewport)}>
            <MaskedImage side={side} isRevealed={!isMasked} size={size} label={label} />
          </View>
        </View>
      </GestureDetector>
      <ZoomButton isZoomed={isZoomed} onPress={() => toggleAt({ x: 0, y: 0 })} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  figure: { alignSelf: 'center', alignItems: 'flex-end' },
  frame: {
    overflow: 'hidden',
    direction: 'ltr',
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colours.rule,
    backgroundColor: colours.tint,
  },
}));
