import { useEffect, useMemo, useRef } from 'react';

import { Gesture } from '../../device/views/nativeViews';
import { DOUBLE_TAP_MS } from '../controls/DoubleTapShield';
import { useLatest } from '../hooks/useLatest';

/** @import { Point } from '../../notebook/geometry/geometry' */

const SLOP = 12;

/**
 * A tap that no other touch follows closely. Waiting for the double tap to fail would not do: it
 * also fails when its second touch lands a little aside, or drags.
 *
 * @param {(point: Point) => void} onTap
 * @param {() => number} countPinches
 */
export function useLoneTap(onTap, countPinches) {
  const latest = useLatest(onTap);
  const waiting = useRef(/** @type {ReturnType<typeof setTimeout> | undefined} */ (undefined));
  useEffect(() => () => clearTimeout(waiting.current), []);

  return useMemo(() => {
    const touch = { isFirst: true, pinches: 0 };

    /** @param {() => void} [ifAlone] */
    function awaitAnother(ifAlone) {
      waiting.current = setTimeout(() => {
        waiting.current = undefined;
        ifAlone?.();
      }, DOUBLE_TAP_MS);
    }

    return Gesture.Tap()
      .runOnJS(true)
      .withTestId('lone tap')
      .maxDistance(SLOP)
      .onBegin(() => {
        touch.isFirst = waiting.current === undefined;
        touch.pinches = countPinches();
        clearTimeout(waiting.current);
      })
      .onFinalize(({ x, y }, isTap) => {
        const isLone = isTap && touch.isFirst && touch.pinches === countPinches();
        awaitAnother(isLone ? () => latest.current({ x, y }) : undefined);
      });
  }, [latest, countPinches]);
}
