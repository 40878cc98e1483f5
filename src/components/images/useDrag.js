import { useMemo, useState } from 'react';

import { toContent } from './viewport';
import { Gesture } from '../../device/views/nativeViews';
import { useLatest } from '../hooks/useLatest';

/** @import { Viewport } from './viewport' */
/** @import { Point } from '../../notebook/geometry/geometry' */

/**
 * @template Edit
 * @typedef {{ moveTo(point: Point): Edit, endAt?(point: Point): Edit }} Drag
 */

const SLOP = 3;

/**
 * A one-finger drag or tap. While it lasts only `preview` changes; it is committed once, when the
 * finger lifts, and so is one step to undo.
 *
 * @template Edit
 * @param {object} options
 * @param {Viewport} options.viewport
 * @param {() => number} [options.countPinches]
 * @param {string} [options.name] Tells its gestures from another's, in tests.
 * @param {(from: Point) => Drag<Edit>} options.start
 * @param {(edit: Edit) => void} options.commit
 */
export function useDrag({ name, countPinches = () => 0, ...options }) {
  const latest = useLatest({ countPinches, ...options });
  const [preview, setPreview] = useState(/** @type {Edit | null} */ (null));

  const gesture = useMemo(() => {
    /**
     * In an object, because Babel's worklets plugin gives a gesture's callbacks copies of variables.
     * @type {{ touch?: { from: Point, pinches: number, drag?: Drag<Edit> } }}
     */
    const finger = {};

    /** @param {Point} point */
    const inContent = (point) => toContent(point, latest.current.viewport);

    /** @param {Point} point */
    function begin(point) {
      finger.touch = { from: inContent(point), pinches: latest.current.countPinches() };
    }

    // The first finger of a pinch begins a drag too, which must come to nothing.
    function currentDrag() {
      const { touch } = finger;
      return touch?.pinches === latest.current.countPinches()
        ? (touch.drag ??= latest.current.start(touch.from))
        : null;
    }

    /** @param {Point} to */
    function end(to) {
      const drag = currentDrag();
      finger.touch = undefined;
      if (drag) {
        latest.current.commit((drag.endAt ?? drag.moveTo)(to));
      }
    }

    const pan = Gesture.Pan()
      .runOnJS(true)
      .withTestId(name ? `${name} drag` : 'drag')
      .maxPointers(1)
      .minDistance(SLOP)
      .onBegin(begin)
      .onUpdate((point) => setPreview(currentDrag()?.moveTo(inContent(point)) ?? null))
      .onEnd((point, isComplete) => isComplete && end(inContent(point)))
      .onFinalize(() => setPreview(null));
    const tap = Gesture.Tap()
      .runOnJS(true)
      .withTestId(name ? `${name} tap` : 'tap')
      .maxDistance(2 * SLOP)
      .onBegin(begin)
      .onEnd((_, isComplete) => isComplete && finger.touch && end(finger.touch.from));
    return Gesture.Exclusive(pan, tap);
  }, [latest, name]);

  return { gesture, preview };
}
