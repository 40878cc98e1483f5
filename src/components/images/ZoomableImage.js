import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fit, framedSize } from '../../notebook/images/geometry';
import { GUTTER, MAX_WIDTH, themedStyles } from '../theme';
import { MaskedImage } from './MaskedImage';
import { useZoom } from './useZoom';
import { viewportStyle } from './viewport';
import { ZoomButton } from './ZoomButton';

const SHARE_OF_WINDOW_HEIGHT = 0.62;

/** The room for an image on a page. Worked out, since measuring would cost each item a frame. */
function useRoom() {
  const window = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return {
    width: Math.min(window.width, MAX_WIDTH) - left - right - 2 * GUTTER,
    height: window.height * SHARE_OF_WINDOW_HEIGHT,
  };
}

/**
 * A saved image that zooms in place, by pinch, double tap or button.
 * @param {{ side: import('../../notebook/items/sides').SavedSide, isMasked: boolean, label: string }} props
 */
export function ZoomableImage({ side, isMasked, label }) {
  const styles = useStyles();
  const room = useRoom();
  const size = fit(framedSize(side), room);
  /** @param {number} scale A question is often a thin strip, so the frame grows with the zoom. */
  const frameAt = (scale) => ({ ...room, height: Math.min(size.height * scale, room.height) });
  const { viewport, isZoomed, pinch, zoomBy, toggleAt } = useZoom(size, frameAt, 0);

  const gesture = useMemo(() => {
    // Until it is zoomed, a finger on the image scrolls the page.
    const pan = Gesture.Pan()
      .runOnJS(true)
      .enabled(isZoomed)
      .maxPointers(1)
      .onChange(({ changeX, changeY }) => zoomBy(1, { x: 0, y: 0 }, { x: changeX, y: changeY }));
    const doubleTap = Gesture.Tap().runOnJS(true).numberOfTaps(2).maxDistance(12).onStart(toggleAt);
    return Gesture.Simultaneous(pinch, pan, doubleTap);
  }, [isZoomed, pinch, zoomBy, toggleAt]);

  return (
    <View style={styles.figure}>
      <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-y'}>
        <View collapsable={false} style={[styles.frame, frameAt(viewport.scale)]}>
          <View style={viewportStyle(viewport)}>
            <MaskedImage
              path={side.editedPath}
              framing={side}
              masks={isMasked ? side.masks : []}
              size={size}
              label={label}
            />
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
