import { useCallback, useMemo } from 'react';
import { PixelRatio } from 'react-native';

import { boxStyle } from './boxStyle';
import { OpenedImage } from './StoredImage';
import { overlap, pageSize, placementOf } from '../../notebook/geometry/geometry';
import { needsDetail } from '../../notebook/images/createPreviews';
import { stripsOf } from '../../notebook/pages/longImages';
import { useNotebook } from '../data/useNotebook';

/** @import { Size, UnitRect } from '../../notebook/geometry/geometry' */
/** @import { Side } from '../../notebook/pages/sides' */
/** @typedef {{ side: Side, size: Size, label?: string, children?: import('react').ReactNode }} Props */

/**
 * Layout rounds to whole pixels, and zoom would magnify that until masks missed their ink. So what
 * it would round off is made up by a transform.
 * @param {import('../../notebook/geometry/geometry').Placement} placement
 */
function exactly({ x, y, w, h, degrees }) {
  const box = { x: Math.round(x), y: Math.round(y), w: Math.ceil(w), h: Math.ceil(h) };
  const transform = [
    { translateX: x - box.x + (w - box.w) / 2 },
    { translateY: y - box.y + (h - box.h) / 2 },
    { rotate: `${degrees}deg` },
    { scaleX: w / box.w },
    { scaleY: h / box.h },
  ];
  return [boxStyle(box), { transform }];
}

/** @param {Props & { part?: UnitRect }} props */
function Part({ side, size, part, ...props }) {
  const { openPage } = useNotebook();
  const { originalPath, stripPaths, width, height, corners, isCleaned, erasedPath, brushStrokes } =
    side;
  const open = useCallback(
    async (/** @type {boolean} */ isDamaged) =>
      isDamaged
        ? null
        : openPage(
            {
              originalPath,
              stripPaths,
              width,
              height,
              corners,
              isCleaned,
              erasedPath,
              brushStrokes,
            },
            part,
          ),
    [
      openPage,
      originalPath,
      stripPaths,
      width,
      height,
      corners,
      isCleaned,
      erasedPath,
      brushStrokes,
      part,
    ],
  );
  const style = exactly(placementOf(side, size, part));
  return <OpenedImage open={open} contentFit="fill" style={style} {...props} />;
}

/**
 * A draft's side, straightened, erased and cleaned, placed so that its crop fills `size`. Its parent clips
 * it. A quick picture of the page comes first, and one with every pixel only when that would show.
 *
 * @param {Props & { zoom?: number }} props Children are drawn over it, from before it loads.
 */
export function PageImage({ side, size, zoom = 1, label, children }) {
  const { width, height } = pageSize(side);
  const strips = useMemo(() => stripsOf({ width, height }), [width, height]);
  const { w, h } = placementOf(side, size);
  const scale = zoom * PixelRatio.get();
  const isClose = needsDetail(side, { width: w * scale, height: h * scale });

  // Under another straightening the old picture's ink lies elsewhere, so it may not stay.
  return (
    <Part
      key={JSON.stringify([side.originalPath, side.corners])}
      side={side}
      size={size}
      label={label}
    >
      {strips.map(
        (strip, index) =>
          isClose &&
          overlap(strip, side.crop) && <Part key={index} side={side} size={size} part={strip} />,
      )}
      {children}
    </Part>
  );
}
