import { useMemo, useState } from 'react';

import { useLatest } from '../../components/hooks/useLatest';
import { toContent } from '../../components/images/viewport';
import { Gesture } from '../../device/nativeViews';

/** @import { Viewport } from '../../components/images/viewport' */
/** @import { Point } from '../../notebook/images/geometry' */
/** @import { Side } from '../../notebook/items/sides' */
/** @import { Drag } from './tools' */

/**
 * A one-finger drag on the canvas. While it lasts only `preview` changes; it is committed once,
 * when the finger lifts, and so is one step to undo.
 *
 * @param {object} options
 * @param {Viewport} options.viewport
 * @param {() => number} options.countPinches
 * @param {(from: Point) => Drag} options.start
 * @param {(side: Side) => void} options.commit
 */
export function useDrag(options) {
  const latest = useLatest(options);
  const [preview, setPreview] = useState(/** @type {Side | null} */ (null));

  const pan = useMemo(() => {
    /** @type {{ drag: Drag, pinches: number } | null} */
    let current = null;

    /** @param {Point} point */
    function sideAt(point) {
      const { viewport, countPinches } = latest.current;
      // The first finger of a pinch begins a drag too, which must come to nothing.
      return current?.pinches === countPinches()
        ? current.drag.sideAt(toContent(point, viewport))
        : null;
    }

    return Gesture.Pan()
      .runOnJS(true)
      .withTestId('drag')
      .maxPointers(1)
      .minDistance(3)
      .onBegin((point) => {
        const { viewport, countPinches, start } = latest.current;
        current = { pinches: countPinches(), drag: start(toContent(point, viewport)) };
      })
      .onUpdate((point) => setPreview(sideAt(point)))
      .onEnd((point, isComplete) => {
        const side = isComplete && sideAt(point);
        if (side) {
          latest.current.commit(side);
        }
      })
      .onFinalize(() => setPreview(null));
  }, [latest]);

  return { pan, preview };
}
