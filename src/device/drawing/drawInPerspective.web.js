// With this many across, the patches of a steeply tilted page meet within a fraction of a pixel.
const PATCHES = 48;

/**
 * A canvas has no perspective, so the image is drawn in square patches, each with the plain
 * transform that fits at its middle.
 *
 * @param {OffscreenCanvasRenderingContext2D} context
 * @param {CanvasImageSource} image
 * @param {DOMMatrix} matrix From the image's pixels to the canvas's.
 */
export function drawInPerspective(context, image, matrix) {
  const { width, height } = context.canvas;
  const edge = Math.ceil(Math.max(width, height) / PATCHES);
  const { m11, m12, m14, m21, m22, m24 } = matrix;
  const back = matrix.inverse();

  for (let top = 0; top < height; top += edge) {
    for (let left = 0; left < width; left += edge) {
      const [x, y] = [left + edge / 2, top + edge / 2];
      const from = back.transformPoint({ x, y });
      const [u, v] = [from.x / from.w, from.y / from.w];
      const slopes = [m11 - m14 * x, m12 - m14 * y, m21 - m24 * x, m22 - m24 * y];
      const [a, b, c, d] = slopes.map((slope) => slope * from.w);

      context.save();
      context.beginPath();
      context.rect(left, top, edge, edge);
      context.clip();
      context.setTransform(a, b, c, d, x - a * u - c * v, y - b * u - d * v);
      context.drawImage(image, 0, 0);
      context.restore();
    }
  }
}
