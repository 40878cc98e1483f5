import { useLayoutEffect, useMemo, useState } from 'react';

import { useZoom } from '../../components/images/useZoom';
import { fit, framedSize } from '../../notebook/geometry/geometry';

/** @import { State, Tool } from './tools/tool' */
/** @typedef {ReturnType<typeof useView>} CanvasView */

// At the sides it keeps the handles clear of the screen's edges, where the back gesture starts.
const MARGIN = { x: 20, y: 14 };

/**
 * What the canvas shows for a tool, as large as it fits, and how that is zoomed.
 * @param {State} state
 * @param {Tool} tool
 */
export function useView(state, tool) {
  const { side } = state;
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const framing = useMemo(() => tool.framingFor(side), [tool, side]);
  const spread = tool.spread?.(state) ?? 1;
  const size = fit(framedSize(framing), {
    width: Math.max(frame.width - 2 * MARGIN.x, 1) / spread,
    height: Math.max(frame.height - 2 * MARGIN.y, 1) / spread,
  });
  const zoom = useZoom(size, () => frame, MARGIN.y);

  // Another tool, turn or straightening shows a different picture, where the old zoom means nothing.
  const { resetZoom } = zoom;
  useLayoutEffect(() => resetZoom(), [resetZoom, tool, side.turns, side.corners]);

  return { ...zoom, shown: { framing, size }, frame, setFrame };
}
