import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { boxStyle } from './boxStyle';
import { PreviewedImage } from './PreviewedImage';
import { useLiftedMasks } from './useLiftedMasks';
import { useLoneTap } from './useLoneTap';
import { useZoom } from './useZoom';
import { isWithin, toContent, toFrame, viewportStyle } from './viewport';
import { ZoomButton } from './ZoomButton';
import { Gesture, GestureDetector } from '../../device/views/nativeViews';
import { fit, framedSize, toPixels } from '../../notebook/geometry/geometry';
import { revealedLabelOf } from '../../notebook/items/answers';
import { hiddenArea, masksInCrop } from '../../notebook/pages/hidden';
import { DOUBLE_TAP_MS } from '../controls/DoubleTapShield';
import { Text } from '../controls/Text';
import { useHasComeNear, useKeptInView, useScrollBy } from '../layout/ScrollingBody';
import { useScreenLayout } from '../layout/useScreenLayout';
import { GUTTER, themedStyles, TOUCH } from '../theme';

const SHARE_OF_WINDOW_HEIGHT = 0.62;
// Review's header, subject, hint and buttons.
const HEIGHT_AROUND = 240;
// A mask over one word is much smaller than a fingertip.
const MASK_REACH = 12;

/** The room for an image on a page. */
function useRoom() {
  const { isLow, bodyWidth, height } = useScreenLayout();
  return {
    width: bodyWidth - 2 * GUTTER,
    height: isLow
      ? height - 2 * GUTTER
      : Math.min(height * SHARE_OF_WINDOW_HEIGHT, height - HEIGHT_AROUND),
  };
}

/**
 * A saved image that zooms in place, by pinch, double tap or button. When its masks come off, what
 * they hid is brought into sight, with a label that tells it from the answer.
 *
 * @param {object} props
 * @param {import('../../notebook/pages/sides').SavedSide} props.side
 * @param {string} props.label
 * @param {string} [props.place] Which of several it is, since the next may be out of sight.
 * @param {boolean} props.isMasked
 * @param {boolean} [props.canLift] A tap on a mask lifts that one.
 * @param {boolean} [props.followsAnswer] The recorded answer stands above it.
 * @param {boolean} [props.isLazy] It is not opened until the page has been scrolled near it.
 */
export function ZoomableImage({
  side,
  label,
  place,
  isMasked,
  canLift = false,
  followsAnswer = false,
  isLazy = false,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const room = useRoom();
  const scrollBy = useScrollBy();
  const [figureRef, isNear] = useHasComeNear(isLazy);
  const size = fit(framedSize(side), room);
  /** @param {number} scale A question is often a thin strip, so the frame grows with the zoom. */
  const frameAt = (scale) => ({ ...room, height: Math.min(size.height * scale, room.height) });
  const zoom = useZoom(size, frameAt, 0);
  const { viewport, isZoomed, pinch, panBy, toggleAt } = zoom;
  const frame = frameAt(viewport.scale);

  const area = useMemo(() => hiddenArea(side), [side]);
  const answer = area && toFrame(toPixels(area, size), viewport);
  const answerRef = useKeptInView(!isMasked && answer !== null);
  const [wasMasked, setWasMasked] = useState(isMasked);
  if (isMasked !== wasMasked) {
    setWasMasked(isMasked);
    if (!isMasked && answer && !isWithin(answer, frame)) {
      zoom.resetZoom();
    }
  }

  const revealedAs = !isMasked && revealedLabelOf(side);
  const labelRef = useKeptInView(Boolean(revealedAs));
  const revealedLabel = revealedAs && (
    <View ref={labelRef} collapsable={false} style={styles.label}>
      <Text role="heading" variant="label" tone="star">
        {t(`content.page.${revealedAs}`)}
      </Text>
    </View>
  );
  // At the nearer end of a tall photo, so that it is in sight together with what it names.
  const isLabelBelow = !followsAnswer && area !== null && area.y * size.height > room.height / 2;

  const lifts = canLift && isMasked;
  const lifting = useLiftedMasks(side, size, lifts);
  const loneTap = useLoneTap(
    (point) => lifting.toggleNear(toContent(point, viewport), MASK_REACH / viewport.scale),
    zoom.countPinches,
  );

  const isHinted = lifts && !isLazy && masksInCrop(side).length > 1;
  const remarks = [place, isHinted && t('content.liftHint')].filter(Boolean);

  const gesture = useMemo(() => {
    // A finger on the image scrolls the page until it is zoomed, and again from its edge.
    const pan = Gesture.Pan()
      .runOnJS(true)
      .enabled(isZoomed)
      .maxPointers(1)
      .onChange(({ changeX, changeY }) => scrollBy(-panBy({ x: changeX, y: changeY }).y));
    const doubleTap = Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_MS)
      .maxDistance(12)
      .onStart(toggleAt);
    return Gesture.Simultaneous(pinch, pan, doubleTap, loneTap);
  }, [isZoomed, pinch, panBy, scrollBy, toggleAt, loneTap]);

  return (
    <View ref={figureRef} collapsable={false} style={[styles.figure, { width: frame.width }]}>
      {!isLabelBelow && revealedLabel}
      <View testID="figure" style={[styles.frame, frame]}>
        {answer && <View ref={answerRef} collapsable={false} style={boxStyle(answer)} />}
        {isNear && (
          <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-y'}>
            <View collapsable={false} style={StyleSheet.absoluteFill}>
              <View style={viewportStyle(viewport)}>
                <PreviewedImage
                  side={lifting.side}
                  liftedMasks={lifting.liftedMasks}
                  isRevealed={!isMasked}
                  size={size}
                  label={label}
                />
              </View>
            </View>
          </GestureDetector>
        )}
      </View>
      <View style={styles.below}>
        {isLabelBelow && <View style={styles.hint}>{revealedLabel}</View>}
        {remarks.length > 0 && (
          <Text variant="caption" tone="muted" style={styles.hint}>
            {remarks.join(' · ')}
          </Text>
        )}
        {isNear && <ZoomButton isZoomed={isZoomed} onPress={() => toggleAt({ x: 0, y: 0 })} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  figure: { alignSelf: 'center' },
  frame: {
    overflow: 'hidden',
    direction: 'ltr',
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colours.rule,
    backgroundColor: colours.tint,
  },
  below: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: TOUCH,
  },
  label: { paddingVertical: 6 },
  hint: { flex: 1 },
}));
