/** Where a body scrolls to. In points from the top of its content. */

import { GUTTER } from '../theme';

/** @typedef {{ top: number, bottom: number }} Span */

/**
 * @param {Span[]} spans In order, and at least one.
 * @returns {Span}
 */
const around = (spans) => ({
  top: spans[0].top,
  bottom: Math.max(...spans.map(({ bottom }) => bottom)),
});

/** @type {(spans: Span[], visible: Span) => boolean} */
export function fitTogether(spans, visible) {
  const { top, bottom } = around(spans);
  return bottom - top + 2 * GUTTER <= visible.bottom - visible.top;
}

/**
 * The least scroll that shows all the spans or, where they cannot all fit, as many as do from the
 * first. One that is too tall shows from its top.
 * @param {Span[]} spans In order, and at least one.
 * @param {Span} visible
 */
export function offsetToShow(spans, visible) {
  const height = visible.bottom - visible.top;
  const count = spans.findLastIndex((_, n) => fitTogether(spans.slice(0, n + 1), visible)) + 1;
  const { top, bottom } = around(spans.slice(0, count || 1));
  return Math.max(0, Math.min(Math.max(visible.top, bottom + GUTTER - height), top - GUTTER));
}

/**
 * The next step down towards the end of the spans, or null when that end is in sight.
 * @param {Span[]} spans
 * @param {Span} visible
 */
export function offsetToShowMore(spans, visible) {
  const hidden = (spans.at(-1)?.bottom ?? 0) - visible.bottom;
  const step = 0.8 * (visible.bottom - visible.top);
  return hidden > 1 ? visible.top + Math.min(hidden + GUTTER, step) : null;
}

/**
 * The part of a body that is made ready: what shows and, once it is scrolled, a screenful each way.
 * @param {Span} visible
 * @returns {Span}
 */
export function reachOf({ top, bottom }) {
  const margin = top > 0 ? bottom - top : 0;
  return { top: top - margin, bottom: bottom + margin };
}
