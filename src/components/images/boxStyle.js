/**
 * The style that puts a view on a rectangle of its parent.
 * @param {import('../../notebook/geometry/geometry').PixelRect} rect
 */
export const boxStyle = ({ x, y, w, h }) =>
  /** @type {const} */ ({ position: 'absolute', left: x, top: y, width: w, height: h });
