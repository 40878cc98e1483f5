import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { settled, UNZOOMED, zoomed } from './viewport';
import { useLatest } from '../hooks/useLatest';

/** @import { Point, Size } from '../../notebook/images/geometry' */
/** @import { Viewport } from './viewport' */

const BUTTON_SCALE = 2.5;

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
  const settle = (each) => settled(each, content, frameAt(each.scale), margin);
  const viewport = settle(wanted);
  const latest = useLatest({ viewport, settle });

  const controls = useMemo(() => {
    /** @type {(factor: number, from: Point, to?: Point) => void} */
    const zoomBy = (factor, from, to) =>
      setWanted((current) => zoomed(latest.current.settle(current), factor, from, to));

    let focus = { x: 0, y: 0 };
    let start = { viewport: UNZOOMED, focus };
    let pinches = 0;

    /**
     * The pinch's own focal point is in window coordinates in the browser, and jumps when one finger
     * lifts. Its touches are relative to the frame everywhere.
     * @param {{ allTouches: Point[] }} event
     */
    function followFingers({ allTouches: [first, second] }) {
      if (second) {
        focus = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
      }
    }

    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .withTestId('pinch')
      .onTouchesDown(followFingers)
      .onTouchesMove(followFingers)
      .onStart(() => {
        pinches++;
        start = { viewport: latest.current.viewport, focus };
      })
      .onUpdate(({ scale }) => setWanted(zoomed(start.viewport, scale, start.focus, focus)));

    return {
      pinch,
      countPinches: () => pinches,
      zoomBy,
      /** @param {Point} point Zooms in on it, or all the way out. */
      toggleAt: (point) => zoomBy(latest.current.viewport.scale > 1 ? 0 : BUTTON_SCALE, point),
    };
  }, [latest]);

  return { viewport, isZoomed: viewport.scale > 1, ...controls };
}
