import { useMemo, useState } from 'react';

import { useLatest } from '../../components/hooks/useLatest';
import { toContent } from '../../components/images/viewport';
import { Gesture } from '../../device/nativeViews';

/** @import { Drag, Edit } from './tools/tool' */
/** @import { Viewport } from '../../components/images/viewport' */
/** @import { Point } from '../../notebook/images/geometry' */

const SLOP = 3;

/**
 * A one-finger drag or tap on the canvas. While it lasts only `preview` changes; it is committed
 * once, when the finger lifts, and so is one step to undo.
 *
 * @param {object} options
 * @param {Viewport} options.viewport
 * @param {() => number} options.countPinches
 * @param {(from: Point) => Drag} options.start
 * @param {(edit: Edit) => void} options.commit
 */
export function useDrag(options) {
  const latest = useLatest(options);
  const [preview, setPreview] = useState(/** @type {Edit | null} */ (null));

  const gesture = useMemo(() => {
    /** @type {{ from: Point, pinches: number, drag?: Drag } | null} */
    let touch = null;

    /** @param {Point} point */
    const inContent = (point) => toContent(point, latest.current.viewport);

    /** @param {Point} point */
    function begin(point) {
      touch = { from: inContent(point), pinches: latest.current.countPinches() };
    }

    // The first finger of a pinch begins a drag too, which must come to nothing.
    const currentDrag = () =>
      touch?.pinches === latest.current.countPinches()
        ? (touch.drag ??= latest.current.start(touch.from))
        : null;

    /** @param {Point} to */
    function end(to) {
      const drag = currentDrag();
      touch = null;
      if (drag) {
        latest.current.commit((drag.endAt ?? drag.moveTo)(to));
      }
    }

    const pan = Gesture.Pan()
      .runOnJS(true)
      .withTestId('drag')
      .maxPointers(1)
      .minDistance(SLOP)
      .onBegin(begin)
      .onUpdate((point) => setPreview(currentDrag()?.moveTo(inContent(point)) ?? null))
      .onEnd((point, isComplete) => isComplete && end(inContent(point)))
      .onFinalize(() => setPreview(null));
    const tap = Gesture.Tap()
      .runOnJS(true)
      .withTestId('tap')
      .maxDistance(2 * SLOP)
      .onBegin(begin)
      .onEnd((_, isComplete) => isComplete && touch && end(touch.from));
    return Gesture.Exclusive(pan, tap);
  }, [latest]);

  return { gesture, preview };
}
