import { clamp } from '../../notebook/geometry/geometry';

/** @import { Point, PixelRect, Size } from '../../notebook/geometry/geometry' */

/**
 * How content sits in its frame: its scale, and where its top left corner is.
 * @typedef {Point & { scale: number }} Viewport
 */

/** @type {Viewport} */
export const UNZOOMED = { scale: 1, x: 0, y: 0 };

/**
 * Centres content that fits, and stops larger content from being dragged out of the frame.
 * @param {Viewport} viewport
 * @param {Size} content
 * @param {Size} frame
 * @param {number} margin How far the content's edge may come inside the frame's.
 * @returns {Viewport}
 */
export function keepInFrame({ scale, x, y }, content, frame, margin) {
  /** @type {(offset: number, spare: number) => number} */
  const along = (offset, spare) =>
    spare >= 2 * margin ? spare / 2 : clamp(offset, spare - margin, margin);
  return {
    scale,
    x: along(x, frame.width - content.width * scale),
    y: along(y, frame.height - content.height * scale),
  };
}

/**
 * Zooms by `factor`, and carries what was under `from` to `to`.
 * @param {Viewport} viewport
 * @param {number} factor
 * @param {number} maxScale
 * @param {Point} from
 * @param {Point} to
 * @returns {Viewport}
 */
export function zoomViewport(viewport, factor, maxScale, from, to = from) {
  const scale = clamp(viewport.scale * factor, 1, maxScale);
  const held = toContent(from, viewport);
  return { scale, x: to.x - held.x * scale, y: to.y - held.y * scale };
}

/**
 * @param {Point} point In the frame.
 * @param {Viewport} viewport
 * @returns {Point}
 */
export const toContent = (point, { scale, x, y }) => ({
  x: (point.x - x) / scale,
  y: (point.y - y) / scale,
});

/**
 * @param {PixelRect} rect In the content.
 * @param {Viewport} viewport
 * @returns {PixelRect}
 */
export const toFrame = (rect, { scale, x, y }) => ({
  x: x + rect.x * scale,
  y: y + rect.y * scale,
  w: rect.w * scale,
  h: rect.h * scale,
});

/**
 * @param {PixelRect} rect
 * @param {Size} frame
 */
export const isWithin = ({ x, y, w, h }, { width, height }) =>
  x >= 0 && y >= 0 && x + w <= width && y + h <= height;

/**
 * The style that shows content through a viewport.
 * @param {Viewport} viewport
 * @returns {import('react-native').ViewStyle}
 */
export const viewportStyle = ({ scale, x, y }) => ({
  position: 'absolute',
  left: 0,
  top: 0,
  transformOrigin: 'left top',
  transform: [{ translateX: x }, { translateY: y }, { scale }],
});
