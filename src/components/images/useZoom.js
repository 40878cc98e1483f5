import { useMemo, useState } from 'react';

import { keepInFrame, UNZOOMED, zoomViewport } from './viewport';
import { Gesture } from '../../device/views/nativeViews';
import { useLatest } from '../hooks/useLatest';
import { MAX_WIDTH } from '../theme';

/** @import { Point, Size } from '../../notebook/geometry/geometry' */
/** @import { Viewport } from './viewport' */

const ORIGIN = { x: 0, y: 0 };
const BUTTON_SCALE = 2.5;
const MOST_BEYOND_BUTTON = 3.2;

/**
 * Pinch zoom for content in a frame. Two fingers also move it.
 *
 * @param {Size} content Its size at scale 1.
 * @param {(scale: number) => Size} frameAt The frame may grow as the content does.
 * @param {number} margin
 */
export function useZoom(content, frameAt, margin) {
  const [wanted, setWanted] = useState(UNZOOMED);
  /** @param {Viewport} each */
  const settle = (each) => keepInFrame(each, content, frameAt(each.scale), margin);
  const viewport = settle(wanted);
  // A long screenshot fits as a sliver, and can be read only once it fills the width.
  const buttonScale = Math.max(
    BUTTON_SCALE,
    Math.min(frameAt(1).width - 2 * margin, MAX_WIDTH) / content.width,
  );
  const latest = useLatest({ viewport, settle, buttonScale });

  const controls = useMemo(() => {
    const maxScale = () => latest.current.buttonScale * MOST_BEYOND_BUTTON;

    /** @type {(factor: number, from: Point, to?: Point) => void} */
    const zoomBy = (factor, from, to) =>
      setWanted((current) =>
        zoomViewport(latest.current.settle(current), factor, maxScale(), from, to),
      );

    const resetZoom = () => setWanted(UNZOOMED);

    // In an object, because Babel's worklets plugin gives a gesture's callbacks copies of variables.
    const fingers = { focus: ORIGIN, start: { viewport: UNZOOMED, focus: ORIGIN }, pinches: 0 };

    /**
     * The pinch's own focal point is in window coordinates in the browser, and jumps when one finger
     * lifts. Its touches are relative to the frame everywhere.
     * @param {{ allTouches: Point[] }} event
     */
    function followFingers({ allTouches: [first, second] }) {
      if (second) {
        fingers.focus = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
      }
    }

    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .withTestId('pinch')
      .onTouchesDown((event) => {
        // Two fingers that never move apart start no pinch, and must not count as a tap either.
        fingers.pinches += Number(event.allTouches.length > 1);
        followFingers(event);
      })
      .onTouchesMove(followFingers)
      .onStart(() => {
        fingers.pinches++;
        fingers.start = { viewport: latest.current.viewport, focus: fingers.focus };
      })
      .onUpdate(({ scale }) => {
        const { start, focus } = fingers;
        setWanted(zoomViewport(start.viewport, scale, maxScale(), start.focus, focus));
      });

    return {
      pinch,
      countPinches: () => fingers.pinches,
      zoomBy,
      resetZoom,

      /**
       * @param {Point} delta
       * @returns {Point} What is left of it where the content stops at its edge.
       */
      panBy(delta) {
        const from = latest.current.viewport;
        const to = latest.current.settle({ ...from, x: from.x + delta.x, y: from.y + delta.y });
        zoomBy(1, ORIGIN, delta);
        return { x: from.x + delta.x - to.x, y: from.y + delta.y - to.y };
      },

      /** @param {Point} point Zooms in on it, or all the way out. */
      toggleAt: (point) =>
        latest.current.viewport.scale > 1 ? resetZoom() : zoomBy(latest.current.buttonScale, point),
    };
  }, [latest]);

  return { viewport, isZoomed: viewport.scale > 1, ...controls };
}
